export const account = {
  title: 'Account',
  switchFestival: 'Switch festival',
  signOut: 'Sign out',
  signOutHint: 'Unsent sales stay on this phone',
  appearance: 'Appearance',
  language: 'Language',
  languages: {
    system: 'Auto',
    de: 'Deutsch',
    en: 'English',
  },
  theme: 'Theme',
  themes: {
    system: 'Auto',
    light: 'Light',
    dark: 'Dark',
  },
  textSize: 'Text size',
};
