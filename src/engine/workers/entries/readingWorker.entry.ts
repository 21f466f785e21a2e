import { serveWorker } from '../browser/serveWorker';
import { ReadingService } from '../reader/ReadingService';

serveWorker((port, environment) => new ReadingService(port, environment));
