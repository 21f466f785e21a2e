/** The registers of a folder, document or signature itself. */
import { z } from 'zod';
import type { ReadingPosition, Signature } from '../../domain/entities';
import { inkDrawingSchema } from '../../domain/ink/inkSchemas';
import { repairName, type EntryKind } from '../../domain/library/names';
import { pageOrigin } from '../../storage/archive/archiveFormat';
import type { Session } from '../../storage/database/Session';
import { sql, type Query } from '../../storage/database/sql';
import { ENTRY_KEYS } from '../replica/keys';
import type { Replica } from '../replica/Replica';
import { encodeOptional, encodeValue, getValue, type LocalValues } from '../replica/values';
import { getSharedPageId } from './localPages';

export const originSchema = z.object({
  kind: z.enum(['folder', 'notebook', 'pdf', 'signature']),
  createdAt: z.number(),
});
export const positionSchema = z.object({
  lastOpenedAt: z.number().nullable(),
  position: z
    .object({ pageId: z.string(), xFraction: z.number(), yFraction: z.number(), zoom: z.number() })
    .nullable(),
});
export const signatureSchema = z.object(inkDrawingSchema.shape);
const trashSchema = z.object({
  deletedAt: z.number(),
  /** False for an entry that went to the trash with its folder. */
  isRoot: z.boolean(),
  pageOrigin: pageOrigin.nullable(),
});
const textSchema = z.string();
const parentSchema = z.object({ id: z.string().nullable() });

export interface Placement {
  readonly name: string;
  readonly parentId: string | null;
  readonly trash: z.infer<typeof trashSchema> | null;
}

export interface TreeEntry extends Placement {
  readonly id: string;
  readonly kind: EntryKind;
  readonly trashRootId: string | null;
}

interface LocalDocumentFields {
  readonly fileId: string | null;
  readonly encrypted: number;
  readonly isFavourite: number;
  readonly modifiedAt: number;
  readonly lastOpenedAt: number | null;
  readonly position: ReadingPosition | null;
}

export type LocalDocument = TreeEntry &
  LocalDocumentFields & { readonly kind: 'pdf' | 'notebook'; readonly createdAt: number };

export type LocalEntry =
  | LocalDocument
  | (TreeEntry & { readonly kind: 'folder'; readonly createdAt: number })
  | (Signature & { readonly kind: 'signature'; readonly trash?: undefined });

function selectTreeFields(kind: Query, origin: Query): Query {
  return sql`'id', id, 'kind', ${kind}, 'name', name, 'parentId', parent_id,
    'trashRootId', trash_root_id, 'trash', json(iif(deleted_at IS NULL, NULL, json_object(
      'deletedAt', deleted_at, 'isRoot', json(iif(trash_root_id = id, 'true', 'false')),
      'pageOrigin', json(${origin}))))`;
}

const FOLDER_FIELDS = selectTreeFields(sql`'folder'`, sql`NULL`);
const DOCUMENT_FIELDS = selectTreeFields(sql`kind`, sql`page_origin`);

export function isDocument(entry: LocalEntry | null): entry is LocalDocument {
  return entry?.kind === 'pdf' || entry?.kind === 'notebook';
}

export function readTreeEntries(session: Session): Promise<TreeEntry[]> {
  return session.selectRows(sql`
    SELECT json_object(${FOLDER_FIELDS}) FROM folders
    UNION ALL SELECT json_object(${DOCUMENT_FIELDS}) FROM documents`);
}

export function readLocalEntry(session: Session, id: string): Promise<LocalEntry | null> {
  return session.selectRow(sql`
    SELECT json_object(${DOCUMENT_FIELDS}, 'createdAt', created_at, 'fileId', file_id,
      'encrypted', is_encrypted, 'isFavourite', is_favourite, 'modifiedAt', modified_at,
      'lastOpenedAt', last_opened_at, 'position', json(reading_position))
    FROM documents WHERE id = ${id}
    UNION ALL SELECT json_object(${FOLDER_FIELDS}, 'createdAt', created_at) FROM folders WHERE id = ${id}
    UNION ALL SELECT json_set(data, '$.kind', 'signature') FROM signatures
    WHERE id = ${id} AND json_valid(data)`);
}

export function listPlacementValues({ name, parentId, trash }: Placement): LocalValues {
  return new Map([
    [ENTRY_KEYS.name, encodeValue(name)],
    [ENTRY_KEYS.parent, encodeParent(parentId)],
    [ENTRY_KEYS.trash, encodeOptional(trash)],
  ]);
}

export function encodeParent(id: string | null): string {
  return encodeValue({ id });
}

export function encodePosition({ lastOpenedAt, position }: LocalDocument): string | null {
  if (lastOpenedAt === null && position === null) return null;
  const sharedPosition = position && { ...position, pageId: getSharedPageId(position.pageId) };
  return encodeValue({ lastOpenedAt, position: sharedPosition });
}

/** Omits the modification time, which merging changes without an edit. */
export function listEntryValues(entry: LocalEntry): LocalValues {
  const { kind, createdAt } = entry;
  const values: LocalValues =
    entry.kind === 'signature'
      ? new Map([
          [ENTRY_KEYS.signature, encodeValue({ strokes: entry.strokes, size: entry.size })],
          [ENTRY_KEYS.trash, null],
        ])
      : listPlacementValues(entry);
  values.set(ENTRY_KEYS.origin, encodeValue({ kind, createdAt }));
  if (isDocument(entry)) {
    values.set(ENTRY_KEYS.favourite, entry.isFavourite ? 'true' : null);
    values.set(ENTRY_KEYS.position, encodePosition(entry));
  }
  return values;
}

/** Returns null until the name has arrived. An edit that the deleting device had not seen wins. */
export async function resolvePlacement(
  replica: Replica,
  kind: EntryKind,
): Promise<Placement | null> {
  const name = getValue(textSchema, replica.getRegister(ENTRY_KEYS.name));
  if (name === null) return null;
  const trash = getValue(trashSchema, replica.getRegister(ENTRY_KEYS.trash));
  return {
    name: repairName(name, kind),
    parentId: getValue(parentSchema, replica.getRegister(ENTRY_KEYS.parent))?.id ?? null,
    trash: trash && !(await replica.hasLiveMarker()) ? trash : null,
  };
}

export function haveEqualPlacements(first: Placement, second: Placement): boolean {
  return (
    first.name === second.name &&
    first.parentId === second.parentId &&
    (first.trash === second.trash || encodeValue(first.trash) === encodeValue(second.trash))
  );
}

/** Records that the library shows `shown` for the merged placement. */
export function markPlacementApplied(replica: Replica, shown: Placement): void {
  for (const [key, value] of listPlacementValues(shown))
    replica.getRegister(key).markApplied(value);
}
