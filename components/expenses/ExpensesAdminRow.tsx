import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { useExpenses } from '@/hooks/expenses/useExpenses';
import { useFormatMoney } from '@/hooks/useLanguage';

export function ExpensesAdminRow(): ReactElement {
  const { t } = useTranslation();
  const expenses = useExpenses();
  const total = useFormatMoney()(sumBy(expenses, (expense) => expense.amountCents));
  const summary =
    expenses.length > 0
      ? `${t('expenses.entryCount', { count: expenses.length })} · ${total}`
      : t('expenses.emptyTitle');
  return <LinkRow title={t('expenses.title')} summary={summary} icon="wallet" tone="red" href="/admin/expenses" />;
}
