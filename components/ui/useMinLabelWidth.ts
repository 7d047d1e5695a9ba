import { useTheme } from '@/contexts/ThemeContext';

/** Of the `strong` text variant. */
const AVERAGE_CHARACTER_WIDTH = 8.8;
const MIN_LABEL_WIDTH = 100;

export function getLongestWordLength(text: string): number {
  return Math.max(...text.split(' ').map((word) => word.length));
}

/** Estimates the width that a row must leave its `label`, so that no word breaks. */
export function useMinLabelWidth(label: string): number {
  return Math.max(MIN_LABEL_WIDTH, getLongestWordLength(label) * AVERAGE_CHARACTER_WIDTH) * useTheme().fontScale;
}
