/** Keyword spotting: finds the cheapest CTC alignments of a query anywhere in a lattice. */
import { BLANK, getSymbolCost } from './lattice';

const MIN_KEYWORD_LENGTH = 2;
/** Of a gap between two words where the query has none. A wide gap in a word is rarer than a misread letter. */
const GAP_COST = 2.5;
const UNSUPPORTED_CHARACTER = /(?![a-z\d])[\p{L}\p{N}]/u;

export interface Keyword {
  /** The query's letters and digits. */
  readonly symbols: string;
  /** `symbols`, split at the query's spaces and punctuation. */
  readonly words: readonly string[];
  readonly foldedQuery: string;
  /** Whether the query has a space or punctuation after each of `symbols`. */
  readonly hasBreakAfter: readonly boolean[];
  readonly maxCost: number;
}

export interface FramePosition {
  readonly wordIndex: number;
  readonly frameIndex: number;
}

/** From the frame of the keyword's first symbol to that of its last. */
export interface Alignment {
  readonly start: FramePosition;
  readonly end: FramePosition;
  readonly cost: number;
}

/** Grows faster than the length, since a long word rarely resembles another. */
function getMaxWordCost(word: string): number {
  return 0.35 * Math.max(1, word.length - 1) ** 1.65;
}

/** Returns null for a query that handwriting cannot match, such as one in another script. */
export function createKeyword(foldedQuery: string): Keyword | null {
  const words: string[] = foldedQuery.match(/[a-z\d]+/g) ?? [];
  const symbols = words.join('');
  if (symbols.length < MIN_KEYWORD_LENGTH || UNSUPPORTED_CHARACTER.test(foldedQuery)) return null;
  return {
    symbols,
    words,
    foldedQuery,
    hasBreakAfter: words.flatMap((word) =>
      Array.from(word, (_, index) => index === word.length - 1),
    ),
    maxCost: words.reduce((sum, word) => sum + getMaxWordCost(word), 0),
  };
}

/** Returns an alignment for each frame at which one within `maxCost` ends, so they may overlap. */
export function alignKeyword(
  framesByWord: readonly (readonly string[])[],
  { symbols, hasBreakAfter, maxCost }: Keyword,
): Alignment[] {
  // State 2i emits symbol i, and state 2i + 1 the blanks after it.
  const lastState = 2 * symbols.length - 2;
  const costs = new Array<number>(lastState + 1).fill(Infinity);
  const starts = new Array<FramePosition>(lastState + 1);
  const alignments: Alignment[] = [];
  /** The highest state within `maxCost`. Few frames start a match, so most cost one step. */
  let topState = -1;
  framesByWord.forEach((frames, wordIndex) => {
    for (let state = 0; state <= topState; state++) {
      if (!hasBreakAfter[state >> 1]) costs[state] += GAP_COST;
    }
    frames.forEach((frame, frameIndex) => {
      if (topState < 0 && !frame.includes(symbols[0])) return;
      const position = { wordIndex, frameIndex };
      const firstState = Math.min(lastState, topState + 2);
      topState = -1;
      for (let state = firstState; state >= 0; state--) {
        const symbol = state % 2 === 0 ? symbols[state >> 1] : BLANK;
        let source = state;
        if (state > 0 && costs[state - 1] < costs[source]) source = state - 1;
        const canSkipBlank = state > 0 && symbol !== BLANK && symbol !== symbols[(state >> 1) - 1];
        if (canSkipBlank && costs[state - 2] < costs[source]) source = state - 2;
        const cost = (state === 0 ? 0 : costs[source]) + getSymbolCost(frame, symbol);
        costs[state] = cost <= maxCost ? cost : Infinity;
        starts[state] = state === 0 ? position : starts[source];
        if (cost <= maxCost && topState < 0) topState = state;
      }
      if (topState === lastState)
        alignments.push({ start: starts[lastState], end: position, cost: costs[lastState] });
    });
  });
  return alignments;
}
