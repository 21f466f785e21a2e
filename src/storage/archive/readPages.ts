import { DecodeUTF8 } from 'fflate';
import type { ChunkProducer } from '../fileContent';
import {
  assertValidArchive,
  parsePage,
  type ArchivedDocument,
  type ArchivedPage,
} from './archiveFormat';

/** A page of 300,000 typical strokes. */
const MAX_LINE_LENGTH = 64_000_000;

async function readLines(
  produceChunks: ChunkProducer,
  handleLine: (line: string) => Promise<void>,
): Promise<void> {
  let lines = [''];
  const decoder = new DecodeUTF8((text) => {
    const [continuation, ...laterLines] = text.split('\n');
    lines = [lines[0] + continuation, ...laterLines];
  });
  await produceChunks(async (chunk) => {
    decoder.push(chunk);
    for (const line of lines.splice(0, lines.length - 1)) await handleLine(line);
    assertValidArchive(
      lines[0].length <= MAX_LINE_LENGTH,
      `line length ${lines[0].length} exceeds ${MAX_LINE_LENGTH}`,
    );
  });
  assertValidArchive(lines[0] === '', 'the pages file does not end with a line break');
}

/** Parses and validates the pages file of `document`, with only one page in memory at a time. */
export async function readPages(
  document: ArchivedDocument,
  produceChunks: ChunkProducer,
  handlePage: (page: ArchivedPage) => Promise<void> | void,
): Promise<void> {
  const isNotebook = document.kind === 'notebook';
  const pageIndexes = new Set<number>();
  if (document.hasPagesFile) {
    await readLines(produceChunks, async (line) => {
      const page = parsePage(line);
      const hasSource = page.paperStyle ? page.geometry : !isNotebook;
      assertValidArchive(
        hasSource && page.pageIndex < document.pageCount && !pageIndexes.has(page.pageIndex),
        `pageIndex ${page.pageIndex} of document ${document.id} is invalid`,
      );
      pageIndexes.add(page.pageIndex);
      await handlePage(page);
    });
  }
  assertValidArchive(
    !isNotebook || pageIndexes.size === document.pageCount,
    `notebook ${document.id} has ${pageIndexes.size} of ${document.pageCount} pages`,
  );
}
