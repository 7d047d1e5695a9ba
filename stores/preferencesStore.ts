import type { Language } from '@wimpel/domain/accounts/authSchemas';
import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '@/types/adapters';
import { loadPersistedStore } from './loadPersistedStore';

/** A stand that sells everything on one table number. */
export interface CounterSale {
  festivalId: string;
  tableNo: number;
  /** The goods are handed over at once, so they never appear on a counter board. */
  isDelivered: boolean;
}

/** Choices that belong to the device, not to a user. */
export interface Preferences {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
  textScale: number;
  isMenuClustered: boolean;
  isSoundEnabled: boolean;
  counterSale: CounterSale | null;
  /** The festival whose slips this device prints. */
  relayFestivalId: string | null;
}

export type PreferencesStore = StoreApi<Preferences>;

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  theme: 'system',
  textScale: 1,
  isMenuClustered: true,
  isSoundEnabled: true,
  counterSale: null,
  relayFestivalId: null,
};

export function loadPreferencesStore(storage: KeyValueStorage): Promise<PreferencesStore> {
  return loadPersistedStore(storage, 'preferences', DEFAULT_PREFERENCES);
}
