import { browserCanvasRuntime } from '../browser/browserCanvasRuntime';
import { serveWorker } from '../browser/serveWorker';
import { RasterService } from '../raster/RasterService';
import { serveMethods } from '../serveMethods';

serveWorker((port, environment) =>
  serveMethods(port, new RasterService(environment, browserCanvasRuntime)),
);
