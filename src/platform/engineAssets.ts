/** The Metro asset IDs of the files that scripts/buildEngine.ts generates. */
import page from '../../assets/generated/engine.html';
import arabic from '../../assets/generated/fallback_arabic.ttf';
import armenian from '../../assets/generated/fallback_armenian.ttf';
import bengali from '../../assets/generated/fallback_bengali.ttf';
import emoji from '../../assets/generated/fallback_emoji.ttf';
import ethiopic from '../../assets/generated/fallback_ethiopic.ttf';
import gujarati from '../../assets/generated/fallback_gujarati.ttf';
import gurmukhi from '../../assets/generated/fallback_gurmukhi.ttf';
import hebrew from '../../assets/generated/fallback_hebrew.ttf';
import jp from '../../assets/generated/fallback_jp.otf';
import kannada from '../../assets/generated/fallback_kannada.ttf';
import khmer from '../../assets/generated/fallback_khmer.ttf';
import kr from '../../assets/generated/fallback_kr.otf';
import lao from '../../assets/generated/fallback_lao.ttf';
import latin from '../../assets/generated/fallback_latin.ttf';
import malayalam from '../../assets/generated/fallback_malayalam.ttf';
import math from '../../assets/generated/fallback_math.ttf';
import myanmar from '../../assets/generated/fallback_myanmar.ttf';
import oriya from '../../assets/generated/fallback_oriya.ttf';
import sc from '../../assets/generated/fallback_sc.otf';
import sinhala from '../../assets/generated/fallback_sinhala.ttf';
import tamil from '../../assets/generated/fallback_tamil.ttf';
import tc from '../../assets/generated/fallback_tc.otf';
import telugu from '../../assets/generated/fallback_telugu.ttf';
import thai from '../../assets/generated/fallback_thai.ttf';
import audioWorker from '../../assets/generated/audioWorker.bin';
import formScriptWorker from '../../assets/generated/formScriptWorker.bin';
import handwritingDictionary from '../../assets/generated/handwritingDictionary.bin';
import handwritingModel from '../../assets/generated/handwritingModel.bin';
import handwritingWorker from '../../assets/generated/handwritingWorker.bin';
import inkWorker from '../../assets/generated/inkWorker.bin';
import layoutWorker from '../../assets/generated/layoutWorker.bin';
import libheif from '../../assets/generated/libheif.bin';
import onnxRuntime from '../../assets/generated/onnxRuntime.bin';
import openCv from '../../assets/generated/openCv.bin';
import pdfium from '../../assets/generated/pdfium.bin';
import qrCodeWorker from '../../assets/generated/qrCodeWorker.bin';
import rasterWorker from '../../assets/generated/rasterWorker.bin';
import readingWorker from '../../assets/generated/readingWorker.bin';
import recognitionWorker from '../../assets/generated/recognitionWorker.bin';
import revisionWorker from '../../assets/generated/revisionWorker.bin';
import scanWorker from '../../assets/generated/scanWorker.bin';
import tessdata_deu from '../../assets/generated/tessdata_deu.bin';
import tessdata_eng from '../../assets/generated/tessdata_eng.bin';
import tessdata_fra from '../../assets/generated/tessdata_fra.bin';
import tessdata_ita from '../../assets/generated/tessdata_ita.bin';
import tessdata_por from '../../assets/generated/tessdata_por.bin';
import tessdata_spa from '../../assets/generated/tessdata_spa.bin';
import tesseractRelaxedSimd from '../../assets/generated/tesseractRelaxedSimd.bin';
import tesseractSimd from '../../assets/generated/tesseractSimd.bin';
import textWorker from '../../assets/generated/textWorker.bin';
import writingWorker from '../../assets/generated/writingWorker.bin';
import zipWorker from '../../assets/generated/zipWorker.bin';

export const ENGINE_PAGE_ASSET_ID = page;
export const FONT_ASSET_IDS = {
  arabic,
  armenian,
  bengali,
  emoji,
  ethiopic,
  gujarati,
  gurmukhi,
  hebrew,
  jp,
  kannada,
  khmer,
  kr,
  lao,
  latin,
  malayalam,
  math,
  myanmar,
  oriya,
  sc,
  sinhala,
  tamil,
  tc,
  telugu,
  thai,
};
/** By the names of `src/engine/rpc/assets.ts`. */
export const WORKER_ASSET_IDS: Readonly<Record<string, number>> = {
  audioWorker,
  formScriptWorker,
  handwritingDictionary,
  handwritingModel,
  handwritingWorker,
  inkWorker,
  layoutWorker,
  libheif,
  onnxRuntime,
  openCv,
  pdfium,
  qrCodeWorker,
  rasterWorker,
  readingWorker,
  recognitionWorker,
  revisionWorker,
  scanWorker,
  tessdata_deu,
  tessdata_eng,
  tessdata_fra,
  tessdata_ita,
  tessdata_por,
  tessdata_spa,
  tesseractRelaxedSimd,
  tesseractSimd,
  textWorker,
  writingWorker,
  zipWorker,
};
