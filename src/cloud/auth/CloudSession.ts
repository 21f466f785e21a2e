import { hasErrorCode } from '../CloudError';
import type { AccessTokenSource } from '../http/HttpClient';

/** The persistent grant from which access tokens are obtained. */
export interface Credentials {
  /** Returns the first access token, or null when the user cancels. */
  signIn(): Promise<string | null>;
  /** Rejects with `SIGN_IN_EXPIRED` when the user must sign in again. */
  renewAccessToken(rejectedToken: string | null, resourceOrigin?: string): Promise<string>;
  revokeAccess(): Promise<void>;
  deleteCredentials(): Promise<void>;
}

/** Keeps the access tokens in memory, and runs one renewal of each at a time: Box's are single-use. */
export class CloudSession implements AccessTokenSource {
  /** By `HttpRequest.resourceOrigin`, which is undefined for the provider's API. */
  private readonly accessTokens = new Map<string | undefined, string>();
  private readonly pendingRenewals = new Map<string | undefined, Promise<string>>();

  constructor(private readonly credentials: Credentials) {}

  async signIn(): Promise<boolean> {
    await Promise.allSettled(this.pendingRenewals.values());
    const accessToken = await this.credentials.signIn();
    if (accessToken === null) return false;
    this.accessTokens.clear();
    this.accessTokens.set(undefined, accessToken);
    return true;
  }

  /** Returns false when the provider may still accept the deleted credentials. */
  async signOut(): Promise<boolean> {
    // A renewal that finished later would store its token again.
    await Promise.allSettled(this.pendingRenewals.values());
    const isRevoked = await this.credentials.revokeAccess().then(
      () => true,
      (error: unknown) => hasErrorCode(error, 'SIGN_IN_EXPIRED'),
    );
    this.accessTokens.clear();
    await this.credentials.deleteCredentials();
    return isRevoked;
  }

  async getAccessToken(
    resourceOrigin: string | undefined,
    rejectedToken?: string,
  ): Promise<string> {
    const accessToken = this.accessTokens.get(resourceOrigin);
    if (accessToken !== undefined && accessToken !== rejectedToken) return accessToken;
    const renewal =
      this.pendingRenewals.get(resourceOrigin) ?? this.renewAccessToken(resourceOrigin);
    this.pendingRenewals.set(resourceOrigin, renewal);
    return renewal;
  }

  private async renewAccessToken(resourceOrigin: string | undefined): Promise<string> {
    const rejectedToken = this.accessTokens.get(resourceOrigin) ?? null;
    this.accessTokens.delete(resourceOrigin);
    try {
      const accessToken = await this.credentials.renewAccessToken(rejectedToken, resourceOrigin);
      this.accessTokens.set(resourceOrigin, accessToken);
      return accessToken;
    } finally {
      this.pendingRenewals.delete(resourceOrigin);
    }
  }
}
