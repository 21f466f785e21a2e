import type { FileSystem, FileWriter } from '../platform/FileSystem';
import type { OutputCallbacks } from './rpc/writingMethods';

type OutputFileSystem = Pick<FileSystem, 'openReader' | 'openWriter' | 'copyFile' | 'deletePath'>;

/** The destination of a write. Operations run in order, so `discardOutput` waits for every pending append. */
export class OutputFile {
  readonly callbacks: Pick<OutputCallbacks, 'startOutput' | 'appendOutput' | 'appendFileRange'> = {
    startOutput: (prefixPath) => this.startOutput(prefixPath),
    appendOutput: (base64) => this.enqueueAppend((writer) => writer.appendBase64(base64)),
    appendFileRange: (path, offset, length) =>
      this.enqueueAppend(async (writer) => {
        const reader = await this.fileSystem.openReader(path);
        const bytes = await reader.readBytes(offset, length).finally(() => reader.close());
        if (bytes.length !== length)
          throw new RangeError(`${path} has no ${length} bytes at offset ${offset}`);
        await writer.appendBytes(bytes);
      }),
  };
  private writer: FileWriter | null = null;
  private lastOperation: Promise<void> = Promise.resolve();
  private isStarted = false;

  constructor(
    private readonly fileSystem: OutputFileSystem,
    private readonly path: string,
  ) {}

  /** Runs a call that writes through `callbacks`, and closes the file. A failure leaves no file. */
  async runWrite<Result>(startCall: () => Promise<Result>): Promise<Result> {
    try {
      const result = await startCall();
      await this.enqueueOperation(() => this.closeWriter());
      return result;
    } catch (error) {
      await this.discardOutput();
      throw error;
    }
  }

  /** A retried write calls this again. */
  private startOutput(prefixPath: string | null): Promise<void> {
    return this.enqueueOperation(async () => {
      this.isStarted = true;
      await this.deleteFile();
      if (prefixPath !== null) await this.fileSystem.copyFile(prefixPath, this.path);
      this.writer = await this.fileSystem.openWriter(this.path);
    });
  }

  private enqueueAppend(append: (writer: FileWriter) => Promise<void>): Promise<void> {
    return this.enqueueOperation(() => {
      if (!this.writer) throw new Error(`an append precedes startOutput for ${this.path}`);
      return append(this.writer);
    });
  }

  /** Deletes the partial file, then rethrows any file system error, such as a full disk. */
  private async discardOutput(): Promise<void> {
    try {
      await this.lastOperation;
    } finally {
      if (this.isStarted) await this.deleteFile();
    }
  }

  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation.then(operation);
    return this.lastOperation;
  }

  private async closeWriter(): Promise<void> {
    const { writer } = this;
    this.writer = null;
    await writer?.close();
  }

  private deleteFile(): Promise<void> {
    return this.closeWriter().finally(() => this.fileSystem.deletePath(this.path));
  }
}
