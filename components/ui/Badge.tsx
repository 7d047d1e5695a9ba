import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  isLarge?: boolean;
  maxScale?: number;
}

export function Badge({ label, tone, icon, isLarge, maxScale }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors.tones[tone].tint }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text
        variant={isLarge ? 'label' : 'badge'}
        weight="semibold"
        color={tone}
        maxScale={maxScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.button },
  label: { flexShrink: 1 },
});
