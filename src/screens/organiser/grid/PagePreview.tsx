import { memo, type ReactNode } from 'react';
import { PageThumbnail, PaperThumbnail } from '../../../canvas/thumbnails/PageThumbnail';
import type { Size } from '../../../domain/geometry/geometry';
import type { PlannedPage } from '../../../domain/pages/pagePlan';
import type { OrganiserStore } from '../state/OrganiserStore';

interface PagePreviewProps extends Size {
  readonly store: OrganiserStore;
  readonly page: PlannedPage;
}

/** Shows `page` as it will be after Save. Rotating reuses the cached thumbnail. */
export const PagePreview = memo(function PagePreview({
  store,
  page,
  ...frame
}: PagePreviewProps): ReactNode {
  if (page.type === 'paper')
    return <PaperThumbnail paperStyle={page.paperStyle} geometry={page.geometry} style={frame} />;
  const { document, pages } = store.sources[page.sourceIndex];
  return (
    <PageThumbnail
      document={document}
      page={pages[page.pageIndex]}
      rotation={page.addedRotation}
      style={frame}
    />
  );
});
