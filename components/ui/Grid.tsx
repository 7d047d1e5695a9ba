import { FlashList } from '@shopify/flash-list';
import { chunk, range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Column, Row } from './Layout';
import { useBottomInset } from './useBottomInset';

interface GridProps<Item> {
  items: Item[];
  /** At 100% text size. Larger text gives fewer columns. */
  minColumnWidth: number;
  gap?: 'sm' | 'md';
  renderItem: (item: Item, columnCount: number) => ReactElement;
  header?: ReactElement;
}

/** A virtualized grid whose cells are as tall as their row. Cells are recycled, so they must hold no state. */
export function Grid<Item>({ items, minColumnWidth, gap = 'sm', renderItem, header }: GridProps<Item>): ReactElement {
  const { fontScale } = useTheme();
  const bottomInset = useBottomInset();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const availableWidth = width - 2 * SPACING.gutter + SPACING[gap];
  const columnCount = Math.max(
    1,
    Math.floor(availableWidth / (minColumnWidth * Math.min(fontScale, 2) + SPACING[gap])),
  );

  return (
    // A hidden screen reports a width of 0, which must not rearrange the grid.
    <View style={styles.grid} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <FlashList
        data={chunk(items, columnCount)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingTop: SPACING.xs, paddingBottom: SPACING.xs + bottomInset }}
        renderItem={({ item: rowItems }) => (
          <Row gap={gap} align="stretch" style={{ paddingHorizontal: SPACING.gutter, paddingBottom: SPACING[gap] }}>
            {range(columnCount).map((columnIndex) => {
              const item = rowItems[columnIndex];
              return (
                <Column key={columnIndex} fills>
                  {item !== undefined && renderItem(item, columnCount)}
                </Column>
              );
            })}
          </Row>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
});
