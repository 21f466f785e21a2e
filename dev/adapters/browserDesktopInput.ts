import type { DesktopInput, Shortcut } from '../../src/platform/DesktopInput';

const SHORTCUTS_BY_KEY: Partial<Record<string, Shortcut>> = {
  z: 'undo',
  y: 'redo',
  f: 'find',
  x: 'cut',
  c: 'copy',
  v: 'paste',
};

function findShortcut({ key, ctrlKey, metaKey, shiftKey }: KeyboardEvent): Shortcut | undefined {
  if (key === 'Delete' || key === 'Backspace') return 'delete';
  const shortcut = ctrlKey || metaKey ? SHORTCUTS_BY_KEY[key.toLowerCase()] : undefined;
  return shortcut === 'undo' && shiftKey ? 'redo' : shortcut;
}

export const browserDesktopInput: DesktopInput = {
  subscribeToShortcut(shortcut, listener) {
    const handleKeyDown = (event: KeyboardEvent): void => {
      const isTyping = (event.target as Element).matches('input, textarea');
      if (findShortcut(event) !== shortcut || (isTyping && shortcut !== 'find')) return;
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
