import type { SoldOutFlag } from '@wimpel/domain/menu/menuSettings';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { getSetting } from '../settings/settingQueries';
import { saveSetting } from '../settings/writeSettings';

export async function setSoldOut(write: FestivalWrite, articleId: string, isSoldOut: boolean): Promise<SoldOutFlag> {
  const { id, festivalId } = await getSetting(write, 'article', articleId);
  return saveSetting(write, { type: 'soldOutFlag', id, festivalId, isArchived: false, isSoldOut });
}
