import { sumBy } from 'es-toolkit';
import { z } from 'zod';

export const DENOMINATIONS_CENTS = [50_000, 20_000, 10_000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1];

export const denominationCountSchema = z.object({
  valueCents: z.literal(DENOMINATIONS_CENTS),
  count: z.int().min(0).max(9999),
});

export type DenominationCount = z.infer<typeof denominationCountSchema>;

export function sumDenominations(counts: DenominationCount[]): number {
  return sumBy(counts, ({ valueCents, count }) => valueCents * count);
}
