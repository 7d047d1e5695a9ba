import { delay, noop } from 'es-toolkit';
import { describe, expect, onTestFinished } from 'vitest';
import { connectSocket } from '@/services/sync/connectSocket';
import { writeSale } from '../support/fiscalActions';
import { createHttpClient } from '../support/httpClient';
import { it } from './crashTest';
import { runUnderLoad } from './runUnderLoad';

const OUTAGE_DURATION_MS = 1500;

async function restartCluster(cluster) {
  await cluster.crash();
  await delay(OUTAGE_DURATION_MS);
  await cluster.start();
}

async function listPushedOperationIds(festival) {
  const rows = (await festival.listRows('operations')).filter((row) => row.deviceId !== null);
  return rows.map((row) => row.id).sort();
}

async function listUnfinishedWork(festival) {
  const signedIds = (await festival.listRows('fiscalSignatures')).map((row) => row.recordId);
  const printedIds = (await festival.listRows('slips'))
    .filter((row) => row.state === 'printed')
    .map((row) => row.orderId);
  return {
    unsignedReceipts: (await festival.listRows('receipts')).filter((row) => !signedIds.includes(row.id)),
    unprintedOrders: (await festival.listRows('orders')).filter((row) => !printedIds.includes(row.id)),
  };
}

describe('a server that is killed under load', () => {
  async function killUnderLoad(festival, startProcess, killCount) {
    let server = await startProcess();
    async function replaceServer() {
      await server.kill();
      server = await startProcess(server.port);
    }
    return runUnderLoad(server, festival, Array(killCount).fill(replaceServer));
  }

  it('keeps every acknowledged operation once', async ({ festival, startProcess }) => {
    const acknowledgedIds = await killUnderLoad(festival, startProcess, 3);

    expect(await listPushedOperationIds(festival)).toEqual(acknowledgedIds.sort());
  });

  it('leaves its printing and signing to the next process', async ({ festival, startProcess }) => {
    await killUnderLoad(festival, startProcess, 1);

    await expect.poll(() => listUnfinishedWork(festival)).toEqual({ unsignedReceipts: [], unprintedOrders: [] });
  });
});

describe('a server whose PostgreSQL crashes under load', () => {
  it('keeps every acknowledged operation once', async ({ cluster, festival, startProcess }) => {
    const faults = Array(3).fill(() => restartCluster(cluster));

    const acknowledgedIds = await runUnderLoad(await startProcess(), festival, faults);

    expect(await listPushedOperationIds(festival)).toEqual(acknowledgedIds.sort());
  });

  it('resumes printing and signing', async ({ cluster, festival, startProcess }) => {
    await runUnderLoad(await startProcess(), festival, [() => restartCluster(cluster)]);

    await expect.poll(() => listUnfinishedWork(festival)).toEqual({ unsignedReceipts: [], unprintedOrders: [] });
  });

  it('sends its sockets the events of another process again', async ({ cluster, festival, startProcess }) => {
    const [pushServer, socketServer] = await Promise.all([startProcess(), startProcess()]);
    const announcedRegisterIds = new Set();
    const socket = connectSocket({
      serverUrl: socketServer.url,
      festivalId: festival.festivalId,
      getAccessToken: async () => festival.accessToken,
      onConnectionChange: noop,
      onEvent({ payload }) {
        for (const { registerId } of payload.orders.flatMap((order) => order.records))
          announcedRegisterIds.add(registerId);
      },
    });
    onTestFinished(() => socket.close());

    await runUnderLoad(pushServer, festival, [() => restartCluster(cluster)]);

    const register = festival.createRegister('waiter');
    async function isNewSaleAnnounced() {
      writeSale(register, [[1, 'Beer']]);
      await createHttpClient(pushServer, festival.accessToken).post('/sync/push', register.takePush());
      return announcedRegisterIds.has(register.registerId);
    }
    await expect.poll(isNewSaleAnnounced).toBe(true);
  });
});
