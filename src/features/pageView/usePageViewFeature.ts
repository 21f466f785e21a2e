import { computed } from 'mobx';
import { useLayoutEffect } from 'react';
import { MIN_TWO_PAGE_WIDTH_DP } from '../../canvas/viewport/pageLayout';
import { SETTINGS } from '../../domain/settings';
import type { Editor } from '../../editor/Editor';
import type { EditorFeature } from '../../editor/EditorFeature';
import { MORE_GROUPS } from '../../editor/menuGroups';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { useSetting } from '../../services/useSetting';
import type { GroupedMenuItem } from '../../ui';
import { PageCropper } from './PageCropper';

/** An editor outlives its features while its tab is hidden. */
const croppersByEditor = new WeakMap<Editor, PageCropper>();

function useCropping({ editor, structureSource }: ReaderContext, isEnabled: boolean): void {
  useLayoutEffect(() => {
    if (!isEnabled) {
      if (croppersByEditor.delete(editor))
        editor.viewport.updateLayoutOptions({ getCropRect: undefined });
      return undefined;
    }
    const cropper = croppersByEditor.get(editor) ?? new PageCropper(editor);
    croppersByEditor.set(editor, cropper);
    return cropper.startCropping(structureSource);
  }, [editor, structureSource, isEnabled]);
}

/** Crop margins and Two pages, which change only the view of a PDF. Call it from an observer. */
export function usePageViewFeature(reader: ReaderContext): EditorFeature {
  const { viewport, session } = reader.editor;
  const isPdf = session.document.kind === 'pdf';
  const [isCropEnabled, saveIsCropEnabled] = useSetting(SETTINGS.isCropEnabled);
  const [isTwoPageView, saveIsTwoPageView] = useSetting(SETTINGS.isTwoPageView);
  useCropping(reader, isPdf && isCropEnabled);
  useLayoutEffect(() => {
    if (isPdf) viewport.updateLayoutOptions({ isTwoPageView });
  }, [viewport, isPdf, isTwoPageView]);
  const fitsTwoPages = computed(
    () => viewport.layout.viewSize.width >= MIN_TWO_PAGE_WIDTH_DP && viewport.layout.pageCount > 1,
  ).get();
  const group = MORE_GROUPS.view;
  const cropItem: GroupedMenuItem = {
    label: 'Crop margins',
    icon: 'crop',
    group,
    isChecked: isCropEnabled,
    onPress: () => saveIsCropEnabled(!isCropEnabled),
  };
  const twoPageItem: GroupedMenuItem = {
    label: 'Two pages',
    icon: 'twoPages',
    group,
    isChecked: isTwoPageView,
    onPress: () => saveIsTwoPageView(!isTwoPageView),
  };
  const menuItems = fitsTwoPages ? [cropItem, twoPageItem] : [cropItem];
  return { appliesTo: 'pdf', menuItems: viewport.isReflowed ? [] : menuItems };
}
