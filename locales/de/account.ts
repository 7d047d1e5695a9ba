import type * as en from '../en';

export const account: typeof en.account = {
  title: 'Konto',
  switchFestival: 'Fest wechseln',
  signOut: 'Abmelden',
  signOutHint: 'Nicht gesendete Verkäufe bleiben auf diesem Handy',
  appearance: 'Darstellung',
  language: 'Sprache',
  languages: {
    system: 'Auto',
    de: 'Deutsch',
    en: 'English',
  },
  theme: 'Design',
  themes: {
    system: 'Auto',
    light: 'Hell',
    dark: 'Dunkel',
  },
  textSize: 'Schriftgröße',
};
