import { MAX_PAGE_COUNT } from '../../../domain/limits';
import { PdfError } from '../../rpc/types';
import type { RedactionJob, WriteJob } from '../../rpc/writeJob';
import type { LazyBytes } from '../bytes/LazyBytes';
import { toByteSource } from '../pdfium/ByteSource';
import type { Pdfium } from '../pdfium/Pdfium';
import type { PdfiumFile } from '../pdfium/PdfiumFile';
import { PageLoader } from '../reader/PageLoader';
import type { WriteOutput } from '../writer/writeContext';
import { comparePage, failVerification, SAMPLED_DEPTH } from './comparePage';
import { listPageOrigins, type PageOrigin, type SourceOpener } from './pageOrigins';
import type { SourceLoaders } from './SourceLoaders';

const MAX_SAMPLED_PAGE_COUNT = 12;
const MIN_SAMPLED_PAGE_COUNT = 2;

function samplePageIndexes(pageIndexes: readonly number[], sampleCount: number): number[] {
  const length = Math.min(sampleCount, pageIndexes.length);
  const step = (pageIndexes.length - 1) / Math.max(length - 1, 1);
  return Array.from({ length }, (_, index) => pageIndexes[Math.round(index * step)]);
}

/**
 * Selects the pages whose content is compared: evenly spaced ones, and each whose dictionary is
 * missing. A page that an incremental save retains is identified by its object number instead, and
 * is selected if that differs. A generated page has no source, and need only load.
 */
async function selectPageIndexes(
  { file: { pdfium, handle, pageCount }, frames }: PageLoader,
  { prefix }: WriteOutput,
  origins: readonly (PageOrigin | undefined)[],
  openSource: SourceOpener,
): Promise<number[]> {
  const { api } = pdfium;
  const mismatchedIndexes: number[] = [];
  const generatedIndexes: number[] = [];
  const retainedIndexes: number[] = [];
  const copiedIndexes: number[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const origin = origins[pageIndex];
    if (!api.EPDF_GetPageSizeByIndexNormalized(handle, pageIndex, pdfium.scratch)) {
      mismatchedIndexes.push(pageIndex);
    } else if (!origin) {
      generatedIndexes.push(pageIndex);
    } else if (prefix && origin.isFirstSource) {
      const { frames: sourceFrames } = await openSource(origin.source);
      const isSameObject =
        frames.getObjectNumber(pageIndex) === sourceFrames.getObjectNumber(origin.pageIndex);
      (isSameObject ? retainedIndexes : mismatchedIndexes).push(pageIndex);
    } else {
      copiedIndexes.push(pageIndex);
    }
  }
  const copiedSampleCount = Math.ceil((MAX_SAMPLED_PAGE_COUNT * copiedIndexes.length) / pageCount);
  return [
    ...mismatchedIndexes,
    ...samplePageIndexes(generatedIndexes, MIN_SAMPLED_PAGE_COUNT),
    ...samplePageIndexes(retainedIndexes, MIN_SAMPLED_PAGE_COUNT),
    ...samplePageIndexes(copiedIndexes, Math.max(copiedSampleCount, MIN_SAMPLED_PAGE_COUNT)),
  ];
}

function openOutput(pdfium: Pdfium, { bytes, expected }: WriteOutput): PageLoader {
  try {
    return new PageLoader(pdfium, toByteSource(bytes), expected.password);
  } catch (error) {
    if (error instanceof PdfError) failVerification(`the output does not open: ${error.message}`);
    throw error;
  }
}

function checkDocument(file: PdfiumFile, expected: WriteOutput['expected']): void {
  if (file.pageCount !== expected.pageCount) {
    failVerification(`pageCount is ${file.pageCount}, expected ${expected.pageCount}`);
  }
  if (file.pageCount > MAX_PAGE_COUNT) {
    throw new PdfError('TOO_MANY_PAGES', `pageCount ${file.pageCount} exceeds ${MAX_PAGE_COUNT}`);
  }
  if (expected.password && file.acceptedPassword === null) {
    failVerification('the output opens without the expected password');
  }
}

/** Opens `output` with PDFium and compares a sample of its pages with their sources. Throws `PdfError`. */
export async function verifyOutput(
  sources: SourceLoaders,
  job: WriteJob | RedactionJob,
  output: WriteOutput,
  openFile: (path: string) => Promise<LazyBytes>,
): Promise<void> {
  const openSource: SourceOpener = async ({ path, password }) =>
    sources.getLoader(await openFile(path), password);
  const loader = openOutput(sources.pdfium, output);
  try {
    checkDocument(loader.file, output.expected);
    const origins = await listPageOrigins(job, openSource);
    const changesImages = job.type === 'copy' && (job.maxSizeBytes || job.shouldRemoveMetadata);
    const depth = changesImages ? { ...SAMPLED_DEPTH, maxImageCount: 0 } : SAMPLED_DEPTH;
    for (const pageIndex of await selectPageIndexes(loader, output, origins, openSource)) {
      const origin = origins[pageIndex];
      const expected = origin
        ? { loader: await openSource(origin.source), pageIndex: origin.pageIndex }
        : null;
      comparePage({ loader, pageIndex }, expected, depth);
    }
  } finally {
    loader.close();
  }
}
