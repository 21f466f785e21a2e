import type { Document } from '../../domain/entities';
import type { ReaderContext } from '../../editor/ReaderContext';
import type { SearchStore } from '../../features/search/SearchStore';

export interface ReaderStore extends ReaderContext {
  readonly document: Document;
  readonly session: ReaderContext;
  readonly selection: ReaderContext['textSelection'];
  readonly search: SearchStore;
  readonly findText: (query: string) => void;
}

export interface ReaderProps {
  readonly reader: ReaderStore;
}
