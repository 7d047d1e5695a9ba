import type * as en from '../en';

export const join: typeof en.join = {
  title: 'Als Helfer beitreten',
  scanHint: 'Scanne den QR-Code, den dir ein Admin deines Vereins zeigt.',
  codePlaceholder: 'ABCD-2345-EFGH',
  submit: 'Beitreten',
  adminHint: 'Du meldest dich künftig als {{email}} an.',
  rejoinHint: 'Willkommen zurück, {{name}}. Du wirst hier angemeldet und auf jedem anderen Handy abgemeldet.',
  continueAs: 'Weiter als {{name}}',
  addRoleHint: 'Du trittst als {{name}} bei und behältst deine bisherigen Rollen.',
  otherAccount:
    'Du bist als {{name}} bei {{club}} angemeldet. Melde dich ab, um diesen Code zu nutzen. Nicht gesendete Verkäufe bleiben auf diesem Handy.',
  signOutAndContinue: 'Abmelden und weiter',
  invalidTitle: 'Dieser Link gilt nicht mehr',
  invalidMessage: 'Frag einen Admin deines Vereins nach einem neuen.',
  scanAnother: 'Code scannen',
};
