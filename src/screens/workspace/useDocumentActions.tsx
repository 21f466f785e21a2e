import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { exportNotebookToLibrary } from '../../documents/export/exportDocument';
import type { Document } from '../../domain/entities';
import { BarButton } from '../../editor/BarButton';
import type { EditorFeature } from '../../editor/EditorFeature';
import { MORE_GROUPS } from '../../editor/menuGroups';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { runAfterSaving } from '../../editor/runAfterSaving';
import { chooseNewVersion } from '../../features/import/newVersion/updateFlow';
import { openDocument } from '../../features/routing/documentRoutes';
import { ShareSheet } from '../../features/share/ShareSheet';
import { useServices, type AppServices } from '../../services/AppServices';
import { formatSize, runWithProgress, showToast, useIsTablet, type MenuItem } from '../../ui';
import { showRenameDialog } from './tabs/showRenameDialog';

async function exportToPdf(services: AppServices, notebook: Document): Promise<void> {
  const pdf = await runWithProgress('Exporting to PDF', (options) =>
    exportNotebookToLibrary(services, notebook, options),
  );
  const folderName = await services.storage.library.getFolderName(pdf.folderId);
  showToast(`Saved “${pdf.name}” (${formatSize(pdf.sizeBytes)}) in ${folderName}`, {
    action: { label: 'Open', onPress: () => openDocument(pdf) },
  });
}

/** Sharing, exporting, renaming and organising. Call it from an observer. */
export function useDocumentActions({ editor }: ReaderContext): EditorFeature {
  const services = useServices();
  const { document } = editor.session;
  const isTablet = useIsTablet();
  const [isShareSheetVisible, setIsShareSheetVisible] = useState(false);
  // A PDF without notes is shared as a copy of its file, which does not wait for the writer.
  useEffect(() => {
    if (document.hasNotes) services.pdfEngine.prepareWriter();
  }, [services, document.hasNotes]);
  const shareItem = {
    label: 'Share',
    icon: 'share',
    onPress: () => runAfterSaving(editor, 'Couldn’t share', () => setIsShareSheetVisible(true)),
  } satisfies MenuItem;
  const exportItem: MenuItem = {
    label: 'Export to PDF',
    icon: 'pdf',
    onPress: () => runAfterSaving(editor, 'Couldn’t export', () => exportToPdf(services, document)),
  };
  const renameItem: MenuItem = {
    label: 'Rename',
    icon: 'rename',
    onPress: () => showRenameDialog(services.storage.library, document),
  };
  const updateItem: MenuItem = {
    label: 'Update to new version',
    icon: 'retry',
    onPress: () => runAfterSaving(editor, 'Couldn’t update', () => chooseNewVersion(document)),
  };
  const openOrganiser = (): void => router.push(`/organiser/${document.id}`);
  const menuItems: MenuItem[] = [
    ...(isTablet ? [] : [shareItem]),
    ...(document.kind === 'notebook' ? [exportItem, renameItem] : []),
    {
      label: 'Organise pages',
      icon: 'pages',
      onPress: () => runAfterSaving(editor, 'Couldn’t open the pages', openOrganiser),
    },
    ...(document.kind === 'pdf' ? [updateItem] : []),
  ];
  return {
    barActions: isTablet && <BarButton {...shareItem} />,
    menuItems: menuItems.map((item) => ({ ...item, group: MORE_GROUPS.document })),
    footer: isShareSheetVisible && (
      <ShareSheet
        documents={[document]}
        onOpenDocument={openDocument}
        onClose={() => setIsShareSheetVisible(false)}
      />
    ),
  };
}
