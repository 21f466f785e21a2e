import { observable, runInAction } from 'mobx';
import { throwIfAborted, type TaskOptions } from '../../domain/task';
import type { ExportPrompts, ExportServices } from './exportServices';
import { prepareFiles, type PreparedFile } from './prepareFiles';
import type { ShareRequest } from './shareOptions';
import { discardInBackground } from './shareTemporaryFile';

/**
 * Writes the files of a request while the user is still choosing, which gives their exact size and
 * makes sending immediate. It skips any prompt, and then its files are not sent.
 */
export class BackgroundPreparation {
  private readonly state = observable<{
    fraction: number;
    files: readonly PreparedFile[] | null;
    error: unknown;
  }>({ fraction: 0, files: null, error: null }, {}, { deep: false });
  private readonly controller = new AbortController();
  private readonly result: Promise<readonly PreparedFile[] | null>;
  private onProgress: TaskOptions['onProgress'];
  private hasSkippedPrompt = false;
  private isTaken = false;

  /** No document of `request` may be locked. */
  constructor(
    private readonly services: ExportServices,
    readonly request: ShareRequest,
  ) {
    const recordSkippedPrompt = async (): Promise<boolean> => (this.hasSkippedPrompt = true);
    const silentServices: ExportServices & Required<ExportPrompts> = {
      ...services,
      confirmSignatureRemoval: recordSkippedPrompt,
      chooseHiddenWordRemoval: recordSkippedPrompt,
      promptForRedactedCopy: recordSkippedPrompt,
      reportRasterisedPages: async () => void (await recordSkippedPrompt()),
    };
    const { state } = this;
    const onProgress = (fraction: number): void => {
      runInAction(() => (state.fraction = fraction));
      this.onProgress?.(fraction);
    };
    const { signal } = this.controller;
    this.result = prepareFiles(silentServices, request, 'file', { signal, onProgress }).then(
      (files) => runInAction(() => (state.files = files)),
      (error: unknown) => {
        runInAction(() => (state.error = error));
        return null;
      },
    );
  }

  /** Observable, like `files` and `error`. */
  get fraction(): number {
    return this.state.fraction;
  }

  get isRunning(): boolean {
    return this.files === null && this.error === null;
  }

  get files(): readonly PreparedFile[] | null {
    return this.state.files;
  }

  get error(): unknown {
    return this.state.error;
  }

  /** Transfers ownership of the files. After null, the caller must write them, with any prompts. */
  async takeFiles({ signal, onProgress }: TaskOptions): Promise<readonly PreparedFile[] | null> {
    this.onProgress = onProgress;
    signal?.addEventListener('abort', () => this.dispose());
    const files = this.hasSkippedPrompt ? null : await this.result;
    throwIfAborted(signal);
    this.isTaken = files !== null && !this.hasSkippedPrompt && !this.controller.signal.aborted;
    if (!this.isTaken) this.dispose();
    return this.isTaken ? files : null;
  }

  dispose(): void {
    if (this.isTaken || this.controller.signal.aborted) return;
    this.controller.abort();
    void this.result.then((files) =>
      files?.forEach((file) => discardInBackground(this.services.storage, file)),
    );
  }
}
