import path from 'node:path';
import { publishFakeCloud } from '../dev/cloud/server/publishFakeCloud';
import { APP_PORT } from './appPort';
import { buildEngine } from './buildEngine';
import { buildSqlWorker } from './buildSqlWorker';
import { DEV_DIRECTORY, OFFLINE_ENVIRONMENT, runExpo } from './expoCli';
import { runScript } from './runScript';

runScript(async () => {
  await buildEngine();
  const publicDirectory = path.join(DEV_DIRECTORY, 'public');
  await buildSqlWorker(publicDirectory);
  await publishFakeCloud(publicDirectory, APP_PORT, { hasServiceLimits: true });
  await runExpo(
    ['start', '--web', '--port', String(APP_PORT), ...process.argv.slice(2)],
    DEV_DIRECTORY,
    OFFLINE_ENVIRONMENT,
  );
});
