import { connectWorker } from './browser/connectWorker';
import { requestBytes } from './browser/UrlSource';
import { serveMethods } from './serveMethods';
import { LayoutService } from './writer/text/LayoutService';

const { port, setup } = connectWorker();
serveMethods(
  port,
  new LayoutService(async (script) => requestBytes((await setup).fontUrls[script])),
);
