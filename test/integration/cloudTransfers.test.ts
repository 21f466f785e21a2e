import { when } from 'mobx';
import { expect, it, onTestFinished, vi } from 'vitest';
import { FakeCloudServer } from '../../dev/cloud/server/FakeCloudServer';
import { isTransferActive } from '../../src/cloud/transfers/TransferQueue';
import { describeCloudError } from '../../src/ui/errorMessages/cloudMessages';
import { CloudStore } from '../../src/screens/cloud/CloudStore';
import type { TransferJob } from '../../src/screens/cloud/transferJobs';
import type { PdfDocument } from '../../src/engine/PdfDocument';
import type { CloudPlatform } from '../../src/platform/CloudPlatform';
import { createNodeCloudPlatform } from '../support/fakeCloud';
import { createTestStorage } from '../support/testStorage';

const CONTENT = Buffer.from('%PDF-1.7 content that the stub engine accepts');
const QUERY = { sortKey: 'name', isDescending: false, limit: 100, offset: 0 } as const;

async function connectStore() {
  const server = await FakeCloudServer.start();
  onTestFinished(() => server.close());
  const { storage, fileSystem, addPdf } = await createTestStorage();
  const { cloudPlatform, setOnline } = createNodeCloudPlatform(server.origin);
  const confirmDuplicate = vi.fn(async (_existing) => true);
  const createStore = (overrides: Partial<CloudPlatform> = {}) =>
    new CloudStore(
      {
        storage,
        fileSystem,
        confirmDuplicate,
        cloudPlatform: { ...cloudPlatform, ...overrides },
        httpTiming: { idleTimeoutMs: 30_000, waitForDelay: async () => {} },
        pdfEngine: {
          openDocument: async () =>
            ({
              pageCount: 1,
              getPageGeometries: async () => [],
              close() {},
            }) as unknown as PdfDocument,
          callService: vi.fn(),
          serveFiles: vi.fn(),
          writePdf: vi.fn(),
        },
        pdfSessions: { openSession: vi.fn() },
      },
      { onSettled: () => {}, onSaveError: (error) => expect.unreachable(String(error)) },
    );
  const store = createStore();
  await store.accounts.dropbox.connectDrive();
  const remote = server.drives.dropbox;
  const folder = await storage.library.createFolder('Papers', null);
  const downloadJob: TransferJob = {
    direction: 'download',
    provider: 'dropbox',
    name: 'Remote.pdf',
    remoteFileId: remote.addItem('', 'Remote.pdf', CONTENT).id,
    libraryFolderId: folder.id,
  };
  const uploadJob: TransferJob = {
    direction: 'upload',
    provider: 'dropbox',
    name: 'Local.pdf',
    remoteFolderId: null,
    documentId: (await addPdf(CONTENT, { name: 'Local.pdf' })).id,
    exportOptions: { content: 'original', notebookChoices: {} },
  };
  return {
    server,
    remote,
    storage,
    fileSystem,
    store,
    createStore,
    confirmDuplicate,
    setOnline,
    downloadJob,
    uploadJob,
    listLocalNames: async () =>
      (await storage.library.listDocuments(folder.id, QUERY)).map(({ name }) => name),
    listRemoteNames: () => remote.listChildren('').map(({ name }) => name),
  };
}

async function waitForStates({ queue }: CloudStore) {
  await when(() => !queue.transfers.some(isTransferActive));
  return queue.transfers.map(({ state }) =>
    state.status === 'failed' ? describeCloudError(state.error, 'dropbox') : state.status,
  );
}

it('downloads into the library folder, uploads, and leaves no temporary file', async () => {
  const {
    store,
    createStore,
    fileSystem,
    downloadJob,
    uploadJob,
    listLocalNames,
    listRemoteNames,
  } = await connectStore();
  store.queue.enqueueJobs([uploadJob, uploadJob, downloadJob, downloadJob]);
  expect(await waitForStates(store)).toEqual(Array(4).fill('completed'));
  expect(await listLocalNames()).toEqual(['Remote.pdf', 'Remote (2).pdf']);
  expect(listRemoteNames()).toContain('Local.pdf');
  expect([...fileSystem.files.keys()].filter((path) => path.endsWith('.pdf'))).toHaveLength(3);
  expect(createStore().queue.transfers).toHaveLength(0);
});

it('cancels running and queued downloads, and deletes the partial files', async () => {
  const { server, store, fileSystem, downloadJob, listLocalNames } = await connectStore();
  const initialFileCount = fileSystem.files.size;
  server.faults.injectFault({ pattern: /download/, effect: { type: 'stall' }, failureCount: 2 });
  store.queue.enqueueJobs([downloadJob, downloadJob, downloadJob]);
  await when(
    () =>
      store.queue.transfers.filter(({ state }) => state.status === 'running' && state.percent > 0)
        .length === 2,
  );
  expect(store.queue.transfers[2].state.status).toBe('queued');
  store.queue.removeTransfers(() => true);
  store.queue.enqueueJobs([{ ...downloadJob, name: 'Later.pdf' }]);
  expect(await waitForStates(store)).toEqual(['completed']);
  expect(await listLocalNames()).toEqual(['Later.pdf']);
  expect(fileSystem.files.size).toBe(initialFileCount + 1);
});

it('retries after a restart without duplicating an upload that had committed', async () => {
  const { server, store, createStore, uploadJob, listRemoteNames } = await connectStore();
  server.faults.injectFault({ pattern: /finish/, effect: { type: 'stall' } });
  store.queue.enqueueJobs([uploadJob]);
  await expect.poll(listRemoteNames, { timeout: 20_000 }).toContain('Local.pdf');

  const restartedStore = createStore();
  expect(restartedStore.accounts.dropbox.status).toBe('connected');
  expect(await waitForStates(restartedStore)).toEqual(['interrupted']);
  restartedStore.queue.startTransfer(restartedStore.queue.transfers[0]);
  expect(await waitForStates(restartedStore)).toEqual(['completed']);
  expect(listRemoteNames()).toEqual(['Remote.pdf', 'Local.pdf']);
  store.queue.removeTransfers(() => true);
});

it('pauses while offline and resumes automatically', async () => {
  const { store, setOnline, downloadJob, listLocalNames } = await connectStore();
  store.queue.enqueueJobs([downloadJob]);
  await when(() => store.queue.transfers[0].state.status === 'running');
  setOnline(false);
  await when(() => store.queue.transfers[0].state.status === 'queued');
  setOnline(true);
  expect(await waitForStates(store)).toEqual(['completed']);
  expect(await listLocalNames()).toEqual(['Remote.pdf']);
});

it('reports a full drive, and succeeds on a retry', async () => {
  const { store, remote, uploadJob } = await connectStore();
  remote.freeBytes = 0;
  store.queue.enqueueJobs([uploadJob]);
  expect(await waitForStates(store)).toEqual([expect.stringContaining('Your Dropbox is full')]);
  remote.freeBytes = Infinity;
  store.queue.startTransfer(store.queue.transfers[0]);
  expect(await waitForStates(store)).toEqual(['completed']);
});

it('keeps the cause of a failure across restarts, and ranks newer transfers above it', async () => {
  const { store, createStore, remote, uploadJob, downloadJob } = await connectStore();
  remote.freeBytes = 0;
  store.queue.enqueueJobs([uploadJob]);
  await waitForStates(store);
  expect(store.queue.primaryTransfer?.job.name).toBe('Local.pdf');
  store.queue.enqueueJobs([downloadJob]);
  expect(store.queue.primaryTransfer?.job.name).toBe('Remote.pdf');
  await waitForStates(store);
  expect(store.queue.primaryTransfer).toBeUndefined();
  expect(createStore().queue.transfers[0].state).toEqual({
    status: 'interrupted',
    failureMessage: expect.stringContaining('Your Dropbox is full'),
  });
});

it('requests confirmation for a duplicate download, and adds nothing if declined', async () => {
  const { store, fileSystem, confirmDuplicate, downloadJob, listLocalNames } = await connectStore();
  const initialFileCount = fileSystem.files.size;
  confirmDuplicate.mockResolvedValue(false);
  store.queue.enqueueJobs([downloadJob]);
  expect(await waitForStates(store)).toEqual([]);
  expect(confirmDuplicate.mock.calls).toMatchObject([[{ name: 'Local.pdf' }]]);
  expect(await listLocalNames()).toEqual([]);
  expect(fileSystem.files.size).toBe(initialFileCount);
});

it('does not upload a document that was deleted while it was queued', async () => {
  const { store, storage, uploadJob, listRemoteNames } = await connectStore();
  await storage.trash.trashEntries([{ type: 'document', id: uploadJob.documentId }]);
  store.queue.enqueueJobs([uploadJob]);
  expect(await waitForStates(store)).toEqual(['The document is no longer in your library.']);
  expect(listRemoteNames()).toEqual(['Remote.pdf']);
});

it('marks a revoked account as expired, and drops its transfers on disconnecting', async () => {
  const { server, store, createStore, downloadJob } = await connectStore();
  server.oauth.dropbox.revokeAllGrants();
  store.queue.enqueueJobs([downloadJob]);
  expect(await waitForStates(store)).toEqual([expect.stringContaining('Reconnect')]);
  expect(store.accounts.dropbox.status).toBe('expired');
  expect(await store.disconnectAccount(store.accounts.dropbox)).toBe(true);
  const restartedStore = createStore();
  expect(restartedStore.accounts.dropbox.status).toBe('disconnected');
  expect(restartedStore.queue.transfers).toHaveLength(0);
});

it('marks a drive without a client ID as unconfigured', async () => {
  const { createStore } = await connectStore();
  expect(createStore({ registrations: {} }).accounts.dropbox.status).toBe('unconfigured');
});

it('uses Play services for Google on Android, and replaces a rejected token', async () => {
  const { server, createStore } = await connectStore();
  const getAccessToken = vi.fn(async (_scopes, _rejectedToken) =>
    server.oauth.gdrive.issueAccessToken(),
  );
  const nativeGoogleSignIn = {
    signIn: async (scopes) => scopes,
    getAccessToken,
    signOut: vi.fn(async () => {}),
  };
  const account = createStore({ nativeGoogleSignIn }).accounts.gdrive;
  expect(await account.connectDrive()).toBe(true);
  server.oauth.gdrive.expireAccessTokens();
  expect(await account.runOnDrive((drive) => drive.listFolder(drive.rootFolderId))).toEqual([]);
  expect(getAccessToken.mock.calls.map(([, rejectedToken]) => rejectedToken)).toEqual([
    null,
    await getAccessToken.mock.results[0].value,
  ]);
  nativeGoogleSignIn.signOut.mockClear();
  await account.disconnectDrive();
  expect(nativeGoogleSignIn.signOut).toHaveBeenCalledOnce();
});
