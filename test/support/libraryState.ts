import { z } from 'zod';
import type { AudioClip, Page } from '../../src/domain/entities';
import type { PageItem } from '../../src/domain/items/pageItems';
import type { PagePlan } from '../../src/domain/pages/pagePlan';
import { defineSetting } from '../../src/domain/settings';
import type { Storage } from '../../src/storage/api/Storage';
import type { EntryRef } from '../../src/storage/api/library';
import type { TestStorage } from './testStorage';

export const SAMPLE_SETTING = defineSetting(
  'sample',
  z.object({ isEnabled: z.boolean() }).nullable(),
  null,
);

export const SORT_BY_NAME = {
  sortKey: 'name',
  isDescending: false,
  limit: 10_000,
  offset: 0,
} as const;

export function getEntryRef(entry: { id: string; kind?: string }): EntryRef {
  return { type: (entry.kind ?? 'folder') === 'folder' ? 'folder' : 'document', id: entry.id };
}

export async function listDocumentNames(storage: Storage, folderId: string | null = null) {
  return (await storage.library.listDocuments(folderId, SORT_BY_NAME)).map(({ name }) => name);
}

/** `pageIndexes[n]` lists the kept pages of `sources[n]`. Without `name`, the target is `replace`. */
export function buildPagePlan(
  sources: { id: string }[],
  pageIndexes: number[][],
  name?: string,
): PagePlan {
  return {
    sourceDocumentIds: sources.map(({ id }) => id),
    pages: pageIndexes.flatMap((indexes, sourceIndex) =>
      indexes.map((pageIndex) => ({ type: 'source', sourceIndex, pageIndex, addedRotation: 0 })),
    ),
    target: name ? { type: 'create', name, folderId: null } : { type: 'replace' },
  };
}

/** The connection that the storage uses, which is the one opened last. */
export function getRawDatabase({ sqlDriver }: Pick<TestStorage, 'sqlDriver'>) {
  return [...sqlDriver.databases.values()].at(-1)!;
}

function describePageVisits({ pageVisits }: AudioClip, pages: readonly Page[]) {
  const views = pageVisits
    .map(({ pageId, offsetMs }) => ({
      pageIndex: pages.findIndex(({ id }) => id === pageId),
      offsetMs,
    }))
    .filter(({ pageIndex }) => pageIndex >= 0);
  return views.length > 0 ? views : undefined;
}

/** Returns all user-visible state, including the trash, without the IDs that a copy changes. */
export async function describeLibrary(testStorage: TestStorage) {
  const { storage, fileSystem } = testStorage;
  const rows = getRawDatabase(testStorage)
    .prepare(
      `SELECT id, parent_id, name, trash_root_id, deleted_at, created_at, 'folder' AS kind FROM folders
       UNION ALL SELECT id, parent_id, name, trash_root_id, deleted_at, created_at, kind FROM documents`,
    )
    .all();
  const getPath = (id: unknown): string => {
    const row = rows.find((candidate) => candidate.id === id);
    if (!row) return '';
    return `${getPath(row.parent_id)}/${String(row.name)}${row.trash_root_id === id ? ' [trash]' : ''}`;
  };
  const readFile = async (fileId: string | null) =>
    fileId &&
    Buffer.from(fileSystem.readFile(await storage.files.getFilePath(fileId))).toString('latin1');
  const describeItem = async (item: PageItem) => ({
    ...item,
    pageId: undefined,
    ...('fileId' in item && item.fileId && { fileId: await readFile(item.fileId) }),
    ...(item.kind === 'excerpt' && {
      source: { ...item.source, documentId: getPath(item.source.documentId) },
    }),
    ...('linkedNotebookId' in item && { linkedNotebookId: getPath(item.linkedNotebookId) }),
  });

  async function describeDocument(id: string) {
    const { fileId, readingPosition, ...document } = (await storage.library.getDocument(id))!;
    const pages = await storage.pages.listPages(id);
    const items = await storage.items.listDocumentItems(id);
    const bookmarks = await storage.bookmarks.listBookmarks(id);
    return {
      ...document,
      id: undefined,
      folderId: undefined,
      // The stored libraries of earlier formats lack these. `checkIntegrity` covers `hasNotes`.
      isFavourite: document.isFavourite || undefined,
      hasNotes: undefined,
      hasRecording: undefined,
      file: await readFile(fileId),
      clips: await Promise.all(
        (await storage.clips.listClips(id)).map(async (clip) => ({
          ...clip,
          documentId: undefined,
          fileId: await readFile(clip.fileId),
          // Undefined when empty, as in the expected state of formats 1 to 3.
          name: clip.name ?? undefined,
          resumePoint: clip.resumePoint ?? undefined,
          flags: clip.flags.length > 0 ? clip.flags : undefined,
          pageVisits: describePageVisits(clip, pages),
        })),
      ),
      pages: await Promise.all(
        pages.map(async (page) => ({
          // The geometry of a PDF page is only a cache.
          paper: page.paperStyle && { style: page.paperStyle, ...page.geometry },
          space: page.space,
          bookmark: bookmarks.find(({ pageId }) => pageId === page.id)?.label,
          recognisedLines: (await storage.recognition.getLines(page.id)) ?? undefined,
          readingPosition:
            readingPosition?.pageId === page.id
              ? { ...readingPosition, pageId: undefined }
              : undefined,
          items: await Promise.all(
            items.filter(({ pageId }) => pageId === page.id).map(describeItem),
          ),
        })),
      ),
    };
  }

  const folders: Record<string, object> = {};
  const documents: Record<string, Awaited<ReturnType<typeof describeDocument>>> = {};
  for (const { id, kind, created_at: createdAt, deleted_at: deletedAt } of rows) {
    if (kind === 'folder') folders[getPath(id)] = { createdAt, deletedAt };
    else documents[getPath(id)] = await describeDocument(String(id));
  }
  const signatures = await storage.signatures.listSignatures();
  return { folders, documents, signatures, setting: storage.settings.getSetting(SAMPLE_SETTING) };
}
