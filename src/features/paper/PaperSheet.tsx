import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { Editor } from '../../editor/Editor';
import { updatePage } from '../../documents/notebooks/notebookPages';
import { createPaperPage, getPaperFormat, type PaperFormat } from '../../domain/paper';
import { SETTINGS } from '../../domain/settings';
import { SegmentedControl, Sheet, Text } from '../../ui';
import { useServices } from '../../services/AppServices';
import { PaperPicker } from './PaperPicker';

interface PaperSheetProps {
  readonly editor: Editor;
  readonly onClose: () => void;
}

const SIZES = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
] as const;

const ORIENTATIONS = [
  { value: 'portrait', label: 'Portrait' },
  { value: 'landscape', label: 'Landscape' },
] as const;

/** Changes the current page's paper. Only an empty page changes size, so no ink is cropped. */
export const PaperSheet = observer(function PaperSheet({
  editor,
  onClose,
}: PaperSheetProps): ReactNode {
  const { storage } = useServices();
  const { model, viewport } = editor;
  const pageIndex = viewport.currentPageIndex;
  const page = model.pages[pageIndex];
  const format = getPaperFormat(page);
  const content = model.contents.getContent(page.id);
  const isEmpty = content?.strokeCount === 0 && content.objects.length === 0;
  const updateFormat = (update: Partial<PaperFormat>): void => {
    const newFormat = { ...format, ...update };
    const paper = { ...createPaperPage(newFormat), space: page.space };
    updatePage(model, page, isEmpty ? paper : { ...paper, geometry: page.geometry });
    viewport.scrollToPage(pageIndex);
    storage.settings.saveSetting(SETTINGS.paperFormat, newFormat).catch(editor.reportError);
  };
  return (
    <Sheet isVisible onClose={onClose} closeLabel="Done" title={`Paper for page ${pageIndex + 1}`}>
      <PaperPicker value={format.style} onChange={(style) => updateFormat({ style })} />
      {isEmpty && (
        <>
          <SegmentedControl
            label="Size"
            options={SIZES}
            value={format.size}
            onChange={(size) => updateFormat({ size })}
          />
          <SegmentedControl
            label="Orientation"
            options={ORIENTATIONS}
            value={format.orientation}
            onChange={(orientation) => updateFormat({ orientation })}
          />
        </>
      )}
      <Text variant="caption" color="textMuted">
        {isEmpty
          ? 'Pages added after this one, and new notebooks, use the same paper.'
          : 'For another size or orientation, add a page and change it before you write on it.'}
      </Text>
    </Sheet>
  );
});
