import { randomUUID } from 'node:crypto';
import { REJOIN_CODE_VALIDITY_MS } from '@wimpel/domain/team/invitation';
import { expect } from 'vitest';
import { createHttpClient } from '@/test/support/httpClient';
import { it } from '@/test/support/teamTest';
import { grantRoles } from './roleGrants';

const fetchAccount = (server, tokens) => createHttpClient(server, tokens.accessToken).get('/me');

it('signs a volunteer in to the same account', async ({ server, team }) => {
  const { userId } = await team.addVolunteer();

  const { body: tokens } = await team.redeemCode('rejoin', await team.issueRejoinCode(userId));

  expect((await fetchAccount(server, tokens)).body.userId).toBe(userId);
});

it('signs the previous phone out', async ({ team }) => {
  const { userId, http } = await team.addVolunteer();

  await team.redeemCode('rejoin', await team.issueRejoinCode(userId));

  expect(await http.get('/me')).toMatchObject({ status: 401 });
});

it('works for one device only', async ({ festival, team }) => {
  const code = await team.issueRejoinCode(festival.userIds.waiter);

  const responses = await Promise.all([team.redeemCode('rejoin', code), team.redeemCode('rejoin', code)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
});

it('accepts a repeated request of the same device', async ({ server, festival, team }) => {
  const [code, requestId] = [await team.issueRejoinCode(festival.userIds.waiter), randomUUID()];
  await team.redeemCode('rejoin', code, { requestId });

  const { body: tokens } = await team.redeemCode('rejoin', code, { requestId });

  expect(await fetchAccount(server, tokens)).toMatchObject({ status: 200 });
});

it('expires', async ({ server, festival, team }) => {
  const code = await team.issueRejoinCode(festival.userIds.waiter);

  server.clock.advance(REJOIN_CODE_VALIDITY_MS);

  expect((await team.redeemCode('rejoin', code)).body.code).toBe('invalidJoinCode');
});

it('is not issued for an admin', async ({ festival, team }) => {
  expect(await team.send('POST', `/members/${festival.userIds.admin}/rejoin-code`)).toMatchObject({ status: 400 });
});

it('is refused once its user is an admin', async ({ festival, team }) => {
  const userId = festival.userIds.waiter;
  const code = await team.issueRejoinCode(userId);

  await festival.runWrite((write) => grantRoles(write, [{ userId, roles: ['admin'] }]));

  expect((await team.redeemCode('rejoin', code)).body.code).toBe('invalidJoinCode');
});

it('gives a sign-in that ends with a later promotion', async ({ server, festival, team }) => {
  const { body: tokens } = await team.redeemCode('rejoin', await team.issueRejoinCode(festival.userIds.waiter));

  await team.promoteMember(festival.userIds.waiter);

  expect(await fetchAccount(server, tokens)).toMatchObject({ status: 401 });
});
