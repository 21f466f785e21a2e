import '@expo/metro-runtime';
import 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { createBrowserServices } from './adapters/createBrowserServices';

async function startBrowserApp(): Promise<void> {
  const platformServices = createBrowserServices();
  // Skia binds to CanvasKit when it is first imported.
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri });
  const { registerBrowserApp } = await import('./registerBrowserApp');
  registerBrowserApp(platformServices);
}

void startBrowserApp();
