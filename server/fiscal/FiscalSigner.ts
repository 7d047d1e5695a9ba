import { SECOND_MS } from '@wimpel/domain/common/time';
import type { ModuleInfo } from '@wimpel/domain/fiscal/fiscalSettings';
import type { ModuleFailure, SignedContent, TseValues } from '@wimpel/domain/fiscal/fiscalSignature';

/** A module that has not answered after this long counts as down. */
export const MODULE_TIMEOUT_MS = 5 * SECOND_MS;

export type StartedTransaction = Pick<TseValues, 'tseSerial' | 'transactionNumber'>;

/** A receipt, order, cancellation or cash movement in the form that the module signs. */
export interface SigningRequest extends SignedContent {
  recordId: string;
  /** What an earlier attempt passed to `onStarted`. */
  startedTransaction: StartedTransaction | null;
  /** Stores the transaction before it is finished, because a module does not recognize a repeated request. */
  onStarted: (transaction: StartedTransaction) => Promise<void>;
}

export type SigningResult = TseValues & ModuleInfo;

/** A certified fiscal module (TSE). Both methods throw a `ModuleError` if the module fails. */
export interface FiscalSigner {
  getInfo: () => Promise<ModuleInfo>;
  sign: (receipt: SigningRequest) => Promise<SigningResult>;
}

/** `url` is `null` while the organiser has entered no address. */
export type CreateFiscalSigner = (url: string | null) => FiscalSigner;

export class ModuleError extends Error {
  override name = 'ModuleError';

  constructor(
    readonly reason: ModuleFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
