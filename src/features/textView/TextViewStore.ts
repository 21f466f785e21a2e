import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { PageStructureSource } from '../../documents/PageStructureSource';
import type { Destination } from '../../domain/pdfContent';
import { findBlockFrom, listReflowedBlocks } from '../../domain/structure/readingOrder';
import { runInTimeSlice } from '../../domain/timeSlices';
import { hasPdfErrorCode } from '../../engine/rpc/types';
import { createReflowedBlock, type ReflowedBlock } from '../../editor/reflow/reflowedBlock';

/** One load reads pages until it has this much, so that blank pages do not stall the list. */
const MIN_LOAD_ENTRY_COUNT = 10;

export interface TextViewEntry {
  readonly key: string;
  readonly pageIndex: number;
  /** Null for the entry that starts a page. */
  readonly block: ReflowedBlock | null;
  /** Whether the page shows something but has no text, as a scan does. */
  readonly isPicture?: boolean;
  /** Why the page has no blocks. */
  readonly error?: unknown;
}

/** The blocks of consecutive pages, which grow in both directions from a destination. */
export class TextViewStore {
  /** Empty until the first pages have loaded. */
  entries: readonly TextViewEntry[] = [];
  /** The entry at the destination, in the first value of `entries`. */
  initialIndex = 0;
  /** Stops all loading, until the view is opened again. */
  error: unknown = null;
  private readonly loadingDirections = new Set<1 | -1>();

  constructor(
    private readonly structureSource: Pick<PageStructureSource, 'loadStructure'>,
    private readonly pageCount: number,
  ) {
    makeObservable<this, 'setError'>(this, {
      entries: observableRef,
      initialIndex: observable,
      error: observableRef,
      setError: action,
    });
  }

  /** Never rejects. */
  async loadDestination({ pageIndex, point }: Destination): Promise<void> {
    try {
      const entries = await this.loadEntries(pageIndex, 1);
      const hasBlocks = entries.at(1)?.pageIndex === pageIndex;
      const structure = point && hasBlocks && (await this.structureSource.loadStructure(pageIndex));
      const target = structure && findBlockFrom(structure, point);
      const isTarget = ({ block }: TextViewEntry): boolean =>
        !!target &&
        block?.pageIndex === pageIndex &&
        (block.rect === target.rect || block.ranges.includes(target.ranges[0]));
      const targetIndex = entries.findIndex(isTarget);
      // A point below the last block continues on the next page.
      const nextPageIndex = structure
        ? entries.findIndex((entry) => entry.pageIndex > pageIndex)
        : 0;
      const index = targetIndex === 1 ? 0 : targetIndex;
      const previousEntries = await this.loadEntries(pageIndex - 1, -1);
      runInAction(() => {
        this.entries = [...previousEntries, ...entries];
        this.initialIndex =
          previousEntries.length +
          (index >= 0 ? index : nextPageIndex >= 0 ? nextPageIndex : entries.length - 1);
      });
    } catch (error) {
      this.setError(error);
    }
  }

  /** Adds the pages before or after those in `entries`. Never rejects. */
  async loadMore(direction: 1 | -1): Promise<void> {
    const edgeEntry = this.entries.at(direction > 0 ? -1 : 0);
    if (!edgeEntry || this.loadingDirections.has(direction)) return;
    this.loadingDirections.add(direction);
    try {
      const entries = await this.loadEntries(edgeEntry.pageIndex + direction, direction);
      if (entries.length === 0) return;
      runInAction(() => {
        this.entries =
          direction > 0 ? [...this.entries, ...entries] : [...entries, ...this.entries];
      });
    } catch (error) {
      this.setError(error);
    } finally {
      this.loadingDirections.delete(direction);
    }
  }

  /** Replaces a loaded page's entries after its text has changed. Never rejects. */
  async reloadPage(pageIndex: number): Promise<void> {
    if (!this.entries.some((entry) => entry.pageIndex === pageIndex)) return;
    try {
      const entries = await this.loadPage(pageIndex);
      runInAction(() => {
        this.entries = [
          ...this.entries.filter((entry) => entry.pageIndex < pageIndex),
          ...entries,
          ...this.entries.filter((entry) => entry.pageIndex > pageIndex),
        ];
      });
    } catch (error) {
      this.setError(error);
    }
  }

  private setError(error: unknown): void {
    this.error = error;
  }

  private async loadEntries(startIndex: number, direction: 1 | -1): Promise<TextViewEntry[]> {
    const pages: TextViewEntry[][] = [];
    for (
      let pageIndex = startIndex;
      pageIndex >= 0 && pageIndex < this.pageCount;
      pageIndex += direction
    ) {
      pages.push(await this.loadPage(pageIndex));
      if (pages.flat().length >= MIN_LOAD_ENTRY_COUNT) break;
    }
    return (direction > 0 ? pages : pages.reverse()).flat();
  }

  private async loadPage(pageIndex: number): Promise<TextViewEntry[]> {
    const pageStart = { key: `${pageIndex}`, pageIndex, block: null };
    try {
      const structure = await this.structureSource.loadStructure(pageIndex);
      const entries = await runInTimeSlice(() =>
        listReflowedBlocks(structure).map((block, index) => ({
          key: `${pageIndex}/${index}`,
          pageIndex,
          block: createReflowedBlock(structure, pageIndex, block),
        })),
      );
      const isPicture = entries.length > 0 && structure.layout.text.trim() === '';
      return [{ ...pageStart, isPicture }, ...entries];
    } catch (error) {
      if (!hasPdfErrorCode(error, 'PAGE_FAILED', 'PAGE_TOO_LARGE', 'STREAM_TOO_LARGE')) throw error;
      return [{ ...pageStart, error }];
    }
  }
}
