import { FESTIVAL_DEFAULTS } from '@wimpel/domain/festivals/festival';
import { buildMenu } from '@wimpel/domain/menu/buildMenu';
import { createSettingsIndex, mergeSettings } from '@wimpel/domain/settings/settingsIndex';
import { getItemMargin } from '@wimpel/domain/stock/margins';
import { expect, test } from '../browser/fixtures';
import { test as hybridTest } from '../browser/hybridFixtures';
import { pairNodes } from '../support/pairedNodes';
import { addBeerRecipe } from '../support/stockFixtures';
import { createHttpClient } from '../support/httpClient';

/** Checks what a new device would learn from `server`. */
async function expectStockAndMargin(server, festival, expected) {
  const http = createHttpClient(server, (await festival.getTokens('admin')).accessToken);
  await expect
    .poll(async () => {
      const { totals, settings } = (await http.get(`/sync/pull?festivalId=${festival.festivalId}`)).body;
      const menu = buildMenu(mergeSettings(createSettingsIndex(), settings), true);
      return {
        qtyMilli: Object.values(totals.stock)[0]?.qtyMilli,
        margin: getItemMargin(menu.items.find((item) => item.label === 'Beer')),
      };
    })
    .toEqual(expected);
}

async function buyTwoKegs(admin) {
  await admin.press(/^Stock/);
  await admin.press('New ingredient');
  await admin.fill('Name', 'Lager');
  await admin.choose('Litre');
  await admin.fill('Pack size', '50');
  await admin.fill('Price per pack', '140');
  await admin.press('Save');
  await admin.press('Purchase');
  await admin.fill('Number of packs', '2');
  await admin.press('Book purchase');
  await expect(admin.getText('100 l')).toBeVisible();
  await admin.press('Back');
  await admin.press('Back');
}

async function writeBeerRecipe(admin) {
  await admin.press(/^Recipes and margin/);
  await admin.press(/^Beer.*No recipe/);
  await admin.press('Add ingredient');
  await admin.press('Lager');
  await admin.fill('Lager', '0,5');
  await expect(admin.getText('€2.60')).toBeVisible();
  await admin.press('Save');
  await expect(admin.getButton(/^Beer.*€2\.60.*65%/)).toBeVisible();
  await admin.press('Back');
}

hybridTest(
  'stock and margin are right on both nodes after offline sales, a cancellation and a count',
  async ({ openAppAs, nodes, festival }) => {
    await pairNodes(nodes.cloud.context, { ...nodes.onSite.context, fetchCloud: fetch }, festival.clubId);
    await nodes.replicate();
    const admin = await openAppAs('admin');
    await admin.openTab('Admin');
    await buyTwoKegs(admin);
    await writeBeerRecipe(admin);
    await admin.press(/^Stock/);
    await admin.press(/^Lager/);

    const offlineWaiter = await openAppAs('waiter');
    await offlineWaiter.setOffline(true);
    await offlineWaiter.sendOrder(1, [[3, 'Beer']]);
    const cashier = await openAppAs('cashier');
    await cashier.sendOrder(2, [[4, 'Beer']]);
    await cashier.sendOrder(3, [[2, 'Beer']]);
    await expect(admin.getText('97 l')).toBeVisible();

    await cashier.openBill(3);
    await cashier.press('Options for Beer');
    await cashier.press('Cancel items');
    await cashier.choose('Entered by mistake');
    await cashier.press('Cancel €8.00');
    await expect(admin.getText('98 l')).toBeVisible();

    await admin.press('Count');
    await admin.fill('Counted quantity', '96,5');
    await admin.press('Book count');
    await expect(admin.getButton('Book count')).toBeHidden();
    await offlineWaiter.sendOrder(4, [[1, 'Beer']]);
    await offlineWaiter.setOffline(false);

    await expect(admin.getText('96 l')).toBeVisible();
    await nodes.replicate();
    for (const node of [nodes.onSite, nodes.cloud]) {
      await expectStockAndMargin(node, festival, { qtyMilli: 96_000, margin: { cents: 260, percent: 65 } });
    }
  },
);

test('a purchase at a new price updates the cost', async ({ openAppAs, server, festival }) => {
  const { lagerId } = await addBeerRecipe(server, festival);
  const admin = await openAppAs('admin');
  await admin.page.goto(`/admin/stock/${lagerId}`);

  await admin.press('Purchase');
  await admin.fill('Price per pack', '150');
  await admin.press('Book purchase');

  await expectStockAndMargin(server, festival, { qtyMilli: 50_000, margin: { cents: 250, percent: 63 } });
});

test('an offline tile counts its last portions down and still sells at zero', async ({
  openAppAs,
  server,
  festival,
}) => {
  await (await addBeerRecipe(server, festival)).bookMovement('purchase', 1000);
  const waiter = await openAppAs('waiter');
  await waiter.setOffline(true);
  await waiter.sendOrder(1, [[2, 'Beer']]);

  await waiter.openTable(2);
  await waiter.press('Beer, €4.00, 0 left');
  await waiter.press('Send');

  await expect(waiter.getText('Offline · 2 orders queued')).toBeVisible();
});

test('zero stock suggests "sold out" to the counter', async ({ openAppAs, server, festival }) => {
  const stocked = await addBeerRecipe(server, festival);
  await stocked.bookMovement('purchase', 1000);
  const counter = await openAppAs('counter');

  await stocked.bookOrder(7, [[2, 'Beer']]);
  await counter.press(/^No stock left: Beer/);
  await counter.press('Sold out');

  await expect.poll(() => festival.listRows('soldOutFlags')).toMatchObject([{ id: stocked.beerId, isSoldOut: true }]);
});

test.describe('with the stock module off', () => {
  test.use({ festivalOptions: { modules: { ...FESTIVAL_DEFAULTS.modules, stock: false } } });

  test('its screens are hidden', async ({ openAppAs }) => {
    const admin = await openAppAs('admin');
    await admin.openTab('Admin');
    await expect(admin.getButton(/^Allergens/)).toBeVisible();
    await expect(admin.getButton(/^(Stock|Recipes|Own consumption)/)).toHaveCount(0);

    for (const path of ['stock', 'recipes', 'own-consumption']) {
      await admin.page.goto(`/admin/${path}`);
      await expect(admin.getText('Switched off')).toBeVisible();
    }
  });

  test('an expense can be added and deleted', async ({ openAppAs }) => {
    const admin = await openAppAs('admin');
    await admin.openTab('Admin');
    await admin.press(/^Expenses/);
    await admin.press('Add expense');
    await admin.fill('What for', 'Marquee');
    await admin.fill('Amount', '1.850,50');
    await admin.choose('Tent and equipment');
    await admin.press('Save');

    await admin.press(/^Marquee.*€1,850\.50/);
    await admin.press('Delete');
    await expect(admin.getText('Delete “Marquee”?')).toBeVisible();
    await admin.press('Delete');

    await expect(admin.getByRole('heading', 'No expenses yet')).toBeVisible();
  });
});
