import { getBaseName } from '../../domain/library/names';
import { mapConcurrently } from '../../domain/mapConcurrently';
import { throwIfAborted, type TaskOptions } from '../../domain/task';
import type { PdfSource } from '../../engine/rpc/types';
import type { StoredFile } from '../../storage/api/files';
import { requirePdfSession, type ExportServices } from './exportServices';
import { prepareFiles } from './prepareFiles';
import { resolveShareOptions, type ShareRequest } from './shareOptions';
import { discardInBackground } from './shareTemporaryFile';

/** The fraction of the progress that writing the PDF takes. */
const EXPORT_PROGRESS_FRACTION = 0.2;

/** An image is named by its page number in the document, unless linked notebooks add pages. */
function listImageNames(
  stem: string,
  pageCount: number,
  pageIndexes?: readonly number[],
): string[] {
  const indexes = pageIndexes?.length === pageCount ? pageIndexes : [...Array(pageCount).keys()];
  if (pageCount === 1 && !pageIndexes) return [`${stem}.png`];
  const digitCount = String(indexes[pageCount - 1] + 1).length;
  return indexes.map((index) => `${stem} ${String(index + 1).padStart(digitCount, '0')}.png`);
}

async function renderPages(
  { storage, fileSystem, pdfEngine }: ExportServices,
  source: PdfSource,
  names: readonly string[],
  { signal, onProgress }: TaskOptions,
): Promise<StoredFile[]> {
  const files: StoredFile[] = [];
  try {
    for (const name of names) files.push(await storage.files.createOutgoingFile(name));
    let writtenCount = 0;
    await mapConcurrently([...files.entries()], async ([pageIndex, { path }]) => {
      const base64 = await pdfEngine.serveFiles((callbacks) =>
        pdfEngine.callService(
          'raster',
          'renderPagePng',
          { source, pageIndex },
          { signal, callbacks },
        ),
      );
      const writer = await fileSystem.openWriter(path);
      await writer.appendBase64(base64).finally(() => writer.close());
      const fraction = ++writtenCount / files.length;
      onProgress?.(EXPORT_PROGRESS_FRACTION + (1 - EXPORT_PROGRESS_FRACTION) * fraction);
    });
    throwIfAborted(signal);
    return files;
  } catch (error) {
    for (const file of files) discardInBackground(storage, file);
    throw error;
  }
}

/** Renders the PDF that `request` would send, which has one document, as temporary PNG files. */
export async function writePageImages(
  services: ExportServices,
  request: ShareRequest,
  { signal, onProgress }: TaskOptions = {},
): Promise<StoredFile[]> {
  const [document] = request.documents;
  const { content, isClean, pageIndexes, hiddenWords } = request.options;
  const options = {
    ...resolveShareOptions(request.options),
    // Flattening draws the comments that have no appearance of their own.
    content: content === 'notes' && !isClean ? 'flattened' : content,
    // A picture does not have the words that its ink hides.
    hiddenWords: content === 'notes' && isClean ? hiddenWords : 'keep',
    password: undefined,
    maxSizeBytes: undefined,
  } as const;
  const session = document.encrypted ? await requirePdfSession(services, document) : null;
  const [file] = await prepareFiles(services, { ...request, options }, 'image', {
    signal,
    onProgress: (fraction) => onProgress?.(fraction * EXPORT_PROGRESS_FRACTION),
  }).finally(() => session?.release());
  try {
    const source = { path: file.path, password: session?.source.password ?? null };
    const pdf = await services.pdfEngine.openDocument(source);
    pdf.close();
    const names = listImageNames(getBaseName(file.name, 'pdf'), pdf.pageCount, pageIndexes);
    return await renderPages(services, source, names, { signal, onProgress });
  } finally {
    discardInBackground(services.storage, file);
  }
}
