import type { AudioClip } from '../../domain/entities';
import { sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { appendPageVisits, getClipKey, readClips, upsertClips } from '../rows/clipRows';
import { IS_PAGE_STROKE } from '../rows/strokeRows';

type IdPairs = readonly (readonly [sourceId: string, targetId: string])[];

/** Whether a stroke or another item of the clip's document refers to it. */
async function hasLinkedItem(
  transaction: Transaction,
  { documentId, id }: AudioClip,
): Promise<boolean> {
  const rowCount = await transaction.selectNumber(sql`
    SELECT 1 FROM pages WHERE document_id = ${documentId} AND (
      EXISTS (
        SELECT 1 FROM stroke_styles
        WHERE page_key = pages.page_key AND style ->> 'audioClipId' = ${id} AND EXISTS (
          SELECT 1 FROM strokes
          WHERE ${IS_PAGE_STROKE} AND strokes.style_index = stroke_styles.style_index))
      OR EXISTS (
        SELECT 1 FROM items
        WHERE page_key = pages.page_key AND iif(json_valid(data), data ->> 'audioClipId', NULL) = ${id}))
    LIMIT 1`);
  return rowCount > 0;
}

/**
 * Adds each target document to the recordings of its source, with the visits of the pages in
 * `pageIdPairs`. With `scope` "linked", it omits a clip that has neither such a visit nor an item in
 * the target.
 */
export async function copyClips(
  transaction: Transaction,
  documentIdPairs: IdPairs,
  pageIdPairs: IdPairs,
  scope: 'all' | 'linked',
): Promise<void> {
  const readDocumentClips = (documentIds: readonly string[]): Promise<AudioClip[]> =>
    readClips(transaction, sql`document_id IN (SELECT value FROM json_each(${documentIds}))`);
  const sourceClips = await readDocumentClips(documentIdPairs.map(([sourceId]) => sourceId));
  if (sourceClips.length === 0) return;
  const targetClips = await readDocumentClips(documentIdPairs.map(([, targetId]) => targetId));
  const existingKeys = new Set(targetClips.map(getClipKey));
  const [documentIds, pageIds] = [new Map(documentIdPairs), new Map(pageIdPairs)];
  const newClips: AudioClip[] = [];
  for (const source of sourceClips) {
    const pageVisits = source.pageVisits.flatMap((visit) => {
      const pageId = pageIds.get(visit.pageId);
      return pageId ? { ...visit, pageId } : [];
    });
    const clip = { ...source, documentId: documentIds.get(source.documentId)!, pageVisits };
    if (existingKeys.has(getClipKey(clip))) await appendPageVisits(transaction, clip);
    else if (scope === 'all' || pageVisits.length > 0 || (await hasLinkedItem(transaction, clip)))
      newClips.push(clip);
  }
  await upsertClips(transaction, newClips);
}
