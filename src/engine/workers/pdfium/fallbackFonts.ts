import type { FontScript } from '../../rpc/fonts';
import type { Pdfium } from './Pdfium';

/** Keyed by Windows charset, which also serves as the font handle. PDFium has Latin-1 built in. */
const SCRIPTS_BY_CHARSET: Readonly<Record<number, FontScript>> = {
  128: 'jp',
  129: 'kr',
  134: 'sc',
  136: 'tc',
  161: 'latin',
  162: 'latin',
  163: 'latin',
  177: 'hebrew',
  178: 'arabic',
  186: 'latin',
  204: 'latin',
  238: 'latin',
};

/** Lets PDFium request a bundled font when a page first uses one that its file does not embed. */
export function installFallbackFonts(
  pdfium: Pdfium,
  readFont: (script: FontScript) => Uint8Array,
): void {
  // PDFium requests the size, then the data, and caches its copy.
  let lastFont: { script: FontScript; bytes: Uint8Array } | null = null;

  const mapFont = pdfium.runtime.addFunction(
    (_info, _weight, _isItalic, charset) => (charset in SCRIPTS_BY_CHARSET ? charset : 0),
    'iiiiiiii',
  );
  const getFontData = pdfium.runtime.addFunction((_info, charset, table, pointer, sizeBytes) => {
    if (table !== 0) return 0;
    const script = SCRIPTS_BY_CHARSET[charset];
    if (lastFont?.script !== script) lastFont = { script, bytes: readFont(script) };
    const { bytes } = lastFont;
    if (pointer !== 0 && sizeBytes >= bytes.length) pdfium.viewBytes(pointer, sizeBytes).set(bytes);
    return bytes.length;
  }, 'iiiiii');

  // FPDF_SYSFONTINFO: version, Release, EnumFonts, MapFont, GetFont, GetFontData, GetFaceName,
  // GetFontCharset, DeleteFont.
  const fontInfo = pdfium.allocateStruct([1, 0, 0, mapFont, 0, getFontData, 0, 0, 0]);
  pdfium.api.FPDF_SetSystemFontInfo(fontInfo);
}
