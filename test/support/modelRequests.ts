import type { Page } from '@playwright/test';
import { listAssetNames } from '../../src/engine/rpc/assets';

const ASSET_NAMES = (['handwriting', 'recognition', 'scan'] as const).flatMap(listAssetNames);

/** Returns a live list of the page's requests for the code and models of recognition and scanning. */
export function recordModelRequests(page: Page) {
  const urls: string[] = [];
  page.on('request', (request) => {
    if (ASSET_NAMES.some((name) => request.url().includes(`/${name}.`))) urls.push(request.url());
  });
  return urls;
}
