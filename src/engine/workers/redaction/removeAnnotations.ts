import type { Rect } from '../../../domain/geometry/geometry';
import { transformRect } from '../../../domain/geometry/matrix';
import { getPageToUserMatrix } from '../../../domain/geometry/pageGeometry';
import { TextRedactor } from '../../../domain/redaction/TextRedactor';
import { PdfError } from '../../rpc/types';
import type { PageIndexList, RedactionJob } from '../../rpc/writeJob';
import type { Pdfium } from '../pdfium/Pdfium';
import { removeReplacedContent } from '../writer/export/editComments';
import { listRankedComments } from '../writer/export/embeddedMarks';
import { resolveDict, type CosDict } from '../writer/objects/model';
import { readPageFrame } from '../writer/objects/pageFrame';
import type { SourceFile } from '../writer/objects/sourceFile';
import { readAppearanceText } from './readAppearanceText';
import { redactAnnotations } from './redactAnnotations';

export function getPage({ pages }: SourceFile, pageIndex: number): CosDict {
  const page = pages.at(pageIndex);
  if (!page) throw new PdfError('DAMAGED', `pageIndex ${pageIndex} is not in the page tree`);
  return page;
}

export function toUserRects(page: CosDict, rects: readonly Rect[]): Rect[] {
  const pageToUser = getPageToUserMatrix(readPageFrame(page));
  return rects.map((rect) => transformRect(pageToUser, rect));
}

function listRemovedIndexes(listsByPage: readonly (CosDict | null)[][]): PageIndexList[] {
  return listsByPage
    .map((annotations, pageIndex): PageIndexList => [
      pageIndex,
      annotations.flatMap((annotation, index) => (annotation?.isRemoved ? index : [])),
    ])
    .filter(([, indexes]) => indexes.length > 0);
}

/** Removes the annotations that `job` concerns, and returns their ranks and their indexes in /Annots. */
export function removeAnnotations(
  file: SourceFile,
  job: RedactionJob,
  pdfium: Pdfium,
): { ranks: PageIndexList[]; indexes: PageIndexList[] } {
  const texts = new TextRedactor(job.terms);
  const annotationsByPage = file.pages.map((page) => page.getList('Annots').map(resolveDict));
  const commentsByPage = file.pages.map(listRankedComments);
  const coveredComments = new Set(
    job.coveredComments.flatMap(([pageIndex, ranks]) =>
      ranks.map((rank) => commentsByPage[pageIndex][rank]),
    ),
  );
  const areasByPage = new Map(
    job.pages.map(({ pageIndex, rects, unmarkedRects }) => {
      const page = getPage(file, pageIndex);
      return [page, toUserRects(page, [...rects, ...unmarkedRects])];
    }),
  );
  removeReplacedContent(file, job.commentEdits);
  redactAnnotations(
    { ...file, keptPages: new Set(file.pages), removedPages: [] },
    areasByPage,
    (annotation) =>
      coveredComments.has(annotation) ||
      (annotation.get('Subtype') === '/FileAttachment' && !job.shouldKeepAttachments) ||
      texts.containsTerm(readAppearanceText(pdfium, annotation)),
  );
  return {
    ranks: listRemovedIndexes(commentsByPage),
    indexes: listRemovedIndexes(annotationsByPage),
  };
}
