export type RuleErrorCode =
  | 'amountTooLarge'
  | 'alreadyReversed'
  | 'festivalClosed'
  | 'forbidden'
  | 'insecureAddress'
  | 'insufficientCash'
  | 'invalidAddress'
  | 'invalidInput'
  | 'lineNotOpen'
  | 'linePaid'
  | 'moduleDisabled'
  | 'noteTooLong'
  | 'payloadTooLarge'
  | 'quantityTooLarge'
  | 'tooManyLines'
  | 'tooManyReceiptLines';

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
