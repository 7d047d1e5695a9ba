import type { SlipPrinter } from '@wimpel/domain/printing/SlipPrinter';
import { asyncNoop } from 'es-toolkit';
import type { Notifications } from '@/types/notifications';

/** A browser cannot open TCP connections. */
export const slipPrinter: SlipPrinter = {
  print: async () => ({ outcome: 'failed', cause: 'unreachable', mayHavePrinted: false }),
};

export const notifications: Notifications = {
  requestPermission: asyncNoop,
  show: async ({ title, body }) => console.info(`Notification: ${title}. ${body}`),
  dismiss: asyncNoop,
};
