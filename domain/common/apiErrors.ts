/** The HTTP status of each error code that the API returns. */
export const API_ERROR_STATUS = {
  invalidInput: 400,
  invalidJoinCode: 400,
  invalidResetCode: 400,
  invalidPairingCode: 400,
  invalidCredentials: 401,
  unauthorized: 401,
  forbidden: 403,
  moduleDisabled: 403,
  wrongPassword: 403,
  nodeUnpaired: 403,
  orderingClosed: 403,
  notFound: 404,
  menuChanged: 409,
  emailTaken: 409,
  credentialRequired: 409,
  lastAdmin: 409,
  editConflict: 409,
  voucherCodeTaken: 409,
  fiscalMandatory: 409,
  fiscalNotReady: 409,
  receiptsUnsigned: 409,
  shiftsOpen: 409,
  taxDetailsMissing: 409,
  datevIncomplete: 409,
  nodeHasClub: 409,
  clubExists: 409,
  entitlementUsed: 409,
  annualLimitReached: 409,
  upgradeUnavailable: 409,
  purchasePending: 409,
  unknownCursor: 410,
  payloadTooLarge: 413,
  wrongNode: 421,
  purchaseInvalid: 422,
  purchaseForeign: 422,
  purchaseRevoked: 422,
  addressNotAllowed: 422,
  fiscalAddressNotAllowed: 422,
  fiscalUnreachable: 422,
  fiscalRefused: 422,
  tooManyArticles: 422,
  tooManyVouchers: 422,
  tooManyIngredients: 422,
  tooManyPrinters: 422,
  rateLimited: 429,
  internal: 500,
  mailUnavailable: 501,
  notReplicated: 503,
  storeUnavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

export interface ApiErrorBody {
  code: ApiErrorCode;
  message: string;
  /** Dotted path of the request field that caused the error. */
  field?: string;
}
