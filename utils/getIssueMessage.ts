import type { Language } from '@wimpel/domain/accounts/authSchemas';
import { formatMoney } from '@wimpel/domain/formatting/formatMoney';
import type { TFunction } from 'i18next';
import type { z } from 'zod';
import type { validation } from '@/locales/en/validation';

/** Translates a zod issue. A custom issue names its message in `params.reason`. */
export function getIssueMessage(issue: z.core.$ZodRawIssue, t: TFunction, language: Language): string {
  const isAmount = String(issue.path?.at(-1)).endsWith('Cents');
  const formatBound = (bound: number | bigint): string =>
    isAmount ? formatMoney(Number(bound), language) : String(bound);

  switch (issue.code) {
    case 'too_small':
      if (issue.origin !== 'string') return t('validation.tooSmall', { min: formatBound(issue.minimum) });
      return issue.input === '' ? t('validation.required') : t('validation.tooShort', { min: Number(issue.minimum) });
    case 'too_big':
      if (issue.origin !== 'string') return t('validation.tooLarge', { max: formatBound(issue.maximum) });
      return t('validation.tooLong', { max: Number(issue.maximum) });
    case 'invalid_format':
      return t(issue.format === 'email' ? 'validation.invalidEmail' : 'validation.invalid');
    case 'invalid_value':
      return t('validation.choose');
    case 'custom':
      return t(`validation.${(issue.params?.reason ?? 'invalid') as keyof typeof validation}`, issue.params ?? {});
    default:
      return t('validation.invalid');
  }
}
