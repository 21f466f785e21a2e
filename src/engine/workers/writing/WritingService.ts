import { LRUCache } from 'lru-cache';
import type { Form } from '../../../domain/forms/formField';
import { MAX_IMPORT_SIZE_BYTES } from '../../../domain/limits';
import { expandStrokeRuns } from '../../rpc/strokeRuns';
import { PdfError, type PdfSource } from '../../rpc/types';
import type { PageIndexList, RedactionJob, WriteJob, WriteResult } from '../../rpc/writeJob';
import type {
  FileCallbacks,
  FileInspection,
  OutputCallbacks,
  PageComparison,
  PageReference,
  WritingMethods,
} from '../../rpc/writingMethods';
import { readAllBytes, type LazyBytes } from '../bytes/LazyBytes';
import { toLazyBytes } from '../pdfium/ByteSource';
import { PageLoader } from '../reader/PageLoader';
import { removeAnnotations } from '../redaction/removeAnnotations';
import { writeRedacted } from '../redaction/writeRedacted';
import type { ServiceCaller } from '../serveMethods';
import type { WorkerEnvironment } from '../pdfium/WorkerEnvironment';
import { findImagePageIndex, inspectFile } from '../writer/copy/inspectFile';
import { describeForm } from '../writer/forms/readForm';
import { runWithSourceFiles, type SourceFile } from '../writer/objects/sourceFile';
import { runWriteJob } from './runWriteJob';
import type { WriteContext, WriteOutput } from '../writer/writeContext';
import { comparePage, COMPLETE_DEPTH, type LoaderPage } from './comparePage';
import { createRepairMethods } from './createRepairMethods';
import { SourceLoaders } from './SourceLoaders';
import { streamOutput } from './streamOutput';
import { verifyOutput } from './verifyOutput';

const JOB_PROGRESS_FRACTION = 0.4;
const MIN_PROGRESS_STEP = 0.05;
const MAX_COMPARED_DOCUMENT_COUNT = 3;

type ProgressReporter = (fraction: number) => void;

function createProgressReporter(app: OutputCallbacks): ProgressReporter {
  let reportedFraction = 0;
  return (fraction) => {
    if (fraction < Math.min(reportedFraction + MIN_PROGRESS_STEP, 1)) return;
    reportedFraction = fraction;
    // This rejects only after a cancellation, which also ends the write.
    void Promise.allSettled([app.reportProgress(fraction)]);
  };
}

async function runVerifiedJob(
  job: WriteJob,
  context: WriteContext,
  sources: SourceLoaders,
  app: OutputCallbacks,
): Promise<WriteOutput> {
  const output = await runWriteJob(job, context);
  const { bytes, prefix } = output;
  if (job.type === 'pagePlan' && bytes.length > MAX_IMPORT_SIZE_BYTES) {
    const message = `output sizeBytes ${bytes.length} exceeds ${MAX_IMPORT_SIZE_BYTES}`;
    throw new PdfError('FILE_TOO_LARGE', message);
  }
  // The app copies the unchanged prefix meanwhile. New bytes follow only after verification.
  const steps = [
    app.startOutput(prefix?.path ?? null),
    verifyOutput(sources, job, output, context.openFile),
  ];
  // `sources` must stay open until verification ends, also if the copy fails.
  await Promise.allSettled(steps);
  await Promise.all(steps);
  return output;
}

/** Runs a job, verifies its output and streams that to the app. */
export class WritingService implements WritingMethods {
  /** A file stays open between the batches of its comparison. */
  private readonly loaders = new LRUCache<number, PageLoader>({
    max: MAX_COMPARED_DOCUMENT_COUNT,
    dispose: (loader) => loader.close(),
  });

  constructor(
    private readonly environment: Promise<WorkerEnvironment>,
    private readonly callService: ServiceCaller,
  ) {}

  async warmUp(): Promise<void> {
    await this.environment;
  }

  readFormFields(source: PdfSource, app: FileCallbacks): Promise<Form> {
    return this.readSourceFile(source, app, describeForm);
  }

  inspectFile(source: PdfSource, app: FileCallbacks): Promise<FileInspection> {
    return this.readSourceFile(source, app, inspectFile);
  }

  findImagePage(source: PdfSource, app: FileCallbacks): Promise<number> {
    return this.readSourceFile(source, app, findImagePageIndex);
  }

  async listRedactedAnnotations(job: RedactionJob, app: FileCallbacks): Promise<PageIndexList[]> {
    const { pdfium } = await this.environment;
    return this.readSourceFile(
      job.source,
      app,
      (file) => removeAnnotations(file, job, pdfium).indexes,
    );
  }

  async writePdf(job: WriteJob | RedactionJob, app: OutputCallbacks): Promise<WriteResult> {
    const reportProgress = createProgressReporter(app);
    const sources = new SourceLoaders((await this.environment).pdfium);
    const context: WriteContext = {
      ...this.createContext(app),
      readDarkRegions: sources.readDarkRegions,
      readAnnotations: sources.readAnnotations,
      readPageItems: async (pageId) => expandStrokeRuns(await app.readPageItems(pageId)),
      reportProgress: (fraction) => reportProgress(fraction * JOB_PROGRESS_FRACTION),
    };
    const output =
      job.type === 'redaction'
        ? this.runRedactionJob(job, context, sources, app)
        : runVerifiedJob(job, context, sources, app);
    const { bytes, prefix, expected, redaction } = await output.finally(() => sources.close());

    await streamOutput(bytes, prefix?.sizeBytes ?? 0, app, (fraction) =>
      reportProgress(JOB_PROGRESS_FRACTION + fraction * (1 - JOB_PROGRESS_FRACTION)),
    );
    reportProgress(1);
    return { pageCount: expected.pageCount, redaction };
  }

  async comparePages({ documents, pairs }: PageComparison): Promise<void> {
    const { pdfium, openSource } = await this.environment;
    const openPage = ({ documentIndex, pageIndex }: PageReference): LoaderPage => {
      const document = documents[documentIndex];
      const loader =
        this.loaders.get(document.documentId) ??
        new PageLoader(pdfium, openSource(document), document.password);
      this.loaders.set(document.documentId, loader);
      return { loader, pageIndex };
    };
    for (const { actual, expected } of pairs) {
      comparePage(openPage(actual), expected && openPage(expected), COMPLETE_DEPTH);
    }
  }

  private async runRedactionJob(
    job: RedactionJob,
    context: WriteContext,
    sources: SourceLoaders,
    app: OutputCallbacks,
  ): Promise<WriteOutput> {
    const sourceLoader = sources.getLoader(
      await context.openFile(job.source.path),
      job.source.password,
    );
    const output = await writeRedacted(job, context, sourceLoader, await this.environment);
    await verifyOutput(sources, job, output, context.openFile);
    await app.startOutput(null);
    return output;
  }

  private readSourceFile<Result>(
    source: PdfSource,
    app: FileCallbacks,
    readFile: (file: SourceFile) => Result,
  ): Promise<Result> {
    return runWithSourceFiles([source], this.createContext(app), async ([file]) => readFile(file));
  }

  private createContext(
    app: FileCallbacks,
  ): Omit<WriteContext, 'readDarkRegions' | 'readAnnotations'> {
    const { environment } = this;
    // Verification reads the sources again, and shares their caches.
    const files = new Map<string, LazyBytes>();
    const loadFile = async (path: string): Promise<LazyBytes> => ({
      ...toLazyBytes((await environment).openSource(await app.locateFile(path))),
      origin: { path, offset: 0 },
    });
    return {
      ...createRepairMethods(async () => (await environment).pdfium),
      openFile: async (path) => {
        const bytes = files.get(path) ?? (await loadFile(path));
        files.set(path, bytes);
        return bytes;
      },
      readFile: async (path) => readAllBytes(await loadFile(path)),
      readFont: async (script) => (await environment).readFont(script),
      callService: this.callService,
      encodeInk: (commands) => this.callService('ink', 'encodeInk', commands, 'index'),
      reportProgress: () => undefined,
    };
  }
}
