import type { Rect } from '../../../../domain/geometry/geometry';
import { getFrameGeometry, getPageToUserMatrix } from '../../../../domain/geometry/pageGeometry';
import type { PageItem, SignatureAnnotation } from '../../../../domain/items/pageItems';
import { PdfError } from '../../../rpc/types';
import type { AnnotatedJob, NotebookExportPage } from '../../../rpc/writeJob';
import { ContentStream } from '../content/ContentStream';
import { DrawingAssets } from '../drawing/DrawingAssets';
import { drawMarks } from '../drawing/drawMarks';
import { addDarkRegionPasses, listMarks, type Mark } from '../drawing/marks';
import { formatTransform } from '../content/operators';
import { fillForm } from '../forms/fillForm';
import type { CosDict } from '../objects/model';
import type { SourceFile } from '../objects/sourceFile';
import { hasSignatureValue, removeSignatureValues } from '../pagePlan/formFields';
import type { WriteContext, WriteOutput } from '../writeContext';
import { isSignatureCovered, lowerCoveringAnnotations } from './coveringAnnotations';
import { createAnnotation } from './createAnnotation';
import { createNotebookPage } from '../drawing/createPage';
import { drawEmbeddedMarks, listEmbeddedNotes, removeComments } from './embeddedMarks';
import { FileEditor } from '../editing/FileEditor';
import { findJobDarkRegions } from './findJobDarkRegions';
import { hasDeletedComment } from './hasDeletedComment';
import { drawNoteNumbers, listItemNotes, type PageNote } from './noteNumbers';
import { createNotesAppendix, type PrintedNote } from './notesAppendix';
import { readPageFrame } from '../objects/pageFrame';

const SIGNATURE_NOTE = { sizePt: 16, color: '#ffe066' };

interface ExportState {
  readonly editor: FileEditor;
  readonly assets: DrawingAssets;
  /** The notes numbered so far, or null unless the export is for printing. */
  readonly printedNotes: PrintedNote[] | null;
}

interface OutputPage {
  readonly dict: CosDict;
  /** Counts the notebook pages that are inserted before it. */
  readonly outputIndex: number;
}

interface SourcePage extends OutputPage {
  readonly items: readonly PageItem[];
  readonly darkRegions: readonly Rect[];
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

async function annotatePage(
  { editor, assets }: ExportState,
  { dict, items, darkRegions }: SourcePage,
): Promise<void> {
  const frame = readPageFrame(dict);
  const marks = addDarkRegionPasses(listMarks(items, 'annotation'), darkRegions);
  const signatures = marks.filter(isSignature);
  const content = new ContentStream();
  lowerCoveringAnnotations(editor, content, { page: dict, items, isFlattened: false });
  if (content.length + signatures.length > 0) {
    content.writeText(formatTransform(getPageToUserMatrix(frame)));
    await drawMarks(content, signatures, assets);
    editor.appendContent(dict, content);
  }
  const comments = marks.flatMap((mark) => {
    if (!isSignature(mark)) return mark;
    // A locked stamp repeats the signature above the annotations that overlap it.
    return [
      ...(isSignatureCovered(mark, dict, items) ? [mark] : []),
      ...extractSignatureNote(mark),
    ];
  });
  const annotations: CosDict[] = [];
  for (const mark of comments) {
    const annotation = await createAnnotation(mark, frame, assets);
    if (!annotation) continue;
    if (mark.kind === 'darkRegionPass')
      annotation.set('IRT', annotations.at(-1)?.toReference() ?? null);
    annotations.push(annotation);
  }
  editor.addAnnotations(dict, annotations);
}

/** Continues the numbering of `printedNotes`. `content` must be in page points. */
async function numberNotes(
  { assets, printedNotes }: ExportState,
  content: ContentStream,
  { dict, outputIndex }: OutputPage,
  notes: PageNote[],
): Promise<void> {
  if (!printedNotes || notes.length === 0) return;
  const geometry = getFrameGeometry(readPageFrame(dict));
  const layout = { notes, geometry, firstNumber: printedNotes.length + 1 };
  for (const note of await drawNoteNumbers(content, assets.fonts, layout)) {
    printedNotes.push({ ...note, pageIndex: outputIndex });
  }
}

async function flattenPage(state: ExportState, page: SourcePage): Promise<void> {
  const { editor, assets, printedNotes } = state;
  const { dict, items, darkRegions } = page;
  const frame = readPageFrame(dict);
  const notes = printedNotes ? [...listEmbeddedNotes(dict, frame), ...listItemNotes(items)] : [];
  const content = new ContentStream();
  await drawEmbeddedMarks(content, dict, frame, assets.fonts);
  lowerCoveringAnnotations(editor, content, { page: dict, items, isFlattened: true });
  if (content.length + items.length + notes.length === 0) return;
  content.writeText(formatTransform(getPageToUserMatrix(frame)));
  await drawMarks(content, addDarkRegionPasses(listMarks(items, 'tool'), darkRegions), assets);
  await numberNotes(state, content, page, notes);
  editor.appendContent(dict, content);
}

async function createInsertedPage(
  state: ExportState,
  page: NotebookExportPage,
  outputIndex: number,
): Promise<CosDict> {
  const dict = await createNotebookPage(page, state.assets);
  const notes = state.printedNotes ? listItemNotes(page.items) : [];
  if (notes.length === 0) return dict;
  const content = new ContentStream();
  content.writeText(formatTransform(getPageToUserMatrix(readPageFrame(dict))));
  await numberNotes(state, content, { dict, outputIndex }, notes);
  state.editor.appendContent(dict, content);
  return dict;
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
  const darkRegionsByPageIndex = await findJobDarkRegions(job, file, context);
  const isSigned = hasSignatureValue(file);
  await fillForm(job, file, editor, assets.fonts, context);

  let outputIndex = 0;
  for (const [pageIndex, dict] of file.pages.entries()) {
    const { items: allItems = [], insertedPages = [] } = jobPages.get(pageIndex) ?? {};
    const items = allItems.filter((item) => item.kind !== 'formValue');
    const darkRegions = darkRegionsByPageIndex.get(pageIndex) ?? [];
    const sourcePage = { dict, outputIndex: outputIndex++, items, darkRegions };
    if (job.mode !== 'notes') await flattenPage(state, sourcePage);
    else if (items.length > 0) await annotatePage(state, sourcePage);
    const notebookPages: CosDict[] = [];
    for (const page of insertedPages) {
      notebookPages.push(await createInsertedPage(state, page, outputIndex++));
    }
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
  if (job.mode !== 'notes' && removeComments(file)) editor.requiresFullSave = true;
  // Comments that another app deleted can remain in an earlier revision or as unreferenced objects.
  if (job.mode === 'flattened') editor.requiresFullSave ||= !isSigned || hasDeletedComment(file);
  if (!editor.canSaveIncrementally) {
    if (isSigned && job.mode !== 'print' && !job.canRemoveSignatures) {
      throw new PdfError('SIGNATURE_AT_RISK', `mode "${job.mode}" needs canRemoveSignatures`);
    }
    removeSignatureValues({ ...file, keptPages: new Set(file.pages), removedPages: [] });
  }
  return editor.saveFile(job.source.path, { shouldDecrypt: job.mode === 'print' });
}
