import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { IconSetContext } from '@/components/ui/IconSetContext';
import { ThemeContextProvider } from '@/contexts/ThemeContext';
import { SVG_ICON_SET } from '../icons/svgIconSet';
import { createCommonI18n } from '../locales/createCommonI18n';
import { useGuestStore } from '../stores/guestStore';
import { GuestRouter } from './GuestRouter';

const DEFAULT_FONT_SIZE = 16;
const browserTextScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

// A phone can report a festival Wi-Fi without internet as offline, although the node answers.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

export function GuestApp(): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const language = useGuestStore((state) => state.language);
  const i18n = useMemo(() => createCommonI18n(language), [language]);

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return (
    <QueryClientProvider client={queryClient}>
      <I18nextProvider i18n={i18n}>
        <ThemeContextProvider isDark={isDark} appTextScale={browserTextScale}>
          <IconSetContext value={SVG_ICON_SET}>
            <GuestRouter />
          </IconSetContext>
        </ThemeContextProvider>
      </I18nextProvider>
    </QueryClientProvider>
  );
}
