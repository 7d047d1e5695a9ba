import { expect } from 'vitest';
import { it } from '@/test/support/serverTest';

async function editBeer(festival, changes, role = 'admin') {
  const { article } = festival.menu.items[0];
  const http = await festival.createHttpClient(role);
  return http.put(`/festivals/${festival.festivalId}/articles/${article.id}`, {
    ...article,
    expectedUpdatedAt: article.updatedAt,
    ...changes,
  });
}

it('names the field of a negative price', async ({ festival }) => {
  expect(await editBeer(festival, { priceCents: -1 })).toMatchObject({ status: 400, body: { field: 'priceCents' } });
});

it('refuses an edit by a waiter', async ({ festival }) => {
  expect(await editBeer(festival, { priceCents: 1 }, 'waiter')).toMatchObject({ status: 403 });
});

it('refuses an edit that is based on an outdated version', async ({ festival }) => {
  await editBeer(festival, { priceCents: 450 });

  expect((await editBeer(festival, { priceCents: 500 })).body.code).toBe('editConflict');
});

it('accepts the repetition of an edit whose response was lost', async ({ festival }) => {
  const firstResponse = await editBeer(festival, { priceCents: 450 });

  expect(await editBeer(festival, { priceCents: 450 })).toEqual(firstResponse);
});

it('keeps the price of an existing line when the article’s price changes', async ({ festival }) => {
  await festival.bookOrder(7, [[1, 'Beer']]);

  await editBeer(festival, { priceCents: 500 });

  expect((await festival.startDevice('waiter')).getDueCents(7)).toBe(400);
});
