import { parseNodeAddress } from '@wimpel/domain/nodes/addresses';
import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { createNativeAdapters } from '@/services/native/createNativeAdapters';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the app is built');

registerRootComponent(createApp(createNativeAdapters(parseNodeAddress(serverUrl))).App);
