import { computed } from 'mobx';
import { Observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { ReaderFeature } from '../../editor/reader/ReaderFeature';
import { useServices } from '../../services/AppServices';
import { matchesEntry } from '../../documents/notes/noteEntry';
import { NoteList } from '../../documents/notes/NoteList';
import type { NoteHandlers } from './NoteRow';
import { NoteRows } from './NoteRows';
import { NotesPanel } from './NotesPanel';

interface NotesOptions extends NoteHandlers {
  /** Returns the observable query of the reader's search. */
  readonly getFoldedQuery: () => string | undefined;
}

/** The Notes panel and the notes tab of search. */
export function useNotesFeature(
  reader: ReaderContext,
  { getFoldedQuery, ...handlers }: NotesOptions,
): ReaderFeature {
  const { items } = useServices().storage;
  const { editor, pdf, textSource } = reader;
  const [notes] = useState(() => new NoteList({ model: editor.model, items, pdf, textSource }));
  const [hits] = useState(() =>
    computed(() => {
      const foldedQuery = getFoldedQuery();
      return foldedQuery ? notes.entries.filter((entry) => matchesEntry(entry, foldedQuery)) : [];
    }),
  );
  useEffect(() => () => notes.stopLoading(), [notes]);
  const props = { reader, notes, ...handlers };
  return {
    panels: [{ name: 'notes', label: 'Notes', icon: 'notes', content: <NotesPanel {...props} /> }],
    searchTab: {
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
    },
  };
}
