import type { DocumentOutput, OutgoingFile } from '../../src/platform/DocumentOutput';
import type { OpfsFileSystem } from './OpfsFileSystem';
import { showPrintPreview } from './showPrintPreview';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;
/** Chromium drops the downloads of a page beyond ten a second. */
const DOWNLOAD_INTERVAL_MS = 120;

/** Shares and emails by downloading the bytes that a phone would send. */
export class BrowserDocumentOutput implements DocumentOutput {
  constructor(private readonly fileSystem: OpfsFileSystem) {}

  async printFile(file: OutgoingFile): Promise<void> {
    showPrintPreview(await this.readSnapshot(file));
  }

  async shareFile(file: OutgoingFile): Promise<void> {
    const snapshot = await this.readSnapshot(file);
    const href = URL.createObjectURL(snapshot);
    Object.assign(document.createElement('a'), { href, download: snapshot.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
  }

  async shareFiles(files: readonly OutgoingFile[]): Promise<void> {
    for (const [index, file] of files.entries()) {
      if (index > 0) await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
      await this.shareFile(file);
    }
  }

  async canSendEmail(): Promise<boolean> {
    return true;
  }

  emailFiles(files: readonly OutgoingFile[]): Promise<void> {
    return this.shareFiles(files);
  }

  /** Copies the bytes, because the app may delete `path` before the browser has read it. */
  private async readSnapshot({ path, mimeType }: OutgoingFile): Promise<File> {
    const file = await this.fileSystem.getFile(path);
    return new File([await new Response(file.stream()).blob()], file.name, { type: mimeType });
  }
}
