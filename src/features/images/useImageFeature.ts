import { useMemo } from 'react';
import type { Editor } from '../../editor/Editor';
import { revealItems } from '../../canvas/viewport/revealChange';
import { createId } from '../../domain/id';
import type { ImageItem } from '../../domain/items/pageItems';
import { throwIfAborted } from '../../domain/task';
import { runWithProgress, showError } from '../../ui';
import { createStampRect } from '../../domain/items/annotationFactory';
import type { EditorFeature } from '../../editor/EditorFeature';
import { INSERT_GROUPS } from '../../editor/menuGroups';
import { useServices } from '../../services/AppServices';
import { ImageHandler } from './ImageHandler';
import { importImage, type ImportedImage } from './importImage';

/** The longer side of a new image on US Letter, in a portrait view at a zoom of 1. */
const INITIAL_SIDE_PT = 340;

async function addImage(editor: Editor, { fileId, sizePx }: ImportedImage): Promise<void> {
  const { model, viewport, selection } = editor;
  const pageIndex = viewport.insertionPageIndex;
  const { width, height } = viewport.screenRect;
  const visibleFraction = Math.min(1, height / width) / viewport.camera.zoom;
  const scale = (INITIAL_SIDE_PT * visibleFraction) / Math.max(sizePx.width, sizePx.height);
  const rect = createStampRect(
    viewport.getPageGeometry(pageIndex),
    viewport.getVisibleCenter(pageIndex),
    { width: sizePx.width * scale, height: sizePx.height * scale },
  );
  const { pageId, nextZIndex: zIndex } = await model.contents.loadContent(
    model.pages[pageIndex].id,
  );
  const image: ImageItem = {
    kind: 'image',
    id: createId(),
    pageId,
    zIndex,
    createdAt: Date.now(),
    rect,
    fileId,
  };
  model.applyChange({ added: [image], removed: [] });
  selection.selectItems([image]);
  revealItems(editor, [image]);
}

export function useImageFeature(editor: Editor): EditorFeature {
  const services = useServices();
  const handler = useMemo(() => new ImageHandler(editor), [editor]);

  async function insertImage(source: 'photos' | 'files'): Promise<void> {
    try {
      const file = await services.filePicker.pickImage(source);
      if (!file) return;
      await runWithProgress('Adding image', async ({ signal }) => {
        const image = await importImage(services, file);
        throwIfAborted(signal);
        await addImage(editor, image);
      });
    } catch (error) {
      showError(error, 'Couldn’t add the image');
    }
  }

  return {
    handlers: [handler],
    insertItems: [
      {
        label: 'Photo',
        icon: 'image',
        group: INSERT_GROUPS.images,
        onPress: () => void insertImage('photos'),
      },
      {
        label: 'Image file',
        icon: 'folder',
        group: INSERT_GROUPS.images,
        onPress: () => void insertImage('files'),
      },
    ],
  };
}
