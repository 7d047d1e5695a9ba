import { calculateDueCents } from '@wimpel/domain/orders/tables';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import type { TableProps } from '@/components/tables/TableRoute';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useTableLines } from '@/hooks/tables/useTableLines';
import { useFormatMoney } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import { CartPanel } from './CartPanel';
import { MenuBrowser } from './MenuBrowser';

export function OrderScreen({ tableNo }: TableProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { isWide } = useLayout();
  const isClosed = useFestival().status === 'closed';
  const dueCents = calculateDueCents(useTableLines(tableNo));
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;

  const actions = (
    <>
      <IconButton
        icon={isSearching ? 'close' : 'search'}
        label={t(isSearching ? 'ordering.closeSearch' : 'ordering.search')}
        onPress={() => setQuery(isSearching ? null : '')}
      />
      <IconButton
        icon="receipt-outline"
        label={t('tables.bill')}
        onPress={() => router.dismissTo(`/table/${tableNo}/bill`)}
      />
    </>
  );

  return (
    <FestivalScreen
      title={t('common.table', { tableNo })}
      subtitle={dueCents > 0 ? t('tables.amountOpen', { amount: formatMoney(dueCents) }) : t('tables.nothingOpen')}
      actions={actions}
    >
      {isClosed ? (
        <EmptyState icon="flag" tone="gray" title={t('ordering.festivalClosed')} message={t('errors.festivalClosed')} />
      ) : (
        <Column fills gap="none" style={{ flexDirection: isWide ? 'row' : 'column' }}>
          <MenuBrowser tableNo={tableNo} query={query} onQueryChange={setQuery} />
          <CartPanel tableNo={tableNo} />
        </Column>
      )}
    </FestivalScreen>
  );
}
