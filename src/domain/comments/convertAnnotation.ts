/** Turns an annotation of a file into items, to redraw it, to copy it or to import it. */
import type { InkPath } from '../ink/inkPath';
import { ANNOTATION_DEFINITIONS, type PageItem, type Stroke } from '../items/pageItems';
import type { PageAnnotation } from '../pdfContent';

export type ItemIdentity = Pick<PageItem, 'id' | 'pageId' | 'zIndex' | 'createdAt'>;

export function getStrokeId(annotationId: string, strokeIndex: number): string {
  return `${annotationId}/${strokeIndex}`;
}

export function createMemberStroke(
  { id, pageId, zIndex, createdAt }: ItemIdentity,
  path: InkPath,
  strokeIndex: number,
): Stroke {
  return {
    ...{ pageId, zIndex, createdAt, ...path },
    kind: 'stroke',
    id: getStrokeId(id, strokeIndex),
    annotationId: id,
    audioClipId: null,
    audioOffsetMs: null,
  };
}

/**
 * Returns the annotation's item, followed by its strokes. An annotation without known geometry
 * becomes a stamp if `pictureFileId` is given, and otherwise has no items.
 */
export function convertAnnotation(
  annotation: PageAnnotation,
  { id, pageId, zIndex, createdAt }: ItemIdentity,
  pictureFileId?: string,
): PageItem[] {
  const { type, rects, noteText, author, quotedText, paths, geometry, frame } = annotation;
  if (type === 'other') return [];
  const fields = {
    ...{ id, pageId, zIndex, createdAt, rects, noteText, author },
    kind: 'annotation',
    color: annotation.color ?? ANNOTATION_DEFINITIONS[type].defaultColor,
    updatedAt: annotation.updatedAt ?? createdAt,
  } as const;
  if (paths) {
    const strokes = paths.map((path, index) => createMemberStroke(fields, path, index));
    return [{ ...fields, type: 'ink' }, ...strokes];
  }
  if (geometry) return [{ ...fields, type: 'shape', geometry }];
  if (frame) return [{ ...fields, type: 'freeText', frame }];
  if (type === 'sticky' || type === 'caret') return [{ ...fields, type }];
  if (type !== 'ink' && type !== 'shape' && type !== 'freeText' && type !== 'stamp')
    return [{ ...fields, type, quotedText }];
  const rect = { ...rects[0], rotation: 0 } as const;
  return pictureFileId ? [{ ...fields, type: 'stamp', rects: [rect], fileId: pictureFileId }] : [];
}
