import { computed } from 'mobx';
import { Observer } from 'mobx-react-lite';
import { useEffect, useMemo, type ReactElement } from 'react';
import { SETTINGS } from '../../domain/settings';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { ReaderFeature, SearchTab } from '../../editor/reader/ReaderFeature';
import { useServices } from '../../services/AppServices';
import { matchesEntry } from '../../documents/notes/noteEntry';
import { NoteList } from '../../documents/notes/NoteList';
import type { NoteHandlers } from './NoteRow';
import { NoteRows } from './NoteRows';
import { NotesPanel } from './NotesPanel';

interface NotesOptions extends NoteHandlers {
  /** Returns the observable query of the reader's search. */
  readonly getFoldedQuery: () => string | undefined;
  /** The flagged moments of the document's recordings. */
  readonly flagList: ReactElement | null;
}

export function useNoteList({ editor, pdf, textSource }: ReaderContext): NoteList {
  const { items, settings } = useServices().storage;
  const notes = useMemo(() => {
    const getUserName = (): string | null => settings.getSetting(SETTINGS.userName);
    return new NoteList({ model: editor.model, items, pdf, textSource, getUserName });
  }, [editor, items, settings, pdf, textSource]);
  useEffect(() => () => notes.stopLoading(), [notes]);
  return notes;
}

/** The Notes panel and the notes tab of search. */
export function useNotesFeature(
  reader: ReaderContext,
  notes: NoteList,
  { getFoldedQuery, flagList, ...handlers }: NotesOptions,
): ReaderFeature {
  const { editor } = reader;
  const hits = computed(() => {
    const foldedQuery = getFoldedQuery();
    return foldedQuery ? notes.entries.filter((entry) => matchesEntry(entry, foldedQuery)) : [];
  });
  const props = { reader, notes, ...handlers };
  const searchTab: SearchTab = {
    label: 'Notes',
    getProgress: () => {
      const status = notes.fraction < 1 ? 'searching' : 'complete';
      return { status: notes.failure ? 'failed' : status, hitCount: hits.get().length };
    },
    content: (
      <Observer>
        {() => <NoteRows {...props} entries={hits.get()} foldedQuery={getFoldedQuery()} />}
      </Observer>
    ),
  };
  return {
    panels: [
      {
        name: 'notes',
        label: 'Notes',
        icon: 'notes',
        content: <NotesPanel {...props} flagList={flagList} />,
      },
    ],
    // A notebook's only notes are its text boxes, which the main search finds.
    searchTab: editor.session.document.kind === 'pdf' ? searchTab : undefined,
  };
}
