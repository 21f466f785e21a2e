import type { Editor } from '../Editor';
import type { PdfPageAdapter } from '../../documents/PdfPageAdapter';
import type { NavigationStore } from '../navigation/NavigationStore';
import type { TextSelectionStore } from '../textSelection/TextSelectionStore';
import type { PanelStore } from './PanelStore';
import type { Workspace } from './Workspace';

/** What lies beneath a document's items. For a notebook, see `createPaperContent`. */
export type DocumentContent = Pick<PdfPageAdapter, 'pdf' | 'textSource' | 'structureSource'>;

/**
 * What the features of one view of a document share. Each feature owns the rest of its state.
 * A PDF's context is replaced when its pages change. A notebook's is not, so its page indexes shift.
 */
export interface ReaderContext extends DocumentContent {
  readonly editor: Editor;
  readonly navigation: NavigationStore;
  readonly textSelection: TextSelectionStore;
  readonly panels: PanelStore;
  readonly workspace: Workspace;
  /** Shows a failure to read the document. */
  readonly reportError: (error: unknown) => void;
}
