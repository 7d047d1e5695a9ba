import type { Language } from '@wimpel/domain/accounts/authSchemas';
import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '@/types/adapters';
import { loadPersistedStore } from './loadPersistedStore';

/** Choices that belong to the device, not to a user. */
export interface Preferences {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
  textScale: number;
  isMenuClustered: boolean;
  isSoundEnabled: boolean;
}

export type PreferencesStore = StoreApi<Preferences>;

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  theme: 'system',
  textScale: 1,
  isMenuClustered: true,
  isSoundEnabled: true,
};

export function loadPreferencesStore(storage: KeyValueStorage): Promise<PreferencesStore> {
  return loadPersistedStore(storage, 'preferences', DEFAULT_PREFERENCES);
}
