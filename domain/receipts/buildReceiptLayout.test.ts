import { expect, it } from 'vitest';
import { BEER, OrderScenario, SAUSAGE } from '@/test/support/OrderScenario';
import { buildReceiptLayout } from './buildReceiptLayout';

it('shows the time in the club’s time zone', () => {
  const receipt = { ...new OrderScenario([BEER]).payAll(), createdAt: '2027-07-10T22:30:00.000Z' };

  expect(buildReceiptLayout(receipt, 'de').issuedAt).toBe('11.07.2027 00:30');
});

it('merges lines that differ only in their note', () => {
  const receipt = new OrderScenario([SAUSAGE, { ...SAUSAGE, note: 'No mustard' }]).payAll();

  expect(buildReceiptLayout(receipt, 'en').itemRows).toEqual([{ label: '2 × Sausage', amount: '€7.00' }]);
});

it('lists the deposit in a row of its own', () => {
  const receipt = new OrderScenario([{ ...BEER, qty: 3, depositCents: 200 }]).payAll();

  expect(buildReceiptLayout(receipt, 'en').itemRows).toEqual([
    { label: '3 × Beer', amount: '€12.00' },
    { label: '3 × Deposit', amount: '€6.00' },
  ]);
});

it('replaces the VAT by the exemption note for a small business', () => {
  const receipt = new OrderScenario([BEER], { club: { isSmallBusiness: true } }).payAll();

  const { vatRows, notes } = buildReceiptLayout(receipt, 'de');

  expect(vatRows).toEqual([]);
  expect(notes).toContain('Steuerbefreiung für Kleinunternehmer (§ 19 UStG)');
});
