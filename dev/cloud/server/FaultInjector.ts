import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import type { MiddlewareHandler } from 'hono';

type FaultEffect =
  /** Answers instead of the provider. */
  | {
      readonly type: 'reply';
      readonly status: number;
      readonly headers?: Record<string, string>;
      readonly body?: string;
    }
  /**
   * The provider handles the request. Then `dropReply` closes the connection, `cut` closes it after
   * half of the reply, `stall` leaves it open there, and `corrupt` inverts the first byte.
   */
  | { readonly type: 'dropReply' | 'cut' | 'stall' | 'corrupt' };

export interface Fault {
  /** Tested against "<METHOD> /<host>/<path>?<query>". */
  readonly pattern: RegExp;
  readonly effect: FaultEffect;
  /** Matching requests that pass before the first failure. Defaults to 0. */
  readonly skipCount?: number;
  /** Defaults to 1. */
  readonly failureCount?: number;
}

export class FaultInjector {
  /** Every request so far, in the format of `Fault.pattern`. */
  readonly requestLines: string[] = [];
  /** The total size of their bodies. */
  requestBodyBytes = 0;
  private readonly matchCounts = new Map<Fault, number>();

  injectFault(fault: Fault): void {
    this.matchCounts.set(fault, 0);
  }

  clearFaults(): void {
    this.matchCounts.clear();
  }

  readonly applyFaults: MiddlewareHandler<{ Bindings: HttpBindings }> = async (context, next) => {
    const effect = this.recordRequest(`${context.req.method} ${context.env.incoming.url}`);
    // Replying to a partly sent request would reset the connection instead.
    const { byteLength } = await context.req.arrayBuffer();
    this.requestBodyBytes += byteLength;
    if (effect?.type === 'reply') return new Response(effect.body, effect);
    await next();
    if (!effect) return;

    const { outgoing } = context.env;
    const { status, headers } = context.res;
    const body = Buffer.from(new Uint8Array(await context.res.arrayBuffer()));
    const firstHalf = body.subarray(0, body.length >> 1);
    // An empty reply announces one byte, so that it too can be incomplete.
    outgoing.writeHead(status, {
      ...Object.fromEntries(headers),
      'content-length': body.length || 1,
    });
    if (effect.type === 'dropReply') outgoing.destroy();
    else if (effect.type === 'cut') outgoing.write(firstHalf, () => outgoing.destroy());
    else if (effect.type === 'stall') outgoing.write(firstHalf);
    else outgoing.end(body.fill(~body[0], 0, 1));
    context.res = undefined;
    context.res = RESPONSE_ALREADY_SENT;
  };

  private recordRequest(requestLine: string): FaultEffect | null {
    this.requestLines.push(requestLine);
    for (const [fault, matchCount] of this.matchCounts) {
      const { pattern, effect, skipCount = 0, failureCount = 1 } = fault;
      if (!pattern.test(requestLine)) continue;
      this.matchCounts.set(fault, matchCount + 1);
      if (matchCount >= skipCount && matchCount < skipCount + failureCount) return effect;
    }
    return null;
  }
}
