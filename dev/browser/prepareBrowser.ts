import { TextInput } from 'react-native';
import type { AppLoader } from '@/contexts/AppContext';
import type { Preferences } from '@/stores/preferencesStore';

export function prepareBrowser(loadApp: AppLoader): void {
  // The sheet's text input calls this function, which react-native-web has only under its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

  // Unlike a phone, react-native-web ignores `thumbColor` while a switch is on.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>div:has(+ input[role=switch]) { background: white !important }</style>',
  );

  // Screenshots show one state in each language, theme and text size.
  Object.assign(window, {
    setPreferences: async (changes: Partial<Preferences>) => (await loadApp()).preferencesStore.setState(changes),
  });
}
