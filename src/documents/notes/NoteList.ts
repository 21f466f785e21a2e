import { action, computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { DocumentModel } from '../DocumentModel';
import type { ChangeSet } from '../../domain/changes/changeSet';
import type { Page } from '../../domain/entities';
import { throwIfAborted } from '../../domain/task';
import { visitInTimeSlices } from '../../domain/timeSlices';
import type { PageTextSource } from '../../search/PageTextSource';
import {
  createItemEntries,
  lacksQuotedText,
  needsLayout,
  orderEntries,
  readEmbeddedEntries,
  readNoteItems,
  type EmbeddedNoteSource,
  type NoteEntry,
  type NoteItemSource,
} from './noteEntry';

interface NoteSources {
  readonly model: DocumentModel;
  readonly items: NoteItemSource;
  readonly pdf: EmbeddedNoteSource;
  readonly textSource: Pick<PageTextSource, 'loadLayout'>;
}

/** Every mark of a document, the user's and other apps'. Nothing is read until it is first shown. */
export class NoteList {
  /** The fraction of the pages whose marks are all listed. */
  fraction = 0;
  failure: { readonly error: unknown } | null = null;
  /** Increases with each change of `entriesByPage`, which is too large to observe per page. */
  private revision = 0;
  private entriesByPage: NoteEntry[][] = [];
  private listedPages: readonly Page[] = [];
  private controller: AbortController | null = null;

  constructor(private readonly sources: NoteSources) {
    makeObservable<this, 'revision' | 'restartLoading' | 'publishEntries'>(this, {
      fraction: observable,
      failure: observableRef,
      revision: observable,
      entries: computed,
      restartLoading: action,
      publishEntries: action,
    });
  }

  /** In reading order. */
  get entries(): NoteEntry[] {
    return this.revision === 0 ? [] : this.entriesByPage.flat();
  }

  /** Starts loading, or starts again after a failure. */
  ensureLoading(): void {
    if (this.controller !== null && this.failure === null) return;
    this.restartLoading();
  }

  stopLoading(): void {
    this.controller?.abort();
    this.controller = null;
  }

  /** Reads a page's layout only where its entries need one. */
  async locateEntries(pageIndex: number): Promise<void> {
    if (!needsLayout(this.entriesByPage[pageIndex] ?? [])) return;
    const layout = await this.sources.textSource.loadLayout(pageIndex);
    const entries = this.entriesByPage[pageIndex] ?? [];
    if (!needsLayout(entries)) return;
    this.entriesByPage[pageIndex] = orderEntries(entries, layout);
    this.publishEntries();
  }

  private restartLoading(): void {
    this.stopLoading();
    this.controller = new AbortController();
    this.failure = null;
    this.fraction = 0;
    this.listedPages = this.sources.model.pages;
    this.entriesByPage = this.listedPages.map(() => []);
    const { signal } = this.controller;
    this.loadItems(signal)
      .then(() => this.loadEmbeddedAnnotations(signal))
      .catch(action((error: unknown) => signal.aborted || (this.failure = { error })));
  }

  private async loadItems(signal: AbortSignal): Promise<void> {
    const { model, items } = this.sources;
    let isLoaded = false;
    await model.observeItems(
      () => readNoteItems(items, model.documentId),
      (change) => {
        if (!this.hasCurrentPages()) return this.restartLoading();
        this.applyChange(change);
        if (isLoaded) this.publishEntries();
      },
      signal,
    );
    throwIfAborted(signal);
    isLoaded = true;
    this.publishEntries();
    await this.loadMissingQuotes(signal);
  }

  private async loadMissingQuotes(signal: AbortSignal): Promise<void> {
    for (const pageIndex of new Set(
      this.entries.filter(lacksQuotedText).map((entry) => entry.pageIndex),
    )) {
      throwIfAborted(signal);
      await this.locateEntries(pageIndex);
    }
  }

  private loadEmbeddedAnnotations(signal: AbortSignal): Promise<void> {
    return readEmbeddedEntries(this.sources.pdf, signal, async (entries, fraction) => {
      await visitInTimeSlices(entries, (entry) => this.addEntry(entry));
      if (entries.length > 0) {
        this.publishEntries();
        await this.loadMissingQuotes(signal);
      }
      runInAction(() => (this.fraction = fraction));
    });
  }

  /** Measuring a page replaces the model's list without moving any page. */
  private hasCurrentPages(): boolean {
    const { pages } = this.sources.model;
    const isCurrent =
      pages === this.listedPages ||
      (pages.length === this.listedPages.length &&
        pages.every(({ id }, index) => id === this.listedPages[index].id));
    if (isCurrent) this.listedPages = pages;
    return isCurrent;
  }

  private applyChange(change: ChangeSet): void {
    const [added, removed] = [change.added, change.removed].map((items) =>
      createItemEntries(items, (pageId) => this.sources.model.getPageIndex(pageId)).filter(
        ({ pageIndex }) => pageIndex >= 0,
      ),
    );
    for (const { pageIndex, key } of [...removed, ...added]) {
      this.entriesByPage[pageIndex] = this.entriesByPage[pageIndex].filter(
        (entry) => entry.key !== key,
      );
    }
    for (const entry of added) this.addEntry(entry);
  }

  /** Inserts `entry` by its height on the page, until `locateEntries` finds its exact position. */
  private addEntry(entry: NoteEntry): void {
    const entries = this.entriesByPage[entry.pageIndex];
    entries.splice(entries.findLastIndex(({ topPt }) => topPt <= entry.topPt) + 1, 0, entry);
  }

  private publishEntries(): void {
    this.revision++;
  }
}
