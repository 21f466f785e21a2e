import { foldText } from '../../../domain/text/foldText';
import type { TextLayout } from '../../../domain/text/textLayout';
import type { DecodeRequest, TextMethods } from '../../rpc/textMethods';
import { PdfError } from '../../rpc/types';
import type { ByteSource } from '../pdfium/ByteSource';
import { layoutRuns } from './layoutRuns';
import { PdfjsFile } from './PdfjsFile';

/** pdf.js keeps every range that it has read until the document closes. */
const REOPEN_THRESHOLD_BYTES = 32_000_000;

function listWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Ignores where the two extractors disagree on a space. */
function containsNewWord(text: string, knownText: string): boolean {
  const knownLetters = listWords(knownText).join('');
  return listWords(text).some((word) => word.length > 1 && !knownLetters.includes(word));
}

/** Extracts text with pdf.js, which decodes more fonts than PDFium. It keeps one file open. */
export class TextService implements TextMethods {
  private openFile: { documentId: number; file: PdfjsFile } | null = null;

  constructor(private readonly openSource: (document: DecodeRequest['document']) => ByteSource) {}

  async decodePage({ document, pageIndex, layout }: DecodeRequest): Promise<TextLayout | null> {
    const file = await this.getFile(document);
    const runs = await file.readTextRuns(pageIndex).catch((error: unknown) => {
      throw new PdfError(
        'PAGE_FAILED',
        `pdf.js failed for pageIndex ${pageIndex}: ${String(error)}`,
      );
    });
    const decodedLayout = layoutRuns(runs, layout);
    return containsNewWord(decodedLayout.text, layout.text) ? decodedLayout : null;
  }

  private async getFile(document: DecodeRequest['document']): Promise<PdfjsFile> {
    const { documentId, password } = document;
    const previous = this.openFile;
    if (
      previous?.documentId === documentId &&
      previous.file.readSizeBytes < REOPEN_THRESHOLD_BYTES
    ) {
      return previous.file;
    }
    const file = new PdfjsFile(this.openSource(document), password);
    this.openFile = { documentId, file };
    await previous?.file.close();
    return file;
  }
}
