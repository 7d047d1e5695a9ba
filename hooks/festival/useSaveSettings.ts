import type { Setting } from '@wimpel/domain/settings/setting';
import { useFestivalContext } from '@/contexts/FestivalContext';
import type { FestivalApi } from '@/services/api/FestivalApi';

/** Binds an API function that edits settings to the open festival, and shows its response at once. Needs a connection. */
export function useSaveSettings<Args extends unknown[], Saved extends Setting | Setting[]>(
  request: (api: FestivalApi, ...args: Args) => Promise<Saved>,
): (...args: Args) => Promise<Saved> {
  const { api, replica } = useFestivalContext();
  return async (...args) => {
    const saved = await request(api, ...args);
    replica.mergeSettings(Array.isArray(saved) ? saved : [saved]);
    return saved;
  };
}
