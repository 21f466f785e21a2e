import { getWritableRect, type PageGeometry } from '../../../../domain/geometry/pageGeometry';
import { addDarkRegionPasses } from '../../../../domain/rendering/darkRegionPass';
import { buildDisplayList } from '../../../../domain/rendering/displayList';
import {
  adaptItemsToPaper,
  listPaperCommands,
  listPaperDarkRegions,
} from '../../../../domain/rendering/paperCommands';
import type { NotebookExportPage } from '../../../rpc/writeJob';
import { ContentStream } from '../content/ContentStream';
import type { DrawingAssets } from './DrawingAssets';
import { writeDrawCommands } from './PdfPainter';
import { formatTransform, toNumberArray } from '../content/operators';
import { createDict, type CosDict } from '../objects/model';

/** Sets every inheritable attribute, so the page can join any page tree. */
export function createPage(geometry: PageGeometry, content: ContentStream): CosDict {
  const { width, height } = getWritableRect(geometry);
  const box = toNumberArray([0, 0, width, height]);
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
  const { x, y, height } = getWritableRect(geometry);
  content.writeText(`q\n${formatTransform([1, 0, 0, -1, -x, y + height])}`);
  const commands = [
    ...listPaperCommands(paperStyle, geometry),
    ...addDarkRegionPasses(buildDisplayList(adaptItemsToPaper(items, paperStyle)), () =>
      listPaperDarkRegions(paperStyle, geometry),
    ),
  ];
  await writeDrawCommands(content, commands, assets);
  content.writeText('Q\n');
  return createPage(geometry, content);
}
