import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getAddressFileName } from '../fakeCloudAddress';
import { FakeCloudServer } from './FakeCloudServer';
import { addSampleFiles } from './sampleFiles';

/** Starts the fake cloud and writes its origin into the directory that the app's server serves. */
export async function publishFakeCloud(
  staticDirectory: string,
  appPort: number,
  { hasServiceLimits }: { readonly hasServiceLimits: boolean },
): Promise<void> {
  const server = await FakeCloudServer.start();
  await addSampleFiles(Object.values(server.drives));
  if (hasServiceLimits)
    for (const drive of Object.values(server.drives)) drive.enableServiceLimits();
  const addressPath = path.join(staticDirectory, getAddressFileName(appPort));
  writeFileSync(addressPath, JSON.stringify({ origin: server.origin }));
  process.once('exit', () => rmSync(addressPath, { force: true }));
  console.log(`The fake cloud listens on port ${new URL(server.origin).port}`);
}
