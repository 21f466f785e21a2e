/** Determines which pages and words of two versions of a document correspond. */
import { mapConcurrently } from '../../mapConcurrently';
import { NO_INDEX, type IndexMap } from './IndexMap';
import { matchPages } from './matchPages';
import { PageScorer } from './PageScorer';
import { findBodyRanges } from './runningLines';
import { TextSimilarity } from './TextSimilarity';
import { mapVersions, type VersionName, type VersionPair } from './VersionPair';
import { WordAligner } from './WordAligner';
import { countWords, Vocabulary, WordSequence, type WordRange } from './WordSequence';

const MIN_STEP_CONTAINMENT = 0.6;
/** Adjacent pages with the same shorter body may be different figures under one title. */
const MIN_EQUAL_STEP_WORD_COUNT = 8;
const MIN_UNCHANGED_IMAGE_SIMILARITY = 0.98;

/** All page indexes are those of the two files. */
export interface Alignment {
  readonly words: VersionPair<WordSequence>;
  /** One to one. */
  readonly pageLinks: IndexMap;
  /** The words of several animation steps can share one new word, which links back to one of them. */
  readonly wordLinks: IndexMap;
  /** By old page: its match, or else the page that has most of its text, or else `NO_INDEX`. */
  readonly successorIndexes: readonly number[];
  /** Matched old pages whose images were compared and differ. */
  readonly changedImageIndexes: ReadonlySet<number>;
}

function getBodies(
  words: VersionPair<WordSequence>,
  [oldIndex, newIndex]: readonly number[],
): VersionPair<WordRange> {
  return { old: words.old.bodyRanges[oldIndex], new: words.new.bodyRanges[newIndex] };
}

function isWithinRange(linkedIndexes: Int32Array, { start, end }: WordRange): boolean {
  return linkedIndexes.every((index) => index === NO_INDEX || (index >= start && index < end));
}

function alignBodies(aligner: WordAligner, text: TextSimilarity, pageLinks: IndexMap): void {
  const { words } = text;
  const { newIndexes, oldIndexes } = aligner.links;
  const changedPages: VersionPair<WordRange>[] = [];
  for (const link of pageLinks.listLinks()) {
    const bodies = getBodies(words, link);
    if (!text.haveEqualBodies(...link)) changedPages.push(bodies);
    else aligner.linkRun({ ...bodies.old, shift: bodies.new.start - bodies.old.start });
  }
  const allWords = mapVersions(words, ({ bodyWordCount }) => ({ start: 0, end: bodyWordCount }));
  const runs = aligner.findRuns(text.longGrams, allWords.old);
  aligner.linkRunCores(runs);

  // A page that exchanges text with another may hold a different occurrence of a repeated sentence.
  const reflowedPages = new Set<string>();
  for (const { start, shift } of runs) {
    const [oldPage, newPage] = [words.old.pageIndexes[start], words.new.pageIndexes[start + shift]];
    if (pageLinks.newIndexes[oldPage] !== newPage)
      reflowedPages.add(`old ${oldPage}`).add(`new ${newPage}`);
  }
  const stablePages = changedPages.filter(
    (bodies) =>
      !reflowedPages.has(`old ${words.old.pageIndexes[bodies.old.start]}`) &&
      !reflowedPages.has(`new ${words.new.pageIndexes[bodies.new.start]}`),
  );
  const pageRuns = stablePages.flatMap((bodies) => aligner.findPageRuns(bodies));
  aligner.linkRunCores(pageRuns);
  aligner.linkRuns([...runs, ...pageRuns]);
  for (const bodies of changedPages) {
    aligner.extendLinks(bodies.old, bodies);
    const isSelfContained =
      isWithinRange(newIndexes.subarray(bodies.old.start, bodies.old.end), bodies.new) &&
      isWithinRange(oldIndexes.subarray(bodies.new.start, bodies.new.end), bodies.old);
    if (isSelfContained) aligner.extendFromEdges(bodies);
  }
  aligner.extendLinks(allWords.old, allWords);
}

/** Returns the new page with most of the old page's words, if at least half of them remain. */
function findReflowTarget(
  words: VersionPair<WordSequence>,
  wordLinks: IndexMap,
  oldPageIndex: number,
): number {
  const body = words.old.bodyRanges[oldPageIndex];
  const newWords = wordLinks.newIndexes
    .slice(body.start, body.end)
    .filter((index) => index !== NO_INDEX)
    .sort();
  return 2 * newWords.length > countWords(body)
    ? words.new.pageIndexes[newWords[newWords.length >> 1]]
    : NO_INDEX;
}

/** Returns the match of the next or previous matched page, if the old page is a step of that slide. */
function findStepTarget(text: TextSimilarity, pageLinks: IndexMap, oldPageIndex: number): number {
  const { newIndexes } = pageLinks;
  const keys = text.bodyKeys.old;
  const wordCount = countWords(text.words.old.bodyRanges[oldPageIndex]);
  for (const step of wordCount > 0 ? [1, -1] : []) {
    let otherIndex = oldPageIndex + step;
    while (newIndexes[otherIndex] === NO_INDEX) otherIndex += step;
    const isStep =
      Boolean(keys[otherIndex]) &&
      text.getContainment(oldPageIndex, otherIndex) >= MIN_STEP_CONTAINMENT &&
      (wordCount >= MIN_EQUAL_STEP_WORD_COUNT || keys[otherIndex] !== keys[oldPageIndex]);
    if (isStep) return newIndexes[otherIndex];
  }
  return NO_INDEX;
}

/** Links an animation step to its slide, whose words keep their links to the matched step. */
function alignStep(aligner: WordAligner, bodies: VersionPair<WordRange>): void {
  const { newIndexes, oldIndexes } = aligner.links;
  const savedIndexes = oldIndexes.slice(bodies.new.start, bodies.new.end);
  oldIndexes.fill(NO_INDEX, bodies.new.start, bodies.new.end);
  newIndexes.fill(NO_INDEX, bodies.old.start, bodies.old.end);
  const runs = aligner.findPageRuns(bodies);
  aligner.linkRunCores(runs);
  aligner.linkRuns(runs);
  aligner.extendLinks(bodies.old, bodies);
  aligner.extendFromEdges(bodies);
  oldIndexes.set(savedIndexes, bodies.new.start);
}

/**
 * `loadFingerprint` is called only for the pages that their text does not identify. About halfway,
 * `onCandidatesFound` receives the new pages that share text with each old page.
 */
export async function alignVersions(
  texts: VersionPair<readonly string[]>,
  loadFingerprint: (version: VersionName, pageIndex: number) => Promise<Uint8Array>,
  onCandidatesFound: (candidates: PageScorer['textCandidates']) => void,
): Promise<Alignment> {
  const vocabulary = new Vocabulary();
  const [oldBodies, newBodies] = findBodyRanges(texts.old, texts.new);
  const words = {
    old: new WordSequence(texts.old, oldBodies, vocabulary),
    new: new WordSequence(texts.new, newBodies, vocabulary),
  };
  const text = new TextSimilarity(words);
  const scorer = new PageScorer(text);
  for (const version of ['old', 'new'] as const) {
    await mapConcurrently(scorer.listImagePages(version), async (pageIndex) =>
      scorer.fingerprints[version].set(pageIndex, await loadFingerprint(version, pageIndex)),
    );
  }
  onCandidatesFound(scorer.textCandidates);
  const pageLinks = matchPages(scorer, words.old.pageCount, words.new.pageCount);
  const aligner = new WordAligner(words);
  alignBodies(aligner, text, pageLinks);

  const successorIndexes = Array.from(pageLinks.newIndexes, (matchIndex, oldPageIndex) => {
    if (matchIndex !== NO_INDEX) return matchIndex;
    const reflowTarget = findReflowTarget(words, aligner.links, oldPageIndex);
    if (reflowTarget !== NO_INDEX) return reflowTarget;
    const stepTarget = findStepTarget(text, pageLinks, oldPageIndex);
    if (stepTarget !== NO_INDEX) alignStep(aligner, getBodies(words, [oldPageIndex, stepTarget]));
    return stepTarget;
  });
  successorIndexes.forEach((newPageIndex, oldPageIndex) => {
    if (newPageIndex === NO_INDEX) return;
    aligner.linkSubsequence({
      old: words.old.runningRanges[oldPageIndex],
      new: words.new.runningRanges[newPageIndex],
    });
  });
  const changedImageIndexes = new Set(
    pageLinks
      .listLinks()
      .filter((link) => (scorer.compareImages(...link) ?? 1) < MIN_UNCHANGED_IMAGE_SIMILARITY)
      .map(([oldPageIndex]) => oldPageIndex),
  );
  return { words, pageLinks, wordLinks: aligner.links, successorIndexes, changedImageIndexes };
}
