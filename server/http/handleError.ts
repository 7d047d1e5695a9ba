import type { ApiErrorBody } from '@wimpel/domain/common/apiErrors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './HttpError';

function toHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new HttpError('invalidInput', `${field}: ${issue.message}`, field);
  }
  if (error.statusCode === 413) {
    return new HttpError('payloadTooLarge', `request body exceeds ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.statusCode === 429) return new HttpError('rateLimited', error.message);
  if (error.statusCode && error.statusCode < 500) return new HttpError('invalidInput', error.message);

  // Only the stack is logged, because the other properties of a database error can quote row values.
  request.log.error({ stack: error.stack }, 'request failed');
  return new HttpError('internal', 'internal server error');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { statusCode, code, message, field } = error instanceof HttpError ? error : toHttpError(error, request);
  return reply.status(statusCode).send({ code, message, field } satisfies ApiErrorBody);
}
