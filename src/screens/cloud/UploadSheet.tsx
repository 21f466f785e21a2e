import { useState, type ReactNode } from 'react';
import type { Document } from '../../domain/entities';
import { Button, ListRow, Sheet, Text } from '../../ui';
import { EntryCover } from '../../features/libraryEntries/EntryCover';
import { formatDocumentSize } from '../../features/libraryEntries/formatEntry';
import type { DocumentEntry } from '../../domain/library/libraryEntry';
import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from '../../documents/export/exportOptions';
import { ExportOptionsPicker } from '../../features/share/ExportOptionsPicker';
import {
  COVER_SIZE_DP,
  LibraryDocumentPicker,
} from '../../features/libraryEntries/LibraryDocumentPicker';

interface UploadSheetProps {
  readonly driveName: string;
  readonly initialFolderId: string | null;
  readonly onUpload: (document: Document, options: ExportOptions) => void;
  readonly onClose: () => void;
}

/** Picks a library document, then its export options. */
export function UploadSheet({
  driveName,
  initialFolderId,
  onUpload,
  onClose,
}: UploadSheetProps): ReactNode {
  const [document, setDocument] = useState<DocumentEntry | null>(null);
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  if (!document) {
    return (
      <Sheet key="document" isVisible layout="fill" title="Choose a document" onClose={onClose}>
        <LibraryDocumentPicker
          itemTestID="upload-item"
          emptyTitle="Nothing to upload here"
          initialFolderId={initialFolderId}
          onPick={setDocument}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      key="options"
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
      <ExportOptionsPicker
        documents={[document]}
        value={options}
        onChange={(change) => setOptions({ ...options, ...change })}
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
}
