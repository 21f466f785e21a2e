import { Group } from '@shopify/react-native-skia';
import { compareShallow, computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useMemo, type ReactNode } from 'react';
import { AsyncPicture, reportDrawingError } from '../../canvas/drawing/AsyncPicture';
import { recordImagePicture } from '../../canvas/drawing/imagePictures';
import { toSkiaMatrix } from '../../canvas/drawing/picture';
import { ItemsNode } from '../../canvas/scene/ItemsNode';
import { NoteBadgesNode } from '../../canvas/scene/NoteBadgesNode';
import type { PageOverlay, RenderedPage } from '../../canvas/scene/PageOverlay';
import { decodeTile } from '../../canvas/tiles/tileServices';
import type { EmbeddedMarks } from '../../documents/EmbeddedMarks';
import {
  getPlacementMatrix,
  isDrawnAsItems,
  listRestyledItems,
  type EmbeddedMark,
} from '../../domain/comments/embeddedMark';
import { isHiddenInFile, listHiddenRanks } from '../../domain/comments/ranks';
import { listThreads, type Thread } from '../../domain/comments/threads';
import { getDecodedSidePx, getUnitSquareToPageMatrix } from '../../domain/items/imageGeometry';
import { getNoteBadgeAnchor } from '../../domain/items/itemOperations';

/** Bounds a picture's memory as if the page had this many. */
const ASSUMED_PICTURE_COUNT = 4;

interface LayerProps {
  readonly embeddedMarks: EmbeddedMarks;
  readonly page: RenderedPage;
}

type MarkProps = LayerProps & { readonly mark: EmbeddedMark };

/** The annotation's own appearance, at the position of its edit. */
function MarkPicture({ embeddedMarks, page, mark: { edit } }: MarkProps): ReactNode {
  const { services, pixelsPerPoint } = page;
  const { pageId, rank, rect } = edit;
  const maxSidePx = getDecodedSidePx(rect, pixelsPerPoint, ASSUMED_PICTURE_COUNT);
  const loadPicture = useCallback(async () => {
    const image = decodeTile(services, await embeddedMarks.renderMark({ pageId, rank }, maxSidePx));
    const picture = recordImagePicture(image);
    image.dispose();
    return picture;
  }, [services, embeddedMarks, pageId, rank, maxSidePx]);
  const matrix = getUnitSquareToPageMatrix({ ...rect, rotation: 0 });
  return <AsyncPicture loadPicture={loadPicture} matrix={matrix} onError={reportDrawingError} />;
}

function MarkItems({ page, mark }: MarkProps): ReactNode {
  const items = useMemo(() => listRestyledItems(mark), [mark]);
  return (
    <Group matrix={toSkiaMatrix(getPlacementMatrix(mark))}>
      <ItemsNode items={items} page={page} />
    </Group>
  );
}

/** Draws the annotations that the tiles leave out because they are moved or restyled. */
const EditedMarks = observer(function EditedMarks(props: LayerProps): ReactNode {
  const { embeddedMarks, page } = props;
  const { pageId, content } = page;
  const hasHiddenMarks = listHiddenRanks(content.objects).length > 0;
  const marks = embeddedMarks.getMarks(pageId);
  const isMissing = hasHiddenMarks && marks.length === 0;
  useEffect(() => {
    // A page that cannot be read shows its own error.
    if (isMissing) void Promise.allSettled([embeddedMarks.loadPage(pageId)]);
  }, [embeddedMarks, pageId, isMissing]);
  return marks
    .filter(({ edit }) => isHiddenInFile(edit))
    .map((mark) => {
      const MarkNode = isDrawnAsItems(mark) ? MarkItems : MarkPicture;
      return <MarkNode key={mark.edit.id} {...props} mark={mark} />;
    });
});

/** A sticky note has an icon of its own, and the scene badges the notes of the user's marks. */
function needsBadge({ item, type, noteText, replies }: Thread): boolean {
  if (type === 'sticky' || getNoteBadgeAnchor(item)) return false;
  return replies.length > 0 || (item.kind === 'embeddedEdit' && type !== 'freeText' && !!noteText);
}

const ThreadBadges = observer(function ThreadBadges({
  embeddedMarks,
  page,
}: LayerProps): ReactNode {
  const { pageId, content } = page;
  const anchors = useMemo(
    () =>
      computed(
        () =>
          listThreads(content.objects, embeddedMarks.getMarks(pageId))
            .filter(needsBadge)
            .map(({ rects }) => rects[0]),
        { equals: compareShallow },
      ),
    [embeddedMarks, pageId, content],
  ).get();
  return anchors.length > 0 && <NoteBadgesNode anchors={anchors} page={page} />;
});

export function createEmbeddedMarkOverlay(embeddedMarks: EmbeddedMarks): PageOverlay {
  return {
    renderPageLayer(layer, page) {
      if (layer === 'images') return <EditedMarks embeddedMarks={embeddedMarks} page={page} />;
      return layer === 'objects' && <ThreadBadges embeddedMarks={embeddedMarks} page={page} />;
    },
  };
}
