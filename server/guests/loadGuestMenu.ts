import type { Festival } from '@wimpel/domain/festivals/festival';
import { buildGuestCategories } from '@wimpel/domain/guests/buildGuestCategories';
import type { GuestMenu } from '@wimpel/domain/guests/guestMenu';
import { buildMenu, MENU_SETTING_TYPES, type Menu } from '@wimpel/domain/menu/buildMenu';
import type { SettingType } from '@wimpel/domain/settings/setting';
import { createSettingsIndex, mergeSettings } from '@wimpel/domain/settings/settingsIndex';
import { without } from 'es-toolkit';
import type { ServerContext } from '../context';
import type { FestivalScope } from '../database/tables';
import { getSetting, listFestivalSettings } from '../settings/settingQueries';
import { isOrderingOpen } from './isOrderingOpen';

const DISPLAYED_SETTING_TYPES = without(MENU_SETTING_TYPES, 'festival', 'ingredient', 'costSnapshot', 'recipe');

export async function loadMenu(scope: FestivalScope, festival: Festival, types: readonly SettingType[]): Promise<Menu> {
  let settings = createSettingsIndex();
  for (const type of types) settings = mergeSettings(settings, await listFestivalSettings(scope, type));
  return buildMenu(settings, festival.modules.deposit);
}

export async function loadGuestMenu(context: ServerContext, scope: FestivalScope): Promise<GuestMenu> {
  const festival = await getSetting(scope, 'festival', scope.festivalId);
  const club = await getSetting(scope, 'club', scope.clubId);
  const isOpen = await isOrderingOpen(context, scope, festival);
  return {
    clubName: club.name,
    festivalName: festival.name,
    isOrderingOpen: isOpen,
    categories: isOpen ? buildGuestCategories(await loadMenu(scope, festival, DISPLAYED_SETTING_TYPES)) : [],
    legalLinks: context.legalLinks,
  };
}
