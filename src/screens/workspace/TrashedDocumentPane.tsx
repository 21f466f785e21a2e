import type { ReactNode } from 'react';
import type { DocumentSession } from '../../documents/DocumentSession';
import { TopBar } from '../../ui';
import { TrashedDocumentNotice } from '../../features/trash/TrashedDocumentNotice';

interface TrashedDocumentPaneProps {
  readonly session: DocumentSession;
  readonly onBack?: () => void;
}

export function TrashedDocumentPane({ session, onBack }: TrashedDocumentPaneProps): ReactNode {
  const { document } = session;
  return (
    <>
      <TopBar title={document.name} onBack={onBack} />
      <TrashedDocumentNotice
        document={document}
        onRestored={() => void session.refreshDocument()}
      />
    </>
  );
}
