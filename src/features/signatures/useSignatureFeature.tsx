import { useState } from 'react';
import type { Signature, SignatureDrawing } from '../../domain/entities';
import { showError } from '../../ui';
import { createStampRect } from '../annotations/annotationFactory';
import type { AnnotationStore } from '../annotations/AnnotationStore';
import { MARK_TYPES } from '../annotations/annotationTypes';
import type { EditorFeature } from '../editor/EditorFeature';
import { useServices } from '../shell/ServicesContext';
import { SignatureSheet } from './SignatureSheet';

/** A typical signature line on US Letter. */
const MAX_STAMP_SIZE = { width: 170, height: 64 };

function placeSignature(annotations: AnnotationStore, { strokes, size }: SignatureDrawing): void {
  const { viewport, model, tools, reportError } = annotations.editor;
  const pageIndex = viewport.currentPageIndex;
  const scale = Math.min(MAX_STAMP_SIZE.width / size.width, MAX_STAMP_SIZE.height / size.height);
  const rect = createStampRect(
    viewport.getPageGeometry(pageIndex),
    viewport.getVisibleCenter(pageIndex),
    { width: size.width * scale, height: size.height * scale },
  );
  const color = annotations.getLastColor('signature');
  const drawing = { size, strokes: strokes.map((stroke) => ({ ...stroke, color })) };
  tools.selectTool('read');
  annotations
    .addAnnotation(model.pages[pageIndex].id, [rect], { type: 'signature', drawing })
    .catch(reportError);
}

export function useSignatureFeature(annotations: AnnotationStore): EditorFeature {
  const { storage } = useServices();
  /** Null while the sheet is closed. */
  const [signatures, setSignatures] = useState<Signature[] | null>(null);
  const openSheet = (): void =>
    void storage.signatures
      .listSignatures()
      .then(setSignatures, (error: unknown) => showError(error, 'Couldn’t read your signatures'));
  return {
    insertItems: [{ ...MARK_TYPES.signature, onPress: openSheet }],
    footer: signatures && (
      <SignatureSheet
        initialSignatures={signatures}
        onClose={() => setSignatures(null)}
        onSelect={(drawing) => {
          setSignatures(null);
          placeSignature(annotations, drawing);
        }}
      />
    ),
  };
}
