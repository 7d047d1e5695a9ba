import { test as base } from './fixtures';

export { expect } from './fixtures';

export const BUY_TICKET = /^Buy for 49,00/;

/** The test festival is on the free tier, and the clock is far from midnight. */
export const test = base.extend({
  festivalOptions: { isFree: true },
  server: async ({ server }, provide) => {
    server.clock.setTime('2027-07-10T10:00:00.000Z');
    await provide(server);
  },
});

export async function openPlanScreen(app) {
  await app.openTab('Admin');
  await app.press(/^Plan/);
}

/** See `createFakeEntitlements`. */
export function setStoreOutcome({ page }, outcome) {
  return page.evaluate((value) => (globalThis.fakeStoreOutcome = value), outcome);
}
