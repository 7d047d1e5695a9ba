import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApp } from '@/createApp';
import type { Adapters } from '@/types/adapters';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { prepareBrowser } from './browser/prepareBrowser';
import { createFakeEntitlements } from './fakes/createFakeEntitlements';

const serverPort = process.env.EXPO_PUBLIC_SERVER_PORT ?? '3000';

function addFakeStore(adapters: Omit<Adapters, 'entitlements'>): Adapters {
  return { ...adapters, entitlements: createFakeEntitlements(adapters) };
}

if (Platform.OS === 'web') {
  // Browser tests give each device the address of their own server.
  const serverUrl = localStorage.getItem('serverUrl') ?? `http://${location.hostname}:${serverPort}`;
  const { App, loadApp } = createApp(addFakeStore(createBrowserAdapters(serverUrl)));
  prepareBrowser(loadApp);
  registerRootComponent(App);
} else {
  // Required here, because native modules fail when a browser imports them.
  const { createNativeAdapters } =
    require('@/services/native/createNativeAdapters') as typeof import('@/services/native/createNativeAdapters');
  const expoHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  registerRootComponent(createApp(addFakeStore(createNativeAdapters(`http://${expoHost}:${serverPort}`))).App);
}
