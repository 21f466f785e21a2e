import { action, computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import { resolvePageAction } from '../../domain/pageActions';
import type { OutlineItem } from '../../domain/pdfContent';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { NavigationStore } from '../../editor/navigation/NavigationStore';
import {
  findSectionIndex,
  listAncestorIndexes,
  listVisibleRows,
  type OutlineRow,
} from './outlineTree';

export class OutlineStore {
  /** Null until loaded. */
  items: readonly OutlineItem[] | null = null;
  /** Sections can share a position, so the chosen one stays current until the view moves. */
  private lastJump: { itemIndex: number; position: number } | null = null;
  private readonly expandedIndexes = observable.set<number>();

  constructor(
    private readonly pdf: Pick<PdfDocument, 'getOutline'>,
    private readonly navigation: NavigationStore,
  ) {
    makeObservable<this, 'lastJump' | 'startPositions'>(this, {
      items: observableRef,
      lastJump: observableRef,
      startPositions: computed,
      rows: computed,
      currentRowIndex: computed,
      toggleExpansion: action,
    });
  }

  get rows(): OutlineRow[] {
    return listVisibleRows(this.items ?? [], new Set(this.expandedIndexes));
  }

  /** The row of the current section or of its nearest visible ancestor; -1 if there is none. */
  get currentRowIndex(): number {
    const sectionIndex = this.findCurrentSectionIndex() ?? -1;
    return this.rows.findLastIndex(({ itemIndex }) => itemIndex <= sectionIndex);
  }

  /** Loads the outline once, and expands the ancestors of the current section. */
  async revealCurrentSection(): Promise<readonly OutlineItem[]> {
    const items = this.items ?? (await this.pdf.getOutline());
    runInAction(() => {
      this.items = items;
      const sectionIndex = this.findCurrentSectionIndex();
      if (sectionIndex === null) return;
      for (const index of listAncestorIndexes(items, sectionIndex)) this.expandedIndexes.add(index);
    });
    return items;
  }

  toggleExpansion(itemIndex: number): void {
    if (!this.expandedIndexes.delete(itemIndex)) this.expandedIndexes.add(itemIndex);
  }

  async jumpToSection(itemIndex: number, { destination, pageAction }: OutlineItem): Promise<void> {
    const { navigation } = this;
    if (destination) {
      await navigation.jumpTo(destination);
      runInAction(() => (this.lastJump = { itemIndex, position: navigation.currentPosition }));
    } else if (pageAction) {
      const { currentPageIndex, pages } = navigation;
      const pageIndex = resolvePageAction(pageAction, currentPageIndex, pages.length);
      if (pageIndex !== null) await navigation.jumpTo({ pageIndex, point: null });
    }
  }

  private findCurrentSectionIndex(): number | null {
    const position = this.navigation.currentPosition;
    return this.lastJump?.position === position
      ? this.lastJump.itemIndex
      : findSectionIndex(this.startPositions, position);
  }

  private get startPositions(): (number | null)[] {
    return (this.items ?? []).map(
      ({ destination }) => destination && this.navigation.getDestinationPosition(destination),
    );
  }
}
