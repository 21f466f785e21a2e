import type { FileSystem } from '../../src/platform/FileSystem';
import type { SqlDriver } from '../../src/platform/SqlDriver';

/** "fail" rejects one write. "kill" also rejects every later call, as if the process had ended. */
export type FaultMode = 'fail' | 'kill';

/** Wraps the storage's device services, counts their writes and makes one of them fail. */
export class FaultInjector {
  writeCount = 0;
  private fault: { mode: FaultMode; writeIndex: number } | null = null;

  armFault(mode: FaultMode, writeIndex: number): void {
    this.writeCount = 0;
    this.fault = { mode, writeIndex };
  }

  wrapSqlDriver(sqlDriver: SqlDriver): SqlDriver {
    return {
      openConnection: async (databaseName) => {
        const connection = await this.runWrite(() => sqlDriver.openConnection(databaseName));
        return {
          executeScript: (script) => this.runWrite(() => connection.executeScript(script)),
          runStatement: (...query) => this.runWrite(() => connection.runStatement(...query)),
          selectValue: (...query) => this.runRead(() => connection.selectValue(...query)),
          close: () => connection.close(),
        };
      },
    };
  }

  wrapFileSystem(fileSystem: FileSystem): FileSystem {
    return {
      openReader: (path) => this.runRead(() => fileSystem.openReader(path)),
      getFileSize: (path) => this.runRead(() => fileSystem.getFileSize(path)),
      listFiles: (directory) => this.runRead(() => fileSystem.listFiles(directory)),
      getFileUrl: (path) => this.runRead(() => fileSystem.getFileUrl(path)),
      computeDigest: (...request) => this.runRead(() => fileSystem.computeDigest(...request)),
      importFile: (...paths) => this.runWrite(() => fileSystem.importFile(...paths)),
      copyFile: (...paths) => this.runWrite(() => fileSystem.copyFile(...paths)),
      deletePath: (path) => this.runWrite(() => fileSystem.deletePath(path)),
      openWriter: async (path) => {
        const writer = await this.runWrite(() => fileSystem.openWriter(path));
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

  private async runRead<Result>(read: () => Promise<Result>): Promise<Result> {
    if (this.fault?.mode === 'kill' && this.writeCount > this.fault.writeIndex) {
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
