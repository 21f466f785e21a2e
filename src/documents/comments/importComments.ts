/** Takes the comments of returned copies into a document, as one undoable change. */
import { fromBase64 } from '@exodus/bytes/base64.js';
import { convertThread, getThreadId } from '../../domain/comments/convertThread';
import { listMarks } from '../../domain/comments/embeddedMark';
import { ThreadMerger } from '../../domain/comments/ThreadMerger';
import { groupBy } from '../../domain/groupBy';
import { isAnnotation } from '../../domain/items/itemOperations';
import { isTextMarkupType } from '../../domain/items/markTypes';
import type { PageItem } from '../../domain/items/pageItems';
import { mapConcurrently } from '../../domain/mapConcurrently';
import { mapPageRanges } from '../../domain/mapPageRanges';
import type { EmbeddedAnnotation } from '../../domain/pdfContent';
import type { Placement } from '../../domain/revisions/anchoring/AnchoringContext';
import { SETTINGS } from '../../domain/settings';
import { AbortError, throwIfAborted, type TaskOptions } from '../../domain/task';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { ExternalFile } from '../../platform/DocumentInput';
import type { FileSystem } from '../../platform/FileSystem';
import type { Storage } from '../../storage/api/Storage';
import { writeFile } from '../../storage/fileContent';
import type { DocumentSession } from '../DocumentSession';
import { copyExternalPdf } from '../import/importFiles';
import type { PdfSessions } from '../PdfSessions';
import { placeComments } from './placeComments';

/** About 300 dpi. */
const STAMP_PIXELS_PER_POINT = 4;
const MAX_STAMP_SIDE_PX = 2400;

export interface CommentImportServices {
  readonly storage: Pick<Storage, 'files' | 'items' | 'library' | 'pages' | 'settings'>;
  readonly fileSystem: FileSystem;
  readonly pdfEngine: Pick<PdfEngine, 'callService'>;
  readonly pdfSessions: Pick<PdfSessions, 'openNewVersion'>;
  /** Imported comments are stored like the user's own notes, which no password protects. */
  confirmProtectedCopy(name: string): Promise<boolean>;
}

export interface CommentImportResult {
  readonly commentCount: number;
  /** Of comments that the document had: their new replies, texts and states. */
  readonly replyCount: number;
  /** Attached files, and marks without a note whose page the document lacks. */
  readonly skippedCount: number;
}

/** The file is temporary until an item refers to it. */
async function storePicture(
  { storage, fileSystem }: CommentImportServices,
  copy: PdfDocument,
  { pageIndex, rank, rects: [{ width, height }] }: EmbeddedAnnotation,
): Promise<string> {
  const maxSidePx = Math.min(
    MAX_STAMP_SIDE_PX,
    Math.ceil(STAMP_PIXELS_PER_POINT * Math.max(width, height)),
  );
  const { base64 } = await copy.renderAnnotation({ pageIndex, rank, maxSidePx });
  const file = await storage.files.createTemporaryFile('png');
  await writeFile(fileSystem, file.path, async (writeChunk) => writeChunk(fromBase64(base64)));
  return file.id;
}

async function createMerger(
  { storage }: CommentImportServices,
  { model, pdfPages }: DocumentSession,
  signal: AbortSignal,
): Promise<ThreadMerger> {
  if (!pdfPages) throw new AbortError();
  await model.saveQueue.flush();
  const itemsByPageId = groupBy(
    await storage.items.listDocumentItems(model.documentId),
    ({ pageId }) => pageId,
  );
  const annotations = await mapPageRanges(model.pages.length, (...range) =>
    pdfPages.pdf.getEmbeddedAnnotations(...range, { signal }),
  );
  const annotationsByIndex = groupBy(annotations, ({ pageIndex }) => pageIndex);
  const pages = model.pages.map(({ id }, pageIndex) => ({
    pageId: id,
    items: itemsByPageId.get(id) ?? [],
    annotations: annotationsByIndex.get(pageIndex) ?? [],
  }));
  return new ThreadMerger(pages, storage.settings.getSetting(SETTINGS.userName));
}

/** Returns the number of comments that it had to leave out. */
async function mergeCopy(
  services: CommentImportServices,
  session: DocumentSession,
  copy: PdfDocument,
  merger: ThreadMerger,
  signal: AbortSignal,
): Promise<number> {
  const annotations = await mapPageRanges(copy.pageCount, (...range) =>
    copy.getEmbeddedAnnotations(...range, { signal }),
  );
  const placements: Placement[] = [];
  let newCount = 0;
  const pages = await mapConcurrently(
    [...groupBy(annotations, (annotation) => annotation.pageIndex)],
    async ([pageIndex, listedAnnotations]) => ({
      pageIndex,
      listedAnnotations,
      // Text markup has no graphic, and reading it again would lay out the page's text again.
      pageAnnotations: listedAnnotations.every(({ type }) => isTextMarkupType(type))
        ? listedAnnotations
        : await copy.getPageAnnotations(pageIndex, { signal }),
    }),
  );
  for (const { pageIndex, listedAnnotations, pageAnnotations } of pages) {
    const idsByRank = new Map(
      listedAnnotations.map((annotation) => [annotation.rank, getThreadId(annotation)]),
    );
    const items: PageItem[] = [];
    for (const mark of listMarks(`copy/${pageIndex}`, pageAnnotations, [])) {
      const id = idsByRank.get(mark.edit.rank) ?? getThreadId(mark.annotation);
      let threadItems = convertThread(mark, id, []);
      if (merger.hasThread(id)) {
        // Only its texts are merged, so any type of annotation can carry them.
        const note = { ...mark, annotation: { ...mark.annotation, type: 'sticky' } } as const;
        merger.mergeItems(threadItems.length > 0 ? threadItems : convertThread(note, id, []));
        continue;
      }
      if (threadItems.length === 0 && mark.annotation.type !== 'other')
        threadItems = convertThread(
          mark,
          id,
          [],
          await storePicture(services, copy, mark.annotation),
        );
      newCount++;
      items.push(...threadItems);
    }
    if (items.length > 0) placements.push({ pageIndex, items });
  }
  const placedItems = await placeComments(services, session, copy, placements, signal);
  merger.mergeItems(placedItems);
  return Math.max(0, newCount - placedItems.filter(isAnnotation).length);
}

/** Changes nothing unless every file is read. Rejects with `AbortError` if the user declines a prompt. */
export async function importComments(
  services: CommentImportServices,
  session: DocumentSession,
  files: readonly ExternalFile[],
  { signal, onProgress }: Required<TaskOptions>,
): Promise<CommentImportResult> {
  const { model } = session;
  const merger = await createMerger(services, session, signal);
  let skippedCount = 0;
  for (const [index, externalFile] of files.entries()) {
    const { name } = externalFile;
    const file = await copyExternalPdf(services, externalFile);
    let copy: PdfDocument | null = null;
    try {
      copy = await services.pdfSessions.openNewVersion(model.documentId, file.path, name);
      if (!copy) throw new AbortError();
      if (copy.source.password !== null && !(await services.confirmProtectedCopy(name)))
        throw new AbortError();
      skippedCount += await mergeCopy(services, session, copy, merger, signal);
    } finally {
      copy?.close();
      await services.storage.files.discardTemporaryFile(file);
    }
    onProgress((index + 1) / files.length);
  }
  throwIfAborted(signal);
  model.applyChange(merger.change);
  return { commentCount: merger.commentCount, replyCount: merger.replyCount, skippedCount };
}
