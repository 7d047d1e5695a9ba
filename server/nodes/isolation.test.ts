import { randomUUID } from 'node:crypto';
import { canWriteSetting, CLOUD_ONLY_SETTING_TYPES } from '@wimpel/domain/nodes/cloudOnlySettings';
import { expect } from 'vitest';
import { createHttpClient } from '@/test/support/httpClient';
import { it as hybridTest } from '@/test/support/hybridTest';
import { readReplicatedData } from '@/test/support/replicatedData';
import { createTestFestival } from '@/test/support/testFestival';
import { findCredential } from '../accounts/accountQueries';
import { saveCredential } from '../accounts/saveCredential';
import { signToken, signTokenPair } from '../accounts/tokens';
import { findSetting } from '../settings/settingQueries';
import { saveSetting } from '../settings/writeSettings';
import { signNodeToken } from './nodeTokens';

const LATER = '2999-01-01T00:00:00.000Z';

const it = hybridTest.extend({
  otherClub: async ({ nodes }, provide) => provide(await createTestFestival(nodes.cloud)),
});

/** Sends a hand-made page with the on-site node's key. */
async function sendPage({ cloud, onSite }, clubId, content = {}) {
  const token = await signNodeToken(onSite.context.node, { clubId, nodeId: cloud.context.node.id });
  const page = {
    after: null,
    until: { version: 1, id: randomUUID() },
    hasMore: false,
    settings: [],
    operations: [],
    ...content,
  };
  return createHttpClient(cloud, token).post('/nodes/exchange', {
    url: onSite.url,
    received: null,
    page,
    backlogCount: 0,
    deviceContacts: [],
  });
}

it('sends an on-site node nothing of another club', async ({ nodes, hybrid, otherClub }) => {
  await otherClub.bookOrder(1, [[1, 'Beer']]);

  const { page } = (await sendPage(nodes, hybrid.cloud.clubId)).body;

  expect(page.operations).toEqual([]);
  expect(page.settings.filter(({ type }) => type === 'festival')).toMatchObject([{ id: hybrid.cloud.festivalId }]);
});

it('refuses an exchange for another club', async ({ nodes, hybrid: _hybrid, otherClub }) => {
  expect(await sendPage(nodes, otherClub.clubId)).toMatchObject({ status: 401 });
});

it('refuses a user’s token for an exchange', async ({ hybrid }) => {
  const http = await hybrid.cloud.createHttpClient('admin');

  expect(await http.post('/nodes/exchange', {})).toMatchObject({ status: 401 });
});

it('leaves another club unchanged by a page that uses its ids', async ({ nodes, hybrid, otherClub }) => {
  await otherClub.bookOrder(1, [[1, 'Beer']]);
  const expected = await readReplicatedData(nodes.cloud, otherClub.clubId);
  const settings = [otherClub.club, otherClub.festival].map((setting) => ({
    ...setting,
    name: 'Changed',
    updatedAt: LATER,
  }));
  const operations = (await otherClub.listRows('operations')).map((row) => ({ ...row, flags: ['roleRevoked'] }));

  expect(await sendPage(nodes, hybrid.cloud.clubId, { settings, operations })).toMatchObject({ status: 200 });

  expect(await readReplicatedData(nodes.cloud, otherClub.clubId)).toEqual(expected);
});

it('refuses a token that an on-site node signed for another club', async ({ nodes, hybrid: _hybrid, otherClub }) => {
  const claims = { clubId: otherClub.clubId, userId: otherClub.userIds.admin, revocationCount: 0 };
  const { accessToken } = await signTokenPair(nodes.onSite.context, claims);

  expect(await createHttpClient(nodes.cloud, accessToken).get('/me')).toMatchObject({ status: 401 });
});

it('refuses an on-site node’s refresh token that claims a sign-in in the cloud', async ({
  nodes,
  hybrid: { cloud },
}) => {
  const claims = {
    clubId: cloud.clubId,
    userId: cloud.userIds.admin,
    revocationCount: 0,
    signInNodeId: nodes.cloud.context.node.id,
  };
  const refreshToken = await signToken(nodes.onSite.context, claims, 'refresh');

  expect(await createHttpClient(nodes.cloud).post('/auth/refresh', { refreshToken })).toMatchObject({ status: 401 });
});

it('keeps another club’s e-mail address with its owner and replicates on', async ({
  nodes,
  hybrid: { cloud, onSite },
  otherClub,
}) => {
  const { email } = otherClub.accounts.admin;
  await onSite.runWrite((write) => saveCredential(write, onSite.userIds.waiter, { email, passwordHash: null }));
  await onSite.bookOrder(1, [[1, 'Beer']]);

  await nodes.replicate();

  expect(await findCredential(nodes.cloud.context.db, email)).toMatchObject({ clubId: otherClub.clubId });
  expect(await cloud.listRows('orders')).toHaveLength(1);
});

it.for(CLOUD_ONLY_SETTING_TYPES)('refuses to write a %s on site', async (type, { hybrid }) => {
  const saving = hybrid.onSite.runWrite((write) => saveSetting(write, { type, id: randomUUID() }));

  await expect(saving).rejects.toMatchObject({ code: 'forbidden' });
  expect(canWriteSetting('cloud', type)).toBe(true);
});

it('ignores a cloud-only setting from an on-site node', async ({ nodes, hybrid: { cloud } }) => {
  const expected = await cloud.listRows('nodePairings');
  const settings = [{ ...expected[0], type: 'nodePairing', id: randomUUID() }];

  expect(await sendPage(nodes, cloud.clubId, { settings })).toMatchObject({ status: 200 });

  expect(await cloud.listRows('nodePairings')).toEqual(expected);
});

it('cannot grant an unlock', async ({ nodes }) => {
  const { cloud } = await nodes.createPairedFestival({ isFree: true });
  const ticket = await cloud.buyPlan('festival_ticket');
  const period = { startDate: '2000-01-01', endDate: '2999-01-01' };
  const activated = { ...ticket, period, festivalIds: [cloud.festivalId], updatedAt: LATER };
  const settings = [activated, { ...activated, id: randomUUID() }];

  expect(await sendPage(nodes, cloud.clubId, { settings })).toMatchObject({ status: 200 });

  expect(await cloud.listRows('entitlements')).toMatchObject([{ id: ticket.id, period: null }]);
});

it('ignores a password hash with an excessive cost', async ({ nodes, hybrid: { cloud } }) => {
  const loadCredential = () =>
    findSetting({ db: nodes.cloud.context.db, clubId: cloud.clubId }, 'credential', cloud.userIds.admin);
  const expected = await loadCredential();
  const passwordHash = expected.passwordHash.replace('m=19456', 'm=99999999');

  await sendPage(nodes, cloud.clubId, { settings: [{ ...expected, passwordHash, updatedAt: LATER }] });

  expect(await loadCredential()).toEqual(expected);
});

it('refuses a page with an invalid record', async ({ nodes, hybrid: { onSite } }) => {
  await onSite.bookOrder(1, [[1, 'Beer']]);
  const operations = await onSite.listRows('operations');
  operations[0].records[0].tableNo = -1;

  expect(await sendPage(nodes, onSite.clubId, { operations })).toMatchObject({ status: 400 });
});
