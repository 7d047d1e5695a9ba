import { z } from 'zod';

const digitsSchema = z
  .string()
  .trim()
  .refine((text) => /^\d{0,9}$/.test(text), { params: { reason: 'invalidCount' } });

/** Converts a typed whole number. An empty field becomes `null`. */
export const countTextSchema = digitsSchema.transform((text) => (text === '' ? null : Number(text)));

export const requiredCountTextSchema = digitsSchema.min(1).transform(Number);
