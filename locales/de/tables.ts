import type * as en from '../en';

export const tables: typeof en.tables = {
  title: 'Tische',
  table: 'Tisch',
  enterNumber: 'Tischnummer eintippen',
  openBalance: 'Offener Betrag',
  amountOpen: '{{amount}} offen',
  nothingOpen: 'Nichts offen',
  bill: 'Rechnung',
  order: 'Bestellen',
  openTables: 'Offene Tische',
  mine: 'Meine {{total}}',
  all: 'Alle {{total}}',
  noneOpen: 'Keine offenen Tische',
  noneOfMineOpen: 'Du hast keine offenen Tische',
  noneOpenHint: 'Tippe eine Tischnummer ein, um zu bestellen.',
  served: 'Serviert',
  queued: 'Wartet',
  draft: 'Entwurf',
};
