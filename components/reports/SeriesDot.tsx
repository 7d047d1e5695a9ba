import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SERIES_COLORS } from '@/constants/charts';
import { RADIUS } from '@/constants/theme';

export function SeriesDot({ seriesIndex }: { seriesIndex: number }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: SERIES_COLORS[seriesIndex] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: RADIUS.pill },
});
