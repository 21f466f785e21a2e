import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import PQueue from 'p-queue';
import { MAX_SCAN_PAGE_COUNT } from '../../domain/limits';
import { PHOTO_CORNERS, type Corners, type ScanFilter } from '../../domain/scan/scanSettings';
import { throwIfAborted, type TaskOptions } from '../../domain/task';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { ScannedPage, SheetDetection } from '../../engine/rpc/scanMethods';
import { hasPdfErrorCode, PdfError } from '../../engine/rpc/types';
import type { ImagePage, PageImageFormat } from '../../engine/rpc/writeJob';
import type { ExternalFile } from '../../platform/DocumentInput';
import type { FileSystem } from '../../platform/FileSystem';
import { ScanFiles, type DraftPage } from './ScanFiles';

interface ScanServices {
  readonly fileSystem: FileSystem;
  readonly pdfEngine: Pick<PdfEngine, 'callService' | 'serveFiles'>;
}

export interface PageImage extends PageImageFormat {
  readonly path: string;
  readonly previewPath: string;
  readonly previewUrl: string;
  /** The settings that produced it. */
  readonly corners: Corners;
  readonly filter: ScanFilter;
}

/** The pages of the unsaved scan. Each is processed in the background as soon as it changes. */
export class ScanDraft {
  /** The files that could not become pages. */
  rejections: readonly { readonly fileName: string; readonly error: unknown }[] = [];
  /** By photo path. An outdated image stays until its replacement is ready. */
  readonly images = observable.map<string, PageImage>({}, { deep: false });
  /** By photo path. */
  readonly errors = observable.map<string, unknown>({}, { deep: false });
  private readonly processingQueue = new PQueue({ concurrency: 1 });
  private readonly manifestQueue = new PQueue({ concurrency: 1 });
  private latestImageWrite: Promise<void> | undefined;
  private isClosed = false;

  private constructor(
    private readonly services: ScanServices,
    private readonly files: ScanFiles,
    public pages: readonly DraftPage[],
  ) {
    makeObservable<this, 'setPages' | 'addRejection'>(this, {
      pages: observableRef,
      rejections: observableRef,
      setPages: action,
      addRejection: action,
      clearRejections: action,
      processPage: action,
    });
  }

  /** Resumes the scan that was neither saved nor discarded, if there is one. */
  static async open(services: ScanServices): Promise<ScanDraft> {
    const files = new ScanFiles(services.fileSystem);
    const draft = new ScanDraft(services, files, await files.readPages());
    for (const { photoPath } of draft.pages) draft.processPage(photoPath);
    // The first page's call reports a failure.
    void Promise.allSettled([services.pdfEngine.callService('scan', 'warmUp', null)]);
    return draft;
  }

  getPage(photoPath: string | null): DraftPage | undefined {
    return this.pages.find((page) => page.photoPath === photoPath);
  }

  /** Undefined until the image for the current settings of `page` is ready. */
  getCurrentImage({ photoPath, corners, filter }: DraftPage): PageImage | undefined {
    const image = this.images.get(photoPath);
    return image?.corners === corners && image.filter === filter ? image : undefined;
  }

  /** Appends a page or replaces one, and releases `photo`. */
  async addCameraPhoto(photo: ExternalFile, replacedPath: string | null = null): Promise<void> {
    const page = await this.createPage(photo, null, this.getPage(replacedPath));
    const index = this.pages.findIndex(({ photoPath }) => photoPath === replacedPath);
    const pages = [...this.pages];
    pages.splice(index === -1 ? pages.length : index, 0, page);
    this.setPages(pages);
    this.processPage(page.photoPath);
    if (replacedPath !== null) await this.removePage(replacedPath);
  }

  /** Appends a page for each file and releases it. A file that fails joins `rejections`. */
  async addFiles(files: readonly ExternalFile[], options: TaskOptions = {}): Promise<void> {
    for (const [index, file] of files.entries()) {
      try {
        if (options.signal?.aborted) {
          await file.release();
          continue;
        }
        const page = await this.createPage(file, file.name);
        this.setPages([...this.pages, page]);
        this.processPage(page.photoPath);
      } catch (error) {
        this.addRejection(file.name, error);
      }
      options.onProgress?.((index + 1) / files.length);
    }
  }

  updatePage(
    photoPath: string,
    changes: Partial<Pick<DraftPage, 'corners' | 'filter' | 'rotation'>>,
  ): void {
    this.applyChanges(photoPath, changes);
    this.processPage(photoPath, 1);
  }

  movePage(index: number, targetIndex: number): void {
    const pages = [...this.pages];
    pages.splice(targetIndex, 0, ...pages.splice(index, 1));
    this.setPages(pages);
  }

  async removePage(photoPath: string): Promise<void> {
    this.setPages(this.pages.filter((page) => page.photoPath !== photoPath));
    await this.services.fileSystem.deletePath(photoPath);
    await this.replaceImage(photoPath, null);
  }

  clearRejections(): void {
    this.rejections = [];
  }

  /** Queues whatever work the page still needs, and clears its error. */
  processPage(photoPath: string, priority = 0): void {
    this.errors.delete(photoPath);
    const recordError = action((error: unknown) => this.errors.set(photoPath, error));
    void this.processingQueue.add(() => this.updateImage(photoPath).catch(recordError), {
      priority,
    });
  }

  detectSheet(photoPath: string): Promise<SheetDetection> {
    const { pdfEngine } = this.services;
    return pdfEngine.serveFiles((callbacks) =>
      pdfEngine.callService('scan', 'detectSheet', photoPath, { callbacks }),
    );
  }

  /** Waits for every page. Resolves to null if one fails, or a file is rejected meanwhile. */
  async finishPages({ signal, onProgress }: TaskOptions = {}): Promise<ImagePage[] | null> {
    const { pages } = this;
    const imagePages: ImagePage[] = [];
    for (const { photoPath } of pages) {
      await this.processingQueue
        .add(() => this.updateImage(photoPath), { signal, priority: 1 })
        .catch(action((error: unknown) => signal?.aborted || this.errors.set(photoPath, error)));
      throwIfAborted(signal);
      const page = this.getPage(photoPath);
      const image = page && this.getCurrentImage(page);
      if (!image) return null;
      const { path, encoding, sizePx, sizePt } = image;
      imagePages.push({ path, encoding, sizePx, sizePt, rotation: page.rotation });
      onProgress?.(imagePages.length / pages.length);
    }
    return imagePages;
  }

  /** Stops all work. The pages stay for the next `open`. */
  close(): void {
    this.isClosed = true;
    this.processingQueue.clear();
  }

  async discard(): Promise<void> {
    this.close();
    await Promise.allSettled([this.manifestQueue.onIdle(), this.latestImageWrite]);
    await this.files.deleteAllFiles();
  }

  private async createPage(
    source: ExternalFile,
    fileName: string | null,
    replacedPage?: DraftPage,
  ): Promise<DraftPage> {
    try {
      if (!replacedPage && this.pages.length >= MAX_SCAN_PAGE_COUNT)
        throw new PdfError('SCAN_TOO_LONG', `the scan has ${this.pages.length} pages`);
      // A new page looks like the previous sheet.
      const template = replacedPage ?? this.pages.filter(({ filter }) => filter !== 'photo').at(-1);
      const photoPath = await this.files.copyPhoto(source);
      return {
        photoPath,
        fileName,
        corners: null,
        filter: template?.filter ?? 'color',
        rotation: 0,
      };
    } finally {
      await source.release();
    }
  }

  private setPages(pages: readonly DraftPage[]): void {
    this.pages = pages;
    if (this.isClosed || this.manifestQueue.size > 0) return;
    // Without its manifest, a resumed scan has the default settings but every photo.
    this.manifestQueue.add(() => this.files.writePages(this.pages)).catch(console.warn);
  }

  private applyChanges(photoPath: string, changes: Partial<DraftPage>): void {
    this.setPages(
      this.pages.map((page) => (page.photoPath === photoPath ? { ...page, ...changes } : page)),
    );
  }

  private addRejection(fileName: string, error: unknown): void {
    this.rejections = [...this.rejections, { fileName, error }];
  }

  private async findCorners({ photoPath, fileName }: DraftPage): Promise<void> {
    try {
      const { corners, isPaper } = await this.detectSheet(photoPath);
      // A chosen picture that is not of a document stays as it is.
      const isPicture = fileName !== null && !isPaper;
      this.applyChanges(
        photoPath,
        isPicture
          ? { corners: PHOTO_CORNERS, filter: 'photo' }
          : { corners: corners ?? PHOTO_CORNERS },
      );
    } catch (error) {
      const isBadFile = hasPdfErrorCode(error, 'IMAGE_UNREADABLE', 'IMAGE_TOO_LARGE', 'EMPTY_FILE');
      if (fileName === null || !isBadFile) throw error;
      this.addRejection(fileName, error);
      await this.removePage(photoPath);
    }
  }

  private async updateImage(photoPath: string): Promise<void> {
    const { pdfEngine } = this.services;
    const addedPage = this.getPage(photoPath);
    if (addedPage?.corners === null) await this.findCorners(addedPage);
    const page = this.getPage(photoPath);
    if (!page?.corners || this.getCurrentImage(page)) return;
    const { corners, filter } = page;
    const request = { path: photoPath, corners, filter };
    const scannedPage = await pdfEngine.serveFiles((callbacks) =>
      pdfEngine.callService('scan', 'scanPage', request, { callbacks }),
    );
    if (this.isClosed || !this.getPage(photoPath)) return;
    this.latestImageWrite = this.writeImage(photoPath, { ...scannedPage, corners, filter });
    await this.latestImageWrite;
  }

  private async writeImage(
    photoPath: string,
    { base64, previewBase64, ...properties }: ScannedPage & Pick<PageImage, 'corners' | 'filter'>,
  ): Promise<void> {
    const [path, previewPath] = await Promise.all([
      this.files.writeImage(base64, 'bin'),
      this.files.writeImage(previewBase64, 'jpg'),
    ]);
    const previewUrl = await this.services.fileSystem.getFileUrl(previewPath);
    await this.replaceImage(photoPath, { ...properties, path, previewPath, previewUrl });
  }

  private async replaceImage(photoPath: string, image: PageImage | null): Promise<void> {
    const previousImage = this.images.get(photoPath);
    runInAction(() => {
      this.errors.delete(photoPath);
      if (image) this.images.set(photoPath, image);
      else this.images.delete(photoPath);
    });
    for (const path of previousImage ? [previousImage.path, previousImage.previewPath] : [])
      await this.services.fileSystem.deletePath(path);
  }
}
