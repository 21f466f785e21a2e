import { createRequire } from 'node:module';
import path from 'node:path';
import type { FontScript } from '../src/pdf/rpc/fonts';

const { resolve: resolveModule } = createRequire(__filename);

function locateFont(script: FontScript, fileName: string): string {
  return path.join(resolveModule(`@embedpdf/fonts-${script}`), '../../fonts', fileName);
}

export const PDFIUM_WASM_PATH = resolveModule('@embedpdf/pdfium/pdfium.wasm');

export const FALLBACK_FONT_PATHS: Record<FontScript, string> = {
  arabic: locateFont('arabic', 'NotoNaskhArabic-Regular.ttf'),
  emoji: resolveModule('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
  hebrew: locateFont('hebrew', 'NotoSansHebrew-Regular.ttf'),
  jp: locateFont('jp', 'NotoSansJP-Regular.otf'),
  kr: locateFont('kr', 'NotoSansKR-Regular.otf'),
  latin: locateFont('latin', 'NotoSans-Regular.ttf'),
  sc: locateFont('sc', 'NotoSansHans-Regular.otf'),
  tc: locateFont('tc', 'NotoSansHant-Regular.otf'),
};
