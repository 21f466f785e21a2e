import { reportMemoryPressure } from '../browser/responseMemory';
import { serveWorker } from '../browser/serveWorker';
import { UrlSource } from '../browser/UrlSource';
import type { WorkerEnvironment } from '../pdfium/WorkerEnvironment';
import { ReadingService } from '../reading/ReadingService';

/** PDFium keeps what it has parsed, so it seldom returns to a part. */
const PART_CACHE_SIZE_BYTES = 1 << 20;

/** This worker's JavaScript heap is small, so frequent collections cost little. */
const openSource: WorkerEnvironment['openSource'] = (location) =>
  new UrlSource(location, {
    partCacheSizeBytes: PART_CACHE_SIZE_BYTES,
    onResponse: reportMemoryPressure,
  });

serveWorker(
  (port, environment) =>
    new ReadingService(
      port,
      environment.then((defaults) => ({ ...defaults, openSource })),
    ),
);
