import type { CloudPlatform } from '../../src/platform/CloudPlatform';
import type { FileSystem } from '../../src/platform/FileSystem';
import type { SqlDriver } from '../../src/platform/SqlDriver';
import type { StorageServices } from '../../src/storage/api/Storage';
import type { MemoryFileSystem } from './MemoryFileSystem';

/**
 * "fail" rejects one write. "kill" also rejects every later call, as if the process had ended.
 * "powerCut" is a kill after which `dropUnsyncedWrites` discards data.
 */
export type FaultMode = 'fail' | 'kill' | 'powerCut';

/** A trigger ends at "; END;", and any other statement at its first semicolon outside a string. */
const STATEMENT_PATTERN = /CREATE TRIGGER[^]*?;\s*END\s*;|[^\s;](?:'[^']*'|[^';])*/g;

/** The URLs of Dropbox's writing requests. */
const DRIVE_WRITE_PATTERN = /upload|create_folder|delete/;

export function splitScript(script: string): string[] {
  return script.replace(/--.*/g, '').match(STATEMENT_PATTERN) ?? [];
}

/** Wraps the device services, counts their writes and makes one of them fail. */
export class FaultInjector {
  writeCount = 0;
  private fault: { mode: FaultMode; writeIndex: number } | null = null;
  /** The durable size of each file that has unsynced writes. Null if it has never been synced. */
  private readonly durableSizes = new Map<string, number | null>();

  get hasUnsyncedWrites(): boolean {
    return this.durableSizes.size > 0;
  }

  armFault(mode: FaultMode, writeIndex: number): void {
    this.writeCount = 0;
    this.fault = { mode, writeIndex };
  }

  /** The worst case of a power cut: deletions and commits persist, and unsynced bytes do not. */
  dropUnsyncedWrites({ files }: MemoryFileSystem): void {
    for (const [path, sizeBytes] of this.durableSizes) {
      const bytes = files.get(path);
      if (bytes && sizeBytes !== null) files.set(path, bytes.subarray(0, sizeBytes));
      else files.delete(path);
    }
  }

  wrapServices({ sqlDriver, fileSystem }: StorageServices): StorageServices {
    return {
      sqlDriver: this.wrapSqlDriver(sqlDriver),
      fileSystem: this.wrapFileSystem(fileSystem),
    };
  }

  wrapSqlDriver(sqlDriver: SqlDriver): SqlDriver {
    return {
      deleteDatabase: (databaseName) => this.runWrite(() => sqlDriver.deleteDatabase(databaseName)),
      openConnection: async (databaseName) => {
        const connection = await this.runWrite(() => sqlDriver.openConnection(databaseName));
        return {
          executeScript: async (script) => {
            for (const statement of splitScript(script)) {
              await this.runWrite(() => connection.executeScript(statement));
            }
          },
          runStatement: (...query) => this.runWrite(() => connection.runStatement(...query)),
          selectValue: (...query) => this.runRead(() => connection.selectValue(...query)),
          close: () => connection.close(),
        };
      },
    };
  }

  wrapFileSystem(fileSystem: FileSystem): FileSystem {
    const changeFile = <Result>(path: string, write: () => Promise<Result>) =>
      this.runWrite(async () => {
        if (!this.durableSizes.has(path)) {
          this.durableSizes.set(path, await fileSystem.getFileSize(path));
        }
        return write();
      });
    return {
      openReader: (path) => this.runRead(() => fileSystem.openReader(path)),
      readBase64: (...request) => this.runRead(() => fileSystem.readBase64(...request)),
      getFileSize: (path) => this.runRead(() => fileSystem.getFileSize(path)),
      listFiles: (directory) => this.runRead(() => fileSystem.listFiles(directory)),
      getFileUrl: (path) => this.runRead(() => fileSystem.getFileUrl(path)),
      computeDigest: (...request) => this.runRead(() => fileSystem.computeDigest(...request)),
      importFile: (uri, path) => changeFile(path, () => fileSystem.importFile(uri, path)),
      copyFile: (source, path) => changeFile(path, () => fileSystem.copyFile(source, path)),
      syncFile: (path) =>
        this.runWrite(async () => {
          await fileSystem.syncFile(path);
          this.durableSizes.delete(path);
        }),
      deletePath: (path) => this.runWrite(() => fileSystem.deletePath(path)),
      openWriter: async (path) => {
        const writer = await changeFile(path, () => fileSystem.openWriter(path));
        const appendBytes = (bytes: Uint8Array) =>
          this.runWrite(
            () => writer.appendBytes(bytes),
            () => writer.appendBytes(bytes.subarray(0, bytes.length >> 1)),
          );
        return {
          appendBytes,
          appendBase64: (base64) => appendBytes(Buffer.from(base64, 'base64')),
          close: () => this.runWrite(() => writer.close()),
        };
      },
    };
  }

  wrapCloudPlatform(cloudPlatform: CloudPlatform): CloudPlatform {
    const { secureStorage } = cloudPlatform;
    return {
      ...cloudPlatform,
      fetch: (url, options) => {
        const sendRequest = () => cloudPlatform.fetch(url, options);
        return DRIVE_WRITE_PATTERN.test(url)
          ? this.runWrite(sendRequest)
          : this.runRead(sendRequest);
      },
      secureStorage: {
        getSecret: (key) => this.runRead(() => secureStorage.getSecret(key)),
        saveSecret: (...entry) => this.runWrite(() => secureStorage.saveSecret(...entry)),
        deleteSecret: (key) => this.runWrite(() => secureStorage.deleteSecret(key)),
      },
    };
  }

  private async runRead<Result>(read: () => Promise<Result>): Promise<Result> {
    if (this.fault && this.fault.mode !== 'fail' && this.writeCount > this.fault.writeIndex) {
      throw new Error(`the process was killed at writeIndex ${this.fault.writeIndex}`);
    }
    return read();
  }

  private runWrite<Result>(write: () => Promise<Result>, writePartially?: () => Promise<void>) {
    return this.runRead(async () => {
      if (this.writeCount++ !== this.fault?.writeIndex) return write();
      await writePartially?.();
      throw new Error('ENOSPC: no space left on device');
    });
  }
}
