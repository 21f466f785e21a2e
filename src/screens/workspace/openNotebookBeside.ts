import { router } from 'expo-router';
import { Dimensions } from 'react-native';
import type { Document } from '../../domain/entities';
import type { Size } from '../../domain/geometry/geometry';
import { openDocument } from '../../features/routing/documentRoutes';

/** Two panes as wide as a small phone. The height excludes a phone in landscape. */
export const MIN_SPLIT_SIZE_DP = { width: 720, height: 500 };

export function canSplitWindow({ width, height }: Size): boolean {
  return width >= MIN_SPLIT_SIZE_DP.width && height >= MIN_SPLIT_SIZE_DP.height;
}

/** Opens `notebook` beside the focused reader, or as a new screen below `MIN_SPLIT_SIZE_DP`. */
export function openNotebookBeside(notebook: Document): void {
  if (canSplitWindow(Dimensions.get('window'))) router.setParams({ notebookId: notebook.id });
  else openDocument(notebook);
}
