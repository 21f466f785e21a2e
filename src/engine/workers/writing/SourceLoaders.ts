import type { Rect } from '../../../domain/geometry/geometry';
import type { PdfPageFrame } from '../../../domain/geometry/pageGeometry';
import { PdfError } from '../../rpc/types';
import type { LazyBytes } from '../bytes/LazyBytes';
import { toByteSource } from '../pdfium/ByteSource';
import type { Pdfium } from '../pdfium/Pdfium';
import { readEmbeddedAnnotations } from '../reader/embeddedAnnotations';
import { PageLoader } from '../reader/PageLoader';
import { readDarkRegions } from '../rendering/renderPage';
import type { WriteContext } from '../writer/writeContext';

/** `loader` would find `frame` only by reading the frames of all preceding pages. */
function readPageRegions(loader: PageLoader, pageIndex: number, frame: PdfPageFrame): Rect[] {
  try {
    return loader.visitPage(pageIndex, (page) =>
      readDarkRegions({ ...page, getFrame: () => frame }),
    );
  } catch (error) {
    // A page that does not render is blank on screen, and must not block the export.
    if (error instanceof PdfError) return [];
    throw error;
  }
}

/** Opens each source once, so that a job and its verification share PDFium's parsed page tree. */
export class SourceLoaders {
  private readonly loaders = new Map<LazyBytes, PageLoader>();

  constructor(readonly pdfium: Pdfium) {}

  getLoader(bytes: LazyBytes, password: string | null): PageLoader {
    const loader =
      this.loaders.get(bytes) ?? new PageLoader(this.pdfium, toByteSource(bytes), password);
    this.loaders.set(bytes, loader);
    return loader;
  }

  readonly readDarkRegions: WriteContext['readDarkRegions'] = async (
    { bytes, password },
    pageIndex,
    frame,
  ) => readPageRegions(this.getLoader(bytes, password), pageIndex, frame);

  readonly readAnnotations: WriteContext['readAnnotations'] = async (
    { bytes, password },
    pageIndex,
  ) =>
    readEmbeddedAnnotations(this.getLoader(bytes, password), pageIndex, { includesGraphics: true });

  close(): void {
    for (const loader of this.loaders.values()) loader.close();
  }
}
