import { serveWorker } from '../browser/serveWorker';
import { serveWriting } from '../output/serveWriting';

serveWorker(serveWriting);
