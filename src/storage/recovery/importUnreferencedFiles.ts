/** Makes files that no row refers to visible, as documents in a "Recovered" folder. */
import type { Size } from '../../domain/geometry/geometry';
import { createId } from '../../domain/id';
import type { ImageItem } from '../../domain/items/pageItems';
import { createPaperPage, DEFAULT_PAPER_FORMAT } from '../../domain/paper';
import type { Transaction } from '../database/Transaction';
import { commitChange } from '../operations/commitChange';
import { insertNotebook, insertPdf } from '../operations/createDocument';
import { upsertClips } from '../rows/clipRows';
import { recomputeTotals } from '../rows/documentRows';
import { buildFolder, insertFolder } from '../rows/folderRows';
import type { NewPdf } from '../api/library';
import type { StoredFile } from '../api/files';

/** Each method rejects for a file that it cannot read. Such a file is kept too. */
export interface FileInspector {
  inspectPdf(path: string): Promise<Pick<NewPdf, 'pageCount' | 'encrypted'>>;
  measureImage(path: string): Promise<Size>;
}

interface UnknownFile {
  readonly file: StoredFile;
  readonly folderId: string;
  readonly ordinal: number;
}

const IMAGE_MARGIN_PT = 48;
const IMAGE_SIDE_PT = 500;
const AUDIO_PATH_PATTERN = /\.(aac|caf|m4a|mp4|ogg|wav|webm)$/;
const IMAGE_PATH_PATTERN = /\.(jpe?g|png)$/;

function buildImageItem(pageId: string, fileId: string, { width, height }: Size): ImageItem {
  const scale = IMAGE_SIDE_PT / Math.max(width, height);
  const size = { width: width * scale, height: height * scale };
  const rect = { x: IMAGE_MARGIN_PT, y: IMAGE_MARGIN_PT, ...size, rotation: 0 } as const;
  return { kind: 'image', id: createId(), pageId, zIndex: 0, createdAt: Date.now(), rect, fileId };
}

async function createBlankNotebook(
  transaction: Transaction,
  name: string,
  folderId: string,
): Promise<{ documentId: string; pageId: string }> {
  const page = createPaperPage({ ...DEFAULT_PAPER_FORMAT, style: 'blank' });
  const document = await insertNotebook(transaction, { name, folderId }, [page]);
  return { documentId: document.id, pageId: page.id };
}

/** The clip is unfinished, so clip recovery measures it as it does after a kill. */
async function importAudio(
  transaction: Transaction,
  { file, folderId, ordinal }: UnknownFile,
): Promise<void> {
  const { documentId } = await createBlankNotebook(transaction, `Recording ${ordinal}`, folderId);
  const timing = { durationMs: null, startedAt: Date.now() };
  await upsertClips(transaction, [{ id: createId(), documentId, fileId: file.id, ...timing }]);
  await recomputeTotals(transaction, documentId);
}

async function importImage(
  transaction: Transaction,
  { file, folderId, ordinal }: UnknownFile,
  inspector: FileInspector,
): Promise<void> {
  const { documentId, pageId } = await createBlankNotebook(
    transaction,
    `Image ${ordinal}`,
    folderId,
  );
  const size = await inspector.measureImage(file.path).catch(() => ({ width: 1, height: 1 }));
  const added = [buildImageItem(pageId, file.id, size)];
  await commitChange(transaction, documentId, { added, removed: [] });
}

async function importPdf(
  transaction: Transaction,
  { file, folderId, ordinal }: UnknownFile,
  inspector: FileInspector,
): Promise<void> {
  const { pageCount, encrypted } = await inspector
    .inspectPdf(file.path)
    .catch(() => ({ pageCount: 0, encrypted: false }));
  const name = `Document ${ordinal}`;
  await insertPdf(transaction, file.id, { name, folderId, encrypted, pageCount });
}

export async function importUnreferencedFiles(
  transaction: Transaction,
  files: readonly StoredFile[],
  inspector: FileInspector,
): Promise<void> {
  if (files.length === 0) return;
  const folder = await insertFolder(transaction, buildFolder('Recovered', null));
  for (const [index, file] of files.entries()) {
    const unknownFile = { file, folderId: folder.id, ordinal: index + 1 };
    if (AUDIO_PATH_PATTERN.test(file.path)) await importAudio(transaction, unknownFile);
    else if (IMAGE_PATH_PATTERN.test(file.path))
      await importImage(transaction, unknownFile, inspector);
    else await importPdf(transaction, unknownFile, inspector);
  }
}
