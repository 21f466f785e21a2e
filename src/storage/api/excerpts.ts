import type { Document, Page } from '../../domain/entities';
import type { ExcerptSource } from '../../domain/items/excerpt';
import type { ExcerptAnchor } from '../../domain/items/pageItems';

export interface AnchorLocation {
  readonly document: Document;
  readonly anchor: ExcerptAnchor;
  readonly pageIndex: number;
  readonly space: Page['space'];
}

export interface ExcerptRepository {
  /**
   * Finds an excerpt's anchor. A copy, an extract or an earlier version of its document has it too.
   * One outside the trash has precedence, and then the excerpt's own document.
   */
  findAnchor(
    source: Pick<ExcerptSource, 'documentId' | 'anchorId'>,
  ): Promise<AnchorLocation | null>;
  /**
   * Updates the name and page in the captions of the excerpts from `documentIds`. With
   * `hasNewLabels`, an excerpt whose page has moved also loses its `pageLabel`.
   */
  refreshSources(documentIds: readonly string[], hasNewLabels: boolean): Promise<void>;
}
