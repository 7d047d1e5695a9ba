import { expect, it } from 'vitest';
import { formatMoney } from './formatMoney';

it('formats German amounts with a decimal comma', () => {
  expect(formatMoney(1_234_550, 'de')).toBe('12.345,50\u00a0€');
});

it('formats English amounts with a leading euro sign', () => {
  expect(formatMoney(1_234_550, 'en')).toBe('€12,345.50');
});

it('keeps the sign of a negative amount below one euro', () => {
  expect(formatMoney(-5, 'en')).toBe('−€0.05');
});
