import type { ComponentType } from 'react';

export interface EngineConnection {
  postMessage(message: string): void;
  /** URLs of the fallback fonts that the engine page can read, by script. */
  readonly fontUrls: Readonly<Record<string, string>>;
  /** Returns a URL of an asset of the engine that its page can read. */
  locateAsset(name: string): Promise<string>;
}

export interface EngineHostProps {
  /** Called before the page's first message. */
  onConnect(connection: EngineConnection): void;
  onMessage(message: string): void;
  /** The system ended the page's process, or the page failed to load. */
  onTerminate(reason: string): void;
}

/** Hosts the engine page invisibly. Remounting it restarts the engine. */
export type EngineHost = ComponentType<EngineHostProps>;
