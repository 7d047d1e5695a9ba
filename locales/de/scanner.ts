import type * as en from '../en';

export const scanner: typeof en.scanner = {
  modes: { scan: 'Scannen', type: 'Eintippen' },
  denied: 'Wimpel darf die Kamera nicht nutzen. Erlaube es in den Einstellungen oder tippe den Code ein.',
};
