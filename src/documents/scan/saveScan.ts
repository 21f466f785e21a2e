import type { Document } from '../../domain/entities';
import type { TaskOptions } from '../../domain/task';
import type { PdfEngine } from '../../engine/PdfEngine';
import { importPdf, type ImportServices } from '../import/importPdf';
import type { TextRecogniser } from '../recognition/TextRecogniser';
import type { ScanDraft } from './ScanDraft';

interface SaveServices extends ImportServices {
  readonly pdfEngine: Pick<PdfEngine, 'openDocument' | 'writePdf'>;
  readonly textRecogniser: Pick<TextRecogniser, 'queueDocument'>;
}

/**
 * Adds `draft` to the library as a PDF, queues its recognition and discards the draft. On failure,
 * and on null, which means that a page needs the user's attention, the draft is unchanged.
 */
export async function saveScan(
  services: SaveServices,
  draft: ScanDraft,
  target: { readonly name: string; readonly folderId: string | null },
  options: TaskOptions = {},
): Promise<Document | null> {
  const { signal } = options;
  const pages = await draft.finishPages(options);
  if (!pages) return null;
  const file = await services.storage.files.createTemporaryFile('pdf');
  await services.pdfEngine.writePdf({ type: 'images', pages }, file.path, { signal });
  const document = await importPdf(services, { ...target, file }, signal);
  // The document exists either way, and a second Save would duplicate it.
  await Promise.all([services.textRecogniser.queueDocument(document.id), draft.discard()]).catch(
    console.warn,
  );
  return document;
}
