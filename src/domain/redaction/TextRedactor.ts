import { foldText, type TextRange } from '../text/foldText';
import { REPLACEMENT } from '../text/redactedText';
import { findMatches, removeHyphens } from '../text/textSearch';

/** The redacted text that must also leave the outline, the metadata and the comments. */
export interface RedactedTerms {
  /** Removed wherever a search finds them. */
  readonly foldedQueries: readonly string[];
  /** The text under the other marks. Removed only as whole words. */
  readonly foldedPhrases: readonly string[];
}

/** The edge of an area cuts fragments such as "and" out of lines, and those identify nothing. */
const MIN_PHRASE_LENGTH = 4;
/** Scripts without case, such as Chinese, may have no spaces between words. */
const WORD_CHARACTER = /[\p{Ll}\p{Lu}\p{N}]/u;

function isWholeWords(text: string, { start, end }: TextRange): boolean {
  return [start, end].every(
    (offset) =>
      !WORD_CHARACTER.test(text.charAt(offset - 1)) || !WORD_CHARACTER.test(text.charAt(offset)),
  );
}

function findWholeWords(text: string, foldedPhrase: string): TextRange[] {
  return findMatches(text, foldedPhrase).filter((range) => isWholeWords(text, range));
}

export class TextRedactor {
  constructor(
    private readonly terms: RedactedTerms,
    private readonly minPhraseLength = MIN_PHRASE_LENGTH,
  ) {}

  /** Replaces each occurrence of a term. */
  redactText(text: string): string {
    const foldedText = removeHyphens(foldText(text));
    const mayOccur = (term: string): boolean => foldedText.includes(removeHyphens(term));
    const { foldedQueries, foldedPhrases } = this.terms;
    const ranges = [
      ...foldedQueries.filter(mayOccur).flatMap((query) => findMatches(text, query)),
      ...foldedPhrases
        .filter((phrase) => phrase.length >= this.minPhraseLength && mayOccur(phrase))
        .flatMap((phrase) => findWholeWords(text, phrase)),
    ].sort((first, second) => first.start - second.start);
    let result = '';
    let offset = 0;
    for (const { start, end } of ranges) {
      if (start >= offset) result += text.slice(offset, start) + REPLACEMENT;
      offset = Math.max(offset, end);
    }
    return result + text.slice(offset);
  }

  /** For text that repeats a page's, such as a heading: also replaces a part of a phrase. */
  redactQuote(text: string): string {
    const foldedText = foldText(text).trim();
    const isCovered =
      foldedText.length >= this.minPhraseLength &&
      this.terms.foldedPhrases.some(
        (phrase) => phrase.includes(foldedText) && findWholeWords(phrase, foldedText).length > 0,
      );
    return isCovered ? REPLACEMENT : this.redactText(text);
  }

  containsTerm(text: string): boolean {
    return this.redactText(text) !== text;
  }
}
