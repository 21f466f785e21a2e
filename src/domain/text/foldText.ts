/**
 * Reduces text to the form in which searches compare it. Hermes has no JIT, so folding uses only
 * native string operations; the slower mapping back to source offsets is a separate step.
 */

/** A half-open range of UTF-16 code units. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

/** Replaces a deleted code unit, so that `joinLines` preserves offsets. */
const DELETED_UNIT = '\0';
const NON_ASCII = /[\u0080-\uffff]/;
const WORD_SPLIT_HYPHEN = /[-\u00ad\u2010]\n(?<=[\p{L}\p{M}].\n)(?=\p{L})/gu;
const LINE_BREAK_AFTER_DASH = /\n(?<=\S[-\u2010-\u2014]\n)/g;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S \n]/g;
/** Thai and CJK, whose lines break inside words. */
const UNSPACED_SCRIPT =
  '[\u0e00-\u0e7f\u1100-\u11ff\u2e80-\u2fff\u3001-\u9fff\uac00-\ud7af\uf900-\ufaff\uff61-\uff9f]';
const UNSPACED_CHARACTER = new RegExp(UNSPACED_SCRIPT);
const UNSPACED_SCRIPT_GAP = new RegExp(`(?<=${UNSPACED_SCRIPT})\\s+(?=${UNSPACED_SCRIPT})`, 'g');

/** TeX sets an accent as a spacing glyph, which NFKD would turn into a space. */
const SPACING_ACCENT = /[\u00a8\u00af\u00b4\u00b8\u02c6\u02c7\u02d8-\u02dd\ufe70-\ufe7f]/g;
const INVISIBLE = /[\u00ad\u0640\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
/** Latin, Greek, Hebrew and Arabic marks. The breve of "й" and the stroke of "≠" change meaning. */
const COMBINING_ACCENT =
  /[\u0300-\u0337\u0339-\u036f\u0591-\u05bd\u05bf\u05c1-\u05c2\u05c4-\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670](?<!\u0438\u0306)/g;
/** A non-ASCII or deleted character with the code points that can compose with it. */
const CLUSTER = /(?:[\0\u0080-\u{10ffff}]|[<=>])[\p{M}\u1160-\u11ff\u314f-\u3163\uff9e\uff9f]*/gu;

/** Variants that have no Unicode decomposition. */
const VARIANTS_BY_FOLDED_FORM: Record<string, string> = {
  "'": '‘’‚‛′ʼ׳',
  '"': '“”„‟«»״',
  '-': '‐‒–—―−־',
  ae: 'æ',
  d: 'đ',
  h: 'ħ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  oe: 'œ',
  ss: 'ß',
  σ: 'ς',
  '\u0643': '\u06a9',
  '\u064a': '\u06cc\u0649',
};
const FOLDED_FORM_BY_VARIANT = Object.fromEntries(
  Object.entries(VARIANTS_BY_FOLDED_FORM).flatMap(([foldedForm, variants]) =>
    Array.from(variants, (variant) => [variant, foldedForm]),
  ),
);
const VARIANT = new RegExp(`[${Object.keys(FOLDED_FORM_BY_VARIANT).join('')}]`, 'g');

/** Applies the rules that depend on neighbouring characters. The result has the length of `text`. */
function joinLines(text: string): string {
  const joined = text
    .replace(WORD_SPLIT_HYPHEN, DELETED_UNIT + DELETED_UNIT)
    .replace(LINE_BREAK_AFTER_DASH, DELETED_UNIT);
  const unspaced = hasUnspacedScript(joined)
    ? joined.replace(UNSPACED_SCRIPT_GAP, (gap) => DELETED_UNIT.repeat(gap.length))
    : joined;
  return unspaced
    .replace(IRREGULAR_WHITESPACE, (gap) => ' '.padEnd(gap.length, DELETED_UNIT))
    .replaceAll('\n', ' ');
}

/** Folds each `CLUSTER` and each ASCII character independently of its neighbours. */
function foldCharacters(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase().replaceAll(DELETED_UNIT, '');
  return text
    .replace(SPACING_ACCENT, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT, '')
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(VARIANT, (variant) => FOLDED_FORM_BY_VARIANT[variant])
    .replaceAll(DELETED_UNIT, '');
}

/** Removes differences of case, accents, ligatures, quotes, dashes, line breaks and hyphenation. */
export function foldText(text: string): string {
  return foldCharacters(joinLines(text));
}

/** True if `text` has a script whose lines break inside words. */
export function hasUnspacedScript(text: string): boolean {
  return UNSPACED_CHARACTER.test(text);
}

/** Yields the range of `text` for each match in `foldText(text)`. `pattern` is global, and never matches "". */
export function* matchFoldedText(text: string, pattern: RegExp): Generator<TextRange, undefined> {
  const joinedText = joinLines(text);
  const matches = foldCharacters(joinedText).matchAll(pattern);
  let match = matches.next().value;
  if (match === undefined) return;
  const clusters = joinedText.matchAll(CLUSTER);
  let cluster = clusters.next().value;
  /** The source offset minus the folded offset, for the ASCII run before `cluster`. */
  let offsetDelta = 0;

  function getSourceRange(foldedOffset: number): TextRange {
    while (cluster !== undefined && cluster.index <= foldedOffset + offsetDelta) {
      const foldedLength = foldCharacters(cluster[0]).length;
      if (foldedOffset + offsetDelta < cluster.index + foldedLength) {
        return { start: cluster.index, end: cluster.index + cluster[0].length };
      }
      offsetDelta += cluster[0].length - foldedLength;
      cluster = clusters.next().value;
    }
    return { start: foldedOffset + offsetDelta, end: foldedOffset + offsetDelta + 1 };
  }

  for (; match !== undefined; match = matches.next().value) {
    const { start } = getSourceRange(match.index);
    yield { start, end: getSourceRange(match.index + match[0].length - 1).end };
  }
}
