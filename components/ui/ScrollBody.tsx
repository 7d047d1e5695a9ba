import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { BottomBar } from './BottomBar';
import { useBottomInset } from './useBottomInset';

interface ScrollBodyProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** The main action. It stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen's scrolling content. It keeps the focused field clear of the keyboard and the footer. */
export function ScrollBody({ footer, refreshControl, children }: ScrollBodyProps): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.body}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 2 * SPACING.section}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        <View style={[styles.content, { paddingBottom: SPACING.gutter + (footer ? 0 : bottomInset) }]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: Math.max(0, bottomInset - SPACING.md) }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <BottomBar>{footer}</BottomBar>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
});
