import type * as en from '../en';

export const vouchers: typeof en.vouchers = {
  title: 'Aktionen und Gutscheine',
  empty: 'Noch keine Gutscheine',
  emptyHint: 'Drucke Gutscheine für Helfer und Gäste oder leg einen Rabattcode an.',
  create: 'Neue Gutscheine',
  edit: 'Bearbeiten',
  codeCount_one: '{{count}} Code',
  codeCount_other: '{{count}} Codes',
  used: '{{used}}-mal eingelöst',
  usedOf: '{{used}} von {{max}} eingelöst',
  redeemed: 'Eingelöst',
  unused: 'Offen',
  namePlaceholder: 'Helfergutschein',
  kind: 'Rabatt',
  kinds: {
    fixed: 'Fester Betrag',
    percent: 'Prozent',
  },
  value: 'Wert',
  valueCaptions: {
    fixed: 'Wert je Gutschein',
    percent: 'Rabatt auf die Rechnung',
  },
  terms: 'Gilt nicht für Pfand. Keine Barauszahlung.',
  codes: 'Codes',
  modes: {
    batch: 'Zum Drucken',
    code: 'Ein Code',
  },
  modeHints: {
    batch: 'Jeder Gutschein bekommt einen eigenen QR-Code und gilt einmal.',
    code: 'Ein Code deiner Wahl, für viele Gäste.',
  },
  batchSize: 'Anzahl der Gutscheine',
  code: 'Code',
  maxUses: 'Höchstens einlösbar',
  unlimited: 'Unbegrenzt',
  active: 'Einlösbar',
  activeHint: 'Ausschalten sperrt alle Codes.',
};
