import type { MenuOrder, MenuOrderRequest } from '@wimpel/domain/menu/menuSettings';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { getSetting } from '../settings/settingQueries';
import { saveSetting } from '../settings/writeSettings';

export async function saveMenuOrder(
  write: FestivalWrite,
  parentId: string,
  { parentType, entryIds }: MenuOrderRequest,
): Promise<MenuOrder> {
  const { id, festivalId } = await getSetting(write, parentType, parentId);
  return saveSetting(write, { type: 'menuOrder', id, festivalId, isArchived: false, entryIds });
}
