import { LRUCache } from 'lru-cache';
import { MAX_PAGE_SIDE_PT } from '../../../domain/limits';
import { getFrameGeometry, type PdfPageFrame } from '../../../domain/geometry/pageGeometry';
import { PdfError } from '../../rpc/types';
import type { ByteSource } from '../pdfium/ByteSource';
import type { Pdfium } from '../pdfium/Pdfium';
import { PdfiumFile } from '../pdfium/PdfiumFile';
import { DEFAULT_FRAME, PageFrames } from './PageFrames';

/** A loaded page keeps its decoded images: about 25 MB for an A4 colour scan at 300 dpi. */
const MAX_CACHED_PAGE_COUNT = 3;
/** PDFium frees the streams of a closed page only when the document closes. */
const MAX_UNUSED_STREAM_SIZE_BYTES = 6_000_000;

export interface LoadedPage {
  readonly pdfium: Pdfium;
  readonly handle: number;
  /** 0 for a document without a form. */
  readonly formHandle: number;
  /** How much of the file PDFium read to load the page. */
  readonly readSizeBytes: number;
  /** Lazy, because text extraction does not need it. Throws for a page past the size limit. */
  readonly getFrame: () => PdfPageFrame;
}

export function exceedsPageSizeLimit(frame: PdfPageFrame): boolean {
  const { widthPt, heightPt } = getFrameGeometry(frame);
  return Math.max(widthPt, heightPt) > MAX_PAGE_SIDE_PT;
}

export function checkPageSize(frame: PdfPageFrame, pageIndex: number): void {
  if (exceedsPageSizeLimit(frame)) {
    throw new PdfError('PAGE_TOO_LARGE', `pageIndex ${pageIndex} exceeds ${MAX_PAGE_SIDE_PT} pt`);
  }
}

function closePage({ pdfium: { api }, handle, formHandle }: LoadedPage): void {
  if (formHandle !== 0) api.FORM_OnBeforeClosePage(handle, formHandle);
  api.FPDF_ClosePage(handle);
}

/** Loads the pages of one file in bounded memory. Loading a page can replace `file`. */
export class PageLoader {
  file: PdfiumFile;
  readonly frames = new PageFrames(() => this.file);
  /** Pages that are known to exceed the stream size limit. They fail without being loaded. */
  oversizedPageIndexes: readonly number[] = [];
  private maxPageReadSizeBytes = 0;
  private form: { info: number; handle: number } | null = null;
  private readonly cachedPages = new LRUCache<number, LoadedPage>({
    max: MAX_CACHED_PAGE_COUNT,
    dispose: closePage,
  });

  constructor(
    private readonly pdfium: Pdfium,
    readonly source: ByteSource,
    password: string | null,
  ) {
    this.file = PdfiumFile.open(pdfium, source, password);
  }

  /** Keeps the page loaded for further requests. It is valid until the next page is loaded. */
  getPage(pageIndex: number): LoadedPage {
    const page = this.cachedPages.get(pageIndex) ?? this.loadPage(pageIndex);
    this.cachedPages.set(pageIndex, page);
    return page;
  }

  /** Uses a page once, without evicting the visible pages from the cache. */
  visitPage<Result>(pageIndex: number, visitor: (page: LoadedPage) => Result): Result {
    const cachedPage = this.cachedPages.peek(pageIndex);
    if (cachedPage) return visitor(cachedPage);
    const page = this.loadPage(pageIndex);
    try {
      return visitor(page);
    } finally {
      closePage(page);
    }
  }

  /** Discards everything that PDFium has cached of the file. */
  reopenFile(): void {
    const reopenedFile = PdfiumFile.open(this.pdfium, this.file.source, this.file.acceptedPassword);
    this.close();
    this.file = reopenedFile;
  }

  close(): void {
    this.cachedPages.clear();
    if (this.form) {
      this.pdfium.api.PDFiumExt_ExitFormFillEnvironment(this.form.handle);
      this.pdfium.api.PDFiumExt_CloseFormFillInfo(this.form.info);
      this.form = null;
    }
    this.file.close();
  }

  private loadPage(pageIndex: number): LoadedPage {
    if (this.oversizedPageIndexes.includes(pageIndex)) {
      throw new PdfError('STREAM_TOO_LARGE', `pageIndex ${pageIndex} exceeded the limit before`);
    }
    if (this.getUnusedSizeBytes() > MAX_UNUSED_STREAM_SIZE_BYTES) this.reopenFile();
    const { api } = this.pdfium;
    // By index, a reopened file would read the dictionaries of all preceding pages again.
    const objectNumber = this.frames.getObjectNumber(pageIndex);
    const previousSizeBytes = this.file.readSizeBytes;
    const handle =
      api.EPDFDoc_LoadPageByObjectNumber(this.file.handle, objectNumber) ||
      api.FPDF_LoadPage(this.file.handle, pageIndex);
    if (handle === 0) {
      throw new PdfError('PAGE_FAILED', `FPDF_LoadPage failed for pageIndex ${pageIndex}`);
    }
    const getFrame = (): PdfPageFrame => {
      const frame = this.frames.getFrame(pageIndex) ?? DEFAULT_FRAME;
      checkPageSize(frame, pageIndex);
      return frame;
    };
    const readSizeBytes = this.file.readSizeBytes - previousSizeBytes;
    this.maxPageReadSizeBytes = Math.max(this.maxPageReadSizeBytes, readSizeBytes);
    return {
      pdfium: this.pdfium,
      handle,
      formHandle: this.getFormHandle(),
      readSizeBytes,
      getFrame,
    };
  }

  /** The largest page counts as used, because the others may share its fonts and images. */
  private getUnusedSizeBytes(): number {
    const sizesBytes = [...this.cachedPages.values()].map((page) => page.readSizeBytes);
    const usedSizeBytes = sizesBytes.reduce((sum, size) => sum + size, this.maxPageReadSizeBytes);
    return this.file.readSizeBytes - usedSizeBytes;
  }

  /** The form environment draws field values. This build of PDFium has no JavaScript engine. */
  private getFormHandle(): number {
    const { api } = this.pdfium;
    if (!this.form && api.FPDF_GetFormType(this.file.handle) !== 0) {
      const info = api.PDFiumExt_OpenFormFillInfo();
      this.form = { info, handle: api.PDFiumExt_InitFormFillEnvironment(this.file.handle, info) };
    }
    return this.form?.handle ?? 0;
  }
}
