import { MAX_PAGE_COUNT } from '../../../../domain/limits';
import type { PlannedPage } from '../../../../domain/pages/pagePlan';
import { PdfError } from '../../../rpc/types';
import type { CopyJob } from '../../../rpc/writeJob';
import { isComment } from '../export/embeddedMarks';
import { runWithSourceFiles, type SourceFile } from '../objects/sourceFile';
import { writeCompactFile } from '../objects/writeCompactFile';
import { collectPages, combineSources, findProtectedSource } from '../pagePlan/combineSources';
import type { WriteContext, WriteOutput } from '../writeContext';
import { isFileAnnotation, removeAnnotations, removeMetadata } from './cleanFile';
import { createProtection, type Protection } from './createProtection';
import { prepareReduction, reduceImages } from './reduceImages';

/** Covers the dictionaries of replaced images and the padding of a cipher. */
const SIZE_MARGIN_RATIO = 0.995;

/** `pageCounts` are those of the parts' files. */
export function listCopiedPages(
  { parts }: CopyJob,
  pageCounts: readonly number[],
): (PlannedPage & { type: 'source' })[] {
  return parts.flatMap(({ pageIndexes }, sourceIndex) =>
    (pageIndexes ?? [...Array(pageCounts[sourceIndex]).keys()]).map((pageIndex) => ({
      type: 'source',
      sourceIndex,
      pageIndex,
      addedRotation: 0,
    })),
  );
}

/** With `excessSizeBytes`, it also recompresses the images. */
async function writeParts(
  job: CopyJob,
  files: readonly SourceFile[],
  protection: Protection | null,
  excessSizeBytes: number | null,
  context: WriteContext,
): Promise<WriteOutput> {
  const plannedPages = listCopiedPages(
    job,
    files.map(({ pages }) => pages.length),
  );
  const pageCount = plannedPages.length;
  if (pageCount > MAX_PAGE_COUNT) {
    throw new PdfError('TOO_MANY_PAGES', `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`);
  }
  const { shouldRemoveAttachments, shouldRemoveComments, shouldRemoveMetadata } = job;
  for (const file of shouldRemoveAttachments || shouldRemoveComments ? files : []) {
    removeAnnotations(file, (annotation) =>
      isFileAnnotation(annotation)
        ? !!shouldRemoveAttachments
        : !!shouldRemoveComments && isComment(annotation),
    );
  }
  const pages = await collectPages(files, plannedPages, context);
  const isCombined = files.length > 1;
  const version = combineSources(files, pages, {
    pages: plannedPages,
    // As in an extract: a file attached to the document can hold the pages that are left out.
    shouldRemoveAttachments: shouldRemoveAttachments || job.parts.some((part) => part.pageIndexes),
    outlineTitles: isCombined ? job.parts.map(({ title }) => title) : undefined,
  });
  const [{ catalog, reader }] = files;
  if (shouldRemoveMetadata) removeMetadata(catalog);
  // The first file's title and author do not describe the others.
  if (isCombined) catalog.deleteKeys('Metadata');
  if (excessSizeBytes !== null) await reduceImages(pages, excessSizeBytes, context);
  const bytes = await writeCompactFile({
    catalog,
    info: shouldRemoveMetadata || isCombined ? null : reader.trailer.getDict('Info'),
    // Revision 6 of the standard security handler is defined by PDF 2.0.
    version: job.password ? 2 : version,
    protectedSource: protection,
  });
  return { bytes, prefix: null, expected: { pageCount, password: protection?.password || null } };
}

function isOnlyReduced(job: CopyJob): boolean {
  return (
    job.parts.length === 1 &&
    !job.parts[0].pageIndexes &&
    job.password === undefined &&
    !(job.shouldRemoveAttachments || job.shouldRemoveComments || job.shouldRemoveMetadata)
  );
}

export async function writeCopy(job: CopyJob, context: WriteContext): Promise<WriteOutput> {
  const sources = job.parts.map(({ source }) => source);
  let newProtection: Protection | undefined;
  const writeOutput = (excessSizeBytes: number | null): Promise<WriteOutput> =>
    runWithSourceFiles(sources, context, async (files) => {
      const protectedSource = findProtectedSource(files);
      if (job.password) newProtection ??= await createProtection(job.password, protectedSource);
      const protection = job.password === null ? null : (newProtection ?? protectedSource);
      return writeParts(job, files, protection, excessSizeBytes, context);
    });
  if (job.maxSizeBytes !== undefined) prepareReduction(context);
  // An output is only a layout until it is read, so measuring this one reads no image.
  const fullOutput = await writeOutput(null);
  if (job.maxSizeBytes === undefined) return fullOutput;
  const output = await writeOutput(fullOutput.bytes.length - SIZE_MARGIN_RATIO * job.maxSizeBytes);
  const [{ path }] = sources;
  const input = await context.openFile(path);
  if (!isOnlyReduced(job) || output.bytes.length < input.length) return output;
  return { ...output, bytes: input, prefix: { path, sizeBytes: input.length } };
}
