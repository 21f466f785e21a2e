import { connectWorker } from '../browser/connectWorker';
import { requestBytes } from '../browser/UrlSource';
import { serveMethods } from '../serveMethods';
import { LayoutService } from '../layout/LayoutService';

const { port, setup } = connectWorker();
serveMethods(
  port,
  new LayoutService(async (script) => requestBytes((await setup).fontUrls[script])),
);
