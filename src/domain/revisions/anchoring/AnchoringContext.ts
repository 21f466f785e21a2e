import type { Rect } from '../../geometry/geometry';
import type { PageSpace, SourceGeometry } from '../../geometry/pageGeometry';
import type { PageItem } from '../../items/pageItems';
import { PageCache } from '../../PageCache';
import { createTextLayout, type TextLayout } from '../../text/textLayout';
import type { Alignment } from '../alignment/alignVersions';
import { mapVersions, type VersionName, type VersionPair } from '../alignment/VersionPair';

const CACHED_PAGE_COUNT = 32;

/** A page of a file, in source points. */
export interface VersionPage {
  readonly geometry: SourceGeometry;
  readonly layout: TextLayout;
}

/** All page indexes are those of the two files. */
export interface AnchoringContext {
  readonly alignment: Alignment;
  readonly loadPage: (version: VersionName, pageIndex: number) => Promise<VersionPage>;
  getSpace(version: VersionName, pageIndex: number): PageSpace | undefined;
}

/** Items in the page points of a new page. Their `pageId` is still the old one. */
export interface Placement {
  readonly pageIndex: number;
  readonly items: readonly PageItem[];
}

/** What became of one mark, or of items that move as one piece. */
export interface Relocation {
  readonly oldItems: readonly PageItem[];
  /** Empty if the new version has no position for them. An unchanged item is the same object. */
  readonly placements: readonly Placement[];
  /** For a mark without placements: what it was on, and the new position of what surrounded that. */
  readonly missingText?: {
    readonly quotedText: string;
    readonly position: { readonly pageIndex: number; readonly rect: Rect } | null;
  };
}

/** `spaces` has the margins and gaps by page, of the versions that have any. */
export function createAnchoringContext(
  alignment: Alignment,
  readPage: AnchoringContext['loadPage'],
  spaces: Partial<VersionPair<readonly (PageSpace | undefined)[]>> = {},
): AnchoringContext {
  const caches = mapVersions(
    alignment.words,
    ({ texts }, version) =>
      new PageCache(CACHED_PAGE_COUNT, async (pageIndex) => {
        const page = await readPage(version, pageIndex);
        // The alignment's offsets do not apply to a page whose text has been recognised meanwhile.
        const isAligned = page.layout.text.startsWith(texts[pageIndex]);
        return isAligned ? page : { ...page, layout: createTextLayout([]) };
      }),
  );
  return {
    alignment,
    loadPage: (version, pageIndex) => caches[version].loadValue(pageIndex),
    getSpace: (version, pageIndex) => spaces[version]?.[pageIndex],
  };
}
