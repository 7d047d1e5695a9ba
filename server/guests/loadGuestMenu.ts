import type { GuestMenu } from '@wimpel/domain/guests/guestMenu';
import type { ServerContext } from '../context';
import type { FestivalScope } from '../database/tables';
import { isOrderingOpen } from './isOrderingOpen';
import { loadGuestSettings } from './loadGuestSettings';

export async function loadGuestMenu(context: ServerContext, scope: FestivalScope): Promise<GuestMenu> {
  const settings = await loadGuestSettings(scope);
  const isOpen = await isOrderingOpen(context, scope, settings);
  return {
    clubName: settings.club.name,
    festivalName: settings.festival.name,
    isOrderingOpen: isOpen,
    categories: isOpen ? settings.guestCategories : [],
    legalLinks: context.legalLinks,
  };
}
