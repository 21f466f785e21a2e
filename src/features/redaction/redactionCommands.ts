/** The redaction actions that involve progress, a dialog or a message. */
import { applyRedactions } from '../../documents/redaction/applyRedactions';
import type { Document } from '../../domain/entities';
import { throwIfAborted, type TaskOptions } from '../../domain/task';
import type { Editor } from '../../editor/Editor';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { SearchHits } from '../../editor/reader/ReaderFeature';
import type { AppServices } from '../../services/AppServices';
import { formatCount, runWithProgress, showChoiceDialog, showError, showToast } from '../../ui';
import type { MarkContent, RedactionStore } from './RedactionStore';
import { findSuggestions, type Suggestion } from './suggestions';

export async function locateHits(
  { model }: Editor,
  hits: SearchHits,
  { signal, onProgress }: Required<TaskOptions>,
): Promise<MarkContent[]> {
  const marks: MarkContent[] = [];
  const addMark = (pageIndex: number, rects: MarkContent['rects']): void =>
    void marks.push({
      pageId: model.pages[pageIndex].id,
      origin: 'search',
      rects,
      quotedText: hits.foldedQuery,
    });
  const pageIndexes = new Set(
    Array.from({ length: hits.hitCount }, (_, index) => hits.getHit(index).pageIndex),
  );
  for (const pageIndex of pageIndexes) {
    for (const rects of await hits.loadHitRects(pageIndex)) addMark(pageIndex, rects);
    const continuedRects = await hits.loadContinuedRects(pageIndex + 1);
    if (continuedRects.length > 0) addMark(pageIndex + 1, continuedRects);
    throwIfAborted(signal);
    onProgress(Math.min(1, marks.length / hits.hitCount));
  }
  return marks;
}

/** Returns "" if the text of every page is known. */
async function describeUnreadPages({ textSource }: ReaderContext): Promise<string> {
  const { failedPageCount, unrecognisedPageCount = 0 } = await textSource.getCoverage();
  const pageCount = failedPageCount + unrecognisedPageCount;
  return pageCount > 0
    ? `${formatCount(pageCount, 'page')} without searchable text couldn’t be checked.`
    : '';
}

/** Adds the marks that `locateMarks` finds, and shows the first. */
export async function markText(
  reader: ReaderContext,
  store: RedactionStore,
  locateMarks: (options: Required<TaskOptions>) => Promise<MarkContent[]>,
): Promise<void> {
  try {
    const marks = await runWithProgress('Marking', locateMarks);
    store.addMarks(marks);
    const visibleMarks = marks.filter(({ rects }) => rects.length > 0);
    const unmarkedCount = marks.length - visibleMarks.length;
    const warning = [
      unmarkedCount > 0
        ? `${formatCount(unmarkedCount, 'result')} with no size on the page couldn’t be marked.`
        : '',
      await describeUnreadPages(reader),
    ]
      .join(' ')
      .trim();
    if (warning) showToast(warning, { tone: 'error' });
    const [first] = visibleMarks;
    if (first)
      await reader.navigation.revealRect(
        reader.editor.model.getPageIndex(first.pageId),
        first.rects[0],
      );
  } catch (error) {
    showError(error, 'Couldn’t mark the text');
  }
}

/** Resolves to null, after a message, if there is nothing to suggest. */
export async function loadSuggestions(reader: ReaderContext): Promise<Suggestion[] | null> {
  try {
    const suggestions = await runWithProgress('Looking for personal details', (options) =>
      findSuggestions(reader, options),
    );
    if (suggestions.length > 0) return suggestions;
    showToast(
      `No email addresses or phone, card or IBAN numbers found. ${await describeUnreadPages(reader)}`.trim(),
    );
  } catch (error) {
    showError(error, 'Couldn’t check the text');
  }
  return null;
}

/** Resolves to null on cancel. */
async function promptToKeepAttachments(names: readonly string[]): Promise<boolean | null> {
  if (names.length === 0) return false;
  const isSingle = names.length === 1;
  const others = isSingle ? 'is' : `and ${formatCount(names.length - 1, 'other file')} are`;
  return showChoiceDialog({
    title: `Keep the attached ${isSingle ? 'file' : 'files'}?`,
    message: `“${names[0]}” ${others} attached to this PDF. Attachments aren’t redacted, and may hold what you marked.`,
    choices: [
      { value: true, label: 'Keep' },
      { value: false, label: 'Remove' },
    ],
  });
}

/** The tab's reference keeps the session, and so the password, once this one is released. */
async function openUnlocked(
  { documents, pdfSessions }: AppServices,
  workspace: ReaderContext['workspace'],
  { id, fileId }: Document,
  password: string | null,
): Promise<void> {
  const controller = new AbortController();
  try {
    const session = await documents.openSession(id, controller.signal);
    await pdfSessions.runWithPassword(fileId!, password, () => session.loadContent());
    workspace.openTab(id);
  } finally {
    controller.abort();
  }
}

/** Saves the redacted copy and opens it in a tab. The marks must be saved. */
export async function saveRedactedCopy(
  services: AppServices,
  { editor, workspace }: ReaderContext,
): Promise<void> {
  const { document: source } = editor.session;
  const session = await services.pdfSessions.openSession(source);
  if (!session) return;
  try {
    const { pdf } = session;
    const shouldKeepAttachments = await promptToKeepAttachments(await pdf.getAttachmentNames());
    if (shouldKeepAttachments === null) return;
    const { signatureCount } = await pdf.getFormInfo();
    const { document, removedItemCount } = await runWithProgress('Redacting', (options) =>
      applyRedactions(services, source, { ...options, shouldKeepAttachments }),
    );
    await openUnlocked(services, workspace, document, session.source.password);
    const sentences = [
      `Saved “${document.name}”.`,
      removedItemCount > 0 && 'Your own notes under the marks are left out.',
      signatureCount > 0 && 'It has no digital signature.',
      document.encrypted && 'It opens with the same password.',
    ];
    showToast(sentences.filter(Boolean).join(' '));
  } finally {
    session.release();
  }
}
