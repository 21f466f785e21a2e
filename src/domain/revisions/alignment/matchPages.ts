import { IndexMap } from './IndexMap';
import type { PageScorer } from './PageScorer';

/** Between scores that differ by less, the order of the pages decides. */
const SCORE_TOLERANCE = 0.0005;

interface Candidate {
  readonly oldIndex: number;
  readonly newIndex: number;
  readonly score: number;
}

/** Pairs each old page with at most one new page. */
class PageMatcher {
  readonly pages: IndexMap;
  /** In descending order of score, as are the lists by index. */
  private readonly candidates: readonly Candidate[];
  private readonly candidatesByOldIndex: Candidate[][];
  private readonly candidatesByNewIndex: Candidate[][];

  constructor(
    private readonly scorer: PageScorer,
    private readonly oldCount: number,
    private readonly newCount: number,
  ) {
    this.pages = new IndexMap(oldCount, newCount);
    const getDistance = ({ oldIndex, newIndex }: Candidate): number =>
      Math.abs(oldIndex - newIndex);
    this.candidates = scorer
      .listCandidates()
      .flatMap((newIndexes, oldIndex) =>
        [...new Set(newIndexes)]
          .map((newIndex) => ({
            oldIndex,
            newIndex,
            score: scorer.scorePages(oldIndex, newIndex, 0),
          }))
          .filter(({ score }) => score > 0),
      )
      .sort(
        (first, second) => second.score - first.score || getDistance(first) - getDistance(second),
      );
    this.candidatesByOldIndex = Array.from({ length: oldCount }, () => []);
    this.candidatesByNewIndex = Array.from({ length: newCount }, () => []);
    for (const candidate of this.candidates) {
      this.candidatesByOldIndex[candidate.oldIndex].push(candidate);
      this.candidatesByNewIndex[candidate.newIndex].push(candidate);
    }
  }

  linkPages(): void {
    for (const candidate of this.candidates) {
      if (candidate.score - this.getBestAlternativeScore(candidate) > SCORE_TOLERANCE)
        this.pages.addLink(candidate.oldIndex, candidate.newIndex);
    }
    this.linkAllNeighbours();
    for (const { oldIndex, newIndex } of this.candidates) {
      if (!this.pages.addLink(oldIndex, newIndex)) continue;
      for (const step of [-1, 1]) this.linkNeighbours(oldIndex, newIndex, step);
    }
    this.linkAllNeighbours();
  }

  /** Backwards first, since the last of several animation steps shows the most. */
  private linkAllNeighbours(): void {
    const links = [[-1, -1], ...this.pages.listLinks(), [this.oldCount, this.newCount]];
    for (const step of [-1, 1]) {
      for (const [oldIndex, newIndex] of links) this.linkNeighbours(oldIndex, newIndex, step);
    }
  }

  private linkNeighbours(oldStart: number, newStart: number, step: number): void {
    let [oldIndex, newIndex] = [oldStart + step, newStart + step];
    for (; this.pages.canLink(oldIndex, newIndex); oldIndex += step, newIndex += step) {
      const neighbourCount = this.isLinked(oldIndex + step, newIndex + step) ? 2 : 1;
      const score = this.scorer.scorePages(oldIndex, newIndex, neighbourCount);
      if (
        score === 0 ||
        this.getBestAlternativeScore({ oldIndex, newIndex }) - score > SCORE_TOLERANCE
      )
        return;
      this.pages.addLink(oldIndex, newIndex);
    }
  }

  /** The starts of the two versions count as a pair, and so do their ends. */
  private isLinked(oldIndex: number, newIndex: number): boolean {
    if (oldIndex < 0) return newIndex < 0;
    if (oldIndex === this.oldCount) return newIndex === this.newCount;
    return newIndex >= 0 && this.pages.newIndexes[oldIndex] === newIndex;
  }

  /** Returns the best score that either page can still reach with another. */
  private getBestAlternativeScore({ oldIndex, newIndex }: Omit<Candidate, 'score'>): number {
    const isAlternative = (other: Candidate): boolean =>
      (other.oldIndex !== oldIndex || other.newIndex !== newIndex) &&
      this.pages.canLink(other.oldIndex, other.newIndex);
    return Math.max(
      this.candidatesByOldIndex[oldIndex].find(isAlternative)?.score ?? 0,
      this.candidatesByNewIndex[newIndex].find(isAlternative)?.score ?? 0,
    );
  }
}

export function matchPages(scorer: PageScorer, oldCount: number, newCount: number): IndexMap {
  const matcher = new PageMatcher(scorer, oldCount, newCount);
  matcher.linkPages();
  return matcher.pages;
}
