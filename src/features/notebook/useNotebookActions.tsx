import { router } from 'expo-router';
import { useState } from 'react';
import type { Editor } from '../../canvas/Editor';
import type { Document, Page } from '../../domain/entities';
import {
  formatSize,
  IconButton,
  runWithProgress,
  showError,
  showToast,
  type MenuItem,
} from '../../ui';
import type { EditorFeature } from '../editor/EditorFeature';
import { runAfterSaving } from '../editor/runAfterSaving';
import { exportNotebookToLibrary } from '../share/exportDocument';
import { ShareSheet } from '../share/ShareSheet';
import { useServices, type Services } from '../shell/ServicesContext';
import { deletePage, duplicatePage, insertPage } from './notebookPages';
import { PaperSheet } from './PaperSheet';

async function exportToPdf(services: Services, notebook: Document): Promise<void> {
  const pdf = await runWithProgress('Exporting to PDF', (options) =>
    exportNotebookToLibrary(services, notebook, options),
  );
  showToast(`Saved “${pdf.name}” (${formatSize(pdf.sizeBytes)})`, {
    action: { label: 'Open', onPress: () => router.push(`/reader/${pdf.id}`) },
  });
}

/** Scrolls to the page that `insertNewPage` inserts at `pageIndex`. */
async function addPage(
  { viewport }: Editor,
  pageIndex: number,
  insertNewPage: (pageIndex: number) => unknown,
): Promise<void> {
  try {
    await insertNewPage(pageIndex);
    viewport.scrollToPage(pageIndex);
  } catch (error) {
    showError(error, 'Couldn’t add the page');
  }
}

function createPageItems(editor: Editor): MenuItem[] {
  const { model, viewport, reportError } = editor;
  const getCurrentPage = (): Page => model.pages[viewport.currentPageIndex];
  const addAfterCurrent = (insertNewPage: (pageIndex: number) => unknown): void =>
    void addPage(editor, viewport.currentPageIndex + 1, insertNewPage);
  return [
    {
      label: 'Insert page after this one',
      icon: 'add',
      onPress: () => addAfterCurrent((index) => insertPage(model, index, getCurrentPage())),
    },
    {
      label: 'Duplicate page',
      icon: 'duplicate',
      onPress: () => addAfterCurrent(() => duplicatePage(model, getCurrentPage())),
    },
    {
      label: 'Delete page',
      icon: 'trash',
      isDisabled: model.pages.length === 1,
      onPress: () => void deletePage(model, getCurrentPage()).catch(reportError),
    },
  ];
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
  const { model } = editor;
  const appendPage = (): void =>
    void addPage(editor, model.pages.length, (index) =>
      insertPage(model, index, model.pages[index - 1]),
    );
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
      { label: 'Paper', icon: 'paper', onPress: () => setSheet('paper') },
      ...createPageItems(editor),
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
