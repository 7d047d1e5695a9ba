import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { FakeServer } from '@/test/fakes/FakeServer';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import { it as serverIt } from '@/test/support/serverTest';
import { setUpClubByApi } from '@/test/support/setUpClubByApi';

/** Storage whose process dies at a chosen write. That write may or may not reach the disk; later ones do not. */
class CrashingMap extends Map {
  remainingWrites = Infinity;
  persistsLastWrite = false;

  applyWrite(write) {
    this.remainingWrites -= 1;
    if (this.remainingWrites >= 0 || (this.remainingWrites === -1 && this.persistsLastWrite)) write();
    if (this.remainingWrites < 0) throw new Error('process crashed');
  }

  set(key, value) {
    this.applyWrite(() => super.set(key, value));
  }

  delete(key) {
    this.applyWrite(() => super.delete(key));
  }
}

async function startDevice(values = new Map()) {
  const server = new FakeServer();
  const club = await setUpClubByApi(server);
  return { server, device: await club.startDevice({ storage: createMemoryStorage(values) }) };
}

it('keeps receipt numbers gapless across a crash at any storage write', async () => {
  const crashArbitrary = fc.record({ remainingWrites: fc.nat(260), persistsLastWrite: fc.boolean() });

  await fc.assert(
    fc.asyncProperty(
      fc.array(crashArbitrary, { minLength: 1, maxLength: 3 }),
      fc.integer({ min: 1, max: 9 }),
      async (crashes, syncInterval) => {
        const values = new CrashingMap();
        const { server, device } = await startDevice(values);
        const confirmedIds = [];
        async function sellUntilCrash() {
          for (;;) {
            await device.takeOrder(7, [[1, 'Beer']]);
            confirmedIds.push((await device.payTable(7)).id);
            if (confirmedIds.length % syncInterval === 0) await device.sync();
          }
        }

        for (const crash of crashes) {
          Object.assign(values, crash);
          await expect(sellUntilCrash()).rejects.toThrow(/could not write|process crashed/);
          values.remainingWrites = Infinity;
          await device.restart();
        }
        await device.sync();

        const receipts = [...server.clubs[0].operations.values()]
          .flatMap(({ records }) => records)
          .filter(({ type }) => type === 'receipt');
        expect(receipts.map((receipt) => receipt.number)).toEqual(range(1, receipts.length + 1));
        expect(receipts.map((receipt) => receipt.id)).toEqual(expect.arrayContaining(confirmedIds));
      },
    ),
    { seed: 2027, numRuns: 60 },
  );
});

it('refuses a sale when the storage is full, and reuses its receipt number', async () => {
  const { device } = await startDevice();
  await device.takeOrder(7, [[1, 'Beer']]);
  vi.spyOn(device.adapters.storage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(device.payTable(7)).rejects.toMatchObject({ code: 'storageFull' });

  expect(await device.payTable(7)).toMatchObject({ number: 1, totalCents: 400 });
});

it('books a cart once when it is sent again after a restart', async () => {
  const { device } = await startDevice();
  await device.takeOrder(7, [[1, 'Beer']], 'cart-id');
  await device.restart();

  await device.takeOrder(7, [[1, 'Beer']], 'cart-id');

  expect(device.view.queue).toHaveLength(1);
});

it('reads no packed operations at start-up', async () => {
  const values = new Map();
  const { device } = await startDevice(values);
  for (const tableNo of range(1, 121)) await device.takeOrder(tableNo, [[1, 'Beer']]);
  await device.sync();
  const readSpy = vi.spyOn(values, 'get');

  await device.restart();

  expect(readSpy.mock.calls.flat().filter((key) => /\/(entry|chunk)\//.test(key)).length).toBeLessThanOrEqual(50);
});

serverIt(
  'loads and uploads 5,000 queued orders from storage that cannot read values above 1 MB',
  { timeout: 300_000 },
  async ({ festival }) => {
    class SizeLimitedMap extends Map {
      get(key) {
        if (super.get(key)?.length > 1_000_000) throw new Error('row too big to fit into CursorWindow');
        return super.get(key);
      }
    }
    const device = await festival.startDevice('waiter', { storage: createMemoryStorage(new SizeLimitedMap()) });
    for (const index of range(5000))
      await device.takeOrder((index % 999) + 1, [[1, 'Beer', { note: 'n'.repeat(120) }]]);

    await device.restart();
    await device.sync();

    expect(await festival.listRows('orders')).toHaveLength(5000);
  },
);
