import type { PlatformServices } from '../src/platform/PlatformServices';
import { registerApp } from '../src/registerApp';
import { dispatchBack } from '../src/ui';
import { installScrollLock } from './adapters/installScrollLock';

function handleKeyDown(event: KeyboardEvent): void {
  // The print preview is a <dialog>, which the browser closes itself.
  if (event.key !== 'Escape' || event.isComposing || document.querySelector('dialog[open]')) return;
  if (dispatchBack()) event.stopPropagation();
}

export function registerBrowserApp(platformServices: PlatformServices): void {
  // Capture phase, because react-native-web's TextInput stops propagation.
  document.addEventListener('keydown', handleKeyDown, { capture: true });
  installScrollLock();
  registerApp(platformServices);
}
