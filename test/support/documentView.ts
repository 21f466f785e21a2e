import { action, observable } from 'mobx';
import { Viewport } from '../../src/canvas/viewport/Viewport';
import { applyPageChanges, type ChangeSet } from '../../src/domain/changes/changeSet';
import type { Page } from '../../src/domain/entities';

const geometry = { widthPt: 400, heightPt: 600, rotation: 0 } as const;

/** Returns a view, 500 dp tall, of three pages at one dp per point, with margins of 8 dp. */
export function createDocumentView() {
  const pages: readonly Page[] = [0, 1, 2].map((index) => ({
    id: `page-${index}`,
    geometry,
    paperStyle: 'lined',
  }));
  const model = observable(
    {
      pages,
      get storedPages(): readonly Page[] {
        return model.pages;
      },
      getPageIndex: (pageId: string): number => model.pages.findIndex(({ id }) => id === pageId),
      applyChange(change: ChangeSet) {
        model.pages = applyPageChanges(model.pages, change);
      },
    },
    { applyChange: action },
    { deep: false },
  );
  const viewport = new Viewport(model, 5);
  viewport.setViewSize({ width: 416, height: 500 });
  return { model, viewport };
}

/** Simulates a scroll gesture of `distanceDp`, after which the viewport is idle. */
export function scrollViewport(viewport: Viewport, distanceDp: number) {
  const camera = { ...viewport.camera, y: viewport.camera.y + distanceDp };
  viewport.handleCameraChange(camera, true, Infinity);
  viewport.setCamera(camera);
}
