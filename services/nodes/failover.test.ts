import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@wimpel/domain/common/time';
import { revokeTokens } from '@wimpel/server/accounts/revokeTokens';
import { issueTokens } from '@wimpel/server/accounts/signIn';
import { saveSetting } from '@wimpel/server/settings/writeSettings';
import { describe, expect } from 'vitest';
import { seedFestival } from '@/dev/demo/seedClub';
import { it as hybridTest } from '@/test/support/hybridTest';
import { TestDevice } from '@/test/support/TestDevice';
import { TEST_MENU } from '@/test/support/testMenu';
import { connectToAddress } from './connectToAddress';

const BEER = [[1, 'Beer']];

const it = hybridTest.extend({
  /** `onSiteFetch` stands for whatever answers at the on-site node's address. */
  network: async ({ nodes }, provide) => {
    const network = {
      onSiteFetch: fetch,
      fetch: (url, init) => (url.startsWith(nodes.onSite.url) ? network.onSiteFetch(url, init) : fetch(url, init)),
    };
    await provide(network);
  },
  device: async ({ hybrid, network }, provide) =>
    provide(await hybrid.onSite.startDevice('waiter', { fetch: network.fetch })),
});

function refuseConnection() {
  return Promise.reject(new Error('connection refused'));
}

function getActiveKind(device) {
  return device.client.nodeSelector.activeNode.kind;
}

async function runHealthChecks(device, checkCount) {
  for (let index = 0; index < checkCount; index += 1) await device.client.nodeSelector.monitorOnSiteNode();
}

async function causeShortOutage(device, network) {
  network.onSiteFetch = refuseConnection;
  await device.sync();
  network.onSiteFetch = fetch;
}

function grantWaiterRole(festival, userId) {
  const grant = {
    type: 'roleGrant',
    id: randomUUID(),
    festivalId: festival.festivalId,
    isArchived: false,
    userId,
    role: 'waiter',
  };
  return festival.runWrite((write) => saveSetting(write, grant));
}

describe('choice of node', () => {
  it('moves a device that signed in to the cloud to the on-site node', async ({ hybrid }) => {
    const device = await hybrid.cloud.startDevice('waiter');
    await device.takeOrder(1, BEER);

    await device.sync();

    expect(await hybrid.onSite.listRows('orders')).toHaveLength(1);
  });

  it('sends the cloud what only the failed node had acknowledged', async ({ hybrid, device, network }) => {
    await device.takeOrder(1, BEER);
    await device.sync();

    await causeShortOutage(device, network);

    expect(await hybrid.cloud.listRows('orders')).toHaveLength(1);
  });

  it('stays on site after one lost request', async ({ device, network }) => {
    network.onSiteFetch = (url, init) => (url.endsWith('/health') ? fetch(url, init) : refuseConnection());

    await Promise.allSettled([device.sync()]);

    expect(getActiveKind(device)).toBe('onSite');
  });

  it('leaves a node that passes its health check and fails every request', async ({ device, network }) => {
    network.onSiteFetch = (url, init) => (url.endsWith('/health') ? fetch(url, init) : refuseConnection());

    await Promise.allSettled([device.sync(), device.sync(), device.sync()]);

    expect(getActiveKind(device)).toBe('cloud');
  });

  it('returns after ten passed health checks', async ({ device, network }) => {
    await causeShortOutage(device, network);

    await runHealthChecks(device, 9);
    expect(getActiveKind(device)).toBe('cloud');

    await runHealthChecks(device, 1);
    expect(getActiveKind(device)).toBe('onSite');
  });

  it('waits longer after a second outage', async ({ device, network }) => {
    await causeShortOutage(device, network);
    await runHealthChecks(device, 10);
    await causeShortOutage(device, network);

    await runHealthChecks(device, 19);

    expect(getActiveKind(device)).toBe('cloud');
  });

  it('sends no token to another node at the on-site address', async ({ nodes, device, network }) => {
    const requests = [];
    network.onSiteFetch = async (url, { headers }) => {
      requests.push({ url, headers });
      return Response.json({ status: 'ok', nodeId: randomUUID(), kind: 'onSite' });
    };
    nodes.cloud.clock.advance(MINUTE_MS);

    await device.sync();

    expect(requests).toEqual([{ url: `${nodes.onSite.url}/health`, headers: {} }]);
  });

  it('refuses to connect a signed-in device to an unknown node', async ({ nodes, device, network }) => {
    network.onSiteFetch = async () => Response.json({ status: 'ok', nodeId: randomUUID(), kind: 'onSite' });

    await expect(connectToAddress(device.client, nodes.onSite.url)).rejects.toMatchObject({ code: 'wrongNode' });
  });

  it('uses the cloud when the on-site node was restored to before its pairing', async ({ nodes, device }) => {
    await nodes.clearOnSiteNode();

    await device.sync();

    expect(getActiveKind(device)).toBe('cloud');
  });

  it('sends a request to the cloud on demand', async ({ hybrid }) => {
    const device = await hybrid.onSite.startDevice('admin');
    const report = await device.client.api.requestCloud({
      method: 'GET',
      path: `/festivals/${hybrid.cloud.festivalId}/connection`,
    });

    expect([report.answeredBy, getActiveKind(device)]).toEqual(['cloud', 'onSite']);
  });

  it('refuses an adopted node with a public http address', async ({ device }) => {
    const adoption = device.client.nodes.adoptNodes([
      { nodeId: randomUUID(), kind: 'cloud', url: 'http://wimpel.example' },
    ]);

    await expect(adoption).rejects.toMatchObject({ code: 'invalidAddress' });
  });

  it('sends a retired register to the cloud without queueing it again', async ({ hybrid, device, network }) => {
    await device.takeOrder(1, BEER);
    await device.client.registers.getActiveRegister(hybrid.cloud).retire();
    await device.sync();
    const queueLengths = new Set();
    device.services.replica.subscribe(() => queueLengths.add(device.view.queue.length));

    await causeShortOutage(device, network);

    expect(await hybrid.cloud.listRows('orders')).toHaveLength(1);
    expect([...queueLengths]).toEqual([0]);
  });
});

describe('a cloud that lacks what the failed node knew', () => {
  const OFFLINE_WAITER = {
    connection: 'offline',
    roles: expect.arrayContaining(['waiter']),
    queue: [expect.anything()],
    refusals: [],
  };

  async function sellDuringOutage({ nodes, network }, tokens, festivalId) {
    const device = await TestDevice.start(nodes.onSite, tokens, festivalId, { fetch: network.fetch });
    network.onSiteFetch = refuseConnection;
    await device.takeOrder(1, BEER);
    await Promise.allSettled([device.sync()]);
    return device;
  }

  it('does not sign out an unknown user', async ({ nodes, network, hybrid: { onSite } }) => {
    const userId = randomUUID();
    await onSite.runWrite((write) =>
      saveSetting(write, { type: 'user', id: userId, festivalId: null, isArchived: false, displayName: 'Anna' }),
    );
    await grantWaiterRole(onSite, userId);
    const tokens = await issueTokens(nodes.onSite.context, { clubId: onSite.clubId, userId });

    const device = await sellDuringOutage({ nodes, network }, tokens, onSite.festivalId);

    expect(device.client.session.current.account).toMatchObject({ userId });
    expect(device.view).toMatchObject(OFFLINE_WAITER);
  });

  it('does not lock an unknown festival', async ({ nodes, network, hybrid: { onSite } }) => {
    const seed = { name: 'Weinfest', startDate: '2027-09-01', endDate: '2027-09-02' };
    const { festivalId } = await seedFestival(nodes.onSite.context, onSite, seed, TEST_MENU);

    const device = await sellDuringOutage({ nodes, network }, await onSite.getTokens('waiter'), festivalId);

    expect(device.view).toMatchObject(OFFLINE_WAITER);
  });

  it('books a sale under an unknown role once the role arrives', async ({
    nodes,
    network,
    hybrid: { cloud, onSite },
  }) => {
    await grantWaiterRole(onSite, onSite.userIds.counter);
    const device = await sellDuringOutage({ nodes, network }, await onSite.getTokens('counter'), onSite.festivalId);
    expect(device.view).toMatchObject(OFFLINE_WAITER);

    await nodes.replicate();
    await device.sync();

    expect(await cloud.listRows('orders')).toHaveLength(1);
  });

  it('refuses a role that has not arrived although the nodes have caught up', async ({ hybrid: { cloud } }) => {
    const register = cloud.createRegister('counter');
    register.takeOrder(Date.now() - HOUR_MS, 1, BEER);
    const push = register.takePush();
    push.operations[0].knownRoles = ['waiter'];

    expect(await (await cloud.createHttpClient('counter')).post('/sync/push', push)).toMatchObject({ status: 403 });
  });

  it('still signs out a user whom it knows to be revoked', async ({ hybrid: { cloud }, device, network }) => {
    await cloud.runWrite((write) => revokeTokens(write, cloud.userIds.waiter));

    await Promise.allSettled([causeShortOutage(device, network)]);

    expect(device.client.session.current.wasRevoked).toBe(true);
  });
});
