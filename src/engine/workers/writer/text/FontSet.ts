import { SINGLE_SCRIPT_FONTS, type FontScript } from '../../../rpc/fonts';
import type { WriteContext } from '../writeContext';
import { ClusterFonts } from './ClusterFonts';
import { SubsetFont } from './SubsetFont';

const SCRIPT_PATTERNS = SINGLE_SCRIPT_FONTS.map((script) => ({
  script,
  pattern: new RegExp(String.raw`\p{scx=${script[0].toUpperCase()}${script.slice(1)}}`, 'u'),
}));
const EMOJI_PRESENTATION = /\p{Emoji_Presentation}|\ufe0f/u;
const VISIBLE_CHARACTER = /\P{Default_Ignorable_Code_Point}/gu;

/** Kana or Hangul in `text` selects the forms of its ideographs. */
function getCjkOrder(text: string): FontScript[] {
  if (/[\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text)) return ['jp', 'sc', 'kr', 'tc'];
  return /\p{sc=Hangul}/u.test(text) ? ['kr', 'sc', 'jp', 'tc'] : ['sc', 'tc', 'jp', 'kr'];
}

/** Returns every font, in the order in which to try them for the characters of `text`. */
export function getFallbackOrder(text: string): FontScript[] {
  const listScripts = (isInText: boolean): FontScript[] =>
    SCRIPT_PATTERNS.flatMap(({ script, pattern }) =>
      pattern.test(text) === isInText ? script : [],
    );
  const cjkFonts = getCjkOrder(text);
  // CJK text takes its symbols from its own font, in which they are as wide as an ideograph.
  const symbolFonts: FontScript[] = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text)
    ? [...cjkFonts, 'math', 'emoji']
    : ['math', 'emoji', ...cjkFonts];
  return ['latin', ...listScripts(true), ...symbolFonts, ...listScripts(false)];
}

/** The bundled fonts of one output file. */
export class FontSet {
  readonly clusterFonts = new ClusterFonts();
  private readonly fonts = new Map<FontScript, SubsetFont>();

  constructor(private readonly context: Pick<WriteContext, 'readFont'>) {}

  /**
   * Returns the first font that has all of `grapheme`, else the first that has its base character,
   * else the Latin font, which draws a box.
   */
  async findFont(grapheme: string, fallbackOrder: readonly FontScript[]): Promise<SubsetFont> {
    const characters = grapheme.match(VISIBLE_CHARACTER) ?? [];
    const scripts = EMOJI_PRESENTATION.test(grapheme)
      ? (['emoji', ...fallbackOrder] as const)
      : fallbackOrder;
    let baseCharacterFont: SubsetFont | undefined;
    for (const script of scripts) {
      const font = await this.loadFont(script);
      const coverage = characters.map((character) =>
        font.face.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
      );
      if (coverage.every(Boolean)) return font;
      if (coverage[0]) baseCharacterFont ??= font;
    }
    return baseCharacterFont ?? this.loadFont('latin');
  }

  /** Must follow the last drawing of text, and precede the save. */
  async embedSubsets(): Promise<void> {
    for (const font of this.fonts.values()) await font.embedSubset();
    await this.clusterFonts.embedFonts();
  }

  private async loadFont(script: FontScript): Promise<SubsetFont> {
    const font = this.fonts.get(script) ?? new SubsetFont(await this.context.readFont(script));
    this.fonts.set(script, font);
    return font;
  }
}
