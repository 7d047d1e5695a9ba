import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BAR_MAX_SCALE, SPACING, TOUCH_TARGET, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  onPress: () => void;
}

/** A full-width strip below the header that leads to its details. */
export function Banner({ icon, tone, title, message, onPress }: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-live="polite"
      onPress={() => onPress()}
      style={[styles.banner, { backgroundColor: colors.tones[tone].tint }]}
    >
      <Icon name={icon} color={tone} />
      <Column fills gap="none">
        <Text variant="label" weight="semibold" color={tone} maxScale={BAR_MAX_SCALE}>
          {title}
        </Text>
        <Text variant="caption" color={tone} maxScale={1.1}>
          {message}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
});
