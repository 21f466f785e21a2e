import { observable, runInAction } from 'mobx';
import type { EmbeddedAnnotation } from '../../domain/pdfContent';
import type { PdfDocument } from '../../engine/PdfDocument';

/** False for free text, which is already visible on the page. */
export function hasHiddenText({ type, noteText }: EmbeddedAnnotation): boolean {
  return type !== 'freeText' && !!noteText;
}

/** The comments that other apps added to the visible pages. */
export class CommentCache {
  private readonly commentsByPageIndex = observable.map<number, readonly EmbeddedAnnotation[]>([], {
    deep: false,
  });

  constructor(private readonly pdf: Pick<PdfDocument, 'getEmbeddedAnnotations'>) {}

  /** Observable. Undefined until the page is loaded. */
  getComments(pageIndex: number): readonly EmbeddedAnnotation[] | undefined {
    return this.commentsByPageIndex.get(pageIndex);
  }

  /** Loads `pageIndexes`, and evicts every other page. */
  async loadPages(pageIndexes: readonly number[]): Promise<void> {
    const { commentsByPageIndex } = this;
    runInAction(() => {
      for (const pageIndex of commentsByPageIndex.keys())
        if (!pageIndexes.includes(pageIndex)) commentsByPageIndex.delete(pageIndex);
    });
    const loadPage = async (pageIndex: number): Promise<void> => {
      const marks = await this.pdf.getEmbeddedAnnotations(pageIndex, 1, { priority: 'prefetch' });
      runInAction(() => commentsByPageIndex.set(pageIndex, marks.filter(hasHiddenText)));
    };
    await Promise.all(pageIndexes.filter((index) => !commentsByPageIndex.has(index)).map(loadPage));
  }
}
