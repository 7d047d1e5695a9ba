import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ArticleIcon } from '@wimpel/domain/menu/menuSettings';
import { createContext, type ComponentType } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface GlyphProps<Name> {
  name: Name;
  size: number;
  color: string;
}

export interface IconSet {
  InterfaceGlyph: ComponentType<GlyphProps<IconName>>;
  FoodGlyph: ComponentType<GlyphProps<ArticleIcon>>;
}

/** The app draws icons from fonts. The guest page provides SVG instead, because the fonts exceed its size budget. */
export const IconSetContext = createContext<IconSet>({ InterfaceGlyph: () => null, FoodGlyph: () => null });
