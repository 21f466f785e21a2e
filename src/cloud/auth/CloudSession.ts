import { hasErrorCode } from '../CloudError';
import type { AccessTokenSource } from '../http/HttpClient';

/** The long-lived half of a sign-in. */
export interface Credentials {
  /** Returns the first access token, or null when the user cancels. */
  signIn(): Promise<string | null>;
  /** Rejects with `SIGN_IN_EXPIRED` when the user must sign in again. */
  renewAccessToken(rejectedToken: string | null): Promise<string>;
  revokeAccess(): Promise<void>;
  deleteCredentials(): Promise<void>;
}

/** Keeps the access token in memory, and runs one renewal at a time: Box's are single-use. */
export class CloudSession implements AccessTokenSource {
  private accessToken: string | null = null;
  private pendingRenewal: Promise<string> | null = null;

  constructor(private readonly credentials: Credentials) {}

  async signIn(): Promise<boolean> {
    await Promise.allSettled([this.pendingRenewal]);
    const accessToken = await this.credentials.signIn();
    if (accessToken !== null) this.accessToken = accessToken;
    return accessToken !== null;
  }

  /** Returns false when the provider may still honour the deleted credentials. */
  async signOut(): Promise<boolean> {
    // A renewal that finished later would store its token again.
    await Promise.allSettled([this.pendingRenewal]);
    const isRevoked = await this.credentials.revokeAccess().then(
      () => true,
      (error: unknown) => hasErrorCode(error, 'SIGN_IN_EXPIRED'),
    );
    this.accessToken = null;
    await this.credentials.deleteCredentials();
    return isRevoked;
  }

  async getAccessToken(rejectedToken?: string): Promise<string> {
    if (this.accessToken !== null && this.accessToken !== rejectedToken) return this.accessToken;
    this.pendingRenewal ??= this.renewAccessToken();
    return this.pendingRenewal;
  }

  private async renewAccessToken(): Promise<string> {
    const rejectedToken = this.accessToken;
    this.accessToken = null;
    try {
      this.accessToken = await this.credentials.renewAccessToken(rejectedToken);
      return this.accessToken;
    } finally {
      this.pendingRenewal = null;
    }
  }
}
