import { action, makeObservable, observableRef, runInAction } from 'mobx';
import type { DocumentRegistry } from '../../../documents/DocumentRegistry';
import type { Document, Page, PaperRuling } from '../../../domain/entities';
import { assertPageCount } from '../../../domain/limits';
import {
  addPlanSources,
  buildExtractPlan,
  buildReplacePlan,
} from '../../../domain/pages/buildPlans';
import {
  createDraft,
  getInsertionIndex,
  hasDeletedPages,
  insertPages,
  insertPaper,
  listPlannedPages,
  listSelectedIndexes,
  type PageDraft,
} from '../../../domain/pages/pageDraft';
import { isFileChanged, type PagePlan, type PlannedPage } from '../../../domain/pages/pagePlan';
import {
  getDisplayedSize,
  normaliseRotation,
  type PageGeometry,
} from '../../../domain/geometry/pageGeometry';
import { createPaperStyle, parsePaperStyle } from '../../../domain/paper';
import type { TaskOptions } from '../../../domain/task';
import type { PdfSource } from '../../../engine/rpc/types';
import { UserFacingError } from '../../../ui/errorMessages/describeError';
import type { PdfSession } from '../../../documents/PdfSessions';
import {
  executePagePlan,
  type PagePlanServices,
} from '../../../documents/pagePlans/executePagePlan';

export interface StoreServices extends PagePlanServices {
  readonly documents: Pick<DocumentRegistry, 'runPageEdit' | 'holdRemoteChanges'>;
}

/** A document whose pages the draft can hold. */
export interface PageSource {
  readonly document: Document;
  /** The stored pages, which a planned page's `pageIndex` refers to. */
  readonly pages: readonly Page[];
  /** Null for a notebook. */
  readonly session: PdfSession | null;
  /** Closes `session`, and lets sync change the document again. */
  release(): void;
}

/** Resolves to null if the user declines to enter the password. */
export async function openPageSource(
  { storage, pdfSessions, documents }: StoreServices,
  documentId: string,
): Promise<PageSource | null> {
  const document = await storage.library.getDocument(documentId);
  if (!document) throw new UserFacingError('This document is no longer in your library.');
  const session = document.kind === 'pdf' ? await pdfSessions.openSession(document) : null;
  if (document.kind === 'pdf' && !session) return null;
  const releaseHold = documents.holdRemoteChanges(documentId);
  const release = (): void => {
    releaseHold();
    session?.release();
  };
  try {
    return { document, session, release, pages: await storage.pages.listPages(documentId) };
  } catch (error) {
    release();
    throw error;
  }
}

export class OrganiserStore {
  readonly document: Document;
  readonly session: PdfSession | null;
  /** The organised document, then one entry per insertion. Entries never change. */
  readonly sources: PageSource[];
  draft: PageDraft;
  /** True while a plan is being written, during which the draft must not change. */
  isWriting = false;
  /** The grid scrolls to this page whenever the object changes. */
  scrollTarget: { readonly index: number };

  private constructor(
    private readonly services: StoreServices,
    source: PageSource,
  ) {
    const { document, pages, session } = source;
    this.document = document;
    this.session = session;
    this.sources = [source];
    this.draft = createDraft(pages.length);
    const readingIndex = pages.findIndex(({ id }) => id === document.readingPosition?.pageId);
    this.scrollTarget = { index: Math.max(0, readingIndex) };
    makeObservable(this, {
      draft: observableRef,
      isWriting: observableRef,
      scrollTarget: observableRef,
      updateDraft: action,
      scrollToPage: action,
    });
  }

  /** Resolves to null if the user declines to enter the password. */
  static async open(services: StoreServices, documentId: string): Promise<OrganiserStore | null> {
    const source = await openPageSource(services, documentId);
    return source && new OrganiserStore(services, source);
  }

  /** The session, if saving the draft writes a new file. */
  get rewrittenPdf(): PdfSession | null {
    const pagesBySource = this.sources.map(({ pages }) => pages);
    return isFileChanged(listPlannedPages(this.draft), pagesBySource) ? this.session : null;
  }

  dispose(): void {
    for (const source of this.sources) source.release();
  }

  updateDraft(applyEdit: (draft: PageDraft) => PageDraft): void {
    if (!this.isWriting) this.draft = applyEdit(this.draft);
  }

  scrollToPage(index: number): void {
    this.scrollTarget = { index };
  }

  /** The new page has rotation 0 and the displayed size of the preceding page, and in a notebook its colour. */
  async insertPaper(ruling: PaperRuling): Promise<void> {
    assertPageCount(this.draft.pages.length + 1);
    const previousPage = this.draft.pages[getInsertionIndex(this.draft) - 1];
    const { width, height } = getDisplayedSize(await this.getGeometry(previousPage.content));
    const geometry: PageGeometry = { widthPt: width, heightPt: height, rotation: 0 };
    const { content } = previousPage;
    const previous =
      content.type === 'paper'
        ? content
        : this.sources[content.sourceIndex].pages[content.pageIndex];
    // A page of a PDF's file has no paper style, so dark paper there would hide dark ink.
    const { color } = parsePaperStyle((!this.session && previous.paperStyle) || 'blank');
    const paperStyle = createPaperStyle(ruling, color);
    this.scrollToPage(getInsertionIndex(this.draft));
    this.updateDraft((draft) => insertPaper(draft, paperStyle, geometry));
  }

  /** Takes ownership of `source`, unless it throws. */
  insertSourcePages(source: PageSource, pageIndexes: readonly number[]): void {
    assertPageCount(this.draft.pages.length + pageIndexes.length);
    const sourceIndex = this.sources.push(source) - 1;
    const pages = pageIndexes.map((pageIndex): PlannedPage => ({
      type: 'source',
      sourceIndex,
      pageIndex,
      addedRotation: 0,
    }));
    this.scrollToPage(getInsertionIndex(this.draft));
    this.updateDraft((draft) => insertPages(draft, pages));
  }

  /** Copies the selected pages, as they are in the draft, to a new document. */
  extractSelection(options?: TaskOptions): Promise<Document> {
    const { document, draft } = this;
    return this.executePlan(
      buildExtractPlan(document, listPlannedPages(draft), listSelectedIndexes(draft)),
      options,
    );
  }

  /** The draft refers to the old page order, so the store must not be used after this resolves. */
  saveDraft(options?: TaskOptions, shouldKeepAttachments = false): Promise<Document> {
    const plan = buildReplacePlan(this.document, listPlannedPages(this.draft));
    const shouldRemoveAttachments = hasDeletedPages(this.draft) && !shouldKeepAttachments;
    return this.executePlan({ ...plan, shouldRemoveAttachments }, options);
  }

  private async executePlan(ownPlan: PagePlan, options?: TaskOptions): Promise<Document> {
    const otherDocumentIds = this.sources.slice(1).map(({ document }) => document.id);
    const plan = addPlanSources(ownPlan, otherDocumentIds);
    const session = plan.target.type === 'create' ? this.session : this.rewrittenPdf;
    const getFile = (documentId: string): PdfSource | null =>
      this.sources.find(({ document }) => document.id === documentId)?.session?.source ?? null;
    const sources = session ? plan.sourceDocumentIds.map(getFile) : [];
    runInAction(() => (this.isWriting = true));
    try {
      const writePlan = (): Promise<Document> =>
        executePagePlan(this.services, plan, sources, options);
      if (plan.target.type === 'create') return await writePlan();
      return await this.services.documents.runPageEdit(this.document.id, writePlan);
    } finally {
      runInAction(() => (this.isWriting = false));
    }
  }

  private async getGeometry(page: PlannedPage): Promise<PageGeometry> {
    if (page.type === 'paper') return page.geometry;
    const { sourceIndex, pageIndex, addedRotation } = page;
    const { pages, session } = this.sources[sourceIndex];
    const { geometry: storedGeometry, pdfPageIndex } = pages[pageIndex];
    const geometry =
      storedGeometry ?? (await session?.pdf.getPageGeometries(pdfPageIndex!, 1))?.[0];
    if (!geometry) throw new TypeError(`pageIndex ${pageIndex} has no geometry`);
    return { ...geometry, rotation: normaliseRotation(geometry.rotation + addedRotation) };
  }
}
