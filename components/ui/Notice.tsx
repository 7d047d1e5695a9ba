import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ICON_BY_TONE = {
  blue: 'information-circle',
  green: 'checkmark-circle',
  amber: 'warning',
  red: 'alert-circle',
} as const satisfies Record<string, IconName>;

export type NoticeTone = keyof typeof ICON_BY_TONE;

interface NoticeProps {
  message: string;
  tone: NoticeTone;
}

export function Notice({ message, tone }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors.tones[tone].tint }]}
    >
      <Icon name={ICON_BY_TONE[tone]} size={20} color={tone} />
      <Text variant="label" color={tone} maxScale={1.6} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.button },
  message: { flex: 1 },
});
