import type { TFunction } from 'i18next';
import type { NoticeTone } from '@/components/ui/Notice';

/** `differenceCents` is counted minus expected. */
export function describeDifference(
  differenceCents: number,
  t: TFunction,
  formatMoney: (cents: number) => string,
): { tone: NoticeTone; label: string } {
  if (differenceCents === 0) return { tone: 'green', label: t('cash.noDifference') };
  const amount = formatMoney(Math.abs(differenceCents));
  return differenceCents < 0
    ? { tone: 'red', label: t('payment.short', { amount }) }
    : { tone: 'amber', label: t('cash.over', { amount }) };
}
