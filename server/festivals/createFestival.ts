import { randomUUID } from 'node:crypto';
import { FESTIVAL_DEFAULTS, type CreateFestivalRequest, type Festival } from '@wimpel/domain/festivals/festival';
import type { ClubWrite } from '../changes/runClubWrite';
import { findSetting, getSetting } from '../settings/settingQueries';
import { saveSetting } from '../settings/writeSettings';
import { applyTemplate } from './applyTemplate';

/** A repeated request with the same `id` returns the festival that the first one created. */
export async function createFestival(
  write: ClubWrite,
  { id = randomUUID(), template, ...fields }: CreateFestivalRequest,
): Promise<Festival> {
  const existing = await findSetting(write, 'festival', id);
  if (existing) return existing;
  await saveSetting(write, {
    ...FESTIVAL_DEFAULTS,
    ...fields,
    type: 'festival',
    id,
    festivalId: id,
    isArchived: false,
  });
  const festivalWrite = { ...write, festivalId: id };
  if (template) await applyTemplate(festivalWrite, template);
  return getSetting(festivalWrite, 'festival', id);
}
