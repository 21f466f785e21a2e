import type { ReactNode } from 'react';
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

/** What a feature that has a `ReaderContext` can add besides. */
export interface ReaderFeature extends EditorFeature {
  readonly searchTab?: SearchTab;
  readonly panels?: readonly ReaderPanel[];
  /** Buttons in the menu of a text selection. */
  readonly selectionActions?: ReactNode;
}
