import type { BrowserContext, Page } from '@playwright/test';
import { getAddressFileName } from '../../dev/cloud/fakeCloudAddress';
import { FakeCloudServer } from '../../dev/cloud/server/FakeCloudServer';
import { addSampleFiles } from '../../dev/cloud/server/sampleFiles';
import { getButton, test } from './app';

export async function signIn(page: Page, buttonName: string, decision = 'Allow') {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, buttonName).click(),
  ]);
  await Promise.all([popup.waitForEvent('close'), getButton(popup, decision).click()]);
}

export async function routeToCloud(context: BrowserContext, cloud: FakeCloudServer) {
  await context.route(`**/${getAddressFileName('*')}`, (route) =>
    route.fulfill({ json: { origin: cloud.origin } }),
  );
}

/** Starts one `FakeCloudServer` per test, for inspection and fault injection. */
export const testWithOwnCloud = test.extend<{ cloud: FakeCloudServer }>({
  cloud: async ({ context }, provideCloud) => {
    const cloud = await FakeCloudServer.start();
    await addSampleFiles(Object.values(cloud.drives));
    await routeToCloud(context, cloud);
    await provideCloud(cloud);
    await cloud.close();
  },
  allowedOrigins: ({ cloud }, provideOrigins) => provideOrigins([cloud.origin]),
});
