import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ArticleIcon } from '@wimpel/domain/menu/menuSettings';
import type { ReactElement } from 'react';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { TintedCircle } from './TintedCircle';

interface FoodIconProps {
  icon: ArticleIcon;
  tone: Tone;
  size?: number;
}

export function FoodIcon({ icon, tone, size = 40 }: FoodIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TintedCircle tone={tone} size={size}>
      <MaterialCommunityIcons aria-hidden name={icon} color={colors.tones[tone].text} size={size * 0.56} />
    </TintedCircle>
  );
}
