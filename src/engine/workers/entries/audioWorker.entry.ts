import { AudioService } from '../audio/AudioService';
import { connectWorker } from '../browser/connectWorker';
import { UrlSource } from '../browser/UrlSource';
import { serveMethods } from '../serveMethods';

serveMethods(connectWorker().port, new AudioService((location) => new UrlSource(location)));
