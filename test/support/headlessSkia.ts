import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Returns react-native-skia's imperative API on CanvasKit, for use in `vi.mock`. */
export async function loadHeadlessSkia() {
  await require('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb').LoadSkiaWeb();
  const headless = require('@shopify/react-native-skia/lib/commonjs/headless');
  return { ...headless, ...headless.getSkiaExports() };
}
