import { router } from 'expo-router';

/** Opens the Dashboard when the current screen is the only one in the stack. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
