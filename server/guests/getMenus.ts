import { buildGuestCategories } from '@wimpel/domain/guests/buildGuestCategories';
import type { GuestMenuCategory } from '@wimpel/domain/guests/guestMenu';
import { buildMenu, MENU_SETTING_TYPES, type Menu } from '@wimpel/domain/menu/buildMenu';
import { createSettingsIndex, mergeSettings } from '@wimpel/domain/settings/settingsIndex';
import type { FestivalScope } from '../database/tables';
import { cacheBySettingsRevision } from '../settings/cacheBySettingsRevision';
import { listFestivalSettings } from '../settings/settingQueries';

interface Menus {
  /** Holds costs and recipes, so it must not reach a guest. */
  staffMenu: Menu;
  guestCategories: GuestMenuCategory[];
}

async function loadMenus(scope: FestivalScope): Promise<Menus> {
  let settings = createSettingsIndex();
  for (const type of MENU_SETTING_TYPES) settings = mergeSettings(settings, await listFestivalSettings(scope, type));
  const staffMenu = buildMenu(settings, settings.festival[scope.festivalId]?.modules.deposit ?? false);
  return { staffMenu, guestCategories: buildGuestCategories(staffMenu) };
}

export const getMenus = cacheBySettingsRevision(loadMenus);
