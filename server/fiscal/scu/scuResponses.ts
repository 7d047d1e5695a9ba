import { createHash } from 'node:crypto';
import { moduleInfoSchema } from '@wimpel/domain/fiscal/fiscalSettings';
import { tseValuesSchema } from '@wimpel/domain/fiscal/fiscalSignature';
import { z } from 'zod';

/** The lengths of an uncompressed point on curves of 256, 384, 512 and 521 bits. */
const RAW_KEY_LENGTHS = [65, 97, 129, 133];

const fields = tseValuesSchema.shape;

/** .NET omits the zone of a `DateTime` whose kind is unspecified. A module's clock is UTC. */
const dateTimeSchema = z.iso
  .datetime({ offset: true, local: true })
  .transform((text) => new Date(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`).toISOString())
  .pipe(fields.finishedAt);

export const tseInfoSchema = z.object({
  /** The other states are uninitialized and terminated, in which a module signs nothing. */
  CurrentState: z.literal([1, 'Initialized']),
  SerialNumberOctet: fields.tseSerial,
  PublicKeyBase64: fields.publicKey,
  CertificatesBase64: z.array(moduleInfoSchema.shape.certificate).nullish(),
  SignatureAlgorithm: fields.algorithm,
  LogTimeFormat: fields.timeFormat,
  CurrentClientIds: z.array(z.string()).nullish(),
  MaxNumberOfClients: z.number(),
  CurrentStartedTransactionNumbers: z.array(z.number()).nullish(),
});

export const startResponseSchema = z.object({ TransactionNumber: fields.transactionNumber });

export const finishResponseSchema = z.object({
  StartTransactionTimeStamp: dateTimeSchema,
  TimeStamp: dateTimeSchema,
  SignatureData: z.object({ SignatureBase64: fields.signature, SignatureCounter: fields.signatureCounter }),
});

export type TseInfo = z.infer<typeof tseInfoSchema>;

/** Some modules wrap the key in DER. The QR code needs the raw point, which comes last and hashes to the serial. */
export function getRawPublicKey({ PublicKeyBase64, SerialNumberOctet }: TseInfo): string {
  const key = Buffer.from(PublicKeyBase64, 'base64');
  const rawKey = RAW_KEY_LENGTHS.map((length) => key.subarray(-length)).find(
    (candidate) => createHash('sha256').update(candidate).digest('hex') === SerialNumberOctet.toLowerCase(),
  );
  return rawKey?.toString('base64') ?? PublicKeyBase64;
}
