import { expect, test } from '../browser/teamFixtures';
import { capturePage } from './capturePage';
import { captureState } from './captureState';

test('account', async ({ openAppAs }) => {
  const app = await openAppAs('admin');
  await app.press('Account');
  await captureState(app, 'account');
  await captureState(app, 'account-end', () => app.getButton('Delete account').scrollIntoViewIfNeeded());

  await app.press(/^Martina/);
  await captureState(app, 'account-name');
  await app.fill('Your name', 'Martina Huber');
  await app.press('Save');

  await app.press(/^Change password/);
  await app.fill('Your password', 'wrong');
  await app.fill('New password', 'new-password');
  await app.press('Save');
  await expect(app.getText('The password is wrong.')).toBeVisible();
  await captureState(app, 'account-password');
  await app.press('Close');

  await app.press('Delete account');
  await expect(app.getText(/^You are the only admin/)).toBeVisible();
  await captureState(app, 'account-delete');
});

test('account of a volunteer', async ({ openAppAsVolunteer }) => {
  const app = await openAppAsVolunteer('Resi');
  await app.press('Account');
  await app.press(/^Sign out/);
  await captureState(app, 'account-sign-out');
  await app.press('Cancel');

  await app.press(/^Set e-mail and password/);
  await captureState(app, 'account-credential');
});

test('deletion page', async ({ browser, server }) => {
  await capturePage(browser, `${server.url}/delete-account`, 'page-delete-account');
});
