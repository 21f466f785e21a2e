import type { Document } from '../domain/entities';
import { AbortError } from '../domain/task';
import type { PdfDocument, RequestOptions } from '../engine/PdfDocument';
import type { PageRepository } from '../storage/api/pages';
import type { DocumentModel } from './DocumentModel';

const BLOCK_PAGE_COUNT = 32;
const BACKGROUND_BLOCK_PAGE_COUNT = 512;

/** Measures PDF pages in blocks as they come into view, so opening costs the same at any length. */
export class PageMeasurer {
  private readonly measurementsByBlock = new Map<number, Promise<void>>();
  private isDisposed = false;

  constructor(
    private readonly model: DocumentModel,
    private readonly document: Pick<Document, 'id' | 'fileId'>,
    private readonly pdf: Pick<PdfDocument, 'getPageGeometries'>,
    private readonly repository: Pick<PageRepository, 'savePageGeometries'>,
  ) {}

  /** Resolves once the model has the page's geometry. */
  async measurePage(pageIndex: number): Promise<void> {
    if (this.model.pages[pageIndex].geometry) return;
    const startIndex = pageIndex - (pageIndex % BLOCK_PAGE_COUNT);
    const measurement =
      this.measurementsByBlock.get(startIndex) ??
      this.measureBlock(startIndex, BLOCK_PAGE_COUNT).finally(() =>
        this.measurementsByBlock.delete(startIndex),
      );
    this.measurementsByBlock.set(startIndex, measurement);
    await measurement;
  }

  /** Afterwards no jump waits for a measurement, and no scroll changes the layout. */
  async measureRemainingPages(signal: AbortSignal): Promise<void> {
    const options = { priority: 'index', signal } as const;
    for (let pageIndex = 0; pageIndex < this.model.pages.length; pageIndex++) {
      if (this.model.pages[pageIndex].geometry) continue;
      await this.measureBlock(pageIndex, BACKGROUND_BLOCK_PAGE_COUNT, options);
    }
  }

  /** A result that arrives afterwards is rejected, because its indexes refer to a replaced file. */
  dispose(): void {
    this.isDisposed = true;
  }

  private async measureBlock(
    startIndex: number,
    pageCount: number,
    options?: RequestOptions,
  ): Promise<void> {
    const pages = this.model.pages
      .slice(startIndex, startIndex + pageCount)
      .filter((page) => page.paperStyle === null);
    const pdfStartIndex = pages[0].pdfPageIndex!;
    const geometries = await this.pdf.getPageGeometries(pdfStartIndex, pages.length, options);
    if (this.isDisposed) throw new AbortError();
    this.model.setPageGeometries(pdfStartIndex, geometries);
    const measuredPages = pages.map(({ id }, index) => ({ id, geometry: geometries[index] }));
    // The stored sizes are a cache: after a failed write, the next opening measures again.
    this.repository.savePageGeometries(this.document, measuredPages).catch(() => undefined);
  }
}
