import path from 'node:path';
import { build } from 'esbuild';
import { SQL_WORKER_PATH } from '../dev/adapters/sqlite/sqlRpc';
import { DEV_DIRECTORY } from './expoCli';

/** Metro cannot bundle this worker: SQLite's loader reads `import.meta`, which its workers lack. */
export async function buildSqlWorker(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [path.join(DEV_DIRECTORY, 'adapters/sqlite/sqlWorker.ts')],
    outfile: path.join(outputDirectory, SQL_WORKER_PATH),
    bundle: true,
    minify: true,
    format: 'esm',
  });
}
