import { API_ERROR_STATUS, type ApiErrorCode } from '@wimpel/domain/common/apiErrors';

/** A refusal that is sent to the client as an `ApiErrorBody`. */
export class HttpError extends Error {
  override name = 'HttpError';
  readonly statusCode: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
    this.statusCode = API_ERROR_STATUS[code];
  }
}
