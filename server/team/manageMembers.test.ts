import { io } from 'socket.io-client';
import { expect, onTestFinished, vi } from 'vitest';
import { seedFestival } from '@/dev/demo/seedClub';
import { createHttpClient } from '@/test/support/httpClient';
import { it } from '@/test/support/teamTest';
import { createTestFestival } from '@/test/support/testFestival';

it('sends changed roles to the member’s device', async ({ festival, team }) => {
  const device = await festival.startDevice('waiter');

  await team.send('PUT', `/members/${festival.userIds.waiter}/roles`, { roles: ['cashier', 'counter'] });
  await device.sync();

  expect(device.view.roles).toEqual(['counter', 'cashier']);
});

it('closes the socket of a removed member and refuses a new one', async ({ server, festival, team }) => {
  const { userId, tokens } = await team.addVolunteer();
  const auth = { token: tokens.accessToken, festivalId: festival.festivalId };
  const socket = io(server.url, { transports: ['websocket'], forceNew: true, auth });
  onTestFinished(() => void socket.close());
  await vi.waitUntil(() => socket.connected, 10_000);

  await team.send('DELETE', `/members/${userId}`);

  await vi.waitUntil(() => socket.disconnected, 10_000);
  const error = await new Promise((resolve) => socket.once('connect_error', resolve).connect());
  expect(error.message).toBe('forbidden');
});

it('keeps a removed member’s roles at other festivals', async ({ server, festival, team }) => {
  await seedFestival(
    server.context,
    festival,
    { name: 'Weinfest', startDate: '2099-09-01', endDate: '2099-09-01' },
    [],
  );
  const waiter = await festival.createHttpClient('waiter');

  await team.send('DELETE', `/members/${festival.userIds.waiter}`);

  expect((await waiter.get('/festivals')).body).toMatchObject([{ name: 'Weinfest' }]);
});

it('invalidates both tokens of a lost phone', async ({ server, team }) => {
  const { userId, http, tokens } = await team.addVolunteer();

  await team.send('POST', `/members/${userId}/sign-out`);

  expect(await http.get('/me')).toMatchObject({ status: 401 });
  expect(await createHttpClient(server).post('/auth/refresh', tokens)).toMatchObject({ status: 401 });
});

it.for(['sign-out', 'rejoin-code'])('refuses %s for a member of another club', async (action, { server, team }) => {
  const { userIds } = await createTestFestival(server);

  expect(await team.send('POST', `/members/${userIds.waiter}/${action}`)).toMatchObject({ status: 404 });
});

it('lists last year’s helpers without the removed ones', async ({ festival, team }) => {
  await team.send('DELETE', `/members/${festival.userIds.counter}`);
  const nextTeam = await team.createNextFestival('Maifest');

  const { body: formerMembers } = await nextTeam.send('GET', '/former-members');

  expect(formerMembers).toMatchObject([
    { displayName: 'Herbert', roles: ['cashier'], festivalName: 'Sommerfest' },
    { displayName: 'Lena', roles: ['waiter'], festivalName: 'Sommerfest' },
  ]);
});

it('adds the chosen helpers again with their last roles', async ({ festival, team }) => {
  const nextTeam = await team.createNextFestival('Maifest');

  const { body: members } = await nextTeam.send('POST', '/members', { userIds: [festival.userIds.counter] });

  expect(members).toMatchObject([
    { displayName: 'Jonas', roles: ['counter'] },
    { displayName: 'Martina', roles: ['admin'] },
  ]);
});
