import type { GuestMenu } from '@wimpel/domain/guests/guestMenu';
import { getSettingsRevision } from '../changes/changeQueries';
import type { ServerContext } from '../context';
import type { FestivalScope } from '../database/tables';
import { getSalesSettings } from '../festivals/salesSettings';
import { getMenus } from './getMenus';
import { isOrderingOpen } from './isOrderingOpen';

export async function loadGuestMenu(context: ServerContext, scope: FestivalScope): Promise<GuestMenu> {
  const settingsRevision = await getSettingsRevision(scope);
  const settings = await getSalesSettings(scope, settingsRevision);
  const isOpen = await isOrderingOpen(context, scope, settings);
  return {
    clubName: settings.club.name,
    festivalName: settings.festival.name,
    isOrderingOpen: isOpen,
    categories: isOpen ? (await getMenus(scope, settingsRevision)).guestCategories : [],
    legalLinks: context.legalLinks,
  };
}
