/** An excerpt may be older than the marks of its PDF, so they are applied whenever it is copied. */
import type { Document, Page } from '../../domain/entities';
import { getRectIntersection, type Rect } from '../../domain/geometry/geometry';
import { splitSourceRect } from '../../domain/geometry/sourceMapping';
import { groupBy } from '../../domain/groupBy';
import type { Excerpt, ExcerptAnchor, PageItem, RedactionMark } from '../../domain/items/pageItems';
import { overlapsObject } from '../../domain/redaction/coverage';
import { listMarkedAreas } from '../../domain/redaction/redactItems';
import { TextRedactor } from '../../domain/redaction/TextRedactor';
import { AbortError } from '../../domain/task';
import { foldText, type TextRange } from '../../domain/text/foldText';
import { REPLACEMENT } from '../../domain/text/redactedText';
import { findRangesInRects } from '../../domain/text/textGeometry';
import type { ItemRepository } from '../../storage/api/items';
import type { PageTextSource } from '../../search/PageTextSource';
import { PdfPageAdapter } from '../PdfPageAdapter';
import type { RedactionServices } from './redactionServices';
import { readTerms } from './readTerms';

/** A hyphen at the end of a line does not end a word. */
const WORD = /(?:[\p{L}\p{M}\p{N}]|[-\u00ad\u2010]\n)+/gu;
/** The anchors of one excerpt are created in one loop, and those of two excerpts by two taps. */
const MAX_ANCHOR_INTERVAL_MS = 50;

interface MarkedSource {
  readonly document: Document;
  readonly pages: readonly Page[];
  readonly anchors: readonly ExcerptAnchor[];
  readonly marks: readonly RedactionMark[];
  /** Null for a protected PDF, which is not opened. */
  readonly texts: TextRedactor | null;
}

/** The part of an excerpt that is from one page. Rectangles are in page points. */
interface ExcerptPart {
  readonly pageIndex: number;
  readonly rects: readonly Rect[];
  readonly coveredRects: readonly Rect[];
}

/** A card refers only to the anchor at which it begins, but its text can continue at the others. */
function listExcerptParts(
  { pages, anchors, marks }: MarkedSource,
  { createdAt }: ExcerptAnchor,
): ExcerptPart[] {
  return anchors
    .filter((anchor) => Math.abs(anchor.createdAt - createdAt) <= MAX_ANCHOR_INTERVAL_MS)
    .map((anchor) => {
      const pageIndex = pages.findIndex(({ id }) => id === anchor.pageId);
      const areas = listMarkedAreas(marks.filter(({ pageId }) => pageId === anchor.pageId));
      const rects = anchor.rects.flatMap((rect) => splitSourceRect(pages[pageIndex], rect));
      const coveredRects = rects
        .filter((rect) => overlapsObject(areas, rect))
        .flatMap((rect) => areas.flatMap((area) => getRectIntersection(area, rect) ?? []));
      return { pageIndex, rects, coveredRects };
    })
    .sort((first, second) => first.pageIndex - second.pageIndex);
}

/** Returns the text of `ranges`, with and without the rest of each cut word. */
function listPhrases(text: string, ranges: readonly TextRange[]): string[] {
  const words = Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    start: index,
    end: index + word.length,
  }));
  const findWord = (offset: number): TextRange | undefined =>
    words.find(({ start, end }) => start < offset && offset < end);
  return ranges
    .flatMap(({ start, end }) => [
      text.slice(start, end),
      text.slice(findWord(start)?.start ?? start, findWord(end)?.end ?? end),
    ])
    .map((phrase) => foldText(phrase).trim());
}

/** Reads the covered text whole and by lines. The parts are joined, since a word can span two pages. */
async function readCoveredPhrases(
  textSource: PageTextSource,
  parts: readonly ExcerptPart[],
): Promise<string[]> {
  let text = '';
  const coveredRanges: TextRange[] = [];
  for (const { pageIndex, rects, coveredRects } of parts) {
    const layout = await textSource.loadLayout(pageIndex);
    const partRanges = findRangesInRects(layout, rects);
    const [partStart, partEnd] = [partRanges.at(0)?.start ?? 0, partRanges.at(-1)?.end ?? 0];
    const shift = text.length - partStart;
    text += `${layout.text.slice(partStart, partEnd)}\n`;
    for (const group of [coveredRects, ...coveredRects.map((rect) => [rect])]) {
      for (const { start, end } of findRangesInRects(layout, group))
        coveredRanges.push({ start: start + shift, end: end + shift });
    }
  }
  return listPhrases(text, coveredRanges);
}

class ExcerptRedactor {
  private readonly sourcesById = new Map<string, Promise<MarkedSource | null>>();

  constructor(private readonly services: RedactionServices) {}

  async redactItems<Item extends PageItem>(items: Item[]): Promise<Item[]> {
    const results: PageItem[] = [];
    for (const item of items)
      results.push(item.kind === 'excerpt' ? await this.redactExcerpt(item) : item);
    return results as Item[];
  }

  private async redactExcerpt(excerpt: Excerpt): Promise<Excerpt> {
    const location = await this.services.storage.excerpts.findAnchor(excerpt.source);
    const source = location && (await this.loadSource(location.document));
    if (!source) return excerpt;
    const { document, texts } = source;
    const parts = listExcerptParts(source, location.anchor);
    const isCovered = parts.some(({ coveredRects }) => coveredRects.length > 0);
    if (isCovered && (!texts || excerpt.fileId !== undefined))
      return { ...excerpt, fileId: undefined, text: REPLACEMENT };
    const foldedPhrases = isCovered
      ? await this.readText(document, (textSource) => readCoveredPhrases(textSource, parts))
      : [];
    const text = new TextRedactor({ foldedQueries: [], foldedPhrases }, 1).redactText(excerpt.text);
    const result = texts?.redactText(text) ?? text;
    return result === excerpt.text ? excerpt : { ...excerpt, text: result };
  }

  private loadSource(document: Document): Promise<MarkedSource | null> {
    const source = this.sourcesById.get(document.id) ?? this.readSource(document);
    this.sourcesById.set(document.id, source);
    return source;
  }

  /** Resolves to null for a PDF without marks. */
  private async readSource(document: Document): Promise<MarkedSource | null> {
    const { storage } = this.services;
    const marks = await storage.items.listDocumentItems(document.id, ['redaction']);
    if (marks.length === 0) return null;
    const anchors = await storage.items.listDocumentItems(document.id, ['excerptAnchor']);
    const pages = await storage.pages.listPages(document.id);
    const source = { document, pages, anchors, marks, texts: null };
    if (document.encrypted) return source;
    const pageIds = pages.map(({ id }) => id);
    const marksByPageIndex = groupBy(marks, ({ pageId }) => pageIds.indexOf(pageId));
    const terms = await this.readText(document, (textSource) =>
      readTerms(textSource, marksByPageIndex, undefined),
    );
    return { ...source, texts: new TextRedactor(terms) };
  }

  private async readText<Result>(
    document: Document,
    readSource: (textSource: PageTextSource) => Promise<Result>,
  ): Promise<Result> {
    const pages = await this.services.storage.pages.listPages(document.id);
    const session = await this.services.pdfSessions.openSession(document);
    if (!session) throw new AbortError();
    return readSource(new PdfPageAdapter(session, pages).textSource).finally(() =>
      session.release(),
    );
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
