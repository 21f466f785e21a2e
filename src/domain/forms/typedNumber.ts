export type DecimalSeparator = '.' | ',';

/** Groups have three digits, or two in the Indian system. */
function createNumberPattern(decimalSeparator: string, groupSeparator: string): RegExp {
  const group = `[${groupSeparator} '’]`;
  const integer = String.raw`\d*|[1-9]\d{0,2}(?:${group}\d{2,3})*${group}\d{3}`;
  return new RegExp(String.raw`^(?=.*\d)([+-]?) ?(${integer})(?:[${decimalSeparator}](\d*))?$`);
}

const NUMBER_PATTERNS = { '.': createNumberPattern('.', ','), ',': createNumberPattern(',', '.') };

/**
 * Parses a number with any currency sign and digit grouping, into the form "-1234.50". Returns no
 * result for other text, and two for a text such as "1,200" if `preferredSeparator` is null.
 */
export function parseTypedNumber(
  text: string,
  preferredSeparator: DecimalSeparator | null,
): string[] {
  const normalisedText = text
    .normalize('NFKC')
    .replace(/\p{Sc}/u, '')
    .replace('\u2212', '-')
    .trim();
  const parseWithSeparator = (separator: DecimalSeparator): string[] => {
    const match = NUMBER_PATTERNS[separator].exec(normalisedText);
    if (!match) return [];
    const [, sign, integer, fraction] = match;
    return [`${sign}${integer.replace(/\D/g, '')}${fraction ? `.${fraction}` : ''}`];
  };
  const preferredResults = preferredSeparator ? parseWithSeparator(preferredSeparator) : [];
  if (preferredResults.length > 0) return preferredResults;
  return [...new Set([...parseWithSeparator('.'), ...parseWithSeparator(',')])];
}
