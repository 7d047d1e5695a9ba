import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_CONTENT_WIDTH, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { useBottomInset } from './useBottomInset';

interface BottomBarProps {
  /** Rounds the top corners, for a bar that holds more than buttons. */
  isPanel?: boolean;
  children: ReactNode;
}

/** Holds a screen's main action, clear of the home indicator. */
export function BottomBar({ isPanel, children }: BottomBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, isPanel && styles.panel, { paddingBottom: Math.max(useBottomInset(), SPACING.md) }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { paddingTop: SPACING.md, backgroundColor: colors.card, boxShadow: SHADOWS.bar },
  panel: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
}));
