import { z } from 'zod';
import type { Language } from '../accounts/authSchemas';
import { LIMITS } from '../common/limits';
import { formatFraction, MILLI_PER_UNIT, SUBUNITS, type StockUnit } from './quantity';

/** A quantity as a form holds it. `isSubunit` means that `text` is in grams or millilitres. */
export interface QuantityInput {
  text: string;
  isSubunit: boolean;
}

type QuantityError = 'required' | 'invalidQuantity' | 'ambiguousQuantity' | 'quantityTooPrecise' | 'quantityTooLarge';
type ParsedQuantity = { qtyMilli: number } | { error: QuantityError };

export const EMPTY_QUANTITY_INPUT: QuantityInput = { text: '', isSubunit: false };

/** Each pattern captures the integer part, with any grouping separators, and the decimals. */
const QUANTITY_PATTERNS = [
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
  /^(\d+)(?:[.,](\d*))?$/,
  /^()[.,](\d+)$/,
];

/** `1.250` kg is 1,250 kg in German and 1.25 kg in English. Grams have no decimals, so there it is clear. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Parses a typed quantity in German or English notation, without floating-point arithmetic. */
export function parseQuantity({ text, isSubunit }: QuantityInput): ParsedQuantity {
  const digits = text
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim();
  if (digits === '') return { error: 'required' };
  if (!isSubunit && AMBIGUOUS_PATTERN.test(digits)) return { error: 'ambiguousQuantity' };

  const match = QUANTITY_PATTERNS.map((pattern) => pattern.exec(digits)).find(Boolean);
  if (!match) return { error: 'invalidQuantity' };

  const [, integerPart = '', typedDecimals = ''] = match;
  const decimals = typedDecimals.replace(/0+$/, '');
  const decimalCount = isSubunit ? 0 : 3;
  if (decimals.length > decimalCount) return { error: 'quantityTooPrecise' };

  const qtyMilli = Number(integerPart.replace(/\D/g, '') + decimals.padEnd(decimalCount, '0'));
  return qtyMilli > LIMITS.qtyMilli ? { error: 'quantityTooLarge' } : { qtyMilli };
}

/** The inverse of `parseQuantity`. Three decimals are given in the subunit, because they would be ambiguous. */
export function toQuantityInput(qtyMilli: number, unit: StockUnit, language: Language): QuantityInput {
  const subunit = SUBUNITS[unit];
  if (subunit && (qtyMilli < subunit.belowQtyMilli || qtyMilli % 10 !== 0))
    return { text: String(qtyMilli), isSubunit: true };
  return { text: `${Math.floor(qtyMilli / MILLI_PER_UNIT)}${formatFraction(qtyMilli, language)}`, isSubunit: false };
}

const inputSchema = z.object({ text: z.string(), isSubunit: z.boolean() });

/** Converts a `QuantityInput` to thousandths. */
export const quantityInputSchema = inputSchema.transform((input, context) => {
  const parsed = parseQuantity(input);
  if ('qtyMilli' in parsed) return parsed.qtyMilli;
  context.addIssue({ code: 'custom', params: { reason: parsed.error } });
  return z.NEVER;
});

export const positiveQuantityInputSchema = quantityInputSchema.pipe(
  z.number().refine((qtyMilli) => qtyMilli > 0, { params: { reason: 'notPositive' } }),
);

/** Like `quantityInputSchema`, but an empty field means 0. */
export const optionalQuantityInputSchema = inputSchema
  .overwrite((input) => ({ ...input, text: input.text.trim() || '0' }))
  .pipe(quantityInputSchema);
