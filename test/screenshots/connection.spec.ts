import { MINUTE_MS } from '@wimpel/domain/common/time';
import { expect } from '../browser/fixtures';
import { connectToComputer, openConnectionScreen, test } from '../browser/hybridFixtures';
import { readQrCode } from '../browser/readQrCode';
import { captureState } from './captureState';

test('connecting to a computer', async ({ nodes, openApp }) => {
  const app = await openApp();
  await connectToComputer(app, nodes.onSite.url);
  await captureState(app, 'sign-in-on-site');
  await app.press(/^Computer/);
  await captureState(app, 'connect-scan');
  await app.choose('Type');
  await app.fill('Address of the computer', '127.0.0.1:2');
  await app.press('Continue');
  await expect(app.getText('No connection, try again')).toBeVisible();
  await captureState(app, 'connect-failed');
  await app.press('Back');
  await app.press('Forgot password?');
  await app.fill('E-mail', 'anna@club.example');
  await app.press('Send code');
  await expect(app.getText(/^This computer sends no e-mail/)).toBeVisible();
  await captureState(app, 'reset-on-site');
});

test('connection in the cloud', async ({ openAppAs, festival }) => {
  const app = await openAppAs('admin');
  const releaseRequests = await app.holdRequests(/\/festivals\/.*\/connection$/);
  await openConnectionScreen(app);
  await captureState(app, 'connection-loading');
  releaseRequests();
  await expect(app.getButton('Pair a computer')).toBeVisible();
  await captureState(app, 'connection-cloud');
  await app.press('Pair a computer');
  await app.fill('Your password', festival.accounts.admin.password);
  await captureState(app, 'connection-pair');
  await app.press('Create code');
  await expect(app.getText('Pairing code')).toBeVisible();
  await captureState(app, 'connection-code');
});

test('connection in hybrid mode', async ({ nodes, hybrid, openApp }) => {
  await hybrid.onSite.startDevice('cashier');
  nodes.cloud.clock.advance(12 * MINUTE_MS);
  await hybrid.onSite.startDevice('waiter');
  await hybrid.onSite.bookOrder(1, [[1, 'Beer']]);
  const app = await openApp();
  await app.signIn(hybrid.cloud.accounts.admin);
  await app.openFestival('Sommerfest');
  await openConnectionScreen(app);
  await expect(app.getText('1 entry waiting')).toBeVisible();
  await captureState(app, 'connection-no-internet');
  await nodes.replicate();
  await expect(app.getText('Not reachable')).toBeHidden();
  await captureState(app, 'connection-hybrid');

  await app.press(/^Connect a phone/);
  await captureState(app, 'connection-address');
  await expect.poll(() => readQrCode(app.getByRole('img', 'Address of the computer'))).toBe(nodes.onSite.url);
  await app.press('Close');
  await app.press(/^Unpair computer/);
  await captureState(app, 'connection-unpair');
  await app.press('Close');

  await app.setOffline(true);
  await expect(app.getText('This phone is offline')).toBeVisible();
  await captureState(app, 'connection-offline');
  await app.press(/^Offline/);
  await captureState(app, 'queue-on-site');
});
