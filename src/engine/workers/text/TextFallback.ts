import { AbortError } from '../../../domain/task';
import type { PageText } from '../../../domain/text/pageText';
import type { TextLayout } from '../../../domain/text/textLayout';
import { isEngineFailure } from '../../rpc/createRpc';
import type { ReadRequest } from '../../rpc/protocol';
import type { ExtractedLayout, ExtractedPage } from '../../rpc/readMethods';
import { PdfError } from '../../rpc/types';
import type { ServiceCaller } from '../serveMethods';

/** Replaces the pages of one document that PDFium could not decode with those of the text service. */
export class TextFallback {
  private isStopped = false;
  /** Set by a crash or timeout, which each further page would repeat. */
  private hasServiceFailed = false;

  constructor(private readonly callService: ServiceCaller) {}

  async completeLayout(
    request: ReadRequest,
    pageIndex: number,
    { layout, hasUndecodedText }: ExtractedLayout,
  ): Promise<TextLayout> {
    if (!hasUndecodedText) return layout;
    return (await this.decodePage(request, pageIndex, layout)) ?? layout;
  }

  async completePages(
    request: ReadRequest,
    startIndex: number,
    pages: readonly ExtractedPage[],
  ): Promise<PageText[]> {
    const pageTexts: PageText[] = [];
    for (const [offset, { pageText, undecodedLayout }] of pages.entries()) {
      const layout =
        undecodedLayout && (await this.decodePage(request, startIndex + offset, undecodedLayout));
      pageTexts.push(layout ? { ...pageText, source: 'pdfjs', text: layout.text } : pageText);
    }
    return pageTexts;
  }

  /** Makes unfinished calls reject with `AbortError`. */
  stopDecoding(): void {
    this.isStopped = true;
  }

  /** Returns null, which keeps the words that PDFium did decode, if pdf.js cannot read the page. */
  private async decodePage(
    { document, priority }: ReadRequest,
    pageIndex: number,
    layout: TextLayout,
  ): Promise<TextLayout | null> {
    if (this.isStopped) throw new AbortError();
    if (this.hasServiceFailed) return null;
    try {
      return await this.callService(
        'text',
        'decodePage',
        { document, pageIndex, layout },
        priority,
      );
    } catch (error) {
      if (!(error instanceof PdfError)) throw error;
      this.hasServiceFailed ||= isEngineFailure(error);
      return null;
    }
  }
}
