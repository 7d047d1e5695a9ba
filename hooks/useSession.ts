import { useStore } from 'zustand';
import { useAppContext } from '@/contexts/AppContext';
import type { Session } from '@/types/session';
import { useAction } from './useAction';

export function useSession(): Session {
  return useStore(useAppContext().sessionStore);
}

/** Opens a festival, or returns to the festival picker for `null`. */
export function useSelectFestival(): (festivalId: string | null) => void {
  const { session } = useAppContext().client;
  return useAction((festivalId: string | null) => session.selectFestival(festivalId));
}

export function useSignOut(): () => void {
  const { session } = useAppContext().client;
  return useAction(() => session.end({ wasRevoked: false }));
}
