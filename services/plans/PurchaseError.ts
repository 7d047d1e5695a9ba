/** A purchase failed before it reached the cloud node. The app translates `code`. */
export class PurchaseError extends Error {
  override name = 'PurchaseError';

  constructor(
    readonly code: 'pairingRequired' | 'purchaseFailed' | 'storeUnavailable',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
