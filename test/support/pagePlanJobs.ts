import type { PlannedPage } from '../../src/domain/pages/pagePlan';
import { runVerifiedJob } from './nodeEngine';

export function buildSourcePages(pageIndexes: readonly number[], sourceIndex = 0): PlannedPage[] {
  return pageIndexes.map((pageIndex) => ({
    type: 'source',
    sourceIndex,
    pageIndex,
    addedRotation: 0,
  }));
}

/** Returns the output that PDFium has verified. `passwords` is parallel to `files`. */
export async function writePages(
  files: Uint8Array[],
  pages: PlannedPage[],
  passwords: (string | null)[] = [],
) {
  const sources = files.map((_, index) => ({
    path: String(index),
    password: passwords[index] ?? null,
  }));
  const output = await runVerifiedJob(
    { type: 'pagePlan', sources, pages },
    Object.fromEntries(files.entries()),
  );
  return output.bytes;
}
