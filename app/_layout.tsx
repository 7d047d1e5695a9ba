import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppProviders } from '@/components/shell/AppProviders';
import { useSession } from '@/hooks/useSession';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout(): ReactElement {
  const { account, festivalId } = useSession();
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={account !== null && festivalId !== null}>
          <Stack.Screen name="(festival)" />
        </Stack.Protected>
        <Stack.Protected guard={account !== null && festivalId === null}>
          <Stack.Screen name="festivals" />
        </Stack.Protected>
        <Stack.Protected guard={account === null}>
          <Stack.Screen name="auth" />
        </Stack.Protected>
        <Stack.Protected guard={account !== null}>
          <Stack.Screen name="account" />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}
