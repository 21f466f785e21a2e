function isScrollLocked(target: EventTarget): boolean {
  return target instanceof Element && getComputedStyle(target).touchAction === 'none';
}

/**
 * A phone honours `scrollEnabled={false}` at once, which lets a long press become a drag. A browser
 * reads the equivalent `touch-action` only when a touch starts, so this applies it to each move.
 */
export function installScrollLock(): void {
  const preventScroll = (event: TouchEvent): void => {
    if (event.cancelable && event.composedPath().some(isScrollLocked)) event.preventDefault();
  };
  document.addEventListener('touchmove', preventScroll, { passive: false });
}
