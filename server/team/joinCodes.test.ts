import { randomUUID } from 'node:crypto';
import { formatShortCode } from '@wimpel/domain/common/shortCodes';
import { DAY_MS } from '@wimpel/domain/common/time';
import { settingSchema } from '@wimpel/domain/settings/setting';
import { range, uniq } from 'es-toolkit';
import { expect, onTestFinished } from 'vitest';
import { createHttpClient } from '@/test/support/httpClient';
import { it } from '@/test/support/teamTest';
import { createTestFestival } from '@/test/support/testFestival';
import { startTestServer } from '@/test/support/testServer';
import { loadChangedSettings } from '../changes/loadChangedSettings';
import { runClubWrite } from '../changes/runClubWrite';
import { mergeVersionedSettings } from '../settings/writeSettings';

it('creates an account with the code’s role and no e-mail address', async ({ team }) => {
  await team.redeemCode('join', await team.issueJoinCode('counter'));

  expect(await team.findMembers('Resi')).toMatchObject([{ roles: ['counter'], email: null }]);
});

it('accepts a code typed in lower case with dashes', async ({ team }) => {
  const typedCode = formatShortCode(await team.issueJoinCode()).toLowerCase();

  expect(await team.redeemCode('join', typedCode)).toMatchObject({ status: 200 });
});

it('creates one account for a repeated request', async ({ team }) => {
  const [code, requestId] = [await team.issueJoinCode(), randomUUID()];

  const responses = await Promise.all(range(3).map(() => team.redeemCode('join', code, { requestId })));

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
  expect(await team.findMembers('Resi')).toHaveLength(1);
});

it('does not sign a lost phone in again when it repeats its request', async ({ server, team }) => {
  const [code, requestId] = [await team.issueJoinCode(), randomUUID()];
  await team.redeemCode('join', code, { requestId });
  const [{ userId }] = await team.findMembers('Resi');
  await team.send('POST', `/members/${userId}/sign-out`);

  const { body: tokens } = await team.redeemCode('join', code, { requestId });

  expect(await createHttpClient(server, tokens.accessToken).get('/me')).toMatchObject({ status: 401 });
});

it('admits forty volunteers from one IP address who each mistype once', async ({ team }) => {
  const code = await team.issueJoinCode();

  await Promise.all(
    range(40).map(() => team.redeemCode('join', 'AAAAAAAAAAAA').then(() => team.redeemCode('join', code))),
  );

  expect(await team.findMembers('Resi')).toHaveLength(40);
});

it('keeps one open code per role', async ({ team }) => {
  const codes = await Promise.all(['waiter', 'waiter', 'counter'].map((role) => team.issueJoinCode(role)));

  expect(uniq(codes)).toHaveLength(2);
});

it('issues no join code for admin', async ({ team }) => {
  expect(await team.send('POST', '/join-codes', { role: 'admin', validity: 'day' })).toMatchObject({ status: 400 });
});

it.for(['join-as-admin', 'rejoin'])('refuses a join code on /auth/%s', async (action, { team }) => {
  expect((await team.redeemCode(action, await team.issueJoinCode())).body.code).toBe('invalidJoinCode');
});

it('refuses an expired code', async ({ server, team }) => {
  const code = await team.issueJoinCode('waiter', 'day');

  server.clock.advance(DAY_MS);

  expect((await team.redeemCode('join', code)).body.code).toBe('invalidJoinCode');
});

it('refuses a revoked code', async ({ team }) => {
  const code = await team.issueJoinCode();
  const [{ id }] = (await team.send('GET', '/invitations')).body;

  await team.send('DELETE', `/invitations/${id}`);

  expect((await team.redeemCode('join', code)).body.code).toBe('invalidJoinCode');
});

it('refuses the code of a closed festival', async ({ team }) => {
  const code = await team.issueJoinCode();

  await team.send('PUT', '/status', { status: 'closed' });

  expect((await team.redeemCode('join', code)).body.code).toBe('invalidJoinCode');
});

it('sends no code to a device that pulls', async ({ festival, team }) => {
  const device = await festival.startDevice('admin');
  const code = await team.issueJoinCode();

  await device.sync();

  expect(JSON.stringify(device.view.settings)).not.toContain(code);
});

it('adds the role to a signed-in member of the club', async ({ festival, team }) => {
  const waiter = await festival.createHttpClient('waiter');

  await waiter.post('/me/roles', { code: await team.issueJoinCode('counter') });

  expect(await team.findMembers('Lena')).toMatchObject([{ roles: ['waiter', 'counter'] }]);
});

it('adds no role to a member of another club', async ({ server, team }) => {
  const otherAdmin = await (await createTestFestival(server)).createHttpClient('admin');

  const response = await otherAdmin.post('/me/roles', { code: await team.issueJoinCode() });

  expect(response.body.code).toBe('invalidJoinCode');
});

it('works on a node with another secret that has merged the settings', async ({ festival, team }) => {
  const code = await team.issueJoinCode();
  const changes = await festival.listRows('changes');
  const settings = settingSchema.array().parse(await festival.runWrite((write) => loadChangedSettings(write, changes)));
  const otherNode = await startTestServer({ secret: 'another-secret' });
  onTestFinished(() => otherNode.destroy());
  await runClubWrite(otherNode.context, festival, (write) => mergeVersionedSettings(write, settings));

  const response = await createHttpClient(otherNode).post('/auth/join', {
    code,
    requestId: randomUUID(),
    displayName: 'Resi',
  });

  expect(response.status).toBe(200);
});
