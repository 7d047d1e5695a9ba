import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Tile } from './Tile';

interface ActionTileProps {
  label: string;
  icon: IconName;
  /** Draws the icon in a tinted circle. */
  tone?: Tone;
  onPress: () => void;
}

const MIN_TILE_WIDTH = 88;

/** An icon above a label. The tiles in a wrapping `Row` share its width. */
export function ActionTile({ label, icon, tone, onPress }: ActionTileProps): ReactElement {
  const { fontScale } = useTheme();
  return (
    <Tile aria-label={label} onPress={() => onPress()} style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      {tone ? <IconCircle icon={icon} tone={tone} /> : <Icon name={icon} size={24} color="blue" />}
      <Text variant="caption" weight="semibold" align="center">
        {label}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 6, paddingHorizontal: 2, paddingVertical: SPACING.md },
});
