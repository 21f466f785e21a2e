import { action, makeObservable, observableRef } from 'mobx';
import { z } from 'zod';
import { revealItems } from '../../canvas/viewport/revealChange';
import { readDocument } from '../../documents/DocumentSession';
import {
  captureExcerpt,
  type CapturedExcerpt,
  type Region,
} from '../../documents/excerpts/captureExcerpt';
import {
  insertExcerpt,
  revertInsertion,
  type Destination,
  type Insertion,
} from '../../documents/excerpts/insertExcerpt';
import { createNotebookForPdf } from '../../documents/notebooks/createNotebook';
import type { Document } from '../../domain/entities';
import { defineSetting } from '../../domain/settings';
import { throwIfAborted } from '../../domain/task';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { AppServices } from '../../services/AppServices';
import {
  hideToast,
  runWithProgress,
  showConfirmDialog,
  showError,
  showToast,
  UserFacingError,
} from '../../ui';
import { renderArea } from './renderArea';
import { findShownNotebook } from './shownPanes';

const NOTEBOOK_SETTING = defineSetting('excerpts.notebookId', z.string().nullable(), null);
const ERROR_SUMMARY = 'Couldn’t send the excerpt';

/** Sends regions of one view's PDF to a notebook. */
export class ExcerptSender {
  /** Set while the picker is open. It takes null for "New notebook", and undefined for Cancel. */
  resolvePicker: ((notebook: Document | null | undefined) => void) | null = null;
  private toastMessage: string | null = null;

  constructor(
    private readonly services: AppServices,
    private readonly reader: ReaderContext,
    private readonly clearSelections: () => void,
  ) {
    makeObservable<this, 'setPickerResolver'>(this, {
      resolvePicker: observableRef,
      setPickerResolver: action,
    });
  }

  /** Without `destination`, uses the notebook beside the PDF, else the last chosen, else asks. */
  sendRegion(region: Region, destination?: Destination): void {
    this.transferRegion(region, destination).catch((error: unknown) =>
      showError(error, ERROR_SUMMARY),
    );
  }

  /** Its action applies to one excerpt, and needs this view's picker. */
  hideResultToast(): void {
    if (this.toastMessage !== null) hideToast(this.toastMessage);
  }

  private async transferRegion(region: Region, dropDestination?: Destination): Promise<void> {
    this.hideResultToast();
    if (!(await this.confirmUnprotectedCopy())) return;
    const notebookId =
      dropDestination?.notebookId ?? (await this.findNotebookId()) ?? (await this.pickNotebookId());
    if (notebookId === null) return;
    this.clearSelections();
    const [captured, insertion] = await runWithProgress(
      'Sending to notebook',
      async ({ signal }) => {
        const excerpt = await this.captureRegion(region);
        throwIfAborted(signal);
        const destination = dropDestination ?? { notebookId };
        return [excerpt, await insertExcerpt(this.services, excerpt, destination)] as const;
      },
    );
    this.revealInsertion(insertion);
    if (!dropDestination) await this.showResultToast(captured, insertion);
  }

  private async confirmUnprotectedCopy(): Promise<boolean> {
    const { name, encrypted } = this.reader.editor.session.document;
    return (
      !encrypted ||
      showConfirmDialog({
        title: 'Send from a protected PDF?',
        message: `“${name}” needs a password. A notebook doesn’t, so anyone who opens the notebook or a copy of it can read this excerpt.`,
        confirmLabel: 'Send',
      })
    );
  }

  private async captureRegion(region: Region): Promise<CapturedExcerpt> {
    const { services, reader } = this;
    const { editor, structureSource, navigation } = reader;
    const { session } = editor;
    // An anchor's page must be in the database.
    await session.model.saveQueue.flush();
    const captured = await captureExcerpt(session, structureSource, region, navigation.pageLabels);
    const [{ pageIndex, rects }] = region.parts;
    if (region.type === 'area')
      return { ...captured, picture: await renderArea(services, reader, pageIndex, rects[0]) };
    if (captured.text === '')
      throw new UserFacingError('There is no text here. Use the lasso to send it as a picture.');
    return captured;
  }

  private async findNotebookId(): Promise<string | null> {
    const { settings, library } = this.services.storage;
    const id = findShownNotebook()?.model.documentId ?? settings.getSetting(NOTEBOOK_SETTING);
    const notebook = id === null ? null : await library.getDocument(id);
    return notebook?.deletedAt === null ? id : null;
  }

  private async pickNotebookId(): Promise<string | null> {
    const { storage } = this.services;
    const choice = await new Promise<Document | null | undefined>((resolve) =>
      this.setPickerResolver(resolve),
    );
    this.setPickerResolver(null);
    if (choice === undefined) return null;
    const { id } =
      choice ?? (await createNotebookForPdf(storage, this.reader.editor.session.document));
    await storage.settings.saveSetting(NOTEBOOK_SETTING, id);
    // The picker and the tab switcher list the documents that were opened last.
    await storage.library.saveReadingPosition(id, null);
    return id;
  }

  private setPickerResolver(resolve: ExcerptSender['resolvePicker']): void {
    this.resolvePicker = resolve;
  }

  private revealInsertion({ notebookId, change }: Insertion): void {
    const editor = findShownNotebook();
    if (editor?.model.documentId === notebookId) revealItems(editor, change.added);
  }

  private async showResultToast(captured: CapturedExcerpt, insertion: Insertion): Promise<void> {
    const { name } = await readDocument(this.services.storage, insertion.notebookId);
    const onPress = (): void =>
      void this.changeNotebook(captured, insertion).catch((error: unknown) =>
        showError(error, ERROR_SUMMARY),
      );
    this.toastMessage = `Sent to “${name}”`;
    showToast(this.toastMessage, { action: { label: 'Change', onPress } });
  }

  /** Moves the excerpt to the notebook that the user picks, which also gets the following ones. */
  private async changeNotebook(captured: CapturedExcerpt, insertion: Insertion): Promise<void> {
    const notebookId = await this.pickNotebookId();
    if (notebookId === null || notebookId === insertion.notebookId) return;
    const newInsertion = await insertExcerpt(this.services, captured, { notebookId });
    await revertInsertion(this.services, insertion);
    this.revealInsertion(newInsertion);
    await this.showResultToast(captured, newInsertion);
  }
}
