import { getPointBounds, getRectCorners, type Rect } from '../../../../domain/geometry/geometry';
import { IDENTITY_MATRIX, multiplyMatrices, type Matrix } from '../../../../domain/geometry/matrix';
import { PATH_OPERATOR, PATH_PAINTING_OPERATOR, visitOperations } from './contentOperations';
import { lacksImageSeparator } from './inlineImages';
import { toByteString } from '../objects/byteStrings';
import { CosDict, resolveDict, resolveNumber, type CosValue } from '../objects/model';
import { readNumbers } from '../objects/pageFrame';
import { getResourceName, toMatrix, toNumberArray, toPoints } from './operators';
import { TextLine, type TextState } from './TextLine';

const NUMBER_PARAMETER_OPERATOR = /^(w|T[cwzLsr])$/;
const TEXT_OPERATOR = /^(T[dDm*jJ]|['"])$/;

export interface GraphicsState extends TextState {
  /** To user space. */
  readonly matrix: Matrix;
  readonly Tr: number;
  readonly w: number;
}

export const INITIAL_GRAPHICS_STATE: GraphicsState = {
  ...{ matrix: IDENTITY_MATRIX, font: null, fontSize: 0 },
  ...{ w: 1, Tc: 0, Tw: 0, Tz: 100, TL: 0, Ts: 0, Tr: 0 },
};

export interface Operation {
  readonly operator: string;
  readonly operands: readonly CosValue[];
  /** The source of the operands and the operator. */
  readonly text: string;
  /** The operator's offset in `text`. */
  readonly operatorOffset: number;
  /** An inline image, to whose `text` the white space before `EI` was added. */
  readonly isRepaired?: boolean;
}

export interface PathOperation {
  readonly operator: string;
  readonly numbers: readonly number[];
}

export interface ContentPath {
  readonly operations: readonly PathOperation[];
  /** The source of `operations`. */
  readonly text: string;
  /** Null for a path without points. */
  readonly bounds: Rect | null;
  /** Empty unless the path clips. */
  readonly clipOperator: string;
  readonly paintOperator: string;
}

/** Like `visitOperations`, with the source of each operation. */
export function visitSourceOperations(
  data: Uint8Array,
  visitor: (operation: Operation) => void,
): boolean {
  const source = toByteString(data);
  return visitOperations(
    data,
    ({ operator, operands, offset, startOffset, endOffset }) => {
      const isRepaired = operator === 'BI' && lacksImageSeparator(data, endOffset);
      const sourceText = source.slice(startOffset, endOffset);
      const text = isRepaired ? sourceText.replace(/EI$/, '\nEI') : sourceText;
      visitor({ operator, operands, text, operatorOffset: offset - startOffset, isRepaired });
    },
    (startOffset, endOffset) => source.slice(startOffset, endOffset),
  );
}

function getPathBounds(operations: readonly PathOperation[]): Rect | null {
  const points = operations.flatMap(({ operator, numbers }) => {
    const [x = 0, y = 0, width = 0, height = 0] = numbers;
    return operator === 're' ? getRectCorners({ x, y, width, height }) : toPoints(numbers);
  });
  return points.length > 0 ? getPointBounds(points) : null;
}

/** Tracks the graphics state, the path and the text position of one page or form XObject. */
export abstract class ContentInterpreter<State extends GraphicsState = GraphicsState> {
  /** A copy of the stream's resources, with those of `addResource`. */
  readonly resources: CosDict;
  protected line = new TextLine(IDENTITY_MATRIX);
  protected readonly savedStates: State[] = [];
  private readonly copiedCategories = new Map<string, CosDict>();
  private path = { operations: [] as PathOperation[], text: '', clipOperator: '' };

  constructor(
    resources: CosDict | null,
    protected state: State,
  ) {
    this.resources = new CosDict(new Map(resources?.entries));
  }

  protected abstract paintPath(path: ContentPath): void;

  /** `elements` are those of a `TJ` array, at the position of `line`. */
  protected abstract showText(elements: readonly CosValue[]): void;

  /**
   * Receives, after its effect on `state`, each operation that is not part of a path and neither
   * positions nor shows text. That includes those which `TD` and `"` imply, and no unmatched `Q`.
   */
  protected abstract handleOperation(operation: Operation): void;

  protected interpretOperation(operation: Operation): void {
    const { operator, operands, text } = operation;
    const { path } = this;
    const numbers = operands.map((operand) => resolveNumber(operand) ?? 0);
    if (PATH_OPERATOR.test(operator)) {
      path.operations.push({ operator, numbers });
      path.text += `${text}\n`;
    } else if (operator === 'W' || operator === 'W*') {
      path.clipOperator = operator;
    } else if (PATH_PAINTING_OPERATOR.test(operator)) {
      this.path = { operations: [], text: '', clipOperator: '' };
      this.paintPath({ ...path, bounds: getPathBounds(path.operations), paintOperator: operator });
    } else if (TEXT_OPERATOR.test(operator)) {
      this.interpretTextOperation(operation, numbers);
    } else if (operator !== 'Q' || this.savedStates.length > 0) {
      this.applyStateOperation(operation, numbers);
      this.handleOperation(operation);
    }
  }

  protected updateState(change: Partial<State> | Partial<GraphicsState>): void {
    this.state = { ...this.state, ...change };
  }

  /** Returns the state in which the content of `form` begins. */
  protected getFormState(form: CosDict): State {
    const matrix = multiplyMatrices(toMatrix(readNumbers(form, 'Matrix')), this.state.matrix);
    return { ...this.state, matrix };
  }

  protected findResource(category: string, operands: readonly CosValue[]): CosDict | null {
    return this.resources.getDict(category)?.getDict(getResourceName(operands)) ?? null;
  }

  /** Returns the name, with its slash. */
  protected addResource(category: string, namePrefix: string, resource: CosDict): string {
    const dict =
      this.copiedCategories.get(category) ??
      new CosDict(new Map(this.resources.getDict(category)?.entries));
    this.copiedCategories.set(category, dict);
    this.resources.set(category, dict);
    let nameIndex = dict.entries.size;
    while (dict.entries.has(namePrefix + nameIndex)) nameIndex++;
    dict.set(namePrefix + nameIndex, resource.toReference());
    return `/${namePrefix}${nameIndex}`;
  }

  private applyStateOperation({ operator, operands }: Operation, numbers: readonly number[]): void {
    const value = numbers.at(-1) ?? 0;
    if (NUMBER_PARAMETER_OPERATOR.test(operator)) return this.updateState({ [operator]: value });
    switch (operator) {
      case 'q':
        this.savedStates.push(this.state);
        return;
      case 'Q':
        this.state = this.savedStates.pop() ?? this.state;
        return;
      case 'cm':
        return this.updateState({ matrix: multiplyMatrices(toMatrix(numbers), this.state.matrix) });
      case 'BT':
      case 'ET':
        this.line = new TextLine(IDENTITY_MATRIX);
        return;
      case 'Tf':
        return this.updateState({ font: this.findResource('Font', operands), fontSize: value });
      case 'gs': {
        const [font, size = null] =
          this.findResource('ExtGState', operands)?.getArray('Font') ?? [];
        if (font) this.updateState({ font: resolveDict(font), fontSize: resolveNumber(size) ?? 0 });
      }
    }
  }

  private interpretTextOperation(
    { operator, operands }: Operation,
    numbers: readonly number[],
  ): void {
    const [x = 0, y = 0] = numbers;
    if (operator === 'Tm') return void (this.line = new TextLine(toMatrix(numbers)));
    if (operator === 'TD') this.setParameter('TL', -y);
    if (operator === 'Td' || operator === 'TD') return this.moveLine(x, y);
    if (operator === '"') {
      this.setParameter('Tw', x);
      this.setParameter('Tc', y);
    }
    if (operator !== 'Tj' && operator !== 'TJ') this.moveLine(0, -this.state.TL);
    if (operator === 'T*') return;
    const shown = operands.at(-1) ?? [];
    this.showText(Array.isArray(shown) ? shown : [shown]);
  }

  private moveLine(x: number, y: number): void {
    this.line = new TextLine(multiplyMatrices([1, 0, 0, 1, x, y], this.line.matrix));
  }

  private setParameter(operator: string, value: number): void {
    const [operand] = toNumberArray([value], 6);
    const text = `${operand} ${operator}`;
    this.interpretOperation({
      operator,
      operands: [operand],
      text,
      operatorOffset: operand.length + 1,
    });
  }
}
