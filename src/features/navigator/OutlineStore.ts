import { action, computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import { observeItemsOfType } from '../../documents/observeItemsOfType';
import { loadSourceOutline, type SourceOutline } from '../../documents/outline/loadSourceOutline';
import type { OutlineEntryItem } from '../../domain/items/pageItems';
import { EditedOutline, type OutlineEntry } from '../../domain/outline/EditedOutline';
import { insertEntry } from '../../domain/outline/outlineEdits';
import { resolvePageAction } from '../../domain/pageActions';
import type { Destination } from '../../domain/pdfContent';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { ItemRepository } from '../../storage/api/items';
import {
  findSectionIndex,
  listAncestorIndexes,
  listVisibleRows,
  type OutlineRow,
} from './outlineTree';

/** The outline as one view shows it. Its edits are undo steps of the document. */
export class OutlineStore {
  /** The fraction of the pages that were searched for headings. Null unless that has begun. */
  headingProgress: number | null = null;
  private source: SourceOutline | null = null;
  private items: readonly OutlineEntryItem[] = [];
  /** Sections can share a position, so the chosen one stays current until the view moves. */
  private lastJump: { key: string; position: number } | null = null;
  /** An entry that is not listed is expanded if the user added it. */
  private readonly expansionsByKey = observable.map<string, boolean>();

  constructor(
    private readonly reader: Pick<ReaderContext, 'editor' | 'navigation'>,
    private readonly itemRepository: Pick<ItemRepository, 'listDocumentItems'>,
  ) {
    makeObservable<this, 'source' | 'items' | 'lastJump' | 'outline' | 'startPositions'>(this, {
      headingProgress: observable,
      source: observableRef,
      items: observableRef,
      lastJump: observableRef,
      outline: computed,
      startPositions: computed,
      rows: computed,
      currentRowIndex: computed,
      setExpansion: action,
      saveEntries: action,
    });
  }

  get entries(): readonly OutlineEntry[] {
    return this.outline.entries;
  }

  /** Whether the source outline comes from the PDF's headings, and may be incomplete. */
  get isDerived(): boolean {
    return this.source !== null && this.source.isDerived && this.source.items.length > 0;
  }

  get rows(): OutlineRow[] {
    return listVisibleRows(
      this.entries,
      ({ key, sourceIndex }) => this.expansionsByKey.get(key) ?? sourceIndex === null,
    );
  }

  /** The row of the current section or of its nearest visible ancestor; -1 if there is none. */
  get currentRowIndex(): number {
    const sectionIndex = this.findCurrentSectionIndex() ?? -1;
    return this.rows.findLastIndex(({ entryIndex }) => entryIndex <= sectionIndex);
  }

  /** Loads the outline, expands the current section's ancestors, and follows edits until `signal` aborts. */
  async observeOutline(signal: AbortSignal): Promise<void> {
    const { model, session } = this.reader.editor;
    const onProgress = action((fraction: number) => (this.headingProgress = fraction));
    const source =
      this.source ?? (await loadSourceOutline(session.pdfPages, { signal, onProgress }));
    const setItems = action((items: OutlineEntryItem[]) => (this.items = items));
    await observeItemsOfType(model, this.itemRepository, 'outlineEntry', setItems, signal);
    runInAction(() => {
      this.source = source;
      const sectionIndex = this.findCurrentSectionIndex();
      if (sectionIndex !== null) this.expandAncestors(this.entries, sectionIndex);
    });
  }

  setExpansion(key: string, isExpanded: boolean): void {
    this.expansionsByKey.set(key, isExpanded);
  }

  /** Adds an entry after the section that contains `destination`. */
  addEntry(title: string, destination: Destination): void {
    const position = this.reader.navigation.getDestinationPosition(destination);
    const index = (findSectionIndex(this.startPositions, position) ?? -1) + 1;
    const entry = this.outline.createEntry(title, destination);
    this.saveEntries(insertEntry(this.entries, index, entry), entry.key);
  }

  /** Replaces `entries`, and keeps the entry that has `revealedKey` visible. */
  saveEntries(entries: readonly OutlineEntry[], revealedKey?: string): void {
    this.reader.editor.model.applyChange(this.outline.buildChange(entries));
    const revealedIndex = entries.findIndex(({ key }) => key === revealedKey);
    if (revealedIndex >= 0) this.expandAncestors(entries, revealedIndex);
  }

  async jumpToSection({ key, destination, pageAction }: OutlineEntry): Promise<void> {
    const { navigation } = this.reader;
    if (destination) {
      await navigation.jumpTo(destination);
      runInAction(() => (this.lastJump = { key, position: navigation.currentPosition }));
    } else if (pageAction) {
      const { currentPageIndex, pages } = navigation;
      const pageIndex = resolvePageAction(pageAction, currentPageIndex, pages.length);
      if (pageIndex !== null) await navigation.jumpTo({ pageIndex, point: null });
    }
  }

  private get outline(): EditedOutline {
    return new EditedOutline(this.source?.items ?? [], this.items, this.reader.navigation.pages);
  }

  private get startPositions(): (number | null)[] {
    return this.entries.map(
      ({ destination }) =>
        destination && this.reader.navigation.getDestinationPosition(destination),
    );
  }

  private expandAncestors(entries: readonly OutlineEntry[], entryIndex: number): void {
    for (const index of listAncestorIndexes(entries, entryIndex))
      this.expansionsByKey.set(entries[index].key, true);
  }

  private findCurrentSectionIndex(): number | null {
    const { lastJump } = this;
    const position = this.reader.navigation.currentPosition;
    const jumpIndex =
      lastJump?.position === position
        ? this.entries.findIndex(({ key }) => key === lastJump.key)
        : -1;
    return jumpIndex >= 0 ? jumpIndex : findSectionIndex(this.startPositions, position);
  }
}
