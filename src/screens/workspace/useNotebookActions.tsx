import { router } from 'expo-router';
import { useState } from 'react';
import type { Editor } from '../../canvas/Editor';
import type { Document } from '../../domain/entities';
import { formatSize, IconButton, runWithProgress, showToast } from '../../ui';
import type { EditorFeature } from '../../editor/EditorFeature';
import { runAfterSaving } from '../../editor/runAfterSaving';
import { exportNotebookToLibrary } from '../../documents/export/exportDocument';
import { ShareSheet } from '../../features/share/ShareSheet';
import { useServices, type Services } from '../../services/AppServices';
import { PaperSheet } from '../../features/paper/PaperSheet';
import { usePageCommands } from '../../features/paper/usePageCommands';

async function exportToPdf(services: Services, notebook: Document): Promise<void> {
  const pdf = await runWithProgress('Exporting to PDF', (options) =>
    exportNotebookToLibrary(services, notebook, options),
  );
  const folderName = await services.storage.library.getFolderName(pdf.folderId);
  showToast(`Saved “${pdf.name}” (${formatSize(pdf.sizeBytes)}) in ${folderName}`, {
    action: { label: 'Open', onPress: () => router.push(`/reader/${pdf.id}`) },
  });
}

/** The page, export and share actions of a notebook. Call it from an observer. */
export function useNotebookActions(
  editor: Editor,
  notebook: Document,
  isCompact: boolean,
): EditorFeature {
  const services = useServices();
  const [sheet, setSheet] = useState<'share' | 'paper' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const { appendPage, pageItems } = usePageCommands(editor);
  const shareItem = {
    label: 'Share',
    icon: 'share',
    onPress: () => runAfterSaving(editor, 'Couldn’t share', () => setSheet('share')),
  } as const;
  return {
    barActions: (
      <>
        <IconButton icon="addPage" label="Add page" onPress={appendPage} />
        {!isCompact && <IconButton {...shareItem} />}
      </>
    ),
    menuItems: [
      ...(isCompact ? [shareItem] : []),
      {
        label: 'Export to PDF',
        icon: 'pdf',
        onPress: () =>
          runAfterSaving(editor, 'Couldn’t export', () => exportToPdf(services, notebook)),
      },
      {
        label: `Paper for page ${editor.viewport.currentPageIndex + 1}`,
        icon: 'paper',
        onPress: () => setSheet('paper'),
      },
      ...pageItems,
      {
        label: 'Organise pages',
        icon: 'pages',
        onPress: () =>
          runAfterSaving(editor, 'Couldn’t open the pages', () =>
            router.push(`/organiser/${notebook.id}`),
          ),
      },
    ],
    footer: (
      <>
        <ShareSheet document={notebook} isVisible={sheet === 'share'} onClose={closeSheet} />
        {sheet === 'paper' && <PaperSheet editor={editor} onClose={closeSheet} />}
      </>
    ),
  };
}
