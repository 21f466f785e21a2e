import { connectWorker } from '../browser/connectWorker';
import { serveMethods } from '../serveMethods';
import { zipService } from '../zip/zipService';

serveMethods(connectWorker().port, zipService);
