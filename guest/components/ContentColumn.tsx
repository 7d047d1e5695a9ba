import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';

/** Centres its children within the page's gutters. */
export function ContentColumn({ style, ...props }: ViewProps): ReactElement {
  return <Column gap="md" style={[styles.column, style]} {...props} />;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACING.gutter },
});
