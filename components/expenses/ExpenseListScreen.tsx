import { costGroupSchema, type CostGroup, type Expense } from '@wimpel/domain/expenses/expense';
import { formatDate } from '@wimpel/domain/formatting/formatDates';
import { orderBy, sumBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureCard } from '@/components/ui/FigureCard';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useExpenses } from '@/hooks/expenses/useExpenses';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useFormatMoney, useLanguage } from '@/hooks/useLanguage';
import { ExpenseSheet } from './ExpenseSheet';

const APPEARANCE_BY_GROUP: Record<CostGroup, { icon: IconName; tone: Tone }> = {
  goods: { icon: 'cart', tone: 'amber' },
  equipment: { icon: 'construct', tone: 'sky' },
  entertainment: { icon: 'musical-notes', tone: 'violet' },
  fees: { icon: 'document-text', tone: 'blue' },
  utilities: { icon: 'flash', tone: 'amber' },
  staff: { icon: 'people', tone: 'green' },
  advertising: { icon: 'megaphone', tone: 'red' },
  other: { icon: 'ellipsis-horizontal', tone: 'gray' },
};

export function ExpenseListScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatMoney = useFormatMoney();
  const expenses = useExpenses();
  const [sheet, setSheet] = useState<{ expense?: Expense } | null>(null);
  const addAction: ButtonProps = { label: t('expenses.add'), icon: 'add', onPress: () => setSheet({}) };

  const sections = costGroupSchema.options.map((costGroup) => {
    const items = expenses.filter((expense) => expense.costGroup === costGroup);
    const totalCents = sumBy(items, (expense) => expense.amountCents);
    const name = t(`expenses.costGroups.${costGroup}`);
    return { key: costGroup, name, title: `${name} · ${formatMoney(totalCents)}`, items, totalCents };
  });
  const sortedSections = orderBy(sections, ['totalCents'], ['desc']);

  return (
    <FestivalScreen title={t('expenses.title')} subtitle={useFestival().name}>
      {expenses.length === 0 ? (
        <EmptyState
          icon="wallet"
          title={t('expenses.emptyTitle')}
          message={t('expenses.emptyMessage')}
          action={addAction}
        />
      ) : (
        <SectionListBody
          sections={sortedSections}
          getKey={(expense) => expense.id}
          renderRow={(expense) => (
            <ListRow
              title={expense.label}
              subtitle={formatDate(expense.date, language)}
              leading={<IconCircle {...APPEARANCE_BY_GROUP[expense.costGroup]} />}
              trailing={<Text variant="strong">{formatMoney(expense.amountCents)}</Text>}
              onPress={() => setSheet({ expense })}
            />
          )}
          header={
            <FigureCard
              label={t('expenses.total')}
              value={formatMoney(sumBy(sections, (section) => section.totalCents))}
              details={[
                { label: t('expenses.entries'), value: String(expenses.length) },
                { label: t('expenses.largestGroup'), value: sortedSections[0]?.name ?? '' },
              ]}
            />
          }
          footer={<Button {...addAction} />}
        />
      )}
      {sheet && <ExpenseSheet expense={sheet.expense} onClose={() => setSheet(null)} />}
    </FestivalScreen>
  );
}
