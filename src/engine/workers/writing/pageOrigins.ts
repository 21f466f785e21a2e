import type { PdfSource } from '../../rpc/types';
import type { RedactionJob, WriteJob } from '../../rpc/writeJob';
import type { PageLoader } from '../reader/PageLoader';
import { listCopiedPages } from '../writer/copy/writeCopy';

export interface PageOrigin {
  readonly source: PdfSource;
  readonly pageIndex: number;
  /** An incremental save extends the first source. */
  readonly isFirstSource: boolean;
}

export type SourceOpener = (source: PdfSource) => Promise<PageLoader>;

/** Lists the source page of each output page. A generated page, or one with gaps, has none. */
export async function listPageOrigins(
  job: WriteJob | RedactionJob,
  openSource: SourceOpener,
): Promise<(PageOrigin | undefined)[]> {
  if (job.type === 'notebook' || job.type === 'images') return [];
  if (job.type === 'pagePlan') {
    return job.pages.map((page) =>
      page.type === 'source'
        ? {
            source: job.sources[page.sourceIndex],
            pageIndex: page.pageIndex,
            isFirstSource: page.sourceIndex === 0,
          }
        : undefined,
    );
  }
  if (job.type === 'copy') {
    const sources = job.parts.map(({ source }) => source);
    const loaders = await Promise.all(sources.map(openSource));
    const pageCounts = loaders.map(({ file }) => file.pageCount);
    return listCopiedPages(job, pageCounts).map(({ sourceIndex, pageIndex }) => ({
      source: sources[sourceIndex],
      pageIndex,
      isFirstSource: sourceIndex === 0,
    }));
  }
  const { source } = job;
  const { pageCount } = (await openSource(source)).file;
  const { pages = [], paperPages = [] } = job.type === 'annotated' ? job : {};
  // The group at index 0 holds the paper before the first page.
  const groups = Array.from({ length: pageCount + 1 }, (_, index): (PageOrigin | undefined)[] =>
    index === 0 ? [] : [{ source, pageIndex: index - 1, isFirstSource: true }],
  );
  for (const { pageIndex, space, insertedPages } of pages) {
    // Gaps move and repeat the page's objects.
    if (space?.gaps.length) groups[pageIndex + 1] = [undefined];
    groups[pageIndex + 1].push(...insertedPages.map(() => undefined));
  }
  for (const { precedingPageIndex, insertedPages } of paperPages) {
    groups[precedingPageIndex + 1].push(undefined, ...insertedPages.map(() => undefined));
  }
  // `writeRedacted` has verified these.
  if (job.type === 'redaction')
    for (const page of job.pages) groups[page.pageIndex + 1] = [undefined];
  return groups.flat();
}
