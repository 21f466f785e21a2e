import { useState } from 'react';
import type { Editor } from '../../editor/Editor';
import type { Document } from '../../domain/entities';
import { formatSize, IconButton, runWithProgress, showToast } from '../../ui';
import type { EditorFeature } from '../../editor/EditorFeature';
import { runAfterSaving } from '../../editor/runAfterSaving';
import { exportNotebookToLibrary } from '../../documents/export/exportDocument';
import { useServices, type AppServices } from '../../services/AppServices';
import { PaperSheet } from '../../features/paper/PaperSheet';
import { usePageCommands } from '../../features/paper/usePageCommands';
import { openDocument } from '../../features/routing/documentRoutes';
import { useDocumentActions } from './useDocumentActions';

async function exportToPdf(services: AppServices, notebook: Document): Promise<void> {
  const pdf = await runWithProgress('Exporting to PDF', (options) =>
    exportNotebookToLibrary(services, notebook, options),
  );
  const folderName = await services.storage.library.getFolderName(pdf.folderId);
  showToast(`Saved “${pdf.name}” (${formatSize(pdf.sizeBytes)}) in ${folderName}`, {
    action: { label: 'Open', onPress: () => openDocument(pdf) },
  });
}

/** The page, export and share actions of a notebook. Call it from an observer. */
export function useNotebookFeatures(editor: Editor): EditorFeature[] {
  const services = useServices();
  const [isPaperSheetVisible, setIsPaperSheetVisible] = useState(false);
  const { appendPage, pageItems } = usePageCommands(editor);
  const exportNotebook = (): Promise<void> => exportToPdf(services, editor.session.document);
  return [
    {
      barActions: <IconButton icon="addPage" label="Add page" onPress={appendPage} />,
      footer: isPaperSheetVisible && (
        <PaperSheet editor={editor} onClose={() => setIsPaperSheetVisible(false)} />
      ),
    },
    useDocumentActions(editor, [
      {
        label: 'Export to PDF',
        icon: 'pdf',
        onPress: () => runAfterSaving(editor, 'Couldn’t export', exportNotebook),
      },
      {
        label: `Paper for page ${editor.viewport.currentPageIndex + 1}`,
        icon: 'paper',
        onPress: () => setIsPaperSheetVisible(true),
      },
      ...pageItems,
    ]),
  ];
}
