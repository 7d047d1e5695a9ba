import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '@/constants/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fills?: boolean;
}

interface RowProps extends LayoutProps {
  wraps?: boolean;
}

export function Column({ gap = 'sm', align, justify, fills, style, ...props }: LayoutProps): ReactElement {
  const layout = { gap: gap === 'none' ? 0 : SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fills && styles.fill, style]} {...props} />;
}

export function Row({ align = 'center', wraps, style, ...props }: RowProps): ReactElement {
  return <Column align={align} style={[styles.row, wraps && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
