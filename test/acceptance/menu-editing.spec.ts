import { range } from 'es-toolkit';
import { expect, test } from '../browser/fixtures';

async function openArticles(openAppAs) {
  const admin = await openAppAs('admin');
  await admin.openTab('Admin');
  await admin.press(/^Articles/);
  return admin;
}

async function pullMenu(festival) {
  return (await festival.startDevice('waiter')).view.menu;
}

test('a price change reaches an open order screen', async ({ openAppAs }) => {
  const waiter = await openAppAs('waiter');
  await waiter.openTable(7);
  const admin = await openArticles(openAppAs);

  await admin.press(/^Beer/);
  await admin.fill('Price', '4,20');
  await admin.press('Save');

  await expect(waiter.getButton('Beer, €4.20')).toBeVisible();
});

test('the counter marks an article sold out on an open order screen', async ({ openAppAs }) => {
  const waiter = await openAppAs('waiter');
  await waiter.openTable(7);
  const counter = await openAppAs('counter');

  await counter.press('More');
  await counter.press('Sold-out articles');
  await counter.getByRole('switch', 'Beer').click();

  await expect(waiter.getButton('Beer, Sold out')).toBeVisible();
});

test('the second of two admins who edit one article gets a conflict message', async ({ openAppAs }) => {
  const [first, second] = [await openArticles(openAppAs), await openArticles(openAppAs)];
  await first.press(/^Beer/);
  await second.press(/^Beer/);
  await first.fill('Price', '4,20');
  await first.press('Save');
  await expect(first.getText('€4.20')).toBeVisible();

  await second.fill('Price', '5');
  await second.press('Save');

  await expect(second.getText(/^Someone else/)).toBeVisible();
});

test('archiving an article can be undone', async ({ openAppAs }) => {
  const admin = await openArticles(openAppAs);
  await admin.press(/^Beer/);
  await admin.press('Move to archive');

  await admin.press('Restore');
  await admin.press('Save');

  await expect(admin.getButton(/^Beer/)).toBeVisible();
});

test('a category is moved by dragging its handle', async ({ openAppAs, festival }) => {
  const admin = await openArticles(openAppAs);
  await admin.press('Reorder');
  // The sortable list ignores touches until it has measured its rows and positioned them absolutely.
  const isPositioned = (button) => button.closest('[style*="position: absolute"]') !== null;
  await expect.poll(() => admin.getButton(/^Drinks/).evaluate(isPositioned)).toBe(true);
  await admin.getButton(/^Drinks/).hover();
  const { x, y, height } = await admin.getButton(/^Drinks/).boundingBox();
  const handleX = x - 24;

  await admin.page.mouse.move(handleX, y + height / 2);
  await admin.page.mouse.down();
  await admin.page.mouse.move(handleX, y + 2 * height, { steps: 60 });
  await admin.page.mouse.up();

  await expect.poll(async () => (await pullMenu(festival)).categories[0].name).toBe('Grill');
});

test('a cluster is moved with its buttons', async ({ openAppAs, festival }) => {
  const admin = await openArticles(openAppAs);
  await admin.press('Reorder');
  await admin.press(/^Drinks/);

  await admin.press('Move up: Wine');

  await expect.poll(async () => (await pullMenu(festival)).items[3].label).toBe('Riesling');
});

test.describe('with 2,000 articles', () => {
  const articles = range(2000).map((index) => ({ name: `Dish ${index}`, priceCents: 100, icon: 'pizza' }));
  test.use({
    festivalOptions: { menu: [{ name: 'Grill', color: 'red', vatClass: 'food', notePresets: [], articles }] },
  });

  test('an article is moved to the top', async ({ openAppAs, festival }) => {
    const admin = await openArticles(openAppAs);
    await admin.press('Reorder');
    await admin.press(/^Grill/);

    await admin.press('Move to top: Dish 5');

    await expect.poll(async () => (await pullMenu(festival)).items[0].label).toBe('Dish 5');
  });
});
