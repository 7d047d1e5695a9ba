import type * as en from '../en';

export const validation: typeof en.validation = {
  ambiguousAmount: 'Das können Tausender oder Cent sein. Schreib es wie 1234 oder 1,23.',
  ambiguousQuantity: 'Das können Tausender oder Nachkommastellen sein. Schreib es wie 1250 oder 1,25.',
  choose: 'Bitte auswählen',
  emptyDeclaration: 'Wähle aus, was enthalten ist, oder wähle „Nichts anzugeben“',
  endBeforeStart: 'Der letzte Tag kann nicht vor dem ersten liegen',
  invalid: 'Bitte prüfe diese Eingabe',
  invalidAmount: 'Gib einen Betrag wie 3,50 ein',
  invalidEmail: 'Das ist keine E-Mail-Adresse',
  invalidInteger: 'Gib eine ganze Zahl wie 3 ein',
  invalidQuantity: 'Gib nur eine Zahl ein, etwa 0,5 oder 150',
  notPositive: 'Muss mehr als 0 sein',
  quantityTooLarge: 'Diese Menge ist zu groß',
  quantityTooPrecise: 'Das sind zu viele Nachkommastellen',
  required: 'Bitte ausfüllen',
  tooLarge: 'Höchstens {{max}}',
  tooLong: 'Höchstens {{max}} Zeichen',
  tooShort: 'Mindestens {{min}} Zeichen',
  tooSmall: 'Mindestens {{min}}',
};
