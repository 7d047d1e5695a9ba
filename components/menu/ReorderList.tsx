import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { goBack } from '@/components/shell/goBack';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { Text } from '@/components/ui/Text';
import { BAR_MAX_SCALE, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { ReorderRow, type ReorderEntry } from './ReorderRow';

/** Dragging needs every row mounted, so a longer list is virtualized and moved with its buttons. */
const MAX_DRAGGABLE_COUNT = 100;

interface ReorderListProps {
  entries: ReorderEntry[];
  onChange: (entryIds: string[]) => void;
}

export function ReorderList({ entries, onChange }: ReorderListProps): ReactElement {
  const { t } = useTranslation();
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  const isDraggable = entries.length <= MAX_DRAGGABLE_COUNT;
  const doneButton = <Button label={t('common.done')} onPress={goBack} />;

  function moveEntry(entry: ReorderEntry, toIndex: number): void {
    const entryIds = entries.map(({ id }) => id).filter((id) => id !== entry.id);
    entryIds.splice(toIndex, 0, entry.id);
    onChange(entryIds);
    AccessibilityInfo.announceForAccessibility(t('common.countOf', { value: toIndex + 1, max: entries.length }));
  }

  function renderRow(entry: ReorderEntry): ReactElement {
    const index = entries.findIndex(({ id }) => id === entry.id);
    return (
      <ReorderRow
        entry={entry}
        index={index}
        isLast={index === entries.length - 1}
        isDraggable={isDraggable}
        onMove={(toIndex) => moveEntry(entry, toIndex)}
      />
    );
  }

  if (!isDraggable) {
    return (
      <SectionListBody
        sections={[{ key: 'entries', items: entries }]}
        getKey={({ id }) => id}
        renderRow={renderRow}
        footer={doneButton}
      />
    );
  }
  return (
    <>
      <Animated.ScrollView ref={scrollableRef} contentContainerStyle={styles.content}>
        <Text variant="caption" color="muted" maxScale={BAR_MAX_SCALE}>
          {t('menu.reorderHint')}
        </Text>
        <Sortable.Grid
          customHandle
          data={entries}
          rowGap={SPACING.sm}
          activeItemScale={1.03}
          dragActivationDelay={0}
          overDrag="vertical"
          scrollableRef={scrollableRef}
          renderItem={({ item }) => <Card style={styles.row}>{renderRow(item)}</Card>}
          onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && onChange(data.map(({ id }) => id))}
        />
      </Animated.ScrollView>
      <BottomBar>{doneButton}</BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    padding: SPACING.gutter,
  },
  row: { padding: 0, borderRadius: RADIUS.button },
});
