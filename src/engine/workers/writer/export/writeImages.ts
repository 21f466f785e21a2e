import type { Size } from '../../../../domain/geometry/geometry';
import type { Matrix } from '../../../../domain/geometry/matrix';
import type { Rotation } from '../../../../domain/geometry/pageGeometry';
import type { ImagePage, ImagesJob } from '../../../rpc/writeJob';
import { ContentStream } from '../content/ContentStream';
import { formatTransform } from '../content/operators';
import { createPage } from '../drawing/createPage';
import { CosStream, createDict, type CosDict } from '../objects/model';
import { buildPageTree } from '../objects/pageTree';
import { writeCompactFile } from '../objects/writeCompactFile';
import type { WriteContext, WriteOutput } from '../writeContext';

const IMAGE_ENTRIES = {
  jpeg: { Filter: '/DCTDecode', ColorSpace: '/DeviceRGB', BitsPerComponent: '8' },
  bilevel: { Filter: '/FlateDecode', ColorSpace: '/DeviceGray', BitsPerComponent: '1' },
};

/** Each maps the image's unit square onto a page of the given size. */
const IMAGE_MATRICES: Record<Rotation, (size: Size) => Matrix> = {
  0: ({ width, height }) => [width, 0, 0, height, 0, 0],
  90: ({ width, height }) => [0, -height, width, 0, 0, height],
  180: ({ width, height }) => [-width, 0, 0, -height, width, height],
  270: ({ width, height }) => [0, height, -width, 0, width, 0],
};

function createImagePage(
  { encoding, sizePx, sizePt, rotation }: ImagePage,
  data: Uint8Array,
): CosDict {
  const size = rotation % 180 === 0 ? sizePt : { width: sizePt.height, height: sizePt.width };
  const imageDict = createDict({
    Type: '/XObject',
    Subtype: '/Image',
    Width: String(sizePx.width),
    Height: String(sizePx.height),
    ...IMAGE_ENTRIES[encoding],
  });
  const content = new ContentStream();
  content.writeText(`q\n${formatTransform(IMAGE_MATRICES[rotation](size))}`);
  content.writeXObject(new CosStream(imageDict, () => data));
  content.writeText('Q\n');
  return createPage({ widthPt: size.width, heightPt: size.height, rotation: 0 }, content);
}

export async function writeImages(job: ImagesJob, context: WriteContext): Promise<WriteOutput> {
  const pages: CosDict[] = [];
  for (const page of job.pages) {
    pages.push(createImagePage(page, await context.readFile(page.path)));
    context.reportProgress(pages.length / job.pages.length);
  }
  const bytes = await writeCompactFile({
    catalog: createDict({ Type: '/Catalog', Pages: buildPageTree(pages) }),
    info: createDict(),
    version: 1.7,
    protectedSource: null,
  });
  return { bytes, prefix: null, expected: { pageCount: pages.length, password: null } };
}
