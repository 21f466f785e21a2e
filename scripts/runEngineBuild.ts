import { buildEngine } from './buildEngine';
import { runScript } from './runScript';

runScript(buildEngine);
