import { createOrder } from '@wimpel/domain/orders/createOrder';
import { createDelivery } from '@wimpel/domain/orders/lineActions';
import { calculateDueCents, isLineDue, listTableLines } from '@wimpel/domain/orders/tables';
import { createPayment } from '@wimpel/domain/receipts/createPayment';
import { v7 as createUuid } from 'uuid';
import { createSeedLines } from '@/dev/demo/createSeedLines';
import { Client } from '@/services/Client';
import { connectSocket } from '@/services/sync/connectSocket';
import { getClub } from '@/utils/settingSelectors';
import { createMemoryStorage } from './memoryStorage';

export function createCoreAdapters(server) {
  return {
    serverUrl: server.url,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    fetch: server.fetch ?? fetch,
    connectRealtime: server.connectRealtime ?? connectSocket,
    clock: server.clock ?? Date,
    createId: () => createUuid(),
  };
}

/** The real device code without screens. It synchronizes only when the test calls `sync`. */
export class TestDevice {
  constructor(adapters) {
    this.adapters = adapters;
  }

  /** Returns a device that is signed in and has pulled the festival. */
  static async start(server, tokens, festivalId, adapterOverrides = {}) {
    const device = new TestDevice({ ...createCoreAdapters(server), ...adapterOverrides });
    await device.signIn(tokens, festivalId);
    await device.sync();
    return device;
  }

  async signIn(tokens, festivalId) {
    await (await Client.load(this.adapters)).session.start(tokens, festivalId);
    await this.restart();
  }

  /** Discards everything in memory and loads from storage. */
  async restart() {
    this.client = await Client.load(this.adapters);
    const { account, festivalId } = this.client.session.current;
    this.services = await this.client.openFestival({ clubId: account.clubId, userId: account.userId, festivalId });
  }

  get view() {
    return this.services.replica.view;
  }

  sync() {
    return this.services.sync.synchronize();
  }

  commit(buildRecords, actionId) {
    return this.services.replica.commit(buildRecords, actionId);
  }

  listLines(tableNo) {
    return listTableLines(this.view.orders, tableNo);
  }

  getDueCents(tableNo) {
    return calculateDueCents(this.listLines(tableNo));
  }

  async takeOrder(tableNo, seeds, actionId) {
    const [order] = await this.commit(
      ({ menu, createId }) => [
        createOrder({ tableNo, lines: createSeedLines(menu, seeds), tableLines: this.listLines(tableNo) }, createId),
      ],
      actionId,
    );
    return order;
  }

  deliverTable(tableNo) {
    const pendingLines = this.listLines(tableNo).filter((line) => line.pendingQty > 0);
    return this.commit(({ createId }) =>
      pendingLines.map((line) => createDelivery({ line, qty: line.pendingQty }, createId)),
    );
  }

  /** Pays everything that is due, with the exact amount, and returns the receipt. */
  async payTable(tableNo, overrides = {}) {
    const selections = this.listLines(tableNo)
      .filter(isLineDue)
      .map((line) => ({ line, qty: line.unpaidQty }));
    const records = await this.commit((context) =>
      createPayment(
        { club: getClub(context.settings), tableNo, selections, tipCents: 0, cashGivenCents: null, ...overrides },
        context,
      ),
    );
    return records.find((record) => record.type === 'receipt');
  }
}
