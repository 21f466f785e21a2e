import { EditedOutline } from '../../domain/outline/EditedOutline';
import type { ExportOutline } from '../../engine/rpc/writeJob';
import type { Storage } from '../../storage/api/Storage';
import { PdfPageAdapter } from '../PdfPageAdapter';
import type { PdfSession } from '../PdfSessions';
import { loadSourceOutline } from './loadSourceOutline';

/** Resolves to undefined if the user has not edited the outline. `session` is null for a notebook. */
export async function loadExportOutline(
  storage: Pick<Storage, 'items' | 'pages'>,
  documentId: string,
  session: PdfSession | null,
  signal?: AbortSignal,
): Promise<ExportOutline | undefined> {
  const items = await storage.items.listDocumentItems(documentId, ['outlineEntry']);
  if (items.length === 0) return undefined;
  const pages = await storage.pages.listPages(documentId);
  const source = await loadSourceOutline(session && new PdfPageAdapter(session, pages), { signal });
  const { entries } = new EditedOutline(source.items, items, pages);
  return {
    items: entries.map(({ title, depth, destination, sourceIndex }) => ({
      title,
      depth,
      destination,
      sourceIndex: source.isDerived ? null : sourceIndex,
    })),
    sourceItemCount: source.isDerived ? 0 : source.items.length,
  };
}
