import { randomUUID } from 'node:crypto';
import { toTimestamp } from '@wimpel/domain/common/time';
import { issueTokens } from '@wimpel/server/accounts/signIn';
import { runFestivalWrite } from '@wimpel/server/changes/runFestivalWrite';
import { redeemPurchase } from '@wimpel/server/plans/redeemPurchase';
import { unlockFestival } from '@wimpel/server/plans/unlockFestival';
import { mapValues, range } from 'es-toolkit';
import { bookScriptedRegisters } from '@/dev/demo/bookScriptedRegisters';
import { ScriptedRegister } from '@/dev/demo/ScriptedRegister';
import { seedClub, seedFestival } from '@/dev/demo/seedClub';
import { createFakeProof } from '@/dev/fakes/fakePurchases';
import { createHttpClient } from './httpClient';
import { TestDevice } from './TestDevice';
import { TEST_MENU } from './testMenu';

const DISPLAY_NAMES = { admin: 'Martina', waiter: 'Lena', counter: 'Jonas', cashier: 'Herbert' };

/** Creates a new club on a test server, with one festival, a menu and one user per role. See `FestivalSeed`. */
export async function createTestFestival(server, { menu = TEST_MENU, ...festivalFields } = {}) {
  const emailDomain = `${randomUUID().slice(0, 8)}.example`;
  const accounts = mapValues(DISPLAY_NAMES, (displayName, role) => ({
    email: `${role}@${emailDomain}`,
    password: 'test-password',
    displayName,
  }));
  const today = toTimestamp(server.clock.now()).slice(0, 10);
  const club = await seedClub(server.context, 'Musikverein Lindach', accounts);
  const seeded = await seedFestival(
    server.context,
    club,
    { name: 'Sommerfest', startDate: today, endDate: today, status: 'active', ...festivalFields },
    menu,
  );
  return bindTestFestival(server, seeded, accounts);
}

/** Returns the helpers for a festival that `server` already holds. */
export function bindTestFestival(server, seeded, accounts) {
  const getTokens = (role) => issueTokens(server.context, { clubId: seeded.clubId, userId: seeded.userIds[role] });

  return {
    ...seeded,
    accounts,
    getTokens,
    createHttpClient: async (role) => createHttpClient(server, (await getTokens(role)).accessToken),
    startDevice: async (role, adapters = {}) =>
      TestDevice.start(server, await getTokens(role), seeded.festivalId, adapters),
    createRegister: (role) => new ScriptedRegister(seeded, role),
    bookRegisters: (...registers) => bookScriptedRegisters(server.context, registers),
    runWrite: (write) => runFestivalWrite(server.context, seeded, write),
    listRows: (table) => server.context.db.selectFrom(table).selectAll().where('clubId', '=', seeded.clubId).execute(),
    buyPlan: (plan) => redeemPurchase(server.context, seeded.clubId, createFakeProof(plan, seeded.clubId)),
    async unlockWithPlan(plan) {
      const { id } = await this.buyPlan(plan);
      return this.runWrite((write) => unlockFestival(write, id));
    },
    /** Books served and paid orders, which use up the free tier. */
    async bookCompleteOrders(orderCount, timeMs = server.clock.now()) {
      const register = this.createRegister('admin');
      for (const order of range(orderCount).map(() => register.takeOrder(timeMs, 99, [[1, 'Beer']]))) {
        register.deliverOrder(timeMs, order);
        register.payOrder(timeMs, order);
      }
      await this.bookRegisters(register);
    },
    /** Books an order that the waiter took on another device. */
    async bookOrder(tableNo, lines, timeMs = server.clock.now()) {
      const register = this.createRegister('waiter');
      const order = register.takeOrder(timeMs, tableNo, lines);
      await this.bookRegisters(register);
      return order;
    },
  };
}
