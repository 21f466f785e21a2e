import type { ReactNode } from 'react';
import type { OrientedRect } from '../../domain/geometry/pageGeometry';
import type { IconName } from '../../ui';
import type { EditorFeature } from '../EditorFeature';
import type { PanelName } from './PanelStore';

/** A side panel on a tablet and a sheet on a phone. The top bar offers each one. */
export interface ReaderPanel {
  readonly name: PanelName;
  readonly label: string;
  readonly icon: IconName;
  /** Fills a box of fixed size. It has the services, but no React context of the screen. */
  readonly content: ReactNode;
}

export interface SearchSummary {
  readonly status: 'searching' | 'complete' | 'noText' | 'failed';
  readonly hitCount: number;
}

/** A second tab of search. */
export interface SearchTab {
  readonly label: string;
  readonly content: ReactNode;
  /** May read observables. */
  getProgress(): SearchSummary;
}

/** The hits of a completed search of the pages' text. */
export interface SearchHits {
  readonly foldedQuery: string;
  readonly hitCount: number;
  getHit(hitIndex: number): { readonly pageIndex: number };
  /** Returns the line rectangles of each hit on the page. */
  loadHitRects(pageIndex: number): Promise<OrientedRect[][]>;
  /** Returns the rest of the previous page's last hit, if it continues on `pageIndex`. */
  loadContinuedRects(pageIndex: number): Promise<OrientedRect[]>;
}

/** What a feature that has a `ReaderContext` can add besides. */
export interface ReaderFeature extends EditorFeature {
  readonly searchTab?: SearchTab;
  /** Returns a button that acts on all hits. */
  readonly renderSearchAction?: (hits: SearchHits) => ReactNode;
  readonly panels?: readonly ReaderPanel[];
  /** Buttons in the menu of a text selection. */
  readonly selectionActions?: ReactNode;
  /** Buttons after Copy and Find. On a phone they form the menu's second row. */
  readonly trailingSelectionActions?: ReactNode;
}
