import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LIMITS } from '../common/limits';
import { formatQuantity } from './quantity';
import { parseQuantity, toQuantityInput } from './quantityInput';

it.each([
  ['0,5', 500],
  ['0.5', 500],
  [',33', 330],
  [' 50 ', 50_000],
  ['0,125', 125],
  ['1.250,5', 1_250_500],
  ['1,250.5', 1_250_500],
  ['1 250', 1_250_000],
])('parses %s litres as %i millilitres', (text, qtyMilli) => {
  expect(parseQuantity({ text, isSubunit: false })).toEqual({ qtyMilli });
});

it.each([
  ['150', 150],
  ['2.500', 2500],
])('parses %s grams as %i', (text, qtyMilli) => {
  expect(parseQuantity({ text, isSubunit: true })).toEqual({ qtyMilli });
});

it.each([
  ['', 'required'],
  ['-1', 'invalidQuantity'],
  ['1e3', 'invalidQuantity'],
  ['1.250', 'ambiguousQuantity'],
  ['0,0005', 'quantityTooPrecise'],
  ['100001', 'quantityTooLarge'],
])('refuses "%s" as %s', (text, error) => {
  expect(parseQuantity({ text, isSubunit: false })).toEqual({ error });
});

it('parses every prefilled quantity back to itself', () => {
  const qtyMilliValues = fc.integer({ min: 0, max: LIMITS.qtyMilli });
  fc.assert(
    fc.property(qtyMilliValues, fc.constantFrom('kg', 'l'), fc.constantFrom('de', 'en'), (qtyMilli, unit, language) => {
      expect(parseQuantity(toQuantityInput(qtyMilli, unit, language))).toEqual({ qtyMilli });
    }),
    { seed: 8 },
  );
});

it.each([
  [150, 'kg', '150 g'],
  [500, 'l', '0,5 l'],
  [-1_250_500, 'l', '−1.250,5 l'],
  [0, 'kg', '0 kg'],
])('formats %i thousandths of a %s as %s', (qtyMilli, unit, expected) => {
  expect(formatQuantity(qtyMilli, unit, 'de')).toBe(expected.replace(' ', '\u00a0'));
});
