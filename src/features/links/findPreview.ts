/** Finds what a link or a reference points to. */
import type { PageStructureSource } from '../../documents/PageStructureSource';
import type { Destination } from '../../domain/pdfContent';
import type { ContentBlock, PageStructure } from '../../domain/structure/pageStructure';
import { findBlockFrom } from '../../domain/structure/readingOrder';
import { listPreviewBlocks, type CrossReference } from '../../domain/structure/references';
import { throwIfAborted } from '../../domain/task';
import { createReflowedBlock, type ReflowedBlock } from '../../editor/reflow/reflowedBlock';
import type { PageTextSource } from '../../search/PageTextSource';

/** Bounds the work for a name or a number that many pages have. */
const MAX_READ_PAGE_COUNT = 200;
const MAX_ANALYSED_PAGE_COUNT = 12;

interface PreviewSources {
  readonly textSource: Pick<PageTextSource, 'searchPages' | 'loadPageText'>;
  readonly structureSource: Pick<PageStructureSource, 'loadStructure'>;
}

export interface Preview {
  readonly destination: Destination;
  /** Empty if the target is a blank page. */
  readonly blocks: readonly ReflowedBlock[];
}

function listBlocks(
  structure: PageStructure,
  pageIndex: number,
  target: ContentBlock,
  isCitation: boolean,
): ReflowedBlock[] {
  return listPreviewBlocks(structure, target, isCitation).map((block) =>
    createReflowedBlock(structure, pageIndex, block),
  );
}

export async function loadLinkPreview(
  { structureSource }: PreviewSources,
  destination: Destination,
): Promise<Preview> {
  // A destination below a page's text refers to the start of the next page.
  for (const pageIndex of [destination.pageIndex, destination.pageIndex + 1]) {
    const point = pageIndex === destination.pageIndex ? destination.point : null;
    const structure = await structureSource.loadStructure(pageIndex);
    const firstBlock = structure.blocks.find(({ type }) => type !== 'running');
    const target = point ? findBlockFrom(structure, point) : firstBlock;
    if (target) return { destination, blocks: listBlocks(structure, pageIndex, target, false) };
    if (!point) break;
  }
  return { destination, blocks: [] };
}

async function listPageIndexes(
  { textSource }: PreviewSources,
  queries: readonly string[],
  signal: AbortSignal,
): Promise<number[]> {
  const pageIndexes = new Set<number>();
  for (const query of queries) {
    await textSource.searchPages(query, signal, ({ pages }) => {
      for (const { pageIndex } of pages) pageIndexes.add(pageIndex);
    });
  }
  return [...pageIndexes];
}

/** `origin` is where the reference is. Resolves to null if the document has no such target. */
export async function findReferencePreview(
  sources: PreviewSources,
  reference: CrossReference,
  origin: { readonly pageIndex: number; readonly offset: number },
  signal: AbortSignal,
): Promise<Preview | null> {
  const getRank = (pageIndex: number): number => {
    const distance = pageIndex - origin.pageIndex;
    return reference.isCitation && distance < 0
      ? Number.MAX_SAFE_INTEGER - pageIndex
      : Math.abs(distance);
  };
  const pageIndexes = await listPageIndexes(sources, reference.queries, signal);
  pageIndexes.sort((first, second) => getRank(first) - getRank(second));
  const weakPreviews: Preview[] = [];
  let analysedPageCount = 0;
  for (const pageIndex of pageIndexes.slice(0, MAX_READ_PAGE_COUNT)) {
    throwIfAborted(signal);
    const { text } = await sources.textSource.loadPageText(pageIndex);
    if (!text.split('\n').some((line) => reference.startsTarget(line.trim()))) continue;
    if (analysedPageCount++ === MAX_ANALYSED_PAGE_COUNT) break;
    const structure = await sources.structureSource.loadStructure(pageIndex);
    const targets = structure.blocks.filter(
      (block) => block.type !== 'running' && reference.isTarget(block),
    );
    const isOrigin = ({ ranges }: ContentBlock): boolean =>
      pageIndex === origin.pageIndex &&
      ranges.some(({ start, end }) => origin.offset >= start && origin.offset < end);
    if (targets.some(isOrigin)) return null;
    for (const target of targets) {
      const blocks = listBlocks(structure, pageIndex, target, reference.isCitation);
      const preview = { destination: { pageIndex, point: blocks[0].startPoint }, blocks };
      if (!reference.isWeakTarget?.(target)) return preview;
      weakPreviews.push(preview);
    }
  }
  return weakPreviews.length === 1 ? weakPreviews[0] : null;
}
