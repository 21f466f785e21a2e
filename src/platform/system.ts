import type { Unsubscribe } from '../domain/task';

export type LifecycleEvent = 'background' | 'foreground' | 'memoryWarning';

export interface AppLifecycle {
  subscribe(event: LifecycleEvent, listener: () => void): Unsubscribe;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
