import { action, makeObservable, observable } from 'mobx';
import type { HandwrittenLine } from '../../domain/handwriting/handwrittenLine';
import { isAbortError, type Unsubscribe } from '../../domain/task';
import { waitUntilUserIdle } from '../../domain/userActivity';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { AppLifecycle } from '../../platform/system';
import type { CommittedChange } from '../../storage/api/commits';
import type { Storage } from '../../storage/api/Storage';
import { InkRecogniser } from './InkRecogniser';

/** Longer than the pauses within a sentence, so that a line is seldom recognised unfinished. */
const DEFAULT_IDLE_DURATION_MS = 2500;
/** Each report makes a visible library search run again. */
const REPORT_INTERVAL_MS = 1000;
/** After this number of failures in one run, the cause is the engine or the disk rather than a page. */
const MAX_FAILURE_COUNT = 3;
const INK_CHANGE_TYPES: readonly CommittedChange['type'][] = ['content', 'pages', 'entries'];

export interface HandwritingStatus {
  /** Whether some pages are missing from a library search, for now or until `retryFailures`. */
  readonly coverage: 'complete' | 'indexing' | 'failed';
  readonly hasJoinedLines: boolean;
}

/** Recognises the changed lines of each pending page, while the user is idle and the app is in the foreground. */
export class HandwritingIndexer {
  /** Increases when the stored lines or the status have changed. */
  revision = 0;
  private readonly recogniser: InkRecogniser;
  /** Keyed by an unlocked PDF's session, so that its lines are dropped with its password. */
  private readonly protectedRecognisers = new WeakMap<object, InkRecogniser>();
  /** Skipped by the background run until the next start. A search tries them again. */
  private failedPageIds: string[] = [];
  private searchCount = 0;
  private isEnabled = false;
  /** Set while a background run is scheduled or running. */
  private controller: AbortController | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly storage: Pick<Storage, 'handwriting' | 'subscribe'>,
    private readonly pdfEngine: Pick<PdfEngine, 'callService'>,
    private readonly idleDurationMs = DEFAULT_IDLE_DURATION_MS,
  ) {
    this.recogniser = new InkRecogniser(pdfEngine);
    makeObservable<this, 'reportChange'>(this, { revision: observable, reportChange: action });
  }

  startIndexing(lifecycle: AppLifecycle): Unsubscribe {
    const setEnabled = (isEnabled: boolean): void => {
      this.isEnabled = isEnabled;
      this.scheduleRun();
    };
    const unsubscribers = [
      lifecycle.subscribe('background', () => setEnabled(false)),
      lifecycle.subscribe('foreground', () => setEnabled(true)),
      this.storage.subscribe(({ changes }) => {
        if (changes.some(({ type }) => INK_CHANGE_TYPES.includes(type))) this.scheduleRun();
      }),
    ];
    setEnabled(true);
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      setEnabled(false);
    };
  }

  async getStatus(): Promise<HandwritingStatus> {
    const { handwriting } = this.storage;
    const hasJoinedLines = await handwriting.hasJoinedLines();
    if ((await handwriting.findPendingPageId([])) === null)
      return { coverage: 'complete', hasJoinedLines };
    const isStopped = this.isEnabled && this.searchCount === 0 && !this.controller;
    return { coverage: isStopped ? 'failed' : 'indexing', hasJoinedLines };
  }

  retryFailures(): void {
    this.failedPageIds = [];
    this.scheduleRun();
    this.reportChange();
  }

  /**
   * Recognises `pageIds` in turn, ahead of the background run. `visitPage` receives null for a page
   * that failed. The lines of an encrypted PDF are kept for as long as `unlockedSession` is.
   */
  async recognisePages(
    pageIds: readonly string[],
    unlockedSession: object | null,
    signal: AbortSignal,
    visitPage: (pageId: string, lines: readonly HandwrittenLine[] | null) => Promise<void>,
  ): Promise<void> {
    if (pageIds.length === 0) return;
    const recogniser = unlockedSession
      ? this.getProtectedRecogniser(unlockedSession)
      : this.recogniser;
    // A search that is open while the user writes also waits for the pen.
    const waitUntilIdle = (): Promise<void> => waitUntilUserIdle(signal);
    let failureCount = 0;
    const handleFailure = (error: unknown): null => {
      if (isAbortError(error)) throw error;
      failureCount++;
      return null;
    };
    this.searchCount++;
    this.scheduleRun();
    try {
      for (const pageId of pageIds) {
        const page =
          failureCount < MAX_FAILURE_COUNT
            ? await this.recognisePage(pageId, recogniser, waitUntilIdle).catch(handleFailure)
            : null;
        await visitPage(pageId, page?.lines ?? null);
        // On a full disk the page stays pending, and `recogniser` has its lines.
        await Promise.allSettled([page?.saveLines()]);
      }
    } finally {
      this.searchCount--;
      this.scheduleRun();
    }
  }

  private getProtectedRecogniser(unlockedSession: object): InkRecogniser {
    const recogniser =
      this.protectedRecognisers.get(unlockedSession) ?? new InkRecogniser(this.pdfEngine);
    this.protectedRecognisers.set(unlockedSession, recogniser);
    return recogniser;
  }

  private async recognisePage(
    pageId: string,
    recogniser: InkRecogniser,
    waitUntilIdle: () => Promise<void>,
  ): Promise<{ lines: readonly HandwrittenLine[]; saveLines: () => Promise<void> }> {
    const { handwriting } = this.storage;
    await waitUntilIdle();
    const ink = await handwriting.readPageInk(pageId);
    if (!ink || ink.inkToken === null)
      return { lines: ink?.lines ?? [], saveLines: async () => undefined };
    const results = await recogniser.recogniseInk(ink, { waitUntilIdle, knownLines: ink.lines });
    const lines = results.map(({ line }) => line);
    return {
      lines,
      saveLines: () => waitUntilIdle().then(() => handwriting.saveLines(pageId, ink, lines)),
    };
  }

  /** Ends the current run, and starts another after `idleDurationMs` if it may run. */
  private scheduleRun(): void {
    clearTimeout(this.timer);
    this.controller?.abort();
    this.controller = null;
    if (!this.isEnabled || this.searchCount > 0) return;
    const controller = (this.controller = new AbortController());
    this.timer = setTimeout(() => {
      // After a failed query pages stay pending, which `getStatus` reports.
      void Promise.allSettled([this.indexPendingPages(controller.signal)]).then(() => {
        if (controller.signal.aborted) return;
        this.controller = null;
        this.reportChange();
      });
    }, this.idleDurationMs);
  }

  private async indexPendingPages(signal: AbortSignal): Promise<void> {
    const waitUntilIdle = (): Promise<void> => waitUntilUserIdle(signal, this.idleDurationMs);
    let nextReportTimeMs = 0;
    for (let failureCount = 0; failureCount < MAX_FAILURE_COUNT;) {
      await waitUntilIdle();
      const pageId = await this.storage.handwriting.findPendingPageId(this.failedPageIds);
      if (pageId === null) return;
      try {
        await (await this.recognisePage(pageId, this.recogniser, waitUntilIdle)).saveLines();
      } catch (error) {
        if (isAbortError(error)) return;
        this.failedPageIds.push(pageId);
        failureCount++;
      }
      if (Date.now() < nextReportTimeMs) continue;
      nextReportTimeMs = Date.now() + REPORT_INTERVAL_MS;
      this.reportChange();
    }
  }

  private reportChange(): void {
    this.revision++;
  }
}
