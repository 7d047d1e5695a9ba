import { z } from 'zod';
import { parseAmount } from './parseAmount';

/** Converts a typed amount to cents. Forms pipe it into the cents schema of the request. */
export const amountTextSchema = z
  .string()
  .trim()
  .min(1)
  .transform((text, context) => {
    const parsed = parseAmount(text);
    if ('cents' in parsed) return parsed.cents;
    context.addIssue({ code: 'custom', params: { reason: parsed.error } });
    return z.NEVER;
  });

/** Like `amountTextSchema`, but an empty field means 0. */
export const optionalAmountTextSchema = z
  .string()
  .overwrite((text) => text.trim() || '0')
  .pipe(amountTextSchema);
