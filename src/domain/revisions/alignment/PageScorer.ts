import { groupBy } from '../../groupBy';
import { compareFingerprints } from './pageFingerprint';
import { compareWordSets, type TextSimilarity } from './TextSimilarity';
import { mapVersions, type VersionName, type VersionPair } from './VersionPair';
import { countWords, listWordIndexes } from './WordSequence';

const MIN_TEXT_SIMILARITY = 0.3;
const MIN_IMAGE_SIMILARITY = 0.75;
/** For a page between the same two neighbours in both versions. */
const MIN_ENCLOSED_WORD_SIMILARITY = 0.7;
/** A shorter body that several pages share, such as a title above a figure, identifies none. */
const MIN_DISTINCTIVE_WORD_COUNT = 30;
/** Equal headers and footers only break ties. */
const RUNNING_LINE_WEIGHT = 0.02;
/** Of the pages that differ only in image or order, the nearest ones are compared. */
const MAX_EQUAL_CANDIDATE_COUNT = 24;
const MAX_IMAGE_CANDIDATE_COUNT = 200;

/** `pageIndexes` is ascending. */
function selectNearest(pageIndexes: readonly number[], pageIndex: number, count: number): number[] {
  const middle = pageIndexes.findLastIndex((candidate) => candidate <= pageIndex);
  const start = Math.max(0, Math.min(middle - count / 2, pageIndexes.length - count));
  return pageIndexes.slice(start, start + count);
}

/** Scores how likely a new page is the next version of an old one. */
export class PageScorer {
  /** The caller fills in those of `listImagePages`. */
  readonly fingerprints: VersionPair<Map<number, Uint8Array>> = { old: new Map(), new: new Map() };
  private readonly pagesByBody: VersionPair<Map<string, number[]>>;
  /** By old page. New pages with an equal body come first, then those with the most shared text. */
  readonly textCandidates: readonly (readonly number[])[];

  constructor(private readonly text: TextSimilarity) {
    this.pagesByBody = mapVersions(text.bodyKeys, (keys) =>
      groupBy([...keys.keys()], (pageIndex) => keys[pageIndex]),
    );
    this.textCandidates = text.bodyKeys.old.map((key, pageIndex) => {
      const equalPages = (key && this.pagesByBody.new.get(key)) || [];
      const nearestPages = selectNearest(equalPages, pageIndex, MAX_EQUAL_CANDIDATE_COUNT);
      return equalPages.length >= (this.pagesByBody.old.get(key)?.length ?? 0)
        ? nearestPages
        : [...nearestPages, ...text.listCandidatePages(pageIndex)];
    });
  }

  /** Returns the pages that their text does not identify. */
  listImagePages(version: VersionName): number[] {
    const { bodyKeys, words } = this.text;
    const otherVersion = version === 'old' ? 'new' : 'old';
    const candidatePages = new Set(
      this.textCandidates.flatMap((newPages, oldPage) =>
        version === 'new' || newPages.length === 0 ? newPages : oldPage,
      ),
    );
    return bodyKeys[version].flatMap((key, pageIndex) => {
      const isShort = countWords(words[version].bodyRanges[pageIndex]) < MIN_DISTINCTIVE_WORD_COUNT;
      const isRepeated = Object.values(this.pagesByBody).some(
        (pagesByBody) => (pagesByBody.get(key)?.length ?? 0) > 1,
      );
      // The text of a scan may have been recognised in one version only.
      const mayLackText = !candidatePages.has(pageIndex) && this.pagesByBody[otherVersion].has('');
      return key === '' || (isShort && isRepeated) || mayLackText ? pageIndex : [];
    });
  }

  /** Returns, for each old page, the new pages to score. */
  listCandidates(): (readonly number[])[] {
    const imageKeys = new Map(
      Array.from(this.fingerprints.new, ([pageIndex, fingerprint]) => [
        pageIndex,
        String.fromCharCode(...fingerprint),
      ]),
    );
    const imagePages = [...imageKeys.keys()].sort((first, second) => first - second);
    const pagesByImage = groupBy(imagePages, (pageIndex) => imageKeys.get(pageIndex));
    return this.textCandidates.map((textPages, pageIndex) => {
      const fingerprint = this.fingerprints.old.get(pageIndex);
      if (!fingerprint) return textPages;
      const equalPages = pagesByImage.get(String.fromCharCode(...fingerprint));
      return [
        ...textPages,
        ...(equalPages
          ? selectNearest(equalPages, pageIndex, MAX_EQUAL_CANDIDATE_COUNT)
          : selectNearest(imagePages, pageIndex, MAX_IMAGE_CANDIDATE_COUNT)),
      ];
    });
  }

  /** Returns null unless both pages have a fingerprint. */
  compareImages(oldPageIndex: number, newPageIndex: number): number | null {
    const oldImage = this.fingerprints.old.get(oldPageIndex);
    const newImage = this.fingerprints.new.get(newPageIndex);
    return oldImage && newImage ? compareFingerprints(oldImage, newImage) : null;
  }

  /** Returns 0 for different pages. `neighbourCount` of the two adjacent pairs of pages match. */
  scorePages(oldPageIndex: number, newPageIndex: number, neighbourCount: number): number {
    const score = this.scoreContent(oldPageIndex, newPageIndex, neighbourCount);
    if (score === 0) return 0;
    const similarity = this.compareWords('runningRanges', oldPageIndex, newPageIndex);
    return score + RUNNING_LINE_WEIGHT * similarity;
  }

  private scoreContent(oldPageIndex: number, newPageIndex: number, neighbourCount: number): number {
    const { bodyKeys } = this.text;
    const imageSimilarity = this.compareImages(oldPageIndex, newPageIndex) ?? NaN;
    if (!bodyKeys.old[oldPageIndex] || !bodyKeys.new[newPageIndex])
      return imageSimilarity >= MIN_IMAGE_SIMILARITY ? imageSimilarity : 0;
    const similarity = this.text.compareBodies(oldPageIndex, newPageIndex);
    if (imageSimilarity < MIN_IMAGE_SIMILARITY && neighbourCount < 2) return 0;
    if (similarity >= MIN_TEXT_SIMILARITY)
      return Number.isNaN(imageSimilarity) ? similarity : (similarity * (2 + imageSimilarity)) / 3;
    const isEdited =
      neighbourCount === 2 &&
      this.compareWords('bodyRanges', oldPageIndex, newPageIndex) >= MIN_ENCLOSED_WORD_SIMILARITY;
    return isEdited ? MIN_TEXT_SIMILARITY : 0;
  }

  private compareWords(
    section: 'bodyRanges' | 'runningRanges',
    oldPageIndex: number,
    newPageIndex: number,
  ): number {
    const ids = mapVersions({ old: oldPageIndex, new: newPageIndex }, (pageIndex, version) => {
      const words = this.text.words[version];
      return listWordIndexes(words[section][pageIndex]).map((index) => words.ids[index]);
    });
    return compareWordSets(ids.old, ids.new);
  }
}
