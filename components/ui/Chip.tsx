import type { ReactElement } from 'react';
import { BRAND, RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several, `button` for an action. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  /** Shares the row's free space with its neighbours. */
  grows?: boolean;
  isCompact?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  grows,
  isCompact,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={SPACING.xs}
      onPress={() => onPress()}
      style={[styles.chip, grows && styles.growing, isCompact && styles.compact, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="label" weight="semibold" color={color} maxScale={1.5} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: 40,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  growing: { flexGrow: 1, minWidth: 40, justifyContent: 'center', paddingHorizontal: SPACING.xs },
  compact: { gap: 2, paddingHorizontal: SPACING.sm },
  selected: { borderColor: BRAND.primary, backgroundColor: BRAND.primary },
  label: { flexShrink: 1 },
}));
