import { formatShortCode } from '@wimpel/domain/common/shortCodes';
import { formatWebLink, parseJoinText } from '@wimpel/domain/team/joinLink';
import { expect, test } from '../browser/teamFixtures';
import { createTestFestival } from '../support/testFestival';
import { createTestTeam } from '../support/testTeam';

test('a volunteer types the counter’s code and lands on the board', async ({ openApp, team }) => {
  const app = await openApp();
  await app.press('Join as a helper');
  await app.choose('Type');
  await app.fill('Code', formatShortCode(await team.issueJoinCode('counter')).toLowerCase());
  await app.press('Continue');

  await app.fill('Your name', 'Resi');
  await app.press('Join');

  await expect(app.getByRole('heading', 'Counter')).toBeVisible();
});

test('the join page hands the code and the node addresses to the app', async ({ page, server, team }) => {
  const link = {
    code: await team.issueJoinCode(),
    nodes: [{ nodeId: server.context.node.id, kind: 'onSite', url: server.url }],
  };

  await page.goto(formatWebLink(link));

  const appLink = await page.getByRole('link', { name: 'Open in Wimpel' }).getAttribute('href');
  expect(appLink).toMatch(/^wimpel:\/\/join\?/);
  expect(parseJoinText(appLink)).toEqual(link);
});

test('Back leads from an opened link to Sign in', async ({ openApp, team }) => {
  const app = await openApp();
  await app.page.goto(`/join?code=${await team.issueJoinCode()}`);

  await app.press('Back');

  await expect(app.getButton('Sign in')).toBeVisible();
});

test('a signed-in waiter who opens the counter’s link gains that role', async ({ openAppAs, team }) => {
  const waiter = await openAppAs('waiter');
  await waiter.page.goto(`/join?code=${await team.issueJoinCode('counter')}`);

  await waiter.press('Join');

  await expect(waiter.getByRole('tab', 'Tables')).toBeVisible();
  await expect(waiter.getByRole('tab', 'Counter')).toBeVisible();
});

test('a signed-in waiter scans the code of the club’s next festival', async ({ openAppAs, team }) => {
  const nextTeam = await team.createNextFestival('Maifest');
  const waiter = await openAppAs('waiter');
  await waiter.press('Account');
  await waiter.press('Join with a code');

  await waiter.scanCode(await nextTeam.issueJoinCode());
  await waiter.press('Join');

  await expect(waiter.getByRole('heading', 'Tables')).toBeVisible();
  await expect(waiter.getText('Maifest')).toBeVisible();
});

test('another club’s link asks a signed-in user to sign out first', async ({ openAppAs, server }) => {
  const otherTeam = await createTestTeam(server, await createTestFestival(server, { name: 'Feuerwehrfest' }));
  const app = await openAppAs('waiter');
  await app.page.goto(`/join?code=${await otherTeam.issueJoinCode()}`);

  await app.press('Sign out and continue');
  await app.fill('Your name', 'Lena');
  await app.press('Join');

  await expect(app.getByRole('heading', 'Tables')).toBeVisible();
  await expect(app.getText('Feuerwehrfest')).toBeVisible();
});
