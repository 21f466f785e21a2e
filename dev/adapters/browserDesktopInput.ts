import { findShortcut, type DesktopInput } from '../../src/platform/DesktopInput';

export const browserDesktopInput: DesktopInput = {
  subscribeToShortcut(shortcut, listener) {
    const handleKeyDown = (event: KeyboardEvent): void => {
      const isTyping = (event.target as Element).matches('input, textarea');
      const keyPress = {
        key: event.key === 'Delete' || event.key === 'Backspace' ? '\b' : event.key,
        isCommand: event.ctrlKey || event.metaKey,
        isShift: event.shiftKey,
      };
      if (findShortcut(keyPress, isTyping) !== shortcut) return;
      event.preventDefault();
      listener();
    };
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  },

  subscribeToWheel(view, listener) {
    const element = view as HTMLElement;
    const handleWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      listener({
        position: { x: event.clientX - left, y: event.clientY - top },
        delta: { x: event.deltaX, y: event.deltaY },
        isZooming: event.ctrlKey || event.metaKey,
      });
    };
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  },
};
