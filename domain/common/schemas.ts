import { z } from 'zod';
import { LIMITS } from './limits';

/** The largest value of a PostgreSQL `integer` column. */
const MAX_INTEGER = 2_147_483_647;

/** Control characters act as printer commands, and PostgreSQL rejects NUL and lone surrogates. */
function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

/** Returns the schema for a single line of user text. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeText).max(maxLength);
}

/** Like `createTextSchema`, but blank text becomes `null`. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .overwrite((text) => text || null);
}

export const idSchema = z.uuid().toLowerCase();
/** UTC with milliseconds, so that string order equals chronological order. */
export const timestampSchema = z.iso.datetime({ precision: 3 }).regex(/^[12]/);
export const dateSchema = z.iso.date().regex(/^2/);
export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
export const noteSchema = createOptionalTextSchema(LIMITS.noteLength);
export const reasonSchema = createTextSchema(LIMITS.noteLength).min(1);
export const tableNoSchema = z.int().min(1).max(LIMITS.tableNo);
export const quantitySchema = z.int().min(1).max(LIMITS.quantity);
export const counterSchema = z.int().min(1).max(MAX_INTEGER);
export const priceCentsSchema = z.int().min(0).max(LIMITS.priceCents);
export const amountCentsSchema = z.int().min(0).max(LIMITS.amountCents);
export const signedCentsSchema = z.int().min(-LIMITS.amountCents).max(LIMITS.amountCents);
export const vatRateSchema = z.literal([0, 7, 19]);

export type VatRate = z.infer<typeof vatRateSchema>;
export type CreateId = () => string;
