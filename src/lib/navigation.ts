import { router } from 'expo-router';

/** Falls back to the start screen when the app was opened on this screen by a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
