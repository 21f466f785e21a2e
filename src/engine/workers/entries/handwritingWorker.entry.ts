import { connectWorker } from '../browser/connectWorker';
import { HandwritingService } from '../handwriting/HandwritingService';
import { serveMethods } from '../serveMethods';

const { port, readAsset } = connectWorker();
serveMethods(port, new HandwritingService(readAsset));
