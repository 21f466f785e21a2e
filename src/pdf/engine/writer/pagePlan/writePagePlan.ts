import { MAX_PAGE_COUNT } from '../../../../domain/limits';
import { normaliseRotation } from '../../../../domain/pageGeometry';
import type { PlannedPage } from '../../../../domain/pages/pagePlan';
import { PdfError } from '../../../rpc/types';
import type { PagePlanJob } from '../../../rpc/writeJob';
import { getPaperContent } from '../drawing/drawPaper';
import { toBytes } from '../objects/byteStrings';
import { createDict, type CosDict } from '../objects/model';
import { buildPageTree } from '../objects/pageTree';
import { runWithSourceFiles, type SourceFile } from '../objects/sourceFile';
import { createFlateStream } from '../objects/streamFilters';
import { writeCompactFile } from '../objects/writeCompactFile';
import type { WriteContext, WriteOutput } from '../writeContext';
import { buildCatalog } from './catalog';
import { removeSignatureValues } from './formFields';
import type { PlanSource } from './planSource';
import { removePages } from './removePages';

/** The share of the progress that precedes writing. */
const EDIT_PROGRESS = 0.5;
const PROGRESS_STEP = 0.05;

async function createPaperPage({
  paperStyle,
  geometry,
}: Extract<PlannedPage, { type: 'paper' }>): Promise<CosDict> {
  const content = await createFlateStream(
    createDict(),
    toBytes(getPaperContent(paperStyle, geometry)),
  );
  return createDict({
    MediaBox: ['0', '0', geometry.widthPt.toFixed(3), geometry.heightPt.toFixed(3)],
    Rotate: String(geometry.rotation),
    Resources: createDict(),
    Contents: content.toReference(),
  });
}

async function collectPages(
  files: readonly SourceFile[],
  plannedPages: readonly PlannedPage[],
): Promise<Set<CosDict>> {
  const pages = new Set<CosDict>();
  for (const plannedPage of plannedPages) {
    if (plannedPage.type === 'paper') {
      pages.add(await createPaperPage(plannedPage));
      continue;
    }
    const { sourceIndex, pageIndex, addedRotation } = plannedPage;
    const page = files[sourceIndex]?.pages[pageIndex];
    const description = `pageIndex ${pageIndex} of sourceIndex ${sourceIndex}`;
    if (!page) throw new PdfError('DAMAGED', `${description} is not in the page tree`);
    if (pages.has(page)) throw new RangeError(`${description} occurs twice in the plan`);
    if (addedRotation !== 0) {
      // PDFium truncates a /Rotate that is not a multiple of 90.
      const rotation = Math.trunc((page.getNumber('Rotate') ?? 0) / 90) * 90;
      page.set('Rotate', String(normaliseRotation(rotation + addedRotation)));
    }
    pages.add(page);
  }
  return pages;
}

function prepareSource(file: SourceFile, outputPages: ReadonlySet<CosDict>): PlanSource {
  const source = {
    ...file,
    keptPages: new Set(file.pages.filter((page) => outputPages.has(page))),
    removedPages: file.pages.filter((page) => !outputPages.has(page)),
  };
  for (const node of file.pageTreeNodes) node.isRemoved = true;
  removeSignatureValues(source);
  removePages(source);
  return source;
}

function createProgressReporter(
  files: readonly SourceFile[],
  context: WriteContext,
): (sizeBytes: number) => void {
  const inputSizeBytes = files.reduce((sum, file) => sum + file.bytes.length, 0);
  let reportedFraction = 0;
  return (sizeBytes) => {
    const fraction = EDIT_PROGRESS + (1 - EDIT_PROGRESS) * Math.min(1, sizeBytes / inputSizeBytes);
    if (fraction - reportedFraction < PROGRESS_STEP) return;
    reportedFraction = fraction;
    context.reportProgress(fraction);
  };
}

/** Writes the result of a reorder, delete, rotate, insert, extract or merge as a new file. */
export async function writePagePlan(job: PagePlanJob, context: WriteContext): Promise<WriteOutput> {
  const pageCount = job.pages.length;
  if (pageCount > MAX_PAGE_COUNT) {
    throw new PdfError('TOO_MANY_PAGES', `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`);
  }
  return runWithSourceFiles(job.sources, context, async (files) => {
    const pages = await collectPages(files, job.pages);
    const catalog = buildCatalog(
      files.map((file) => prepareSource(file, pages)),
      job.pages,
    );
    catalog.set('Pages', buildPageTree([...pages]));

    const encryptedFiles = files.filter((file) => file.reader.securityHandler);
    const protectedSource =
      encryptedFiles.find((file) => file.password) ?? encryptedFiles.at(0) ?? null;
    const bytes = await writeCompactFile({
      catalog,
      info: files[0].reader.trailer.getDict('Info'),
      version: Math.max(...files.map((file) => file.reader.version)),
      protectedSource,
      onProgress: createProgressReporter(files, context),
    });
    return {
      bytes,
      prefix: null,
      expected: { pageCount, password: protectedSource?.password || null },
    };
  });
}
