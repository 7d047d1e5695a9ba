import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { HttpError } from '../http/HttpError';
import type { PurchaseVerifier, VerifiedPurchase } from './PurchaseVerifier';

export interface AppleOptions {
  rootCertificates: Buffer[];
  bundleId: string;
  appAppleId: number;
  /** Asks Apple whether a signing certificate was revoked. */
  enableOnlineChecks: boolean;
}

function hasStatus(error: unknown, ...statuses: VerificationStatus[]): boolean {
  return error instanceof VerificationException && statuses.includes(error.status);
}

function throwHttpError(error: unknown): never {
  if (!(error instanceof VerificationException)) throw error;
  const isRetryable = hasStatus(error, VerificationStatus.RETRYABLE_VERIFICATION_FAILURE);
  throw new HttpError(
    isRetryable ? 'storeUnavailable' : 'purchaseInvalid',
    `App Store verification failed with ${VerificationStatus[error.status]}`,
  );
}

export function createAppleVerifier(options: AppleOptions): PurchaseVerifier {
  const { rootCertificates, enableOnlineChecks, bundleId, appAppleId } = options;
  const createVerifier = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId);
  // App Review buys in the sandbox. The library's other environments skip the signature check.
  const production = createVerifier(Environment.PRODUCTION);
  const sandbox = createVerifier(Environment.SANDBOX);

  function decodePayload<Payload>(decode: (verifier: SignedDataVerifier) => Promise<Payload>): Promise<Payload> {
    return decode(production)
      .catch((error: unknown) => {
        // A sandbox notification has no appAppleId, which production reports as an invalid identifier.
        const { INVALID_ENVIRONMENT, INVALID_APP_IDENTIFIER } = VerificationStatus;
        if (hasStatus(error, INVALID_ENVIRONMENT, INVALID_APP_IDENTIFIER)) return decode(sandbox);
        throw error;
      })
      .catch(throwHttpError);
  }

  async function verifyTransaction(signedTransaction: string): Promise<VerifiedPurchase> {
    const transaction = await decodePayload((verifier) => verifier.verifyAndDecodeTransaction(signedTransaction));
    const { transactionId, productId, purchaseDate, revocationDate, expiresDate = Infinity } = transaction;
    if (!transactionId || !productId || !purchaseDate) {
      throw new HttpError('purchaseInvalid', 'transaction lacks transactionId, productId or purchaseDate');
    }
    return {
      transactionId,
      productId,
      clubId: transaction.appAccountToken?.toLowerCase() ?? null,
      purchasedAtMs: purchaseDate,
      state: revocationDate !== undefined || expiresDate < Date.now() ? 'revoked' : 'purchased',
      isSandbox: transaction.environment === Environment.SANDBOX,
    };
  }

  return {
    verifyPurchase: ({ token }) => verifyTransaction(token),
    async readRefundNotification(signedPayload) {
      const { data } = await decodePayload((verifier) => verifier.verifyAndDecodeNotification(signedPayload));
      if (!data?.signedTransactionInfo) return null;
      const { state, transactionId } = await verifyTransaction(data.signedTransactionInfo);
      return state === 'revoked' ? transactionId : null;
    },
  };
}
