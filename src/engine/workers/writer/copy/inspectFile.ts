import type { FileInspection } from '../../../rpc/writingMethods';
import { isComment } from '../export/embeddedMarks';
import { readText } from '../objects/fieldEntries';
import type { CosDict } from '../objects/model';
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
  for (const [pageIndex, page] of pages.entries()) {
    for (const annotation of page.getDicts('Annots')) {
      if (isFileAnnotation(annotation)) {
        attachments.push({ name: getAttachmentName(annotation.getDict('FS')), pageIndex });
      } else if (isComment(annotation) && annotation.get('Subtype') !== '/Popup') {
        commentPageIndexes.push(pageIndex);
      }
    }
  }
  return { attachments, commentPageIndexes };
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
