import { LIMITS } from '@wimpel/domain/common/limits';
import type { TFunction } from 'i18next';
import { errors } from '@/locales/en/errors';

type ErrorCode = keyof typeof errors;

/** Returns the `code` of one of the app's error classes, or `unexpected`. */
export function getErrorCode(error: unknown): ErrorCode {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return Object.hasOwn(errors, code) ? (code as ErrorCode) : 'unexpected';
}

export function getErrorMessage(error: unknown, t: TFunction): string {
  return t(`errors.${getErrorCode(error)}`, { ...LIMITS });
}
