import PQueue from 'p-queue';
import { getRectUnion, inflateRect } from '../../../../domain/geometry/geometry';
import type { InkPath } from '../../../../domain/ink/inkPath';
import { getStrokeBounds } from '../../../../domain/ink/strokeGeometry';
import { CosStream } from '../objects/model';
import type { WriteContext } from '../writeContext';
import { ContentStream } from '../content/ContentStream';

/** One more than the most ink workers, so that none idles between two jobs. */
const MAX_RUNNING_JOB_COUNT = 4;
const BOUNDS_MARGIN_PT = 1;

/** Has the ink workers draw large groups of strokes in parallel, each as a form XObject. */
export class InkForms {
  private readonly queue = new PQueue({ concurrency: MAX_RUNNING_JOB_COUNT });
  private readonly jobs: Promise<void>[] = [];

  constructor(private readonly context: Pick<WriteContext, 'encodeInk'>) {}

  /** The form has its data only after `waitUntilEncoded`. */
  async createForm(paths: readonly InkPath[]): Promise<CosStream> {
    await this.queue.onEmpty();
    let data: Uint8Array;
    const job = this.queue.add(async () => {
      data = await this.context.encodeInk(paths);
    });
    // `waitUntilEncoded` throws the rejection, which must not count as unhandled until then.
    void Promise.allSettled([job]);
    this.jobs.push(job);

    const template = new ContentStream();
    if (paths.some(({ tool }) => tool === 'marker')) template.writeMarkerState();
    const bounds = inflateRect(getRectUnion(paths.map(getStrokeBounds)), BOUNDS_MARGIN_PT);
    const dict = template.takeFormXObject(bounds);
    dict.set('Filter', '/FlateDecode');
    return new CosStream(dict, () => data);
  }

  async waitUntilEncoded(): Promise<void> {
    await Promise.all(this.jobs);
  }
}
