import type { Editor } from '../canvas/Editor';
import type { PageCache } from '../documents/PageCache';
import type { PdfSession } from '../documents/PdfSessions';
import type { TextLayout } from '../domain/text/textLayout';
import type { NavigationStore } from './navigation/NavigationStore';
import type { SelectionStore } from './textSelection/TextSelectionStore';

/** What the features of one view of a PDF share. Each feature owns the rest of its state. */
export interface ReaderContext extends Pick<PdfSession, 'pdf' | 'textSource'> {
  readonly editor: Editor;
  readonly navigation: NavigationStore;
  readonly textLayouts: PageCache<TextLayout>;
  readonly textSelection: SelectionStore;
}
