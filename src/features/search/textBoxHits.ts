import { observeItemsOfType } from '../../documents/observeItemsOfType';
import type { DocumentModel } from '../../documents/DocumentModel';
import type { Excerpt, PageItem, TextBox } from '../../domain/items/pageItems';
import type { TextRange } from '../../domain/text/foldText';
import { createSnippet, findMatches } from '../../domain/text/textSearch';
import { visitInTimeSlices } from '../../domain/timeSlices';
import type { ItemRepository } from '../../storage/api/items';
import type { HitSource, SourceSearch } from './HitSource';

type TextItem = TextBox | Excerpt;

interface TextBoxHit {
  readonly box: TextItem;
  readonly range: TextRange;
}

function isTextItem({ kind }: PageItem): boolean {
  return kind === 'textBox' || kind === 'excerpt';
}

/** Includes the boxes that are not saved yet, from the top of each page down. */
async function listTextBoxes(model: DocumentModel, items: ItemRepository): Promise<TextItem[]> {
  const controller = new AbortController();
  let boxes: TextBox[] = [];
  let excerpts: Excerpt[] = [];
  await observeItemsOfType(model, items, 'textBox', (list) => (boxes = list), controller.signal);
  await observeItemsOfType(model, items, 'excerpt', (list) => (excerpts = list), controller.signal);
  controller.abort();
  return [...boxes, ...excerpts].sort(
    (first, second) => first.rect.y - second.rect.y || first.rect.x - second.rect.x,
  );
}

function createSearch(
  model: DocumentModel,
  items: ItemRepository,
  foldedQuery: string,
): SourceSearch {
  const hitsByPageIndex = new Map<number, TextBoxHit[]>();
  const listHits = (pageIndex: number): TextBoxHit[] => hitsByPageIndex.get(pageIndex) ?? [];
  return {
    async searchPages(_signal, onProgress) {
      await visitInTimeSlices(await listTextBoxes(model, items), (box) => {
        const pageIndex = model.getPageIndex(box.pageId);
        const hits = findMatches(box.text, foldedQuery).map((range) => ({ box, range }));
        if (pageIndex >= 0 && hits.length > 0)
          hitsByPageIndex.set(pageIndex, [...listHits(pageIndex), ...hits]);
      });
      const pages = Array.from(hitsByPageIndex, ([pageIndex, hits]) => ({
        pageIndex,
        hitCount: hits.length,
      }));
      onProgress({ pages, fraction: 1 });
      return { hasText: true, failedPageCount: 0 };
    },
    async loadSnippet(pageIndex, indexInPage) {
      const { box, range } = listHits(pageIndex)[indexInPage];
      return createSnippet(box.text, range);
    },
    loadHitRects: async (pageIndex) => listHits(pageIndex).map(({ box }) => [box.rect]),
  };
}

/** Finds the text of text boxes and excerpts. A hit has the rectangle of its whole box. */
export function createTextBoxHitSource(model: DocumentModel, items: ItemRepository): HitSource {
  return {
    createSearch: (foldedQuery) => createSearch(model, items, foldedQuery),
    subscribe(listener) {
      let { pages } = model;
      return model.subscribe(({ added, removed }) => {
        const hasNewPages = pages !== model.pages;
        ({ pages } = model);
        if (hasNewPages || [...added, ...removed].some(isTextItem)) listener();
      });
    },
  };
}
