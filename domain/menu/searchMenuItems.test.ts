import { expect, it } from 'vitest';
import { searchMenuItems } from './searchMenuItems';

const items = [
  { label: 'Käsekuchen', cluster: null },
  { label: 'Weißbier 0,5 l', cluster: null },
  { label: 'Riesling', cluster: { name: 'Wein' } },
];

it.each([
  ['KÄSE', 'Käsekuchen'],
  ['kaese', 'Käsekuchen'],
  [' kase ', 'Käsekuchen'],
  ['0.5l weiss', 'Weißbier 0,5 l'],
  ['wein', 'Riesling'],
])('finds by %j', (query, expected) => {
  expect(searchMenuItems(items, query).map((item) => item.label)).toEqual([expected]);
});
