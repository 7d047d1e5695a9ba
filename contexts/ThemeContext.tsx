import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@/constants/theme';

export interface Theme {
  colors: Palette;
  isDark: boolean;
  /** The text size chosen in the app. */
  appTextScale: number;
  /** `appTextScale` times the system's text size. */
  fontScale: number;
}

interface ThemeContextProviderProps {
  isDark: boolean;
  appTextScale: number;
  children: ReactNode;
}

const ThemeContext = createContext<Theme>({ colors: LIGHT_PALETTE, isDark: false, appTextScale: 1, fontScale: 1 });

export function ThemeContextProvider({ isDark, appTextScale, children }: ThemeContextProviderProps): ReactElement {
  const fontScale = useWindowDimensions().fontScale * appTextScale;
  const theme = useMemo(
    () => ({ colors: isDark ? DARK_PALETTE : LIGHT_PALETTE, isDark, appTextScale, fontScale }),
    [isDark, appTextScale, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Creates a style sheet per palette and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(build(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(build(DARK_PALETTE));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
