import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../common/schemas';

export const MAX_ABANDONED_TRANSACTIONS = 20;
const MAX_PROCESS_DATA_LENGTH = 100_000;

/** Why the signing node got no signature from the module. */
export const moduleFailureSchema = z.enum(['notConfigured', 'addressNotAllowed', 'unreachable', 'timeout', 'refused']);
/** Why a record reached a working module late. */
export const delayReasonSchema = z.enum(['deviceOffline', 'nodeDelayed']);

const outageSchema = z
  .object({
    reason: z.enum([...moduleFailureSchema.options, ...delayReasonSchema.options]),
    startedAt: timestampSchema,
    endedAt: timestampSchema,
  })
  .refine(({ startedAt, endedAt }) => startedAt <= endedAt, 'endedAt must not be before startedAt');

/** What the module is asked to sign. */
const signedContentSchema = z.object({
  registerSerial: createTextSchema(70),
  processType: z.enum(['Kassenbeleg-V1', 'Bestellung-V1']),
  processData: z.string().max(MAX_PROCESS_DATA_LENGTH),
});

/** What the module returns. The lengths are those of DSFinV-K, which forbids shortening these values. */
export const tseValuesSchema = z.object({
  transactionNumber: z.int().min(0),
  signatureCounter: z.int().min(0),
  startedAt: timestampSchema,
  finishedAt: timestampSchema,
  signature: createTextSchema(512).min(1),
  tseSerial: createTextSchema(68).min(1),
  algorithm: createTextSchema(21),
  timeFormat: createTextSchema(31),
  publicKey: createTextSchema(512),
});

/** Written by the signing node. It names no order, so it is in no order bundle. */
export const fiscalSignatureSchema = z.object({
  type: z.literal('fiscalSignature'),
  id: idSchema,
  /** A record has at most one transaction per `processType`. */
  recordId: idSchema,
  ...signedContentSchema.shape,
  ...tseValuesSchema.shape,
  /** The club's status at the time of signing, because an order does not store it. */
  isSmallBusiness: z.boolean(),
  /** Set if the record was signed late. */
  outage: outageSchema.nullable(),
  /** Earlier attempts whose result was lost. The module's own journal may list them. */
  abandonedTransactionNumbers: z.array(z.int().min(0)).max(MAX_ABANDONED_TRANSACTIONS),
});

export type ModuleFailure = z.infer<typeof moduleFailureSchema>;
export type Outage = z.infer<typeof outageSchema>;
export type OutageReason = Outage['reason'];
export type SignedContent = z.infer<typeof signedContentSchema>;
export type TseValues = z.infer<typeof tseValuesSchema>;
export type FiscalSignature = z.infer<typeof fiscalSignatureSchema>;
/** A signature as its table and the API hold it. */
export type Signature = Omit<FiscalSignature, 'type'>;
