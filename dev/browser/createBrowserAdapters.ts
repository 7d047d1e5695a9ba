import { noop } from 'es-toolkit';
import { Asset } from 'expo-asset';
import { v7 as createUuid } from 'uuid';
import { connectSocket } from '@/services/sync/connectSocket';
import type { Adapters } from '@/types/adapters';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserQrCamera } from './BrowserQrCamera';
import { createBrowserStorage } from './createBrowserStorage';
import { shareFile, sharePdf } from './documentSharing';
import { notifications, slipPrinter } from './printingFakes';

function playNewOrderSound(): void {
  // A browser refuses sound until the user has touched the page.
  new Audio(Asset.fromModule(require('@/assets/sounds/new-order.wav')).uri).play().catch(noop);
}

export function createBrowserAdapters(serverUrl: string): Omit<Adapters, 'entitlements'> {
  return {
    serverUrl,
    storage: createBrowserStorage('storage'),
    secureStorage: createBrowserStorage('secure'),
    fetch: (url, init) => fetch(url, init),
    connectRealtime: connectSocket,
    clock: Date,
    createId: () => createUuid(),
    DatePicker: BrowserDatePicker,
    QrCamera: BrowserQrCamera,
    openSystemSettings: noop,
    fetchStream: (url, init) => fetch(url, init),
    sharePdf,
    shareFile,
    shareText: (text) => navigator.clipboard.writeText(text),
    playHaptic: noop,
    playNewOrderSound,
    notifications,
    slipPrinter,
    keepScreenAwake: () => noop,
    registerBackgroundTask: noop,
  };
}
