import { BUY_TICKET, expect, test } from '../browser/planFixtures';

test('the 51st order is blocked with an unlock prompt, and its cart is sent after the unlock', async ({
  openApp,
  server,
}) => {
  test.slow();
  const app = await openApp();
  await app.press('Register your club');
  await app.fill('Club name', 'Turnverein');
  await app.fill('E-mail', 'berta@club.example');
  await app.fill('Password', 'long-enough');
  await app.press('Register');
  await app.press('Create festival');
  await app.fill('Name', 'Sportfest');
  await app.press('Create festival');
  await app.press('Add article');
  await app.fill('Name', 'Pretzel');
  await app.fill('Price', '2');
  await app.choose('Food');
  await app.press('Save');

  for (let orderNumber = 1; orderNumber <= 50; orderNumber += 1) {
    await app.sendOrder(1, [[1, 'Pretzel']]);
    if (orderNumber === 39) await expect(app.getText(/free orders left/)).toBeHidden();
    if (orderNumber === 40) await expect(app.getText('10 free orders left today')).toBeVisible();
  }
  await app.openTable(2);
  await app.addArticles([[3, 'Pretzel']]);
  await app.press('Send');

  const listOrders = () => server.context.db.selectFrom('orders').select('id').execute();
  await expect(app.getText(/^Your club has used today’s 50 free orders/)).toBeVisible();
  await expect.poll(listOrders).toHaveLength(50);

  await app.press('Unlock festival');
  await app.press(BUY_TICKET);
  await expect(app.getText('Your festival is unlocked.')).toBeVisible();
  await app.press('Done');
  await app.press('Send');

  await expect(app.getButton(/^Table 2, €6.00/)).toBeVisible();
  await expect.poll(listOrders).toHaveLength(51);
});
