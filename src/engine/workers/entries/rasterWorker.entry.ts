import { browserCanvasRuntime } from '../browser/browserCanvasRuntime';
import { connectWorker } from '../browser/connectWorker';
import { createEnvironment } from '../browser/serveWorker';
import { RasterService } from '../raster/RasterService';
import { serveMethods } from '../serveMethods';

const { port, setup } = connectWorker();
serveMethods(port, new RasterService(() => setup.then(createEnvironment), browserCanvasRuntime));
