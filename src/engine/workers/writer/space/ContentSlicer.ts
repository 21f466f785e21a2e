/**
 * Divides a content stream at a page's gaps. Drawing the whole stream once per slice, clipped, would
 * look the same, but every reader would extract its text that many times.
 */
import {
  UNIT_SQUARE,
  getPointBounds,
  getRectCenter,
  getRectCorners,
  getRectUnion,
  inflateRect,
  intersectsRect,
  type Point,
  type Rect,
} from '../../../../domain/geometry/geometry';
import {
  IDENTITY_MATRIX,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
  transformRect,
} from '../../../../domain/geometry/matrix';
import { createContentStream, createFormDict } from '../content/ContentStream';
import {
  formatRect,
  formatTransform,
  getResourceName,
  toMatrix,
  toNumberArray,
  toPoints,
} from '../content/operators';
import { readContent } from '../content/readContent';
import {
  FORM_KEYS,
  PATH_OPERATOR,
  PATH_PAINTING_OPERATOR,
  visitOperations,
} from '../editing/contentOperations';
import { toBytes, toByteString } from '../objects/byteStrings';
import { CosDict, CosStream, resolveNumber, type CosValue } from '../objects/model';
import { readBox, readNumbers } from '../objects/pageFrame';
import { SliceWriter, type SliceRun } from './SliceWriter';
import { TextSlicer, type TextState } from './TextSlicer';
import type { UserSpaceGaps } from './UserSpaceGaps';

/** The maximum outset of a stroke from its path at the default miter limit, per line width. */
const MAX_STROKE_OUTSET_RATIO = 5;
const FIRST_CLIPPING_TEXT_MODE = 4;

const STATE_OPERATOR = /^([wJjMdi]|ri|T[cwzLrsf])$/;
const COLOR_SPACE_OPERATOR = /^(cs|g|rg|k)$/i;
const COLOR_OPERATOR = /^scn?$/i;

interface GraphicsState extends TextState {
  readonly w: number;
  readonly Tr: number;
  /** Glyphs that clip are in one slice, so nothing is painted in the others. */
  readonly clipSliceIndex: number | null;
}

const INITIAL_STATE: GraphicsState = {
  ...{ matrix: IDENTITY_MATRIX, font: null, fontSize: 0, clipSliceIndex: null },
  ...{ w: 1, Tc: 0, Tw: 0, Tz: 100, TL: 0, Ts: 0, Tr: 0 },
};

/** Interprets one stream, of a page or of a form XObject. */
class ContentSlicer {
  /** A copy of the stream's resources, with the forms that its runs add. */
  readonly resources: CosDict;
  usesPatterns = false;
  private readonly xObjects: CosDict;
  private readonly writer = new SliceWriter();
  private readonly text: TextSlicer;
  private readonly savedStates: GraphicsState[] = [];
  private path = { text: '', points: [] as Point[], clipOperator: '' };

  constructor(
    private readonly gaps: UserSpaceGaps,
    resources: CosDict | null,
    private state: GraphicsState,
    private readonly ancestorForms: readonly CosDict[],
  ) {
    this.text = new TextSlicer(gaps, this.writer);
    this.resources = new CosDict(new Map(resources?.entries));
    this.xObjects = new CosDict(new Map(resources?.getDict('XObject')?.entries));
    this.resources.set('XObject', this.xObjects);
  }

  /** Returns null after a syntax error, from which readers recover in different ways. */
  sliceStream(data: Uint8Array): SliceRun[] | null {
    const source = toByteString(data);
    const hasValidSyntax = visitOperations(
      data,
      ({ operator, operands, startOffset, endOffset }) =>
        this.handleOperation(operator, operands, source.slice(startOffset, endOffset)),
      (startOffset, endOffset) => source.slice(startOffset, endOffset),
    );
    return hasValidSyntax ? this.writer.finishRuns() : null;
  }

  /** Returns the operation that draws `data` as a form with the entries of `dict`. */
  addForm(data: Uint8Array, dict: CosDict): string {
    let nameIndex = this.xObjects.entries.size;
    while (this.xObjects.entries.has(`Slice${nameIndex}`)) nameIndex++;
    this.xObjects.set(`Slice${nameIndex}`, createContentStream(data, dict).toReference());
    return `/Slice${nameIndex} Do`;
  }

  private handleOperation(operator: string, operands: readonly CosValue[], text: string): void {
    const { writer, path } = this;
    const numbers = operands.map((operand) => resolveNumber(operand) ?? 0);
    const [x = 0, y = 0, width = 0, height = 0] = numbers;
    if (PATH_OPERATOR.test(operator)) {
      path.text += `${text}\n`;
      path.points.push(
        ...(operator === 're' ? getRectCorners({ x, y, width, height }) : toPoints(numbers)),
      );
      return;
    }
    if (PATH_PAINTING_OPERATOR.test(operator)) return this.paintPath(operator);
    if (STATE_OPERATOR.test(operator)) return this.setParameter(operator, operands, text);
    const colorKey = operator === operator.toLowerCase() ? 'fill' : 'stroke';
    if (COLOR_SPACE_OPERATOR.test(operator)) {
      writer.discardState(colorKey);
      return writer.setState(text, `${colorKey}Space`);
    }
    if (COLOR_OPERATOR.test(operator)) {
      this.usesPatterns ||= text.includes('/');
      return writer.setState(text, colorKey);
    }
    switch (operator) {
      case 'q':
        this.savedStates.push(this.state);
        return writer.openScope(text, 'Q');
      case 'Q':
        this.state = this.savedStates.pop() ?? this.state;
        return writer.closeScope(operator);
      case 'cm':
        this.updateState({ matrix: multiplyMatrices(toMatrix(numbers), this.state.matrix) });
        return writer.setState(text);
      case 'gs':
        return writer.setState(text, text);
      case 'W':
      case 'W*':
        path.clipOperator = operator;
        return;
      case 'BMC':
      case 'BDC':
        return writer.openScope(text, 'EMC');
      case 'ET':
      case 'EMC':
        return writer.closeScope(operator);
      case 'sh':
        return this.paintArea(text, null);
      case 'BI':
        return this.paintArea(text, UNIT_SQUARE);
      case 'Do':
        return this.paintXObject(this.xObjects.getDict(getResourceName(operands)), text);
      default:
        return this.handleTextOperation(operator, operands, numbers);
    }
  }

  private handleTextOperation(
    operator: string,
    operands: readonly CosValue[],
    numbers: readonly number[],
  ): void {
    const { text } = this;
    const [x = 0, y = 0] = numbers;
    const setNumber = (name: string, value: number): void =>
      this.setParameter(name, [String(value)], `${toNumberArray([value], 6)[0]} ${name}`);
    if (operator === 'BT') {
      this.writer.closeScope('ET');
      this.writer.openScope(operator, 'ET');
      text.setLineMatrix(IDENTITY_MATRIX);
    }
    if (operator === 'Tm') text.setLineMatrix(toMatrix(numbers));
    if (operator === 'TD') setNumber('TL', -y);
    if (operator === 'Td' || operator === 'TD') text.moveLine(x, y);
    if (operator === '"') {
      setNumber('Tw', x);
      setNumber('Tc', y);
    }
    if (['T*', "'", '"'].includes(operator)) text.moveLine(0, -this.state.TL);
    if (!['Tj', 'TJ', "'", '"'].includes(operator)) return;
    const shown = operands.at(-1) ?? [];
    const sliceIndex = text.showText(Array.isArray(shown) ? shown : [shown], this.state);
    if (this.state.Tr >= FIRST_CLIPPING_TEXT_MODE) this.updateState({ clipSliceIndex: sliceIndex });
  }

  private updateState(change: Partial<GraphicsState>): void {
    this.state = { ...this.state, ...change };
  }

  private setParameter(operator: string, operands: readonly CosValue[], text: string): void {
    const value = resolveNumber(operands.at(-1) ?? null) ?? 0;
    if (operator === 'Tf') {
      const font = this.resources.getDict('Font')?.getDict(getResourceName(operands)) ?? null;
      this.updateState({ font, fontSize: value });
    } else if (operator in this.state) {
      this.updateState({ [operator]: value });
    }
    this.writer.setState(text, operator);
  }

  private paintPath(operator: string): void {
    const { text, points, clipOperator } = this.path;
    this.path = { text: '', points: [], clipOperator: '' };
    if (operator !== 'n' && points.length > 0) {
      const outset = /[sb]/i.test(operator) ? MAX_STROKE_OUTSET_RATIO * Math.abs(this.state.w) : 0;
      this.paintArea(text + operator, inflateRect(getPointBounds(points), outset));
    }
    if (clipOperator) this.writer.setState(`${text}${clipOperator} n`);
  }

  /** `bounds` is in the current coordinate system. Null reaches every slice. */
  private listSliceIndexes(bounds: Rect | null): number[] {
    const { matrix, clipSliceIndex } = this.state;
    if (clipSliceIndex !== null) return [clipSliceIndex];
    const userBounds = bounds && transformRect(matrix, bounds);
    const indexes = this.gaps.slices.flatMap(({ rects }, index) =>
      !userBounds || rects.some((rect) => intersectsRect(rect, userBounds)) ? index : [],
    );
    return userBounds && indexes.length === 0
      ? [this.gaps.findSliceIndex(getRectCenter(userBounds))]
      : indexes;
  }

  private paintArea(text: string, bounds: Rect | null, hasText = false): void {
    const sliceIndexes = this.listSliceIndexes(bounds);
    if (sliceIndexes.length === 1) return this.writer.paint(sliceIndexes[0], text, hasText);
    const userToCurrent = invertMatrix(this.state.matrix);
    if (!userToCurrent.every(Number.isFinite)) return;
    for (const sliceIndex of sliceIndexes) {
      const clipPath = this.gaps.slices[sliceIndex].rects
        .flatMap(getRectCorners)
        .map((corner, index) => {
          const { x, y } = transformPoint(userToCurrent, corner);
          return `${toNumberArray([x, y], 6).join(' ')} ${index % 4 === 0 ? 'm' : 'l'}`;
        });
      this.writer.paint(sliceIndex, `q ${clipPath.join(' ')} h W n\n${text}\nQ`, hasText);
    }
  }

  private paintXObject(xObject: CosDict | null, text: string): void {
    if (!(xObject instanceof CosStream) || this.ancestorForms.includes(xObject)) return;
    if (xObject.get('Subtype') !== '/Form') return this.paintArea(text, UNIT_SQUARE);
    const formMatrix = toMatrix(readNumbers(xObject, 'Matrix'));
    const box = readBox(xObject, 'BBox');
    const bounds = box && transformRect(formMatrix, box);
    if (this.listSliceIndexes(bounds).length === 1) return this.paintArea(text, bounds, true);
    const slicer = new ContentSlicer(
      this.gaps,
      xObject.getDict('Resources') ?? this.resources,
      { ...this.state, matrix: multiplyMatrices(formMatrix, this.state.matrix) },
      [...this.ancestorForms, xObject],
    );
    const runs = slicer.sliceStream(readContent([xObject]).data);
    if (!runs) return this.paintArea(text, bounds, true);
    for (const { sliceIndex, operations, hasText } of runs) {
      const dict = new CosDict();
      for (const key of FORM_KEYS) dict.set(key, xObject.getUnresolved(key));
      dict.set('Resources', slicer.resources.toReference());
      this.writer.paint(sliceIndex, this.addForm(toBytes(operations), dict), hasText);
    }
  }
}

/** Returns operations in user space that draw `data` with its slices moved, and their resources. */
export function sliceContent(
  data: Uint8Array,
  resources: CosDict | null,
  gaps: UserSpaceGaps,
): { data: Uint8Array; resources: CosDict } {
  const slicer = new ContentSlicer(gaps, resources, INITIAL_STATE, []);
  const cropRect = getRectUnion(gaps.slices.flatMap(({ rects }) => rects));
  const addForm = (formData: Uint8Array): string =>
    slicer.addForm(formData, createFormDict(cropRect, slicer.resources.toReference()));
  const drawInSlice = (
    sliceIndex: number,
    clipRects: readonly Rect[],
    operations: string,
  ): string => {
    const { x, y } = gaps.slices[sliceIndex].offset;
    return `q\n${formatTransform([1, 0, 0, 1, x, y])}${clipRects.map(formatRect).join('')}W n\n${operations}\nQ\n`;
  };
  const runs = slicer.sliceStream(data);
  const unslicedForm = runs ? '' : addForm(data);
  const parts =
    runs?.map(({ sliceIndex, operations }) =>
      // A pattern is anchored to the page or to a form, and does not follow `cm`.
      drawInSlice(
        sliceIndex,
        [cropRect],
        slicer.usesPatterns ? addForm(toBytes(operations)) : operations,
      ),
    ) ?? gaps.slices.map(({ rects }, sliceIndex) => drawInSlice(sliceIndex, rects, unslicedForm));
  return { data: toBytes(parts.join('')), resources: slicer.resources };
}
