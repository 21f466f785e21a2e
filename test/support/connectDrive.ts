import { randomBytes } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { FakeCloudServer } from '../../dev/cloud/server/FakeCloudServer';
import type { UploadRequest } from '../../src/cloud/CloudDrive';
import { createCloudDrive } from '../../src/cloud/client/createCloudDrive';
import type { TaskOptions } from '../../src/domain/task';
import type { CloudProvider } from '../../src/platform/CloudPlatform';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { createNodeCloudPlatform } from './fakeCloud';

export const BOX_SESSION_CONTENT = randomBytes(20_000_001);
/** Two download ranges, and at least two upload chunks. */
export const LARGE_CONTENT = BOX_SESSION_CONTENT.subarray(0, 4_700_003);
export const SMALL_CONTENT = BOX_SESSION_CONTENT.subarray(0, 1001);

export const LIST_PATTERN = /list_folder|drive\/v3\/files\?q=|\/children|\/items\?/;
export const DOWNLOAD_PATTERN = /\/download|alt=media/;
export const CHUNK_PATTERN = /append_v2|^PUT |files\/content/;
/** The request that creates a file of one chunk. */
export const COMMIT_PATTERN = /\/finish|^PUT |files\/content/;

export async function connectDrive(provider: CloudProvider) {
  const server = await FakeCloudServer.start();
  onTestFinished(() => server.close());
  const { cloudPlatform, secrets, setOnline } = createNodeCloudPlatform(server.origin);
  const fileSystem = new MemoryFileSystem();
  const delaysMs: number[] = [];
  const httpTiming = {
    idleTimeoutMs: 30_000,
    waitForDelay: async (delayMs: number) => void delaysMs.push(delayMs),
  };
  const restartClient = () =>
    createCloudDrive(provider, { cloudPlatform, fileSystem, httpTiming })!;
  const client = restartClient();
  expect(await client.signIn()).toBe(true);
  const remote = server.drives[provider];
  const listRoot = () => client.listFolder(client.rootFolderId);

  function uploadContent(
    content: Buffer,
    request: Partial<UploadRequest> = {},
    options?: TaskOptions,
  ) {
    fileSystem.files.set('upload', content);
    const defaults = {
      path: 'upload',
      name: 'Notes.pdf',
      folderId: client.rootFolderId,
      saveCheckpoint: async () => {},
    };
    return client.uploadFile({ ...defaults, ...request }, options);
  }

  /** Stores `content` on the drive, downloads it and compares the bytes. */
  async function downloadContent(content: Buffer, options?: TaskOptions) {
    remote.addItem(remote.rootId, 'Résumé 📄.pdf', content);
    await client.downloadFile((await listRoot())[0].id, 'download', options);
    expect(content.equals(fileSystem.readFile('download'))).toBe(true);
  }

  function expectRemoteFiles(contentsByName: Record<string, Buffer>, folderId = remote.rootId) {
    const items = remote.listChildren(folderId);
    expect(items.map(({ name }) => name).sort()).toEqual(Object.keys(contentsByName).sort());
    for (const { name, content } of items) expect(content!.equals(contentsByName[name])).toBe(true);
  }

  return {
    client,
    restartClient,
    cloudPlatform,
    fileSystem,
    remote,
    faults: server.faults,
    oauth: server.oauth[provider],
    secrets,
    setOnline,
    httpTiming,
    delaysMs,
    listRoot,
    uploadContent,
    downloadContent,
    expectRemoteFiles,
  };
}
