import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BRAND, RADIUS } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
  variant?: 'primary' | 'confirm';
}

/** Only the drawing. The row around it carries the role and the state. */
export function CheckMark({ isChecked, variant = 'primary' }: CheckMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && { borderColor: BRAND[variant], backgroundColor: BRAND[variant] }]}>
      {isChecked && <Icon name="checkmark" size={17} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    width: 25,
    height: 25,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.muted,
    borderRadius: RADIUS.pill,
  },
}));
