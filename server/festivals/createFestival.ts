import { randomUUID } from 'node:crypto';
import { FESTIVAL_DEFAULTS, type CreateFestivalRequest, type Festival } from '@wimpel/domain/festivals/festival';
import type { ClubWrite } from '../changes/runClubWrite';
import { findSetting } from '../settings/settingQueries';
import { saveSetting } from '../settings/writeSettings';

/** A repeated request with the same `id` returns the festival that the first one created. */
export async function createFestival(
  write: ClubWrite,
  { id = randomUUID(), ...fields }: CreateFestivalRequest,
): Promise<Festival> {
  const existing = await findSetting(write, 'festival', id);
  if (existing) return existing;
  return saveSetting(write, {
    ...FESTIVAL_DEFAULTS,
    ...fields,
    type: 'festival',
    id,
    festivalId: id,
    isArchived: false,
  });
}
