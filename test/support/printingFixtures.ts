import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { createSlipPrinter } from '@wimpel/domain/printing/SlipPrinter';
import { saveSetting } from '@wimpel/server/settings/writeSettings';
import { FakePrinter } from '@/dev/fakes/FakePrinter';
import { PrintRelay } from '@/services/printing/PrintRelay';

export const PRINTER_FIELDS = {
  name: 'Grill',
  host: '127.0.0.1',
  columnCount: 42,
  codePage: 'cp858',
  language: 'en',
  hasStatusReplies: true,
  categoryIds: [],
  paperOnlyCategoryIds: [],
};

export function savePrinterSetting(write, menu, { categoryNames = ['Grill'], isPaperOnly = false, ...fields }) {
  const categoryIds = menu.categories.filter(({ name }) => categoryNames.includes(name)).map(({ id }) => id);
  return saveSetting(write, {
    ...PRINTER_FIELDS,
    type: 'printer',
    id: randomUUID(),
    festivalId: write.festivalId,
    isArchived: false,
    categoryIds,
    paperOnlyCategoryIds: isPaperOnly ? categoryIds : [],
    ...fields,
  });
}

/** A fixture for Vitest and Playwright. It stops the fake printers and relays that the test started. */
export async function providePrinting({}, provide) {
  const running = [];
  await provide({
    /** Starts a fake printer and adds it to the festival, by default for the category Grill. */
    async addPrinter(festival, { mode = 'ready', ...options } = {}) {
      const printer = await new FakePrinter().start();
      running.push(printer);
      const { id } = await festival.runWrite((write) =>
        savePrinterSetting(write, festival.menu, { ...options, port: printer.port }),
      );
      return Object.assign(printer, { id, mode });
    },
    /** Adds a printer whose loopback port is closed until the test calls its `start`. */
    async addUnreachablePrinter(festival, options) {
      const printer = await this.addPrinter(festival, options);
      await printer.stop();
      return printer;
    },
    async startRelay(festival, adapters) {
      const { services } = await festival.startDevice('counter', adapters);
      const relay = new PrintRelay(services.api, {
        slipPrinter: createSlipPrinter(connect),
        createId: () => randomUUID(),
      });
      running.unshift(relay);
      relay.start();
    },
  });
  for (const resource of running) await resource.stop();
}
