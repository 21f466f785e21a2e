import type { Matrix } from '../../../domain/geometry/matrix';
import type { TextStyle } from '../../../domain/text/textLayout';
import type { Pdfium } from '../pdfium/Pdfium';

const FPDF_TEXTRENDERMODE_FILL_STROKE = 2;
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;
const ITALIC_FLAG = 0x40;
const FORCE_BOLD_FLAG = 0x40000;
// A descriptor's weight is often derived from a wrong stem width, so the font's name decides.
const BOLD_NAME = /bold|black|heavy|demi|-medi(?!um)|[-.]bd|^(?:cm|sf|ec)(?:bx|b\d|ssbx|sx|bi)/i;
const ITALIC_NAME = /ital|obli|-it$|^(?:cm|sf|ec)(?:ti|sl|bxti|bi|mi)/i;
const FACE_NAMES = [
  ['symbol', /^(?:cm|lm|tx|px|mt)(?:b?sy|ex)|^msam|math(?:symbols|extension)/i],
  ['math', /math|^(?:cm|lm|tx|px|mt)mi|^msbm|^eu[fsr]m|^rsfs|^symbol/i],
  ['monospace', /mono(?!type)|courier|consol|menlo|nimbusmon|^(?:cm|sf|ec|tx)i?tt/i],
] as const;

/** Reads the style of text objects, and each font only once. */
export class TextStyleReader {
  private readonly stylesByFont = new Map<number, Omit<TextStyle, 'sizePt'>>();

  constructor(
    private readonly pdfium: Pdfium,
    private readonly userUnit: number,
  ) {}

  /** Returns null for the invisible text of a scan, whose fonts do not describe the image. */
  readStyle(objectHandle: number, fontSize: number, [a, b, c, d]: Matrix): TextStyle | null {
    const { api } = this.pdfium;
    const renderMode = api.FPDFTextObj_GetTextRenderMode(objectHandle);
    if (renderMode === FPDF_TEXTRENDERMODE_INVISIBLE) return null;
    const fontStyle = this.readFontStyle(api.FPDFTextObj_GetFont(objectHandle));
    const sizePt = Math.abs((fontSize * (a * d - b * c)) / Math.hypot(a, b)) * this.userUnit;
    return {
      ...fontStyle,
      sizePt: Math.round(10 * sizePt) / 10 || 0,
      isBold: fontStyle.isBold || renderMode === FPDF_TEXTRENDERMODE_FILL_STROKE,
    };
  }

  private readFontStyle(font: number): Omit<TextStyle, 'sizePt'> {
    const cachedStyle = this.stylesByFont.get(font);
    if (cachedStyle) return cachedStyle;
    const { api } = this.pdfium;
    const bytes = this.pdfium.readBuffer((...buffer) =>
      api.FPDFFont_GetBaseFontName(font, ...buffer),
    );
    const name = new TextDecoder().decode(bytes.subarray(0, -1)).replace(/^[A-Z]{6}\+/, '');
    const flags = Math.max(0, api.FPDFFont_GetFlags(font));
    const face = FACE_NAMES.find(([, pattern]) => pattern.test(name))?.[0] ?? 'text';
    const style = {
      isBold: BOLD_NAME.test(name) || (flags & FORCE_BOLD_FLAG) !== 0,
      isItalic: ITALIC_NAME.test(name) || (face === 'text' && (flags & ITALIC_FLAG) !== 0),
      face,
    } as const;
    this.stylesByFont.set(font, style);
    return style;
  }
}
