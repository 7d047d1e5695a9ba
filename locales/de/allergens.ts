import type * as en from '../en';

export const allergens: typeof en.allergens = {
  title: 'Allergene',
  allergensAndAdditives: 'Allergene und Zusatzstoffe',
  missingCount_one: '{{count}} Artikel noch nicht erfasst',
  missingCount_other: '{{count}} Artikel noch nicht erfasst',
  complete: 'Alle Artikel erfasst',
  toRecord: 'Noch zu erfassen',
  missingHint:
    'Gäste müssen Allergene vor dem Kauf sehen können. Erfasse alle Artikel, bevor du den Aushang aufhängst.',
  shareNotice: 'Aushang als PDF',
  status: 'Was ist drin?',
  statusHint: 'Prüfe das Etikett jeder Zutat, auch von Brötchen, Soßen und Beilagen.',
  statuses: {
    notRecorded: 'Nicht erfasst',
    none: 'Nichts anzugeben',
    contains: 'Enthält Folgendes',
  },
  otherAllergens: 'Weitere Allergene',
  additives: 'Zusatzstoffe',
};
