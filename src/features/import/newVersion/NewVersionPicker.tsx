import { useCallback, useState, type ReactNode } from 'react';
import type { Document } from '../../../domain/entities';
import { useServices } from '../../../services/AppServices';
import {
  Banner,
  Button,
  describeError,
  formatCount,
  formatDate,
  ListRow,
  Sheet,
  showError,
  Text,
  TextField,
  UserFacingError,
} from '../../../ui';
import { useAsyncValue } from '../../../ui/hooks/useAsyncValue';
import { previewUpdate, showUpdateStep } from './updateFlow';

const MAX_QUERIED_DOCUMENT_COUNT = 200;
const MAX_LISTED_PDF_COUNT = 20;

function describePdf({ pageCount, createdAt }: Document): string {
  return [pageCount > 0 && formatCount(pageCount, 'page'), `added ${formatDate(createdAt)}`]
    .filter(Boolean)
    .join(' · ');
}

/** Selects the new version of `document`: a file, or another PDF of the library. */
export function NewVersionPicker({ document }: { readonly document: Document }): ReactNode {
  const services = useServices();
  const { storage, filePicker } = services;
  const [query, setQuery] = useState('');
  const { value: pdfs, error } = useAsyncValue(
    useCallback(async () => {
      // Every PDF's name ends in its extension, and recently changed ones come first.
      const { documents } = await storage.search.searchNames(
        query.trim() || 'pdf',
        MAX_QUERIED_DOCUMENT_COUNT,
      );
      return documents
        .filter(({ id, kind }) => kind === 'pdf' && id !== document.id)
        .slice(0, MAX_LISTED_PDF_COUNT);
    }, [storage, document.id, query]),
  );

  async function pickFile(): Promise<void> {
    const files = await filePicker.pickDocuments();
    try {
      if (files.length > 1) throw new UserFacingError('Choose only one file: the new version.');
      if (files.length === 1) await previewUpdate(services, document.id, { file: files[0] });
    } finally {
      await Promise.all(files.map((file) => file.release()));
    }
  }

  const isLibraryShown = query !== '' || pdfs?.length !== 0;
  return (
    <Sheet isVisible title="Update to new version" onClose={() => showUpdateStep(null)}>
      <Text color="textMuted">
        Your notes and marks move to the newer PDF. You’ll see what changes first.
      </Text>
      <Button icon="import" label="Choose file" onPress={() => void pickFile().catch(showError)} />
      {isLibraryShown && (
        <TextField
          label="Or a PDF in your library"
          placeholder="Find by name"
          icon="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {error !== undefined && <Banner tone="error" message={describeError(error)} />}
      {query !== '' && pdfs?.length === 0 && (
        <Text color="textMuted" isCentered>
          No other PDF has that name.
        </Text>
      )}
      {pdfs?.map((pdf) => (
        <ListRow
          key={pdf.id}
          icon={pdf.encrypted ? 'lock' : 'pdf'}
          title={pdf.name}
          subtitle={describePdf(pdf)}
          onPress={() =>
            void previewUpdate(services, document.id, { document: pdf, isImported: false })
          }
        />
      ))}
    </Sheet>
  );
}
