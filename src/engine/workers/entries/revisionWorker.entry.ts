import { connectWorker } from '../browser/connectWorker';
import { revisionService } from '../revision/revisionService';
import { serveMethods } from '../serveMethods';

serveMethods(connectWorker().port, revisionService);
