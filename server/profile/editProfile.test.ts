import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { changePassword } from '@/services/api/profileApi';
import { createHttpClient } from '@/test/support/httpClient';
import { it } from '@/test/support/teamTest';

const PASSWORD_CHANGE = { password: 'test-password', newPassword: 'new-password' };

it('shows a changed name to the team', async ({ festival, team }) => {
  const waiter = await festival.createHttpClient('waiter');

  await waiter.put('/me/name', { displayName: ' Lena  Huber ' });

  expect(await team.findMembers('Lena Huber')).toHaveLength(1);
});

it('accepts the changed password at sign-in', async ({ server, festival }) => {
  await (await festival.createHttpClient('waiter')).put('/me/password', PASSWORD_CHANGE);

  const response = await createHttpClient(server).post('/auth/login', {
    ...festival.accounts.waiter,
    password: 'new-password',
  });

  expect(response.status).toBe(200);
});

it('signs other devices out when the password changes', async ({ festival }) => {
  const otherDevice = await festival.createHttpClient('waiter');

  await (await festival.createHttpClient('waiter')).put('/me/password', PASSWORD_CHANGE);

  expect(await otherDevice.get('/me')).toMatchObject({ status: 401 });
});

it('keeps this device signed in, even if it pulls before the new tokens arrive', async ({ festival }) => {
  const device = await festival.startDevice('waiter');

  await device.client.tokenStore.replaceTokens(async () => {
    const tokens = await changePassword(device.client.api, PASSWORD_CHANGE);
    await expect(device.sync()).rejects.toThrow('revoked');
    return tokens;
  });
  await device.sync();

  expect(device.client.session.current.account?.displayName).toBe('Lena');
});

it('refuses the right password after ten wrong ones on any route', async ({ festival }) => {
  const waiter = await festival.createHttpClient('waiter');

  await Promise.all(range(10).map(() => waiter.post('/me/deletion', { password: 'wrong' })));

  expect(await waiter.put('/me/password', PASSWORD_CHANGE)).toMatchObject({ status: 429 });
});

it('does not replace an existing password without that password', async ({ festival }) => {
  const admin = await festival.createHttpClient('admin');

  const response = await admin.put('/me/credential', { email: 'other@club.example', password: 'other-password' });

  expect(response.body.code).toBe('wrongPassword');
});

it('refuses an e-mail address that another account has', async ({ festival, team }) => {
  const { http } = await team.addVolunteer();

  expect((await http.put('/me/credential', festival.accounts.admin)).body.code).toBe('emailTaken');
});
