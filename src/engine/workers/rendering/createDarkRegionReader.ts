import type { Rect } from '../../../domain/geometry/geometry';
import { PdfError } from '../../rpc/types';
import type { LazyBytes } from '../bytes/LazyBytes';
import { toByteSource } from '../pdfium/ByteSource';
import type { Pdfium } from '../pdfium/Pdfium';
import { PageLoader } from '../reader/PageLoader';
import { readDarkRegions } from '../reader/renderPage';

/** Returns, by page index, the regions that `PdfDocument.getDarkRegions` gives the screen. */
export type DarkRegionReader = (
  bytes: LazyBytes,
  options: { password: string | null; pageIndexes: readonly number[] },
) => Promise<Map<number, Rect[]>>;

function readPageRegions(loader: PageLoader, pageIndex: number): Rect[] {
  try {
    return loader.visitPage(pageIndex, readDarkRegions);
  } catch (error) {
    // A page that does not render is blank on screen, and must not block the export.
    if (error instanceof PdfError) return [];
    throw error;
  }
}

export function createDarkRegionReader(getPdfium: () => Promise<Pdfium>): DarkRegionReader {
  return async (bytes, { password, pageIndexes }) => {
    const loader = new PageLoader(await getPdfium(), toByteSource(bytes), password);
    try {
      return new Map(pageIndexes.map((index) => [index, readPageRegions(loader, index)]));
    } finally {
      loader.close();
    }
  };
}
