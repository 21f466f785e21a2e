/**
 * Divides a content stream at a page's gaps. Drawing the whole stream once per slice, clipped, would
 * look the same, but every reader would extract its text that many times.
 */
import {
  UNIT_SQUARE,
  getRectCenter,
  getRectCorners,
  getRectUnion,
  inflateRect,
  intersectsRect,
  type Rect,
} from '../../../../domain/geometry/geometry';
import { invertMatrix, transformPoint, transformRect } from '../../../../domain/geometry/matrix';
import {
  ContentInterpreter,
  INITIAL_GRAPHICS_STATE,
  visitSourceOperations,
  type ContentPath,
  type GraphicsState,
  type Operation,
} from '../content/ContentInterpreter';
import { createContentStream, createFormDict } from '../content/ContentStream';
import { formatRect, formatTransform, toMatrix, toNumberArray } from '../content/operators';
import { readContent } from '../content/readContent';
import { FORM_KEYS } from '../content/contentOperations';
import { toBytes } from '../objects/byteStrings';
import { CosDict, CosStream, type CosValue } from '../objects/model';
import { readBox, readNumbers } from '../objects/pageFrame';
import { SliceWriter, type SliceRun } from './SliceWriter';
import { TextSlicer } from './TextSlicer';
import type { UserSpaceGaps } from './UserSpaceGaps';

/** The maximum outset of a stroke from its path at the default miter limit, per line width. */
const MAX_STROKE_OUTSET_RATIO = 5;
const FIRST_CLIPPING_TEXT_MODE = 4;

const STATE_OPERATOR = /^([wJjMdi]|ri|T[cwzLrsf])$/;
const COLOR_SPACE_OPERATOR = /^(cs|g|rg|k)$/i;
const COLOR_OPERATOR = /^scn?$/i;

interface SlicerState extends GraphicsState {
  /** Glyphs that clip are in one slice, so nothing is painted in the others. */
  readonly clipSliceIndex: number | null;
}

const INITIAL_STATE: SlicerState = { ...INITIAL_GRAPHICS_STATE, clipSliceIndex: null };

class ContentSlicer extends ContentInterpreter<SlicerState> {
  usesPatterns = false;
  private readonly writer = new SliceWriter();
  private readonly text: TextSlicer;

  constructor(
    private readonly gaps: UserSpaceGaps,
    resources: CosDict | null,
    state: SlicerState,
    private readonly ancestorForms: readonly CosDict[],
  ) {
    super(resources, state);
    this.text = new TextSlicer(gaps, this.writer);
  }

  /** Returns null after a syntax error, from which readers recover in different ways. */
  sliceStream(data: Uint8Array): SliceRun[] | null {
    const hasValidSyntax = visitSourceOperations(data, (operation) =>
      this.interpretOperation(operation),
    );
    return hasValidSyntax ? this.writer.finishRuns() : null;
  }

  /** Returns the operation that draws `data` as a form with the entries of `dict`. */
  addForm(data: Uint8Array, dict: CosDict): string {
    return `${this.addResource('XObject', 'Slice', createContentStream(data, dict))} Do`;
  }

  protected handleOperation({ operator, operands, text }: Operation): void {
    const { writer } = this;
    if (STATE_OPERATOR.test(operator)) return writer.setState(text, operator);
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
        return writer.openScope(text, 'Q');
      case 'cm':
        return writer.setState(text);
      case 'gs':
        return writer.setState(text, text);
      case 'BT':
        writer.closeScope('ET');
        return writer.openScope(operator, 'ET');
      case 'BMC':
      case 'BDC':
        return writer.openScope(text, 'EMC');
      case 'Q':
      case 'ET':
      case 'EMC':
        return writer.closeScope(operator);
      case 'sh':
        return this.paintArea(text, null);
      case 'BI':
        return this.paintArea(text, UNIT_SQUARE);
      case 'Do':
        return this.paintXObject(this.findResource('XObject', operands), text);
    }
  }

  protected showText(elements: readonly CosValue[]): void {
    const sliceIndex = this.text.showText(this.line, elements, this.state);
    if (this.state.Tr >= FIRST_CLIPPING_TEXT_MODE) this.updateState({ clipSliceIndex: sliceIndex });
  }

  protected paintPath({ text, bounds, clipOperator, paintOperator }: ContentPath): void {
    if (paintOperator !== 'n' && bounds) {
      const isStroked = /[sb]/i.test(paintOperator);
      const outset = isStroked ? MAX_STROKE_OUTSET_RATIO * Math.abs(this.state.w) : 0;
      this.paintArea(text + paintOperator, inflateRect(bounds, outset));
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
    const box = readBox(xObject, 'BBox');
    const bounds = box && transformRect(toMatrix(readNumbers(xObject, 'Matrix')), box);
    if (this.listSliceIndexes(bounds).length === 1) return this.paintArea(text, bounds, true);
    const slicer = new ContentSlicer(
      this.gaps,
      xObject.getDict('Resources') ?? this.resources,
      this.getFormState(xObject),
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
