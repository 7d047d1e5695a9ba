import { readQrCode } from '../browser/readQrCode';
import { expect, test } from '../browser/teamFixtures';

test('a changed role reaches the member’s open app', async ({ openAppAs, openTeam }) => {
  const [waiter, admin] = [await openAppAs('waiter'), await openTeam()];
  await admin.press(/^Lena/);
  await admin.press(/^Roles/);

  await admin.getByRole('checkbox', /^Counter/).click();
  await admin.press('Save');

  await expect(waiter.getByRole('tab', 'Counter')).toBeVisible();
});

test('a removed member loses the festival at once', async ({ openAppAs, openTeam }) => {
  const [waiter, admin] = [await openAppAs('waiter'), await openTeam()];
  await admin.press(/^Lena/);

  await admin.press('Remove from team');
  await admin.press('Remove');

  await expect(waiter.getText('You are not on this festival’s team')).toBeVisible();
  await expect(admin.getText('2 helpers')).toBeVisible();
});

test('a volunteer who lost a phone continues on another', async ({ openApp, openAppAsVolunteer, openTeam }) => {
  const [lostPhone, admin] = [await openAppAsVolunteer('Resi'), await openTeam()];
  await admin.press(/^Resi/);
  await admin.press(/^Sign out everywhere/);
  await admin.press('Sign out');
  await expect(lostPhone.getButton('Sign in')).toBeVisible();

  await admin.press(/^Personal code/);
  const newPhone = await openApp();
  await newPhone.press('Join as a helper');
  await newPhone.scanCode(await readQrCode(admin.getByRole('img', 'QR code for joining')));
  await newPhone.press('Continue as Resi');

  await expect(newPhone.getByRole('heading', 'Tables')).toBeVisible();
});

test('an invited admin joins without waiting for the e-mail', async ({ openApp, openTeam }) => {
  const admin = await openTeam();
  await admin.press(/^Invite an admin/);
  await admin.fill('E-mail', 'sepp@club.example');
  await admin.fill('Your password', 'test-password');
  await admin.press('Send invitation');

  const invitee = await openApp();
  await invitee.press('Join as a helper');
  await invitee.scanCode(await readQrCode(admin.getByRole('img', 'QR code for joining')));
  await invitee.fill('Your name', 'Sepp');
  await invitee.fill('New password', 'own-password');
  await invitee.press('Join');

  await expect(invitee.getByRole('tab', 'Admin')).toBeVisible();
});
