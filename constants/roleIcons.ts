export const ROLE_ICONS = {
  admin: { icon: 'key', tone: 'violet' },
  waiter: { icon: 'restaurant', tone: 'blue' },
  counter: { icon: 'receipt', tone: 'amber' },
  cashier: { icon: 'wallet', tone: 'green' },
} as const;
