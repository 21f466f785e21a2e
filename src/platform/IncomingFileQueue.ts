import type { Unsubscribe } from '../domain/task';
import type { ExternalFile, IncomingFiles } from './DocumentInput';

type Listener = (files: ExternalFile[]) => void;

/** Delivers each file once, to the latest subscriber, and holds files while there is none. */
export class IncomingFileQueue implements IncomingFiles {
  private readonly pendingFiles: ExternalFile[] = [];
  private listeners: Listener[] = [];

  addFiles(files: readonly ExternalFile[]): void {
    this.pendingFiles.push(...files);
    this.deliverFiles();
  }

  subscribe(listener: Listener): Unsubscribe {
    this.listeners.push(listener);
    this.deliverFiles();
    return () => {
      this.listeners = this.listeners.filter((other) => other !== listener);
    };
  }

  private deliverFiles(): void {
    const listener = this.listeners.at(-1);
    if (listener && this.pendingFiles.length > 0) listener(this.pendingFiles.splice(0));
  }
}
