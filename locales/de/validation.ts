import type * as en from '../en';

export const validation: typeof en.validation = {
  ambiguousAmount: 'Das können Tausender oder Cent sein. Schreib es wie 1234 oder 1,23.',
  choose: 'Bitte auswählen',
  endBeforeStart: 'Der letzte Tag kann nicht vor dem ersten liegen',
  invalid: 'Bitte prüfe diese Eingabe',
  invalidAmount: 'Gib einen Betrag wie 3,50 ein',
  invalidCount: 'Gib eine ganze Zahl wie 12 ein',
  invalidEmail: 'Das ist keine E-Mail-Adresse',
  invalidTimeZone: 'Gib eine Zeitzone wie Europe/Berlin ein',
  lettersAndDigits: 'Nur Buchstaben und Ziffern',
  required: 'Bitte ausfüllen',
  tooLarge: 'Höchstens {{max}}',
  tooLong: 'Höchstens {{max}} Zeichen',
  tooShort: 'Mindestens {{min}} Zeichen',
  tooSmall: 'Mindestens {{min}}',
};
