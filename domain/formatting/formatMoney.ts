import type { Language } from '../accounts/authSchemas';

const SEPARATORS: Record<Language, { group: string; decimal: string }> = {
  de: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
};

export interface MoneyFormat {
  /** Omits the decimals of whole euros, as on a banknote. */
  isCompact?: boolean;
  /** Prefixes positive amounts with a plus sign. */
  isSigned?: boolean;
}

export function formatInteger(value: number, language: Language): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, SEPARATORS[language].group);
}

/** Formats cents as `1.234,50 €` or `€1,234.50`. `Intl` differs between Hermes on iOS and Android. */
export function formatMoney(cents: number, language: Language, { isCompact, isSigned }: MoneyFormat = {}): string {
  const euros = formatInteger(Math.floor(Math.abs(cents) / 100), language);
  const decimals = String(Math.abs(cents) % 100).padStart(2, '0');
  const digits = isCompact && decimals === '00' ? euros : `${euros}${SEPARATORS[language].decimal}${decimals}`;
  const positiveSign = isSigned && cents > 0 ? '+' : '';
  const sign = cents < 0 ? '−' : positiveSign;
  return language === 'de' ? `${sign}${digits}\u00a0€` : `${sign}€${digits}`;
}

/** Formats cents without grouping or currency, as in a text field: `1234,50`. */
export function formatPlainAmount(cents: number, language: Language): string {
  return (cents / 100).toFixed(2).replace('.', SEPARATORS[language].decimal);
}
