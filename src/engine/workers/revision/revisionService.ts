import { fromBase64 } from '@exodus/bytes/base64.js';
import { mapConcurrently } from '../../../domain/mapConcurrently';
import { mapPageRanges } from '../../../domain/mapPageRanges';
import { PageCache } from '../../../domain/PageCache';
import type { UpdateRequest } from '../../../domain/revisions/updatePlan';
import { alignVersions, type Alignment } from '../../../domain/revisions/alignment/alignVersions';
import type { VersionName, VersionPair } from '../../../domain/revisions/alignment/VersionPair';
import { planUpdate } from '../../../domain/revisions/planUpdate';
import { relocateComments } from '../../../domain/revisions/relocateComments';
import type { RevisionCallbacks, RevisionMethods } from '../../rpc/revisionMethods';

const MAX_PREFETCHED_PAGE_COUNT = 160;

async function loadAlignment(
  pageCounts: VersionPair<number>,
  app: Pick<RevisionCallbacks, 'readTexts' | 'readFingerprint'>,
): Promise<Alignment> {
  const readAllTexts = (version: VersionName): Promise<string[]> =>
    mapPageRanges(pageCounts[version], (...range) => app.readTexts(version, ...range));
  const [oldTexts, newTexts] = await Promise.all([readAllTexts('old'), readAllTexts('new')]);
  return alignVersions({ old: oldTexts, new: newTexts }, async (version, pageIndex) =>
    fromBase64(await app.readFingerprint(version, pageIndex)),
  );
}

/** The render worker is idle while the background workers extract text. */
function prefetchOldPages(
  { pages, itemPageIds }: UpdateRequest,
  app: Pick<RevisionCallbacks, 'readPage'>,
): RevisionCallbacks['readPage'] {
  const pageIds = new Set(itemPageIds);
  const pageIndexes = pages
    .flatMap((page) => (page.paperStyle === null && pageIds.has(page.id) ? page.pdfPageIndex : []))
    .slice(0, MAX_PREFETCHED_PAGE_COUNT);
  const oldPages = new PageCache(MAX_PREFETCHED_PAGE_COUNT, (index) => app.readPage('old', index));
  // A page that fails is read again when it is needed, which reports the error.
  void Promise.allSettled([mapConcurrently(pageIndexes, (index) => oldPages.loadValue(index))]);
  return (version, pageIndex) =>
    version === 'old' ? oldPages.loadValue(pageIndex) : app.readPage(version, pageIndex);
}

export const revisionService: RevisionMethods = {
  async planUpdate({ request, pageCounts }, app) {
    const readPage = prefetchOldPages(request, app);
    const alignment = await loadAlignment(pageCounts, app);
    const { plan, itemsByPageId } = await planUpdate(alignment, request, {
      readPage,
      readForm: (version) => app.readForm(version),
      readPageItems: (pageId) => app.readPageItems(pageId),
    });
    await mapConcurrently([...itemsByPageId], (entry) => app.replacePageItems(...entry));
    return plan;
  },
  relocateComments: async ({ request, pageCounts }, app) =>
    relocateComments(await loadAlignment(pageCounts, app), request, app.readPage),
};
