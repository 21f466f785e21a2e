import { serveWorker } from '../browser/serveWorker';
import { ReadingService } from '../reading/ReadingService';

serveWorker((port, environment) => new ReadingService(port, environment));
