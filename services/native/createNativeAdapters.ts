import './intlPolyfills';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Share } from 'react-native';
import { v7 as createUuid } from 'uuid';
import { connectSocket } from '@/services/sync/connectSocket';
import type { Adapters } from '@/types/adapters';
import { createStoreEntitlements } from './createStoreEntitlements';
import { shareFile, sharePdf } from './documentSharing';
import { keepScreenAwake, playHaptic, playNewOrderSound } from './feedback';
import { fetchStream } from './fetchStream';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeQrCamera } from './NativeQrCamera';
import { notifications } from './notifications';
import { registerBackgroundTask } from './registerBackgroundTask';
import { secureStorage } from './secureStorage';
import { slipPrinter } from './slipPrinter';

export function createNativeAdapters(serverUrl: string): Adapters {
  return {
    serverUrl,
    storage: AsyncStorage,
    secureStorage,
    fetch: (url, init) => fetch(url, init),
    connectRealtime: connectSocket,
    clock: Date,
    createId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
    DatePicker: NativeDatePicker,
    QrCamera: NativeQrCamera,
    entitlements: createStoreEntitlements(),
    openSystemSettings: () => void openSettings(),
    fetchStream,
    sharePdf,
    shareFile,
    shareText: (message) => Share.share({ message }),
    playHaptic,
    playNewOrderSound,
    notifications,
    slipPrinter,
    keepScreenAwake,
    registerBackgroundTask,
  };
}
