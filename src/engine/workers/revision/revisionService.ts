import { fromBase64 } from '@exodus/bytes/base64.js';
import { mapConcurrently } from '../../../domain/mapConcurrently';
import { alignVersions, type Alignment } from '../../../domain/revisions/alignment/alignVersions';
import type { VersionName, VersionPair } from '../../../domain/revisions/alignment/VersionPair';
import { planUpdate } from '../../../domain/revisions/planUpdate';
import type { RevisionCallbacks, RevisionMethods } from '../../rpc/revisionMethods';

const BATCH_PAGE_COUNT = 16;

async function loadAlignment(
  pageCounts: VersionPair<number>,
  app: Pick<RevisionCallbacks, 'readTexts' | 'readFingerprint'>,
): Promise<Alignment> {
  const readAllTexts = async (version: VersionName): Promise<string[]> => {
    const length = Math.ceil(pageCounts[version] / BATCH_PAGE_COUNT);
    const startIndexes = Array.from({ length }, (_, index) => index * BATCH_PAGE_COUNT);
    const batches = await mapConcurrently(startIndexes, (startIndex) =>
      app.readTexts(
        version,
        startIndex,
        Math.min(BATCH_PAGE_COUNT, pageCounts[version] - startIndex),
      ),
    );
    return batches.flat();
  };
  const [oldTexts, newTexts] = await Promise.all([readAllTexts('old'), readAllTexts('new')]);
  return alignVersions({ old: oldTexts, new: newTexts }, async (version, pageIndex) =>
    fromBase64(await app.readFingerprint(version, pageIndex)),
  );
}

export const revisionService: RevisionMethods = {
  async planUpdate({ request, pageCounts }, app) {
    const alignment = await loadAlignment(pageCounts, app);
    const { plan, itemsByPageId } = await planUpdate(alignment, request, app);
    await mapConcurrently([...itemsByPageId], (entry) => app.replacePageItems(...entry));
    return plan;
  },
};
