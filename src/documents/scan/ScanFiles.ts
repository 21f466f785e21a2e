import { z } from 'zod';
import { createId } from '../../domain/id';
import { MAX_IMAGE_SIZE_BYTES } from '../../domain/limits';
import { SCAN_FILTERS } from '../../domain/scan/scanSettings';
import { PdfError } from '../../engine/rpc/types';
import type { ExternalFile } from '../../platform/DocumentInput';
import type { FileSystem } from '../../platform/FileSystem';
import { readText, streamFile, streamText, writeFile } from '../../storage/fileContent';

const DIRECTORY = 'scan';
const MANIFEST_PATH = `${DIRECTORY}/pages.json`;
const PHOTO_DIRECTORY = `${DIRECTORY}/photos`;
const IMAGE_DIRECTORY = `${DIRECTORY}/images`;

const pointSchema = z.object({ x: z.number(), y: z.number() });
const pageSchema = z
  .object({
    /** Identifies the page. */
    photoPath: z.string(),
    /** The name of a file that the user chose. Null for a photo of the app's camera. */
    fileName: z.string().nullable(),
    /** Null until the sheet has been detected. */
    corners: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]).readonly().nullable(),
    filter: z.enum(SCAN_FILTERS),
    rotation: z.literal([0, 90, 180, 270]),
  })
  .readonly();

export type DraftPage = z.infer<typeof pageSchema>;

function assertImageSize(sizeBytes: number | null): void {
  if (sizeBytes === null || sizeBytes <= MAX_IMAGE_SIZE_BYTES) return;
  throw new PdfError('IMAGE_TOO_LARGE', `sizeBytes ${sizeBytes} exceeds ${MAX_IMAGE_SIZE_BYTES}`);
}

/** The files of the unsaved scan. They outlive the process, which a phone can end at any time. */
export class ScanFiles {
  constructor(private readonly fileSystem: FileSystem) {}

  /** A photo that the manifest lacks comes last, so a damaged manifest loses only settings. */
  async readPages(): Promise<DraftPage[]> {
    const { fileSystem } = this;
    await fileSystem.deletePath(IMAGE_DIRECTORY);
    const photoPaths = new Set((await fileSystem.listFiles(PHOTO_DIRECTORY)).sort());
    if (photoPaths.size === 0) return [];
    const listedPages = await readText(streamFile(fileSystem, MANIFEST_PATH))
      .then((text) => z.array(pageSchema).parse(JSON.parse(text)))
      .catch(() => []);
    const pages = listedPages.filter(({ photoPath }) => photoPaths.delete(photoPath));
    for (const photoPath of photoPaths)
      pages.push({ photoPath, fileName: null, corners: null, filter: 'color', rotation: 0 });
    return pages;
  }

  writePages(pages: readonly DraftPage[]): Promise<void> {
    return writeFile(this.fileSystem, MANIFEST_PATH, streamText(JSON.stringify(pages)));
  }

  /** Returns the path of a copy of `source`. Paths sort by time. */
  async copyPhoto(source: ExternalFile): Promise<string> {
    const { fileSystem } = this;
    assertImageSize(source.sizeBytes);
    const path = `${PHOTO_DIRECTORY}/${Date.now()}-${createId()}`;
    try {
      await fileSystem.importFile(source.uri, path);
      assertImageSize(await fileSystem.getFileSize(path));
      await fileSystem.syncFile(path);
      return path;
    } catch (error) {
      await fileSystem.deletePath(path);
      throw error;
    }
  }

  /** Returns the path of a new file, which lasts until the next `readPages`. */
  async writeImage(base64: string, extension: string): Promise<string> {
    const path = `${IMAGE_DIRECTORY}/${createId()}.${extension}`;
    const writer = await this.fileSystem.openWriter(path);
    await writer.appendBase64(base64).finally(() => writer.close());
    return path;
  }

  deleteAllFiles(): Promise<void> {
    return this.fileSystem.deletePath(DIRECTORY);
  }
}
