import { getDistance, getRectCenter, getRectDistance, type Rect } from '../../geometry/geometry';
import { invertMatrix, multiplyMatrices, transformRect, type Matrix } from '../../geometry/matrix';
import {
  getUprightMatrix,
  type OrientedRect,
  type SourceGeometry,
} from '../../geometry/pageGeometry';
import { mapSourceRect } from '../../geometry/sourceMapping';
import { NO_INDEX } from '../alignment/IndexMap';
import type { VersionName } from '../alignment/VersionPair';
import type { AnchoringContext, VersionPage } from './AnchoringContext';
import { PageWords } from './PageWords';

/** On a page without a match, an item farther from any remaining word belongs to none. */
const MAX_DISTANCE_TO_PAGE_SIDE = 0.12;
const MAX_ASPECT_DIFFERENCE = 0.01;
/** In line heights. A paragraph's indent moves the start of a line by less. */
const MIN_COLUMN_SHIFT = 3;
const POSITION_TOLERANCE_PT = 0.05;

/** A word that remains, with its old rectangle in source points. */
export interface AnchorWord {
  readonly oldIndex: number;
  readonly newIndex: number;
  readonly rect: OrientedRect;
}

/** A word and its line in one version, in source points. */
interface WordPosition {
  readonly pageIndex: number;
  readonly geometry: SourceGeometry;
  readonly word: OrientedRect;
  readonly line: Rect;
  readonly lineText: string;
}

export interface PageTransform {
  readonly pageIndex: number;
  /** From the old page's points to the new page's. */
  readonly matrix: Matrix;
}

/** Slides are sometimes exported again at another size. A change of paper format scales nothing. */
function getScale(oldPage: SourceGeometry, newPage: SourceGeometry): number {
  const scale = newPage.widthPt / oldPage.widthPt;
  const aspectRatio = newPage.heightPt / oldPage.heightPt / scale;
  return Math.abs(aspectRatio - 1) <= MAX_ASPECT_DIFFERENCE ? scale : 1;
}

/**
 * Returns the horizontal shift of upright `bounds`. What is drawn on a word follows that word. What
 * is beside a line, or as wide as it, must not follow a word into the middle of another line.
 */
function getHorizontalShift(
  bounds: Rect,
  [oldWord, oldLine]: readonly Rect[],
  [newWord, newLine]: readonly Rect[],
  isSameLine: boolean,
): number {
  const center = getRectCenter(bounds);
  const isOnWord =
    getRectDistance(bounds, oldWord) <= oldWord.height &&
    center.x >= oldLine.x &&
    center.x <= oldLine.x + oldLine.width &&
    bounds.width <= Math.max(oldLine.width / 2, 3 * oldWord.width);
  if (isOnWord) return getRectCenter(newWord).x - getRectCenter(oldWord).x;
  // In a redacted copy a line can lack its start, although its words are where they were.
  const isWordUnmoved = Math.abs(newWord.x - oldWord.x) <= POSITION_TOLERANCE_PT;
  const startShift = isWordUnmoved ? 0 : newLine.x - oldLine.x;
  const shift =
    isSameLine || Math.abs(startShift) >= MIN_COLUMN_SHIFT * oldWord.height ? startShift : 0;
  const isAfterLine =
    bounds.x >= oldLine.x + oldLine.width &&
    bounds.y < oldLine.y + oldLine.height &&
    bounds.y + bounds.height > oldLine.y;
  return isAfterLine ? Math.max(shift, newLine.x + newLine.width - bounds.x) : shift;
}

/** Maps positions on one old page to the new version, by the nearest word that remains. */
export class PageAnchors {
  private cachedWords: AnchorWord[] | undefined;

  constructor(
    private readonly context: AnchoringContext,
    private readonly pageIndex: number,
    private readonly page: VersionPage,
  ) {}

  /** The new page that matches this one, or `NO_INDEX`. */
  get matchIndex(): number {
    return this.context.alignment.pageLinks.newIndexes[this.pageIndex];
  }

  /** The words of the body that remain. */
  get words(): readonly AnchorWord[] {
    const { words, wordLinks } = this.context.alignment;
    const pageWords = new PageWords(words.old, this.page.layout);
    const body = words.old.bodyRanges[this.pageIndex];
    this.cachedWords ??= [...wordLinks.newIndexes.subarray(body.start, body.end)].flatMap(
      (newIndex, offset) => {
        const oldIndex = body.start + offset;
        const rect = newIndex === NO_INDEX ? null : pageWords.getWordRect(oldIndex);
        return rect ? { oldIndex, newIndex, rect } : [];
      },
    );
    return this.cachedWords;
  }

  /** Returns the word's old and new position, or null if the new page's layout lacks it. */
  async loadPositions(word: AnchorWord): Promise<readonly [WordPosition, WordPosition] | null> {
    const oldPosition = await this.loadPosition('old', word.oldIndex);
    const newPosition = await this.loadPosition('new', word.newIndex);
    return oldPosition && newPosition && [oldPosition, newPosition];
  }

  /** Keeps a position on the matched page. Returns null if there is none. */
  async getPageTransform(): Promise<PageTransform | null> {
    const pageIndex = this.matchIndex;
    if (pageIndex === NO_INDEX) return null;
    const { geometry } = await this.context.loadPage('new', pageIndex);
    const scale = getScale(this.page.geometry, geometry);
    return { pageIndex, matrix: [scale, 0, 0, scale, 0, 0] };
  }

  /** `bounds` is in page points. Returns null on a page without a match, far from any word. */
  async findTransform(bounds: Rect): Promise<PageTransform | null> {
    const word = this.findNearestWord(bounds);
    const positions = word && (await this.loadPositions(word));
    if (!positions) return this.getPageTransform();
    const [oldPosition, newPosition] = positions;
    const scale = getScale(oldPosition.geometry, newPosition.geometry);
    const oldToUpright = multiplyMatrices(getUprightMatrix(oldPosition.word.rotation), [
      scale,
      0,
      0,
      scale,
      0,
      0,
    ]);
    const newToUpright = getUprightMatrix(newPosition.word.rotation);
    const oldRects = this.listUprightRects('old', oldPosition, oldToUpright);
    const newRects = this.listUprightRects('new', newPosition, newToUpright);
    const isSameLine = oldPosition.lineText === newPosition.lineText;
    const x = getHorizontalShift(
      transformRect(oldToUpright, bounds),
      oldRects,
      newRects,
      isSameLine,
    );
    const y = getRectCenter(newRects[0]).y - getRectCenter(oldRects[0]).y;
    const matrices = [oldToUpright, [1, 0, 0, 1, x, y], invertMatrix(newToUpright)] as const;
    return {
      pageIndex: newPosition.pageIndex,
      matrix: multiplyMatrices(multiplyMatrices(matrices[0], matrices[1]), matrices[2]),
    };
  }

  private findNearestWord(bounds: Rect): AnchorWord | null {
    const space = this.context.getSpace('old', this.pageIndex);
    const { widthPt, heightPt } = this.page.geometry;
    const center = getRectCenter(bounds);
    const maxDistancePt =
      this.matchIndex === NO_INDEX
        ? MAX_DISTANCE_TO_PAGE_SIDE * Math.max(widthPt, heightPt)
        : Infinity;
    let nearestWord: AnchorWord | null = null;
    let minScore = Infinity;
    for (const word of this.words) {
      const rect = mapSourceRect({ space }, word.rect);
      const distancePt = getRectDistance(bounds, rect);
      // The second term chooses among the words that a circle or a bracket touches.
      const score = distancePt + getDistance(center, getRectCenter(rect)) / 10;
      if (distancePt <= maxDistancePt && score < minScore) [nearestWord, minScore] = [word, score];
    }
    return nearestWord;
  }

  private listUprightRects(version: VersionName, position: WordPosition, matrix: Matrix): Rect[] {
    const space = this.context.getSpace(version, position.pageIndex);
    return [position.word, position.line].map((rect) =>
      transformRect(matrix, mapSourceRect({ space }, rect)),
    );
  }

  private async loadPosition(
    version: VersionName,
    wordIndex: number,
  ): Promise<WordPosition | null> {
    const words = this.context.alignment.words[version];
    const pageIndex = words.pageIndexes[wordIndex];
    const { geometry, layout } = await this.context.loadPage(version, pageIndex);
    const pageWords = new PageWords(words, layout);
    const word = pageWords.getWordRect(wordIndex);
    if (!word) return null;
    const { rect: line, text: lineText } = pageWords.getLine(wordIndex, word);
    return { pageIndex, geometry, word, line, lineText };
  }
}
