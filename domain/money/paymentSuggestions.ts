import { uniq } from 'es-toolkit';

const SUGGESTION_COUNT = 3;
const BANKNOTES_CENTS = [500, 1000, 2000, 5000, 10_000, 20_000];

function getNextMultiple(cents: number, stepCents: number): number {
  return (Math.floor(cents / stepCents) + 1) * stepCents;
}

function selectSmallest(amounts: number[]): number[] {
  return uniq(amounts)
    .sort((left, right) => left - right)
    .slice(0, SUGGESTION_COUNT);
}

/** Returns the three amounts above `dueCents` that a guest most likely hands over. */
export function suggestCashAmounts(dueCents: number): number[] {
  const roundedAmounts = [500, 1000, 5000].map((stepCents) => getNextMultiple(dueCents, stepCents));
  return selectSmallest([...roundedAmounts, ...BANKNOTES_CENTS.filter((cents) => cents > dueCents)]);
}

/** Returns three tips: one euro and the differences to the next round totals. */
export function suggestTips(totalCents: number): number[] {
  const [toEuro = 0, toFiveEuros = 0] = [100, 500].map(
    (stepCents) => getNextMultiple(totalCents, stepCents) - totalCents,
  );
  const preferredTips = uniq([toEuro, 100, toFiveEuros, toEuro + 100, toEuro + 200]);
  return selectSmallest(preferredTips.slice(0, SUGGESTION_COUNT));
}
