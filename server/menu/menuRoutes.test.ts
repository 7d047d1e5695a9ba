import { expect } from 'vitest';
import { putFestivalRoute } from '@/test/support/putFestivalRoute';
import { it } from '@/test/support/serverTest';

function getItem(festival, label) {
  return festival.menu.items.find((item) => item.label === label);
}

async function pullMenu(festival) {
  return (await festival.startDevice('waiter')).view.menu;
}

async function pullLabels(festival) {
  return (await pullMenu(festival)).items.map((item) => item.label);
}

function saveOrder(festival, parent, entries) {
  return putFestivalRoute(festival, `/menu-orders/${parent.id}`, {
    parentType: parent.type,
    entryIds: entries.map(({ id }) => id),
  });
}

function setArchived(festival, collection, { id }, isArchived) {
  return putFestivalRoute(festival, `/${collection}/${id}/archived`, { isArchived });
}

it('orders clusters and articles within a category, and unlisted ones last', async ({ festival }) => {
  const { category, cluster } = getItem(festival, 'Riesling');

  await saveOrder(festival, category, [getItem(festival, 'Cola'), cluster]);

  expect((await pullLabels(festival)).slice(0, 4)).toEqual(['Cola', 'Riesling', 'Spritzer', 'Beer']);
});

it('orders the articles of a cluster', async ({ festival }) => {
  const spritzer = getItem(festival, 'Spritzer');

  await saveOrder(festival, spritzer.cluster, [spritzer]);

  expect((await pullLabels(festival)).slice(4, 6)).toEqual(['Spritzer', 'Riesling']);
});

it('accepts an edit of an article that was reordered in the meantime', async ({ festival }) => {
  const { article, category } = getItem(festival, 'Fries');
  await saveOrder(festival, category, [article]);

  const { status } = await putFestivalRoute(festival, `/articles/${article.id}`, {
    ...article,
    priceCents: 320,
    expectedUpdatedAt: article.updatedAt,
  });

  expect(status).toBe(200);
});

it('takes an archived article off the menu and keeps its open line', async ({ festival }) => {
  await festival.bookOrder(7, [[1, 'Beer']]);

  await setArchived(festival, 'articles', getItem(festival, 'Beer'), true);

  expect(await pullLabels(festival)).not.toContain('Beer');
  expect((await festival.startDevice('waiter')).getDueCents(7)).toBe(400);
});

it('restores the archived category of a restored article', async ({ festival }) => {
  const { article, category } = getItem(festival, 'Fries');
  await setArchived(festival, 'articles', article, true);
  await setArchived(festival, 'categories', category, true);

  await setArchived(festival, 'articles', article, false);

  expect(await pullLabels(festival)).toContain('Fries');
});

it('keeps the articles of an archived cluster on the menu', async ({ festival }) => {
  await setArchived(festival, 'clusters', getItem(festival, 'Riesling').cluster, true);

  expect((await pullMenu(festival)).items).toContainEqual(
    expect.objectContaining({ label: 'Riesling', cluster: null }),
  );
});

it('refuses a waiter who marks an article sold out', async ({ festival }) => {
  const path = `/articles/${getItem(festival, 'Beer').id}/sold-out`;

  expect((await putFestivalRoute(festival, path, { isSoldOut: true }, 'waiter')).status).toBe(403);
});
