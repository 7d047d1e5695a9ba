import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { getForegroundColor, Text, type ForegroundColor } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'confirm' | 'danger' | 'secondary' | 'destructive' | 'plain';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  maxScale?: number;
  style?: StyleProp<ViewStyle>;
}

const COLOR_BY_VARIANT: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onPrimary',
  confirm: 'onPrimary',
  danger: 'onPrimary',
  secondary: 'blue',
  destructive: 'red',
  plain: 'blue',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled,
  isLoading,
  maxScale,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = COLOR_BY_VARIANT[variant];
  const isFilled = variant === 'primary' || variant === 'confirm' || variant === 'danger';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, !isFilled && styles[variant], style]}
    >
      {isFilled && <Gradient variant={variant} style={StyleSheet.absoluteFill} />}
      {isLoading ? (
        <ActivityIndicator aria-hidden color={getForegroundColor(colors, color)} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="button" color={color} align="center" maxScale={maxScale} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  secondary: { backgroundColor: colors.tones.blue.tint },
  destructive: { backgroundColor: colors.tones.red.tint },
  plain: {},
  label: { flexShrink: 1 },
}));
