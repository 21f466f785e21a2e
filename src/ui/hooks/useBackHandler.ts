import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

const handlerStack: (() => void)[] = [];

/** Calls the most recently activated handler. Returns false when there is none. */
export function dispatchBack(): boolean {
  const handler = handlerStack.at(-1);
  handler?.();
  return handler !== undefined;
}

/** While `isActive`, Android's Back and Escape call `onBack`, unless a later handler is active. */
export function useBackHandler(isActive: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) return undefined;
    const handler = (): void => handleBack();
    handlerStack.push(handler);
    // BackHandler calls its newest listener first, so subscribing here precedes the navigator.
    const subscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', dispatchBack)
        : null;
    return () => {
      handlerStack.splice(handlerStack.indexOf(handler), 1);
      subscription?.remove();
    };
  }, [isActive]);
}
