export type CloudErrorCode =
  | 'NETWORK'
  | 'TIMEOUT'
  /** Throttled, or a server error. */
  | 'UNAVAILABLE'
  | 'SIGN_IN_EXPIRED'
  | 'SIGN_IN_FAILED'
  | 'SCOPE_DENIED'
  | 'FORBIDDEN'
  | 'ACCESS_RESTRICTED'
  | 'LOCKED'
  | 'NOT_FOUND'
  | 'NAME_CONFLICT'
  | 'DRIVE_FULL'
  | 'UPLOAD_LIMIT_REACHED'
  | 'UPLOAD_TOO_LARGE'
  | 'DOWNLOAD_TOO_LARGE'
  /** The file was replaced during its download. */
  | 'CONTENT_CHANGED'
  | 'CONTENT_MISMATCH'
  | 'UNEXPECTED_REPLY';

interface CloudErrorOptions extends ErrorOptions {
  readonly retryAfterMs?: number;
}

/** `message` never holds a token, a URL or a response body, because it can reach the device log. */
export class CloudError extends Error {
  override readonly name = 'CloudError';
  readonly retryAfterMs: number;

  constructor(
    readonly code: CloudErrorCode,
    message: string,
    options: CloudErrorOptions = {},
  ) {
    super(message, options);
    this.retryAfterMs = options.retryAfterMs ?? 0;
  }
}

export function hasErrorCode(error: unknown, ...codes: CloudErrorCode[]): boolean {
  return error instanceof CloudError && codes.includes(error.code);
}
