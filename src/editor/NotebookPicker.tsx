import { useCallback, useState, type ReactNode } from 'react';
import type { Document } from '../domain/entities';
import { Banner, Button, describeError, formatCount, ListRow, Sheet, Text, TextField } from '../ui';
import { useAsyncValue } from '../ui/hooks/useAsyncValue';
import { useServices } from '../services/AppServices';

const MAX_QUERIED_DOCUMENT_COUNT = 500;
const MAX_LISTED_NOTEBOOK_COUNT = 20;

interface NotebookPickerProps {
  /** `notebook` is null for "New notebook". */
  readonly onSelect: (notebook: Document | null) => void;
  readonly onClose: () => void;
}

/** Selects a new notebook, a recently opened one, or one found by name. */
export function NotebookPicker({ onSelect, onClose }: NotebookPickerProps): ReactNode {
  const { storage } = useServices();
  const [query, setQuery] = useState('');
  const { value: notebooks, error } = useAsyncValue(
    useCallback(async () => {
      const documents =
        query.trim() === ''
          ? await storage.library.listRecentDocuments(MAX_QUERIED_DOCUMENT_COUNT)
          : (await storage.search.searchNames(query, MAX_QUERIED_DOCUMENT_COUNT)).documents;
      return documents
        .filter(({ kind }) => kind === 'notebook')
        .slice(0, MAX_LISTED_NOTEBOOK_COUNT);
    }, [storage, query]),
  );
  return (
    <Sheet isVisible title="Choose a notebook" onClose={onClose}>
      <Button icon="notebook" label="New notebook" onPress={() => onSelect(null)} />
      <TextField
        label="Or one that you have"
        placeholder="Find by name"
        icon="search"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {error !== undefined && <Banner tone="error" message={describeError(error)} />}
      {notebooks?.length === 0 && (
        <Text color="textMuted" isCentered>
          {query.trim() === '' ? 'No recent notebooks.' : 'No notebook has that name.'}
        </Text>
      )}
      {notebooks?.map((notebook) => (
        <ListRow
          key={notebook.id}
          icon="notebook"
          title={notebook.name}
          subtitle={formatCount(notebook.pageCount, 'page')}
          onPress={() => onSelect(notebook)}
        />
      ))}
    </Sheet>
  );
}
