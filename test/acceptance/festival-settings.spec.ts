import { seedFestival } from '@/dev/demo/seedClub';
import { expect, test } from '../browser/fixtures';
import { TEST_MENU } from '../support/testMenu';

async function openAdminRow(openAppAs, name) {
  const app = await openAppAs('admin');
  await app.openTab('Admin');
  await app.press(name);
  return app;
}

async function saveAddress(app) {
  await app.fill('Street and number', 'Hauptstraße 1');
  await app.fill('Postal code', '01067');
  await app.fill('Town', 'Dresden');
  await app.press('Save');
  await expect(app.getByRole('heading', 'Admin')).toBeVisible();
}

test('the club’s address completes its step of the checklist', async ({ openAppAs }) => {
  const app = await openAdminRow(openAppAs, /^Club details/);

  await saveAddress(app);

  await app.press(/^Ready to open/);
  await expect(app.getButton(/^Add your club’s address/)).toContainText('Done');
});

test('a festival gets a venue and a later end of day', async ({ openAppAs, festival }) => {
  const app = await openAdminRow(openAppAs, /^Festival details/);

  await app.press(/more: Day ends at/);
  await saveAddress(app);

  expect(await festival.listRows('festivals')).toMatchObject([
    { businessDayCutoffHour: 6, venueAddress: { postalCode: '01067' } },
  ]);
});

test('switching a module off updates the summary', async ({ openAppAs }) => {
  const app = await openAdminRow(openAppAs, /^Modules/);

  await app.getByRole('switch', 'Deposit').click();
  await app.press('Back');

  await expect(app.getButton(/^Modules/)).toContainText('3 of 6 on');
});

test('a module switch returns to its stored state without a connection', async ({ openAppAs }) => {
  const app = await openAdminRow(openAppAs, /^Modules/);
  await app.setOffline(true);

  await app.getByRole('switch', 'Deposit').click();

  await expect(app.getText('No connection, try again')).toBeVisible();
  await expect(app.getByRole('switch', 'Deposit')).toBeChecked();
});

test.describe('a closed festival', () => {
  test.use({ festivalOptions: { status: 'closed' } });

  test('is reopened', async ({ openAppAs }) => {
    const app = await openAdminRow(openAppAs, /^Start and close/);

    await app.press('Reopen festival');

    await expect(app.getText('The festival is on')).toBeVisible();
  });
});

test.describe('an empty menu', () => {
  test.use({ festivalOptions: { menu: [] } });

  test('is filled from an earlier festival', async ({ openAppAs, server, festival }) => {
    await seedFestival(
      server.context,
      festival,
      { name: 'Maifest', startDate: '2026-05-01', endDate: '2026-05-01' },
      TEST_MENU,
    );
    const app = await openAdminRow(openAppAs, /^Articles/);

    await app.choose(/^Copy a festival/);
    await app.press(/^Maifest/);
    await app.press('Use template');

    await expect(app.getText('8 articles')).toBeVisible();
  });
});
