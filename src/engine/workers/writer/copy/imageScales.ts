/** Finds how large each image of a file is drawn. */
import { IDENTITY_MATRIX, multiplyMatrices, type Matrix } from '../../../../domain/geometry/matrix';
import { findAppearance } from '../content/appearances';
import { readContent } from '../content/readContent';
import { visitOperations } from '../content/contentOperations';
import { readPageContent } from '../editing/isolateContent';
import { toByteString } from '../objects/byteStrings';
import { CosStream, listDictValues, resolveNumber, type CosDict } from '../objects/model';
import { readBox, readNumbers, readPageFrame } from '../objects/pageFrame';
import { listDescendants } from '../objects/trees';

/** The length of an image's pixel where it is drawn largest, in the units of its container. */
type PixelSizes = Map<CosStream, number>;

function listXObjects(owner: CosDict): CosDict[] {
  return listDictValues(owner.getDict('Resources')?.getDict('XObject') ?? null);
}

/** Lists the images in the resources of `owner` and of its forms, whether or not they are drawn. */
export function listResourceImages(owner: CosDict): CosStream[] {
  return listDescendants(listXObjects(owner), listXObjects).filter(
    (xObject): xObject is CosStream =>
      xObject instanceof CosStream && xObject.get('Subtype') === '/Image',
  );
}

function getMaxScale([a, b, c, d]: readonly number[]): number {
  return Math.max(Math.hypot(a, b), Math.hypot(c, d));
}

function mergeSizes(target: PixelSizes, source: PixelSizes, scale: number): void {
  for (const [image, size] of source)
    target.set(image, Math.max(target.get(image) ?? 0, size * scale));
}

class ImageScaleReader {
  private readonly sizesByForm = new Map<CosDict, PixelSizes>();
  /** By resource dictionary, which thousands of pages can share. */
  private readonly imagePresence = new Map<CosDict | null, boolean>();

  readPage(page: CosDict): PixelSizes {
    const content = this.hasImages(page) ? readPageContent(page) : null;
    const sizes: PixelSizes = content ? this.readOperations(content.data, page) : new Map();
    for (const annotation of page.getDicts('Annots')) {
      const appearance = findAppearance(annotation);
      const [rect, box] = [readBox(annotation, 'Rect'), appearance && readBox(appearance, 'BBox')];
      if (!appearance || !rect || !box) continue;
      const scale = Math.max(rect.width, rect.height) / Math.max(box.width, box.height);
      mergeSizes(sizes, this.readForm(appearance, page), scale);
    }
    return sizes;
  }

  private hasImages(owner: CosDict): boolean {
    const resources = owner.getDict('Resources');
    const hasImages = this.imagePresence.get(resources) ?? listResourceImages(owner).length > 0;
    this.imagePresence.set(resources, hasImages);
    return hasImages;
  }

  /** In form space. A form without resources uses those of `parent`. */
  private readForm(form: CosStream, parent: CosDict): PixelSizes {
    const knownSizes = this.sizesByForm.get(form);
    if (knownSizes) return knownSizes;
    // A form that draws itself finds this empty result.
    this.sizesByForm.set(form, new Map());
    const owner = form.getDict('Resources') ? form : parent;
    if (!this.hasImages(owner)) return new Map();
    const sizes = this.readOperations(readContent([form]).data, owner);
    this.sizesByForm.set(form, sizes);
    return sizes;
  }

  private readOperations(data: Uint8Array, owner: CosDict): PixelSizes {
    const xObjects = owner.getDict('Resources')?.getDict('XObject');
    const sizes: PixelSizes = new Map();
    const savedMatrices: Matrix[] = [];
    let matrix = IDENTITY_MATRIX;
    const drawXObject = (xObject: CosStream): void => {
      if (xObject.get('Subtype') === '/Form') {
        const formScale = getMaxScale(readNumbers(xObject, 'Matrix')) || 1;
        return mergeSizes(sizes, this.readForm(xObject, owner), formScale * getMaxScale(matrix));
      }
      const [a, b, c, d] = matrix;
      const [width, height] = ['Width', 'Height'].map((key) => xObject.getNumber(key) ?? 1);
      const size = getMaxScale([a / width, b / width, c / height, d / height]);
      mergeSizes(sizes, new Map([[xObject, size]]), 1);
    };
    visitOperations(
      data,
      ({ operator, operands }) => {
        if (operator === 'q') savedMatrices.push(matrix);
        else if (operator === 'Q') matrix = savedMatrices.pop() ?? matrix;
        else if (operator === 'cm' && operands.length === 6) {
          const [a, b, c, d] = operands.map((operand) => resolveNumber(operand) ?? 0);
          matrix = multiplyMatrices([a, b, c, d, 0, 0], matrix);
        } else if (operator === 'Do') {
          const xObject = xObjects?.get(String(operands.at(-1)).slice(1));
          if (xObject instanceof CosStream) drawXObject(xObject);
        }
      },
      (startOffset, endOffset) => toByteString(data.subarray(startOffset, endOffset)),
    );
    return sizes;
  }
}

/** Returns the pixel size in points of each image that `pages` or their annotations draw. */
export function measureImagePixelSizes(pages: Iterable<CosDict>): PixelSizes {
  const reader = new ImageScaleReader();
  const sizes: PixelSizes = new Map();
  for (const page of pages) mergeSizes(sizes, reader.readPage(page), readPageFrame(page).userUnit);
  return sizes;
}
