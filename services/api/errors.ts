import type { ApiErrorBody, ApiErrorCode } from '@wimpel/domain/common/apiErrors';

/** No usable response arrived. The server may or may not have processed the request. */
export class ConnectionError extends Error {
  override name = 'ConnectionError';
  readonly code = 'noConnection';
}

/** The server refused the request. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly field: string | undefined;

  constructor({ code, message, field }: ApiErrorBody) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

export function isApiError(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
