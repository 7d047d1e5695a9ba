import assert from 'node:assert/strict';
import { runFestivalWrite } from '@wimpel/server/changes/runFestivalWrite';
import { releaseHeldOrders } from '@wimpel/server/plans/releaseHeldOrders';
import { writeNodeRecords } from '@wimpel/server/sync/writeNodeRecords';

/** The simulated festival is unlocked, so the holds are written directly. */
export const PLAN_ACTIONS = {
  holdOrder: {
    weight: 3,
    async run({ festival, random }, device, node) {
      const orderId = random.drawItem(device.view.orders.map(({ order }) => order.id).sort());
      if (!orderId) return;
      const hold = { type: 'orderHold', id: device.adapters.createId(), orderId };
      await runFestivalWrite(node.context, festival, (write) => writeNodeRecords(write, [hold]));
    },
  },
  releaseOrders: {
    weight: 1,
    run: ({ festival }, _device, node) => runFestivalWrite(node.context, festival, releaseHeldOrders),
  },
};

export const PLAN_INVARIANTS = {
  'devices show the nodes’ holds': ({ tables, devices }) => {
    const heldIds = new Set(tables.orders.filter((row) => row.is_over_limit).map((row) => row.id));
    const unpaidOrders = devices.flatMap(({ view }) => view.orders).filter(({ dueCents }) => dueCents > 0);
    for (const { order, isOverLimit } of unpaidOrders) assert.equal(isOverLimit, heldIds.has(order.id));
  },
};
