import { computed } from 'mobx';
import { Observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import type { AnnotationStore } from '../annotations/AnnotationStore';
import type { ReaderFeature } from '../../editor/ReaderFeature';
import type { ReaderStore } from '../../screens/workspace/ReaderStore';
import { useServices } from '../../services/AppServices';
import { matchesEntry } from './noteEntry';
import { NoteList } from './NoteList';
import { NoteRows } from './NoteRows';
import { NotesPanel } from './NotesPanel';

/** The Notes panel and the notes tab of search. */
export function useNotesFeature(reader: ReaderStore, annotations: AnnotationStore): ReaderFeature {
  const { items } = useServices().storage;
  const { editor, session, textLayouts, search } = reader;
  const [notes] = useState(
    () => new NoteList({ model: editor.model, items, pdf: session.pdf, textLayouts }),
  );
  const [hits] = useState(() =>
    computed(() => {
      const foldedQuery = search.results?.foldedQuery;
      return foldedQuery ? notes.entries.filter((entry) => matchesEntry(entry, foldedQuery)) : [];
    }),
  );
  useEffect(() => () => notes.stopLoading(), [notes]);
  const props = { reader, notes, annotations };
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
          {() => (
            <NoteRows {...props} entries={hits.get()} foldedQuery={search.results?.foldedQuery} />
          )}
        </Observer>
      ),
    },
  };
}
