import type { PageGeometry } from '../../../../domain/geometry/pageGeometry';
import type { NotebookExportPage } from '../../../rpc/writeJob';
import { ContentStream } from '../content/ContentStream';
import type { DrawingAssets } from './DrawingAssets';
import { drawMarks } from './drawMarks';
import { getPaperContent } from './drawPaper';
import { listMarks } from './marks';
import { formatTransform, toNumberArray } from '../content/operators';
import { createDict, type CosDict } from '../objects/model';

/** Sets every inheritable attribute, so the page can join any page tree. */
export function createPage(geometry: PageGeometry, content: ContentStream): CosDict {
  const box = toNumberArray([0, 0, geometry.widthPt, geometry.heightPt]);
  return createDict({
    Type: '/Page',
    MediaBox: box,
    CropBox: box,
    Rotate: String(geometry.rotation),
    Resources: content.resources,
    Contents: content.takeStream().toReference(),
  });
}

export async function createNotebookPage(
  { geometry, paperStyle, items }: NotebookExportPage,
  assets: DrawingAssets,
): Promise<CosDict> {
  const content = new ContentStream();
  content.writeText(getPaperContent(paperStyle, geometry));
  content.writeText(`q\n${formatTransform([1, 0, 0, -1, 0, geometry.heightPt])}`);
  await drawMarks(content, listMarks(items, 'tool'), assets);
  content.writeText('Q\n');
  return createPage(geometry, content);
}
