import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import path from 'node:path';
import { publishFakeCloud } from '../dev/cloud/server/publishFakeCloud';
import { APP_PORT } from './appPort';
import { buildEngine } from './buildEngine';
import { buildSqlWorker } from './buildSqlWorker';
import { DEV_DIRECTORY, OFFLINE_ENVIRONMENT, runExpo } from './expoCli';
import { runScript } from './runScript';

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const HASHED_PATH_PATTERN = /^\/(_expo|assets)\//;

function createPreviewApp(): Hono {
  return new Hono()
    .use(async (context, next) => {
      await next();
      const isImmutable = context.res.ok && HASHED_PATH_PATTERN.test(context.req.path);
      context.header('Cache-Control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
    })
    .use(serveStatic({ root: OUTPUT_DIRECTORY }))
    .use(async (context, next) =>
      HASHED_PATH_PATTERN.test(context.req.path) ? context.notFound() : next(),
    )
    .use(serveStatic({ root: OUTPUT_DIRECTORY, path: 'index.html' }));
}

runScript(async () => {
  if (!process.argv.includes('--no-build')) {
    await buildEngine();
    await runExpo(['export', '--platform', 'web'], DEV_DIRECTORY, OFFLINE_ENVIRONMENT);
  }
  await buildSqlWorker(OUTPUT_DIRECTORY);
  await publishFakeCloud(OUTPUT_DIRECTORY, APP_PORT, { hasServiceLimits: false });
  serve({ fetch: createPreviewApp().fetch, port: APP_PORT, hostname: '127.0.0.1' }, () =>
    console.log(`Serving the app on http://localhost:${APP_PORT}`),
  );
});
