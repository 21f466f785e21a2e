import { useCallback, useState } from 'react';
import { revealItems } from '../../canvas/viewport/revealChange';
import type { Signature, SignatureDrawing } from '../../domain/entities';
import type { WidgetLocation } from '../../domain/forms/formField';
import type { Size } from '../../domain/geometry/geometry';
import { transformRect } from '../../domain/geometry/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  type OrientedRect,
} from '../../domain/geometry/pageGeometry';
import { showError } from '../../ui';
import { createStampRect } from '../../domain/items/annotationFactory';
import { MARK_TYPES } from '../../domain/items/markTypes';
import type { EditorFeature } from '../../editor/EditorFeature';
import { INSERT_GROUPS } from '../../editor/menuGroups';
import { PlacementTool } from '../../editor/PlacementTool';
import { useServices } from '../../services/AppServices';
import { SignatureSheet } from './SignatureSheet';
import type { Editor } from '../../editor/Editor';
import type { Annotation } from '../../domain/items/pageItems';

/** Adds a signature to a page, and activates it. */
interface SignatureAnnotations {
  readonly editor: Editor;
  getLastColor(type: 'signature'): string;
  addAnnotation(
    pageId: string,
    rects: readonly OrientedRect[],
    fields: { type: 'signature'; drawing: SignatureDrawing },
  ): Promise<Annotation>;
}

/** A typical signature line on US Letter. */
const MAX_STAMP_SIZE = { width: 170, height: 64 };

function scaleToFit({ width, height }: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return { width: width * scale, height: height * scale };
}

function centerInField({ rect }: WidgetLocation, size: Size): OrientedRect {
  const bounds = getContentSize(rect);
  const { width, height } = scaleToFit(size, bounds);
  const contentRect = {
    x: (bounds.width - width) / 2,
    y: (bounds.height - height) / 2,
    width,
    height,
  };
  return { ...rect, ...transformRect(getContentToPageMatrix(rect), contentRect) };
}

function addSignature(
  annotations: SignatureAnnotations,
  { strokes, size }: SignatureDrawing,
  pageIndex: number,
  rect: OrientedRect,
): void {
  const { model, tools, reportError } = annotations.editor;
  const color = annotations.getLastColor('signature');
  const drawing = { size, strokes: strokes.map((stroke) => ({ ...stroke, color })) };
  tools.selectTool(tools.read);
  annotations
    .addAnnotation(model.pages[pageIndex].id, [rect], { type: 'signature', drawing })
    .then((signature) => revealItems(annotations.editor, [signature]), reportError);
}

/** Without a `field`, the next tap is the signature's centre. */
function placeSignature(
  annotations: SignatureAnnotations,
  drawing: SignatureDrawing,
  field?: WidgetLocation,
): void {
  if (field)
    return addSignature(annotations, drawing, field.pageIndex, centerInField(field, drawing.size));
  const { tools, viewport } = annotations.editor;
  const size = scaleToFit(drawing.size, MAX_STAMP_SIZE);
  tools.selectTool(
    new PlacementTool(tools, 'Tap where the signature goes', ({ pageIndex, point }) => {
      const rect = createStampRect(viewport.getPageGeometry(pageIndex), point, size);
      addSignature(annotations, drawing, pageIndex, rect);
    }),
  );
}

export function useSignatureFeature(
  annotations: SignatureAnnotations,
): EditorFeature & { readonly openSheet: (field?: WidgetLocation) => void } {
  const { storage } = useServices();
  const [sheet, setSheet] = useState<{ signatures: Signature[]; field?: WidgetLocation } | null>(
    null,
  );
  const openSheet = useCallback(
    (field?: WidgetLocation) =>
      void storage.signatures.listSignatures().then(
        (signatures) => setSheet({ signatures, field }),
        (error: unknown) => showError(error, 'Couldn’t read your signatures'),
      ),
    [storage],
  );
  return {
    openSheet,
    insertItems: [
      { ...MARK_TYPES.signature, group: INSERT_GROUPS.sign, onPress: () => openSheet() },
    ],
    footer: sheet && (
      <SignatureSheet
        initialSignatures={sheet.signatures}
        onClose={() => setSheet(null)}
        onSelect={(drawing) => {
          setSheet(null);
          placeSignature(annotations, drawing, sheet.field);
        }}
      />
    ),
  };
}
