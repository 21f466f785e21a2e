import { LRUCache } from 'lru-cache';
import { action, observable } from 'mobx';
import { composeChangeSets, hasPageChanges, type ChangeSet } from '../domain/changes/changeSet';
import {
  createMark,
  indexEdits,
  listMarkItems,
  listMarkStrokes,
  mapAnnotation,
  type EmbeddedMark,
} from '../domain/comments/embeddedMark';
import { isEmbeddedItem, translateChange } from '../domain/comments/translateChange';
import type { Page } from '../domain/entities';
import type { EmbeddedEdit, PageItem } from '../domain/items/pageItems';
import { StrokeIndex } from '../domain/items/StrokeIndex';
import type { PageAnnotation } from '../domain/pdfContent';
import type { PdfDocument } from '../engine/PdfDocument';
import type { PageContentCache } from './PageContentCache';
import { filterItems } from '../domain/items/itemOperations';
import { AbortError } from '../domain/task';

/** Exceeds the pages that two zoomed-out views show. */
const MAX_CACHED_PAGE_COUNT = 48;
const NO_MARKS: readonly EmbeddedMark[] = [];

type AnnotationSource = Pick<PdfDocument, 'getPageAnnotations' | 'renderAnnotation'>;

interface PageSource {
  readonly pages: readonly Page[];
  readonly contents: Pick<PageContentCache, 'getContent'>;
  getPageIndex(pageId: string): number;
}

/** Returns the previous result for as long as the arguments are identical. */
function memoiseLast<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let last: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (last?.args.length !== args.length || last.args.some((arg, index) => arg !== args[index]))
      last = { args, result: compute(...args) };
    return last.result;
  };
}

/** A mark keeps its identity until its edit changes, and with it whatever is derived from it. */
class LoadedPage {
  private readonly marksByKey = new WeakMap<PageAnnotation | EmbeddedEdit, EmbeddedMark>();

  constructor(
    private readonly pageId: string,
    private readonly sourceAnnotations: readonly PageAnnotation[],
  ) {}

  readonly mapAnnotations = memoiseLast((space: Page['space']) =>
    this.sourceAnnotations.map((annotation) => mapAnnotation(space, annotation)),
  );

  readonly listMarks = memoiseLast((annotations: PageAnnotation[], ...edits: EmbeddedEdit[]) => {
    const editsByRank = indexEdits(edits);
    return annotations.flatMap((annotation) => {
      const edit = editsByRank.get(annotation.rank);
      if (edit?.isDeleted) return [];
      let mark = this.marksByKey.get(edit ?? annotation);
      if (mark?.annotation !== annotation) mark = createMark(this.pageId, annotation, edit);
      this.marksByKey.set(edit ?? annotation, mark);
      return mark;
    });
  });

  readonly buildStrokeIndex = memoiseLast((marks: readonly EmbeddedMark[]) => {
    const strokeIndex = new StrokeIndex();
    strokeIndex.addStrokes(marks.flatMap(listMarkStrokes));
    return strokeIndex;
  });
}

/** The file's annotations on the pages near a view, as the user has edited them. Getters are observable. */
export class EmbeddedMarks {
  private source: AnnotationSource | null = null;
  private readonly pagesById = observable.map<string, LoadedPage>([], { deep: false });
  private readonly requests = new LRUCache<string, Promise<void>>({
    max: MAX_CACHED_PAGE_COUNT,
    dispose: action((_: Promise<void>, pageId: string) => void this.pagesById.delete(pageId)),
  });

  constructor(private readonly model: PageSource) {}

  /** Clears the data cached from the previous file. */
  setSource(source: AnnotationSource | null): void {
    this.source = source;
    this.requests.clear();
  }

  /** A failed load is repeated by the next call. */
  loadPage(pageId: string): Promise<void> {
    const pdfPageIndex = this.getPage(pageId)?.pdfPageIndex ?? null;
    if (!this.source || pdfPageIndex === null) return Promise.resolve();
    const request: Promise<void> =
      this.requests.get(pageId) ??
      this.source.getPageAnnotations(pdfPageIndex).then(
        action((annotations: PageAnnotation[]) => {
          if (this.requests.peek(pageId) === request && annotations.length > 0)
            this.pagesById.set(pageId, new LoadedPage(pageId, annotations));
        }),
        (error: unknown) => {
          if (this.requests.peek(pageId) === request) this.requests.delete(pageId);
          throw error;
        },
      );
    this.requests.set(pageId, request);
    return request;
  }

  /** Renders the annotation alone, unedited, in its rectangle. */
  async renderMark(
    { pageId, rank }: Pick<EmbeddedEdit, 'pageId' | 'rank'>,
    maxSidePx: number,
  ): ReturnType<AnnotationSource['renderAnnotation']> {
    const pageIndex = this.getPage(pageId)?.pdfPageIndex ?? null;
    if (!this.source || pageIndex === null) throw new AbortError();
    return this.source.renderAnnotation({ pageIndex, rank, maxSidePx });
  }

  /** In drawing order, without deleted ones. Empty until the page and its items are loaded. */
  getMarks(pageId: string): readonly EmbeddedMark[] {
    const page = this.pagesById.get(pageId);
    const objects = page && this.model.contents.getContent(pageId)?.objects;
    if (!page || !objects) return NO_MARKS;
    const annotations = page.mapAnnotations(this.getPage(pageId)?.space);
    return page.listMarks(annotations, ...filterItems(objects, 'embeddedEdit'));
  }

  findMark(pageId: string, markId: string | null): EmbeddedMark | undefined {
    return this.getMarks(pageId).find(({ edit }) => edit.id === markId);
  }

  /** The strokes of the file's drawings, and the outlines of its shapes. */
  getStrokeIndex(pageId: string): StrokeIndex | undefined {
    return this.pagesById.get(pageId)?.buildStrokeIndex(this.getMarks(pageId));
  }

  countStrokes(pageId: string): number {
    return this.getMarks(pageId).reduce(
      (sum, { annotation: { paths }, edit }) =>
        sum + (paths ? paths.length - edit.erasedStrokeIndexes.length : 0),
      0,
    );
  }

  /** Returns the current version of an edit or a stroke that this class has presented. */
  refreshItem(item: PageItem): PageItem | undefined {
    return item.kind === 'embeddedEdit'
      ? this.findMark(item.pageId, item.id)?.edit
      : this.getStrokeIndex(item.pageId)?.getStroke(item.id);
  }

  /** Replaces each edit with the items that its annotation consists of, if it has any. */
  expandItems(items: readonly PageItem[]): PageItem[] {
    return items.flatMap((item) => {
      const mark = item.kind === 'embeddedEdit' && this.findMark(item.pageId, item.id);
      const markItems = mark ? listMarkItems(mark) : [];
      return markItems.length > 0 ? markItems : item;
    });
  }

  /** Returns the change of stored items that has the effect of `change`. */
  translateChange(change: ChangeSet): ChangeSet {
    const items = [...change.removed, ...change.added];
    if (hasPageChanges(change) || !items.some(isEmbeddedItem)) return change;
    const pageChanges = [...new Set(items.map(({ pageId }) => pageId))].map((pageId) => {
      const [removed, added] = [change.removed, change.added].map((list) =>
        list.filter((item) => item.pageId === pageId),
      );
      const content = this.model.contents.getContent(pageId);
      if (!content) return { removed, added };
      const getItem = (itemId: string): PageItem | undefined => content.getItem(itemId);
      const page = { marks: this.getMarks(pageId), objects: content.objects, getItem };
      return translateChange({ removed, added }, page);
    });
    return composeChangeSets(pageChanges);
  }

  private getPage(pageId: string): Page | undefined {
    return this.model.pages[this.model.getPageIndex(pageId)];
  }
}
