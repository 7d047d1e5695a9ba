import { revokeTokens } from '@wimpel/server/accounts/revokeTokens';
import { expect, test } from '../browser/fixtures';

test('a user resets a forgotten password with the e-mailed code', async ({ openApp, server, festival }) => {
  const app = await openApp();
  await app.press('Forgot password?');
  await app.fill('E-mail', festival.accounts.admin.email);
  await app.press('Send code');
  await expect.poll(() => server.mailer.messages).toHaveLength(1);

  await app.fill('Code', /\d{8}/.exec(server.mailer.messages[0].text)[0]);
  await app.fill('New password', 'another-password');
  await app.press('Save and sign in');

  await expect(app.getByRole('heading', 'Festivals')).toBeVisible();
});

test('a sign-in without a connection says so and keeps the input', async ({ openApp, server }) => {
  const app = await openApp();
  await server.stop();

  await app.signIn({ email: 'anna@club.example', password: 'long-enough' });

  await expect(app.getText('No connection, try again')).toBeVisible();
  await expect(app.getByRole('textbox', 'E-mail')).toHaveValue('anna@club.example');
});

test('a revoked session returns to Sign in', async ({ openAppAs, festival }) => {
  const waiter = await openAppAs('waiter');
  await waiter.openTable(7);

  await festival.runWrite((write) => revokeTokens(write, festival.userIds.waiter));

  await expect(waiter.getButton('Sign in')).toBeVisible();
});

test('a user switches to the festival picker', async ({ openAppAs }) => {
  const waiter = await openAppAs('waiter');

  await waiter.press('Account');
  await waiter.press('Switch festival');

  await expect(waiter.getByRole('heading', 'Festivals')).toBeVisible();
});
