import type { FileSystem, FileWriter } from '../platform/FileSystem';

type OutputFileSystem = Pick<FileSystem, 'openWriter' | 'copyFile' | 'deletePath'>;

/** The destination of a write. Operations run in order, so `discardOutput` waits for every pending append. */
export class OutputFile {
  private writer: FileWriter | null = null;
  private lastOperation: Promise<void> = Promise.resolve();
  private isStarted = false;

  constructor(
    private readonly fileSystem: OutputFileSystem,
    private readonly path: string,
  ) {}

  /** A retried write calls this again. */
  startOutput(prefixPath: string | null): Promise<void> {
    return this.enqueueOperation(async () => {
      this.isStarted = true;
      await this.deleteFile();
      if (prefixPath !== null) await this.fileSystem.copyFile(prefixPath, this.path);
      this.writer = await this.fileSystem.openWriter(this.path);
    });
  }

  appendBase64(base64: string): Promise<void> {
    return this.enqueueOperation(() => {
      if (!this.writer)
        throw new Error(`appendBase64 was called before startOutput for ${this.path}`);
      return this.writer.appendBase64(base64);
    });
  }

  finishOutput(): Promise<void> {
    return this.enqueueOperation(() => this.closeWriter());
  }

  /** Deletes the partial file, then rethrows any file system error, such as a full disk. */
  async discardOutput(): Promise<void> {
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
