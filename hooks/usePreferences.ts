import { useStore } from 'zustand';
import { useAppContext } from '@/contexts/AppContext';
import type { Preferences } from '@/stores/preferencesStore';

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const { preferencesStore } = useAppContext();
  return [useStore(preferencesStore), preferencesStore.setState];
}
