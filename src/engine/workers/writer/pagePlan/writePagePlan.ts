import { MAX_PAGE_COUNT } from '../../../../domain/limits';
import { PdfError } from '../../../rpc/types';
import type { PagePlanJob } from '../../../rpc/writeJob';
import type { CosDict } from '../objects/model';
import { runWithSourceFiles, type SourceFile } from '../objects/sourceFile';
import { writeCompactFile } from '../objects/writeCompactFile';
import type { WriteContext, WriteOutput } from '../writeContext';
import { appendMergedFiles, canAppendMergedFiles } from './appendMergedFiles';
import { appendPageOrder } from './appendPageOrder';
import { listAttachments } from './attachments';
import { collectPages, combineSources, findProtectedSource } from './combineSources';

/** The fraction of the progress that precedes writing. */
const EDIT_PROGRESS_FRACTION = 0.5;
const PROGRESS_STEP = 0.05;
/** An incremental update above this ratio to its inputs is replaced with a full save. */
const MAX_INCREMENTAL_SIZE_RATIO = 1.1;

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

function selectProtection(files: readonly SourceFile[], job: PagePlanJob): SourceFile | null {
  return findProtectedSource(job.isInsertion ? files.slice(0, 1) : files);
}

function getExpectedResult(
  files: readonly SourceFile[],
  job: PagePlanJob,
): WriteOutput['expected'] {
  return { pageCount: job.pages.length, password: selectProtection(files, job)?.password || null };
}

/** An incremental update keeps the old bytes, so it is never used when anything is removed. */
function canSaveIncrementally(
  files: readonly SourceFile[],
  pages: ReadonlySet<CosDict>,
  job: PagePlanJob,
): boolean {
  const hasAttachments = ({ catalog }: SourceFile): boolean => listAttachments(catalog).length > 0;
  if (job.shouldRemoveAttachments && files.some(hasAttachments)) return false;
  if (files.length > 1) return !job.isInsertion && canAppendMergedFiles(files, [...pages]);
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
  const version = combineSources(files, pages, job);
  const bytes = await writeCompactFile({
    catalog: files[0].catalog,
    info: files[0].reader.trailer.getDict('Info'),
    version,
    protectedSource: selectProtection(files, job),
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
