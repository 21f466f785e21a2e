import { NoteBadgesNode } from '../../canvas/scene/ItemsNode';
import type { PageOverlay } from '../../canvas/scene/PageOverlay';
import type { CommentCache } from './CommentCache';

/** Shows which of other apps' marks have a comment. A sticky note has an icon of its own. */
export function createCommentBadgeOverlay(comments: CommentCache): PageOverlay {
  return {
    renderPageLayer(layer, page) {
      if (layer !== 'objects') return null;
      const anchors = (comments.getComments(page.pageIndex) ?? [])
        .filter(({ type }) => type !== 'sticky')
        .map(({ rects }) => rects[0]);
      return anchors.length > 0 && <NoteBadgesNode anchors={anchors} page={page} />;
    },
  };
}
