import { serveWorker } from './browser/serveWorker';
import { WritingService } from './output/WritingService';

serveWorker(WritingService);
