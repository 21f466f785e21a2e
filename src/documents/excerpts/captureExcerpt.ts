/** Collects what an excerpt will show and where it came from, before a notebook is involved. */
import type { Size } from '../../domain/geometry/geometry';
import type { OrientedRect } from '../../domain/geometry/pageGeometry';
import { mapRectToSource, unmapSourceRect } from '../../domain/geometry/sourceMapping';
import { createId } from '../../domain/id';
import type { ExcerptSource } from '../../domain/items/excerpt';
import type { ExcerptAnchor } from '../../domain/items/pageItems';
import { getBaseName } from '../../domain/library/names';
import { findRangesInRects } from '../../domain/text/textGeometry';
import type { DocumentSession } from '../DocumentSession';
import type { PageStructureSource } from '../PageStructureSource';
import { readPassage, type PassagePart } from './readPassage';

/** The part of a region that is on one page. */
interface RegionPart extends Partial<Pick<PassagePart, 'ranges'>> {
  readonly pageIndex: number;
  /** In page points. Without `ranges`, the text within them is taken. */
  readonly rects: readonly OrientedRect[];
}

export interface Region {
  readonly type: 'text' | 'area';
  /** In page order. An area has one part, with one rectangle. */
  readonly parts: readonly RegionPart[];
}

export interface ExcerptPicture {
  /** A temporary file until an item refers to it. */
  readonly fileId: string;
  readonly sizePt: Size;
}

export interface CapturedExcerpt {
  readonly text: string;
  readonly picture?: ExcerptPicture;
  /** One per page, with the offset at which its part of `text` begins. */
  readonly origins: readonly {
    readonly textOffset: number;
    readonly anchor: ExcerptAnchor;
    readonly source: ExcerptSource;
  }[];
}

export async function captureExcerpt(
  { document, model }: Pick<DocumentSession, 'document' | 'model'>,
  structureSource: Pick<PageStructureSource, 'loadStructure'>,
  { type, parts }: Region,
  pageLabels: readonly string[] | null,
): Promise<CapturedExcerpt> {
  const { pages } = model;
  const passageParts = parts.map(async ({ pageIndex, rects, ranges }) => ({
    pageIndex,
    ranges:
      ranges ?? findRangesInRects((await structureSource.loadStructure(pageIndex)).layout, rects),
  }));
  const passage = await readPassage(model, structureSource, await Promise.all(passageParts));
  // Redaction recognises the anchors of one excerpt by their common time.
  const createdAt = Date.now();
  const origins = parts.map(({ pageIndex, rects }, index) => {
    const page = pages[pageIndex];
    const anchor: ExcerptAnchor = {
      kind: 'excerptAnchor',
      id: createId(),
      pageId: page.id,
      zIndex: 0,
      createdAt,
      target: type,
      rects: rects.map((rect) =>
        type === 'text' ? unmapSourceRect(page, rect) : { ...rect, ...mapRectToSource(page, rect) },
      ),
    };
    const label = pageLabels?.[pageIndex]?.trim();
    const source = {
      documentId: document.id,
      anchorId: anchor.id,
      name: getBaseName(document.name, 'pdf'),
      pageIndex,
      pageLabel: label && label !== String(pageIndex + 1) ? label : null,
    };
    return { textOffset: passage.pageOffsets[index], anchor, source };
  });
  return { text: passage.text, origins };
}
