import type { Document } from '../domain/entities';
import type { PdfEngine } from '../engine/PdfEngine';
import type { Storage } from '../storage/api/Storage';

/** Counts the annotations in an unencrypted PDF's own file, which it reads unless it is indexed. */
export async function countEmbeddedAnnotations(
  { pageTexts, files }: Pick<Storage, 'pageTexts' | 'files'>,
  pdfEngine: Pick<PdfEngine, 'openDocument'>,
  { id, fileId, encrypted }: Document,
): Promise<number> {
  if (fileId === null || encrypted) return 0;
  const isIndexed = (await pageTexts.listUnindexedPageIds(id)).length === 0;
  if (isIndexed) return pageTexts.countEmbeddedAnnotations(id);
  const pdf = await pdfEngine.openDocument({
    path: await files.getFilePath(fileId),
    password: null,
  });
  try {
    const annotations = await pdf.getEmbeddedAnnotations(0, pdf.pageCount);
    return annotations.reduce((sum, { replies }) => sum + 1 + replies.length, 0);
  } finally {
    pdf.close();
  }
}
