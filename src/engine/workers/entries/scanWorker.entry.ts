import openCvModule from '@techstark/opencv-js';
import { PdfError } from '../../rpc/types';
import { connectWorker } from '../browser/connectWorker';
import { photoCodec } from '../browser/photoCodec';
import { UrlSource } from '../browser/UrlSource';
import { ScanService } from '../scan/ScanService';
import { serveMethods } from '../serveMethods';

const { port, setup, readAsset } = connectWorker();
serveMethods(
  port,
  new ScanService({
    async loadOpenCv() {
      if (!(await setup).wasmModule)
        throw new PdfError('WEBASSEMBLY_DISABLED', 'the page has no WebAssembly object');
      // The package exports a promise, although its types do not declare one.
      return openCvModule;
    },
    codec: photoCodec,
    readAsset,
    openSource: (location) => new UrlSource(location),
  }),
);
