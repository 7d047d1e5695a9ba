import { once } from 'node:events';
import { expect, it as base } from 'vitest';
import { LoopbackScu, RAW_PUBLIC_KEY } from '@/test/fakes/LoopbackScu';
import { FISCAL_OPTIONS } from '@/test/support/fiscalActions';
import { forkTypeScript } from '@/test/support/forkTypeScript';
import { putFestivalRoute } from '@/test/support/putFestivalRoute';
import { createTestFestival } from '@/test/support/testFestival';
import { startTestServer } from '@/test/support/testServer';
import { waitUntil } from '@/test/support/waitUntil';
import { createAddressPolicy } from '../../nodes/addressPolicy';
import { ScuSigner } from './ScuSigner';

const TIMEOUT_MS = 1500;
const BEER_ORDER = '1;"Beer";4.00';

const it = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({
        createFiscalSigner: (url) => new ScuSigner(url, createAddressPolicy(['loopback']), TIMEOUT_MS),
      });
      await provide(server);
      await server.destroy();
    },
    { scope: 'file' },
  ],
  scu: async ({}, provide) => {
    const scu = new LoopbackScu();
    await scu.start();
    await provide(scu);
    await scu.app.close();
  },
  festival: async ({ server, scu }, provide) => {
    const festival = await createTestFestival(server, FISCAL_OPTIONS);
    await putFestivalRoute(festival, '/fiscal/connection', { url: scu.url });
    await provide(festival);
  },
});

async function waitForSignature(festival) {
  await expect.poll(() => festival.listRows('fiscalSignatures')).toHaveLength(1);
  return (await festival.listRows('fiscalSignatures'))[0];
}

async function signOrder(festival) {
  await festival.bookOrder(1, [[1, 'Beer']]);
  return waitForSignature(festival);
}

it('returns the module’s values with UTC times and the raw public key', async ({ festival }) => {
  expect(await signOrder(festival)).toMatchObject({
    transactionNumber: 1,
    signatureCounter: 2,
    signature: 'c2lnbmF0dXJl',
    startedAt: '2027-07-10T17:42:01.000Z',
    finishedAt: '2027-07-10T17:42:02.123Z',
    publicKey: RAW_PUBLIC_KEY.toString('base64'),
    outage: null,
  });
});

it('logs a timeout as an outage and signs afterwards', async ({ festival, scu }) => {
  scu.faults.StartTransaction = 'hang';

  const signature = await signOrder(festival);

  expect(signature.outage.reason).toBe('timeout');
  expect(scu.transactions).toMatchObject([{ processData: BEER_ORDER }]);
});

it('signs the data once if the response to the start is lost', async ({ festival, scu }) => {
  scu.faults.StartTransaction = 'loseResponse';

  await signOrder(festival);

  expect(scu.transactions.map((transaction) => transaction.processData)).toEqual([undefined, BEER_ORDER]);
});

it('names the transaction whose finishing response was lost', async ({ festival, scu }) => {
  scu.faults.FinishTransaction = 'loseResponse';

  expect(await signOrder(festival)).toMatchObject({ transactionNumber: 2, abandonedTransactionNumbers: [1] });
});

it('finishes the started transaction within seconds after SIGKILL', async ({
  server,
  festival,
  scu,
  onTestFinished,
}) => {
  scu.faults.TseInfo = 'hang';
  await festival.bookOrder(1, [[1, 'Beer']]);
  await server.stop();
  scu.faults = { FinishTransaction: 'hang' };
  const child = forkTypeScript('test/support/scuServerEntry.ts', [server.databaseUrl]);
  onTestFinished(() => child.kill('SIGKILL'));
  await waitUntil(() => !scu.faults.FinishTransaction);

  child.kill('SIGKILL');
  await once(child, 'exit');
  await server.start();

  expect(await waitForSignature(festival)).toMatchObject({ transactionNumber: 1, abandonedTransactionNumbers: [] });
  expect(scu.transactions).toMatchObject([{ processData: BEER_ORDER }]);
});

it('makes room in a full module without removing another product’s register', async ({ festival, scu }) => {
  Object.assign(scu, { maxClientCount: 2, clientIds: ['CLUBHOUSE', 'WIMPEL-LASTYEAR'] });

  const { registerSerial } = await signOrder(festival);

  expect(scu.clientIds).toEqual(['CLUBHOUSE', registerSerial]);
});

it('keeps the tested address if a new one fails the connection test', async ({ festival, scu }) => {
  const { body } = await putFestivalRoute(festival, '/fiscal/connection', { url: `${scu.url}/unknown` });

  expect(body).toMatchObject({ code: 'fiscalRefused', field: 'url' });
  expect(await festival.listRows('fiscalConnections')).toMatchObject([{ url: scu.url }]);
});

it('does not connect to an address that the node’s policy forbids', async ({ scu }) => {
  const signer = new ScuSigner(scu.url, createAddressPolicy(['public']));

  await expect(signer.getInfo()).rejects.toMatchObject({ reason: 'addressNotAllowed' });
});
