import { expect, it } from 'vitest';
import { serializeQueries } from './serializeQueries';

it('omits the largest query if the cache exceeds what Android can read', () => {
  const queries = [500_000, 100, 400_000].map((length) => ({
    queryKey: [length],
    state: { data: '€'.repeat(length) },
  }));

  const { clientState } = JSON.parse(serializeQueries({ clientState: { queries, mutations: [] } }));

  expect(clientState.queries.map((query) => query.queryKey)).toEqual([[100], [400_000]]);
});
