import { z } from 'zod';
import { addressSchema, type Address } from '../accounts/accountSettings';

export const BLANK_ADDRESS: Address = { street: '', postalCode: '', city: '' };

/** Converts three blank fields to `null`. Otherwise all three are required. */
export const addressFormSchema = z
  .object({ street: z.string(), postalCode: z.string(), city: z.string() })
  .transform((address) => (Object.values(address).some((text) => text.trim()) ? address : null))
  .pipe(addressSchema.nullable());
