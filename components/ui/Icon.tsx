import { use, type ReactElement } from 'react';
import { useTheme } from '@/contexts/ThemeContext';
import { IconSetContext, type IconName } from './IconSetContext';
import { getForegroundColor, type ForegroundColor } from './Text';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const { InterfaceGlyph } = use(IconSetContext);
  return <InterfaceGlyph name={name} size={size} color={getForegroundColor(colors, color)} />;
}
