import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import {
  BRAND,
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type FontWeight,
  type Palette,
  type TextVariant,
  type Tone,
} from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export type ForegroundColor = Tone | 'text' | 'muted' | 'onPrimary';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Limits how far the text size settings enlarge this text. */
  maxScale?: number;
}

interface ScaledFont {
  fontSize: number;
  maxFontSizeMultiplier: number;
}

export function getForegroundColor(colors: Palette, color: ForegroundColor): string {
  if (color === 'onPrimary') return BRAND.onPrimary;
  return color === 'text' || color === 'muted' ? colors[color] : colors.tones[color].text;
}

/** Applies the app's text size, and lets the system's text size use what remains of `maxScale`. */
export function useScaledFont(size: number, maxScale: number): ScaledFont {
  const appScale = Math.min(useTheme().appTextScale, maxScale);
  return { fontSize: size * appScale, maxFontSizeMultiplier: maxScale / appScale };
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  maxScale = Infinity,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const token = TEXT_VARIANTS[variant];
  const { fontSize, maxFontSizeMultiplier } = useScaledFont(token.size, Math.min(token.maxScale, maxScale));
  const isLarge = token.size >= TEXT_VARIANTS.amount.size;
  const textStyle: TextStyle = {
    color: getForegroundColor(colors, color),
    fontFamily: FONT_FAMILIES[weight ?? token.weight],
    fontSize,
    fontVariant: isLarge ? ['tabular-nums'] : undefined,
    letterSpacing: isLarge ? fontSize * -0.025 : undefined,
    lineHeight: Math.round(fontSize * (isLarge ? 1.2 : 1.3)),
    textAlign: align,
    // A long word breaks rather than widening its row.
    minWidth: 0,
    maxWidth: '100%',
  };
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[textStyle, style]}
      {...props}
    />
  );
}
