/**
 * A lattice holds the recogniser's probabilities for one line, as text. Spaces separate its words,
 * and commas the frames of a word, which are evenly spread over the word's width. A frame lists its
 * probable symbols, the best first, each followed by a digit of its cost. An empty frame is a blank.
 */

export const BLANK = '_';
export const WORD_SEPARATOR = ' ';
export const FRAME_SEPARATOR = ',';
/** Every other character counts as a blank. */
export const SYMBOLS = `${BLANK}abcdefghijklmnopqrstuvwxyz0123456789`;

/** A symbol's cost is ln(the frame's best probability / its own). */
const MAX_STORED_COST = 6;
export const COST_STEP = 0.25;
const ZERO_COST_CODE = 'A'.charCodeAt(0);

/** `probabilities` has one entry per symbol of `SYMBOLS`. */
export function encodeFrame(probabilities: readonly number[], maxSymbolCount = Infinity): string {
  const bestProbability = Math.max(...probabilities);
  const entries = probabilities
    .map((probability, index) => ({ index, cost: Math.log(bestProbability / probability) }))
    .filter(({ cost }) => cost <= MAX_STORED_COST)
    .sort((first, second) => first.cost - second.cost)
    .slice(0, maxSymbolCount);
  if (entries.every(({ index }) => SYMBOLS[index] === BLANK)) return '';
  return entries
    .map(
      ({ index, cost }) =>
        SYMBOLS[index] + String.fromCharCode(ZERO_COST_CODE + Math.round(cost / COST_STEP)),
    )
    .join('');
}

/** Returns the frames of each word. */
export function splitLattice(lattice: string): string[][] {
  return lattice.split(WORD_SEPARATOR).map((word) => word.split(FRAME_SEPARATOR));
}

/** Returns Infinity for a symbol that `frame` does not list. No cost digit is a symbol. */
export function getSymbolCost(frame: string, symbol: string): number {
  if (frame === '') return symbol === BLANK ? 0 : Infinity;
  const index = frame.indexOf(symbol);
  return index < 0 ? Infinity : (frame.charCodeAt(index + 1) - ZERO_COST_CODE) * COST_STEP;
}

/** Returns the letters and digits on the best path through `frames`. */
export function decodeFrames(frames: readonly string[]): string {
  const symbols = frames.map((frame) => frame.at(0) ?? BLANK);
  return symbols
    .filter((symbol, index) => symbol !== BLANK && symbol !== symbols[index - 1])
    .join('');
}

/** Returns every pair of successive letters or digits on a path whose steps cost at most `maxCost`. */
export function listBigrams(lattices: readonly string[], maxCost = MAX_STORED_COST): string[] {
  const bigrams = new Set<string>();
  for (const lattice of lattices) {
    let previousSymbols = new Set<string>();
    for (const frame of lattice.match(/[^ ,]+/g) ?? []) {
      const isProbable = (symbol: string): boolean => getSymbolCost(frame, symbol) <= maxCost;
      const symbols = frame.match(/[a-z\d]/g)?.filter(isProbable) ?? [];
      for (const first of previousSymbols)
        for (const second of symbols) bigrams.add(first + second);
      if (!isProbable(BLANK)) previousSymbols = new Set();
      for (const symbol of symbols) previousSymbols.add(symbol);
    }
  }
  return [...bigrams];
}
