// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Tests compile this file too.
/// <reference path="./tesseractCore.d.ts" />
import { gunzipSync } from 'fflate';
import createRelaxedSimdModule from 'tesseract.js-core/tesseract-core-relaxedsimd-lstm.js';
import createSimdModule, {
  type Corners,
  type ResultIterator,
  type TessBaseApi,
  type TesseractModule,
} from 'tesseract.js-core/tesseract-core-simd-lstm.js';
import { concatenateBytes } from '../../../domain/concatenateBytes';
import type { Rect } from '../../../domain/geometry/geometry';
import type { RecognitionLanguage } from '../../../domain/text/recognisedText';
import type { AssetReader } from '../../rpc/assets';
import { instantiateEmscripten } from '../instantiateEmscripten';
import type { GreyImage } from './greyImage';

const LSTM_ENGINE_MODE = 1;
const SEGMENTATION_MODES = { page: '3', block: '6', sparse: '11' };
const LINE_LEVEL = 2;
const WORD_LEVEL = 3;

export interface TesseractWord {
  readonly text: string;
  /** In [0, 100]. */
  readonly confidence: number;
  readonly box: Rect;
}

/** In pixels. */
export interface TesseractLine {
  readonly words: readonly TesseractWord[];
  readonly baseline: Corners;
  /** From the ascenders to the descenders. */
  readonly height: number;
}

/** `GetJSONText` also describes each character, which takes a tenth of a page's time. */
function readLines(iterator: ResultIterator): TesseractLine[] {
  const lines: TesseractLine[] = [];
  let words: TesseractWord[] = [];
  do {
    if (iterator.Empty(WORD_LEVEL)) continue;
    if (iterator.IsAtBeginningOf(LINE_LEVEL)) {
      words = [];
      const height = iterator.getRowAttributes().row_height;
      lines.push({ words, baseline: iterator.getBaseline(LINE_LEVEL), height });
    }
    const text = iterator.GetUTF8Text(WORD_LEVEL).replace(/\s/g, '');
    const { x0, y0, x1, y1 } = iterator.getBoundingBox(WORD_LEVEL);
    const box = { x: x0, y: y0, width: x1 - x0, height: y1 - y0 };
    if (text) words.push({ text, confidence: iterator.Confidence(WORD_LEVEL), box });
  } while (iterator.Next(WORD_LEVEL));
  return lines;
}

/** One WebAssembly instance of Tesseract, with the model of one language at a time. */
export class Tesseract {
  private readonly api: TessBaseApi;
  private language: RecognitionLanguage | null = null;

  private constructor(
    private readonly module: TesseractModule,
    private readonly readAsset: AssetReader,
  ) {
    this.api = new module.TessBaseAPI();
  }

  /** Prefers the faster build with relaxed SIMD, which WebKit cannot compile. */
  static async create(readAsset: AssetReader): Promise<Tesseract> {
    const relaxedBytes = readAsset('tesseractRelaxedSimd');
    const [createModule, bytes] = WebAssembly.validate(relaxedBytes)
      ? [createRelaxedSimdModule, relaxedBytes]
      : [createSimdModule, readAsset('tesseractSimd')];
    const module = await instantiateEmscripten(
      // Tesseract logs ordinary findings, such as an empty page, as errors.
      (options) => createModule({ ...options, printErr: () => undefined }),
      bytes,
    );
    return new Tesseract(module, readAsset);
  }

  /** Returns the lines of an upright image in reading order. */
  recogniseImage(
    { width, height, pixels }: GreyImage,
    language: RecognitionLanguage,
    segmentation: keyof typeof SEGMENTATION_MODES,
  ): TesseractLine[] {
    const { api, module } = this;
    this.loadLanguage(language);
    api.SetVariable('tessedit_pageseg_mode', SEGMENTATION_MODES[segmentation]);
    const pgmHeader = new TextEncoder().encode(`P5 ${width} ${height} 255\n`);
    module.FS.writeFile('/input', concatenateBytes([pgmHeader, pixels]));
    if (api.SetImageFile(1, 0) !== 0 || api.Recognize(null) !== 0) {
      throw new Error(`Tesseract failed on an image of ${width} x ${height} px`);
    }
    const iterator = api.GetIterator();
    const lines = readLines(iterator);
    module.destroy(iterator);
    return lines;
  }

  private loadLanguage(language: RecognitionLanguage): void {
    if (language === this.language) return;
    const { api, module } = this;
    const modelPath = `/${language}.traineddata`;
    api.End();
    module.FS.writeFile(modelPath, gunzipSync(this.readAsset(`tessdata_${language}`)));
    const status = api.Init(null, language, LSTM_ENGINE_MODE);
    module.FS.unlink(modelPath);
    if (status !== 0) throw new Error(`Init returned status ${status} for language ${language}`);
    this.language = language;
  }
}
