import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import {
  encodeFrame,
  FRAME_SEPARATOR,
  SYMBOLS,
  WORD_SEPARATOR,
} from '../../../domain/handwriting/lattice';
import { foldText } from '../../../domain/text/foldText';
import type { AssetReader } from '../../rpc/assets';
import { LINE_HEIGHT_PX, type LineImage } from './rasteriseLine';

const CHANNEL_COUNT = 3;
/** The model also puts spaces inside words, so they count only where gaps failed to split the line. */
const MAX_WORD_LENGTH = 16;
/** Most of the model's classes are Chinese, and would take probability from similar letters. */
const LATIN_CHARACTER = /^[ -~À-ÖØ-öø-ſ£€]?$/;

interface OutputClass {
  readonly index: number;
  /** Empty for the blank. */
  readonly character: string;
  /** Into `SYMBOLS`, where case and accents are merged. */
  readonly symbolIndex: number;
}

export interface LineReading {
  readonly lattice: string;
  readonly wordTexts: readonly string[];
  /** The mean probability of the letters and digits on the best path. 0 if there are none. */
  readonly confidence: number;
}

/** PP-OCRv4's text line recogniser. It returns class probabilities for each 8 px of a line. */
export class LineModel {
  private constructor(
    private readonly session: InferenceSession,
    private readonly classes: readonly OutputClass[],
  ) {}

  static async create(readAsset: AssetReader): Promise<LineModel> {
    env.wasm.wasmBinary = readAsset('onnxRuntime');
    env.wasm.numThreads = 1;
    const session = await InferenceSession.create(readAsset('handwritingModel'));
    const dictionary = new TextDecoder().decode(readAsset('handwritingDictionary'));
    const classes = ['', ...dictionary.trimEnd().split('\n'), ' '].flatMap((character, index) => {
      if (!LATIN_CHARACTER.test(character)) return [];
      return {
        index,
        character,
        symbolIndex: Math.max(0, [...SYMBOLS].indexOf(foldText(character))),
      };
    });
    return new LineModel(session, classes);
  }

  async readLine(image: LineImage, maxFrameSymbolCount: number): Promise<LineReading> {
    const frames = await this.computeFrames(image);
    const ranges = image.wordRangesPx;
    const words = ranges.map(() => ({ frames: [] as string[], text: '' }));
    const confidences: number[] = [];
    let previous = { character: '', symbolIndex: 0 };
    let wordIndex = 0;
    frames.forEach((probabilities, frameIndex) => {
      const xPx = ((frameIndex + 0.5) * image.widthPx) / frames.length;
      const nextRange = ranges.at(wordIndex + 1);
      if (nextRange && xPx > (ranges[wordIndex].right + nextRange.left) / 2) wordIndex++;
      const symbolProbabilities = new Array<number>(SYMBOLS.length).fill(0);
      let best = this.classes[0];
      for (const outputClass of this.classes) {
        symbolProbabilities[outputClass.symbolIndex] += probabilities[outputClass.index];
        if (probabilities[outputClass.index] > probabilities[best.index]) best = outputClass;
      }
      words[wordIndex].frames.push(encodeFrame(symbolProbabilities, maxFrameSymbolCount));
      if (best.character !== previous.character) {
        words[wordIndex].text += best.character;
        if (best.symbolIndex > 0) confidences.push(symbolProbabilities[best.symbolIndex]);
      }
      previous = best;
    });
    return {
      lattice: words.map((word) => word.frames.join(FRAME_SEPARATOR)).join(WORD_SEPARATOR),
      wordTexts: words.map(({ text }) =>
        text.length > MAX_WORD_LENGTH ? text.trim() : text.replaceAll(' ', ''),
      ),
      confidence: confidences.reduce((sum, value) => sum + value / confidences.length, 0),
    };
  }

  private async computeFrames({ pixels, widthPx }: LineImage): Promise<Float32Array[]> {
    const input = new Float32Array(CHANNEL_COUNT * pixels.length);
    for (let channel = 0; channel < CHANNEL_COUNT; channel++)
      input.set(pixels, channel * pixels.length);
    const { inputNames, outputNames } = this.session;
    const outputs = await this.session.run({
      [inputNames[0]]: new Tensor(input, [1, CHANNEL_COUNT, LINE_HEIGHT_PX, widthPx]),
    });
    const { data, dims } = outputs[outputNames[0]];
    const [, frameCount, classCount] = dims;
    return Array.from({ length: frameCount }, (_, index) =>
      (data as Float32Array).subarray(index * classCount, (index + 1) * classCount),
    );
  }
}
