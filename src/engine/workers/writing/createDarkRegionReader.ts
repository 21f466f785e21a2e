import type { Rect } from '../../../domain/geometry/geometry';
import { PdfError } from '../../rpc/types';
import { toByteSource } from '../pdfium/ByteSource';
import type { Pdfium } from '../pdfium/Pdfium';
import { PageLoader } from '../reader/PageLoader';
import { readDarkRegions } from '../rendering/renderPage';
import type { WriteContext } from '../writer/writeContext';

function readPageRegions(loader: PageLoader, pageIndex: number): Rect[] {
  try {
    return loader.visitPage(pageIndex, readDarkRegions);
  } catch (error) {
    // A page that does not render is blank on screen, and must not block the export.
    if (error instanceof PdfError) return [];
    throw error;
  }
}

export function createDarkRegionReader(
  getPdfium: () => Promise<Pdfium>,
): WriteContext['readDarkRegions'] {
  return async (bytes, { password, pageIndexes }) => {
    const loader = new PageLoader(await getPdfium(), toByteSource(bytes), password);
    try {
      return new Map(pageIndexes.map((index) => [index, readPageRegions(loader, index)]));
    } finally {
      loader.close();
    }
  };
}
