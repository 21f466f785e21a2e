import { transformRect } from '../../../../domain/geometry/matrix';
import { getUserToPageMatrix } from '../../../../domain/geometry/pageGeometry';
import type { FileInspection } from '../../../rpc/writingMethods';
import { listAnnotationRects } from '../content/annotationRects';
import { isComment } from '../export/embeddedMarks';
import { readText } from '../objects/fieldEntries';
import type { CosDict } from '../objects/model';
import { readPageFrame } from '../objects/pageFrame';
import type { SourceFile } from '../objects/sourceFile';
import { listAttachments } from '../pagePlan/attachments';
import { isFileAnnotation } from './cleanFile';
import { listResourceImages } from './imageScales';

function getAttachmentName(specification: CosDict | null): string {
  return readText(specification?.get('UF') ?? specification?.get('F') ?? null);
}

export function inspectFile({ catalog, pages }: SourceFile): FileInspection {
  const attachments: FileInspection['attachments'][number][] = [];
  for (const specification of new Set(listAttachments(catalog))) {
    if (specification.getDict('EF'))
      attachments.push({ name: getAttachmentName(specification), pageIndex: null });
  }
  const commentPageIndexes: number[] = [];
  const redactions: FileInspection['redactions'][number][] = [];
  for (const [pageIndex, page] of pages.entries()) {
    for (const annotation of page.getDicts('Annots')) {
      if (isFileAnnotation(annotation)) {
        attachments.push({ name: getAttachmentName(annotation.getDict('FS')), pageIndex });
      } else if (isComment(annotation) && annotation.get('Subtype') !== '/Popup') {
        commentPageIndexes.push(pageIndex);
      }
      if (annotation.get('Subtype') !== '/Redact') continue;
      const userToPage = getUserToPageMatrix(readPageFrame(page));
      const rects = listAnnotationRects(annotation).map((rect) => transformRect(userToPage, rect));
      redactions.push({ pageIndex, rects });
    }
  }
  return { attachments, commentPageIndexes, redactions };
}

/** Returns the first page whose resources hold the most image data. */
export function findImagePageIndex({ pages }: SourceFile): number {
  const sizesByResources = new Map<CosDict | null, number>();
  const sizesBytes = pages.map((page) => {
    const resources = page.getDict('Resources');
    const sizeBytes =
      sizesByResources.get(resources) ??
      listResourceImages(page).reduce((sum, image) => sum + (image.getNumber('Length') ?? 0), 0);
    sizesByResources.set(resources, sizeBytes);
    return sizeBytes;
  });
  return sizesBytes.indexOf(Math.max(...sizesBytes));
}
