/** An excerpt may be older than the marks of its PDF, so they are applied whenever it is copied. */
import type { Document } from '../../domain/entities';
import { getRectIntersection, type Rect } from '../../domain/geometry/geometry';
import { splitSourceRect } from '../../domain/geometry/sourceMapping';
import { groupBy } from '../../domain/groupBy';
import type { Excerpt, PageItem, RedactionMark } from '../../domain/items/pageItems';
import { overlapsObject } from '../../domain/redaction/coverage';
import { TextRedactor } from '../../domain/redaction/TextRedactor';
import { AbortError } from '../../domain/task';
import { foldText } from '../../domain/text/foldText';
import { REPLACEMENT } from '../../domain/text/redactedText';
import { findRangesInRects } from '../../domain/text/textGeometry';
import type { TextLayout } from '../../domain/text/textLayout';
import type { AnchorLocation } from '../../storage/api/excerpts';
import type { ItemRepository } from '../../storage/api/items';
import type { PageTextSource } from '../../search/PageTextSource';
import { PdfPageAdapter } from '../PdfPageAdapter';
import type { RedactionServices } from './createRedactedCopy';
import { readTerms } from './readTerms';

/** A hyphen at the end of a line does not end a word. */
const WORD = /(?:[\p{L}\p{M}\p{N}]|[-\u00ad\u2010]\n)+/gu;

interface MarkedSource {
  readonly marks: readonly RedactionMark[];
  /** Null for a protected PDF, which is not opened. */
  readonly texts: TextRedactor | null;
}

/** Returns the text in `rects`, whole and by lines, with and without the rest of each cut word. */
function listPhrases(layout: TextLayout, rects: readonly Rect[]): string[] {
  const words = Array.from(layout.text.matchAll(WORD), ({ 0: word, index }) => ({
    start: index,
    end: index + word.length,
  }));
  const findWord = (offset: number): (typeof words)[number] | undefined =>
    words.find(({ start, end }) => start < offset && offset < end);
  return [rects, ...rects.map((rect) => [rect])]
    .flatMap((group) => findRangesInRects(layout, group))
    .flatMap(({ start, end }) => [
      layout.text.slice(start, end),
      layout.text.slice(findWord(start)?.start ?? start, findWord(end)?.end ?? end),
    ])
    .map((text) => foldText(text).trim());
}

class ExcerptRedactor {
  private readonly sourcesById = new Map<string, Promise<MarkedSource>>();

  constructor(private readonly services: RedactionServices) {}

  async redactItems<Item extends PageItem>(items: Item[]): Promise<Item[]> {
    const results: PageItem[] = [];
    for (const item of items)
      results.push(item.kind === 'excerpt' ? await this.redactExcerpt(item) : item);
    return results as Item[];
  }

  private async redactExcerpt(excerpt: Excerpt): Promise<Excerpt> {
    const location = await this.services.storage.excerpts.findAnchor(excerpt.source);
    if (!location) return excerpt;
    const { marks, texts } = await this.loadSource(location.document);
    const areas = marks
      .filter(({ pageId }) => pageId === location.anchor.pageId)
      .flatMap(({ rects }) => rects);
    const coveredRects = location.anchor.rects
      .flatMap((rect) => splitSourceRect(location, rect))
      .filter((rect) => overlapsObject(areas, rect))
      .flatMap((rect) => areas.flatMap((area) => getRectIntersection(area, rect) ?? []));
    if (coveredRects.length > 0 && (!texts || excerpt.fileId !== undefined))
      return { ...excerpt, fileId: undefined, text: REPLACEMENT };
    const text =
      coveredRects.length > 0
        ? await this.redactCoveredText(excerpt.text, location, coveredRects)
        : excerpt.text;
    // The terms also cover the part of a card that is from the next page.
    const result = texts?.redactText(text) ?? text;
    return result === excerpt.text ? excerpt : { ...excerpt, text: result };
  }

  private async redactCoveredText(
    text: string,
    { document, pageIndex }: AnchorLocation,
    rects: readonly Rect[],
  ): Promise<string> {
    const layout = await this.readText(document, (source) => source.loadLayout(pageIndex));
    const terms = { foldedQueries: [], foldedPhrases: listPhrases(layout, rects) };
    return new TextRedactor(terms, 1).redactText(text);
  }

  private loadSource(document: Document): Promise<MarkedSource> {
    const source = this.sourcesById.get(document.id) ?? this.readSource(document);
    this.sourcesById.set(document.id, source);
    return source;
  }

  private async readSource(document: Document): Promise<MarkedSource> {
    const { items, pages } = this.services.storage;
    const marks = await items.listDocumentItems(document.id, ['redaction']);
    if (marks.length === 0 || document.encrypted) return { marks, texts: null };
    const pageIds = (await pages.listPages(document.id)).map(({ id }) => id);
    const marksByPageIndex = groupBy(marks, ({ pageId }) => pageIds.indexOf(pageId));
    const terms = await this.readText(document, (source) =>
      readTerms(source, marksByPageIndex, undefined),
    );
    return { marks, texts: new TextRedactor(terms) };
  }

  private async readText<Result>(
    document: Document,
    read: (textSource: PageTextSource) => Promise<Result>,
  ): Promise<Result> {
    const pages = await this.services.storage.pages.listPages(document.id);
    const session = await this.services.pdfSessions.openSession(document);
    if (!session) throw new AbortError();
    return read(new PdfPageAdapter(session, pages).textSource).finally(() => session.release());
  }
}

/** Whether `redactExcerpts` changes an excerpt of the document. */
export async function hasMarkedExcerpts(
  services: RedactionServices,
  documentId: string,
): Promise<boolean> {
  const excerpts = await services.storage.items.listDocumentItems(documentId, ['excerpt']);
  const results = await new ExcerptRedactor(services).redactItems(excerpts);
  return results.some((result, index) => result !== excerpts[index]);
}

/** Returns services in which no excerpt shows what is marked for redaction in its PDF. */
export function redactExcerpts<Services extends RedactionServices>(services: Services): Services {
  const { storage } = services;
  const redactor = new ExcerptRedactor(services);
  const items: ItemRepository = {
    ...storage.items,
    listPageItems: async (pageId) =>
      redactor.redactItems(await storage.items.listPageItems(pageId)),
    listDocumentItems: async (documentId, kinds) =>
      redactor.redactItems(await storage.items.listDocumentItems(documentId, kinds)),
  };
  return { ...services, storage: { ...storage, items } };
}
