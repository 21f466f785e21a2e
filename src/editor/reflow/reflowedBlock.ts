import type { Point } from '../../domain/geometry/geometry';
import type { ContentBlock, PageStructure } from '../../domain/structure/pageStructure';
import { getStartPoint } from '../../domain/structure/readingOrder';
import { listBlockWords, type Word } from '../../domain/structure/words';

/** A block with all that showing it needs. It does not retain the page's layout. */
export interface ReflowedBlock
  extends ContentBlock, Pick<PageStructure, 'rotation' | 'bodySizePt'> {
  readonly pageIndex: number;
  readonly startPoint: Point;
  /** Empty for a figure. */
  readonly words: readonly Word[];
}

export function createReflowedBlock(
  structure: PageStructure,
  pageIndex: number,
  block: ContentBlock,
): ReflowedBlock {
  const { layout, rotation, bodySizePt } = structure;
  const words = block.type === 'figure' ? [] : listBlockWords(layout, block);
  return {
    ...block,
    pageIndex,
    rotation,
    bodySizePt,
    words,
    startPoint: getStartPoint(structure, block),
  };
}
