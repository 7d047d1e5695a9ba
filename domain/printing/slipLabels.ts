import type { Language } from '../accounts/authSchemas';

const ENGLISH_LABELS = {
  table: 'Table',
  change: 'CHANGE',
  cancellation: 'CANCELLED',
  move: 'TABLE MOVE',
  moveTables: (fromTableNo: number): string => `From table ${fromTableNo} to table`,
  oldLine: 'OLD:',
  newLine: 'NEW:',
  takeAway: 'TAKE-AWAY',
  guestOrder: 'Guest order',
  unknownUser: 'Helper',
  copy: 'COPY',
  copyHint: 'May have been printed before',
  test: 'TEST PRINT',
  testCharacters: 'Umlauts and euro sign:',
  testWidth: 'The digits must fill exactly one line:',
};

export const SLIP_LABELS: Record<Language, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  de: {
    table: 'Tisch',
    change: 'ÄNDERUNG',
    cancellation: 'STORNO',
    move: 'TISCHWECHSEL',
    moveTables: (fromTableNo) => `Von Tisch ${fromTableNo} an Tisch`,
    oldLine: 'ALT:',
    newLine: 'NEU:',
    takeAway: 'ZUM MITNEHMEN',
    guestOrder: 'Gastbestellung',
    unknownUser: 'Helfer',
    copy: 'KOPIE',
    copyHint: 'Vielleicht schon gedruckt',
    test: 'TESTDRUCK',
    testCharacters: 'Umlaute und Eurozeichen:',
    testWidth: 'Die Ziffern müssen genau eine Zeile füllen:',
  },
};
