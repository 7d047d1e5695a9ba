import { expect, vi } from 'vitest';
import { createHttpClient } from '@/test/support/httpClient';
import { it } from '@/test/support/teamTest';

it('creates an admin from the e-mailed code', async ({ server, team }) => {
  const credentials = { email: 'second-admin@club.example', password: 'own-password' };
  await team.inviteAdmin(credentials.email);
  const mail = await vi.waitUntil(() => server.mailer.messages.find(({ to }) => to === credentials.email), 10_000);

  await team.redeemCode('join-as-admin', /\w{4}-\w{4}-\w{4}/.exec(mail.text)[0], { password: credentials.password });

  const { body: tokens } = await createHttpClient(server).post('/auth/login', credentials);
  expect((await createHttpClient(server, tokens.accessToken).get('/me')).body.isClubAdmin).toBe(true);
});

it('accepts an invitation only once', async ({ team }) => {
  const code = await team.inviteAdmin();

  await team.redeemCode('join-as-admin', code);

  expect((await team.redeemCode('join-as-admin', code)).body.code).toBe('invalidJoinCode');
});

it('stores only the hash of an invitation’s code', async ({ festival, team }) => {
  const code = await team.inviteAdmin();

  expect(JSON.stringify(await festival.listRows('invitations'))).not.toContain(code);
});

it('invites nobody with a wrong password', async ({ team }) => {
  const request = { email: 'nobody@club.example', password: 'wrong', language: 'de' };

  expect((await team.send('POST', '/admin-invitations', request)).body.code).toBe('wrongPassword');
});

it('invalidates the invitations of a removed admin', async ({ festival, team }) => {
  const code = await team.inviteAdmin();
  await team.promoteMember(festival.userIds.cashier);

  await team.send('DELETE', `/members/${festival.userIds.admin}`);

  expect((await team.redeemCode('join-as-admin', code)).body.code).toBe('invalidJoinCode');
});

it('promotes nobody with a wrong password', async ({ festival, team }) => {
  const response = await team.send('POST', `/members/${festival.userIds.waiter}/promotion`, { password: 'wrong' });

  expect(response.body.code).toBe('wrongPassword');
});

it('does not promote a volunteer without an e-mail address and password', async ({ team }) => {
  const { userId } = await team.addVolunteer();

  expect((await team.promoteMember(userId)).body.code).toBe('credentialRequired');
});

it('promotes a volunteer who has set an e-mail address and password', async ({ team }) => {
  const { userId, http } = await team.addVolunteer();
  await http.put('/me/credential', { email: 'resi@club.example', password: 'own-password' });

  await team.promoteMember(userId);

  expect(await team.findMembers('Resi')).toMatchObject([{ roles: ['admin', 'waiter'] }]);
});

it('does not remove the last admin', async ({ festival, team }) => {
  expect((await team.send('DELETE', `/members/${festival.userIds.admin}`)).body.code).toBe('lastAdmin');
});

it('does not demote the last admin', async ({ festival, team }) => {
  const response = await team.send('PUT', `/members/${festival.userIds.admin}/roles`, { roles: ['waiter'] });

  expect(response.body.code).toBe('lastAdmin');
});

it('keeps one of two admins who remove each other at once', async ({ festival, team }) => {
  const { festivalId, userIds } = festival;
  await team.promoteMember(userIds.cashier);
  const secondAdmin = await festival.createHttpClient('cashier');

  await Promise.all([
    team.send('DELETE', `/members/${userIds.cashier}`),
    secondAdmin.delete(`/festivals/${festivalId}/members/${userIds.admin}`),
  ]);

  const grants = await festival.listRows('roleGrants');
  expect(grants.filter((grant) => grant.role === 'admin' && !grant.isArchived)).toHaveLength(1);
});
