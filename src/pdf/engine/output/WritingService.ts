import type { FormField } from '../../../domain/forms/formField';
import { createRpc, type Rpc, type RpcPort } from '../../rpc/createRpc';
import type { WriteCallbacks } from '../../rpc/protocol';
import type { PdfSource } from '../../rpc/types';
import type { WriteJob } from '../../rpc/writeJob';
import type { WorkerEnvironment } from '../WorkerEnvironment';
import { readForm } from '../writer/forms/readForm';
import { runWithSourceFiles } from '../writer/objects/sourceFile';
import { runWriteJob } from '../writer/runWriteJob';
import type { WriteContext, WriteOutput } from '../writer/writeContext';
import { rewriteWithPdfium } from './rewriteWithPdfium';
import { verifyOutput } from './verifyOutput';

/** One MiB of base64: small enough to parse and append without blocking the app's thread. */
const CHUNK_SIZE_BYTES = 3 * 256 * 1024;
const PROGRESS_AFTER_JOB = 0.7;
const PROGRESS_AFTER_VERIFICATION = 0.8;
const MIN_PROGRESS_STEP = 0.05;

/** The API of the writing worker: runs a job, verifies its output and sends that to the app. */
export class WritingService {
  private readonly app: Rpc<WriteCallbacks & { encodeInk(pathsJson: string): Uint8Array }>;

  constructor(
    port: RpcPort,
    private readonly environment: Promise<WorkerEnvironment>,
  ) {
    this.app = createRpc(port, this);
  }

  async warmUp(): Promise<void> {
    await this.environment;
  }

  async readFormFields(source: PdfSource): Promise<FormField[]> {
    const context = await this.createContext(() => undefined);
    return runWithSourceFiles([source], context, async ([file]) =>
      readForm(file).map(({ field }) => field),
    );
  }

  async writePdf(requestId: number, jobJson: string): Promise<{ pageCount: number }> {
    const reportProgress = this.createProgressReporter(requestId);
    const job = JSON.parse(jobJson) as WriteJob;
    const { bytes, prefix, expected } = await this.createOutput(requestId, job, reportProgress);

    const startOffset = prefix?.sizeBytes ?? 0;
    const environment = await this.environment;
    // Each chunk is encoded while the app writes the previous one.
    let previousCall = Promise.resolve();
    for (let offset = startOffset; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
      const fraction = (offset - startOffset) / (bytes.length - startOffset);
      reportProgress(PROGRESS_AFTER_VERIFICATION + fraction * (1 - PROGRESS_AFTER_VERIFICATION));
      const base64 = environment.encodeBase64(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
      await previousCall;
      previousCall = this.app.appendOutput(requestId, base64);
    }
    await previousCall;
    reportProgress(1);
    return { pageCount: expected.pageCount };
  }

  private async createOutput(
    requestId: number,
    job: WriteJob,
    reportProgress: (fraction: number) => void,
  ): Promise<WriteOutput> {
    const context = await this.createContext(reportProgress);
    const output = await runWriteJob(job, {
      ...context,
      readPageItems: (pageId) => this.app.readPageItems(requestId, pageId),
    });
    const { pdfium } = await this.environment;
    // The app copies the unchanged prefix meanwhile. New bytes follow only after verification.
    await Promise.all([
      this.app.startOutput(requestId, output.prefix?.path ?? null),
      verifyOutput(pdfium, job, output, (path) => context.readFile(path)),
    ]);
    return output;
  }

  private async createContext(reportProgress: (fraction: number) => void): Promise<WriteContext> {
    const environment = await this.environment;
    const { pdfium } = environment;
    // Verification reads the sources again, and must not hold a second copy of them.
    const files = new Map<string, Uint8Array>();
    const readFile = async (path: string): Promise<Uint8Array> => {
      const bytes = files.get(path) ?? environment.readFile(await this.app.locateFile(path));
      files.set(path, bytes);
      return bytes;
    };
    return {
      readFile,
      readFont: async (script) => environment.readFont(script),
      encodeInk: (paths) => this.app.encodeInk(JSON.stringify(paths)),
      rewriteWithPdfium: async (bytes, options) => rewriteWithPdfium(pdfium, bytes, options),
      reportProgress: (fraction) => reportProgress(fraction * PROGRESS_AFTER_JOB),
    };
  }

  private createProgressReporter(requestId: number): (fraction: number) => void {
    let reportedFraction = 0;
    return (fraction) => {
      if (fraction < Math.min(reportedFraction + MIN_PROGRESS_STEP, 1)) return;
      reportedFraction = fraction;
      void this.app.reportProgress.asEvent(requestId, fraction);
    };
  }
}
