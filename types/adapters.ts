import type { CreateId } from '@wimpel/domain/common/schemas';
import type { Clock } from '@wimpel/domain/common/time';
import type { SlipPrinter } from '@wimpel/domain/printing/SlipPrinter';
import type { FestivalEvent } from '@wimpel/domain/sync/events';
import type { ComponentType } from 'react';
import type { Entitlements } from './entitlements';
import type { Notifications } from './notifications';

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** The subset of AsyncStorage that the app uses. Only `setItem` is atomic on both platforms. */
export interface KeyValueStorage extends SecureStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly [string, string | null][]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

export interface RealtimeOptions {
  serverUrl: string;
  festivalId: string;
  getAccessToken: () => Promise<string>;
  onConnectionChange: () => void;
  onEvent: (event: FestivalEvent) => void;
}

export interface RealtimeConnection {
  /** Connects again if the server refused or closed the connection, which ends automatic reconnection. */
  resume: () => void;
  close: () => void;
}

/** What the services need. It is free of React, so tests and benchmarks run the real device code in Node. */
export interface CoreAdapters {
  serverUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  connectRealtime: (options: RealtimeOptions) => RealtimeConnection;
  clock: Clock;
  /** Returns a version 7 UUID. It starts with the time, so that inserts stay fast as the nodes' indexes grow. */
  createId: CreateId;
}

export interface DatePickerProps {
  label: string;
  /** `yyyy-MM-dd` */
  value: string;
  minimumDate?: string;
  /** The app's theme, which may differ from the system's. */
  isDark: boolean;
  onChange: (value: string) => void;
  onClose: () => void;
}

export interface QrCameraProps {
  onScan: (text: string) => void;
  onDeniedChange: (isDenied: boolean) => void;
}

export interface PdfDocument {
  fileName: string;
  html: string;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export type HapticPattern = 'tap' | 'success' | 'error';

export interface Adapters extends CoreAdapters {
  /** Open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Fills its parent, and asks for the camera permission when it is mounted. */
  QrCamera: ComponentType<QrCameraProps>;
  entitlements: Entitlements;
  openSystemSettings: () => void;
  /** Like `fetch`, with a body that can be read while it arrives. */
  fetchStream: CoreAdapters['fetch'];
  sharePdf: (document: PdfDocument) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  shareText: (text: string) => Promise<unknown>;
  playHaptic: (pattern: HapticPattern) => void;
  playNewOrderSound: () => void;
  notifications: Notifications;
  slipPrinter: SlipPrinter;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  /** Must be called at module scope, because the system starts the task without mounting the app. */
  registerBackgroundTask: (task: () => Promise<void>) => void;
}
