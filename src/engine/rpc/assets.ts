/** Large files that ship beside the engine page, and are read only by a service that is called. */
import type { WorkerName } from './services';

/** A service that is listed here has its worker's script as a further asset, not in the page. */
const SERVICE_ASSETS = {
  handwriting: ['onnxRuntime', 'handwritingModel', 'handwritingDictionary'],
  raster: [],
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
  scan: ['libheif'],
} as const satisfies { [Name in WorkerName]?: readonly string[] };

export type AssetName = (typeof SERVICE_ASSETS)[keyof typeof SERVICE_ASSETS][number];

/** Returns an asset's bytes. It does not cache them. */
export type AssetReader = (name: AssetName) => Uint8Array<ArrayBuffer>;

/** The name of the worker's entry file, and of its script's data block or asset. */
export function getScriptName(workerName: WorkerName): string {
  return `${workerName}Worker`;
}

/** Includes the worker's script. Empty for a worker that is embedded in the page. */
export function listAssetNames(workerName: WorkerName): string[] {
  const assetsByWorker: { [Name in WorkerName]?: readonly string[] } = SERVICE_ASSETS;
  const names = assetsByWorker[workerName];
  return names ? [getScriptName(workerName), ...names] : [];
}
