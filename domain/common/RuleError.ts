export type RuleErrorCode =
  | 'amountTooLarge'
  | 'alreadyCorrected'
  | 'alreadyReversed'
  | 'festivalClosed'
  | 'fiscalNotReady'
  | 'forbidden'
  | 'freeLimitReached'
  | 'guestOrderUnknown'
  | 'insecureAddress'
  | 'insufficientCash'
  | 'invalidAddress'
  | 'invalidInput'
  | 'invalidJoinCode'
  | 'lineNotOpen'
  | 'linePaid'
  | 'moduleDisabled'
  | 'noteTooLong'
  | 'payloadTooLarge'
  | 'quantityTooLarge'
  | 'shiftAlreadyOpen'
  | 'shiftNotOpen'
  | 'tooManyLines'
  | 'tooManyReceiptLines'
  | 'voucherInactive'
  | 'voucherUnknown'
  | 'voucherUsedUp';

/** An action that a business rule forbids. The app translates `code`; `message` is for logs. */
export class RuleError extends Error {
  constructor(
    readonly code: RuleErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'RuleError';
  }
}
