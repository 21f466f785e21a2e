import { action, makeObservable, observableRef, runInAction } from 'mobx';
import type { PagePointer } from '../../canvas/input/pagePointer';
import type { PageCache } from '../../domain/PageCache';
import type { PdfLink } from '../../domain/pdfContent';
import { findCrossReference } from '../../domain/structure/references';
import { splitByStyle } from '../../domain/structure/textLines';
import { isAbortError } from '../../domain/task';
import { findGlyphOffset } from '../../domain/text/textGeometry';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { findReferencePreview, loadLinkPreview, type Preview } from './findPreview';
import { findTappedLink } from './LinkHandler';

const MAX_TEXT_DISTANCE_DP = 16;

export type PreviewOrigin = Pick<PagePointer, 'pageIndex' | 'point' | 'scale'>;

/** The preview of the link or reference that was pressed last. */
export class PreviewStore {
  preview: (Preview & { readonly origin: PreviewOrigin }) | null = null;
  private controller: AbortController | null = null;

  constructor(
    private readonly reader: Pick<ReaderContext, 'textSource' | 'structureSource' | 'reportError'>,
    private readonly links: PageCache<PdfLink[]>,
  ) {
    makeObservable(this, { preview: observableRef, closePreview: action });
  }

  /** Shows nothing if `origin` is on neither a link nor a reference with a target. */
  showPreview(origin: PreviewOrigin): void {
    this.closePreview();
    const { signal } = (this.controller = new AbortController());
    this.findPreview(origin, signal).then(
      (preview) =>
        signal.aborted || runInAction(() => (this.preview = preview && { ...preview, origin })),
      (error: unknown) => isAbortError(error) || this.reader.reportError(error),
    );
  }

  closePreview(): void {
    this.controller?.abort();
    this.preview = null;
  }

  private async findPreview(origin: PreviewOrigin, signal: AbortSignal): Promise<Preview | null> {
    const { pageIndex, point, scale } = origin;
    const [links, layout] = await Promise.all([
      this.links.loadValue(pageIndex),
      this.reader.textSource.loadLayout(pageIndex),
    ]);
    const target = findTappedLink(links, origin)?.target;
    if (target?.type === 'internal') return loadLinkPreview(this.reader, target.destination);
    const offset = findGlyphOffset(layout, point, MAX_TEXT_DISTANCE_DP / scale);
    // In program code, "[4]" is an index.
    if (
      offset === null ||
      splitByStyle(layout, { start: offset, end: offset + 1 })[0].style?.face === 'monospace'
    )
      return null;
    const reference = findCrossReference(layout.text, offset);
    return reference
      ? findReferencePreview(this.reader, reference, { pageIndex, offset }, signal)
      : null;
  }
}
