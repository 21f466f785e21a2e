import { action, computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { DocumentModel } from '../DocumentModel';
import { getItemKey, type ChangeSet } from '../../domain/changes/changeSet';
import type { Page } from '../../domain/entities';
import { getItemNote } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import type { EmbeddedAnnotation } from '../../domain/pdfContent';
import { throwIfAborted } from '../../domain/task';
import { visitInTimeSlices } from '../../domain/timeSlices';
import type { PageTextSource } from '../../search/PageTextSource';
import {
  createPageEntries,
  lacksQuotedText,
  needsLayout,
  orderEntries,
  readEmbeddedBatches,
  readNoteItems,
  type EmbeddedNoteSource,
  type NoteEntry,
  type NoteItemSource,
} from './noteEntry';
import { filterEntries, NO_FILTER, type FilteredNotes, type NoteFilter } from './noteFilter';

interface NoteSources {
  readonly model: DocumentModel;
  readonly items: NoteItemSource;
  readonly pdf: EmbeddedNoteSource;
  readonly textSource: Pick<PageTextSource, 'loadLayout'>;
  /** Observable. */
  readonly getUserName: () => string | null;
}

/** Every mark of a document, the user's and other apps'. Nothing is read until it is first shown. */
export class NoteList {
  /** The fraction of the pages whose marks are all listed. */
  fraction = 0;
  failure: { readonly error: unknown } | null = null;
  /** Increases with each change of `entriesByPage`, which is too large to observe per page. */
  private revision = 0;
  private entriesByPage: NoteEntry[][] = [];
  private itemsByPage: Map<string, PageItem>[] = [];
  private readonly annotationsByPageIndex = new Map<number, readonly EmbeddedAnnotation[]>();
  private filter = NO_FILTER;
  private listedPages: readonly Page[] = [];
  private controller: AbortController | null = null;

  constructor(private readonly sources: NoteSources) {
    makeObservable<this, 'revision' | 'filter' | 'restartLoading' | 'publishEntries'>(this, {
      fraction: observable,
      failure: observableRef,
      revision: observable,
      filter: observableRef,
      entries: computed,
      filtered: computed,
      updateFilter: action,
      restartLoading: action,
      publishEntries: action,
    });
  }

  /** In reading order. */
  get entries(): NoteEntry[] {
    return this.revision === 0 ? [] : this.entriesByPage.flat();
  }

  get filtered(): FilteredNotes {
    return filterEntries(this.entries, this.filter, this.sources.getUserName());
  }

  updateFilter(fields: Partial<NoteFilter>): void {
    this.filter = { ...this.filter, ...fields };
  }

  /** Returns the nearest entry before or after that of `item` that passes the filter. */
  findAdjacentEntry(item: PageItem, direction: 1 | -1): NoteEntry | undefined {
    const { entries } = this;
    const index = entries.findIndex(({ key }) => key === getItemKey(item));
    if (index < 0) return undefined;
    const shownEntries = new Set(this.filtered.entries);
    const candidates = direction > 0 ? entries.slice(index + 1) : entries.slice(0, index).reverse();
    return candidates.find((entry) => shownEntries.has(entry));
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
    this.itemsByPage = [];
    this.annotationsByPageIndex.clear();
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
    return readEmbeddedBatches(this.sources.pdf, signal, async (batch, fraction) => {
      await visitInTimeSlices(batch, ([pageIndex, annotations]) => {
        throwIfAborted(signal);
        this.annotationsByPageIndex.set(pageIndex, annotations);
        this.updateEntries(pageIndex);
      });
      if (batch.size > 0) {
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

  private applyChange({ added, removed }: ChangeSet): void {
    const pageIndexes = new Set<number>();
    const getPageItems = (item: PageItem): Map<string, PageItem> | undefined => {
      const pageIndex = this.sources.model.getPageIndex(item.pageId);
      if (pageIndex < 0 || !getItemNote(item)) return undefined;
      pageIndexes.add(pageIndex);
      return (this.itemsByPage[pageIndex] ??= new Map());
    };
    for (const item of removed) getPageItems(item)?.delete(item.id);
    for (const item of added) getPageItems(item)?.set(item.id, item);
    for (const pageIndex of pageIndexes) this.updateEntries(pageIndex);
  }

  private updateEntries(pageIndex: number): void {
    const page = {
      pageId: this.listedPages[pageIndex].id,
      pageIndex,
      items: [...(this.itemsByPage.at(pageIndex)?.values() ?? [])],
      annotations: this.annotationsByPageIndex.get(pageIndex) ?? [],
    };
    this.entriesByPage[pageIndex] = createPageEntries(page, this.entriesByPage[pageIndex]);
  }

  private publishEntries(): void {
    this.revision++;
  }
}
