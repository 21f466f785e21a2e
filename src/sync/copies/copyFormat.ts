/** An editable copy is a zip of a manifest, segments and files: see docs/developer/sync.md. */
import { z } from 'zod';
import type { TaskOptions } from '../../domain/task';
import type { ZipCodec } from '../../domain/zip';
import { entityIdSchema } from '../../domain/items/ItemDefinition';

export const COPY_FORMAT = 'pdf-note-taking-editable-copy';
export const COPY_MANIFEST_NAME = 'editable-copy.json';

/** Version 2 can have encrypted entries. Raise it with `SEGMENT_FORMAT` too. */
export const COPY_VERSION = 2;

export interface CopyOptions extends TaskOptions {
  readonly zipCodec: ZipCodec;
}

export const copyHeaderSchema = z.object({ format: z.literal(COPY_FORMAT), version: z.int() });
export const copyManifestSchema = copyHeaderSchema.extend({
  /** The first is the document, and the others are the notebooks that it links to. */
  documents: z
    .array(z.object({ id: entityIdSchema, segmentCount: z.int().min(1).max(100_000) }))
    .min(1),
});

export type CopyManifest = z.infer<typeof copyManifestSchema>;

export function getSegmentEntryName(documentId: string, segmentIndex: number): string {
  return `segments/${documentId}.${segmentIndex}.json`;
}

export function getFileEntryName(fileRef: string): string {
  return `files/${fileRef}`;
}
