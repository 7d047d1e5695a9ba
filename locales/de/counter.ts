import type * as en from '../en';

export const counter: typeof en.counter = {
  title: 'Ausgabe',
  tablesWaiting_one: '{{count}} Tisch wartet',
  tablesWaiting_other: '{{count}} Tische warten',
  orders: 'Tische',
  needed: 'Benötigt',
  neededHint: 'Noch vorzubereiten',
  nothingNeeded: 'Nichts vorzubereiten',
  allDelivered: 'Alles ausgegeben',
  deliverOne: 'Eins ausgeben: {{name}}',
  alreadyDelivered: '{{total}} schon ausgegeben',
  lateArrival: 'Verspätet eingegangen',
  undo: 'Letzten Haken zurücknehmen',
  mute: 'Ton ausschalten',
  unmute: 'Ton einschalten',
  emptyTitle: 'Niemand wartet',
  emptyMessage: 'Neue Bestellungen erscheinen hier von selbst.',
  emptyFilteredMessage: 'Neue Bestellungen für deine Auswahl erscheinen hier von selbst.',
  filterTitle: 'Artikel dieser Ausgabe',
  filterHint: 'Die Ausgabe zeigt nur angehakte Artikel. Ohne Haken zeigt sie alles.',
  clearFilter: 'Alles zeigen',
};
