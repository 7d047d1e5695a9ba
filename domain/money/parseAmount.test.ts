import { expect, it } from 'vitest';
import { parseAmount } from './parseAmount';

it.each([
  ['3', 300],
  ['3,5', 350],
  ['3.50', 350],
  ['3,50 €', 350],
  [' € 3, 50 ', 350],
  ['3,50 EUR', 350],
  ['4,-', 400],
  [',5', 50],
  ['123,4', 12340],
  ['123.40', 12340],
  ['1.234,50', 123450],
  ['1,234.50', 123450],
  ['1 234,50', 123450],
  ['1.234,-', 123400],
  ['−2,00', -200],
])('parses %j as %i cents', (text, cents) => {
  expect(parseAmount(text)).toEqual({ cents });
});

it.each(['1.234', '1,234'])('reports %j as ambiguous', (text) => {
  expect(parseAmount(text)).toEqual({ error: 'ambiguousAmount' });
});

it.each(['', 'abc', '3 50', '0,125', '1,2,3', '1e3'])('reports %j as invalid', (text) => {
  expect(parseAmount(text)).toEqual({ error: 'invalidAmount' });
});
