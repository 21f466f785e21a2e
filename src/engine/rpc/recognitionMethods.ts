import type { RecognisedLine, RecognitionLanguage } from '../../domain/text/recognisedText';
import type { PdfSource } from './types';
import type { FileCallbacks } from './writingMethods';

export interface RecognitionRequest {
  readonly source: PdfSource;
  readonly pageIndex: number;
  /** Used unless the page's own words indicate another language. */
  readonly defaultLanguage: RecognitionLanguage;
}

export interface RecognisedPage {
  readonly language: RecognitionLanguage;
  /** In reading order, without the text that the PDF itself has. */
  readonly lines: readonly RecognisedLine[];
}

export interface RecognitionMethods {
  recognisePage(request: RecognitionRequest, callbacks: FileCallbacks): Promise<RecognisedPage>;
}
