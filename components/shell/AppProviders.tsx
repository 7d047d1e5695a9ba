import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SheetHost } from '@/components/ui/SheetHost';
import { AppearanceProvider } from '@/contexts/AppearanceProvider';
import { QueryProvider } from '@/contexts/QueryProvider';
import { usePreferences } from '@/hooks/usePreferences';
import { NavigationTheme } from './NavigationTheme';
import { ToastHost } from './ToastHost';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const [preferences] = usePreferences();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryProvider>
          <AppearanceProvider preferences={preferences}>
            <NavigationTheme>
              <ToastHost>
                <SheetHost>{children}</SheetHost>
              </ToastHost>
            </NavigationTheme>
          </AppearanceProvider>
        </QueryProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
