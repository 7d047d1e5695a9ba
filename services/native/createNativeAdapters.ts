import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { connectSocket } from '@/services/sync/connectSocket';
import type { Adapters } from '@/types/adapters';
import { keepScreenAwake, playHaptic, playNewOrderSound } from './feedback';
import { NativeDatePicker } from './NativeDatePicker';
import { registerBackgroundTask } from './registerBackgroundTask';
import { secureStorage } from './secureStorage';

export function createNativeAdapters(serverUrl: string): Adapters {
  return {
    serverUrl,
    storage: AsyncStorage,
    secureStorage,
    fetch: (url, init) => fetch(url, init),
    connectRealtime: connectSocket,
    clock: Date,
    createId: () => randomUUID().toLowerCase(),
    DatePicker: NativeDatePicker,
    playHaptic,
    playNewOrderSound,
    keepScreenAwake,
    registerBackgroundTask,
  };
}
