import { useState } from 'react';
import { createNotebookForPdf } from '../../documents/notebooks/createNotebook';
import type { Document } from '../../domain/entities';
import type { OrientedRect } from '../../domain/geometry/pageGeometry';
import { createIconRect } from '../../domain/items/annotationFactory';
import { MARK_TYPES } from '../../domain/items/markTypes';
import type { EditorFeature } from '../../editor/EditorFeature';
import { INSERT_GROUPS } from '../../editor/menuGroups';
import { NotebookPicker } from '../../editor/NotebookPicker';
import { PlacementTool } from '../../editor/PlacementTool';
import { useServices } from '../../services/AppServices';
import type { AnnotationStore } from './AnnotationStore';

interface Placement {
  readonly pageId: string;
  readonly rect: OrientedRect;
}

function createIconTool(
  { editor: { tools, viewport } }: AnnotationStore,
  prompt: string,
  handlePlacement: (placement: Placement) => void,
): PlacementTool {
  return new PlacementTool(tools, prompt, ({ pageId, pageIndex, point }) => {
    tools.selectTool(tools.read);
    handlePlacement({ pageId, rect: createIconRect(viewport.getPageGeometry(pageIndex), point) });
  });
}

/** Inserts sticky notes and the markers of handwritten inserts. */
export function usePlacementTools(
  annotations: AnnotationStore,
  openNotebook: (notebookId: string) => void,
): Pick<EditorFeature, 'insertItems' | 'canvasControls'> {
  const { storage } = useServices();
  const { editor } = annotations;
  // An insert whose notebook is being chosen.
  const [pendingInsert, setPendingInsert] = useState<Placement | null>(null);
  const [{ stickyTool, insertTool }] = useState(() => ({
    stickyTool: createIconTool(annotations, 'Tap where the note goes', ({ pageId, rect }) => {
      annotations.beginStickyNote(pageId, rect).catch(editor.reportError);
    }),
    insertTool: createIconTool(annotations, 'Tap where the marker goes', setPendingInsert),
  }));

  async function addInsert(
    { pageId, rect }: Placement,
    existingNotebook: Document | null,
  ): Promise<void> {
    setPendingInsert(null);
    const { id: linkedNotebookId } =
      existingNotebook ?? (await createNotebookForPdf(storage, editor.session.document));
    const hasCreatedNotebook = existingNotebook === null;
    await annotations.addAnnotation(pageId, [rect], {
      type: 'handwrittenInsert',
      linkedNotebookId,
      hasCreatedNotebook,
    });
    if (hasCreatedNotebook) openNotebook(linkedNotebookId);
  }

  return {
    insertItems: [
      {
        ...MARK_TYPES.sticky,
        group: INSERT_GROUPS.notes,
        onPress: () => editor.tools.selectTool(stickyTool),
      },
      {
        ...MARK_TYPES.handwrittenInsert,
        group: INSERT_GROUPS.notes,
        onPress: () => editor.tools.selectTool(insertTool),
      },
    ],
    canvasControls: pendingInsert && (
      <NotebookPicker
        onSelect={(notebook) => void addInsert(pendingInsert, notebook).catch(editor.reportError)}
        onClose={() => setPendingInsert(null)}
      />
    ),
  };
}
