import type { FileSystem } from '../../platform/FileSystem';
import type { PdfSource } from '../rpc/types';
import { ENGINE_CACHE_DIRECTORY } from './FileLocator';
import { writeFile } from './splitFile';

const MARKER_DIRECTORY = `${ENGINE_CACHE_DIRECTORY}/oversized-pages`;

/**
 * Remembers, also across launches, which pages have failed with `STREAM_TOO_LARGE`. Files are
 * immutable, so each is one marker file, named `<path of the PDF>.<pageIndex>`.
 */
export class OversizedPages {
  private readonly indexesByPath = new Map<string, number[]>();
  private loadPromise: Promise<void> | undefined;

  constructor(private readonly fileSystem: FileSystem) {}

  loadMarkers(): Promise<void> {
    // Without its marker, a page only fails once more.
    return (this.loadPromise ??= this.readMarkers().catch(() => undefined));
  }

  listPageIndexes(path: string): readonly number[] {
    return this.indexesByPath.get(path) ?? [];
  }

  async addPage({ path, password }: PdfSource, pageIndex: number): Promise<void> {
    if (this.listPageIndexes(path).includes(pageIndex)) return;
    this.addIndex(path, pageIndex);
    // Nothing derived from an encrypted file's content is stored.
    if (password !== null) return;
    const markerPath = `${MARKER_DIRECTORY}/${path}.${pageIndex}`;
    await Promise.allSettled([writeFile(this.fileSystem, markerPath, new Uint8Array(1))]);
  }

  private addIndex(path: string, pageIndex: number): void {
    this.indexesByPath.set(path, [...this.listPageIndexes(path), pageIndex]);
  }

  private async readMarkers(): Promise<void> {
    const { fileSystem } = this;
    for (const markerPath of await fileSystem.listFiles(MARKER_DIRECTORY)) {
      const dotIndex = markerPath.lastIndexOf('.');
      const path = markerPath.slice(MARKER_DIRECTORY.length + 1, dotIndex);
      if ((await fileSystem.getFileSize(path)) === null) await fileSystem.deletePath(markerPath);
      else this.addIndex(path, Number(markerPath.slice(dotIndex + 1)));
    }
  }
}
