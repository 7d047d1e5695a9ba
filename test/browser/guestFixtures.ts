import { getGuestPagePath } from '@wimpel/domain/guests/guestLinks';
import { WITH_GUEST_ORDERING } from '../support/testGuest';
import { test as base, expect } from './fixtures';
import { INSECURE_LAUNCH_OPTIONS, toInsecureUrl } from './insecureOrigin';

export { expect };

export const SUBMIT_LABEL = 'Order and pay at the counter';

export const test = base.extend({
  launchOptions: [INSECURE_LAUNCH_OPTIONS, { scope: 'worker' }],
  festivalOptions: WITH_GUEST_ORDERING,

  /** Opens `url`, by default the link of table 7, on a new guest's phone over plain HTTP. */
  openGuestPage: async ({ openApp, server, festival }, provide) => {
    const tableUrl = server.url + getGuestPagePath(festival.clubId, festival.festivalId, 7);
    await provide((url = tableUrl) => openApp({ startUrl: toInsecureUrl(url) }));
  },
});

export async function fillGuestCart(guest, labels) {
  for (const label of labels) await guest.press(`One more: ${label}`);
  await guest.press('View order');
}

export async function openGuestOrders(cashier) {
  await cashier.openTab('Cash');
  await cashier.press(/^Guest orders/);
}
