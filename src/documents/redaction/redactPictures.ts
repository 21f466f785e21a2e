import { getItemFileId } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import { listPictureAreas } from '../../domain/redaction/pictureAreas';
import { listMarkedAreas } from '../../domain/redaction/redactItems';
import type { StoredFile } from '../../storage/api/files';
import type { RedactionServices } from './redactionServices';

/**
 * Writes a redacted file for each partly marked picture among the items of one page, and returns
 * their IDs by item. `onFileCreate` receives each temporary file before it is written.
 */
export async function redactPictures(
  { storage, fileSystem, pdfEngine }: RedactionServices,
  items: readonly PageItem[],
  onFileCreate: (file: StoredFile) => void,
  signal: AbortSignal | undefined,
): Promise<Map<string, string>> {
  const areas = listMarkedAreas(items);
  const fileIdsByItemId = new Map<string, string>();
  for (const item of areas.length > 0 ? items : []) {
    const unitRects = listPictureAreas(item, areas);
    if (unitRects.length === 0) continue;
    const path = await storage.files.getFilePath(getItemFileId(item)!);
    const base64 = await pdfEngine.serveFiles((callbacks) =>
      pdfEngine.callService('raster', 'redactPicture', { path, unitRects }, { signal, callbacks }),
    );
    const file = await storage.files.createTemporaryFile(path.slice(path.lastIndexOf('.')));
    onFileCreate(file);
    const writer = await fileSystem.openWriter(file.path);
    await writer.appendBase64(base64).finally(() => writer.close());
    fileIdsByItemId.set(item.id, file.id);
  }
  return fileIdsByItemId;
}
