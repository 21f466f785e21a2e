/** The parts of `WriteContext` through which PDFium interprets a damaged file. */
import { concatenateLazily, type LazyBytes } from '../bytes/LazyBytes';
import { toByteSource } from '../pdfium/ByteSource';
import type { Pdfium } from '../pdfium/Pdfium';
import { PdfiumFile } from '../pdfium/PdfiumFile';
import type { WriteContext } from '../writer/writeContext';

/** The result keeps its encryption. */
function rewriteFile(file: PdfiumFile): LazyBytes {
  const chunks: Uint8Array[] = [];
  file.writeCopy((chunk) => chunks.push(chunk.slice()));
  return concatenateLazily(chunks);
}

function listPageObjectNumbers({ pdfium, handle, pageCount }: PdfiumFile): number[] {
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    pdfium.api.EPDFDoc_GetPageObjectNumberByIndex(handle, pageIndex),
  );
}

export function createRepairMethods(
  getPdfium: () => Promise<Pdfium>,
): Pick<WriteContext, 'rewriteWithPdfium' | 'listPageObjectNumbers'> {
  const createFileMethod =
    <Result>(readFile: (file: PdfiumFile) => Result) =>
    async (bytes: LazyBytes, { password }: { password: string | null }): Promise<Result> => {
      const file = PdfiumFile.open(await getPdfium(), toByteSource(bytes), password);
      try {
        return readFile(file);
      } finally {
        file.close();
      }
    };
  return {
    rewriteWithPdfium: createFileMethod(rewriteFile),
    listPageObjectNumbers: createFileMethod(listPageObjectNumbers),
  };
}
