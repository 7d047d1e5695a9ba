import { useWindowDimensions } from 'react-native';
import { BAR_MAX_SCALE } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const MIN_REGULAR_WIDTH = 360;
const MIN_WIDE_WIDTH = 560;
const MIN_TALL_HEIGHT = 660;
const MIN_TABLET_SIDE = 600;

interface Layout {
  /** At this text size, a header has room only for a short title and icons. */
  isNarrow: boolean;
  /** Two columns fit side by side: a phone in landscape, or a tablet. */
  isWide: boolean;
  /** At this text size, a panel at the bottom would leave no room for the list above it. */
  isShort: boolean;
  isTablet: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const { fontScale } = useTheme();
  return {
    isNarrow: width < MIN_REGULAR_WIDTH * Math.min(fontScale, BAR_MAX_SCALE),
    isWide: width >= MIN_WIDE_WIDTH,
    isShort: height < MIN_TALL_HEIGHT * fontScale,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
  };
}
