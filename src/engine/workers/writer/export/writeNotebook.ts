import type { NotebookExportPage, NotebookJob } from '../../../rpc/writeJob';
import { DrawingAssets } from '../drawing/DrawingAssets';
import { encodeText } from '../objects/byteStrings';
import { CosString, createDict, type CosDict } from '../objects/model';
import { buildPageTree } from '../objects/pageTree';
import { writeCompactFile } from '../objects/writeCompactFile';
import type { WriteContext, WriteOutput } from '../writeContext';
import { createNotebookPage } from '../drawing/createPage';
import { writeOutline } from './writeOutline';

async function loadPage(
  page: NotebookJob['pages'][number],
  context: WriteContext,
): Promise<NotebookExportPage> {
  if ('items' in page) return page;
  if (!context.readPageItems) throw new TypeError(`pageId ${page.pageId} needs readPageItems`);
  return { ...page, items: await context.readPageItems(page.pageId) };
}

/** The app reads each page while the consumer draws the one before it. */
async function* iteratePages(
  job: NotebookJob,
  context: WriteContext,
): AsyncGenerator<NotebookExportPage> {
  let previousPage: NotebookExportPage | null = null;
  for (const page of job.pages) {
    const request = loadPage(page, context);
    // A rejection is thrown by the `await` below, and must not count as unhandled until then.
    void Promise.allSettled([request]);
    if (previousPage) yield previousPage;
    previousPage = await request;
  }
  if (previousPage) yield previousPage;
}

export async function writeNotebook(job: NotebookJob, context: WriteContext): Promise<WriteOutput> {
  const assets = new DrawingAssets(context, job.imagePathsByFileId);
  const pages: CosDict[] = [];
  for await (const page of iteratePages(job, context)) {
    pages.push(await createNotebookPage(page, assets));
    context.reportProgress(pages.length / job.pages.length);
  }
  await assets.finishAssets();
  const catalog = createDict({ Type: '/Catalog', Pages: buildPageTree(pages) });
  const writtenPages = pages.map((dict, index) => ({
    dict,
    space: job.pages[index].geometry.space,
  }));
  if (job.outline) writeOutline(catalog, job.outline, writtenPages);
  const bytes = await writeCompactFile({
    catalog,
    info: createDict({ Title: new CosString(encodeText(job.title)) }),
    version: 1.7,
    protectedSource: null,
  });
  return { bytes, prefix: null, expected: { pageCount: pages.length, password: null } };
}
