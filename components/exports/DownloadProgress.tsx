import { formatInteger } from '@wimpel/domain/formatting/formatMoney';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { Column } from '@/components/ui/Layout';
import { ProgressTrack } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { BRAND, RADIUS } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';

const SLIDE_ANIMATION = {
  animationName: { from: { left: '0%' }, to: { left: '65%' } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} satisfies CSSAnimationProperties;

/** The node streams the file while it creates it, so the total size is unknown. */
export function DownloadProgress({ receivedBytes }: { receivedBytes: number }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const kilobytes = formatInteger(Math.ceil(receivedBytes / 1000), useLanguage());
  const label = receivedBytes === 0 ? t('taxExports.preparing') : t('taxExports.received', { kilobytes });

  return (
    <Column accessible role="progressbar" aria-label={label} justify="center" style={styles.progress}>
      <ProgressTrack>
        <Animated.View style={[styles.indicator, !isMotionReduced && SLIDE_ANIMATION]} />
      </ProgressTrack>
      <Text variant="label" color="muted" align="center">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // As tall as the button that it replaces.
  progress: { minHeight: 52 },
  indicator: { width: '35%', height: '100%', borderRadius: RADIUS.pill, backgroundColor: BRAND.primary },
});
