import { expect, it } from 'vitest';
import { calculateChange } from './calculateChange';

it('subtracts the total and the tip from the cash given', () => {
  expect(calculateChange({ totalCents: 1250, tipCents: 100, cashGivenCents: 2000 })).toBe(650);
});

it('refuses cash that covers the total but not the tip', () => {
  expect(() => calculateChange({ totalCents: 1250, tipCents: 100, cashGivenCents: 1300 })).toThrow(
    'cashGivenCents (1300) is less than dueCents (1350)',
  );
});
