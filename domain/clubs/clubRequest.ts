import { z } from 'zod';
import { clubSchema } from '../accounts/accountSettings';
import { editVersionSchema } from '../settings/settingBase';
import { parseTimeZone } from './parseTimeZone';

const timeZoneSchema = clubSchema.shape.timeZone.transform((text, context) => {
  const timeZone = parseTimeZone(text);
  if (timeZone) return timeZone;
  context.addIssue({ code: 'custom', params: { reason: 'invalidTimeZone' } });
  return z.NEVER;
});

export const clubRequestSchema = clubSchema
  .pick({ name: true, address: true, taxNumber: true, isSmallBusiness: true, tipRecipient: true })
  .extend({ timeZone: timeZoneSchema, ...editVersionSchema.shape });

export type ClubRequest = z.infer<typeof clubRequestSchema>;
