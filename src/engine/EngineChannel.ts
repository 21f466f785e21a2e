import type { EngineConnection, EngineHostProps } from '../platform/EngineHost';
import { createJsonPort, createRpc, type Rpc } from './rpc/createRpc';
import { READY_MESSAGE, type AssetApi, type CallbackApi, type EngineApi } from './rpc/engineApi';
import { PdfError } from './rpc/types';

const HEARTBEAT_INTERVAL_MS = 5000;
/** Counted in intervals, not elapsed time, so that a suspended app does not time out. */
const MAX_MISSED_HEARTBEAT_COUNT = 6;

/** The connection to one instance of the engine page, from its mounting to its termination. */
export class EngineChannel {
  readonly rpc: Rpc<EngineApi>;
  readonly hostProps: EngineHostProps = {
    onConnect: (connection) => (this.connection = connection),
    onMessage: (message) => {
      this.missedHeartbeatCount = 0;
      if (this.isClosed) return;
      if (message === READY_MESSAGE) this.handleReady();
      else this.listener?.(message);
    },
    onTerminate: (reason) => this.close(reason),
  };

  private connection: EngineConnection | null = null;
  private isReady = false;
  private listener: ((message: string) => void) | null = null;
  private readonly unsentMessages: string[] = [];
  private pendingCallCount = 0;
  private missedHeartbeatCount = 0;
  private heartbeatTimer: ReturnType<typeof setInterval> | null = null;

  constructor(
    readonly channelId: number,
    callbacks: CallbackApi,
    /** Set where workers cannot read the host's URLs. Returns a URL that they can read. */
    private readonly sendAsset?: (url: string) => Promise<string>,
  ) {
    const port = createJsonPort({
      postMessage: (message) => {
        if (this.isClosed) return;
        if (this.isReady) this.connection?.postMessage(message);
        else this.unsentMessages.push(message);
      },
      setListener: (listener) => (this.listener = listener),
    });
    const appApi: CallbackApi & AssetApi = {
      invokeCallback: (...args) => callbacks.invokeCallback(...args),
      locateAssets: (names) => this.locateAssets(names),
    };
    this.rpc = createRpc<EngineApi>(port, appApi);
  }

  get isClosed(): boolean {
    return this.rpc.$closed;
  }

  /** Closes the channel, which rejects `call`, if the page stops responding while it is pending. */
  async monitorCall<Result>(call: Promise<Result>): Promise<Result> {
    this.pendingCallCount++;
    this.heartbeatTimer ??= setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    try {
      return await call;
    } finally {
      if (--this.pendingCallCount === 0) {
        clearInterval(this.heartbeatTimer);
        this.heartbeatTimer = null;
      }
    }
  }

  close(reason: string): void {
    this.rpc.$close(new PdfError('ENGINE_FAILED', reason));
  }

  private handleReady(): void {
    const { connection } = this;
    if (this.isReady || !connection)
      return this.close(`unexpected READY_MESSAGE with isReady ${this.isReady}`);
    this.isReady = true;
    this.configurePage(connection).catch((error: unknown) => this.close(String(error)));
    for (const message of this.unsentMessages.splice(0)) connection.postMessage(message);
  }

  private async configurePage(connection: EngineConnection): Promise<void> {
    const fontUrls = { ...connection.fontUrls };
    if (this.sendAsset) {
      for (const [name, url] of Object.entries(fontUrls))
        fontUrls[name] = await this.sendAsset(url);
    }
    await this.rpc.configure.asEvent(fontUrls);
  }

  private async locateAssets(names: readonly string[]): Promise<Record<string, string>> {
    if (!this.connection) throw new Error('locateAssets was called before onConnect');
    const urls: Record<string, string> = {};
    for (const name of names) {
      const url = await this.connection.locateAsset(name);
      urls[name] = this.sendAsset ? await this.sendAsset(url) : url;
    }
    return urls;
  }

  private sendHeartbeat(): void {
    if (this.missedHeartbeatCount++ < MAX_MISSED_HEARTBEAT_COUNT) {
      // Rejects only when the channel closes, which the monitored calls report.
      this.rpc.checkLiveness().catch(() => undefined);
    } else {
      this.close(`the engine page missed ${MAX_MISSED_HEARTBEAT_COUNT} heartbeats`);
    }
  }
}
