import { randomUUID } from 'node:crypto';
import { FESTIVAL_DEFAULTS } from '@wimpel/domain/festivals/festival';
import { getGuestOrderId } from '@wimpel/domain/guests/createGuestOrder';
import { findOrderState } from '@wimpel/server/guests/guestOrderQueries';
import { saveSetting } from '@wimpel/server/settings/writeSettings';
import { createHttpClient } from './httpClient';

export const WITH_GUEST_ORDERING = { modules: { ...FESTIVAL_DEFAULTS.modules, qr: true } };

export function findMenuItem(festival, label) {
  return festival.menu.items.find((item) => item.label === label);
}

export function editFestival(festival, changes) {
  return festival.runWrite((write) => saveSetting(write, { ...festival.festival, ...changes }));
}

export function editArticle(festival, label, changes) {
  return festival.runWrite((write) => saveSetting(write, { ...findMenuItem(festival, label).article, ...changes }));
}

export function markSoldOut(festival, label) {
  const { id } = findMenuItem(festival, label);
  const flag = { type: 'soldOutFlag', id, festivalId: festival.festivalId, isArchived: false, isSoldOut: true };
  return festival.runWrite((write) => saveSetting(write, flag));
}

/** One guest with one order, who uses the public routes as the guest page does. */
export function createTestGuest(server, festival, token = randomUUID()) {
  const { clubId, festivalId } = festival;
  const http = createHttpClient(server);
  const pagePath = `/guest/${clubId}/${festivalId}`;

  function createLine([qty, label, overrides]) {
    const { id, article, depositCents } = findMenuItem(festival, label);
    return { articleId: id, qty, note: null, expectedUnitCents: article.priceCents + depositCents, ...overrides };
  }

  return {
    orderUrl: `${server.url}${pagePath}#order/${token}`,
    fetchMenu: () => http.get(`${pagePath}/menu`),
    fetchOrder: () => http.get(`${pagePath}/orders/${token}`),
    submitOrder: (lines, tableNo = 7) =>
      http.put(`${pagePath}/orders/${token}`, { tableNo, lines: lines.map(createLine) }),

    loadOrderState() {
      const { db, node } = server.context;
      return findOrderState({ db, clubId, festivalId }, getGuestOrderId(node.id, festivalId, token));
    },

    async payOrder() {
      const register = festival.createRegister('cashier');
      register.payOrder(server.clock.now(), await this.loadOrderState());
      await festival.bookRegisters(register);
    },

    async receiveOrder() {
      const register = festival.createRegister('counter');
      register.deliverOrder(server.clock.now(), await this.loadOrderState());
      await festival.bookRegisters(register);
    },
  };
}
