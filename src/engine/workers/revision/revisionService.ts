import { mapConcurrently } from '../../../domain/mapConcurrently';
import { planUpdate } from '../../../domain/revisions/planUpdate';
import { relocateComments } from '../../../domain/revisions/relocateComments';
import type { RevisionMethods } from '../../rpc/revisionMethods';
import { loadVersions } from './loadVersions';

export const revisionService: RevisionMethods = {
  async planUpdate({ request, pageCounts }, app) {
    const pageIds = new Set(request.itemPageIds);
    const pageIndexes = request.pages.flatMap((page) =>
      page.paperStyle === null && pageIds.has(page.id) ? page.pdfPageIndex : [],
    );
    const { alignment, readPage } = await loadVersions(pageCounts, pageIndexes, app);
    const { plan, itemsByPageId } = await planUpdate(alignment, request, {
      readPage,
      readForm: (version) => app.readForm(version),
      readPageItems: (pageId) => app.readPageItems(pageId),
    });
    await mapConcurrently([...itemsByPageId], (entry) => app.replacePageItems(...entry));
    return plan;
  },
  async relocateComments({ request, pageCounts }, app) {
    const pageIndexes = request.placements.map(({ pageIndex }) => pageIndex);
    const { alignment, readPage } = await loadVersions(pageCounts, pageIndexes, app);
    return relocateComments(alignment, request, readPage);
  },
};
