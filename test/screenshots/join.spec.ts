import { expect, test } from '../browser/teamFixtures';
import { capturePage } from './capturePage';
import { captureState } from './captureState';

async function captureLink(app, code, buttonName, stateName) {
  await app.page.goto(`/join?code=${code}`);
  await expect(app.getButton(buttonName)).toBeVisible();
  await captureState(app, stateName);
}

test('joining while signed out', async ({ openApp, festival, team }) => {
  const app = await openApp();
  await captureLink(app, await team.issueJoinCode(), 'Join', 'join-name');
  await captureLink(app, await team.inviteAdmin('sepp@club.example'), 'Join', 'join-admin');
  await captureLink(app, await team.issueRejoinCode(festival.userIds.waiter), 'Continue as Lena', 'join-rejoin');
  await captureLink(app, 'AAAAAAAAAAAA', 'Scan a code', 'join-invalid-link');

  await app.press('Scan a code');
  await app.scanCode('some other QR code');
  await expect(app.getText(/^This code is wrong/)).toBeVisible();
  await captureState(app, 'join-scan');
  await app.denyCamera();
  await captureState(app, 'join-camera-denied');
});

test('joining while signed in', async ({ openAppAsVolunteer, team }) => {
  const app = await openAppAsVolunteer('Resi');
  await captureLink(app, await team.issueJoinCode('counter'), 'Join', 'join-add-role');
  await captureLink(app, await team.inviteAdmin(), 'Sign out and continue', 'join-other-account');
});

test('join page', async ({ browser, server, team }) => {
  await capturePage(browser, `${server.url}/join?code=${await team.issueJoinCode()}`, 'page-join');
});
