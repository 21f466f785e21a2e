import type { Context, Hono } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import {
  assertRequest,
  type DriveRules,
  type FakeDrive,
  type FakeItem,
  type RequestRejectedError,
} from './FakeDrive';
import type { FakeOAuth, OAuthRules } from './FakeOAuth';

/** One provider's wire protocol. Route paths start with the real service's host. */
export interface FakeProvider {
  readonly driveRules: DriveRules;
  readonly oauthRules: OAuthRules;
  formatRejection(context: Context, error: RequestRejectedError): Response;
  addRoutes(app: Hono, drive: FakeDrive, oauth: FakeOAuth): void;
}

export type RejectionCodes = Record<RequestRejectedError['reason'], [ContentfulStatusCode, string]>;

export async function readBody(context: Context): Promise<Buffer> {
  return Buffer.from(await context.req.arrayBuffer());
}

export function readJson<Body>(context: Context): Promise<Body> {
  const contentType = context.req.header('Content-Type');
  assertRequest(
    contentType?.startsWith('application/json'),
    `Content-Type ${contentType} is not JSON`,
  );
  return context.req.json();
}

export function slicePage(
  items: FakeItem[],
  offset: number,
  limit: number,
): { items: FakeItem[]; nextOffset: number | null } {
  const endOffset = offset + limit;
  return {
    items: items.slice(offset, endOffset),
    nextOffset: endOffset < items.length ? endOffset : null,
  };
}

/** Reads an upload chunk, and checks it against its `Content-Range`. */
export async function readChunk(
  context: Context,
): Promise<{ chunk: Buffer; offset: number; isLast: boolean }> {
  const chunk = await readBody(context);
  const header = context.req.header('Content-Range') ?? '';
  const [offset, lastOffset, totalBytes] =
    /^bytes (\d+)-(\d+)\/(\d+)$/.exec(header)?.slice(1).map(Number) ?? [];
  assertRequest(
    lastOffset - offset + 1 === chunk.length && lastOffset < totalBytes,
    `Content-Range "${header}" does not match a body of ${chunk.length} bytes`,
  );
  return { chunk, offset, isLast: lastOffset + 1 === totalBytes };
}

/** Sends `content`, or the part that the request's `Range` header selects. */
export function sendContent(context: Context, content: Buffer): Response {
  const range = /^bytes=(\d+)-(\d*)$/.exec(context.req.header('Range') ?? '');
  const bytes = content as Uint8Array<ArrayBuffer>;
  context.header('Content-Type', 'application/octet-stream');
  if (!range) return context.body(bytes);
  const offset = Number(range[1]);
  if (offset >= bytes.length) return context.body(null, 416);
  const lastOffset = Math.min(Number(range[2] || Infinity), bytes.length - 1);
  context.header('Content-Range', `bytes ${offset}-${lastOffset}/${bytes.length}`);
  return context.body(bytes.subarray(offset, lastOffset + 1), 206);
}
