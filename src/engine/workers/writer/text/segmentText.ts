import { LineBreaker } from 'linebreak';

/** These scripts have no spaces between words, and UAX #14 leaves their breaks to a dictionary. */
const UNSPACED_SCRIPTS = String.raw`[\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;
const UNSPACED_TEXT = new RegExp(UNSPACED_SCRIPTS, 'u');
/** Excludes punctuation and repetition marks, which cannot start a line. */
const UNSPACED_WORD = new RegExp(String.raw`^(?=\p{Lo})${UNSPACED_SCRIPTS}`, 'u');

/** Created on first use, because loading their data delays the start of the worker. */
const segmenters: Partial<Record<'grapheme' | 'word', Intl.Segmenter>> = {};

function listSegments(text: string, granularity: keyof typeof segmenters): Intl.SegmentData[] {
  segmenters[granularity] ??= new Intl.Segmenter('en', { granularity });
  return [...segmenters[granularity].segment(text)];
}

export function splitGraphemes(text: string): string[] {
  return listSegments(text, 'grapheme').map(({ segment }) => segment);
}

function splitUnspacedWords(text: string): string[] {
  const wordIndexes = listSegments(text, 'word').flatMap(({ segment, index }) =>
    UNSPACED_WORD.test(segment) ? index : [],
  );
  const startIndexes = [0, ...wordIndexes.slice(1)];
  return startIndexes.map((startIndex, index) => text.slice(startIndex, startIndexes[index + 1]));
}

/** Splits `paragraph` wherever a line may break. Each segment ends with its trailing spaces. */
export function splitAtBreakOpportunities(paragraph: string): string[] {
  return [...new LineBreaker(paragraph)].flatMap(({ substring }) =>
    UNSPACED_TEXT.test(substring) ? splitUnspacedWords(substring) : substring,
  );
}
