import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TabScreen } from '@/components/shell/TabScreen';
import { SoldOutSuggestion } from '@/components/stock/SoldOutSuggestion';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useBoard } from '@/hooks/counter/useBoard';
import { useBoardAlerts } from '@/hooks/counter/useBoardAlerts';
import { useDeliveries } from '@/hooks/counter/useDeliveries';
import { useLayout } from '@/hooks/useLayout';
import { Board } from './Board';
import { CounterOptions } from './CounterOptions';
import { FilterChips } from './FilterChips';
import { NeededList } from './NeededList';

const SEGMENTS = ['orders', 'needed'] as const;

export function CounterScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const board = useBoard();
  const { actions, lastTick } = useDeliveries();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('orders');
  useBoardAlerts(board);

  const segmentControl = (
    <SegmentedControl
      options={SEGMENTS.map((value) => ({ value, label: t(`counter.${value}`) }))}
      value={segment}
      onChange={setSegment}
    />
  );
  const views = { orders: <Board board={board} actions={actions} />, needed: <NeededList board={board} /> };

  return (
    <TabScreen title={t('counter.title')} subtitle={t('counter.tablesWaiting', { count: board.length })}>
      <Row gap="none" style={styles.toolbar}>
        <Column fills style={!isWide && styles.segments}>
          {isWide ? <FilterChips /> : segmentControl}
        </Column>
        <IconButton
          icon="arrow-undo"
          tone="plain"
          label={t('counter.undo')}
          isDisabled={!lastTick}
          onPress={() => actions.undoDeliveries(lastTick ?? [])}
        />
        <CounterOptions />
      </Row>
      {isWide ? (
        <Row fills gap="none" align="stretch">
          <Column fills>{views.orders}</Column>
          <View style={styles.neededColumn}>{views.needed}</View>
        </Row>
      ) : (
        <>
          <FilterChips />
          {views[segment]}
        </>
      )}
      <SoldOutSuggestion />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, paddingRight: SPACING.sm },
  segments: { paddingLeft: SPACING.gutter, paddingRight: SPACING.xs },
  neededColumn: { width: '28%', minWidth: 270, marginLeft: -SPACING.gutter },
});
