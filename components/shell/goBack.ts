import { router } from 'expo-router';

/** Goes to the start if there is no previous screen, as after a deep link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
