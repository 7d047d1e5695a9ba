import assert from 'node:assert/strict';
import { isUnpaidGuestOrder } from '@wimpel/domain/orders/orderState';
import { getOrderIds } from '@wimpel/domain/sync/records';
import { submitGuestOrder } from '@wimpel/server/guests/submitGuestOrder';
import { sortBy } from 'es-toolkit';
import { payGuestOrder } from '../support/payGuestOrder';
import { findMenuItem } from '../support/testGuest';

/** No action edits their prices. */
const ARTICLE_NAMES = ['Sausage', 'Cola'];

export const GUEST_ACTIONS = {
  // Not through the route, whose order id depends on the node's id and so would differ when a seed is replayed.
  submitGuestOrder: {
    weight: 5,
    async run({ festival, random }, _device, { context }) {
      const scope = { db: context.db, clubId: festival.clubId, festivalId: festival.festivalId };
      const lines = ARTICLE_NAMES.map((name) => {
        const { id, article } = findMenuItem(festival, name);
        return { articleId: id, qty: random.drawInt(1, 3), note: null, expectedUnitCents: article.priceCents };
      });
      try {
        await submitGuestOrder(context, scope, random.drawId(), { tableNo: random.drawInt(1, 3), lines });
      } catch (error) {
        if (error.code !== 'orderingClosed') throw error;
      }
    },
  },
  payGuestOrder: {
    weight: 5,
    permission: 'manageCash',
    async run(device, random) {
      const state = random.drawItem(sortBy(device.view.orders.filter(isUnpaidGuestOrder), [({ order }) => order.id]));
      const adjustment = { tableNo: random.drawInt(1, 3), quantities: [random.drawInt(1, 3), random.drawInt(0, 3)] };
      if (state) await payGuestOrder(device, state, adjustment);
    },
  },
};

function listUnpaidGuestOrderIds({ records }) {
  const paidIds = new Set(records.filter((row) => row.type === 'receipt').flatMap((row) => getOrderIds(row.body)));
  const guestOrders = records.filter((row) => row.type === 'order' && row.body.source === 'qr');
  return guestOrders.map((row) => row.id).filter((id) => !paidIds.has(id));
}

export const GUEST_INVARIANTS = {
  'exactly the guest orders without a receipt are unpaid': ({ tables }) => {
    const flaggedIds = tables.orders.filter((row) => row.is_unpaid_guest_order).map((row) => row.id);
    assert.deepEqual(flaggedIds.sort(), listUnpaidGuestOrderIds(tables).sort());
  },

  'an unpaid guest order has no slip and no line rows': ({ tables }) => {
    const unpaidIds = listUnpaidGuestOrderIds(tables);
    assert.deepEqual(
      [...tables.slips, ...tables.order_lines].filter((row) => unpaidIds.includes(row.order_id)),
      [],
    );
  },
};
