import type { Size } from '../../../domain/geometry/geometry';
import type { AssetReader } from '../../rpc/assets';
import type { ScanMethods, ScannedPage, ScanRequest, SheetDetection } from '../../rpc/scanMethods';
import type { FileCallbacks } from '../../rpc/writingMethods';
import type { WorkerEnvironment } from '../pdfium/WorkerEnvironment';
import { decodePhoto, type PhotoCodec } from './decodePhoto';
import { detectSheet } from './detectSheet';
import { encodePage, encodePreview, RESOLUTIONS_DPI } from './encodePage';
import { MatScope, type Mat, type OpenCv } from './openCv';
import { rectifySheet } from './rectifySheet';
import { whitenPaper } from './whitenPaper';

interface ScanEnvironment extends Pick<WorkerEnvironment, 'openSource'> {
  loadOpenCv(): Promise<OpenCv>;
  readonly codec: PhotoCodec;
  readonly readAsset: Promise<AssetReader>;
}

export class ScanService implements ScanMethods {
  /** Consecutive calls usually name the same photo. It is RGB. */
  private cachedPhoto: { readonly path: string; readonly mat: Mat } | null = null;

  constructor(private readonly environment: ScanEnvironment) {}

  async warmUp(): Promise<void> {
    await this.environment.loadOpenCv();
  }

  detectSheet(path: string, callbacks: FileCallbacks): Promise<SheetDetection> {
    return this.runWithPhoto(path, callbacks, async (scope, photo) => detectSheet(scope, photo));
  }

  previewPhoto(path: string, callbacks: FileCallbacks): Promise<Size & { base64: string }> {
    return this.runWithPhoto(path, callbacks, async (scope, photo) => ({
      width: photo.cols,
      height: photo.rows,
      base64: await encodePreview(scope, photo, this.environment.codec),
    }));
  }

  scanPage({ path, corners, filter }: ScanRequest, callbacks: FileCallbacks): Promise<ScannedPage> {
    return this.runWithPhoto(path, callbacks, (scope, photo) => {
      const { image, sizePt } = rectifySheet(scope, photo, corners, RESOLUTIONS_DPI[filter]);
      const page = filter === 'photo' ? image : whitenPaper(scope, image, filter === 'color');
      return encodePage(scope, { image: page, sizePt, filter }, this.environment.codec);
    });
  }

  private async runWithPhoto<Result>(
    path: string,
    callbacks: FileCallbacks,
    processPhoto: (scope: MatScope, photo: Mat) => Promise<Result>,
  ): Promise<Result> {
    const scope = new MatScope(await this.environment.loadOpenCv());
    try {
      return await processPhoto(scope, await this.loadPhoto(scope, path, callbacks));
    } finally {
      scope.deleteMats();
    }
  }

  private async loadPhoto(scope: MatScope, path: string, callbacks: FileCallbacks): Promise<Mat> {
    if (this.cachedPhoto?.path === path) return this.cachedPhoto.mat;
    this.cachedPhoto?.mat.delete();
    this.cachedPhoto = null;
    const { cv } = scope;
    const { openSource, codec, readAsset } = this.environment;
    const source = openSource(await callbacks.locateFile(path));
    const bitmap = await decodePhoto(source.readRange(0, source.sizeBytes), codec, await readAsset);
    const rgba = scope.addMat(new cv.Mat(bitmap.height, bitmap.width, cv.CV_8UC4));
    rgba.data.set(bitmap.pixels);
    const mat = new cv.Mat();
    cv.cvtColor(rgba, mat, cv.COLOR_RGBA2RGB);
    scope.deleteMats();
    this.cachedPhoto = { path, mat };
    return mat;
  }
}
