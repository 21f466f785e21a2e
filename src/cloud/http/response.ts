import * as z from 'zod/mini';
import { CloudError, type CloudErrorCode } from '../CloudError';

export interface ResponseHead {
  readonly status: number;
  readonly headers: { get(name: string): string | null };
}

export interface HttpResponse extends ResponseHead {
  readonly text: string;
}

/** Null when the body is not JSON of this shape. */
export function tryParseResponse<Body>(
  { text }: HttpResponse,
  schema: z.ZodMiniType<Body>,
): Body | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function parseResponse<Body>(response: HttpResponse, schema: z.ZodMiniType<Body>): Body {
  const body = tryParseResponse(response, schema);
  if (body === null) {
    throw new CloudError(
      'UNEXPECTED_REPLY',
      `body of a response with status ${response.status} does not match its schema`,
    );
  }
  return body;
}

/** Extracts the error identifier of Dropbox, Google, Microsoft, Box or an OAuth endpoint. */
const errorReasonSchema = z.union([
  z.pipe(
    z.object({ error_summary: z.string() }),
    z.transform((body) => body.error_summary),
  ),
  z.pipe(
    z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) }),
    z.transform((body) => body.error.errors.map(({ reason }) => reason).join()),
  ),
  z.pipe(
    z.object({ error: z.object({ code: z.string() }) }),
    z.transform((body) => body.error.code),
  ),
  z.pipe(
    z.object({ code: z.string() }),
    z.transform((body) => body.code),
  ),
  z.pipe(
    z.object({ error: z.string() }),
    z.transform((body) => body.error),
  ),
]);

/** Checked before the status, because Dropbox's 409 and Google's 403 have many meanings. */
const CODES_BY_REASON: readonly [RegExp, CloudErrorCode][] = [
  [
    /insufficient_space|storageQuotaExceeded|quotaLimitReached|storage_limit_exceeded/,
    'DRIVE_FULL',
  ],
  [/too_many_write_operations|[rR]ateLimitExceeded|^reset\//, 'UNAVAILABLE'],
  [/parts_mismatch|operation_blocked_temporary|name_temporarily_reserved/, 'UNAVAILABLE'],
  [/access_restricted/, 'ACCESS_RESTRICTED'],
  [/\blocked\b|access_denied_item_locked|resourceLocked/, 'LOCKED'],
  [/upload_traffic_limit_reached/, 'UPLOAD_LIMIT_REACHED'],
  [/path\/conflict|nameAlreadyExists|item_name_in_use/, 'NAME_CONFLICT'],
  [/not_found|\bclosed\b/, 'NOT_FOUND'],
  [/invalid_grant|interaction_required|insufficientPermissions/, 'SIGN_IN_EXPIRED'],
  [/file_size_limit_exceeded|too_large/, 'UPLOAD_TOO_LARGE'],
  [/no_write_permission|restricted_content/, 'FORBIDDEN'],
];

const CODES_BY_STATUS: Readonly<Partial<Record<number, CloudErrorCode>>> = {
  // Box is still preparing the download or the commit.
  202: 'UNAVAILABLE',
  401: 'SIGN_IN_EXPIRED',
  403: 'FORBIDDEN',
  404: 'NOT_FOUND',
  410: 'NOT_FOUND',
  413: 'UPLOAD_TOO_LARGE',
  429: 'UNAVAILABLE',
  507: 'DRIVE_FULL',
};

/** The header holds either seconds or a date. */
function parseRetryAfterMs(header: string | null): number {
  if (!header) return 0;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

export function createResponseError(response: HttpResponse): CloudError {
  const reason = tryParseResponse(response, errorReasonSchema) ?? '';
  const code =
    CODES_BY_REASON.find(([pattern]) => pattern.test(reason))?.[1] ??
    CODES_BY_STATUS[response.status] ??
    (response.status >= 500 ? 'UNAVAILABLE' : 'UNEXPECTED_REPLY');
  return new CloudError(
    code,
    `request failed with status ${response.status} and reason "${reason}"`,
    {
      retryAfterMs: parseRetryAfterMs(response.headers.get('Retry-After')),
    },
  );
}
