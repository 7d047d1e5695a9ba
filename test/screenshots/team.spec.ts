import { expect, test } from '../browser/teamFixtures';
import { captureState } from './captureState';

const VOLUNTEER_NAMES = ['Anna-Maria Oberhuber-Schwarzenegger', 'Basti', 'Franz Xaver', 'Özlem', 'Resi', 'Vroni'];

test('team of a new festival', async ({ openApp, festival, team }) => {
  await team.createNextFestival('Maifest');
  const app = await openApp();
  await app.signIn(festival.accounts.admin);
  await app.openFestival('Maifest');
  await app.openTab('Admin');
  await app.press(/^Team/);
  await expect(app.getButton(/^Earlier helpers/)).toBeVisible();
  await captureState(app, 'team-empty');

  await app.press(/^Earlier helpers/);
  await app.getByRole('checkbox', /^Lena/).click();
  await captureState(app, 'team-former');
  await app.press('Add 1 helper');
  await expect(app.getText('1 helper')).toBeVisible();

  await app.press('Invite helpers');
  await expect(app.getButton('Create code')).toBeVisible();
  await captureState(app, 'team-code-none');
  await app.press('Create code');
  await expect(app.getByRole('img', 'QR code for joining')).toBeVisible();
  await captureState(app, 'team-code');
  await app.press('Revoke code');
  await captureState(app, 'team-code-revoke');
  await app.press('Revoke code');
  await expect(app.getButton('Create code')).toBeVisible();
});

test('team members', async ({ openTeam, team }) => {
  for (const name of VOLUNTEER_NAMES) await team.addVolunteer(name);
  const app = await openTeam();
  await expect(app.getText('9 helpers')).toBeVisible();
  await captureState(app, 'team');

  await app.press(/^Anna-Maria/);
  await captureState(app, 'team-member');
  await app.press(/^Roles/);
  await captureState(app, 'team-roles');
  await app.press('Close');
  await app.press(/^Personal code/);
  await expect(app.getByRole('img', 'QR code for joining')).toBeVisible();
  await captureState(app, 'team-rejoin-code');
  await app.press('Close');
  await app.press('Back');

  await app.press(/^Herbert/);
  await app.press('Make admin');
  await captureState(app, 'team-promotion');
  await app.fill('Your password', 'test-password');
  await app.press('Make admin');
  await expect(app.getButton('Roles Admin')).toBeVisible();
});

test('team admins and offline', async ({ openTeam, team }) => {
  await team.inviteAdmin('sepp.hinterhuber@musikverein-lindach.example');
  const app = await openTeam();
  await app.press(/^Invite an admin/);
  await expect(app.getText('Open invitations')).toBeVisible();
  await captureState(app, 'team-invite-admin');
  await app.press('Back');

  await app.press(/^Martina/);
  await captureState(app, 'team-last-admin');
  await app.press('Back');

  await app.setOffline(true);
  await expect(app.getText(/^No connection. The list/)).toBeVisible();
  await captureState(app, 'team-offline');
});
