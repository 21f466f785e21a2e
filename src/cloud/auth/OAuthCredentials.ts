import * as z from 'zod/mini';
import type { AppRegistration, CloudPlatform } from '../../platform/CloudPlatform';
import { CloudError, hasErrorCode } from '../CloudError';
import { encodeParameters } from '../encodeParameters';
import type { HttpClient } from '../http/HttpClient';
import { parseResponse, type HttpResponse } from '../http/response';
import type { Credentials } from './CloudSession';

export interface OAuthConfig {
  readonly authorizationUrl: string;
  readonly tokenUrl: string;
  readonly scopes: readonly string[];
  readonly usesPkce: boolean;
  readonly extraParameters?: Readonly<Record<string, string>>;
  /** True where the consent page lets the user untick a scope. */
  readonly hasOptionalScopes?: boolean;
  /** `form` is RFC 7009; `bearer` revokes the grant of the access token. */
  readonly revocation?: { readonly url: string; readonly style: 'form' | 'bearer' };
}

interface OAuthCredentialsOptions extends Pick<CloudPlatform, 'secureStorage' | 'signInBrowser'> {
  readonly config: OAuthConfig;
  readonly registration: AppRegistration;
  /** The secure storage key of the refresh token. */
  readonly tokenRef: string;
  /** Must not add a bearer token. */
  readonly http: HttpClient;
}

type FormParameters = Record<string, string | undefined>;

const tokenSchema = z.object({
  access_token: z.string(),
  refresh_token: z.nullish(z.string()),
  scope: z.nullish(z.string()),
});

export function assertScopesGranted(
  scopes: readonly string[],
  grantedScopes: readonly string[],
): void {
  const missingScope = scopes.find((scope) => !grantedScopes.includes(scope));
  if (missingScope) throw new CloudError('SCOPE_DENIED', `scope ${missingScope} was not granted`);
}

/** The authorization code flow. Only the refresh token is stored. */
export class OAuthCredentials implements Credentials {
  constructor(private readonly options: OAuthCredentialsOptions) {}

  async signIn(): Promise<string | null> {
    const { config, registration, signInBrowser } = this.options;
    const { clientId, redirectUri, returnUri } = registration;
    try {
      const grant = await signInBrowser.requestAuthorization({
        ...config,
        clientId,
        redirectUri,
        returnUri,
      });
      if (!grant) return null;
      return await this.requestTokens({
        grant_type: 'authorization_code',
        code: grant.code,
        code_verifier: grant.codeVerifier,
        redirect_uri: redirectUri,
      });
    } catch (cause) {
      if (hasErrorCode(cause, 'NETWORK', 'TIMEOUT', 'UNAVAILABLE', 'SCOPE_DENIED')) throw cause;
      throw new CloudError('SIGN_IN_FAILED', 'authorization code flow failed', { cause });
    }
  }

  async renewAccessToken(_rejectedToken?: string | null, resourceOrigin?: string): Promise<string> {
    const parameters = {
      grant_type: 'refresh_token',
      refresh_token: await this.readRefreshToken(),
    };
    if (!resourceOrigin) return this.requestTokens(parameters);
    // This response's refresh token would default to `resourceOrigin`, so the stored one stays.
    const scope = `${resourceOrigin}/.default`;
    const response = await this.postForm(this.options.config.tokenUrl, { ...parameters, scope });
    return parseResponse(response, tokenSchema).access_token;
  }

  async revokeAccess(): Promise<void> {
    const { revocation } = this.options.config;
    if (revocation?.style === 'form') {
      await this.postForm(revocation.url, { token: await this.readRefreshToken() });
    } else if (revocation) {
      const headers = { Authorization: `Bearer ${await this.renewAccessToken()}` };
      await this.options.http.sendRequest({ url: revocation.url, method: 'POST', headers });
    }
  }

  deleteCredentials(): Promise<void> {
    return this.options.secureStorage.deleteSecret(this.options.tokenRef);
  }

  private async readRefreshToken(): Promise<string> {
    const { secureStorage, tokenRef } = this.options;
    const refreshToken = await secureStorage.getSecret(tokenRef);
    if (!refreshToken) throw new CloudError('SIGN_IN_EXPIRED', `secret ${tokenRef} does not exist`);
    return refreshToken;
  }

  /** Takes no signal: abandoning the response would lose a rotated refresh token. */
  private async requestTokens(parameters: FormParameters): Promise<string> {
    const { config, secureStorage, tokenRef } = this.options;
    const tokens = parseResponse(await this.postForm(config.tokenUrl, parameters), tokenSchema);
    if (config.hasOptionalScopes && tokens.scope)
      assertScopesGranted(config.scopes, tokens.scope.split(' '));
    if (tokens.refresh_token) await secureStorage.saveSecret(tokenRef, tokens.refresh_token);
    return tokens.access_token;
  }

  private postForm(url: string, parameters: FormParameters): Promise<HttpResponse> {
    const { clientId, clientSecret } = this.options.registration;
    return this.options.http.sendRequest({
      url,
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: encodeParameters({ ...parameters, client_id: clientId, client_secret: clientSecret }),
    });
  }
}
