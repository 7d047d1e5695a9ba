export const GUEST_LIMITS = {
  quantity: 50,
  linesPerOrder: 30,
  requestBytes: 20_000,
  /** Per festival. It bounds what anonymous callers can put on the staff's devices. */
  unpaidOrders: 1000,
} as const;

export const ORDER_POLL_INTERVAL_MS = 5000;
export const MENU_POLL_INTERVAL_MS = 60_000;
