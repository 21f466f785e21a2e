import { serveWorker } from '../browser/serveWorker';
import { RecognitionService } from '../recognition/RecognitionService';
import { serveMethods } from '../serveMethods';

serveWorker((port, environment, readAsset) =>
  serveMethods(port, new RecognitionService(environment, readAsset)),
);
