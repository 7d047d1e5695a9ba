import type { ArticleIcon } from '@wimpel/domain/menu/menuSettings';
import { use, type ReactElement } from 'react';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { IconSetContext } from './IconSetContext';
import { TintedCircle } from './TintedCircle';

interface FoodIconProps {
  icon: ArticleIcon;
  tone: Tone;
  size?: number;
}

export function FoodIcon({ icon, tone, size = 40 }: FoodIconProps): ReactElement {
  const { colors } = useTheme();
  const { FoodGlyph } = use(IconSetContext);
  return (
    <TintedCircle tone={tone} size={size}>
      <FoodGlyph name={icon} color={colors.tones[tone].text} size={size * 0.56} />
    </TintedCircle>
  );
}
