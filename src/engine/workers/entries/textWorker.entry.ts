import { connectWorker } from '../browser/connectWorker';
import { UrlSource } from '../browser/UrlSource';
import { serveMethods } from '../serveMethods';
import { TextService } from '../text/TextService';

serveMethods(connectWorker().port, new TextService((location) => new UrlSource(location)));
