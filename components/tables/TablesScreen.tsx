import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyMenu } from '@/components/ordering/EmptyMenu';
import { TabScreen } from '@/components/shell/TabScreen';
import { BottomBar } from '@/components/ui/BottomBar';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { SidePanel } from '@/components/ui/SidePanel';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useCounterSale } from '@/hooks/tables/useCounterSale';
import { useLayout } from '@/hooks/useLayout';
import { ActiveCounterSale } from './ActiveCounterSale';
import { CounterSaleSheet } from './CounterSaleSheet';
import { OpenTables } from './OpenTables';
import { TableActions } from './TableActions';
import { TableDisplay } from './TableDisplay';
import { TableNumberPad } from './TableNumberPad';

function TableEntry(): ReactElement {
  const styles = useStyles();
  const { isWide, isShort, isTablet } = useLayout();
  const [tableNo, setTableNo] = useState(0);
  const [showsAll, setShowsAll] = useState(false);
  useFocusEffect(useCallback(() => setTableNo(0), []));

  const openTablesProps = { selectedTableNo: tableNo, onSelect: setTableNo, showsAll, onShowsAllChange: setShowsAll };
  const openTables = <OpenTables {...openTablesProps} />;
  const display = <TableDisplay tableNo={tableNo} />;
  const numberPad = <TableNumberPad onChange={setTableNo} keyHeight={isShort && !isTablet ? undefined : 56} />;
  const actions = <TableActions tableNo={tableNo} />;

  if (isTablet) {
    return (
      <Row fills gap="none" align="stretch">
        {openTables}
        <SidePanel>
          <Column fills justify="flex-end" style={styles.entry}>
            {display}
            {numberPad}
            {actions}
          </Column>
        </SidePanel>
      </Row>
    );
  }
  if (isWide) {
    return (
      <Row fills gap="none" align="stretch">
        {openTables}
        <ScrollView style={styles.landscapePanel}>
          <Row gap="gutter" align="stretch" style={styles.entry}>
            <Column fills>{numberPad}</Column>
            <Column fills justify="space-between">
              {display}
              {actions}
            </Column>
          </Row>
        </ScrollView>
      </Row>
    );
  }
  if (isShort) {
    return (
      <>
        <OpenTables
          {...openTablesProps}
          leadingContent={
            <Column style={styles.scrollingEntry}>
              {display}
              {numberPad}
            </Column>
          }
        />
        <BottomBar>{actions}</BottomBar>
      </>
    );
  }
  return (
    <>
      {openTables}
      <BottomBar isPanel>
        {display}
        {numberPad}
        {actions}
      </BottomBar>
    </>
  );
}

export function TablesScreen(): ReactElement {
  const { t } = useTranslation();
  const isEmpty = useFestivalView((view) => view.menu.items.length === 0 && view.orders.length === 0);
  const counterSale = useCounterSale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const content = counterSale ? <ActiveCounterSale tableNo={counterSale.tableNo} /> : <TableEntry />;

  return (
    <TabScreen
      title={t('tables.title')}
      actions={
        !isEmpty &&
        !counterSale && (
          <IconButton icon="storefront-outline" label={t('tables.counterSale')} onPress={() => setIsSheetOpen(true)} />
        )
      }
    >
      {isEmpty ? <EmptyMenu /> : content}
      {isSheetOpen && <CounterSaleSheet onClose={() => setIsSheetOpen(false)} />}
    </TabScreen>
  );
}

const useStyles = createStyles((colors) => ({
  entry: { padding: SPACING.gutter },
  landscapePanel: { flexGrow: 0, width: '66%', backgroundColor: colors.card },
  scrollingEntry: {
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.card,
  },
}));
