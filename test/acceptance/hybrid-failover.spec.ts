import { test as base, expect, TABLET } from '../browser/fixtures';
import { connectToComputer } from '../browser/hybridFixtures';
import { backUpDatabase, restoreDatabase } from '../support/databaseBackup';
import { createHttpClient } from '../support/httpClient';
import { startNodeProcesses } from '../support/nodeProcesses';
import { readReplicatedData } from '../support/replicatedData';

const test = base.extend({
  nodes: async ({}, provide) => {
    const nodes = await startNodeProcesses();
    await provide(nodes);
    await nodes.destroy();
  },
  server: ({ nodes }, provide) => provide(nodes.cloud),
  festival: ({ nodes }, provide) => provide(nodes.cloud.festival),
  /** Signed in on the on-site node. */
  waiter: async ({ nodes, openApp, festival }, provide) => {
    const app = await openApp();
    await connectToComputer(app, nodes.onSite.url);
    await app.signIn(festival.accounts.waiter);
    await app.openFestival(festival.festival.name);
    await provide(app);
  },
});

async function sellBeer(app, tableNo) {
  await app.openTable(tableNo);
  await app.addArticles([[1, 'Beer']]);
  await app.press('Send & pay');
  await app.press('Take €4.00');
  await app.press('Next table');
}

async function expectSales({ festival }, numbers) {
  const listColumn = async (table, column) => (await festival.listRows(table)).map((row) => row[column]).sort();
  await expect.poll(() => listColumn('receipts', 'number')).toEqual(numbers);
  expect(await listColumn('orders', 'tableNo')).toEqual(numbers);
}

function expectNodesToAgree({ cloud, onSite }) {
  const { clubId } = cloud.festival;
  return expect(async () => {
    expect(await readReplicatedData(onSite, clubId)).toEqual(await readReplicatedData(cloud, clubId));
  }).toPass();
}

test('sales survive a killed on-site node, also those that it never replicated', async ({ nodes, waiter }) => {
  const { cloud, onSite } = nodes;
  await sellBeer(waiter, 1);
  await expectSales(cloud, [1]);
  const resumeReplication = await nodes.blockReplication();
  await sellBeer(waiter, 2);
  await expectSales(onSite, [1, 2]);
  await expectSales(cloud, [1]);

  await onSite.kill();
  await sellBeer(waiter, 3);
  await expectSales(cloud, [1, 2, 3]);

  await resumeReplication();
  await onSite.start();
  await expectSales(onSite, [1, 2, 3]);
  await expectNodesToAgree(nodes);
});

test('sales survive an on-site node that hangs with open connections', async ({ nodes, waiter }) => {
  const { cloud, onSite } = nodes;
  await sellBeer(waiter, 1);
  await expectSales(onSite, [1]);

  onSite.suspend();
  await sellBeer(waiter, 2);
  await expectSales(cloud, [1, 2]);
  await expect(waiter.getText('Live')).toBeVisible();

  onSite.resume();
  await expectSales(onSite, [1, 2]);
  await expectNodesToAgree(nodes);
});

test('sales survive an on-site node that returns from an older backup', async ({ nodes, waiter }) => {
  const { cloud, onSite } = nodes;
  const backup = await backUpDatabase(onSite);
  await sellBeer(waiter, 1);
  await expectSales(cloud, [1]);
  await onSite.kill();
  await sellBeer(waiter, 2);
  await expectSales(cloud, [1, 2]);

  await restoreDatabase(onSite, backup);
  await onSite.start();
  await waiter.page.waitForResponse(
    (response) => response.ok() && response.url().startsWith(`${onSite.url}/sync/pull`),
    { timeout: 60_000 },
  );
  await sellBeer(waiter, 3);

  await expectSales(cloud, [1, 2, 3]);
  await expectNodesToAgree(nodes);
});

test('a waiter on site and a counter in the cloud work together', async ({ nodes, waiter, openApp, festival }) => {
  const counter = await openApp({ viewport: TABLET });
  await counter.page.route(`${nodes.onSite.url}/**`, (route) => route.abort());
  await counter.signIn(festival.accounts.counter);
  await counter.openFestival(festival.festival.name);

  await waiter.sendOrder(7, [[2, 'Beer']]);
  await counter.getByRole('checkbox', '2× Beer').click();

  await expect(waiter.getButton('Table 7, €8.00, Served')).toBeVisible();
});

test('each node refreshes the other’s tokens', async ({ nodes: { cloud, onSite }, festival }) => {
  for (const [issuer, refresher] of [
    [cloud, onSite],
    [onSite, cloud],
  ]) {
    const { body: tokens } = await createHttpClient(issuer).post('/auth/login', festival.accounts.waiter);

    const { body: refreshed } = await createHttpClient(refresher).post('/auth/refresh', tokens);

    for (const node of [cloud, onSite])
      expect(await createHttpClient(node, refreshed.accessToken).get('/me')).toMatchObject({ status: 200 });
  }
});
