import type { FakeCloudServer } from '../../dev/cloud/server/FakeCloudServer';
import { DocumentRegistry } from '../../src/documents/DocumentRegistry';
import type { PdfSessions } from '../../src/documents/PdfSessions';
import type { CloudPlatform, CloudProvider } from '../../src/platform/CloudPlatform';
import type { ConnectorServices } from '../../src/sync/drive/SyncConnector';
import { SyncController } from '../../src/sync/drive/SyncController';
import { createNodeCloudPlatform } from './fakeCloud';
import { createTestStorage } from './testStorage';

export function createConnectorServices(
  { storage, fileSystem }: Pick<ConnectorServices, 'storage' | 'fileSystem'>,
  cloudPlatform: CloudPlatform,
): ConnectorServices {
  return {
    storage,
    fileSystem,
    cloudPlatform,
    documents: new DocumentRegistry({ storage, pdfSessions: {} as PdfSessions }),
    lifecycle: { subscribe: () => () => {} },
    httpTiming: { idleTimeoutMs: 30_000, waitForDelay: async () => {} },
  };
}

/** The real storage and sync code, signed in to one of `server`'s drives. Sync is off. */
export async function createSyncDevice(server: FakeCloudServer, provider: CloudProvider) {
  const testStorage = await createTestStorage();
  const { cloudPlatform, secrets, setOnline } = createNodeCloudPlatform(server.origin);
  const controller = new SyncController(createConnectorServices(testStorage, cloudPlatform));
  const { connector } = controller;
  await controller.accounts[provider].connectDrive();

  /** Creates the library, or joins it with `typedKey`. Returns the key. */
  async function turnOnSync(typedKey = '') {
    const step = await connector.beginSetup(provider);
    if (step?.type === 'saveKey') await connector.createLibrary(provider, step.recoveryKey);
    else if (step) await connector.joinLibrary(provider, step.libraries, typedKey);
    await controller.syncNow();
    return (await connector.readRecoveryKey(provider))!;
  }

  return { ...testStorage, cloudPlatform, controller, connector, secrets, setOnline, turnOnSync };
}
