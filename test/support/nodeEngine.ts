/** Runs the real client, scheduler, PDFium and writer in one Node thread. */
import { readFileSync } from 'node:fs';
import { autorun } from 'mobx';
import { PNG } from 'pngjs';
import { PDFIUM_WASM_PATH } from '../../scripts/engineInputs';
import { readAllBytes } from '../../src/engine/workers/bytes/LazyBytes';
import { createRepairMethods } from '../../src/engine/workers/writing/createRepairMethods';
import { serveWriting } from '../../src/engine/workers/writing/serveWriting';
import { verifyOutput } from '../../src/engine/workers/writing/verifyOutput';
import { createMemorySource } from '../../src/engine/workers/pdfium/ByteSource';
import { installFallbackFonts } from '../../src/engine/workers/pdfium/fallbackFonts';
import { Pdfium } from '../../src/engine/workers/pdfium/Pdfium';
import { encodePng } from '../../src/engine/workers/rendering/encodePng';
import { RasterService } from '../../src/engine/workers/raster/RasterService';
import { ReadingService } from '../../src/engine/workers/reading/ReadingService';
import { RecognitionService } from '../../src/engine/workers/recognition/RecognitionService';
import { SourceLoaders } from '../../src/engine/workers/writing/SourceLoaders';
import { serveEngine } from '../../src/engine/workers/scheduler/serveEngine';
import type { EngineWorker } from '../../src/engine/workers/scheduler/WorkerQueue';
import { serveMethods } from '../../src/engine/workers/serveMethods';
import type { WorkerEnvironment } from '../../src/engine/workers/pdfium/WorkerEnvironment';
import { encodeInk } from '../../src/engine/workers/writer/drawing/drawInk';
import { runWriteJob } from '../../src/engine/workers/writing/runWriteJob';
import type { WriteContext, WriteOutput } from '../../src/engine/workers/writer/writeContext';
import { PdfEngineClient } from '../../src/engine/PdfEngineClient';
import type { FileLocation } from '../../src/engine/rpc/protocol';
import type { RpcPort } from '../../src/engine/rpc/createRpc';
import type { EncodedImage } from '../../src/engine/rpc/types';
import type { WriteJob } from '../../src/engine/rpc/writeJob';
import type { FileSystem } from '../../src/platform/FileSystem';
import { findChangedBounds, type Bitmap } from './bitmap';
import { NODE_SERVICES, nodeCanvasRuntime, readAsset, readFont } from './nodeServices';

type FilesByPath = Readonly<Record<string, Uint8Array>>;

let pdfiumPromise: Promise<Pdfium> | undefined;

export async function createPdfium() {
  const pdfium = await Pdfium.instantiateModule(
    await WebAssembly.compile(readFileSync(PDFIUM_WASM_PATH)),
  );
  installFallbackFonts(pdfium, readFont);
  return pdfium;
}

export function getPdfium() {
  return (pdfiumPromise ??= createPdfium());
}

async function createEnvironment(
  readFile: (location: FileLocation) => Uint8Array,
): Promise<WorkerEnvironment> {
  return {
    pdfium: await getPdfium(),
    encodeImage: async (bitmap) => ({
      mimeType: 'image/png',
      base64: Buffer.from(await encodePng(bitmap)).toString('base64'),
    }),
    openSource: (location) => createMemorySource(readFile(location)),
    readFont,
  };
}

function startWorker(serve: (port: RpcPort) => unknown): EngineWorker {
  const listeners: ((message: unknown) => void)[] = [];
  const createPort = (side: number) => ({
    postMessage: (message: unknown) => queueMicrotask(() => listeners[1 - side]?.(message)),
    setListener: (listener: (message: unknown) => void) => (listeners[side] = listener),
  });
  serve(createPort(0));
  return { ...createPort(1), terminate: () => listeners.splice(0) };
}

/** `overrideEnvironment` runs for each new worker, and lets a test inject faults. */
export function createNodeEngine(
  fileSystem: FileSystem,
  overrideEnvironment = (
    environment: WorkerEnvironment,
  ): WorkerEnvironment | Promise<WorkerEnvironment> => environment,
): PdfEngineClient {
  const filesByUrl = new Map<string, Uint8Array>();
  const getFileUrl = async (path: string) => {
    const reader = await fileSystem.openReader(path);
    filesByUrl.set(path, await reader.readBytes(0, reader.sizeBytes));
    await reader.close();
    return path;
  };
  const client = new PdfEngineClient(
    Object.create(fileSystem, { getFileUrl: { value: getFileUrl } }),
  );
  const getEnvironment = () =>
    createEnvironment(({ url }) => filesByUrl.get(url)!).then(overrideEnvironment);

  autorun(() => {
    const { onConnect, onMessage } = client.channel.hostProps;
    serveEngine(
      {
        postMessage: (message) => queueMicrotask(() => onMessage(message)),
        setListener: (postMessage) =>
          onConnect({ postMessage, fontUrls: {}, locateAsset: async (name) => name }),
      },
      {
        getWorkerFactory: (name) => () =>
          startWorker((port) => {
            if (name === 'reading') return new ReadingService(port, getEnvironment());
            if (name === 'writing') return serveWriting(port, getEnvironment());
            if (name === 'raster')
              return serveMethods(port, new RasterService(getEnvironment, nodeCanvasRuntime));
            if (name === 'recognition') {
              const service = new RecognitionService(getEnvironment(), Promise.resolve(readAsset));
              return serveMethods(port, service);
            }
            return serveMethods(
              port,
              NODE_SERVICES[name](({ url }) => createMemorySource(filesByUrl.get(url)!)),
            );
          }),
        backgroundWorkerCount: 2,
        pageMethods: {
          configure: () => undefined,
          probeFileAccess: async () => 'ranges',
          createBlobUrl: () => '',
          revokeBlobUrls: () => undefined,
        },
      },
    );
  });
  return client;
}

/** Opens `bytes` in a new engine instance. */
export function openPdfBytes(bytes: Uint8Array, password: string | null = null) {
  const reader = { sizeBytes: bytes.length, readBytes: async () => bytes, close: async () => {} };
  const fileSystem: Partial<FileSystem> = {
    getFileSize: async () => bytes.length,
    openReader: async () => reader,
  };
  return createNodeEngine(fileSystem as FileSystem).openDocument({ path: 'input.pdf', password });
}

export function decodeImage({ base64 }: EncodedImage): Bitmap {
  return PNG.sync.read(Buffer.from(base64, 'base64'));
}

/** Returns the bounding box of the pixels that are not white. */
export function findInkBounds(bitmap: Bitmap) {
  const { width, height, data } = bitmap;
  const blankBitmap = { width, height, data: new Uint8Array(data.length).fill(255) };
  return findChangedBounds(blankBitmap, bitmap, { x: 0, y: 0, width, height });
}

async function runWithSources<Result>(operation: (sources: SourceLoaders) => Promise<Result>) {
  const sources = new SourceLoaders(await getPdfium());
  return operation(sources).finally(() => sources.close());
}

export function createWriteContext(files: FilesByPath = {}): WriteContext {
  return {
    ...createRepairMethods(getPdfium),
    readDarkRegions: (...request) =>
      runWithSources((sources) => sources.readDarkRegions(...request)),
    readAnnotations: (...request) =>
      runWithSources((sources) => sources.readAnnotations(...request)),
    openFile: async (path) => files[path],
    readFile: async (path) => files[path],
    readFont: async (script) => readFont(script),
    callService: async (service, method, parameters) =>
      Reflect.get(NODE_SERVICES, service as string)()[method](parameters),
    encodeInk: async (commands) => encodeInk(commands),
    reportProgress: () => undefined,
  };
}

export async function verifyWithPdfium(job: WriteJob, output: WriteOutput, files: FilesByPath) {
  await runWithSources((sources) =>
    verifyOutput(sources, job, output, async (path) => files[path]),
  );
}

/** Runs `job` and verifies its output with PDFium, as the writing worker does. */
export function runVerifiedJob(job: WriteJob, files: FilesByPath = {}) {
  return runWithSources(async (sources) => {
    const context = { ...createWriteContext(files), readDarkRegions: sources.readDarkRegions };
    const output = await runWriteJob(job, context);
    await verifyOutput(sources, job, output, context.openFile);
    return { ...output, bytes: readAllBytes(output.bytes) };
  });
}
