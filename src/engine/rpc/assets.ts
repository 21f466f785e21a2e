/** The files that ship beside the engine page. Each is read only when a worker needs it. */
import type { WorkerName } from './services';

/** The page compiles it once, for all workers. */
export const PDFIUM_ASSET_NAME = 'pdfium';

/** What a service reads besides its worker's script. */
const SERVICE_ASSETS = {
  handwriting: ['onnxRuntime', 'handwritingModel', 'handwritingDictionary'],
  recognition: [
    'tesseractSimd',
    'tesseractRelaxedSimd',
    'tessdata_eng',
    'tessdata_fra',
    'tessdata_deu',
    'tessdata_spa',
    'tessdata_ita',
    'tessdata_por',
  ],
  scan: ['openCv', 'libheif'],
} as const satisfies { [Name in WorkerName]?: readonly string[] };

export type AssetName = (typeof SERVICE_ASSETS)[keyof typeof SERVICE_ASSETS][number];

/** Returns an asset's bytes. It does not cache them. */
export type AssetReader = (name: AssetName) => Uint8Array<ArrayBuffer>;

/** The name of the worker's entry file, and of its script's asset. */
export function getScriptName(workerName: WorkerName): string {
  return `${workerName}Worker`;
}

/** The worker's script comes first. */
export function listAssetNames(workerName: WorkerName): string[] {
  const assetsByWorker: { [Name in WorkerName]?: readonly string[] } = SERVICE_ASSETS;
  return [getScriptName(workerName), ...(assetsByWorker[workerName] ?? [])];
}
