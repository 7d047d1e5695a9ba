import type { Language } from '@wimpel/domain/accounts/authSchemas';
import { formatMoney, type MoneyFormat } from '@wimpel/domain/formatting/formatMoney';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useFormatMoney(): (cents: number, format?: MoneyFormat) => string {
  const language = useLanguage();
  return (cents, format) => formatMoney(cents, language, format);
}
