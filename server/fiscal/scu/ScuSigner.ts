import type { ModuleInfo } from '@wimpel/domain/fiscal/fiscalSettings';
import { REGISTER_SERIAL_PREFIX } from '@wimpel/domain/fiscal/registerSerial';
import { z } from 'zod';
import type { AddressPolicy } from '../../nodes/addressPolicy';
import {
  MODULE_TIMEOUT_MS,
  ModuleError,
  type FiscalSigner,
  type SigningRequest,
  type SigningResult,
} from '../FiscalSigner';
import { requestScu } from './requestScu';
import {
  finishResponseSchema,
  getRawPublicKey,
  startResponseSchema,
  tseInfoSchema,
  type TseInfo,
} from './scuResponses';

/** A signature whose response is not awaited is lost, so the finishing call gets a longer timeout. */
const FINISH_TIMEOUT_FACTOR = 4;

function toModuleInfo(info: TseInfo): ModuleInfo {
  return { tseSerial: info.SerialNumberOctet, certificate: info.CertificatesBase64?.[0] ?? '' };
}

/** Speaks the HTTP interface of fiskaltrust's signature creation unit (SCU) for Germany. */
export class ScuSigner implements FiscalSigner {
  constructor(
    private readonly baseUrl: string | null,
    private readonly resolveAllowedAddress: AddressPolicy,
    private readonly timeoutMs = MODULE_TIMEOUT_MS,
  ) {}

  async getInfo(): Promise<ModuleInfo> {
    return toModuleInfo(await this.callMethod('TseInfo', tseInfoSchema));
  }

  async sign(receipt: SigningRequest): Promise<SigningResult> {
    const info = await this.callMethod('TseInfo', tseInfoSchema);
    await this.ensureClient(info, receipt.registerSerial);
    const transactionNumber = await this.ensureTransaction(info, receipt);
    const body = {
      ClientId: receipt.registerSerial,
      QueueItemId: receipt.recordId,
      TransactionNumber: transactionNumber,
      ProcessType: receipt.processType,
      ProcessDataBase64: Buffer.from(receipt.processData).toString('base64'),
    };
    const timeoutMs = FINISH_TIMEOUT_FACTOR * this.timeoutMs;
    const response = await this.callMethod('FinishTransaction', finishResponseSchema, body, timeoutMs);
    return {
      ...toModuleInfo(info),
      transactionNumber,
      signatureCounter: response.SignatureData.SignatureCounter,
      startedAt: response.StartTransactionTimeStamp,
      finishedAt: response.TimeStamp,
      signature: response.SignatureData.SignatureBase64,
      algorithm: info.SignatureAlgorithm,
      timeFormat: info.LogTimeFormat,
      publicKey: getRawPublicKey(info),
    };
  }

  /** Each festival brings new registers, so a full module drops one of Wimpel's. It registers again if it returns. */
  private async ensureClient(info: TseInfo, clientId: string): Promise<void> {
    const clientIds = info.CurrentClientIds ?? [];
    if (clientIds.includes(clientId)) return;
    const isFull = info.MaxNumberOfClients > 0 && clientIds.length >= info.MaxNumberOfClients;
    const evictedId = isFull && clientIds.find((id) => id.startsWith(REGISTER_SERIAL_PREFIX));
    if (evictedId) await this.callMethod('UnregisterClientId', z.unknown(), { ClientId: evictedId });
    await this.callMethod('RegisterClientId', z.unknown(), { ClientId: clientId });
  }

  /** Returns the number of the earlier attempt's transaction if that is still open, otherwise of a new one. */
  private async ensureTransaction(info: TseInfo, receipt: SigningRequest): Promise<number> {
    const { startedTransaction: started, registerSerial, recordId } = receipt;
    const tseSerial = info.SerialNumberOctet;
    if (
      started?.tseSerial === tseSerial &&
      info.CurrentStartedTransactionNumbers?.includes(started.transactionNumber)
    ) {
      return started.transactionNumber;
    }
    const body = { ClientId: registerSerial, QueueItemId: recordId, ProcessType: '', ProcessDataBase64: '' };
    const response = await this.callMethod('StartTransaction', startResponseSchema, body);
    await receipt.onStarted({ tseSerial, transactionNumber: response.TransactionNumber });
    return response.TransactionNumber;
  }

  private async callMethod<Body>(
    method: string,
    responseSchema: z.ZodType<Body>,
    body?: object,
    timeoutMs = this.timeoutMs,
  ): Promise<Body> {
    if (this.baseUrl === null) throw new ModuleError('notConfigured', 'baseUrl is null');
    const url = new URL(`${this.baseUrl}/v1/${method}`);
    const response = responseSchema.safeParse(await requestScu(this.resolveAllowedAddress, { url, body, timeoutMs }));
    if (!response.success) throw new ModuleError('refused', `${method}: ${z.prettifyError(response.error)}`);
    return response.data;
  }
}
