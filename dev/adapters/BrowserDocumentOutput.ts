import type { DocumentOutput, OutgoingFile } from '../../src/platform/DocumentOutput';
import type { OpfsFileSystem } from './OpfsFileSystem';
import { showPrintPreview } from './showPrintPreview';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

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

  async canSendEmail(): Promise<boolean> {
    return true;
  }

  emailFile(file: OutgoingFile): Promise<void> {
    return this.shareFile(file);
  }

  /** Copies the bytes, because the app may delete `path` before the browser has read it. */
  private async readSnapshot({ path, mimeType }: OutgoingFile): Promise<File> {
    const file = await this.fileSystem.getFile(path);
    return new File([await new Response(file.stream()).blob()], file.name, { type: mimeType });
  }
}
