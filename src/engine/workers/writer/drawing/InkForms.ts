import PQueue from 'p-queue';
import type { InkCommand } from '../../../../domain/drawing/drawCommands';
import { getRectUnion, inflateRect } from '../../../../domain/geometry/geometry';
import { getStrokeBounds } from '../../../../domain/ink/strokeGeometry';
import { CosStream } from '../objects/model';
import type { WriteContext } from '../writeContext';
import { ContentStream } from '../content/ContentStream';

/** One more than the most ink workers, so that none idles between two jobs. */
const MAX_RUNNING_JOB_COUNT = 4;
const BOUNDS_MARGIN_PT = 1;

/** A command's path is usually a whole stroke, whose other fields would enlarge the message. */
function omitItemFields(command: InkCommand): InkCommand {
  const { tool, color, widthPt, encodedPoints } = command.path;
  return { ...command, path: { tool, color, widthPt, encodedPoints } };
}

/** Has the ink workers draw large groups of strokes in parallel, each as a form XObject. */
export class InkForms {
  private readonly queue = new PQueue({ concurrency: MAX_RUNNING_JOB_COUNT });
  private readonly jobs: Promise<void>[] = [];

  constructor(private readonly context: Pick<WriteContext, 'encodeInk'>) {}

  /** The form has its data only after `waitUntilEncoded`. */
  async createForm(commands: readonly InkCommand[]): Promise<CosStream> {
    await this.queue.onEmpty();
    let data: Uint8Array;
    const job = this.queue.add(async () => {
      data = await this.context.encodeInk(commands.map(omitItemFields));
    });
    // `waitUntilEncoded` throws the rejection, which must not count as unhandled until then.
    void Promise.allSettled([job]);
    this.jobs.push(job);

    const template = new ContentStream();
    for (const { paint } of commands) template.addBlendState(paint);
    const bounds = getRectUnion(commands.map(({ path }) => getStrokeBounds(path)));
    const dict = template.takeFormXObject(inflateRect(bounds, BOUNDS_MARGIN_PT));
    dict.set('Filter', '/FlateDecode');
    return new CosStream(dict, () => data);
  }

  async waitUntilEncoded(): Promise<void> {
    await Promise.all(this.jobs);
  }
}
