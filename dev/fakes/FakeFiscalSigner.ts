import { createHash } from 'node:crypto';
import { toTimestamp } from '@wimpel/domain/common/time';
import type { ModuleInfo } from '@wimpel/domain/fiscal/fiscalSettings';
import type { TseValues } from '@wimpel/domain/fiscal/fiscalSignature';
import {
  MODULE_TIMEOUT_MS,
  ModuleError,
  type FiscalSigner,
  type SigningRequest,
  type SigningResult,
} from '@wimpel/server/fiscal/FiscalSigner';
import { delay } from 'es-toolkit';

export const FAKE_SIGNER_MODES = ['up', 'slow', 'down'] as const;

/** The values have the lengths of a real module's, so that layouts are tested with them. */
const PUBLIC_KEY = Buffer.alloc(97, 'not a real key ');
const SIGNATURE = Buffer.alloc(96, 'not a real signature ');

export const FAKE_MODULE: ModuleInfo = {
  tseSerial: createHash('sha256').update(PUBLIC_KEY).digest('hex'),
  certificate: Buffer.alloc(900, 'not a real certificate ').toString('base64'),
};

export function createFakeTseValues(transactionNumber: number, timeMs: number): TseValues {
  return {
    transactionNumber,
    signatureCounter: 2 * transactionNumber,
    startedAt: toTimestamp(timeMs),
    finishedAt: toTimestamp(timeMs),
    signature: SIGNATURE.toString('base64'),
    tseSerial: FAKE_MODULE.tseSerial,
    algorithm: 'ecdsa-plain-SHA384',
    timeFormat: 'unixTime',
    publicKey: PUBLIC_KEY.toString('base64'),
  };
}

/** Returns fixed values with a rising transaction number. It needs no address. */
export class FakeFiscalSigner implements FiscalSigner {
  mode: (typeof FAKE_SIGNER_MODES)[number] = 'up';
  readonly signedReceipts: SigningRequest[] = [];

  async getInfo(): Promise<ModuleInfo> {
    if (this.mode === 'down') throw new ModuleError('unreachable', 'mode is down');
    if (this.mode === 'slow') {
      await delay(MODULE_TIMEOUT_MS);
      throw new ModuleError('timeout', 'mode is slow');
    }
    return FAKE_MODULE;
  }

  async sign(receipt: SigningRequest): Promise<SigningResult> {
    const info = await this.getInfo();
    this.signedReceipts.push(receipt);
    return { ...info, ...createFakeTseValues(this.signedReceipts.length, Date.now()) };
  }
}
