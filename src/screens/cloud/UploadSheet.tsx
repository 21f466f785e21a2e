import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import type { Document } from '../../domain/entities';
import { Button, ListRow, Sheet, Text } from '../../ui';
import { EntryCover } from '../../features/libraryEntries/EntryCover';
import { formatDocumentSize } from '../../features/libraryEntries/formatEntry';
import type { DocumentEntry } from '../../domain/library/libraryEntry';
import type { ShareOptions } from '../../documents/export/shareOptions';
import { openDocument } from '../../features/routing/documentRoutes';
import { FindingList } from '../../features/share/FindingList';
import { CheckStore } from '../../features/share/CheckStore';
import { useServices } from '../../services/AppServices';
import { ExportOptionsPicker } from '../../features/share/ExportOptionsPicker';
import {
  COVER_SIZE_DP,
  LibraryDocumentPicker,
} from '../../features/libraryEntries/LibraryDocumentPicker';

interface UploadSheetProps {
  readonly driveName: string;
  readonly initialFolderId: string | null;
  readonly onUpload: (document: Document, options: ShareOptions) => void;
  readonly onClose: () => void;
}

/** The export options of one document, with the check of the share sheet. */
const UploadOptionsSheet = observer(function UploadOptionsSheet({
  document,
  driveName,
  onUpload,
  onClose,
}: Omit<UploadSheetProps, 'initialFolderId'> & { readonly document: DocumentEntry }): ReactNode {
  const services = useServices();
  const [store] = useState(() => new CheckStore(services, [document]));
  useEffect(() => store.open(), [store]);
  const { options } = store;
  return (
    <Sheet
      isVisible
      title={`Upload to ${driveName}`}
      onClose={onClose}
      footer={<Button icon="upload" label="Upload" onPress={() => onUpload(document, options)} />}
    >
      <ListRow
        title={document.name}
        subtitle={formatDocumentSize(document)}
        leading={<EntryCover entry={document} size={COVER_SIZE_DP} />}
      />
      <FindingList
        check={store}
        onOpenTarget={({ document: source, ...target }) => {
          onClose();
          openDocument(source, target);
        }}
      />
      <ExportOptionsPicker
        documents={[document]}
        value={options}
        onChange={(change) => store.updateOptions(change)}
      />
      {document.encrypted && (
        <Text variant="caption" color="textMuted">
          The copy keeps its password.
        </Text>
      )}
      {document.kind === 'notebook' && (
        <Text variant="caption" color="textMuted">
          A notebook is uploaded as a PDF, without its recordings.
        </Text>
      )}
    </Sheet>
  );
});

/** Picks a library document, then its export options. */
export function UploadSheet({ initialFolderId, ...props }: UploadSheetProps): ReactNode {
  const [document, setDocument] = useState<DocumentEntry | null>(null);
  if (document) return <UploadOptionsSheet {...props} document={document} />;
  return (
    <Sheet isVisible layout="fill" title="Choose a document" onClose={props.onClose}>
      <LibraryDocumentPicker
        itemTestID="upload-item"
        emptyTitle="Nothing to upload here"
        initialFolderId={initialFolderId}
        onPick={setDocument}
      />
    </Sheet>
  );
}
