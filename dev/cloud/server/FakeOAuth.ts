import type { Context, Hono, MiddlewareHandler } from 'hono';
import { hash, randomUUID } from 'node:crypto';
import type { AppRegistration } from '../../../src/platform/CloudPlatform';
import { assertRequest, RequestRejectedError } from './FakeDrive';
import { renderConsentPage } from './renderConsentPage';

type OAuthParameters = Partial<Record<string, string>>;

export interface OAuthRules {
  readonly displayName: string;
  readonly authorizationPath: string;
  readonly tokenPath: string;
  /** An RFC 7009 endpoint, where the provider has one. */
  readonly revocationPath?: string;
  readonly requiredScopes: readonly string[];
  readonly refreshRotation: 'none' | 'reusable' | 'singleUse';
  isRefreshTokenRequested(authorization: OAuthParameters): boolean;
}

/** One consent. Revoking any of its tokens revokes all of them. */
interface Grant {
  readonly authorization: OAuthParameters;
  isRevoked: boolean;
}

const LOOPBACK_URI_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?\//;

export class FakeOAuth {
  refreshCount = 0;
  /** How many of the next authorised requests get the provider's own rate-limit error. */
  throttledRequestCount = 0;
  /** Replaces the `scope` of token replies, as when a user unticks a permission. */
  grantedScope: string | null = null;
  private readonly codes = new Map<string, Grant>();
  private readonly accessTokens = new Map<string, Grant>();
  private readonly resourceOriginsByToken = new Map<string, string | undefined>();
  private readonly refreshTokens = new Map<string, Grant>();

  constructor(
    private readonly rules: OAuthRules,
    private readonly registration: Omit<AppRegistration, 'redirectUri'>,
  ) {}

  get hasActiveGrant(): boolean {
    return [...this.refreshTokens.values()].some((grant) => !grant.isRevoked);
  }

  /** Issues a token without the consent page, for the providers' own SDKs. */
  issueAccessToken(): string {
    return issueToken(this.accessTokens, { authorization: {}, isRevoked: false });
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  revokeAllGrants(): void {
    for (const grant of this.refreshTokens.values()) grant.isRevoked = true;
  }

  /** A token is valid for one `resourceOrigin`, which is undefined for the provider's API. */
  getBearerGrant(context: Context, resourceOrigin?: string): Grant {
    const token = /^Bearer (.+)$/.exec(context.req.header('Authorization') ?? '')?.[1];
    const grant = this.accessTokens.get(token ?? '');
    if (
      !grant ||
      grant.isRevoked ||
      this.resourceOriginsByToken.get(token ?? '') !== resourceOrigin
    )
      throw new RequestRejectedError('unauthorized');
    return grant;
  }

  readonly requireBearer: MiddlewareHandler = (context, next) => {
    this.getBearerGrant(context);
    if (this.throttledRequestCount === 0) return next();
    this.throttledRequestCount--;
    throw new RequestRejectedError('throttled');
  };

  addRoutes(app: Hono): void {
    const { authorizationPath, tokenPath, revocationPath, displayName } = this.rules;
    app.get(authorizationPath, (context) => {
      this.checkAuthorization(context.req.query());
      return context.html(renderConsentPage(displayName));
    });
    app.post(authorizationPath, (context) => this.handleConsent(context));
    app.post(tokenPath, async (context) => {
      const form = await readForm(context);
      if (!this.isRegisteredClient(form)) return context.json({ error: 'invalid_client' }, 400);
      const tokens =
        form.grant_type === 'refresh_token' ? this.redeemRefreshToken(form) : this.redeemCode(form);
      return tokens ? context.json(tokens) : context.json({ error: 'invalid_grant' }, 400);
    });
    if (revocationPath) app.post(revocationPath, (context) => this.handleRevocation(context));
  }

  private isRegisteredClient(form: OAuthParameters): boolean {
    const { clientId, clientSecret } = this.registration;
    return form.client_id === clientId && form.client_secret === clientSecret;
  }

  private checkAuthorization(query: OAuthParameters): void {
    const scopes = query.scope?.split(' ') ?? [];
    assertRequest(
      query.client_id === this.registration.clientId,
      `client_id "${query.client_id}" is unknown`,
    );
    assertRequest(
      query.response_type === 'code',
      `response_type "${query.response_type}" is not "code"`,
    );
    assertRequest(
      LOOPBACK_URI_PATTERN.test(query.redirect_uri ?? ''),
      `redirect_uri "${query.redirect_uri}" is not a loopback URI`,
    );
    assertRequest(query.state, 'state is missing');
    assertRequest(!query.client_secret, 'client_secret must not be in the URL');
    assertRequest(
      this.rules.requiredScopes.every((scope) => scopes.includes(scope)),
      `scope "${query.scope}" is insufficient`,
    );
    assertRequest(
      this.registration.clientSecret || query.code_challenge_method === 'S256',
      `code_challenge_method "${query.code_challenge_method}" is not "S256"`,
    );
  }

  private async handleConsent(context: Context): Promise<Response> {
    const authorization = context.req.query();
    this.checkAuthorization(authorization);
    const url = new URL(authorization.redirect_uri!);
    url.searchParams.set('state', authorization.state!);
    if ((await readForm(context)).decision === 'allow') {
      url.searchParams.set('code', issueToken(this.codes, { authorization, isRevoked: false }));
    } else {
      url.searchParams.set('error', 'access_denied');
    }
    return context.redirect(url.href, 303);
  }

  private async handleRevocation(context: Context): Promise<Response> {
    const form = await readForm(context);
    const grant =
      this.refreshTokens.get(form.token ?? '') ?? this.accessTokens.get(form.token ?? '');
    if (!grant || (this.registration.clientSecret && !this.isRegisteredClient(form))) {
      return context.json({ error: 'invalid_token' }, 400);
    }
    grant.isRevoked = true;
    return context.body(null, 200);
  }

  private redeemCode(form: OAuthParameters): object | null {
    const grant = this.codes.get(form.code ?? '');
    this.codes.delete(form.code ?? '');
    if (!grant || form.grant_type !== 'authorization_code') return null;
    const { redirect_uri: redirectUri, code_challenge: challenge } = grant.authorization;
    const isVerified =
      this.registration.clientSecret ||
      hash('sha256', form.code_verifier ?? '', 'base64url') === challenge;
    if (!isVerified || form.redirect_uri !== redirectUri) return null;
    return this.issueTokens(grant, this.rules.isRefreshTokenRequested(grant.authorization));
  }

  private redeemRefreshToken({
    refresh_token: token = '',
    scope = '',
  }: OAuthParameters): object | null {
    this.refreshCount++;
    const grant = this.refreshTokens.get(token);
    if (!grant || grant.isRevoked) return null;
    if (this.rules.refreshRotation === 'singleUse') this.refreshTokens.delete(token);
    return this.issueTokens(
      grant,
      this.rules.refreshRotation !== 'none',
      /^(.+)\/\.default$/.exec(scope)?.[1],
    );
  }

  private issueTokens(
    grant: Grant,
    includesRefreshToken: boolean,
    resourceOrigin?: string,
  ): object {
    const accessToken = issueToken(this.accessTokens, grant);
    this.resourceOriginsByToken.set(accessToken, resourceOrigin);
    return {
      token_type: 'bearer',
      expires_in: 3600,
      scope: this.grantedScope ?? grant.authorization.scope,
      access_token: accessToken,
      refresh_token: includesRefreshToken ? issueToken(this.refreshTokens, grant) : undefined,
    };
  }
}

function issueToken(tokens: Map<string, Grant>, grant: Grant): string {
  // The punctuation fails a client that does not form-encode tokens.
  const token = `fake-token/+${randomUUID()}=`;
  tokens.set(token, grant);
  return token;
}

async function readForm(context: Context): Promise<OAuthParameters> {
  const contentType = context.req.header('Content-Type');
  assertRequest(
    contentType?.startsWith('application/x-www-form-urlencoded'),
    `Content-Type ${contentType} is not a form`,
  );
  return Object.fromEntries(new URLSearchParams(await context.req.text()));
}
