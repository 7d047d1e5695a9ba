import { expect, it } from 'vitest';
import { suggestIcon } from './suggestIcon';

it.each([
  ['Rote WURST', 'sausage'],
  ['Käsekuchen', 'cake-variant'],
  ['Haehnchen', 'food-drumstick'],
  ['Weißbier', 'beer'],
  ['Schweinenackensteak mit Kartoffelsalat', 'food-steak'],
])('suggests for %s the icon %s', (name, expected) => {
  expect(suggestIcon(name, undefined)).toBe(expected);
});

it('suggests no drink icon for food', () => {
  expect(suggestIcon('Wildschwein', 'food')).toBe('silverware-fork-knife');
});
