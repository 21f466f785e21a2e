import openCvModule from '@techstark/opencv-js';
import { connectWorker, requireWasmModule } from '../browser/connectWorker';
import { memoiseLoad } from '../../../domain/memoiseLoad';
import { photoCodec } from '../browser/photoCodec';
import { UrlSource } from '../browser/UrlSource';
import { instantiateEmscripten, type EmscriptenOptions } from '../instantiateEmscripten';
import type { OpenCv } from '../scan/openCv';
import { ScanService } from '../scan/ScanService';
import { serveMethods } from '../serveMethods';

const { port, setup, readAsset } = connectWorker();

async function loadOpenCv(): Promise<OpenCv> {
  requireWasmModule(await setup);
  // scripts/splitOpenCv.ts makes the package export its factory.
  const createModule = openCvModule as unknown as (options: EmscriptenOptions) => Promise<OpenCv>;
  return instantiateEmscripten(createModule, (await readAsset)('openCv'));
}

serveMethods(
  port,
  new ScanService({
    loadOpenCv: memoiseLoad(loadOpenCv),
    codec: photoCodec,
    readAsset,
    openSource: (location) => new UrlSource(location),
  }),
);
