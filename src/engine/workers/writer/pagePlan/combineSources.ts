/** Joins the kept pages of one or more files under the catalog of the first. */
import { normaliseRotation } from '../../../../domain/geometry/pageGeometry';
import type { PlannedPage } from '../../../../domain/pages/pagePlan';
import { PdfError } from '../../../rpc/types';
import type { PagePlanJob } from '../../../rpc/writeJob';
import { createNotebookPage } from '../drawing/createPage';
import { DrawingAssets } from '../drawing/DrawingAssets';
import type { CosDict } from '../objects/model';
import { readPageFrame } from '../objects/pageFrame';
import { buildPageTree } from '../objects/pageTree';
import type { SourceFile } from '../objects/sourceFile';
import type { WriteContext } from '../writeContext';
import { removeAttachments } from './attachments';
import { buildCatalog } from './catalog';
import { removeSignatureValues } from './formFields';
import type { PlanSource } from './planSource';
import { removePages } from './removePages';

interface Combination extends Pick<
  PagePlanJob,
  'pages' | 'shouldRemoveAttachments' | 'isInsertion'
> {
  /** One per source, for an outline item at its first page. */
  readonly outlineTitles?: readonly string[];
}

export async function collectPages(
  files: readonly SourceFile[],
  plannedPages: readonly PlannedPage[],
  context: WriteContext,
): Promise<Set<CosDict>> {
  const assets = new DrawingAssets(context, {});
  const pages = new Set<CosDict>();
  for (const plannedPage of plannedPages) {
    if (plannedPage.type === 'paper') {
      pages.add(await createNotebookPage({ ...plannedPage, items: [] }, assets));
      continue;
    }
    const { sourceIndex, pageIndex, addedRotation } = plannedPage;
    const page = files[sourceIndex]?.pages[pageIndex];
    const description = `pageIndex ${pageIndex} of sourceIndex ${sourceIndex}`;
    if (!page) throw new PdfError('DAMAGED', `${description} is not in the page tree`);
    if (pages.has(page)) throw new RangeError(`${description} occurs twice in the plan`);
    if (addedRotation !== 0) {
      const { rotation } = readPageFrame(page);
      page.set('Rotate', String(normaliseRotation(rotation + addedRotation)));
    }
    pages.add(page);
  }
  await assets.finishAssets();
  return pages;
}

function prepareSource(
  file: SourceFile,
  outputPages: ReadonlySet<CosDict>,
  isExtended: boolean,
): PlanSource {
  const source = {
    ...file,
    isExtended,
    keptPages: new Set(file.pages.filter((page) => outputPages.has(page))),
    removedPages: file.pages.filter((page) => !outputPages.has(page)),
  };
  for (const node of file.pageTreeNodes) node.isRemoved = true;
  if (!isExtended) removeSignatureValues(source);
  removePages(source);
  return source;
}

/** Makes the first file's catalog that of the output, and returns the output's PDF version. */
export function combineSources(
  files: readonly SourceFile[],
  pages: ReadonlySet<CosDict>,
  plan: Combination,
  extendedFile: SourceFile | null = null,
): number {
  const sources = files.map((file) => prepareSource(file, pages, file === extendedFile));
  if (plan.shouldRemoveAttachments) sources.forEach(removeAttachments);
  else if (plan.isInsertion) sources.slice(1).forEach(removeAttachments);
  const catalog = buildCatalog(sources, plan.pages, pages, plan.outlineTitles);
  catalog.set('Pages', buildPageTree([...pages]));
  return Math.max(...files.map((file) => file.reader.version));
}

export function findProtectedSource(files: readonly SourceFile[]): SourceFile | null {
  const encryptedFiles = files.filter((file) => file.reader.securityHandler);
  return encryptedFiles.find((file) => file.password) ?? encryptedFiles.at(0) ?? null;
}
