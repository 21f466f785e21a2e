/** Finds the numbers and addresses that the app suggests for redaction. */
import type { TextRange } from '../text/foldText';

export type PersonalDataType = 'email' | 'iban' | 'card' | 'phone';

interface PersonalDataMatch extends TextRange {
  readonly type: PersonalDataType;
}

interface Detector {
  readonly type: PersonalDataType;
  readonly pattern: RegExp;
  /** `before` is the text that precedes the candidate on its line. */
  readonly isValid: (candidate: string, before: string) => boolean;
  /** The pattern can take in a following word or number, so shorter candidates are tried too. */
  readonly canShorten?: boolean;
}

const CONTEXT_LENGTH = 24;
const PHONE_LABEL =
  /(?:\b(?:tel|tél|phone|mobile?|cell|fax|call)\p{L}*|☎)[^\p{L}\d]*(?:\p{L}+[^\p{L}\d]*)?$/iu;
const DATE = /^\d{1,2}([./-])\d{1,2}\1\d{4}/;

const listDigits = (text: string): number[] => Array.from(text.replace(/\D/g, ''), Number);

/** ISO 7064, MOD 97-10. */
function isValidIban(candidate: string): boolean {
  const code = candidate.replace(/[\s-]/g, '');
  const remainder = Array.from(code.slice(4) + code.slice(0, 4), (character) =>
    parseInt(character, 36),
  ).reduce((sum, value) => (sum * (value > 9 ? 100 : 10) + value) % 97, 0);
  return code.length >= 15 && code.length <= 34 && remainder === 1;
}

/** The Luhn checksum. */
function isValidCard(candidate: string): boolean {
  const digits = listDigits(candidate).reverse();
  const sum = digits.reduce(
    (total, digit, index) =>
      total + (index % 2 === 0 ? digit : ((2 * digit) % 10) + Math.floor(digit / 5)),
    0,
  );
  return digits.length >= 13 && digits.length <= 19 && sum % 10 === 0;
}

/** Only its prefix or grouping distinguishes an unlabelled number from an amount or a date. */
function isPhoneNumber(candidate: string, before: string): boolean {
  const digitCount = listDigits(candidate).length;
  if (digitCount < 7 || digitCount > 15 || DATE.test(candidate)) return false;
  if (PHONE_LABEL.test(before)) return true;
  if (candidate.startsWith('+')) return digitCount >= 8;
  return (
    /^(?:1[ .-])?(?:\([2-9]\d\d\) ?|[2-9]\d\d[.-])\d{3}[.-]\d{4}$|^\([2-9]\d\d\) \d{3} \d{4}$|^[2-9]\d\d \d{3} \d{4}$/.test(
      candidate,
    ) ||
    (/^\(?0[1-9]/.test(candidate) && digitCount >= 9 && digitCount <= 12)
  );
}

/** An earlier detector takes precedence where two overlap. */
const DETECTORS: readonly Detector[] = [
  {
    type: 'email',
    // A paper groups its authors' addresses, as in "{ada, bob}@example.org".
    pattern:
      /(?:\{[^{}@]{1,250}\} ?|[\p{L}\d][\p{L}\d._%+'-]{0,63})@(?:[\p{L}\d-]{1,63}\.){1,8}\p{L}{2,24}/gu,
    isValid: () => true,
  },
  {
    type: 'iban',
    pattern: /\b[A-Z]{2}\d\d(?:[\s-]?[A-Z\d]){11,30}\b/g,
    isValid: isValidIban,
    canShorten: true,
  },
  {
    type: 'card',
    pattern: /(?<!\d[.,]?)[2-6]\d{3}(?:\d{9,15}|(?:[\s-]\d{1,6}){2,4})(?!\d)/g,
    isValid: (candidate) =>
      /^\d+$|^\d{4}(?:\D\d{4}){3}(?:\D\d{3})?$|^\d{4}\D\d{6}\D\d{4,5}$/.test(candidate) &&
      isValidCard(candidate),
    canShorten: true,
  },
  {
    type: 'phone',
    pattern: /(?<!\p{L}|\d[.,/-]?)(?:\+ ?)?\(?\d(?:[ .()/-]{0,3}\d){6,19}(?!\d)/gu,
    isValid: isPhoneNumber,
    canShorten: true,
  },
];

/** Returns the length of the longest valid prefix that ends at a space, or 0. */
function measureValidPrefix(detector: Detector, candidate: string, before: string): number {
  if (detector.isValid(candidate, before)) return candidate.length;
  const length = detector.canShorten ? candidate.search(/\s+\S*$/) : -1;
  return length > 0 ? measureValidPrefix(detector, candidate.slice(0, length), before) : 0;
}

/** Returns disjoint matches in ascending order. */
export function findPersonalData(text: string): PersonalDataMatch[] {
  // Typeset numbers have other hyphens and spaces. The replacements keep every offset.
  let remainingText = text.replace(/[\u2010-\u2013\u2212]/g, '-').replace(/[^\S\n]/g, ' ');
  const matches: PersonalDataMatch[] = [];
  for (const detector of DETECTORS) {
    const { type, pattern } = detector;
    if (type === 'email' && !text.includes('@')) continue;
    pattern.lastIndex = 0;
    for (let match; (match = pattern.exec(remainingText));) {
      const start = match.index;
      const before = remainingText
        .slice(Math.max(0, start - CONTEXT_LENGTH), start)
        .replace(/^[^]*\n/, '');
      const length = measureValidPrefix(detector, match[0], before);
      // The rest of a candidate may begin a match of its own.
      pattern.lastIndex = start + (length || match[0].search(/\s|$/));
      if (length === 0) continue;
      matches.push({ type, start, end: start + length });
      remainingText =
        remainingText.slice(0, start) + '\n'.repeat(length) + remainingText.slice(start + length);
    }
  }
  return matches.sort((first, second) => first.start - second.start);
}
