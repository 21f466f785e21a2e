import type { Editor } from './Editor';
import type { PageCache } from '../domain/PageCache';
import type { PdfSession } from '../documents/PdfSessions';
import type { TextLayout } from '../domain/text/textLayout';
import type { NavigationStore } from './navigation/NavigationStore';
import type { TextSelectionStore } from './textSelection/TextSelectionStore';
import type { PanelStore } from './PanelStore';

/** What the features of one view of a PDF share. Each feature owns the rest of its state. */
export interface ReaderContext extends Pick<PdfSession, 'pdf' | 'textSource'> {
  readonly editor: Editor;
  readonly navigation: NavigationStore;
  readonly textLayouts: PageCache<TextLayout>;
  readonly textSelection: TextSelectionStore;
  readonly panels: PanelStore;
  /** Shows a failure to read the document. */
  readonly reportError: (error: unknown) => void;
}
