/** The form of a library outside its database, shared by backups and snapshots: see docs/backup.md. */
import { z } from 'zod';
import { MAX_PAGE_COUNT, MAX_PAGE_SIDE_PT } from '../../domain/limits';
import type { Annotation, PageItem, Stroke } from '../../domain/items/pageItems';
import type { PageOrigin } from '../operations/trashedPages';
import { FALLBACK_STROKE_STYLE } from '../rows/packedStrokes';
import { StorageError } from '../StorageError';

export const ARCHIVE_FORMAT = 'pdf-note-taking-library';
export const ARCHIVE_VERSION = 3;
/** Cloud accounts and transfers belong to one device. */
export const DEVICE_SETTING_PREFIX = 'cloud.';

const id = z.string().regex(/^[\w-]{1,64}$/);
const index = z.int().nonnegative();
const time = z.number();
const color = z.string().regex(/^#[\da-f]{6}$/i);
const rotation = z.literal([0, 90, 180, 270]);
const size = z.object({ width: z.number(), height: z.number() });
const rect = size.extend({ x: z.number(), y: z.number(), rotation });
const encodedPoints = z
  .string()
  .regex(/^[\dA-F]*$/)
  .refine((digits) => digits.length % 2 === 0);
const inkStyle = z.object({ tool: z.enum(['pen', 'marker']), color, widthPt: z.number() });
const drawing = z.object({ strokes: z.array(inkStyle.extend({ encodedPoints })), size });

// Items are loose objects, so an optional field that is added to an item survives a restore.
const itemBase = z.looseObject({ id: z.string(), zIndex: z.number(), createdAt: time });
const annotationBase = itemBase.extend({
  kind: z.literal('annotation'),
  color,
  rects: z.array(rect),
  noteText: z.string().nullable(),
  updatedAt: time,
});

const textMarkup = annotationBase.extend({ quotedText: z.string().nullable() });

/** A new kind of item or type of annotation does not compile until it has a schema. */
type ItemSchemas = Record<
  Annotation['type'] | Exclude<PageItem, Stroke | Annotation>['kind'],
  z.ZodType
>;

const itemSchemas = {
  highlight: textMarkup.extend({ type: z.literal('highlight') }),
  underline: textMarkup.extend({ type: z.literal('underline') }),
  squiggly: textMarkup.extend({ type: z.literal('squiggly') }),
  strikeout: textMarkup.extend({ type: z.literal('strikeout') }),
  sticky: annotationBase.extend({ type: z.literal('sticky') }),
  ink: annotationBase.extend({ type: z.literal('ink') }),
  signature: annotationBase.extend({ type: z.literal('signature'), drawing }),
  handwrittenInsert: annotationBase.extend({
    type: z.literal('handwrittenInsert'),
    linkedNotebookId: id,
    hasCreatedNotebook: z.boolean(),
  }),
  textBox: itemBase.extend({
    kind: z.literal('textBox'),
    rect,
    text: z.string(),
    fontSizePt: z.number(),
    shrinkFactor: z.number().positive().optional(),
    color,
  }),
  image: itemBase.extend({ kind: z.literal('image'), rect, fileId: id }),
  formValue: itemBase.extend({ kind: z.literal('formValue'), rect, value: z.string() }),
} satisfies ItemSchemas;

const pageSidePt = z.number().positive().max(MAX_PAGE_SIDE_PT);
const strokeStyle = inkStyle.extend({
  audioClipId: z.string().nullable(),
  annotationId: z.string().nullable(),
});
const marginPt = z.number().nonnegative().max(MAX_PAGE_SIDE_PT);
const pageSpace = z.object({
  marginsPt: z.object({ left: marginPt, top: marginPt, right: marginPt, bottom: marginPt }),
  gaps: z.array(z.object({ axis: z.enum(['x', 'y']), offsetPt: z.number(), sizePt: marginPt })),
});
const pageSchema = z.object({
  // Formats 1 and 2 have no `id`, `pdfPageIndex` or `space`. A page without a valid ID gets a new one.
  id: id.optional().catch(undefined),
  pageIndex: index,
  pdfPageIndex: index.nullish(),
  space: pageSpace.nullish(),
  geometry: z.object({ widthPt: pageSidePt, heightPt: pageSidePt, rotation }).nullable(),
  paperStyle: z.enum(['blank', 'lined', 'grid']).nullable(),
  bookmarkLabel: z.string().nullable(),
  styles: z.array(z.tuple([index, time, strokeStyle.catch(FALLBACK_STROKE_STYLE)])),
  strokes: z.array(z.tuple([z.string(), index, z.number(), time, time.nullable(), encodedPoints])),
  // An invalid item becomes null, because one bad item must not make a whole backup useless.
  items: z.array(z.union(Object.values(itemSchemas)).nullable().catch(null)),
});

const entry = z.object({
  id,
  name: z.string(),
  createdAt: time,
  deletedAt: time.nullable(),
  trashRootId: id.nullable(),
  originalId: id.nullish(),
});
const pageOrigin = z.object({
  notebookId: id,
  pageId: z.string(),
  slotIndex: index,
  previousPageId: z.string().nullable(),
  nextPageId: z.string().nullable(),
}) satisfies z.ZodType<PageOrigin>;
const documentSchema = entry.extend({
  kind: z.enum(['pdf', 'notebook']),
  folderId: id.nullable(),
  fileId: id.nullable(),
  modifiedAt: time,
  lastOpenedAt: time.nullable(),
  readingPosition: z
    .object({ pageIndex: index, xFraction: z.number(), yFraction: z.number(), zoom: z.number() })
    .nullable()
    .catch(null),
  pageCount: index.max(MAX_PAGE_COUNT),
  encrypted: z.boolean(),
  revision: index,
  repairCount: index.optional(),
  pageOrigin: pageOrigin.nullish(),
  /** Gives the ID of each page that the pages file does not list. */
  pageIdPrefix: id.nullish(),
  hasPagesFile: z.boolean(),
});
const headerSchema = z.object({ format: z.literal(ARCHIVE_FORMAT), version: z.int().positive() });
const manifestSchema = headerSchema.extend({
  createdAt: time,
  folders: z.array(entry.extend({ parentId: id.nullable() })),
  documents: z.array(documentSchema),
  clips: z.array(
    z.object({ id, documentId: id, fileId: id, durationMs: time.nullable(), startedAt: time }),
  ),
  files: z.array(z.object({ id, path: z.string().regex(/^files\/[\w-]{1,64}\.[a-z\d]{1,8}$/) })),
  signatures: z.array(drawing.extend({ id, createdAt: time })),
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
