import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';

interface ChipScrollerProps {
  /** Extends over the parent's gutter, so that chips scroll to the screen's edge. */
  bleeds?: boolean;
  children: ReactNode;
}

/** One horizontally scrolling row of chips. */
export function ChipScroller({ bleeds, children }: ChipScrollerProps): ReactElement {
  return (
    <View style={bleeds && styles.bleed}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -SPACING.gutter },
  content: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
});
