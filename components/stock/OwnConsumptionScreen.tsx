import type { OwnConsumptionEntry } from '@wimpel/domain/stock/ownConsumption';
import { groupBy, orderBy, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { QueryBody } from '@/components/shell/QueryBody';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureCard } from '@/components/ui/FigureCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { Text } from '@/components/ui/Text';
import { useGetUserName } from '@/hooks/festival/useGetUserName';
import { useOwnConsumption } from '@/hooks/stock/useOwnConsumption';
import { useFormatMoney } from '@/hooks/useLanguage';
import { formatQuantities } from '@/utils/formatQuantities';

function sumCostCents(entries: OwnConsumptionEntry[]): number {
  return sumBy(entries, (entry) => entry.costCents);
}

function OwnConsumptionList({ entries }: { entries: OwnConsumptionEntry[] }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const getUserName = useGetUserName();
  if (entries.length === 0)
    return <EmptyState icon="people" title={t('stock.noOwnUse')} message={t('stock.noOwnUseMessage')} />;

  const groups = Object.values(groupBy(entries, (entry) => String(entry.userId)));
  const sections = orderBy(groups, [sumCostCents], ['desc']).map((items) => {
    const userId = items[0]?.userId ?? null;
    return { key: String(userId), title: `${getUserName(userId)} · ${formatMoney(sumCostCents(items))}`, items };
  });

  return (
    <SectionListBody
      sections={sections}
      getKey={(entry) => entry.name}
      renderRow={(entry) => (
        <ListRow
          title={formatQuantities([entry])}
          footnote={
            entry.uncostedQty > 0 && <Badge tone="amber" label={t('stock.uncosted', { count: entry.uncostedQty })} />
          }
          trailing={entry.uncostedQty < entry.qty && <Text variant="strong">{formatMoney(entry.costCents)}</Text>}
        />
      )}
      header={
        <FigureCard
          label={t('stock.atCost')}
          value={formatMoney(sumCostCents(entries))}
          details={[
            { label: t('stock.portions'), value: String(sumBy(entries, (entry) => entry.qty)) },
            { label: t('stock.people'), value: String(sections.length) },
          ]}
        />
      }
    />
  );
}

export function OwnConsumptionScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FestivalScreen title={t('ordering.ownUse')} subtitle={t('stock.ownUseByAuthor')}>
      <QueryBody query={useOwnConsumption()}>{(entries) => <OwnConsumptionList entries={entries} />}</QueryBody>
    </FestivalScreen>
  );
}
