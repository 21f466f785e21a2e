/** The table of engine services. Service `x` runs in the workers of `xWorker.entry.ts`. */
import type { ZipCodec } from '../../domain/zip';
import type { AudioMethods } from './audioMethods';
import type { FormScriptMethods } from './formScriptMethods';
import type { HandwritingMethods } from './handwritingMethods';
import type { InkMethods } from './inkMethods';
import type { LayoutMethods } from './layoutMethods';
import type { QrCodeMethods } from './qrCodeMethods';
import type { RasterMethods } from './rasterMethods';
import type { RecognitionMethods } from './recognitionMethods';
import type { RevisionMethods } from './revisionMethods';
import type { ScanMethods } from './scanMethods';
import type { TextMethods } from './textMethods';
import type { WritingMethods } from './writingMethods';

/**
 * A method takes one JSON value and returns another. Its optional second parameter holds the
 * asynchronous functions through which it calls back into the app.
 */
export interface EngineServices {
  readonly writing: WritingMethods;
  readonly audio: AudioMethods;
  readonly ink: InkMethods;
  readonly layout: LayoutMethods;
  readonly qrCode: QrCodeMethods;
  readonly formScript: FormScriptMethods;
  readonly revision: RevisionMethods;
  readonly scan: ScanMethods;
  readonly zip: ZipCodec;
  readonly text: TextMethods;
  readonly handwriting: HandwritingMethods;
  readonly raster: RasterMethods;
  readonly recognition: RecognitionMethods;
}

interface ServiceOptions {
  /** A call that takes longer terminates its worker. Each callback restarts the timeout. */
  readonly timeoutMs: number;
  /** Spreads calls over one worker per background core, instead of queueing them on one. */
  readonly isParallel?: boolean;
  /** Whether cancellation also ends a running call, by terminating its worker. */
  readonly isInterruptible?: boolean;
  /** A worker that has run only this method keeps running while it is idle. */
  readonly standbyMethod?: string;
}

export const SERVICE_OPTIONS: Record<ServiceName, ServiceOptions> = {
  writing: { timeoutMs: 300_000, isInterruptible: true, standbyMethod: 'warmUp' },
  audio: { timeoutMs: 300_000 },
  ink: { timeoutMs: 30_000, isParallel: true },
  layout: { timeoutMs: 30_000 },
  qrCode: { timeoutMs: 30_000 },
  formScript: { timeoutMs: 8000, isInterruptible: true },
  revision: { timeoutMs: 300_000, isInterruptible: true },
  scan: { timeoutMs: 90_000 },
  zip: { timeoutMs: 120_000 },
  text: { timeoutMs: 60_000 },
  handwriting: { timeoutMs: 60_000 },
  raster: { timeoutMs: 120_000, isParallel: true },
  recognition: { timeoutMs: 180_000, isParallel: true, isInterruptible: true },
};

export type ServiceName = keyof EngineServices;
export const SERVICE_NAMES = Object.keys(SERVICE_OPTIONS) as ServiceName[];

/** Reading has a scheduler of its own. */
export const WORKER_NAMES = ['reading', ...SERVICE_NAMES] as const;
export type WorkerName = (typeof WORKER_NAMES)[number];

export type MethodName<Service extends ServiceName> = keyof EngineServices[Service] & string;

export type MethodTypes<
  Service extends ServiceName,
  Method extends MethodName<Service>,
> = EngineServices[Service][Method] extends (
  parameters: infer Parameters,
  callbacks: infer Callbacks,
) => infer Result
  ? { parameters: Parameters; callbacks: Callbacks; result: Awaited<Result> }
  : never;
