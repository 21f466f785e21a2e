/** The parts of a word around a line-end hyphen, with any hyphens that they have. */
const SPLIT_WORD =
  /[-\u2010]\n(?<=([\p{L}\p{M}-]{0,40}[\p{L}\p{M}]).\n)(?=(\p{L}[\p{L}\p{M}-]{0,40}))/gu;
/** Words that usually start a hyphenated English compound, unless a `SUFFIX` follows. */
const COMPOUND_PREFIX = /^(?:cross|full|half|high|ill|long|low|non|self|short|well)$/;
const SUFFIX = /^(?:e[dnrs]|est|ing|ish|itud|less|light|ly|ness|sense|us|way)/;

function isCompound(head: string, tail: string, pageText: string): boolean {
  const [first, second, context] = [head, tail, pageText].map((text) => text.toLowerCase());
  if (context.includes(`${first}-${second}`)) return true;
  if (context.includes(first + second)) return false;
  // Typesetters split a word that has hyphens only at those.
  if (/\p{L}-\p{L}/u.test(head + tail)) return true;
  if (/^\p{Lu}\p{Ll}/u.test(tail)) return true;
  return COMPOUND_PREFIX.test(first) && !SUFFIX.test(second);
}

/**
 * Puts `text` on one line. A line-end hyphen stays in a compound and is removed from any other
 * word. The spelling of that word elsewhere in `pageText` takes precedence over the heuristics.
 */
export function unwrapLines(text: string, pageText = text): string {
  return text
    .replace(SPLIT_WORD, (_, head: string, tail: string) =>
      isCompound(head, tail, pageText) ? '-' : '',
    )
    .replace(/\u00ad\n|(?<=\S-)\n|(?<=[\u3001-\u9fff])\n(?=[\u3001-\u9fff])/g, '')
    .replace(/\s+/g, ' ');
}
