import { z } from 'zod';
import type { Language } from '../accounts/authSchemas';
import { LIMITS } from '../common/limits';
import { formatInteger } from '../formatting/formatMoney';

/** Quantities are integer thousandths of their unit (grams, millilitres), so that sums are exact. */
export const MILLI_PER_UNIT = 1000;

export const stockUnitSchema = z.enum(['kg', 'l', 'piece']);
export const qtyMilliSchema = z.int().min(0).max(LIMITS.qtyMilli);

export type StockUnit = z.infer<typeof stockUnitSchema>;

/** The thousandth of each unit, and the quantity below which people use it: 150 g, but 0.5 l. */
export const SUBUNITS: Partial<Record<StockUnit, { symbol: string; belowQtyMilli: number }>> = {
  kg: { symbol: 'g', belowQtyMilli: 1000 },
  l: { symbol: 'ml', belowQtyMilli: 100 },
};

const PIECE_SYMBOLS: Record<Language, string> = { de: 'Stk.', en: 'pc' };
const DECIMAL_SEPARATORS: Record<Language, string> = { de: ',', en: '.' };

export function getUnitSymbol(unit: StockUnit, language: Language): string {
  return unit === 'piece' ? PIECE_SYMBOLS[language] : unit;
}

/** Formats the decimals of `qtyMilli` with their separator, or nothing for whole units. */
export function formatFraction(qtyMilli: number, language: Language): string {
  const digits = String(qtyMilli % MILLI_PER_UNIT)
    .padStart(3, '0')
    .replace(/0+$/, '');
  return digits && `${DECIMAL_SEPARATORS[language]}${digits}`;
}

/** Formats a quantity as `1.250,5 l` or `150 g`. */
export function formatQuantity(qtyMilli: number, unit: StockUnit, language: Language): string {
  const sign = qtyMilli < 0 ? '−' : '';
  const magnitude = Math.abs(qtyMilli);
  const subunit = SUBUNITS[unit];
  if (subunit && magnitude > 0 && magnitude < subunit.belowQtyMilli)
    return `${sign}${magnitude}\u00a0${subunit.symbol}`;

  const wholeUnits = formatInteger(Math.floor(magnitude / MILLI_PER_UNIT), language);
  return `${sign}${wholeUnits}${formatFraction(magnitude, language)}\u00a0${getUnitSymbol(unit, language)}`;
}
