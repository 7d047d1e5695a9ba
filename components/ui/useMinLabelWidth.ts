import { TEXT_VARIANTS, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** Of semibold text. */
const AVERAGE_CHARACTER_WIDTH_EM = 0.59;
const MIN_LABEL_WIDTH = 100;

export function getLongestWordLength(text: string): number {
  return Math.max(...text.split(' ').map((word) => word.length));
}

/** Estimates the width that a row must leave its `label`, so that no word breaks. */
export function useMinLabelWidth(label: string, variant: TextVariant = 'strong'): number {
  const wordWidth = getLongestWordLength(label) * AVERAGE_CHARACTER_WIDTH_EM * TEXT_VARIANTS[variant].size;
  return Math.max(MIN_LABEL_WIDTH, wordWidth) * useTheme().fontScale;
}
