/** Pages that were created together have consecutive IDs, so a list of them is short as runs. */
import { visitInTimeSlices } from '../../domain/timeSlices';
import { getNextPageId } from '../../storage/rows/pageIds';

type IdRun = [firstId: string, pageCount: number];

export async function listIdRuns(pageIds: readonly string[]): Promise<IdRun[]> {
  const runs: IdRun[] = [];
  let expectedId: string | null = null;
  await visitInTimeSlices(pageIds, (pageId) => {
    if (pageId === expectedId) runs[runs.length - 1][1]++;
    else runs.push([pageId, 1]);
    expectedId = getNextPageId(pageId);
  });
  return runs;
}

export async function expandIdRuns(runs: readonly IdRun[]): Promise<string[]> {
  const pageIds: string[] = [];
  for (const [firstId, pageCount] of runs) {
    let pageId = firstId;
    await visitInTimeSlices(new Array<never>(pageCount).keys(), () => {
      pageIds.push(pageId);
      pageId = getNextPageId(pageId);
    });
  }
  return pageIds;
}
