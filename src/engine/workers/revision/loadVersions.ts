import { fromBase64 } from '@exodus/bytes/base64.js';
import { mapConcurrently } from '../../../domain/mapConcurrently';
import { mapPageRanges } from '../../../domain/mapPageRanges';
import { PageCache } from '../../../domain/PageCache';
import { alignVersions, type Alignment } from '../../../domain/revisions/alignment/alignVersions';
import {
  mapVersions,
  type VersionName,
  type VersionPair,
} from '../../../domain/revisions/alignment/VersionPair';
import type { RevisionCallbacks } from '../../rpc/revisionMethods';

const MAX_PREFETCHED_PAGE_COUNT = 160;

/**
 * Aligns the versions. The render worker is idle meanwhile, so it reads the layouts that the items
 * of `oldPageIndexes` are likely to need, and the returned `readPage` serves those from memory.
 */
export async function loadVersions(
  pageCounts: VersionPair<number>,
  oldPageIndexes: readonly number[],
  app: Pick<RevisionCallbacks, 'readTexts' | 'readFingerprint' | 'readPage'>,
): Promise<{ alignment: Alignment; readPage: RevisionCallbacks['readPage'] }> {
  const caches = mapVersions(
    pageCounts,
    (_, version) =>
      new PageCache(MAX_PREFETCHED_PAGE_COUNT, (pageIndex) => app.readPage(version, pageIndex)),
  );
  const readAllTexts = (version: VersionName): Promise<string[]> =>
    mapPageRanges(pageCounts[version], (...range) => app.readTexts(version, ...range));
  const oldIndexes = oldPageIndexes.slice(0, MAX_PREFETCHED_PAGE_COUNT);
  // A page that fails is read again when it is needed, which reports the error.
  void Promise.allSettled([mapConcurrently(oldIndexes, (index) => caches.old.loadValue(index))]);
  const [oldTexts, newTexts] = await Promise.all([readAllTexts('old'), readAllTexts('new')]);
  const alignment = await alignVersions(
    { old: oldTexts, new: newTexts },
    async (version, pageIndex) => fromBase64(await app.readFingerprint(version, pageIndex)),
    (candidates) => {
      // All requests are sent at once, because the alignment blocks this thread.
      for (const pageIndex of oldIndexes.flatMap((oldIndex) => candidates[oldIndex].slice(0, 1)))
        void caches.new.loadValue(pageIndex);
    },
  );
  return { alignment, readPage: (version, pageIndex) => caches[version].loadValue(pageIndex) };
}
