import { ImageFormat, Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import type { DrawCommand } from '../../domain/drawing/drawCommands';
import { paintCommand } from '../../domain/drawing/Painter';
import type { PaperStyle } from '../../domain/entities';
import { getWidgetAppearance } from '../../domain/forms/widgetAppearance';
import { scalePixelSize, type Rect } from '../../domain/geometry/geometry';
import { IDENTITY_MATRIX, invertMatrix, type Matrix } from '../../domain/geometry/matrix';
import {
  getContentToPageMatrix,
  getDisplayedSize,
  getPageToDisplayMatrix,
  type PageGeometry,
} from '../../domain/geometry/pageGeometry';
import {
  getNoteBadgeAnchor,
  isScreenOnlyItem,
  listDrawCommands,
} from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import { PAPER_PALETTES, parsePaperStyle } from '../../domain/paper';
import { addDarkRegionPasses } from '../../domain/rendering/darkRegionPass';
import { buildDisplayList } from '../../domain/rendering/displayList';
import { listNoteBadgeCommands, listNoteBadgeRects } from '../../domain/rendering/noteBadges';
import { adaptItemsToPaper, listPaperDarkRegions } from '../../domain/rendering/paperCommands';
import { throwIfAborted } from '../../domain/task';
import { visitInTimeSlices } from '../../domain/timeSlices';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { EncodedImage } from '../../engine/rpc/types';
import { drawScaledImage } from '../drawing/imageCodec';
import { getImageSidePx, loadImagePicture, recordImagePicture } from '../drawing/imagePictures';
import { drawPaper, drawPdfPage } from '../drawing/paperDrawing';
import { drawTransformedPicture, recordPicture, toSkiaMatrix } from '../drawing/picture';
import { SkiaPainter } from '../drawing/SkiaPainter';
import { loadTextPicture } from '../drawing/textPictures';
import type { DrawingServices } from '../scene/PageOverlay';
import { getButtonState, loadPatchPicture, loadValuePicture } from '../scene/widgetPictures';
import { rasteriseImage } from '../tiles/rasteriser';
import { decodeTile } from '../tiles/tileServices';
import type { ChangedWidget } from './listChangedWidgets';
import type { EmbeddedLayer } from './loadEmbeddedLayer';

export const THUMBNAIL_SIZE_PX = 360;
const THUMBNAIL_ENCODING = { sidePx: THUMBNAIL_SIZE_PX, quality: 85 };

interface PdfPageSource {
  readonly pdf: PdfDocument;
  /** The entire page of the file, as displayed. */
  readonly image: EncodedImage;
  readonly widgets: readonly ChangedWidget[];
  readonly darkRegions: readonly Rect[];
  readonly embeddedLayer: EmbeddedLayer;
}

interface PageDescription {
  readonly geometry: PageGeometry;
  readonly source: PaperStyle | PdfPageSource;
  readonly items: readonly PageItem[];
}

/** Passes a PDF page and its changed widgets to `addPicture`, with matrices to source points. */
async function loadSourcePictures(
  services: DrawingServices,
  { pdf, image, widgets }: PdfPageSource,
  geometry: PageGeometry,
  { pixelsPerPoint, signal }: { pixelsPerPoint: number; signal: AbortSignal },
  addPicture: (picture: SkPicture, matrix: Matrix) => void,
): Promise<void> {
  const sourceGeometry = { ...geometry, space: undefined };
  const decodedImage = decodeTile(services, image);
  addPicture(
    recordPicture((canvas) =>
      drawScaledImage(canvas, decodedImage, getDisplayedSize(sourceGeometry)),
    ),
    invertMatrix(getPageToDisplayMatrix(sourceGeometry)),
  );
  decodedImage.dispose();
  const renderTile: PdfDocument['renderTile'] = (request) =>
    pdf.renderTile(request, { priority: 'thumbnail', signal });
  for (const { field, widget, value } of widgets) {
    const buttonState = getButtonState(widget, value);
    addPicture(
      await loadPatchPicture(services, { renderTile }, widget, buttonState, pixelsPerPoint),
      IDENTITY_MATRIX,
    );
    if (buttonState !== null) continue;
    const appearance = getWidgetAppearance(field, widget, value);
    addPicture(
      await loadValuePicture(services.pdfEngine, appearance, widget.textColor),
      getContentToPageMatrix(widget.rect),
    );
  }
}

/** Renders an entire page as displayed. All pictures load first, so that no ink tile waits for one. */
export async function renderPageImage(
  services: DrawingServices,
  { geometry, source, items }: PageDescription,
  signal: AbortSignal,
  encoding = THUMBNAIL_ENCODING,
): Promise<EncodedImage> {
  const sizePt = getDisplayedSize(geometry);
  const pixelsPerPoint = encoding.sidePx / Math.max(sizePt.width, sizePt.height);
  const isPaper = typeof source === 'string';
  const badgeAnchors = items.flatMap((item) => getNoteBadgeAnchor(item) ?? []);
  const commands = [
    ...addDarkRegionPasses(
      buildDisplayList(
        isPaper ? adaptItemsToPaper(items, source) : [...source.embeddedLayer.items, ...items],
      ),
      () => (isPaper ? listPaperDarkRegions(source, geometry) : source.darkRegions),
    ),
    ...listNoteBadgeRects(badgeAnchors, geometry, pixelsPerPoint).flatMap(listNoteBadgeCommands),
    ...items.filter(isScreenOnlyItem).flatMap(listDrawCommands),
  ];
  const matricesBySourcePicture = new Map<SkPicture, Matrix>();
  const picturesByCommand = new Map<DrawCommand, SkPicture>();

  async function loadPictures(): Promise<void> {
    if (!isPaper) {
      await loadSourcePictures(
        services,
        source,
        geometry,
        { pixelsPerPoint, signal },
        (picture, matrix) => matricesBySourcePicture.set(picture, matrix),
      );
    }
    const images = commands.filter((command) => command.kind === 'image');
    for (const command of images) {
      throwIfAborted(signal);
      const sidePx = getImageSidePx(command, pixelsPerPoint, images.length);
      const encodedImage = !isPaper && source.embeddedLayer.imagesByFileId.get(command.fileId);
      const image = encodedImage ? decodeTile(services, encodedImage) : null;
      picturesByCommand.set(
        command,
        image
          ? recordImagePicture(image)
          : await loadImagePicture(services, command.fileId, sidePx),
      );
      image?.dispose();
    }
    for (const command of commands.filter((candidate) => candidate.kind === 'text')) {
      throwIfAborted(signal);
      picturesByCommand.set(command, await loadTextPicture(services.pdfEngine, command));
    }
  }

  async function drawPage(canvas: SkCanvas): Promise<void> {
    // The image's size is rounded, so its last row can lie beyond the page.
    const palette = PAPER_PALETTES[isPaper ? parsePaperStyle(source).color : 'white'];
    canvas.clear(Skia.Color(palette.background));
    canvas.scale(pixelsPerPoint, pixelsPerPoint);
    canvas.concat(toSkiaMatrix(getPageToDisplayMatrix(geometry)));
    const drawSource = (): void =>
      matricesBySourcePicture.forEach((matrix, picture) =>
        drawTransformedPicture(canvas, picture, matrix),
      );
    if (isPaper) drawPaper(canvas, geometry, source);
    else drawPdfPage(canvas, geometry, drawSource);
    const painter = new SkiaPainter(canvas, pixelsPerPoint, picturesByCommand);
    await visitInTimeSlices(commands, (command) => {
      throwIfAborted(signal);
      paintCommand(painter, command);
    }).finally(() => painter.dispose());
  }

  try {
    await loadPictures();
    const image = await rasteriseImage(scalePixelSize(sizePt, pixelsPerPoint), drawPage, {
      priority: 'thumbnail',
      signal,
    });
    const base64 = image.encodeToBase64(ImageFormat.JPEG, encoding.quality);
    image.dispose();
    return { mimeType: 'image/jpeg', base64 };
  } finally {
    for (const picture of [...matricesBySourcePicture.keys(), ...picturesByCommand.values()])
      picture.dispose();
  }
}
