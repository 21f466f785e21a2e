/** Reads a part of a PDF for use elsewhere. Nothing under a redaction mark is included. */
import { getRectUnion, type Rect } from '../../domain/geometry/geometry';
import { filterItems } from '../../domain/items/itemOperations';
import { coversGlyph } from '../../domain/redaction/coverage';
import { joinParagraphs, type JoinedText } from '../../domain/structure/joinParagraphs';
import type { TextRange } from '../../domain/text/foldText';
import { REPLACEMENT } from '../../domain/text/redactedText';
import { getGlyphRect } from '../../domain/text/textGeometry';
import type { DocumentModel } from '../DocumentModel';
import type { PageStructureSource } from '../PageStructureSource';

export interface PassagePart {
  readonly pageIndex: number;
  /** In reading order. */
  readonly ranges: readonly TextRange[];
}

/** In page points. Includes the marks that are not saved yet. */
export async function loadRedactedRects(model: DocumentModel, pageIndex: number): Promise<Rect[]> {
  const { objects } = await model.contents.loadContent(model.pages[pageIndex].id);
  return filterItems(objects, 'redaction').flatMap(({ rects }) => rects);
}

/** Returns the passage if a redaction mark covers any of it, and otherwise null. */
export async function readRedactedPassage(
  model: DocumentModel,
  structureSource: Pick<PageStructureSource, 'loadStructure'>,
  parts: readonly PassagePart[],
): Promise<string | null> {
  const rectLists = await Promise.all(
    parts.map(({ pageIndex }) => loadRedactedRects(model, pageIndex)),
  );
  if (rectLists.flat().length === 0) return null;
  const { text } = await readPassage(model, structureSource, parts);
  return text.includes(REPLACEMENT) ? text : null;
}

export async function readPassage(
  model: DocumentModel,
  structureSource: Pick<PageStructureSource, 'loadStructure'>,
  parts: readonly PassagePart[],
): Promise<JoinedText> {
  const pages = parts.map(async ({ pageIndex, ranges }) => {
    const [structure, redactedRects] = await Promise.all([
      structureSource.loadStructure(pageIndex),
      loadRedactedRects(model, pageIndex),
    ]);
    const isHidden = (offset: number): boolean => {
      if (redactedRects.length === 0) return false;
      // A character without a box, such as the second of a ligature, is grouped with its neighbours.
      const rect = getGlyphRect(structure.layout, offset);
      const rects = rect
        ? [rect]
        : [-1, 1].flatMap((step) => getGlyphRect(structure.layout, offset + step) ?? []);
      return rects.length > 0 && coversGlyph(redactedRects, getRectUnion(rects));
    };
    return { structure, ranges, isHidden };
  });
  return joinParagraphs(await Promise.all(pages));
}
