import { bookScriptedRegisters } from '@/dev/demo/bookScriptedRegisters';
import { DEMO_MENU } from '@/dev/demo/demoMenu';
import { ScriptedRegister } from '@/dev/demo/ScriptedRegister';
import { seedStock, seedStockCount } from '@/dev/demo/seedStock';
import { expect, test } from '../browser/fixtures';
import { captureState } from './captureState';

test.use({ festivalOptions: { menu: DEMO_MENU } });

async function openAdminScreen(openAppAs, name) {
  const app = await openAppAs('admin');
  await app.openTab('Admin');
  await app.press(name);
  return app;
}

test('empty screens', async ({ openAppAs }) => {
  const app = await openAdminScreen(openAppAs, /^Stock/);
  await captureState(app, 'stock-empty');
  await app.press('New ingredient');
  await app.choose('Litre');
  await app.fill('Pack size', '1.250');
  await app.press('Save');
  await captureState(app, 'ingredient-form-errors');
  await app.press('Close');
  await app.press('Back');
  await app.press(/^Own consumption/);
  await captureState(app, 'own-consumption-empty');
  await app.press('Back');
  await app.press(/^Expenses/);
  await captureState(app, 'expenses-empty');
});

test.describe('with demo stock', () => {
  let stocked;
  test.beforeEach(async ({ server, festival }) => {
    stocked = await seedStock(server.context, festival);
    await seedStockCount(server.context, stocked);
  });

  function bookOrder(server, role, lines) {
    const register = new ScriptedRegister(stocked, role);
    register.takeOrder(Date.now(), 9, lines);
    return bookScriptedRegisters(server.context, [register]);
  }

  test('stock', async ({ openAppAs }) => {
    const app = await openAdminScreen(openAppAs, /^Stock/);
    await captureState(app, 'stock');
    await app.press(/^Nackensteak/);
    await expect(app.getText('History')).toBeVisible();
    await captureState(app, 'ingredient');
    await app.press('Purchase');
    await captureState(app, 'stock-purchase');
    await app.fill('Price per pack', '57,50');
    await captureState(app, 'stock-purchase-new-price');
    await app.press('Close');
    await app.setOffline(true);
    await app.press('Options for Nackensteak');
    await captureState(app, 'ingredient-options');
    await app.press(/^Book waste/);
    await app.fill('Lost quantity', '5');
    await captureState(app, 'stock-waste');
    await app.press('Book waste');
    await expect(app.getText('−500 g')).toBeVisible();
    await captureState(app, 'ingredient-offline');
  });

  test('recipes', async ({ openAppAs }) => {
    const app = await openAdminScreen(openAppAs, /^Recipes/);
    await captureState(app, 'margins');
    await app.fill('Search articles', 'wurst');
    await captureState(app, 'margins-search');
    await app.press(/^Bratwurst/);
    await captureState(app, 'recipe');
    await app.press('Back');
    await app.press(/^Wurstsalat/);
    await captureState(app, 'recipe-empty');
    await app.press('Add ingredient');
    await captureState(app, 'recipe-picker');
  });

  test('costs', async ({ openAppAs, server }) => {
    const ownUse = { ownUse: true };
    await bookOrder(server, 'waiter', [
      [4, 'Helles', ownUse],
      [3, 'Bratwurst', ownUse],
    ]);
    await bookOrder(server, 'cashier', [
      [2, 'Kaffee', ownUse],
      [2, 'Käsekuchen', ownUse],
    ]);
    const app = await openAdminScreen(openAppAs, /^Own consumption/);
    await expect(app.getText('4 × Helles 0,5 l')).toBeVisible();
    await captureState(app, 'own-consumption');
    await app.press('Back');
    await captureState(app, 'admin-costs');
    await app.press(/^Expenses/);
    await captureState(app, 'expenses');
    await app.press(/^Zeltmiete/);
    await captureState(app, 'expense-form');
  });

  test('allergens', async ({ openAppAs }) => {
    const app = await openAdminScreen(openAppAs, /^Allergens/);
    await captureState(app, 'allergens');
    await app.press(/^Weizen/);
    await captureState(app, 'allergen-form');
  });

  test('selling', async ({ openAppAs, server }) => {
    await bookOrder(server, 'waiter', [
      [18, 'Steakweck'],
      [42, 'Trollinger'],
    ]);
    const app = await openAppAs('cashier');
    await app.openTable(12);
    await app.addArticles([[2, 'Steakweck']]);
    await captureState(app, 'order-low-stock');
    await app.getTile('Wein').click();
    await captureState(app, 'order-allergens');
    await app.press('Done');
    await app.press('Back');
    await app.openTab('Counter');
    await captureState(app, 'counter-no-stock');
    await app.press(/^No stock left/);
    await captureState(app, 'counter-suggest-sold-out');
  });
});
