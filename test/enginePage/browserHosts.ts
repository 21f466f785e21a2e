/** Hosts the engine page from `file:` in real browsers, with react-native-webview's messaging. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import { ENGINE_OUTPUT_DIRECTORY } from '../../scripts/buildEngine';
import type { EngineHostProps } from '../../src/platform/EngineHost';
import type { EngineFiles } from '../../src/platform/expo/installEngineFiles';
import { CHROMIUM_LAUNCH_OPTIONS } from '../../scripts/chromium';

/** Resolves to a function that stops the browser. */
export type BrowserHost = (
  files: EngineFiles,
  props: EngineHostProps,
) => Promise<() => Promise<void>>;

/** Returns the URLs of the built page, its fonts and its assets. */
export function getEngineFiles(): EngineFiles {
  const getUrl = (name: string) => pathToFileURL(path.join(ENGINE_OUTPUT_DIRECTORY, name)).href;
  const fontEntries = readdirSync(ENGINE_OUTPUT_DIRECTORY).flatMap((name) => {
    const script = /^fallback_(\w+)\./.exec(name)?.[1];
    return script ? [[script, getUrl(name)]] : [];
  });
  return {
    pageUrl: getUrl('engine.html'),
    fontUrls: Object.fromEntries(fontEntries),
    locateAsset: async (name) => getUrl(`${name}.bin`),
  };
}

export const startChromiumHost: BrowserHost = async ({ pageUrl, ...assets }, props) => {
  const browser = await chromium.launch({
    executablePath: CHROMIUM_LAUNCH_OPTIONS.executablePath,
    args: ['--allow-file-access-from-files'],
  });
  const page = await browser.newPage();
  page.on('crash', () => props.onTerminate('the Chromium page crashed'));
  await page.exposeFunction('postToApp', props.onMessage);
  await page.addInitScript('window.ReactNativeWebView = { postMessage: postToApp }');
  props.onConnect({
    ...assets,
    postMessage: (data) => {
      page
        .evaluate(
          `document.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`,
        )
        .catch((error) => props.onTerminate(String(error)));
    },
  });
  await page.goto(pageUrl);
  return () => browser.close();
};

export const startWebKitHost: BrowserHost = async ({ pageUrl, ...assets }, props) => {
  const child = spawn(
    'xvfb-run',
    ['--auto-servernum', 'gjs', `${__dirname}/webKitHost.js`, pageUrl],
    {
      env: {
        ...process.env,
        LC_ALL: 'C.UTF-8',
        NO_AT_BRIDGE: '1',
        WEBKIT_DISABLE_COMPOSITING_MODE: '1',
      },
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  await once(child, 'spawn');
  const exit = once(child, 'exit').then(([code]) =>
    props.onTerminate(`gjs exited with code ${code}`),
  );
  createInterface(child.stdout).on('line', props.onMessage);
  props.onConnect({ ...assets, postMessage: (message) => child.stdin.write(`${message}\n`) });
  return () => {
    child.stdin.end();
    return exit;
  };
};
