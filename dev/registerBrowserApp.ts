import { Skia } from '@shopify/react-native-skia';
import { registerApp } from '../src/registerApp';
import { dispatchBack } from '../src/ui';
import type { BrowserServices } from './adapters/createBrowserServices';
import { installScrollLock } from './adapters/installScrollLock';

function handleKeyDown(event: KeyboardEvent): void {
  // The print preview is a <dialog>, which the browser closes itself.
  if (event.key !== 'Escape' || event.isComposing || document.querySelector('dialog[open]')) return;
  if (dispatchBack()) event.stopPropagation();
}

export function registerBrowserApp(browserServices: BrowserServices): void {
  // Capture phase, because react-native-web's TextInput stops propagation.
  document.addEventListener('keydown', handleKeyDown, { capture: true });
  installScrollLock();
  registerApp({
    ...browserServices,
    // In the browser, `Skia.Data.fromBase64` runs a callback for each byte.
    decodeBase64: (base64) => Skia.Data.fromBytes(Uint8Array.fromBase64(base64)),
  });
}
