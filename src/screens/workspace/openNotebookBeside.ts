import { router } from 'expo-router';
import { Dimensions } from 'react-native';
import type { Document } from '../../domain/entities';
import type { Size } from '../../domain/geometry/geometry';
import { openDocument } from '../../features/routing/documentRoutes';

/** Two panes as wide as a small phone. The height excludes a phone in landscape. */
export const MIN_SPLIT_SIZE = { width: 720, height: 500 };

export function canSplitWindow({ width, height }: Size): boolean {
  return width >= MIN_SPLIT_SIZE.width && height >= MIN_SPLIT_SIZE.height;
}

/** Opens `notebook` beside the focused reader, or on top of it where there is no room. */
export function openNotebookBeside(notebook: Document): void {
  if (canSplitWindow(Dimensions.get('window'))) router.setParams({ notebookId: notebook.id });
  else openDocument(notebook);
}
