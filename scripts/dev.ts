import path from 'node:path';
import { publishFakeCloud } from '../dev/cloud/server/publishFakeCloud';
import { APP_PORT } from './appPort';
import { buildEngine } from './buildEngine';
import { DEV_DIRECTORY, OFFLINE_ENVIRONMENT, runExpo } from './expoCli';
import { runScript } from './runScript';

runScript(async () => {
  await buildEngine();
  await publishFakeCloud(path.join(DEV_DIRECTORY, 'public'), APP_PORT);
  await runExpo(
    ['start', '--web', '--port', String(APP_PORT), ...process.argv.slice(2)],
    DEV_DIRECTORY,
    OFFLINE_ENVIRONMENT,
  );
});
