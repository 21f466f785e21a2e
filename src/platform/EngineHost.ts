import type { ComponentType } from 'react';

export interface EngineConnection {
  postMessage(message: string): void;
  /** URLs that the engine page can read, by font file name. */
  readonly fontUrls: Readonly<Record<string, string>>;
}

export interface EngineHostProps {
  onConnect(connection: EngineConnection): void;
  onMessage(message: string): void;
  /** The system ended the page's process, or the page failed to load. */
  onTerminate(): void;
}

/** Hosts the engine page invisibly. Remounting it restarts the engine. */
export type EngineHost = ComponentType<EngineHostProps>;
