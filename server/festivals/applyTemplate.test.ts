import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { putFestivalRoute } from '@/test/support/putFestivalRoute';
import { it } from '@/test/support/serverTest';
import { TestDevice } from '@/test/support/TestDevice';
import { createTestFestival } from '@/test/support/testFestival';

async function createFestival(festival, template, id = randomUUID()) {
  const http = await festival.createHttpClient('admin');
  return http.post('/festivals', {
    id,
    name: 'Next year',
    startDate: '2040-07-01',
    endDate: '2040-07-02',
    mode: 'cloud',
    template,
  });
}

async function createMenu(server, festival, template) {
  const { body } = await createFestival(festival, template);
  return (await TestDevice.start(server, await festival.getTokens('admin'), body.id)).view.menu;
}

function getCopyTemplate({ festivalId }) {
  return { type: 'copy', sourceFestivalId: festivalId };
}

function describeItems({ items }) {
  return items.map(({ label, article, category, cluster }) => [
    label,
    article.originId,
    article.priceCents,
    category.name,
    cluster?.name,
  ]);
}

it('copies articles with their origin, price, category and cluster', async ({ server, festival }) => {
  const menu = await createMenu(server, festival, getCopyTemplate(festival));

  expect(describeItems(menu)).toEqual(describeItems(festival.menu));
});

it('copies the order of the menu', async ({ server, festival }) => {
  const entryIds = festival.menu.categories.map(({ id }) => id).reverse();
  await putFestivalRoute(festival, `/menu-orders/${festival.festivalId}`, { parentType: 'festival', entryIds });

  const menu = await createMenu(server, festival, getCopyTemplate(festival));

  expect(menu.categories.map(({ name }) => name)).toEqual(['Grill', 'Drinks']);
});

it('copies no article of an archived category', async ({ festival }) => {
  await putFestivalRoute(festival, `/categories/${festival.menu.categories[0].id}/archived`, { isArchived: true });

  const { body } = await createFestival(festival, getCopyTemplate(festival));

  const copies = (await festival.listRows('articles')).filter(({ festivalId }) => festivalId === body.id);
  expect(copies.map(({ name }) => name).sort()).toEqual(['Fries', 'Sausage']);
});

it('copies the modules but not the status', async ({ festival }) => {
  await putFestivalRoute(festival, '/modules', { module: 'stock', isEnabled: false });

  const { body } = await createFestival(festival, getCopyTemplate(festival));

  expect(body).toMatchObject({ name: 'Next year', status: 'planned', modules: { stock: false } });
});

it('copies once when the request is repeated', async ({ festival }) => {
  const { body } = await createFestival(festival, getCopyTemplate(festival));

  await createFestival(festival, getCopyTemplate(festival), body.id);

  expect(await festival.listRows('articles')).toHaveLength(2 * festival.menu.items.length);
});

it('refuses to copy a festival of another club', async ({ server, festival }) => {
  const otherFestival = await createTestFestival(server);

  expect((await createFestival(festival, getCopyTemplate(otherFestival))).status).toBe(404);
});

it('gives a starter article the same origin in both languages', async ({ server, festival }) => {
  const [german] = (await createMenu(server, festival, { type: 'starter', language: 'de' })).items;
  const [english] = (await createMenu(server, festival, { type: 'starter', language: 'en' })).items;

  expect([german.label, english.label]).toEqual(['Bier 0,5 l', 'Beer 0.5 l']);
  expect(german.article.originId).toBe(english.article.originId);
});

it('refuses a template for a menu that has articles', async ({ festival }) => {
  const http = await festival.createHttpClient('admin');

  const { body } = await http.post(`/festivals/${festival.festivalId}/template`, { type: 'starter', language: 'de' });

  expect(body.code).toBe('editConflict');
});
