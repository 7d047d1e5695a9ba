import { languageSchema } from '@wimpel/domain/accounts/authSchemas';
import { useLocales } from 'expo-localization';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { createI18n } from '@/locales/i18n';
import { DEFAULT_PREFERENCES, type Preferences } from '@/stores/preferencesStore';
import { ThemeContextProvider } from './ThemeContext';

interface AppearanceProviderProps {
  preferences?: Preferences;
  children: ReactNode;
}

/** Provides language and theme: the device's, unless the preferences name others. */
export function AppearanceProvider({
  preferences = DEFAULT_PREFERENCES,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemTheme = useColorScheme();
  const [systemLanguage = 'en'] = useLocales().flatMap(
    (locale) => languageSchema.safeParse(locale.languageCode).data ?? [],
  );
  const language = preferences.language === 'system' ? systemLanguage : preferences.language;
  const theme = preferences.theme === 'system' ? systemTheme : preferences.theme;
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContextProvider isDark={theme === 'dark'} appTextScale={preferences.textScale}>
        {children}
      </ThemeContextProvider>
    </I18nextProvider>
  );
}
