import { action, computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { DocumentModel } from '../../documents/DocumentModel';
import type { ChangeSet } from '../../domain/changes/changeSet';
import { throwIfAborted } from '../../domain/task';
import type { TextLayout } from '../../domain/text/textLayout';
import { visitInTimeSlices } from '../../domain/timeSlices';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { ItemRepository } from '../../storage/api/items';
import type { PageCache } from '../../documents/PageCache';
import {
  createEmbeddedEntry,
  createItemEntry,
  getItemKey,
  isListedItem,
  lacksQuotedText,
  locateEntry,
  sortEntries,
  type NoteEntry,
} from './noteEntry';

const EMBEDDED_BATCH_PAGE_COUNT = 100;

interface NoteSources {
  readonly model: DocumentModel;
  readonly items: Pick<ItemRepository, 'listDocumentItems'>;
  readonly pdf: Pick<PdfDocument, 'pageCount' | 'getEmbeddedAnnotations'>;
  readonly textLayouts: PageCache<TextLayout>;
}

/** Every mark of a PDF, the user's and other apps'. Nothing is read until it is first shown. */
export class NoteList {
  /** The share of the pages whose marks are all listed. */
  fraction = 0;
  failure: { readonly error: unknown } | null = null;
  /** Increases with each change of `entriesByPage`, which is too large to observe per page. */
  private revision = 0;
  private entriesByPage: NoteEntry[][] = [];
  private controller: AbortController | null = null;

  constructor(private readonly sources: NoteSources) {
    makeObservable<this, 'revision' | 'publishEntries'>(this, {
      fraction: observable,
      failure: observableRef,
      revision: observable,
      entries: computed,
      ensureLoading: action,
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
    this.stopLoading();
    this.controller = new AbortController();
    this.failure = null;
    this.fraction = 0;
    this.entriesByPage = this.sources.model.pages.map(() => []);
    const { signal } = this.controller;
    this.loadItems(signal)
      .then(() => this.loadEmbeddedAnnotations(signal))
      .catch(action((error: unknown) => signal.aborted || (this.failure = { error })));
  }

  stopLoading(): void {
    this.controller?.abort();
    this.controller = null;
  }

  /** Reads a page's layout where its entries need one, for their order or their quoted text. */
  async locateEntries(pageIndex: number): Promise<void> {
    const needsLayout = (entries: readonly NoteEntry[]): boolean =>
      entries.some(
        (entry) => lacksQuotedText(entry) || (entries.length > 1 && entry.textOffset === null),
      );
    if (!needsLayout(this.entriesByPage[pageIndex])) return;
    const layout = await this.sources.textLayouts.loadValue(pageIndex);
    const entries = this.entriesByPage[pageIndex];
    if (!needsLayout(entries)) return;
    this.entriesByPage[pageIndex] = sortEntries(entries.map((entry) => locateEntry(entry, layout)));
    this.publishEntries();
  }

  private async loadItems(signal: AbortSignal): Promise<void> {
    const { model, items } = this.sources;
    let isLoaded = false;
    await model.observeItems(
      () => items.listDocumentItems(model.documentId, ['annotation', 'textBox']),
      (change) => {
        this.applyChange(change);
        if (isLoaded) this.publishEntries();
      },
      signal,
    );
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

  private async loadEmbeddedAnnotations(signal: AbortSignal): Promise<void> {
    const { pdf } = this.sources;
    for (let startIndex = 0; startIndex < pdf.pageCount; startIndex += EMBEDDED_BATCH_PAGE_COUNT) {
      const count = Math.min(EMBEDDED_BATCH_PAGE_COUNT, pdf.pageCount - startIndex);
      const embedded = await pdf.getEmbeddedAnnotations(startIndex, count, {
        priority: 'thumbnail',
        signal,
      });
      throwIfAborted(signal);
      await visitInTimeSlices(embedded.entries(), ([index, mark]) =>
        this.addEntry(createEmbeddedEntry(mark, index)),
      );
      if (embedded.length > 0) {
        this.publishEntries();
        await this.loadMissingQuotes(signal);
      }
      runInAction(() => (this.fraction = (startIndex + count) / pdf.pageCount));
    }
  }

  private applyChange({ added, removed }: ChangeSet): void {
    const { model } = this.sources;
    for (const item of [...removed, ...added].filter(isListedItem)) {
      const pageIndex = model.getPageIndex(item.pageId);
      const itemKey = getItemKey(item);
      this.entriesByPage[pageIndex] = this.entriesByPage[pageIndex].filter(
        ({ key }) => key !== itemKey,
      );
    }
    for (const item of added.filter(isListedItem)) {
      this.addEntry(createItemEntry(item, model.getPageIndex(item.pageId)));
    }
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
