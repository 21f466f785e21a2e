import { connectWorker } from '../browser/connectWorker';
import { createCanvasContext } from '../browser/renderCanvas';
import { InkService } from '../ink/InkService';
import { serveMethods } from '../serveMethods';

serveMethods(connectWorker().port, new InkService(createCanvasContext));
