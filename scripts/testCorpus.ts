import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './expoCli';

const [directory, ...vitestArgs] = process.argv.slice(2);
const corpusDirectory = path.resolve(process.env.INIT_CWD ?? '', directory ?? '');
if (!directory || !existsSync(path.join(corpusDirectory, 'manifest.json'))) {
  console.error('Usage: npm run test:corpus -- <directory with manifest.json> [Vitest arguments]');
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [
    'node_modules/vitest/vitest.mjs',
    'run',
    '--config=test/corpus/vitest.config.mts',
    ...vitestArgs,
  ],
  {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, CORPUS_DIRECTORY: corpusDirectory },
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
