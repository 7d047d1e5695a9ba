export const allergens = {
  title: 'Allergens',
  allergensAndAdditives: 'Allergens and additives',
  missingCount_one: '{{count}} article not recorded yet',
  missingCount_other: '{{count}} articles not recorded yet',
  complete: 'All articles recorded',
  toRecord: 'Still to record',
  missingHint:
    'Guests must be able to see allergens before they buy. Record every article before you hang up the notice.',
  shareNotice: 'Notice as PDF',
  status: 'What is in it?',
  statusHint: 'Check the label of every ingredient, including rolls, sauces and sides.',
  statuses: {
    notRecorded: 'Not recorded',
    none: 'Nothing to declare',
    contains: 'Contains the following',
  },
  otherAllergens: 'Other allergens',
  additives: 'Additives',
};
