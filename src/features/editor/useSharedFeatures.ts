import type { Editor } from '../../canvas/Editor';
import type { Document } from '../../domain/entities';
import { useLassoFeature } from '../lasso/useLassoFeature';
import { useZoomWindowFeature } from '../zoomWindow/useZoomWindowFeature';
import type { EditorFeature } from './EditorFeature';

/** The features that notebooks and PDFs both have. Call it from an observer. */
export function useSharedFeatures(editor: Editor, _document: Document): EditorFeature[] {
  return [useLassoFeature(editor), useZoomWindowFeature(editor)];
}
