import { getAddressFileName } from '../../dev/cloud/fakeCloudAddress';
import { FakeCloudServer } from '../../dev/cloud/server/FakeCloudServer';
import { addSampleFiles } from '../../dev/cloud/server/sampleFiles';
import { test } from './app';

/** Starts one `FakeCloudServer` per test, for inspection and fault injection. */
export const testWithOwnCloud = test.extend<{ cloud: FakeCloudServer }>({
  cloud: async ({ context }, provideCloud) => {
    const cloud = await FakeCloudServer.start();
    await addSampleFiles(Object.values(cloud.drives));
    await context.route(`**/${getAddressFileName('*')}`, (route) =>
      route.fulfill({ json: { origin: cloud.origin } }),
    );
    await provideCloud(cloud);
    await cloud.close();
  },
  allowedOrigins: ({ cloud }, provideOrigins) => provideOrigins([cloud.origin]),
});
