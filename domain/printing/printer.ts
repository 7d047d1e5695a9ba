import { intersection } from 'es-toolkit';
import { z } from 'zod';
import { languageSchema } from '../accounts/authSchemas';
import { idSchema, nameSchema } from '../common/schemas';
import { editVersionSchema, festivalSettingSchema } from '../settings/settingBase';
import { parsePrinterAddress, portSchema } from './parsePrinterAddress';

export const DEFAULT_PRINTER_PORT = 9100;
/** Characters per line: 32 on 58 mm paper, and 42 or 48 on 80 mm paper. */
export const COLUMN_COUNTS = [32, 42, 48] as const;

const MAX_HOST_LENGTH = 253;
const MAX_CATEGORY_COUNT = 500;

export const codePageSchema = z.enum(['cp858', 'windows1252', 'cp437']);

const printerFieldsSchema = z.object({
  name: nameSchema,
  host: z.string().trim().min(1, { abort: true }).max(MAX_HOST_LENGTH, { abort: true }),
  port: portSchema.default(DEFAULT_PRINTER_PORT),
  columnCount: z.literal(COLUMN_COUNTS),
  codePage: codePageSchema,
  /** The language of everything that this printer prints. */
  language: languageSchema,
  /** False for a model that never answers status requests. Its slips are recorded as unconfirmed. */
  hasStatusReplies: z.boolean(),
  categoryIds: z.array(idSchema).max(MAX_CATEGORY_COUNT),
  /** The subset of `categoryIds` whose lines count as delivered once they are printed. */
  paperOnlyCategoryIds: z.array(idSchema).max(MAX_CATEGORY_COUNT),
});

export const printerSchema = festivalSettingSchema.extend({ type: z.literal('printer'), ...printerFieldsSchema.shape });

export const printerInputSchema = printerFieldsSchema.extend({
  ...editVersionSchema.shape,
  host: printerFieldsSchema.shape.host.refine((text) => parsePrinterAddress(text) !== null, {
    params: { reason: 'invalidPrinterAddress' },
  }),
});

/** A port that was typed as part of `host` replaces `port`. */
export const printerRequestSchema = printerInputSchema.overwrite((fields) => {
  const address = parsePrinterAddress(fields.host);
  return {
    ...fields,
    host: address?.host ?? fields.host,
    port: address?.port ?? fields.port,
    paperOnlyCategoryIds: intersection(fields.paperOnlyCategoryIds, fields.categoryIds),
  };
});

/** Converts a typed port. An empty field becomes the default. */
export const portTextSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s.,:]/g, ''))
  .refine((text) => /^\d*$/.test(text), { params: { reason: 'invalidPort' } })
  .transform((text) => (text === '' ? DEFAULT_PRINTER_PORT : Number(text)))
  .pipe(portSchema);

export type CodePage = z.infer<typeof codePageSchema>;
export type Printer = z.infer<typeof printerSchema>;
export type PrinterRequest = z.infer<typeof printerRequestSchema>;
