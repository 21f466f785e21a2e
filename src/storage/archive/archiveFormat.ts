/** The format of backups and snapshots: see docs/developer/backup-format.md. */
import { z } from 'zod';
import { MAX_PAGE_COUNT, MAX_PAGE_SIDE_PT } from '../../domain/limits';
import { inkDrawingSchema, inkStyleSchema } from '../../domain/ink/inkSchemas';
import { entityIdSchema as id } from '../../domain/items/ItemDefinition';
import { rotationSchema as rotation } from '../../domain/items/rectItem';
import { storedItemSchema } from '../../domain/items/storedItemSchema';
import { stroke } from '../../domain/items/stroke';
import { PAPER_STYLES } from '../../domain/paper';
import { recognisedLineSchema } from '../../domain/text/recognisedText';
import type { PageOrigin } from '../operations/trashedPages';
import { FALLBACK_STROKE_STYLE } from '../rows/packedStrokes';
import { StorageError } from '../StorageError';

export const ARCHIVE_FORMAT = 'pdf-note-taking-library';
export const ARCHIVE_VERSION = 4;
/** Cloud accounts and transfers belong to one device. */
export const DEVICE_SETTING_PREFIX = 'cloud.';

const index = z.int().nonnegative();
const time = z.number();
const pageSidePt = z.number().positive().max(MAX_PAGE_SIDE_PT);
const { audioClipId, annotationId, encodedPoints } = stroke.schema.shape;
const strokeStyle = z.object({ ...inkStyleSchema.shape, audioClipId, annotationId });
const marginPt = z.number().nonnegative().max(MAX_PAGE_SIDE_PT);
const gapDetour = z.object({ startPt: z.number(), endPt: z.number(), shiftPt: z.number() });
export const pageSpace = z.object({
  marginsPt: z.object({ left: marginPt, top: marginPt, right: marginPt, bottom: marginPt }),
  gaps: z.array(
    z.object({
      axis: z.enum(['x', 'y']),
      offsetPt: z.number(),
      sizePt: marginPt,
      detours: z.array(gapDetour).optional(),
    }),
  ),
});
export const pageGeometry = z.object({ widthPt: pageSidePt, heightPt: pageSidePt, rotation });
const pageSchema = z.object({
  // Formats 1 and 2 have no `id`, `pdfPageIndex` or `space`. A page without a valid ID gets a new one.
  id: z.optional(id).catch(undefined),
  pageIndex: index,
  pdfPageIndex: index.nullish(),
  space: pageSpace.nullish(),
  geometry: pageGeometry.nullable(),
  paperStyle: z.enum(PAPER_STYLES).nullable(),
  bookmarkLabel: z.string().nullable(),
  // Invalid recognised text is omitted, so the page can be recognised again.
  recognisedLines: z.array(recognisedLineSchema).nullish().catch(null),
  styles: z.array(z.tuple([index, time, strokeStyle.catch(FALLBACK_STROKE_STYLE)])),
  strokes: z.array(z.tuple([z.string(), index, z.number(), time, time.nullable(), encodedPoints])),
  // An invalid item becomes null, because one invalid item must not fail the restore.
  items: z.array(z.nullable(storedItemSchema).catch(null)),
});

const entry = z.object({
  id,
  name: z.string(),
  createdAt: time,
  deletedAt: time.nullable(),
  trashRootId: z.nullable(id),
  originalId: z.nullish(id),
});
export const pageOrigin = z.object({
  notebookId: id,
  pageId: z.string(),
  slotIndex: index,
  previousPageId: z.string().nullable(),
  nextPageId: z.string().nullable(),
}) satisfies z.ZodType<PageOrigin>;
const documentSchema = entry.extend({
  kind: z.enum(['pdf', 'notebook']),
  folderId: z.nullable(id),
  fileId: z.nullable(id),
  modifiedAt: time,
  lastOpenedAt: time.nullable(),
  readingPosition: z
    .object({ pageIndex: index, xFraction: z.number(), yFraction: z.number(), zoom: z.number() })
    .nullable()
    .catch(null),
  pageCount: index.max(MAX_PAGE_COUNT),
  encrypted: z.boolean(),
  isFavourite: z.boolean().default(false),
  revision: index,
  repairCount: index.optional(),
  pageOrigin: pageOrigin.nullish(),
  /** Gives the ID of each page that the pages file does not list. */
  pageIdPrefix: z.nullish(id),
  hasPagesFile: z.boolean(),
});
export const clipSchema = z.object({
  id,
  documentId: id,
  fileId: id,
  durationMs: time.nullable(),
  startedAt: time,
  // Formats 1 to 3 have none of the following. An invalid value must not cost the audio.
  name: z.string().nullable().catch(null),
  flags: z.readonly(z.array(z.object({ id, offsetMs: index }))).catch([]),
  pageVisits: z.readonly(z.array(z.object({ pageId: z.string(), offsetMs: index }))).catch([]),
  resumePoint: z.object({ offsetMs: index, playedAt: time }).nullable().catch(null),
});
const headerSchema = z.object({ format: z.literal(ARCHIVE_FORMAT), version: z.int().positive() });
const manifestSchema = headerSchema.extend({
  createdAt: time,
  folders: z.array(entry.extend({ parentId: z.nullable(id) })),
  documents: z.array(documentSchema),
  clips: z.array(clipSchema),
  files: z.array(z.object({ id, path: z.string().regex(/^files\/[\w-]{1,64}\.[a-z\d]{1,8}$/) })),
  signatures: z.array(z.object({ ...inkDrawingSchema.shape, id, createdAt: time })),
  settings: z.record(z.string(), z.unknown()),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ArchivedDocument = z.infer<typeof documentSchema>;
export type ArchivedPage = z.infer<typeof pageSchema>;

export function assertValidArchive(isValid: unknown, problem: string): asserts isValid {
  if (!isValid) throw new StorageError('BACKUP_INVALID', problem);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new StorageError('BACKUP_INVALID', `text is not JSON: ${String(error)}`);
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new StorageError('BACKUP_INVALID', z.prettifyError(result.error));
  return result.data;
}

/** Throws unless the entries form a tree in which each folder precedes its children. */
function assertValidTree({ folders, documents }: Manifest): void {
  const foldersById = new Map<string | null, { trashRootId: string | null }>();
  foldersById.set(null, { trashRootId: null });
  const seenIds = new Set<string>();
  for (const child of [...folders, ...documents]) {
    const parent = foldersById.get('kind' in child ? child.folderId : child.parentId);
    assertValidArchive(parent, `entry ${child.id} does not follow its folder`);
    assertValidArchive(!seenIds.has(child.id), `entry ${child.id} occurs twice`);
    assertValidArchive(
      [child.id, parent.trashRootId].includes(child.trashRootId) &&
        (child.trashRootId === null) === (child.deletedAt === null),
      `entry ${child.id} has an inconsistent trashRootId ${child.trashRootId}`,
    );
    seenIds.add(child.id);
    if (!('kind' in child)) foldersById.set(child.id, child);
  }
}

export function parseManifest(text: string): Manifest {
  const value = parseJson(text);
  const { version } = parseValue(headerSchema, value);
  if (version > ARCHIVE_VERSION) {
    throw new StorageError('BACKUP_TOO_NEW', `version ${version} exceeds ${ARCHIVE_VERSION}`);
  }
  const manifest = parseValue(manifestSchema, value);
  assertValidTree(manifest);
  for (const document of manifest.documents) {
    assertValidArchive(
      document.kind === 'pdf' ? document.fileId : !document.fileId && document.pageCount > 0,
      `${document.kind} ${document.id} has fileId ${document.fileId}, pageCount ${document.pageCount}`,
    );
  }
  return manifest;
}

export function parsePage(line: string): ArchivedPage {
  return parseValue(pageSchema, parseJson(line));
}
