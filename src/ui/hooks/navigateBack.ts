import { router } from 'expo-router';

/** Pops the stack, or opens the library when a link or a reload left no screen beneath. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
