import { DEMO_MENU } from '@/dev/demo/demoMenu';
import { seedFestival } from '@/dev/demo/seedClub';
import { expect, test } from '../browser/fixtures';
import { captureState } from './captureState';

test.use({ festivalOptions: { menu: DEMO_MENU } });

test('sign-in', async ({ openApp }) => {
  const app = await openApp();
  await expect(app.getButton('Sign in')).toBeVisible();
  await captureState(app, 'sign-in');
  await app.press('Sign in');
  await captureState(app, 'sign-in-invalid');
  await app.setOffline(true);
  await app.signIn({ email: 'anna@club.example', password: 'secret' });
  await expect(app.getText('No connection, try again')).toBeVisible();
  await captureState(app, 'sign-in-offline');
});

test('password reset', async ({ openApp }) => {
  const app = await openApp();
  await app.press('Forgot password?');
  await captureState(app, 'forgot-password');
  await app.fill('E-mail', 'anna@club.example');
  await app.press('Send code');
  await expect(app.getButton('Save and sign in')).toBeVisible();
  await captureState(app, 'reset-password');
});

test('new club', async ({ openApp }) => {
  const app = await openApp();
  await app.press('Register your club');
  await captureState(app, 'register');
  await app.fill('Club name', 'Musikverein Lindach');
  await app.fill('E-mail', 'anna@club.example');
  await app.fill('Password', 'long-enough');
  await app.press('Register');
  await expect(app.getText('Create your first festival')).toBeVisible();
  await captureState(app, 'festivals-empty');
  await app.press('Create festival');
  await app.fill('Name', 'Sommerfest');
  await captureState(app, 'festival-new');
  await app.press('Back');
  await captureState(app, 'form-discard');
  await app.press('Keep editing');
  await app.press('Create festival');
  await expect(app.getText('Nothing on the menu yet')).toBeVisible();
  await captureState(app, 'tables-no-menu');
  await app.choose(/^Starter menu/);
  await app.press('Use template');
  await app.openTab('Admin');
  await expect(app.getText('15 articles')).toBeVisible();
  await captureState(app, 'admin-planned');
  await app.press(/^Ready to open/);
  await captureState(app, 'admin-checklist');
  await app.press(/^Start the festival/);
  await captureState(app, 'festival-status');
  await app.press('Start festival');
  await expect(app.getButton('Close festival')).toBeVisible();
  await captureState(app, 'festival-status-active');
});

test('festival picker', async ({ openApp, server, festival }) => {
  await seedFestival(
    server.context,
    festival,
    { name: 'Weinfest', startDate: '2030-09-25', endDate: '2030-09-26' },
    [],
  );
  await seedFestival(
    server.context,
    festival,
    { name: 'Maifest', startDate: '2026-05-01', endDate: '2026-05-01', status: 'closed' },
    [],
  );
  const app = await openApp();
  const releaseRequests = await app.holdRequests(`${server.url}/festivals`);
  await app.signIn(festival.accounts.admin);
  await expect(app.getByRole('progressbar', 'Loading')).toBeVisible();
  await captureState(app, 'festivals-loading');
  releaseRequests();
  await expect(app.getText('Weinfest')).toBeVisible();
  await captureState(app, 'festivals');
  await app.setOffline(true);
  await app.press(/^Weinfest/);
  await expect(app.getText('No connection, try again')).toBeVisible();
  await captureState(app, 'festival-first-sync-offline');
  await app.press('Back');
  await expect(app.getText(/^No connection\./)).toBeVisible();
  await captureState(app, 'festivals-offline');
});

test('unavailable screens', async ({ openAppAs }) => {
  const app = await openAppAs('counter');
  await app.page.goto('/table/7');
  await expect(app.getText('Not part of your role')).toBeVisible();
  await captureState(app, 'not-permitted');
  await app.page.goto('/table/1000');
  await expect(app.getText('Not found')).toBeVisible();
  await captureState(app, 'not-found');
});
