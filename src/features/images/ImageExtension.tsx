import { memo, useCallback, type ReactNode } from 'react';
import type { CanvasExtension, PageLayerName, RenderedPage } from '../../canvas/CanvasExtension';
import type { PagePointer } from '../../canvas/input/pagePointer';
import { AsyncPicture, reportDrawingError } from '../../canvas/drawing/AsyncPicture';
import type { Editor } from '../../editor/Editor';
import { containsPoint } from '../../domain/geometry/geometry';
import type { ImageItem } from '../../domain/items/pageItems';
import { getDecodedSidePx, getUnitSquareToPageMatrix } from '../../domain/items/imageGeometry';
import type { ImageRenderer } from '../../canvas/drawing/ImageRenderer';

const STROKE_TAP_RADIUS_DP = 4;

interface ImageNodeProps {
  readonly image: ImageItem;
  readonly maxSidePx: number;
  readonly renderer: ImageRenderer;
}

const ImageNode = memo(function ImageNode({
  image: { fileId, rect },
  maxSidePx,
  renderer,
}: ImageNodeProps): ReactNode {
  const loadPicture = useCallback(
    () => renderer.loadPicture(fileId, maxSidePx),
    [renderer, fileId, maxSidePx],
  );
  return (
    <AsyncPicture
      loadPicture={loadPicture}
      matrix={getUnitSquareToPageMatrix(rect)}
      onError={reportDrawingError}
    />
  );
});

/** Draws images beneath the ink, and selects one on a tap while reading or with the lasso. */
export class ImageExtension implements CanvasExtension {
  constructor(
    private readonly editor: Editor,
    private readonly renderer: ImageRenderer,
  ) {}

  handleTap({ pageId, point, scale }: PagePointer): boolean {
    const { model, tools, selection } = this.editor;
    if (tools.activeTool !== 'read' && tools.activeTool !== 'lasso') return false;
    const content = model.contents.getContent(pageId);
    const image = content?.objects.findLast(
      (item) => item.kind === 'image' && containsPoint(item.rect, point),
    );
    if (!content || !image) return false;
    const segment = { start: point, end: point };
    if (content.strokeIndex.findIntersecting(segment, STROKE_TAP_RADIUS_DP / scale).length > 0)
      return false;
    if (!selection.frame) selection.selectItems([image]);
    return true;
  }

  renderPageLayer(layer: PageLayerName, { content, scale }: RenderedPage): ReactNode {
    if (layer !== 'images') return null;
    const pixelsPerPoint = scale * this.editor.viewport.live.pixelRatio;
    const images = content.objects.filter((item) => item.kind === 'image');
    return images.map((image) => (
      <ImageNode
        key={image.id}
        image={image}
        maxSidePx={getDecodedSidePx(image.rect, pixelsPerPoint, images.length)}
        renderer={this.renderer}
      />
    ));
  }
}
