import { MAX_PAGE_COUNT } from '../../../../domain/limits';
import { normaliseRotation } from '../../../../domain/geometry/pageGeometry';
import type { PlannedPage } from '../../../../domain/pages/pagePlan';
import { PdfError } from '../../../rpc/types';
import type { PagePlanJob } from '../../../rpc/writeJob';
import { createNotebookPage } from '../drawing/createPage';
import { DrawingAssets } from '../drawing/DrawingAssets';
import { readPageFrame } from '../objects/pageFrame';
import type { CosDict } from '../objects/model';
import { buildPageTree } from '../objects/pageTree';
import { runWithSourceFiles, type SourceFile } from '../objects/sourceFile';
import { writeCompactFile } from '../objects/writeCompactFile';
import type { WriteContext, WriteOutput } from '../writeContext';
import { appendMergedFiles, canAppendMergedFiles } from './appendMergedFiles';
import { appendPageOrder } from './appendPageOrder';
import { listAttachments, removeAttachments } from './attachments';
import { buildCatalog } from './catalog';
import { removeSignatureValues } from './formFields';
import type { PlanSource } from './planSource';
import { removePages } from './removePages';

/** The fraction of the progress that precedes writing. */
const EDIT_PROGRESS_FRACTION = 0.5;
const PROGRESS_STEP = 0.05;
/** An incremental update above this ratio to its inputs is replaced with a full save. */
const MAX_INCREMENTAL_SIZE_RATIO = 1.1;

async function collectPages(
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
function combineSources(
  files: readonly SourceFile[],
  pages: ReadonlySet<CosDict>,
  job: PagePlanJob,
  extendedFile: SourceFile | null,
): number {
  const sources = files.map((file) => prepareSource(file, pages, file === extendedFile));
  if (job.shouldRemoveAttachments) sources.forEach(removeAttachments);
  buildCatalog(sources, job.pages, pages).set('Pages', buildPageTree([...pages]));
  return Math.max(...files.map((file) => file.reader.version));
}

function sumSizeBytes(files: readonly SourceFile[]): number {
  return files.reduce((sum, file) => sum + file.bytes.length, 0);
}

function createProgressReporter(
  files: readonly SourceFile[],
  context: WriteContext,
): (sizeBytes: number) => void {
  const inputSizeBytes = sumSizeBytes(files);
  let reportedFraction = 0;
  return (sizeBytes) => {
    const fraction =
      EDIT_PROGRESS_FRACTION +
      (1 - EDIT_PROGRESS_FRACTION) * Math.min(1, sizeBytes / inputSizeBytes);
    if (fraction - reportedFraction < PROGRESS_STEP) return;
    reportedFraction = fraction;
    context.reportProgress(fraction);
  };
}

function findProtectedSource(files: readonly SourceFile[]): SourceFile | null {
  const encryptedFiles = files.filter((file) => file.reader.securityHandler);
  return encryptedFiles.find((file) => file.password) ?? encryptedFiles.at(0) ?? null;
}

function getExpectedResult(
  files: readonly SourceFile[],
  job: PagePlanJob,
): WriteOutput['expected'] {
  return { pageCount: job.pages.length, password: findProtectedSource(files)?.password || null };
}

/** An incremental update keeps the old bytes, so it is never used when anything is removed. */
function canSaveIncrementally(
  files: readonly SourceFile[],
  pages: ReadonlySet<CosDict>,
  job: PagePlanJob,
): boolean {
  const hasAttachments = ({ catalog }: SourceFile): boolean => listAttachments(catalog).length > 0;
  if (job.shouldRemoveAttachments && files.some(hasAttachments)) return false;
  if (files.length > 1) return canAppendMergedFiles(files, [...pages]);
  return files[0].pages.every((page) => pages.has(page));
}

/** Returns null when a full save is needed after all, or is markedly smaller. */
async function saveIncrementally(
  files: readonly SourceFile[],
  pages: ReadonlySet<CosDict>,
  job: PagePlanJob,
  context: WriteContext,
): Promise<WriteOutput | null> {
  const [first] = files;
  context.reportProgress(EDIT_PROGRESS_FRACTION);
  const bytes =
    files.length > 1
      ? await appendMergedFiles(first, combineSources(files, pages, job, first))
      : await appendPageOrder(first, [...pages], job.pages);
  if (!bytes || bytes.length > sumSizeBytes(files) * MAX_INCREMENTAL_SIZE_RATIO) return null;
  const prefix = { path: job.sources[0].path, sizeBytes: first.bytes.length };
  return { bytes, prefix, expected: getExpectedResult(files, job) };
}

async function saveInFull(
  files: readonly SourceFile[],
  pages: ReadonlySet<CosDict>,
  job: PagePlanJob,
  context: WriteContext,
): Promise<WriteOutput> {
  const version = combineSources(files, pages, job, null);
  const bytes = await writeCompactFile({
    catalog: files[0].catalog,
    info: files[0].reader.trailer.getDict('Info'),
    version,
    protectedSource: findProtectedSource(files),
    onProgress: createProgressReporter(files, context),
  });
  return { bytes, prefix: null, expected: getExpectedResult(files, job) };
}

/** Writes the result of a reorder, delete, rotate, insert, extract or merge as a new file. */
export async function writePagePlan(job: PagePlanJob, context: WriteContext): Promise<WriteOutput> {
  const { sources, pages } = job;
  if (pages.length > MAX_PAGE_COUNT) {
    throw new PdfError('TOO_MANY_PAGES', `pages.length ${pages.length} exceeds ${MAX_PAGE_COUNT}`);
  }
  const output = await runWithSourceFiles(sources, context, async (files) => {
    const outputPages = await collectPages(files, pages, context);
    return canSaveIncrementally(files, outputPages, job)
      ? saveIncrementally(files, outputPages, job, context)
      : saveInFull(files, outputPages, job, context);
  });
  // The second attempt opens the sources anew, because the first has modified their objects.
  return (
    output ??
    runWithSourceFiles(sources, context, async (files) =>
      saveInFull(files, await collectPages(files, pages, context), job, context),
    )
  );
}
