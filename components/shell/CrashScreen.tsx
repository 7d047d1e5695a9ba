import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorState } from '@/components/ui/ErrorState';
import { AppearanceProvider } from '@/contexts/AppearanceProvider';
import { createStyles } from '@/contexts/ThemeContext';

interface CrashScreenProps {
  error: unknown;
  retry: () => void;
}

function CrashContent({ error, retry }: CrashScreenProps): ReactElement {
  return (
    <View style={useStyles().screen}>
      <ErrorState error={error} onRetry={retry} />
    </View>
  );
}

/** Shown outside the app's providers, when storage cannot be read or rendering fails. */
export function CrashScreen(props: CrashScreenProps): ReactElement {
  return (
    <AppearanceProvider>
      <CrashContent {...props} />
    </AppearanceProvider>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
