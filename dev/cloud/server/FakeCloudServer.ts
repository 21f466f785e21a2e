import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { CloudProvider } from '../../../src/platform/CloudPlatform';
import { createFakeRegistrations } from '../fakeCloudAddress';
import { fakeBox } from './fakeBox';
import { FakeDrive, RequestRejectedError } from './FakeDrive';
import { fakeDropbox } from './fakeDropbox';
import { fakeGoogleDrive } from './fakeGoogleDrive';
import { FakeOAuth } from './FakeOAuth';
import { fakeOneDrive } from './fakeOneDrive';
import type { FakeProvider } from './FakeProvider';
import { FaultInjector } from './FaultInjector';

/** Speaks the four providers' protocols on an ephemeral loopback port. Its state is in memory. */
export class FakeCloudServer {
  readonly drives = {} as Record<CloudProvider, FakeDrive>;
  readonly oauth = {} as Record<CloudProvider, FakeOAuth>;
  readonly faults = new FaultInjector();
  private readonly httpServer: Server;

  static async start(): Promise<FakeCloudServer> {
    const server = new FakeCloudServer();
    await once(server.httpServer.listen(0, '127.0.0.1'), 'listening');
    return server;
  }

  private constructor() {
    const app = new Hono<{ Bindings: HttpBindings }>()
      .use(this.faults.applyFaults)
      .use(cors({ exposeHeaders: ['*'], maxAge: 600 }))
      .route('/', this.createProviderApp('dropbox', fakeDropbox))
      .route('/', this.createProviderApp('gdrive', fakeGoogleDrive))
      .route('/', this.createProviderApp('onedrive', fakeOneDrive))
      .route('/', this.createProviderApp('box', fakeBox));
    const handleRequest = getRequestListener(app.fetch, { overrideGlobalObjects: false });
    this.httpServer = createServer((request, response) => void handleRequest(request, response));
  }

  get origin(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async close(): Promise<void> {
    this.httpServer.close().closeAllConnections();
    await once(this.httpServer, 'close');
  }

  private createProviderApp(provider: CloudProvider, fake: FakeProvider): Hono {
    this.drives[provider] = new FakeDrive(fake.driveRules);
    this.oauth[provider] = new FakeOAuth(fake.oauthRules, createFakeRegistrations('')[provider]);
    const app = new Hono();
    app.onError((error, context) =>
      fake.formatRejection(
        context,
        error instanceof RequestRejectedError
          ? error
          : new RequestRejectedError('badRequest', error.message),
      ),
    );
    this.oauth[provider].addRoutes(app);
    fake.addRoutes(app, this.drives[provider], this.oauth[provider]);
    return app;
  }
}
