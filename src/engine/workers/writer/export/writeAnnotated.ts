import { groupReplies, hasReplies } from '../../../../domain/comments/threads';
import type { DrawCommand } from '../../../../domain/drawing/drawCommands';
import { translateRect, type Rect } from '../../../../domain/geometry/geometry';
import {
  getFrameGeometry,
  getMarginOffset,
  getPageToUserMatrix,
} from '../../../../domain/geometry/pageGeometry';
import { splitSourceRect } from '../../../../domain/geometry/sourceMapping';
import {
  filterItems,
  isGroupItem,
  isAnnotation,
  transformItem,
} from '../../../../domain/items/itemOperations';
import type { PageItem, Reply, StickyAnnotation } from '../../../../domain/items/pageItems';
import { buildDarkRegionPass, isMultiplied } from '../../../../domain/rendering/darkRegionPass';
import { buildDisplayList } from '../../../../domain/rendering/displayList';
import {
  adaptItemsToPaper,
  listPaperDarkRegions,
} from '../../../../domain/rendering/paperCommands';
import { PdfError } from '../../../rpc/types';
import type { AnnotatedExportPage, AnnotatedJob, NotebookExportPage } from '../../../rpc/writeJob';
import { ContentStream } from '../content/ContentStream';
import { DrawingAssets } from '../drawing/DrawingAssets';
import { writeDrawCommands } from '../drawing/PdfPainter';
import { formatTransform } from '../content/operators';
import { fillForm } from '../forms/fillForm';
import type { CosDict } from '../objects/model';
import type { SourceFile } from '../objects/sourceFile';
import { hasSignatureValue, removeSignatureValues } from '../pagePlan/formFields';
import { applyPageSpaces } from '../space/applyPageSpaces';
import type { WriteContext, WriteOutput } from '../writeContext';
import { addRecognisedText } from './addRecognisedText';
import { getAnnotationMapping } from './annotationMappings';
import { isItemOccluded, flattenOccludingAnnotations } from './occludingAnnotations';
import { createAnnotations } from './createAnnotations';
import { createReplies } from './createReplies';
import { prepareCommentEdits } from './editComments';
import { createNotebookPage } from '../drawing/createPage';
import { drawEmbeddedMarks, listEmbeddedNotes, removeComments } from './embeddedMarks';
import { FileEditor } from '../editing/FileEditor';
import { findJobDarkRegions } from './findJobDarkRegions';
import { groupItems, type ItemGroup } from './groupItems';
import { hasDeletedComment } from './hasDeletedComment';
import { drawNoteNumbers, listItemNotes, type PageNote } from './noteNumbers';
import { createNotesAppendix, type PrintedNote } from './notesAppendix';
import { writeOutline } from './writeOutline';
import { readPageFrame } from '../objects/pageFrame';

const DETACHED_NOTE = { sizePt: 16, color: '#ffe066' };

interface ExportState {
  readonly editor: FileEditor;
  readonly assets: DrawingAssets;
  readonly userName: string | null;
  /** The notes numbered so far, or null unless the export is for printing. */
  readonly printedNotes: PrintedNote[] | null;
}

interface OutputPage {
  readonly dict: CosDict;
  /** Counts the notebook pages that are inserted before it. */
  readonly outputIndex: number;
}

/** Its coordinates start at the top left of the page's frame, which includes the margins. */
interface SourcePage extends OutputPage {
  readonly items: readonly PageItem[];
  readonly replies: readonly Reply[];
  readonly darkRegions: readonly Rect[];
}

/** A page as the app shows it, in page points. */
interface DocumentPage extends Omit<AnnotatedExportPage, 'pageIndex'> {
  readonly dict: CosDict;
  /** The page of the file that it is or follows. Null before the first one. */
  readonly filePage: CosDict | null;
  readonly darkRegions: readonly Rect[];
}

function isPageContent(item: PageItem): boolean {
  return getAnnotationMapping(item)?.isPageContent ?? false;
}

/** Page content cannot hold a note, so the note of `item` becomes a sticky note beside it. */
function detachNote(item: PageItem, replies: readonly Reply[]): ItemGroup[] {
  if (!isAnnotation(item) || !(item.noteText || hasReplies(replies, item.id))) return [];
  const { sizePt, color } = DETACHED_NOTE;
  const [rect] = item.rects;
  const iconRect = { ...rect, x: Math.max(0, rect.x - sizePt), width: sizePt, height: sizePt };
  const sticky: StickyAnnotation = { ...item, type: 'sticky', color, rects: [iconRect] };
  return [{ items: [sticky], owner: sticky }];
}

async function annotatePage(
  { editor, assets, userName }: ExportState,
  { dict, items, replies, darkRegions }: SourcePage,
): Promise<void> {
  const frame = readPageFrame(dict);
  const contentItems = items.filter(isPageContent);
  const content = new ContentStream();
  flattenOccludingAnnotations(editor, content, { page: dict, items, isFlattened: false });
  if (content.length + contentItems.length > 0) {
    content.writeText(formatTransform(getPageToUserMatrix(frame)));
    await writeDrawCommands(content, buildDisplayList(contentItems), assets);
    editor.appendContent(dict, content);
  }
  const groups = groupItems(items).flatMap((group) => {
    const { owner } = group;
    if (!isPageContent(owner)) return group;
    // The annotation repeats the item above the annotations that overlap it.
    return [...(isItemOccluded(owner, dict, items) ? [group] : []), ...detachNote(owner, replies)];
  });
  const annotations: CosDict[] = [];
  const annotationsById = new Map<string, CosDict>();
  for (const group of groups) {
    const created = await createAnnotations(group, { frame, darkRegions, userName }, assets);
    annotations.push(...created);
    if (created.length > 0) annotationsById.set(group.owner.id, created[0]);
  }
  for (const [parentId, threadReplies] of groupReplies(replies)) {
    const parent = annotationsById.get(parentId);
    if (parent) annotations.push(...createReplies(parent, threadReplies, userName));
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

/** As on screen, each highlight has a pass of its own, and all marker strokes share one. */
function insertDarkRegionPasses(
  commands: readonly DrawCommand[],
  darkRegions: readonly Rect[],
): DrawCommand[] {
  const markerCommands = commands.filter(
    (command) => command.kind === 'ink' && isMultiplied(command),
  );
  return commands.flatMap((command) => {
    if (command.kind === 'ink' && command !== markerCommands.at(-1)) return command;
    const blendedCommands = command.kind === 'ink' ? markerCommands : [command];
    return [command, ...buildDarkRegionPass(blendedCommands, () => darkRegions)];
  });
}

async function flattenPage(state: ExportState, page: SourcePage): Promise<void> {
  const { editor, assets, userName, printedNotes } = state;
  const { dict, items, replies, darkRegions } = page;
  const frame = readPageFrame(dict);
  const notes = printedNotes
    ? [...listEmbeddedNotes(dict, frame), ...listItemNotes([...items, ...replies], userName)]
    : [];
  const content = new ContentStream();
  await drawEmbeddedMarks(content, dict, frame, assets);
  flattenOccludingAnnotations(editor, content, { page: dict, items, isFlattened: true });
  if (content.length + items.length + notes.length === 0) return;
  content.writeText(formatTransform(getPageToUserMatrix(frame)));
  const commands = insertDarkRegionPasses(buildDisplayList(items), darkRegions);
  await writeDrawCommands(content, commands, assets);
  await numberNotes(state, content, page, notes);
  editor.appendContent(dict, content);
}

async function createInsertedPage(
  state: ExportState,
  page: NotebookExportPage,
  outputIndex: number,
): Promise<CosDict> {
  const dict = await createNotebookPage(page, state.assets);
  const notes = (state.printedNotes ? listItemNotes(page.items, state.userName) : []).map(
    (note) => ({
      ...note,
      rect: translateRect(note.rect, getMarginOffset(page.geometry.space)),
    }),
  );
  if (notes.length === 0) return dict;
  const content = new ContentStream();
  content.writeText(formatTransform(getPageToUserMatrix(readPageFrame(dict))));
  await numberNotes(state, content, { dict, outputIndex }, notes);
  state.editor.appendContent(dict, content);
  return dict;
}

/** Lists the file's pages and the paper between them, which it creates. */
async function listDocumentPages(
  job: AnnotatedJob,
  file: SourceFile,
  darkRegionsByPageIndex: ReadonlyMap<number, readonly Rect[]>,
  assets: DrawingAssets,
): Promise<DocumentPage[]> {
  const jobPages = new Map(job.pages.map((page) => [page.pageIndex, page]));
  const pageGroups = file.pages.map((dict, pageIndex): DocumentPage[] => {
    const page = jobPages.get(pageIndex) ?? { items: [], insertedPages: [], space: null };
    const sourceRegions = darkRegionsByPageIndex.get(pageIndex) ?? [];
    const darkRegions = sourceRegions.flatMap((rect) => splitSourceRect(page, rect));
    return [{ ...page, dict, filePage: dict, darkRegions }];
  });
  pageGroups.unshift([]);
  for (const paper of job.paperPages ?? []) {
    pageGroups[paper.precedingPageIndex + 1].push({
      ...paper,
      space: paper.geometry.space,
      items: adaptItemsToPaper(paper.items, paper.paperStyle),
      dict: await createNotebookPage({ ...paper, items: [] }, assets),
      filePage: file.pages[paper.precedingPageIndex] ?? null,
      darkRegions: listPaperDarkRegions(paper.paperStyle, paper.geometry),
    });
  }
  return pageGroups.flat();
}

function createSourcePage(page: DocumentPage, outputIndex: number): SourcePage {
  const { x, y } = getMarginOffset(page.space);
  const items = page.items
    .filter((item) => isGroupItem(item) || getAnnotationMapping(item))
    .map((item) => (x === 0 && y === 0 ? item : transformItem(item, [1, 0, 0, 1, x, y])));
  const darkRegions = page.darkRegions.map((rect) => translateRect(rect, { x, y }));
  const replies = filterItems(page.items, 'reply');
  return { dict: page.dict, outputIndex, items, replies, darkRegions };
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
  const { userName = null } = job;
  const state: ExportState = {
    editor,
    assets,
    userName,
    printedNotes: job.mode === 'print' ? [] : null,
  };
  const darkRegionsByPageIndex = await findJobDarkRegions(job, file, context);
  const isSigned = hasSignatureValue(file);
  await fillForm(job, file, editor, assets.fonts, context);
  await addRecognisedText(job, file, editor, assets.fonts);
  const applyCommentEdits = await prepareCommentEdits(job, file, context);
  applyPageSpaces(editor, file, job.pages);
  await applyCommentEdits({ ...state, darkRegionsByPageIndex });

  const pages = await listDocumentPages(job, file, darkRegionsByPageIndex, assets);
  let outputIndex = 0;
  for (const [pageIndex, page] of pages.entries()) {
    const sourcePage = createSourcePage(page, outputIndex++);
    const hasItems = sourcePage.items.length > 0;
    if (job.mode !== 'notes') await flattenPage(state, sourcePage);
    else if (hasItems) await annotatePage(state, sourcePage);
    const newPages = page.dict === page.filePage ? [] : [page.dict];
    for (const notebookPage of page.insertedPages) {
      newPages.push(await createInsertedPage(state, notebookPage, outputIndex++));
    }
    editor.insertPages(page.filePage, newPages);
    if (hasItems) context.reportProgress(pageIndex / pages.length);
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
  if (job.outline) {
    for (const dict of writeOutline(file.catalog, job.outline, pages)) editor.markModified(dict);
  }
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
