import { DEMO_MENU } from '@/dev/demo/demoMenu';
import { seedOpenTables } from '@/dev/demo/seedOpenTables';
import { test } from '../browser/fixtures';
import { captureState } from './captureState';

test.use({ festivalOptions: { menu: DEMO_MENU } });

test('counter', async ({ openAppAs, server, festival }) => {
  const app = await openAppAs('admin');
  await app.openTab('Counter');
  await captureState(app, 'counter-empty');
  await seedOpenTables(server.context, festival);
  await captureState(app, 'counter');
  await app.getBoardCard(31).getByRole('checkbox', { name: 'Pommes' }).click();
  await app.getBoardCard(31).getByRole('button', { name: 'Deliver one: Bratwurst' }).click();
  await captureState(app, 'counter-ticked');
  await app.choose('Needed');
  await captureState(app, 'counter-needed');
  await app.press('Articles');
  await captureState(app, 'counter-articles');
  await app.press('Done');
  await app.press('More');
  await captureState(app, 'counter-options');
  await app.press('Sold-out articles');
  await captureState(app, 'counter-sold-out');
});
