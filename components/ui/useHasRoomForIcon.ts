import { BAR_MAX_SCALE } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** False at large text sizes, where a row's title needs the width of its decorative icon. */
export function useHasRoomForIcon(): boolean {
  return useTheme().fontScale <= BAR_MAX_SCALE;
}
