import type { TextLayout } from '../../domain/text/textLayout';
import type { DocumentDescriptor } from './protocol';

export interface DecodeRequest {
  readonly document: DocumentDescriptor;
  readonly pageIndex: number;
  /** PDFium's layout of the page. */
  readonly layout: TextLayout;
}

export interface TextMethods {
  /** Extracts the page with pdf.js. Returns null if that finds no word that `layout` lacks. */
  decodePage(request: DecodeRequest): Promise<TextLayout | null>;
}
