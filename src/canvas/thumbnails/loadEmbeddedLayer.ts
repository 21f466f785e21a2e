import {
  isDrawnAsItems,
  listMarkItems,
  listMarks,
  mapAnnotation,
} from '../../domain/comments/embeddedMark';
import { isHiddenInFile, listHiddenRanks } from '../../domain/comments/ranks';
import type { PageSpace } from '../../domain/geometry/pageGeometry';
import type { PageItem } from '../../domain/items/pageItems';
import type { PdfDocument, RequestOptions } from '../../engine/PdfDocument';
import type { EncodedImage } from '../../engine/rpc/types';

interface EditedPage {
  readonly pdf: PdfDocument;
  readonly pdfPageIndex: number;
  readonly space: PageSpace | null | undefined;
  readonly items: readonly PageItem[];
}

/** The file's annotations that the user has moved or restyled. */
export interface EmbeddedLayer {
  readonly items: readonly PageItem[];
  /** The pictures of the images among `items`, which have no file. */
  readonly imagesByFileId: ReadonlyMap<string, EncodedImage>;
}

/** Renders the page as displayed, without the annotations that `loadEmbeddedLayer` returns. */
export function renderEditedPage(
  { pdf, pdfPageIndex: pageIndex, items }: EditedPage,
  maxSidePx: number,
  options: RequestOptions,
): Promise<EncodedImage> {
  const hiddenRanks = listHiddenRanks(items);
  return hiddenRanks.length > 0
    ? pdf.renderEditedThumbnail({ pageIndex, maxSidePx, hiddenRanks }, options)
    : pdf.renderThumbnail(pageIndex, maxSidePx, options);
}

/** `maxSidePx` is that of the page's image. */
export async function loadEmbeddedLayer(
  { pdf, pdfPageIndex: pageIndex, space, items: pageItems }: EditedPage,
  maxSidePx: number,
  options: RequestOptions,
): Promise<EmbeddedLayer> {
  const items: PageItem[] = [];
  const imagesByFileId = new Map<string, EncodedImage>();
  if (listHiddenRanks(pageItems).length === 0) return { items, imagesByFileId };
  const annotations = (await pdf.getPageAnnotations(pageIndex, options)).map((annotation) =>
    mapAnnotation(space, annotation),
  );
  for (const mark of listMarks('', annotations, pageItems)) {
    const { edit } = mark;
    if (!isHiddenInFile(edit)) continue;
    if (isDrawnAsItems(mark)) {
      items.push(...listMarkItems(mark));
      continue;
    }
    const request = { pageIndex, rank: edit.rank, maxSidePx: Math.ceil(maxSidePx / 2) };
    imagesByFileId.set(edit.id, await pdf.renderAnnotation(request, options));
    const { id, pageId, createdAt } = edit;
    const rect = { ...edit.rect, rotation: 0 } as const;
    items.push({ kind: 'image', id, pageId, createdAt, zIndex: -1, rect, fileId: id });
  }
  return { items, imagesByFileId };
}
