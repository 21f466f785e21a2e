import type { Editor } from '../../canvas/Editor';
import type { Document } from '../../domain/entities';
import { useAudioFeature } from '../audio/useAudioFeature';
import { useImageFeature } from '../images/useImageFeature';
import { useLassoFeature } from '../lasso/useLassoFeature';
import { useTextBoxFeature } from '../textBox/useTextBoxFeature';
import { useZoomWindowFeature } from '../zoomWindow/useZoomWindowFeature';
import type { EditorFeature } from './EditorFeature';

/** The features that notebooks and PDFs both have. Call it from an observer. */
export function useSharedFeatures(editor: Editor, document: Document): EditorFeature[] {
  return [
    useAudioFeature(editor, document),
    useTextBoxFeature(editor),
    useImageFeature(editor),
    useLassoFeature(editor),
    useZoomWindowFeature(editor),
  ];
}
