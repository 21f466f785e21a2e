import { reportMemoryPressure } from '../browser/memoryPressure';
import { serveWorker } from '../browser/serveWorker';
import { requestBytes, UrlSource } from '../browser/UrlSource';
import type { WorkerEnvironment } from '../pdfium/WorkerEnvironment';
import { ReadingService } from '../reading/ReadingService';

/** This worker's JavaScript heap is small, so frequent collections cost little. */
const openSource: WorkerEnvironment['openSource'] = (location) =>
  new UrlSource(location, (url, range) => {
    const bytes = requestBytes(url, range);
    reportMemoryPressure(bytes.length);
    return bytes;
  });

serveWorker(
  (port, environment) =>
    new ReadingService(port, environment.then((defaults) => ({ ...defaults, openSource }))),
);
