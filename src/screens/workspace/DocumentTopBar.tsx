import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { Document } from '../../domain/entities';
import type { EditorFeature } from '../../editor/EditorFeature';
import { FeatureSlot } from '../../editor/FeatureSlot';
import type { NavigationStore } from '../../editor/navigation/NavigationStore';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { showGoToPageDialog } from '../../features/navigator/showGoToPageDialog';
import { useServices } from '../../services/AppServices';
import type { LibraryRepository } from '../../storage/api/library';
import { IconButton, MenuButton, showTextDialog, TopBar } from '../../ui';

interface DocumentTopBarProps {
  readonly reader: ReaderContext;
  readonly features: readonly EditorFeature[];
  /** Replaces the Back button by a close button. */
  readonly onClose?: () => void;
}

function formatCurrentPage(navigation: NavigationStore): string {
  const label = navigation.getPageLabel(navigation.currentPageIndex);
  const pageNumber = String(navigation.currentPageIndex + 1);
  const position = `${pageNumber} of ${navigation.pages.length}`;
  return label === pageNumber ? position : `${label} (${position})`;
}

function showRenameDialog(library: LibraryRepository, { id, name }: Document): void {
  void showTextDialog({
    title: 'Rename notebook',
    label: 'Name',
    initialValue: name,
    confirmLabel: 'Rename',
    async onSubmit(newName) {
      await library.renameEntry({ type: 'document', id }, newName);
    },
  });
}

export const DocumentTopBar = observer(function DocumentTopBar({
  reader: { editor, navigation },
  features,
  onClose,
}: DocumentTopBarProps): ReactNode {
  const { library } = useServices().storage;
  const { document } = editor.session;
  const pageText = formatCurrentPage(navigation);
  const label = `${document.name}, ${pageText}`;
  const titleAction =
    document.kind === 'pdf'
      ? { label, onPress: () => void showGoToPageDialog(navigation) }
      : { label: `Rename ${label}`, onPress: () => showRenameDialog(library, document) };
  return (
    <TopBar
      title={document.name}
      subtitle={pageText}
      titleAction={titleAction}
      onBack={onClose && null}
    >
      <FeatureSlot features={features} slot="barActions" />
      <MenuButton items={features.flatMap(({ menuItems }) => menuItems ?? [])} />
      {onClose && <IconButton icon="close" label="Close notebook" onPress={onClose} />}
    </TopBar>
  );
});
