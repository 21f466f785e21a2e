import type { FileSystem } from '../../platform/FileSystem';
import type { Database } from '../database/Database';
import type { SqlFileStore } from './SqlFileStore';

export interface StorageContext {
  readonly database: Database;
  readonly fileSystem: FileSystem;
  readonly files: SqlFileStore;
}
