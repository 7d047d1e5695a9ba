import { expect, TABLET, test } from '../browser/fixtures';

test('a new club gets from registration to a paid table', async ({ openApp }) => {
  const account = { email: 'anna@club.example', password: 'long-enough' };
  const phone = await openApp();
  await phone.press('Register your club');
  await phone.fill('Club name', 'Musikverein');
  await phone.fill('E-mail', account.email);
  await phone.fill('Password', account.password);
  await phone.press('Register');
  await expect(phone.getText('Create your first festival')).toBeVisible();

  await phone.press('Create festival');
  await phone.fill('Name', 'Maifest');
  await phone.press('Create festival');
  await phone.press('Add article');
  await phone.fill('Name', 'Bratwurst');
  await phone.fill('Price', '3,5');
  await phone.choose('Food');
  await phone.press('Save');
  await phone.sendOrder(7, [[2, 'Bratwurst']]);

  const tablet = await openApp({ viewport: TABLET });
  await tablet.signIn(account);
  await tablet.openFestival('Maifest');
  await tablet.openTab('Counter');
  await tablet.getByRole('checkbox', '2× Bratwurst').click();

  await phone.press('Table 7, €7.00, Served');
  await phone.press('Bill');
  await phone.press('Take €7.00');
  await expect(phone.getText('7% VAT in €7.00: €0.46')).toBeVisible();
});

test('a festival created with the starter menu takes an order at once', async ({ openApp, festival }) => {
  const phone = await openApp();
  await phone.signIn(festival.accounts.admin);
  await phone.press('Create festival');
  await phone.fill('Name', 'Maifest');
  await phone.choose(/^Starter menu/);
  await phone.press('Create festival');

  await phone.sendOrder(7, [[1, 'Beer 0.5 l']]);

  await expect(phone.getButton(/^Table 7, €4.00/)).toBeVisible();
});
