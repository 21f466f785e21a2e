/** Finds the rows and files that a backup contains and the library lacks. */
import type { FileSystem } from '../../platform/FileSystem';
import type { ArchivedDocument, Manifest } from '../archive/archiveFormat';
import { mapEntryId, type RestorePlan } from '../archive/planImport';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import { IS_PAGE_RECOGNISED } from '../rows/recognisedTextRows';
import { IS_PAGE_STROKE } from '../rows/strokeRows';
import type { PagesInventory } from './extractTexts';

/** A file that the library refers to, and that is missing from the disk or has the wrong size. */
export interface LostFile {
  readonly path: string;
  readonly sizeBytes: number;
  readonly archivedFileId: string;
  readonly documentIds: readonly string[];
}

/** The documents and clips have the archive's IDs. */
export interface RepairPlan {
  /** Unchanged documents that have fewer strokes, items, bookmarks or recognised pages than in the backup. */
  readonly documents: readonly ArchivedDocument[];
  /** The clips that unchanged documents lack. */
  readonly clips: Manifest['clips'];
  readonly lostFiles: readonly LostFile[];
}

interface FileUsage extends Omit<LostFile, 'archivedFileId'> {
  readonly id: string;
  /** The IDs of the documents, clips and items that refer to the file. */
  readonly referrerIds: readonly string[];
}

/** Excludes unfinished clips, whose files are still growing. */
const SELECT_FILE_USAGES = sql`
  SELECT json_object('id', files.id, 'path', path, 'sizeBytes', size_bytes,
    'referrerIds', json_group_array(referrer.id), 'documentIds', json_group_array(document_id))
  FROM (
    SELECT id, id AS document_id, file_id FROM documents
    UNION ALL SELECT id, document_id, file_id FROM clips WHERE duration_ms IS NOT NULL
    UNION ALL SELECT items.id, document_id, file_id FROM items JOIN pages USING (page_key)
    WHERE file_id IS NOT NULL) AS referrer
  JOIN files ON files.id = file_id GROUP BY files.id`;

/** Returns the number of strokes, other items and bookmarks of each document. */
export function countContentRows(
  session: Session,
  documentIds: readonly string[],
): Promise<number[]> {
  return session.selectRows(sql`
    SELECT (
      SELECT total((bookmark_label IS NOT NULL)
        + (SELECT count(*) FROM strokes WHERE ${IS_PAGE_STROKE})
        + (SELECT count(*) FROM items WHERE page_key = pages.page_key AND json_valid(data)))
      FROM pages WHERE document_id = value)
    FROM json_each(${documentIds})`);
}

async function findLostFiles(
  session: Session,
  fileSystem: FileSystem,
  archivedFileIds: ReadonlyMap<string, string | null>,
): Promise<LostFile[]> {
  const lostFiles: LostFile[] = [];
  const usages = await session.selectRows<FileUsage>(SELECT_FILE_USAGES);
  for (const { id, referrerIds, ...file } of usages) {
    const archivedFileId = [id, ...referrerIds]
      .map((key) => archivedFileIds.get(key))
      .find(Boolean);
    if (archivedFileId && (await fileSystem.getFileSize(file.path)) !== file.sizeBytes) {
      lostFiles.push({ ...file, archivedFileId });
    }
  }
  return lostFiles;
}

export async function planRepair(
  session: Session,
  fileSystem: FileSystem,
  manifest: Manifest,
  plan: RestorePlan,
  inventories: ReadonlyMap<string, PagesInventory>,
): Promise<RepairPlan> {
  const { unchangedDocuments } = plan;
  const storedIds = unchangedDocuments.map(({ id }) => mapEntryId(plan, id));
  const rowCounts = await countContentRows(session, storedIds);
  // Counted apart, because recognition adds pages without making a document another version.
  const recognisedPageCounts = await session.selectRows<number>(sql`
    SELECT (SELECT count(*) FROM pages WHERE document_id = value AND ${IS_PAGE_RECOGNISED})
    FROM json_each(${storedIds})`);
  const unchangedIds = new Set(unchangedDocuments.map(({ id }) => id));
  const clipKeys = new Set(
    await session.selectRows(sql`SELECT json_quote(document_id || '/' || id) FROM clips`),
  );
  // A restore gives files new IDs, but the IDs of their referrers still identify the same bytes.
  const archivedFileIds = new Map<string, string | null>([
    ...manifest.files.map(({ id }) => [id, id] as const),
    ...manifest.clips.map(({ id, fileId }) => [id, fileId] as const),
    ...unchangedDocuments.map(({ fileId }, index) => [storedIds[index], fileId] as const),
    ...[...inventories.values()].flatMap(({ fileIdsByItemId }) => [...fileIdsByItemId]),
  ]);
  return {
    documents: unchangedDocuments.filter(
      ({ id }, index) =>
        rowCounts[index] < (inventories.get(id)?.rowCount ?? 0) ||
        recognisedPageCounts[index] < (inventories.get(id)?.recognisedPageCount ?? 0),
    ),
    clips: manifest.clips.filter(
      ({ id, documentId }) =>
        unchangedIds.has(documentId) && !clipKeys.has(`${mapEntryId(plan, documentId)}/${id}`),
    ),
    lostFiles: await findLostFiles(session, fileSystem, archivedFileIds),
  };
}
