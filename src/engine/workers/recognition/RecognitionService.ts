import type { AssetReader } from '../../rpc/assets';
import type {
  RecognisedPage,
  RecognitionMethods,
  RecognitionRequest,
} from '../../rpc/recognitionMethods';
import type { FileCallbacks } from '../../rpc/writingMethods';
import type { WorkerEnvironment } from '../pdfium/WorkerEnvironment';
import { PageLoader } from '../reader/PageLoader';
import { recogniseScan } from './recogniseScan';
import { renderScan, type Scan } from './renderScan';
import { Tesseract } from './Tesseract';

/** Renders with a PDFium of its own, so that no tile waits for a scan's image to be decoded. */
export class RecognitionService implements RecognitionMethods {
  private tesseract: Promise<Tesseract> | undefined;

  constructor(
    private readonly environment: Promise<WorkerEnvironment>,
    private readonly readAsset: Promise<AssetReader>,
  ) {}

  async recognisePage(
    request: RecognitionRequest,
    callbacks: FileCallbacks,
  ): Promise<RecognisedPage> {
    const scan = await this.renderPage(request, callbacks);
    this.tesseract ??= Tesseract.create(await this.readAsset);
    return recogniseScan(await this.tesseract, scan, request.defaultLanguage);
  }

  /** Opening takes little time beside recognition, and closing frees the file and its password. */
  private async renderPage(
    { source, pageIndex }: RecognitionRequest,
    callbacks: FileCallbacks,
  ): Promise<Scan> {
    const { pdfium, openSource } = await this.environment;
    const location = await callbacks.locateFile(source.path);
    const loader = new PageLoader(pdfium, openSource(location), source.password);
    try {
      return loader.visitPage(pageIndex, renderScan);
    } finally {
      loader.close();
    }
  }
}
