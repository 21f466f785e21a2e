import type { ReactNode } from 'react';
import { PageThumbnail } from './PageThumbnail';

export function PdfThumbnail({
  style,
}: {
  style: object;
  document: unknown;
  pageIndex: number;
}): ReactNode {
  return <PageThumbnail document={undefined} style={style} />;
}
