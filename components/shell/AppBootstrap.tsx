import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { FontIconProvider } from '@/components/ui/FontIconProvider';
import { AppContext, type AppLoader } from '@/contexts/AppContext';
import { useLoadedValue } from '@/hooks/useLoadedValue';
import { CrashScreen } from './CrashScreen';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};

interface AppBootstrapProps {
  loadApp: AppLoader;
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts and the device's storage are loaded. */
export function AppBootstrap({ loadApp, children }: AppBootstrapProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { value, error, retry } = useLoadedValue(loadApp);
  const isSettled = Boolean((areFontsLoaded || fontError) && (value ?? error));

  useEffect(() => {
    if (isSettled) void hideAsync();
  }, [isSettled]);

  if (!isSettled) return null;
  return (
    <FontIconProvider>
      {value ? <AppContext value={value}>{children}</AppContext> : <CrashScreen error={error} retry={retry} />}
    </FontIconProvider>
  );
}
