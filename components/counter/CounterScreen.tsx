import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RelayButton } from '@/components/printing/RelayButton';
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
import { usePreferences } from '@/hooks/usePreferences';
import { Board } from './Board';
import { FilterChips } from './FilterChips';
import { NeededList } from './NeededList';

const SEGMENTS = ['orders', 'needed'] as const;

export function CounterScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const board = useBoard();
  const { actions, lastTick } = useDeliveries();
  const [{ isSoundEnabled }, setPreferences] = usePreferences();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('orders');
  useBoardAlerts(board);

  const segmentControl = (
    <SegmentedControl
      options={SEGMENTS.map((value) => ({ value, label: t(`counter.${value}`) }))}
      value={segment}
      onChange={setSegment}
    />
  );
  const filterBar = (
    <Row gap="none" style={!isWide && styles.filterBar}>
      <Column fills>
        <FilterChips />
      </Column>
      <RelayButton />
      <IconButton
        icon="ban"
        tone="plain"
        label={t('counter.soldOutArticles')}
        onPress={() => router.navigate('/sold-out')}
      />
    </Row>
  );
  const views = { orders: <Board board={board} actions={actions} />, needed: <NeededList board={board} /> };

  return (
    <TabScreen title={t('counter.title')} subtitle={t('counter.tablesWaiting', { count: board.length })}>
      <Row gap="none" style={styles.toolbar}>
        <Column fills style={!isWide && styles.segments}>
          {isWide ? filterBar : segmentControl}
        </Column>
        <IconButton
          icon="arrow-undo"
          tone="plain"
          label={t('counter.undo')}
          isDisabled={!lastTick}
          onPress={() => actions.undoDeliveries(lastTick ?? [])}
        />
        <IconButton
          icon={isSoundEnabled ? 'volume-high' : 'volume-mute'}
          tone="plain"
          label={t(isSoundEnabled ? 'counter.mute' : 'counter.unmute')}
          onPress={() => setPreferences({ isSoundEnabled: !isSoundEnabled })}
        />
      </Row>
      {isWide ? (
        <Row fills gap="none" align="stretch">
          <Column fills>{views.orders}</Column>
          <View style={styles.neededColumn}>{views.needed}</View>
        </Row>
      ) : (
        <>
          {filterBar}
          {views[segment]}
        </>
      )}
      <SoldOutSuggestion />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, paddingRight: SPACING.sm },
  filterBar: { paddingRight: SPACING.sm },
  segments: { paddingLeft: SPACING.gutter, paddingRight: SPACING.xs },
  neededColumn: { width: '28%', minWidth: 270, marginLeft: -SPACING.gutter },
});
