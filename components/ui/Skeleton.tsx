import { range } from 'es-toolkit';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { ListCard } from './Card';
import { Column, Row } from './Layout';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** Pulses its blocks and announces that content is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[useStyles().skeleton, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ height, width, radius = RADIUS.card }: SkeletonBlockProps): ReactElement {
  return <View style={[useStyles().block, { height, width, borderRadius: radius }]} />;
}

/** Has the shape of a `ListCard`. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <ListCard>
      {range(rowCount).map((index) => (
        <Row key={index} gap="md" style={styles.row}>
          <SkeletonBlock height={40} width={40} radius={RADIUS.pill} />
          <Column fills>
            <SkeletonBlock height={12} width="55%" />
            <SkeletonBlock height={10} width="35%" />
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}

const useStyles = createStyles((colors) => ({
  skeleton: { gap: SPACING.md },
  block: { backgroundColor: colors.border },
  row: { minHeight: 56 },
}));
