import { expect, test } from '../browser/teamFixtures';

test('a user who changes the password keeps working', async ({ openAppAs, festival }) => {
  const waiter = await openAppAs('waiter');
  await waiter.press('Account');
  await waiter.press(/^Change password/);
  await waiter.fill('Your password', 'test-password');
  await waiter.fill('New password', 'new-password');
  await waiter.press('Save');
  await expect(waiter.getText('Password changed')).toBeVisible();

  await waiter.press('Back');
  await waiter.sendOrder(7, [[1, 'Beer']]);

  await expect.poll(() => festival.listRows('orders')).toHaveLength(1);
});

test('signing out keeps a queued order for the next member', async ({ openAppAs, festival }) => {
  const phone = await openAppAs('waiter');
  await phone.setOffline(true);
  await phone.sendOrder(7, [[1, 'Beer']]);
  await phone.press('Account');
  await phone.press(/^Sign out/);
  await expect(phone.getButton('Sign in')).toBeVisible();

  await phone.setOffline(false);
  await phone.signIn(festival.accounts.cashier);

  await expect.poll(() => festival.listRows('orders')).toHaveLength(1);
});

test('a volunteer deletes their account in the app', async ({ openAppAsVolunteer, team }) => {
  const volunteer = await openAppAsVolunteer('Resi');
  await volunteer.press('Account');
  await volunteer.press('Delete account');
  await expect(volunteer.getText('Erased for good')).toBeVisible();

  await volunteer.press('Delete account');
  await volunteer.press('Delete for good');

  await expect(volunteer.getButton('Sign in')).toBeVisible();
  expect(await team.findMembers('Resi')).toEqual([]);
});

test('a user deletes their account on the web page', async ({ page, server, festival, team }) => {
  await page.goto(`${server.url}/delete-account`);
  await page.getByLabel('E-mail').fill(festival.accounts.waiter.email);
  await page.getByLabel('Password').fill(festival.accounts.waiter.password);

  await page.getByRole('button', { name: 'Delete account for good' }).click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  expect(await team.findMembers('Lena')).toEqual([]);
});
