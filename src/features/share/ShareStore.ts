import { action, makeObservable, observableRef } from 'mobx';
import { BackgroundPreparation } from '../../documents/export/BackgroundPreparation';
import { getPdfName } from '../../documents/export/exportServices';
import type { ShareOptions, ShareRequest } from '../../documents/export/shareOptions';
import type { Document } from '../../domain/entities';
import { getCombinedName } from '../../domain/pages/buildPlans';
import { CheckStore, type CheckServices } from './CheckStore';

/** Interrupting a preparation restarts its worker, so the next one waits for any further tap. */
const PREPARATION_DELAY_MS = 250;
/** A larger input is not copied only to learn its size, which is then an estimate. */
const MAX_MEASURED_SIZE_BYTES = 100_000_000;

/** One opening of the share sheet: the name and the size of what it sends, and its preparation. */
export class ShareStore {
  readonly check: CheckStore;
  preparation: BackgroundPreparation | null = null;
  private typedName: string | null = null;
  private preparationTimer: ReturnType<typeof setTimeout> | undefined;
  private isOpen = false;
  private isSending = false;

  constructor(services: CheckServices, documents: readonly Document[]) {
    this.check = new CheckStore(services, documents, {
      handleChange: () => this.schedulePreparation(),
      // The inspection shares the writing worker's queue, where it must not precede the first write.
      canInspect: () => this.size !== null || !!this.preparation?.fraction,
    });
    makeObservable<this, 'typedName' | 'schedulePreparation'>(this, {
      preparation: observableRef,
      typedName: observableRef,
      renameFile: action,
      schedulePreparation: action,
    });
  }

  get documents(): readonly Document[] {
    return this.check.documents;
  }

  get options(): ShareOptions {
    return this.check.options;
  }

  get hasOneFile(): boolean {
    return this.documents.length === 1 || !!this.options.isCombined;
  }

  get name(): string {
    const { typedName, documents } = this;
    return (
      typedName ?? (documents.length > 1 ? getCombinedName(documents) : getPdfName(documents[0]))
    );
  }

  get request(): ShareRequest {
    return { documents: this.documents, name: this.name, options: this.options };
  }

  /** Of the stored documents. A notebook's includes its recordings. */
  get storedSizeBytes(): number {
    return this.documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  }

  /** Null while the files are being written. */
  get size(): { readonly sizeBytes: number; readonly isExact: boolean } | null {
    const files = this.preparation?.files;
    if (files)
      return { sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0), isExact: true };
    if (this.canPrepare() && !this.preparation?.error) return null;
    return { sizeBytes: this.storedSizeBytes, isExact: false };
  }

  /** Starts the check and the first preparation. Returns the function that ends them. */
  open(): () => void {
    this.isOpen = true;
    const closeCheck = this.check.open();
    return () => {
      this.isOpen = false;
      this.schedulePreparation();
      closeCheck();
    };
  }

  renameFile(name: string): void {
    this.typedName = name;
  }

  /** Runs `send` with the files in preparation, if any. The sheet may close meanwhile. */
  async runSend(
    send: (preparation: BackgroundPreparation | null) => Promise<unknown>,
  ): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.preparationTimer);
    try {
      await this.check.runRetained(() => send(this.preparation));
    } finally {
      this.isSending = false;
      this.schedulePreparation();
    }
  }

  private canPrepare(): boolean {
    const { maxSizeBytes, pageIndexes } = this.options;
    const pdfSizeBytes = this.documents.reduce(
      (sum, { kind, sizeBytes }) => sum + (kind === 'pdf' ? sizeBytes : 0),
      0,
    );
    return (
      this.check.lockedDocuments.length === 0 &&
      (pdfSizeBytes <= MAX_MEASURED_SIZE_BYTES || !!maxSizeBytes || !!pageIndexes)
    );
  }

  /** Discards the current preparation, and starts another while the sheet is open. */
  private schedulePreparation(): void {
    const isDelayed = this.preparationTimer !== undefined;
    clearTimeout(this.preparationTimer);
    if (this.isSending) return;
    const delayMs = this.preparation?.isRunning || isDelayed ? PREPARATION_DELAY_MS : 0;
    this.preparation?.dispose();
    this.preparation = null;
    if (!this.isOpen || !this.canPrepare()) return;
    this.preparationTimer = setTimeout(
      action(() => {
        this.preparationTimer = undefined;
        this.preparation = new BackgroundPreparation(this.check.services, this.request);
      }),
      delayMs,
    );
  }
}
