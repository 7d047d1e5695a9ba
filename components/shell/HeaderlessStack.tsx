import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** Screens draw their own header. */
export function HeaderlessStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
