import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@wimpel/domain/common/time';
import { findCredential } from '@wimpel/server/accounts/accountQueries';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import demoAccounts from '@/dev/demo-accounts.json';
import { seedDemoClub } from '@/dev/demo/seedDemoClub';
import { backUpDatabase, restoreDatabase } from '@/test/support/databaseBackup';
import { it } from '@/test/support/hybridTest';
import { pairNodes } from '@/test/support/pairedNodes';
import { readReplicatedData } from '@/test/support/replicatedData';
import { saveCredential } from '../../accounts/saveCredential';
import { saveSetting } from '../../settings/writeSettings';
import { isOnSiteNodeLinked } from '../peerQueries';

const BEER = [[1, 'Beer']];

function setEmail(festival, role, email) {
  return festival.runWrite((write) => saveCredential(write, festival.userIds[role], { email, passwordHash: null }));
}

async function fetchReport(festival) {
  const http = await festival.createHttpClient('admin');
  return (await http.get(`/festivals/${festival.festivalId}/connection`)).body;
}

it('copies every table of the demo club to a newly paired node', async ({ nodes }) => {
  const { cloud, onSite } = nodes;
  await seedDemoClub(cloud.context);
  const { clubId } = await findCredential(cloud.context.db, demoAccounts[0].email);

  await pairNodes(cloud.context, nodes.getOnlineContext(), clubId);
  await nodes.replicate();

  expect(await readReplicatedData(onSite, clubId)).toEqual(await readReplicatedData(cloud, clubId));
});

it('replicates a backlog of several pages', async ({ nodes, hybrid }) => {
  const register = hybrid.onSite.createRegister('waiter');
  for (const tableNo of range(1, 601)) register.takeOrder(Date.now(), tableNo, BEER);
  await hybrid.onSite.bookRegisters(register);

  await nodes.replicate();

  expect(await hybrid.cloud.listRows('orders')).toHaveLength(600);
});

it('keeps the later of two concurrent edits on both nodes', async ({ nodes, hybrid: { cloud, onSite } }) => {
  await cloud.runWrite((write) => saveSetting(write, { ...cloud.festival, name: 'Earlier' }));
  nodes.cloud.clock.advance(MINUTE_MS);
  await onSite.runWrite((write) => saveSetting(write, { ...cloud.festival, name: 'Later' }));

  await nodes.replicate();

  for (const festival of [cloud, onSite])
    expect(await festival.listRows('festivals')).toMatchObject([{ name: 'Later' }]);
});

it.for(['cloud', 'onSite'])('returns its own lost changes to a restored %s node', async (kind, { nodes, hybrid }) => {
  const backup = await backUpDatabase(nodes[kind]);
  await hybrid[kind].bookOrder(1, BEER);
  await nodes.replicate();
  await restoreDatabase(nodes[kind], backup);
  await hybrid[kind].bookOrder(2, BEER);

  await nodes.replicate();

  for (const festival of Object.values(hybrid)) expect(await festival.listRows('orders')).toHaveLength(2);
});

it('books an operation on both nodes that only one of them accepted', async ({ nodes, hybrid: { cloud, onSite } }) => {
  const register = cloud.createRegister('waiter');
  register.takeOrder(Date.now(), 1, BEER);
  const push = register.takePush();
  await (
    await cloud.createHttpClient('waiter')
  ).post('/sync/push', { ...push, operations: [{ ...push.operations[0], records: [] }] });
  await (await onSite.createHttpClient('waiter')).post('/sync/push', push);

  await nodes.replicate();

  for (const festival of [cloud, onSite]) expect(await festival.listRows('orders')).toHaveLength(1);
});

it('flags an operation on both nodes that only one of them flagged', async ({ nodes, hybrid: { cloud, onSite } }) => {
  const register = cloud.createRegister('waiter');
  register.takeOrder(Date.now(), 1, BEER);
  const push = register.takePush();
  await (await cloud.createHttpClient('cashier')).post('/sync/push', push);
  await (await onSite.createHttpClient('waiter')).post('/sync/push', push);

  await nodes.replicate();

  expect(await onSite.listRows('operations')).toMatchObject([{ flags: ['uploadedByOtherUser'] }]);
});

it('gives an e-mail address that both nodes assigned to the cloud’s holder', async ({ nodes, hybrid }) => {
  const email = `${randomUUID()}@club.example`;
  await setEmail(hybrid.cloud, 'waiter', email);
  await setEmail(hybrid.onSite, 'counter', email);

  await nodes.replicate();

  for (const { context } of [nodes.cloud, nodes.onSite]) {
    expect(await findCredential(context.db, email)).toMatchObject({ userId: hybrid.cloud.userIds.waiter });
  }
});

it('replicates an e-mail address that moved to another user', async ({ nodes, hybrid: { onSite } }) => {
  const { email } = onSite.accounts.waiter;
  await setEmail(onSite, 'waiter', null);
  await setEmail(onSite, 'counter', email);

  await nodes.replicate();

  expect(await findCredential(nodes.cloud.context.db, email)).toMatchObject({ userId: onSite.userIds.counter });
});

it('counts an on-site node as linked only while it exchanges changes', async ({ nodes: { cloud }, hybrid }) => {
  expect(await isOnSiteNodeLinked(cloud.context, hybrid.cloud.clubId)).toBe(true);

  cloud.clock.advance(MINUTE_MS);

  expect(await isOnSiteNodeLinked(cloud.context, hybrid.cloud.clubId)).toBe(false);
});

it('reports the backlog during an outage', async ({ nodes, hybrid }) => {
  await hybrid.onSite.bookOrder(1, BEER);
  nodes.cloud.clock.advance(HOUR_MS);

  expect((await fetchReport(hybrid.onSite)).nodes).toMatchObject([
    { kind: 'onSite', isReachable: true, backlogCount: 1 },
    { kind: 'cloud', isReachable: false },
  ]);
});

it('reports a device that works with the other node', async ({ nodes, hybrid }) => {
  await hybrid.onSite.startDevice('waiter');

  await nodes.replicate();

  expect((await fetchReport(hybrid.cloud)).devices).toMatchObject([{ userId: hybrid.cloud.userIds.waiter }]);
});
