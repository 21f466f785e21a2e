/** Connects the panes of a split view, for a drag from one to the other. Points are in the window. */
import { action, observable } from 'mobx';
import { findPageIndex } from '../../canvas/viewport/pageLayout';
import type { Destination } from '../../documents/excerpts/insertExcerpt';
import { containsPoint, type Point, type Rect } from '../../domain/geometry/geometry';
import type { Unsubscribe } from '../../domain/task';
import type { Editor } from '../../editor/Editor';

interface DraggedExcerpt {
  readonly point: Point;
  readonly label: string;
}

const measureFunctionsByEditor = observable.map<Editor, () => Rect>([], { deep: false });

export const draggedExcerpt = observable.box<DraggedExcerpt | null>(null, { deep: false });

/** `measureViewport` returns the rectangle of the editor's viewport. */
export const registerPane = action((editor: Editor, measureViewport: () => Rect): Unsubscribe => {
  measureFunctionsByEditor.set(editor, measureViewport);
  return action(() => void measureFunctionsByEditor.delete(editor));
});

export function measurePane(editor: Editor): Rect | undefined {
  return measureFunctionsByEditor.get(editor)?.();
}

/** Observable. For a PDF's view, this is the notebook beside it. */
export function findShownNotebook(): Editor | undefined {
  return [...measureFunctionsByEditor.keys()].find(
    ({ session }) => session.document.kind === 'notebook',
  );
}

export function findDropDestination(windowPoint: Point): Destination | null {
  const editor = findShownNotebook();
  const paneRect = editor && measurePane(editor);
  if (!paneRect || !containsPoint(paneRect, windowPoint)) return null;
  const { model, viewport } = editor;
  const screenPoint = { x: windowPoint.x - paneRect.x, y: windowPoint.y - paneRect.y };
  const pageIndex = findPageIndex(viewport.layout, viewport.camera, screenPoint);
  const point = viewport.mapRectToPage(pageIndex, { ...screenPoint, width: 0, height: 0 });
  return { notebookId: model.documentId, position: { pageId: model.pages[pageIndex].id, point } };
}
