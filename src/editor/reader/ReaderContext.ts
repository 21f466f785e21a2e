import type { Editor } from '../Editor';
import type { PdfPageAdapter } from '../../documents/PdfPageAdapter';
import type { NavigationStore } from '../navigation/NavigationStore';
import type { TextSelectionStore } from '../textSelection/TextSelectionStore';
import type { PanelStore } from './PanelStore';

/** What the features of one view of a PDF share. Each feature owns the rest of its state. */
export interface ReaderContext extends Pick<PdfPageAdapter, 'pdf' | 'textSource'> {
  readonly editor: Editor;
  readonly navigation: NavigationStore;
  readonly textSelection: TextSelectionStore;
  readonly panels: PanelStore;
  /** Shows a failure to read the document. */
  readonly reportError: (error: unknown) => void;
}
