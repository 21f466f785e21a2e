import type { Editor } from '../../editor/Editor';
import { useAudioFeature } from '../../features/audio/useAudioFeature';
import { useImageFeature } from '../../features/images/useImageFeature';
import { useLassoFeature } from '../../features/lasso/useLassoFeature';
import { useTextBoxFeature } from '../../features/textBox/useTextBoxFeature';
import { useZoomWindowFeature } from '../../features/zoomWindow/useZoomWindowFeature';
import type { EditorFeature } from '../../editor/EditorFeature';

/** The features that notebooks and PDFs both have. Call it from an observer. */
export function useSharedFeatures(editor: Editor): EditorFeature[] {
  return [
    useAudioFeature(editor, editor.session.document),
    useTextBoxFeature(editor),
    useImageFeature(editor),
    useLassoFeature(editor),
    useZoomWindowFeature(editor),
  ];
}
