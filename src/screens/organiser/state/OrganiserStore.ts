import { action, makeObservable, observableRef, runInAction } from 'mobx';
import type { DocumentRegistry } from '../../../documents/DocumentRegistry';
import type { Document, Page, PaperRuling } from '../../../domain/entities';
import { assertPageCount } from '../../../domain/limits';
import { buildExtractPlan, buildReplacePlan } from '../../../domain/pages/buildPlans';
import {
  createDraft,
  getInsertionIndex,
  hasDeletedPages,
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
import { UserFacingError } from '../../../ui/errorMessages/describeError';
import type { PdfSession } from '../../../documents/PdfSessions';
import { executePagePlan } from '../../../documents/pagePlans/executePagePlan';
import type { OrganiserServices } from '../../../documents/pagePlans/mergeDocuments';

interface StoreServices extends OrganiserServices {
  readonly documents: Pick<DocumentRegistry, 'runPageEdit' | 'holdRemoteChanges'>;
}

export class OrganiserStore {
  draft: PageDraft;
  /** True while a plan is being written, during which the draft must not change. */
  isWriting = false;
  /** The grid scrolls to this page whenever the object changes. */
  scrollTarget: { readonly index: number };

  private constructor(
    private readonly services: StoreServices,
    readonly document: Document,
    /** The stored pages, which a planned page's `pageIndex` refers to. */
    readonly sourcePages: readonly Page[],
    /** Null for a notebook. */
    readonly session: PdfSession | null,
    private readonly releaseHold: () => void,
  ) {
    this.draft = createDraft(sourcePages.length);
    const readingIndex = sourcePages.findIndex(({ id }) => id === document.readingPosition?.pageId);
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
    const document = await services.storage.library.getDocument(documentId);
    if (!document) throw new UserFacingError('This document is no longer in your library.');
    const session =
      document.kind === 'pdf' ? await services.pdfSessions.openSession(document) : null;
    if (document.kind === 'pdf' && !session) return null;
    const releaseHold = services.documents.holdRemoteChanges(documentId);
    try {
      const pages = await services.storage.pages.listPages(documentId);
      return new OrganiserStore(services, document, pages, session, releaseHold);
    } catch (error) {
      releaseHold();
      session?.release();
      throw error;
    }
  }

  /** The session, if saving the draft writes a new file. */
  get rewrittenPdf(): PdfSession | null {
    return isFileChanged(listPlannedPages(this.draft), this.sourcePages) ? this.session : null;
  }

  dispose(): void {
    this.releaseHold();
    this.session?.release();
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
    const previous = content.type === 'paper' ? content : this.sourcePages[content.pageIndex];
    // A page of a PDF's file has no paper style, so dark paper there would hide dark ink.
    const { color } = parsePaperStyle((!this.session && previous.paperStyle) || 'blank');
    const paperStyle = createPaperStyle(ruling, color);
    this.scrollToPage(getInsertionIndex(this.draft));
    this.updateDraft((draft) => insertPaper(draft, paperStyle, geometry));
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

  private async executePlan(plan: PagePlan, options?: TaskOptions): Promise<Document> {
    const session = plan.target.type === 'create' ? this.session : this.rewrittenPdf;
    const sources = session ? [session.source] : [];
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
    const { pageIndex, addedRotation } = page;
    const { geometry: storedGeometry, pdfPageIndex } = this.sourcePages[pageIndex];
    const geometry =
      storedGeometry ?? (await this.session?.pdf.getPageGeometries(pdfPageIndex!, 1))?.[0];
    if (!geometry) throw new TypeError(`pageIndex ${pageIndex} has no geometry`);
    return { ...geometry, rotation: normaliseRotation(geometry.rotation + addedRotation) };
  }
}
