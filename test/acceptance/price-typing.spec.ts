import { expect, test } from '../browser/fixtures';

async function enterArticle(app, name, price) {
  await app.fill('Name', name);
  await app.fill('Price', price);
  await app.press('Save and add another');
}

async function openArticleForm(openAppAs) {
  const app = await openAppAs('admin');
  await app.page.goto('/admin/articles/new');
  await app.choose('Food');
  return app;
}

test.use({ festivalOptions: { menu: [] } });

test('prices are read in German and English notation', async ({ openAppAs, festival }) => {
  const expectedCentsByText = { '3,5': 350, '3.50': 350, '3,50 €': 350, '1.234,50': 123_450 };
  const app = await openArticleForm(openAppAs);

  for (const text of Object.keys(expectedCentsByText)) {
    await enterArticle(app, text, text);
    await expect(app.getText(`${text} saved`)).toBeVisible();
  }

  const articles = await festival.listRows('articles');
  expect(Object.fromEntries(articles.map(({ name, priceCents }) => [name, priceCents]))).toEqual(expectedCentsByText);
});

test('the price 1.234 gets a message about its ambiguity', async ({ openAppAs, festival }) => {
  const app = await openArticleForm(openAppAs);

  await enterArticle(app, 'Spanferkel', '1.234');

  await expect(app.getText(/thousands or cents/)).toBeVisible();
  expect(await festival.listRows('articles')).toEqual([]);
});
