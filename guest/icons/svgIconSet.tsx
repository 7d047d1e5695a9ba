import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';
import type { GlyphProps, IconSet } from '@/components/ui/IconSetContext';
import { FOOD_ICONS } from './foodIcons';
import { INTERFACE_ICONS, type SvgIcon } from './interfaceIcons';

/** Positioned like every view, so that a button's gradient does not cover it. */
const GLYPH_STYLE = { position: 'relative', flexShrink: 0 } as const;

function renderGlyph(icon: SvgIcon | undefined, { name, size, color }: GlyphProps<string>): ReactElement {
  if (!icon) throw new Error(`guest/icons has no icon named ${name}`);
  const xml = `<svg viewBox="0 0 ${icon.width} ${icon.height}">${icon.body}</svg>`;
  return <SvgXml aria-hidden xml={xml} width={size} height={size} color={color} style={GLYPH_STYLE} />;
}

export const SVG_ICON_SET: IconSet = {
  InterfaceGlyph: (props) => renderGlyph(INTERFACE_ICONS[props.name], props),
  FoodGlyph: (props) => renderGlyph(FOOD_ICONS[props.name], props),
};
