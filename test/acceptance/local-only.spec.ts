import { pairWithCloud } from '@wimpel/server/nodes/pairing/pairWithCloud';
import { expect } from '../browser/fixtures';
import { connectToComputer, openConnectionScreen, test } from '../browser/hybridFixtures';
import { createHttpClient } from '../support/httpClient';

test('a club starts on site without internet and is later adopted by the cloud', async ({ nodes, openApp }) => {
  const account = { email: 'anna@club.example', password: 'long-enough' };
  await nodes.cloud.stop();
  const app = await openApp();
  await app.press('Connect to on-site computer');
  await app.choose('Type');
  await app.fill('Address of the computer', new URL(nodes.onSite.url).host);
  await app.press('Continue');
  await app.press('Register your club');
  await app.fill('Club name', 'Musikverein');
  await app.fill('E-mail', account.email);
  await app.fill('Password', account.password);
  await app.press('Register');
  await app.press('Create festival');
  await app.fill('Name', 'Waldfest');
  await app.press('Create festival');
  await app.press('Add article');
  await app.fill('Name', 'Steak');
  await app.fill('Price', '6');
  await app.choose('Food');
  await app.press('Save');
  await app.sendOrder(7, [[1, 'Steak']]);

  await nodes.cloud.start();
  await openConnectionScreen(app);
  await app.press('Pair with the cloud');
  await app.fill('Your password', account.password);
  await app.press('Create code');
  const code = await app.getText(/^\w{4}-\w{4}-\w{4}$/).textContent();
  await pairWithCloud(nodes.getOnlineContext(), nodes.cloud.url, code);
  await nodes.replicate();

  await expect(app.getText('Hybrid')).toBeVisible();
  expect(await nodes.cloud.context.db.selectFrom('orders').select('tableNo').execute()).toEqual([{ tableNo: 7 }]);
  expect(await createHttpClient(nodes.cloud).post('/auth/login', account)).toMatchObject({ status: 200 });
});

test('an admin unpairs a lost computer and stays signed in', async ({ nodes, hybrid, openApp }) => {
  const { admin } = hybrid.cloud.accounts;
  const app = await openApp();
  await connectToComputer(app, nodes.onSite.url);
  await app.signIn(admin);
  await app.openFestival('Sommerfest');
  await nodes.onSite.stop();

  await openConnectionScreen(app);
  await app.press(/^Unpair computer/);
  await app.fill('Your password', admin.password);
  await app.press('Unpair');

  await expect(app.getButton('Pair a computer')).toBeVisible();
});
