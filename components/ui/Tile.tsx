import type { ReactElement } from 'react';
import { BRAND, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { Touchable, type TouchableProps } from './Touchable';

interface TileProps extends TouchableProps {
  isSelected?: boolean;
}

/** A pressable card in a grid. Selecting it does not change its size. */
export function Tile({ isSelected, style, ...props }: TileProps): ReactElement {
  const styles = useStyles();
  return <Touchable style={[styles.tile, isSelected && styles.selected, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    padding: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  selected: { borderColor: BRAND.primary, backgroundColor: colors.tones.blue.tint },
}));
