import type { Language } from '@wimpel/domain/accounts/authSchemas';
import { parseTableNo, type GuestCartLine } from '@wimpel/domain/guests/guestCart';
// `crypto.randomUUID` is missing over plain HTTP.
import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const MAX_STORED_ORDERS = 5;

interface GuestState {
  language: Language;
  /** The table of the QR code that was scanned last. */
  scannedTableNo: number | null;
  tableText: string;
  cartLines: GuestCartLine[];
  /** The secret under which the cart is submitted. It changes only after a success, so a retry creates one order. */
  cartToken: string;
  /** Newest first. */
  orderTokens: string[];
}

function createInitialState(): GuestState {
  const preferredTag = navigator.languages.find((tag) => /^(de|en)\b/.test(tag));
  return {
    language: preferredTag?.startsWith('de') ? 'de' : 'en',
    scannedTableNo: null,
    tableText: '',
    cartLines: [],
    cartToken: createUuid(),
    orderTokens: [],
  };
}

/** What this phone remembers of one festival. */
export const useGuestStore = create(persist(createInitialState, { name: location.pathname }));

/** Another table's code replaces the number. A reload keeps what the guest typed. */
function adoptScannedTable(): void {
  const scannedTableNo = parseTableNo(new URLSearchParams(location.search).get('table') ?? '');
  if (scannedTableNo === null || scannedTableNo === useGuestStore.getState().scannedTableNo) return;
  useGuestStore.setState({ scannedTableNo, tableText: String(scannedTableNo) });
}

/** Call it once, before the first render. */
export function initializeGuestStore(): void {
  adoptScannedTable();
  // Each scan opens another tab.
  window.addEventListener('storage', () => void useGuestStore.persist.rehydrate());
}

export function updateCartLines(update: (lines: GuestCartLine[]) => GuestCartLine[]): void {
  useGuestStore.setState((state) => ({ cartLines: update(state.cartLines) }));
}

export function storeSubmittedOrder(token: string): void {
  useGuestStore.setState(({ orderTokens }) => ({
    cartLines: [],
    cartToken: createUuid(),
    orderTokens: [...new Set([token, ...orderTokens])].slice(0, MAX_STORED_ORDERS),
  }));
}
