import { ColorMatrix, Group, Paint } from '@shopify/react-native-skia';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { CanvasExtension } from '../CanvasExtension';
import type { Editor } from '../Editor';
import { getPageScale } from '../viewport/pageLayout';
import type { Viewport } from '../viewport/Viewport';
import { PageNode } from './PageNode';
import type { PageView } from './PageView';
import type { Scene } from './Scene';

interface SceneNodeProps {
  readonly scene: Scene;
  readonly editor: Pick<Editor, 'model' | 'selection'>;
  readonly viewport: Viewport;
  readonly extensions: readonly CanvasExtension[];
  readonly isNightMode: boolean;
  /** Drawn above the pages. */
  readonly children: ReactNode;
}

/** Inverts lightness and keeps hue: white becomes a dark grey, and black a light one. */
// prettier-ignore
const NIGHT_COLOR_MATRIX = [
  0.448, -1.116, -0.112, 0, 0.89,
  -0.332, -0.336, -0.112, 0, 0.9,
  -0.332, -1.116, 0.668, 0, 0.89,
  0, 0, 0, 1, 0,
];

const nightLayer = (
  <Paint>
    <ColorMatrix matrix={NIGHT_COLOR_MATRIX} />
  </Paint>
);

export const SceneNode = observer(function SceneNode(props: SceneNodeProps): ReactNode {
  const { scene, editor, viewport, extensions, isNightMode, children } = props;
  const { model, selection } = editor;
  // A selection can be dragged over other pages, so its page is drawn last.
  const getOrder = ({ pageId }: PageView): number => Number(pageId === selection.frame?.pageId);
  const views = [...scene.pageViews].sort((first, second) => getOrder(first) - getOrder(second));
  return (
    <Group layer={isNightMode ? nightLayer : undefined}>
      {views.map((view) => {
        const pageIndex = model.getPageIndex(view.pageId);
        if (pageIndex < 0) return null;
        return (
          <PageNode
            key={view.pageId}
            view={view}
            pageIndex={pageIndex}
            paperStyle={model.pages[pageIndex].paperStyle ?? 'blank'}
            scale={getPageScale(viewport.layout, scene.tileZoom, pageIndex)}
            live={viewport.live}
            extensions={extensions}
          />
        );
      })}
      {children}
    </Group>
  );
});
