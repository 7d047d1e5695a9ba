import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { BottomBar } from './BottomBar';
import { ListCardCell } from './Card';
import { Section } from './Section';
import { useBottomInset } from './useBottomInset';

export interface ListSection<Item> {
  key: string;
  title?: string;
  items: Item[];
}

interface SectionListBodyProps<Item> {
  sections: ListSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Scrolls above the first section. */
  header?: ReactNode;
  /** Scrolls below the last section. */
  listEnd?: ReactNode;
  /** The main action. It stays at the bottom. */
  footer?: ReactNode;
  onEndReached?: () => void;
}

/** A screen's virtualized list, drawn as one card per section. */
export function SectionListBody<Item>({
  sections,
  getKey,
  renderRow,
  header,
  listEnd,
  footer,
  onEndReached,
}: SectionListBodyProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const cells = sections.flatMap(({ key, title, items }) =>
    items.map((item, index) => ({
      key: `${key}/${getKey(item)}`,
      title,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  );

  return (
    <View style={styles.body}>
      <FlashList
        data={cells}
        keyExtractor={(cell) => cell.key}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        contentContainerStyle={{ paddingBottom: SPACING.gutter + (footer ? 0 : bottomInset) }}
        ListHeaderComponent={header ? <View style={[styles.column, styles.sectionStart]}>{header}</View> : null}
        ListFooterComponent={listEnd ? <View style={[styles.column, styles.sectionStart]}>{listEnd}</View> : null}
        renderItem={({ item: { title, item, isFirst, isLast } }) => (
          <View style={[styles.column, isFirst && styles.sectionStart]}>
            {isFirst && title ? <Section title={title} /> : null}
            <ListCardCell isFirst={isFirst} isLast={isLast}>
              {renderRow(item)}
            </ListCardCell>
          </View>
        )}
      />
      {footer && <BottomBar>{footer}</BottomBar>}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
  sectionStart: { paddingTop: SPACING.md },
});
