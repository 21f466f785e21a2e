import { APP_PORT } from './appPort';
import { DEV_DIRECTORY, OFFLINE_ENVIRONMENT, runExpo } from './expoCli';
import { runScript } from './runScript';

runScript(async () => {
  await runExpo(
    ['start', '--web', '--port', String(APP_PORT), ...process.argv.slice(2)],
    DEV_DIRECTORY,
    OFFLINE_ENVIRONMENT,
  );
});
