import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BRAND, RADIUS } from '@/constants/theme';
import { Touchable } from './Touchable';

interface SwatchProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A round option, such as a colour or an icon, with a ring while it is selected. */
export function Swatch({ label, isSelected, onPress, children }: SwatchProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.ring, isSelected && styles.selected]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
  selected: { borderColor: BRAND.primary },
});
