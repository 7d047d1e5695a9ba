import {
  createCancellation,
  createDeliveryUndo,
  createLineChange,
  createTableMove,
} from '@wimpel/domain/orders/lineActions';
import { isUnpaidGuestOrder } from '@wimpel/domain/orders/orderState';
import { createReversal } from '@wimpel/domain/receipts/createReversal';
import { sortBy } from 'es-toolkit';

const TABLE_COUNT = 12;
const ARTICLE_NAMES = ['Beer', 'Cola', 'Sausage', 'Fries'];

function drawLine(device, random, predicate) {
  return random.drawItem(
    listOrders(device)
      .flatMap((order) => order.lines)
      .filter(predicate),
  );
}

/** Sorted, because the sequence in which a node returns orders is not part of the seed. */
function listOrders(device) {
  const tableOrders = device.view.orders.filter((order) => !isUnpaidGuestOrder(order));
  return sortBy(tableOrders, [({ order }) => order.id]);
}

/** Returns an action that commits the records that `buildRecords` returns for one unpaid line. */
function createUnpaidLineAction(buildRecords) {
  return async (device, random) => {
    const line = drawLine(device, random, ({ unpaidQty }) => unpaidQty > 0);
    if (line) await device.commit((context) => buildRecords(line, context, random));
  };
}

/** What helpers do. A new record type joins the simulation with one entry. `run` gets a device that has `permission`. */
export const USER_ACTIONS = {
  takeOrder: {
    weight: 22,
    permission: 'takeOrders',
    run: (device, random) =>
      device.takeOrder(random.drawInt(1, TABLE_COUNT), [[random.drawInt(1, 4), random.drawItem(ARTICLE_NAMES)]]),
  },
  payTable: {
    weight: 14,
    permission: 'takeCash',
    async run(device, random) {
      const line = drawLine(device, random, ({ unpaidQty }) => unpaidQty > 0);
      if (line) await device.payTable(line.tableNo, { tipCents: random.drawItem([0, 50, 120]) });
    },
  },
  deliverTable: {
    weight: 6,
    permission: 'serveOrders',
    async run(device, random) {
      const line = drawLine(device, random, ({ pendingQty }) => pendingQty > 0);
      if (line) await device.deliverTable(line.tableNo);
    },
  },
  undoDelivery: {
    weight: 2,
    permission: 'serveOrders',
    async run(device, random) {
      const line = drawLine(device, random, ({ deliveries }) => deliveries.length > 0);
      if (line) await device.commit(({ createId }) => [createDeliveryUndo(line.deliveries[0], createId)]);
    },
  },
  cancelLine: {
    weight: 2,
    permission: 'takeOrders',
    run: createUnpaidLineAction((line, { createId }) => [
      createCancellation({ line, qty: 1 }, { kind: 'cancellation', reason: 'Guest left' }, createId),
    ]),
  },
  moveLine: {
    weight: 2,
    permission: 'takeOrders',
    run: createUnpaidLineAction((line, { createId }) => [
      createTableMove(line, (line.tableNo % TABLE_COUNT) + 1, createId),
    ]),
  },
  changeLine: {
    weight: 2,
    permission: 'takeOrders',
    run: createUnpaidLineAction((line, { createId, createdAt }, random) =>
      createLineChange({ line, qty: random.drawInt(1, 3), reason: 'Changed', changedAt: createdAt }, createId),
    ),
  },
  reverseReceipt: {
    weight: 4,
    permission: 'manageCash',
    async run(device, random) {
      const order = random.drawItem(
        listOrders(device).filter(({ receipts }) => receipts.length === 1 && !receipts[0].reversal),
      );
      if (!order) return;
      const [original] = order.receipts;
      const { lineId } = original.lines.find(({ orderId }) => orderId === order.order.id);
      const input = {
        original,
        relatedReceipts: [],
        qtyByLineId: { [lineId]: 1 },
        reason: 'Mistake',
        cancelsLines: random.drawBoolean(),
        refundsTip: false,
      };
      await device.commit((context) => createReversal(input, context));
    },
  },
};
