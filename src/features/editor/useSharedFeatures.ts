import type { Editor } from '../../canvas/Editor';
import type { Document } from '../../domain/entities';
import type { EditorFeature } from './EditorFeature';

/** The features that notebooks and PDFs both have. Call it from an observer. */
export function useSharedFeatures(_editor: Editor, _document: Document): EditorFeature[] {
  return [];
}
