import type { RecognitionLanguage } from '../../domain/text/recognisedText';
import { INPUT_PAUSE_MS, waitUntilUserIdle } from '../../domain/userActivity';
import { hasPdfErrorCode } from '../../engine/rpc/types';
import type { PdfSession } from '../PdfSessions';

/**
 * One entry per page that can be in the engine at a time: how long the user must have been idle for
 * it to start. So one page at most starts between two strokes or scrolls, and none during one.
 */
const IDLE_DURATIONS_MS = [INPUT_PAUSE_MS, 1500, 1500];

/** Returns `pageIndexes`, which ascend, from `startIndex` to the end and then from the beginning. */
export function orderFromPage(pageIndexes: readonly number[], startIndex: number): number[] {
  return [
    ...pageIndexes.filter((pageIndex) => pageIndex >= startIndex),
    ...pageIndexes.filter((pageIndex) => pageIndex < startIndex),
  ];
}

/**
 * Recognises and saves the file's pages in the order of `pageIndexes`. A page that the engine fails
 * on is skipped. After any other error, the caller must abort `signal` to end the other pages.
 */
export async function recognisePages(
  { pdf, textSource }: Pick<PdfSession, 'pdf' | 'textSource'>,
  pageIndexes: readonly number[],
  signal: AbortSignal,
  onPageEnd: (hasFailed: boolean) => void,
): Promise<void> {
  const remainingIndexes = [...pageIndexes];
  let defaultLanguage: RecognitionLanguage = 'eng';

  async function recognisePage(pageIndex: number): Promise<void> {
    try {
      const { language, lines } = await pdf.recognisePage({ pageIndex, defaultLanguage }, signal);
      defaultLanguage = language;
      await waitUntilUserIdle(signal);
      await textSource.saveRecognisedLines(pageIndex, lines);
      onPageEnd(false);
    } catch (error) {
      const codes = ['PAGE_FAILED', 'PAGE_TOO_LARGE', 'STREAM_TOO_LARGE', 'ENGINE_FAILED'] as const;
      if (!hasPdfErrorCode(error, ...codes)) throw error;
      onPageEnd(true);
    }
  }

  await Promise.all(
    IDLE_DURATIONS_MS.map(async (idleDurationMs) => {
      while (remainingIndexes.length > 0) {
        await waitUntilUserIdle(signal, idleDurationMs);
        const pageIndex = remainingIndexes.shift();
        if (pageIndex !== undefined) await recognisePage(pageIndex);
      }
    }),
  );
}
