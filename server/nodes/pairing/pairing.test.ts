import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { formatShortCode } from '@wimpel/domain/common/shortCodes';
import { HOUR_MS } from '@wimpel/domain/common/time';
import { describe, expect } from 'vitest';
import { createHttpClient } from '@/test/support/httpClient';
import { it } from '@/test/support/hybridTest';
import { readReplicatedData } from '@/test/support/replicatedData';
import { createTestFestival } from '@/test/support/testFestival';
import { listClubNodes } from '../peerQueries';
import { pairWithCloud } from './pairWithCloud';

async function postAsAdmin(festival, path, password = festival.accounts.admin.password) {
  return (await festival.createHttpClient('admin')).post(path, { password });
}

async function createCode(festival) {
  return (await postAsAdmin(festival, '/nodes/pairing-code')).body.code;
}

function enterCode(nodes, code) {
  return pairWithCloud(nodes.getOnlineContext(), nodes.cloud.url, code);
}

/** Runs one of the operator's npm scripts on the on-site node and returns its output. */
async function runScript({ cloud, onSite }, script, argument) {
  const env = {
    ...process.env,
    NODE_KIND: 'on-site',
    DATABASE_URL: onSite.databaseUrl,
    SERVER_SECRET: onSite.secret,
    CLOUD_URL: cloud.url,
  };
  return (await promisify(execFile)('npm', ['run', '--silent', script, '--', argument], { env })).stdout;
}

describe('pairing code', () => {
  it('pairs from the command line, however the code is typed', async ({ nodes }) => {
    const festival = await createTestFestival(nodes.cloud);

    await runScript(nodes, 'pair', formatShortCode(await createCode(festival)).toLowerCase());
    await nodes.replicate();

    expect(await createHttpClient(nodes.onSite).post('/auth/login', festival.accounts.waiter)).toMatchObject({
      status: 200,
    });
  });

  it('needs the admin’s password', async ({ nodes }) => {
    const response = await postAsAdmin(await createTestFestival(nodes.cloud), '/nodes/pairing-code', 'wrong');

    expect(response.body.code).toBe('wrongPassword');
  });

  it('is not issued to a cashier', async ({ nodes }) => {
    const festival = await createTestFestival(nodes.cloud);
    const http = await festival.createHttpClient('cashier');

    expect(await http.post('/nodes/pairing-code', festival.accounts.cashier)).toMatchObject({ status: 403 });
  });

  it('expires', async ({ nodes }) => {
    const code = await createCode(await createTestFestival(nodes.cloud));
    nodes.cloud.clock.advance(HOUR_MS);

    await expect(enterCode(nodes, code)).rejects.toMatchObject({ code: 'invalidPairingCode' });
  });

  it('does not work for a second node', async ({ nodes }) => {
    const code = await createCode(await createTestFestival(nodes.cloud));
    await enterCode(nodes, code);

    const response = await createHttpClient(nodes.cloud).post('/nodes/pair', {
      code,
      nodeId: crypto.randomUUID(),
      publicKey: 'A'.repeat(43),
      clubId: null,
    });

    expect(response.body.code).toBe('invalidPairingCode');
  });

  it('does not work on a node that holds another club', async ({ nodes }) => {
    await createTestFestival(nodes.onSite);
    const code = await createCode(await createTestFestival(nodes.cloud));

    await expect(enterCode(nodes, code)).rejects.toMatchObject({ code: 'nodeHasClub' });
  });

  it('sends no device to the node before it has loaded the club', async ({ nodes }) => {
    const festival = await createTestFestival(nodes.cloud);

    await enterCode(nodes, await createCode(festival));

    expect(await listClubNodes(nodes.cloud.context, festival.clubId)).toMatchObject([{ kind: 'cloud' }]);
  });
});

describe('local-only node', () => {
  it('accepts no second club', async ({ nodes }) => {
    await createTestFestival(nodes.onSite);

    await expect(createTestFestival(nodes.onSite)).rejects.toMatchObject({ code: 'nodeHasClub' });
  });

  it('resets a password with a code from the command line', async ({ nodes }) => {
    const { email } = (await createTestFestival(nodes.onSite)).accounts.admin;
    const http = createHttpClient(nodes.onSite);

    const [, code] = /: (\d{8})\n/.exec(await runScript(nodes, 'reset-code', email.toUpperCase()));
    await http.post('/auth/reset', { email, code, password: 'new-password' });

    expect(await http.post('/auth/login', { email, password: 'new-password' })).toMatchObject({ status: 200 });
  });

  it('has its club and history adopted by the cloud', async ({ nodes }) => {
    const festival = await createTestFestival(nodes.onSite);
    await festival.bookOrder(1, [[1, 'Beer']]);

    await enterCode(nodes, await createCode(festival));
    await nodes.replicate();

    expect(await readReplicatedData(nodes.cloud, festival.clubId)).toEqual(
      await readReplicatedData(nodes.onSite, festival.clubId),
    );
  });

  it('is told which e-mail address is taken in the cloud', async ({ nodes }) => {
    const festival = await createTestFestival(nodes.onSite);
    const { waiter } = festival.accounts;
    await createHttpClient(nodes.cloud).post('/auth/register', { ...waiter, clubName: 'Other club' });

    await expect(enterCode(nodes, await createCode(festival))).rejects.toThrow(
      `${waiter.email} already has an account`,
    );
  });

  it('cannot have a club adopted that exists in the cloud', async ({ nodes }) => {
    const { club } = await createTestFestival(nodes.cloud);

    const response = await createHttpClient(nodes.cloud).post('/nodes/adopt', {
      club,
      credentials: [],
      nodeId: crypto.randomUUID(),
      publicKey: 'A'.repeat(43),
    });

    expect(response.body.code).toBe('clubExists');
  });
});

describe('unpairing', () => {
  it('ends replication', async ({ nodes, hybrid }) => {
    await postAsAdmin(hybrid.cloud, '/nodes/unpair');

    await expect(nodes.replicate()).rejects.toMatchObject({ code: 'nodeUnpaired' });
  });

  it('invalidates even the access token that the cloud issued for an on-site sign-in', async ({ nodes, hybrid }) => {
    const { body: tokens } = await createHttpClient(nodes.cloud).post(
      '/auth/refresh',
      await hybrid.onSite.getTokens('admin'),
    );
    const http = createHttpClient(nodes.cloud, tokens.accessToken);
    expect(await http.get('/me')).toMatchObject({ status: 200 });

    await postAsAdmin(hybrid.cloud, '/nodes/unpair');

    expect(await http.get('/me')).toMatchObject({ status: 401 });
  });

  it('loses no sale when the computer is found and paired again', async ({ nodes, hybrid }) => {
    await hybrid.onSite.bookOrder(1, [[1, 'Beer']]);
    await postAsAdmin(hybrid.cloud, '/nodes/unpair');
    await Promise.allSettled([nodes.replicate()]);

    await enterCode(nodes, await createCode(hybrid.cloud));
    await nodes.replicate();

    expect(await hybrid.cloud.listRows('orders')).toHaveLength(1);
  });
});
