import { getFrameGeometry, getPageToUserMatrix } from '../../../../domain/pageGeometry';
import type { PageItem, SignatureAnnotation } from '../../../../domain/pageItems';
import { PdfError } from '../../../rpc/types';
import type { AnnotatedJob } from '../../../rpc/writeJob';
import { ContentStream } from '../drawing/ContentStream';
import { DrawingAssets } from '../drawing/DrawingAssets';
import { drawMarks } from '../drawing/drawMarks';
import { listMarks, type Mark } from '../drawing/marks';
import { formatTransform } from '../drawing/operators';
import { fillForm } from '../forms/fillForm';
import type { CosDict } from '../objects/model';
import type { SourceFile } from '../objects/sourceFile';
import type { WriteContext, WriteOutput } from '../writeContext';
import { createAnnotation } from './createAnnotation';
import { createNotebookPage } from './createPage';
import { flattenCoveringFields, flattenEmbeddedMarks, listEmbeddedNotes } from './embeddedMarks';
import { FileEditor } from './FileEditor';
import { drawNoteNumbers, listItemNotes } from './noteNumbers';
import { createNotesAppendix, type PrintedNote } from './notesAppendix';
import { readPageFrame } from './pageFrame';

const SIGNATURE_NOTE = { sizePt: 16, color: '#ffe066' };

interface ExportState {
  readonly editor: FileEditor;
  readonly assets: DrawingAssets;
  /** The notes numbered so far, or null unless the export is for printing. */
  readonly printedNotes: PrintedNote[] | null;
}

interface SourcePage {
  readonly dict: CosDict;
  readonly pageIndex: number;
  readonly items: readonly PageItem[];
}

function isSignature(mark: Mark): mark is SignatureAnnotation {
  return mark.kind === 'annotation' && mark.type === 'signature';
}

/** Page content cannot hold a note, so the note of a signature becomes a sticky note beside it. */
function extractSignatureNote(signature: SignatureAnnotation): Mark[] {
  if (!signature.noteText) return [];
  const { sizePt, color } = SIGNATURE_NOTE;
  const [rect] = signature.rects;
  const iconRect = { ...rect, x: Math.max(0, rect.x - sizePt), width: sizePt, height: sizePt };
  return [{ ...signature, type: 'sticky', color, rects: [iconRect] }];
}

async function annotatePage(state: ExportState, { dict, items }: SourcePage): Promise<void> {
  const { editor, assets } = state;
  const frame = readPageFrame(dict);
  const marks = listMarks(items, 'annotation');
  const signatures = marks.filter(isSignature);
  if (signatures.length > 0) {
    const content = new ContentStream();
    flattenCoveringFields(editor, dict, signatures, content);
    content.writeText(formatTransform(getPageToUserMatrix(frame)));
    await drawMarks(content, signatures, assets);
    editor.appendContent(dict, content);
  }
  const comments = marks.flatMap((mark) => (isSignature(mark) ? extractSignatureNote(mark) : mark));
  const annotations: CosDict[] = [];
  for (const mark of comments) {
    const annotation = await createAnnotation(mark, frame, assets);
    if (annotation) annotations.push(annotation);
  }
  editor.addAnnotations(dict, annotations);
}

async function flattenPage(
  state: ExportState,
  { dict, pageIndex, items }: SourcePage,
): Promise<void> {
  const { editor, assets, printedNotes } = state;
  const frame = readPageFrame(dict);
  const notes = printedNotes ? [...listEmbeddedNotes(dict, frame), ...listItemNotes(items)] : [];
  const content = new ContentStream();
  flattenCoveringFields(editor, dict, items, content);
  flattenEmbeddedMarks(editor, dict, frame, content);
  if (content.length + items.length + notes.length === 0) return;
  content.writeText(formatTransform(getPageToUserMatrix(frame)));
  await drawMarks(content, listMarks(items, 'tool'), assets);
  if (printedNotes && notes.length > 0) {
    const layout = {
      notes,
      geometry: getFrameGeometry(frame),
      firstNumber: printedNotes.length + 1,
    };
    for (const note of await drawNoteNumbers(content, assets.fonts, layout)) {
      printedNotes.push({ ...note, pageIndex });
    }
  }
  editor.appendContent(dict, content);
}

export async function writeAnnotated(
  job: AnnotatedJob,
  file: SourceFile,
  context: WriteContext,
): Promise<WriteOutput> {
  const missingPage = job.pages.find(({ pageIndex }) => !file.pages[pageIndex]);
  if (missingPage) {
    throw new PdfError('DAMAGED', `pageIndex ${missingPage.pageIndex} is not in the page tree`);
  }
  const editor = new FileEditor(file);
  const assets = new DrawingAssets(context, job.imagePathsByFileId);
  const state: ExportState = { editor, assets, printedNotes: job.mode === 'print' ? [] : null };
  const jobPages = new Map(job.pages.map((page) => [page.pageIndex, page]));
  await fillForm(job, file, editor, assets.fonts);

  for (const [pageIndex, dict] of file.pages.entries()) {
    const { items: allItems = [], insertedPages = [] } = jobPages.get(pageIndex) ?? {};
    const items = allItems.filter((item) => item.kind !== 'formValue');
    if (job.mode !== 'notes') await flattenPage(state, { dict, pageIndex, items });
    else if (items.length > 0) await annotatePage(state, { dict, pageIndex, items });
    const notebookPages: CosDict[] = [];
    for (const page of insertedPages) notebookPages.push(await createNotebookPage(page, assets));
    editor.insertPages(dict, notebookPages);
    if (items.length > 0) context.reportProgress(pageIndex / file.pages.length);
  }

  if (state.printedNotes?.length) {
    const lastPage = file.pages[file.pages.length - 1];
    const geometry = getFrameGeometry(readPageFrame(lastPage));
    editor.insertPages(
      lastPage,
      await createNotesAppendix(state.printedNotes, geometry, assets.fonts),
    );
  }
  await assets.finishAssets();
  return editor.saveFile(job.source.path, { shouldDecrypt: job.mode === 'print' });
}
