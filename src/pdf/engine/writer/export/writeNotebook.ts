import type { NotebookJob } from '../../../rpc/writeJob';
import { DrawingAssets } from '../drawing/DrawingAssets';
import { encodeText } from '../objects/byteStrings';
import { CosString, createDict, type CosDict } from '../objects/model';
import { buildPageTree } from '../objects/pageTree';
import { writeCompactFile } from '../objects/writeCompactFile';
import type { WriteContext, WriteOutput } from '../writeContext';
import { createNotebookPage } from './createPage';

export async function writeNotebook(job: NotebookJob, context: WriteContext): Promise<WriteOutput> {
  const assets = new DrawingAssets(context, job.imagePathsByFileId);
  const pages: CosDict[] = [];
  for (const page of job.pages) {
    pages.push(await createNotebookPage(page, assets));
    context.reportProgress(pages.length / job.pages.length);
  }
  await assets.fonts.embedSubsets();
  const bytes = await writeCompactFile({
    catalog: createDict({ Type: '/Catalog', Pages: buildPageTree(pages) }),
    info: createDict({ Title: new CosString(encodeText(job.title)) }),
    version: 1.7,
    protectedSource: null,
  });
  return { bytes, prefix: null, expected: { pageCount: pages.length, password: null } };
}
