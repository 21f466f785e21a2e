import { useIsFocused } from 'expo-router';
import { createContext, use } from 'react';

/** A screen that is mounted beside the navigator provides it, because it has no route context. */
export const IsScreenFocusedContext = createContext(true);

/** Like expo-router's `useIsFocused`, but also correct in the workspace. */
export function useIsScreenFocused(): boolean {
  const isFocused = use(IsScreenFocusedContext);
  return useIsFocused() && isFocused;
}
