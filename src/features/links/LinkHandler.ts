import type { PagePointer } from '../../canvas/input/pagePointer';
import type { Editor } from '../../editor/Editor';
import { containsPoint, inflateRect } from '../../domain/geometry/geometry';
import type { PdfLink } from '../../domain/pdfContent';
import type { LinkOpener } from '../../platform/system';
import { showConfirmDialog, showError, showToast } from '../../ui';
import type { PageCache } from '../../domain/PageCache';
import { getOpenableUrl } from './externalLink';
import type { NavigationStore } from '../../editor/navigation/NavigationStore';
import { INPUT_PRIORITY, type InputHandler } from '../../editor/tools/InputHandler';

/** Tried in order, so that the nearest of several small links takes precedence. */
const TAP_TOLERANCES_DP = [0, 3, 6, 10];

export function findTappedLink(
  links: readonly PdfLink[],
  { point, scale }: Pick<PagePointer, 'point' | 'scale'>,
): PdfLink | null {
  for (const toleranceDp of TAP_TOLERANCES_DP) {
    const link = links.findLast(({ rect }) =>
      containsPoint(inflateRect(rect, toleranceDp / scale), point),
    );
    if (link) return link;
  }
  return null;
}

/** Follows a tapped link. */
export class LinkHandler implements InputHandler {
  readonly priority = INPUT_PRIORITY.link;

  constructor(
    private readonly editor: Pick<Editor, 'tools'>,
    private readonly links: PageCache<PdfLink[]>,
    private readonly navigation: NavigationStore,
    private readonly linkOpener: LinkOpener,
  ) {}

  handleTap(pointer: PagePointer): boolean {
    if (!this.editor.tools.activeTool.targets?.pdfContent) return false;
    const links = this.links.getLoadedValue(pointer.pageIndex);
    if (links === undefined) {
      this.links.loadValue(pointer.pageIndex).then(
        () => this.handleTap(pointer),
        (error: unknown) => showError(error, 'Couldn’t read the PDF'),
      );
      return false;
    }
    const target = findTappedLink(links, pointer)?.target;
    if (target?.type === 'internal') void this.navigation.jumpTo(target.destination);
    if (target?.type === 'external') void this.openExternalLink(target.uri);
    return target !== undefined;
  }

  private async openExternalLink(uri: string): Promise<void> {
    const url = getOpenableUrl(uri);
    if (url === null)
      return showToast('This link wasn’t opened. Only web and email links are safe to open.');
    const title = url.startsWith('mailto:') ? 'Write to this address?' : 'Open this link?';
    if (!(await showConfirmDialog({ title, message: url, confirmLabel: 'Open' }))) return;
    await this.linkOpener
      .openUrl(url)
      .catch(() => showToast('No app on this device can open this link.', { tone: 'error' }));
  }
}
