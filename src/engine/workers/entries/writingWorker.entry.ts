import { serveWorker } from '../browser/serveWorker';
import { serveWriting } from '../writing/serveWriting';

serveWorker(serveWriting);
