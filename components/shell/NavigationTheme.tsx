import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { BRAND } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** Applies the palette to the navigators, the status bar and the window behind the app. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const { page, card, text, border, tones } = colors;
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: { background: page, card, text, border, primary: tones.blue.text, notification: BRAND.primary },
    };
  }, [colors, isDark]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
