import { buildEngine } from './buildEngine';
import { ROOT_DIRECTORY, runExpo } from './expoCli';
import { runScript } from './runScript';

runScript(async () => {
  await buildEngine();
  await runExpo(process.argv.slice(2), ROOT_DIRECTORY);
});
