import { serveWorker } from './browser/serveWorker';
import { ReadingService } from './reader/ReadingService';

serveWorker(ReadingService);
