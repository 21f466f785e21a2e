import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, describeError, spacing } from '../ui';
import { isLoadingPictures } from './drawing/AsyncPicture';
import type { DocumentModel } from '../documents/DocumentModel';
import type { Scene } from './scene/Scene';
import { getPageScreenRect } from './viewport/pageLayout';
import type { Viewport } from './viewport/Viewport';

interface PageFramesProps {
  readonly model: DocumentModel;
  readonly viewport: Viewport;
  readonly scene: Scene;
  /** While true, pages are busy and have no stroke count, so an eraser's step renders no view. */
  readonly isErasing: boolean;
}

function describeFailure(scene: Scene, pageId: string): string | null {
  const view = scene.getPageView(pageId);
  const pageFailure = view ? view.background?.failure : scene.measuringFailuresByPageId.get(pageId);
  if (pageFailure) return `Couldn’t show the page. ${describeError(pageFailure.cause)}`;
  if (!view?.itemFailure) return null;
  return `Couldn’t show your notes on this page. ${describeError(view.itemFailure.cause)}`;
}

function describeStrokes({ contents, embeddedMarks }: DocumentModel, pageId: string): string {
  const count =
    (contents.getContent(pageId)?.strokeCount ?? 0) + embeddedMarks.countStrokes(pageId);
  return `${count} ${count === 1 ? 'stroke' : 'strokes'}`;
}

/** Overlays each visible page with an element for screen readers, and shows a page's error. */
export const PageFrames = observer(function PageFrames({
  model,
  viewport,
  scene,
  isErasing,
}: PageFramesProps): ReactNode {
  if (!viewport.isMeasured || viewport.isReflowed) return null;
  const { idleCamera } = viewport;
  return viewport.listPageIndexes(viewport.screenRect, idleCamera).map((pageIndex) => {
    const pageId = model.pages[pageIndex].id;
    const view = scene.getPageView(pageId);
    const errorMessage = describeFailure(scene, pageId);
    const hasFailed = errorMessage !== null;
    const pageCount = model.storedPages.length;
    const name = pageIndex < pageCount ? `Page ${pageIndex + 1} of ${pageCount}` : 'New page';
    const { x, y, width, height } = getPageScreenRect(viewport.layout, idleCamera, pageIndex);
    return (
      <View
        key={pageId}
        testID={`page-${pageIndex}`}
        accessible={!hasFailed}
        role={hasFailed ? 'group' : 'img'}
        aria-label={isErasing ? name : `${name}, ${describeStrokes(model, pageId)}`}
        aria-busy={
          isErasing || !viewport.isIdle || isLoadingPictures() || !(hasFailed || view?.isDrawn)
        }
        style={{ position: 'absolute', left: x, top: y, width, height, justifyContent: 'center' }}
      >
        {hasFailed && <Banner tone="error" message={errorMessage} style={{ margin: spacing.xl }} />}
      </View>
    );
  });
});
