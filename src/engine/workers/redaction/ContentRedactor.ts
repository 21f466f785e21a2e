/**
 * Rewrites a content stream without what the areas cover. A changed form or image is a copy, since
 * the original may be drawn elsewhere. Whatever the interpreter does not understand is dropped.
 */
import {
  UNIT_SQUARE,
  getPointBounds,
  getRectCorners,
  getRectIntersection,
  intersectsRect,
  subtractRect,
} from '../../../domain/geometry/geometry';
import {
  IDENTITY_MATRIX,
  multiplyMatrices,
  transformRect,
  type Matrix,
} from '../../../domain/geometry/matrix';
import type { TextRedactor } from '../../../domain/redaction/TextRedactor';
import { createContentStream } from '../writer/content/ContentStream';
import { getResourceName, toMatrix, toNumberArray, toPoints } from '../writer/content/operators';
import { readContent } from '../writer/content/readContent';
import {
  FORM_KEYS,
  PATH_OPERATOR,
  PATH_PAINTING_OPERATOR,
  visitOperations,
} from '../writer/editing/contentOperations';
import { toBytes, toByteString } from '../writer/objects/byteStrings';
import { readText } from '../writer/objects/fieldEntries';
import {
  CosDict,
  CosStream,
  createDict,
  resolveNumber,
  type CosValue,
} from '../writer/objects/model';
import { readBox, readNumbers } from '../writer/objects/pageFrame';
import type { TextState } from '../writer/space/TextSlicer';
import { GlyphFilter, type CoveredRegion } from './GlyphFilter';
import { convertInlineImage } from './redactImage';
import { redactPath, type PathOperation } from './redactPath';
import type { ResourceCache } from './ResourceCache';
import { UnsupportedContentError } from './UnsupportedContentError';

const DESCRIPTION_KEYS = ['ActualText', 'Alt', 'E'];
/** Bounds the work for forms that draw each other repeatedly. */
const MAX_FORM_COUNT = 200_000;
const MAX_FORM_DEPTH = 64;
/** A larger cell may show only once, so it may be covered everywhere. */
const MAX_PATTERN_CELL_UNITS = 36;
/** What readers substitute for a font that the resources lack. */
const DEFAULT_FONT = createDict({ Type: '/Font', Subtype: '/Type1', BaseFont: '/Helvetica' });

const COLOR_OPERATOR = /^(g|rg|k|cs|scn?)$/i;
const TEXT_PARAMETER_OPERATOR = /^T[cwzLs]$/;
const TEXT_OPERATOR = /^(T[dDm*jJ]|['"])$/;
const UNCHANGED_OPERATOR = /^([wJjMdi]|ri|Tr|[BE]X)$/;

interface Operation {
  readonly operator: string;
  readonly operands: readonly CosValue[];
  /** The source of the operands and the operator. */
  readonly text: string;
  /** The operator's offset in `text`. */
  readonly operatorOffset: number;
}

interface GraphicsState extends TextState {
  /** The `Tf` that no kept glyph has needed yet. A font with only removed glyphs is thus unused. */
  readonly pendingFontOperation: string;
  readonly isFillPictorial: boolean;
  readonly isStrokePictorial: boolean;
}

const INITIAL_STATE: GraphicsState = {
  ...{ matrix: IDENTITY_MATRIX, font: null, fontSize: 0, Tc: 0, Tw: 0, Tz: 100, TL: 0, Ts: 0 },
  ...{ pendingFontOperation: '', isFillPictorial: false, isStrokePictorial: false },
};

interface PageContext {
  readonly region: CoveredRegion;
  readonly texts: TextRedactor;
  readonly cache: ResourceCache;
  formCount: number;
}

interface MarkedContent {
  readonly outputIndex: number;
  readonly tag: string;
  readonly properties: CosDict | null;
  readonly initialChangeCount: number;
}

export interface RedactedContent {
  /** Balanced: it leaves no saved state, text object or marked content open. */
  readonly operations: string;
  readonly resources: CosDict;
  /** The identifiers of the marked content that lost something. */
  readonly changedMcids: ReadonlySet<number>;
}

/** A function or a mesh can draw a picture. An axial or a radial gradient cannot. */
function isPictorialShading(shading: CosDict | null | undefined): boolean {
  return ![2, 3].includes(shading?.getNumber('ShadingType') ?? 2);
}

class ContentRedactor {
  changeCount = 0;
  private readonly output: string[] = [];
  private readonly resources: CosDict;
  private readonly changedMcids = new Set<number>();
  private readonly glyphs: GlyphFilter;
  private readonly patternToUser: Matrix;
  private readonly savedStates: GraphicsState[] = [];
  private readonly markedContents: MarkedContent[] = [];
  private isInText = false;
  private path = { operations: [] as PathOperation[], text: '', clipOperator: '' };

  constructor(
    private readonly context: PageContext,
    resources: CosDict | null,
    private state: GraphicsState,
    private readonly ancestorForms: readonly CosDict[],
  ) {
    this.glyphs = new GlyphFilter(context.region);
    this.patternToUser = state.matrix;
    this.resources = new CosDict(new Map(resources?.entries));
    for (const category of ['XObject', 'ExtGState']) {
      const entries = resources?.getDict(category)?.entries;
      if (entries) this.resources.set(category, new CosDict(new Map(entries)));
    }
  }

  async redactStreams(streams: readonly CosValue[]): Promise<RedactedContent> {
    const { data, isComplete } = readContent(streams);
    const source = toByteString(data);
    const operations: Operation[] = [];
    const hasValidSyntax = visitOperations(
      data,
      ({ operator, operands, offset, startOffset, endOffset }) => {
        const text = source.slice(startOffset, endOffset);
        operations.push({ operator, operands, text, operatorOffset: offset - startOffset });
      },
      (startOffset, endOffset) => source.slice(startOffset, endOffset),
    );
    if (!isComplete || !hasValidSyntax) this.changeCount++;
    for (const operation of operations) {
      if (['Do', 'BI', 'gs'].includes(operation.operator)) await this.handleResource(operation);
      else this.handleOperation(operation);
    }
    const { output, resources, changedMcids } = this;
    if (this.isInText) output.push('ET');
    while (this.markedContents.length > 0) this.endMarkedContent();
    output.push('Q\n'.repeat(this.savedStates.length));
    return { operations: output.join('\n'), resources, changedMcids };
  }

  private handleOperation({ operator, operands, text }: Operation): void {
    const { output, path } = this;
    const numbers = operands.map((operand) => resolveNumber(operand) ?? 0);
    if (PATH_OPERATOR.test(operator)) {
      path.operations.push({ operator, numbers });
      path.text += `${text}\n`;
      return;
    }
    if (PATH_PAINTING_OPERATOR.test(operator)) return this.paintPath(operator);
    if (TEXT_OPERATOR.test(operator)) return this.handleText(operator, operands, numbers);
    if (TEXT_PARAMETER_OPERATOR.test(operator)) return this.setNumber(operator, numbers[0] ?? 0);
    switch (operator) {
      case 'W':
      case 'W*':
        path.clipOperator = operator;
        return;
      case 'Tf':
        return this.updateState({
          font: this.findResource('Font', operands),
          fontSize: numbers.at(-1) ?? 0,
          pendingFontOperation: `${text}\n`,
        });
      case 'BMC':
      case 'BDC':
        return this.beginMarkedContent(operands, text);
      case 'EMC':
        return this.endMarkedContent();
      case 'q':
        this.savedStates.push(this.state);
        break;
      case 'Q':
        if (this.savedStates.length === 0) return;
        this.state = this.savedStates.pop() ?? this.state;
        break;
      case 'cm':
        this.updateState({ matrix: multiplyMatrices(toMatrix(numbers), this.state.matrix) });
        break;
      case 'BT':
      case 'ET':
        this.isInText = operator === 'BT';
        this.glyphs.setLineMatrix(IDENTITY_MATRIX);
        break;
      case 'sh':
        if (isPictorialShading(this.findResource('Shading', operands))) {
          throw new UnsupportedContentError(`"${text}" paints a function or a mesh`);
        }
        break;
      default:
        if (COLOR_OPERATOR.test(operator)) this.setColor(operator, operands);
        else if (!UNCHANGED_OPERATOR.test(operator)) return void this.changeCount++;
    }
    output.push(text);
  }

  private updateState(change: Partial<GraphicsState>): void {
    this.state = { ...this.state, ...change };
  }

  private setNumber(operator: string, value: number): void {
    this.updateState({ [operator]: value });
    this.output.push(`${toNumberArray([value], 6)[0]} ${operator}`);
  }

  private setColor(operator: string, operands: readonly CosValue[]): void {
    const pattern = /scn/i.test(operator) ? this.findResource('Pattern', operands.slice(-1)) : null;
    const box = pattern && readBox(pattern, 'BBox');
    const cell =
      box &&
      transformRect(
        multiplyMatrices(toMatrix(readNumbers(pattern, 'Matrix')), this.patternToUser),
        box,
      );
    const isPictorial = cell
      ? Math.max(cell.width, cell.height) > MAX_PATTERN_CELL_UNITS
      : isPictorialShading(pattern?.getDict('Shading'));
    const isFill = operator === operator.toLowerCase();
    this.updateState({ [isFill ? 'isFillPictorial' : 'isStrokePictorial']: isPictorial });
  }

  private findResource(category: string, operands: readonly CosValue[]): CosDict | null {
    return this.resources.getDict(category)?.getDict(getResourceName(operands)) ?? null;
  }

  /** Returns the name, with its slash. */
  private addResource(category: string, resource: CosDict): string {
    const dict = this.resources.getDict(category) ?? createDict();
    let nameIndex = dict.entries.size;
    while (dict.entries.has(`Redacted${nameIndex}`)) nameIndex++;
    dict.set(`Redacted${nameIndex}`, resource.toReference());
    this.resources.set(category, dict);
    this.changeCount++;
    return `/Redacted${nameIndex}`;
  }

  private takeFontOperation(): string {
    const { pendingFontOperation } = this.state;
    if (pendingFontOperation) this.updateState({ pendingFontOperation: '' });
    return pendingFontOperation;
  }

  private handleText(
    operator: string,
    operands: readonly CosValue[],
    numbers: readonly number[],
  ): void {
    const { glyphs } = this;
    const [x = 0, y = 0] = numbers;
    if (operator === 'Tm') return glyphs.setLineMatrix(toMatrix(numbers));
    if (operator === 'TD') this.setNumber('TL', -y);
    if (operator === 'Td' || operator === 'TD') return glyphs.moveLine(x, y);
    if (operator === '"') {
      this.setNumber('Tw', x);
      this.setNumber('Tc', y);
    }
    if (operator !== 'Tj' && operator !== 'TJ') glyphs.moveLine(0, -this.state.TL);
    if (operator === 'T*') return;
    const shown = operands.at(-1) ?? [];
    const font = this.context.cache.getFontMetrics(this.state.font ?? DEFAULT_FONT);
    const { removedGlyphCount } = glyphs;
    const text = glyphs.filterText(Array.isArray(shown) ? shown : [shown], this.state, font);
    if (glyphs.removedGlyphCount > removedGlyphCount) this.changeCount++;
    if (text) this.output.push(this.takeFontOperation() + text);
  }

  private paintPath(paintOperator: string): void {
    const { operations, text, clipOperator } = this.path;
    this.path = { operations: [], text: '', clipOperator: '' };
    const { matrix, isFillPictorial, isStrokePictorial } = this.state;
    const points = operations.flatMap(({ operator, numbers }) => {
      const [x = 0, y = 0, width = 0, height = 0] = numbers;
      return operator === 're' ? getRectCorners({ x, y, width, height }) : toPoints(numbers);
    });
    if (points.length === 0) return;
    const bounds = transformRect(matrix, getPointBounds(points));
    const areas = this.context.region.areas.filter((area) => intersectsRect(area, bounds));
    const [isFilled, isStroked] = [/[fb]/i.test(paintOperator), /[sb]/i.test(paintOperator)];
    const isClosing = /[sb]/.test(paintOperator);
    if (isClosing) operations.push({ operator: 'h', numbers: [] });
    const target = { matrix, areas, hasInterior: isFilled || clipOperator !== '' };
    const remainder = areas.length > 0 ? redactPath(operations, target) : null;
    const isPictorial = (isFilled && isFillPictorial) || (isStroked && isStrokePictorial);
    if (areas.length > 0 && isPictorial) {
      throw new UnsupportedContentError(`"${paintOperator}" paints a picture as a pattern`);
    }
    if (remainder === null) return void this.output.push(`${text}${clipOperator} ${paintOperator}`);
    this.changeCount++;
    const operator = isClosing ? paintOperator.toUpperCase() : paintOperator;
    if (remainder) this.output.push(`${remainder}${clipOperator} ${operator}`);
    else if (clipOperator) this.output.push('0 0 0 0 re W n');
  }

  private beginMarkedContent(operands: readonly CosValue[], text: string): void {
    const [tag, inlineProperties] = operands;
    const properties =
      inlineProperties instanceof CosDict
        ? inlineProperties
        : this.findResource('Properties', operands.slice(1));
    const outputIndex = this.output.push(text) - 1;
    this.markedContents.push({
      outputIndex,
      tag: String(tag),
      properties,
      initialChangeCount: this.changeCount,
    });
    const descriptions = DESCRIPTION_KEYS.map((key) => readText(properties?.get(key) ?? null));
    if (this.context.texts.containsTerm(descriptions.join('\n'))) this.changeCount++;
  }

  /** Changed content keeps only its identifier or its layer, since any other property may describe it. */
  private endMarkedContent(): void {
    const content = this.markedContents.pop();
    if (!content) return;
    this.output.push('EMC');
    const { outputIndex, tag, properties, initialChangeCount } = content;
    const isLayer = tag === '/OC' && !DESCRIPTION_KEYS.some((key) => properties?.get(key));
    if (this.changeCount === initialChangeCount || isLayer) return;
    const mcid = properties?.getNumber('MCID') ?? null;
    this.output[outputIndex] = mcid === null ? `${tag} BMC` : `${tag} <</MCID ${mcid}>> BDC`;
    if (mcid !== null) this.changedMcids.add(mcid);
  }

  private async handleResource({
    operator,
    operands,
    text,
    operatorOffset,
  }: Operation): Promise<void> {
    if (operator === 'gs')
      return this.setGraphicsState(this.findResource('ExtGState', operands), text);
    if (operator === 'BI') {
      const data = toBytes(text.slice(operatorOffset + 'ID '.length, -'EI'.length));
      return this.paintImage(convertInlineImage(operands, data, this.resources), text);
    }
    const xObject = this.findResource('XObject', operands);
    // A reader may find the name in the resources of the page, where nothing has redacted it.
    if (!(xObject instanceof CosStream)) return void this.changeCount++;
    if (xObject.get('Subtype') === '/Image') return this.paintImage(xObject, text);
    const fontOperation = this.takeFontOperation();
    const form = await this.redactForm(xObject);
    this.output.push(fontOperation + (form ? `${this.addResource('XObject', form)} Do` : text));
  }

  private async paintImage(image: CosStream, text: string): Promise<void> {
    const { matrix } = this.state;
    const bounds = transformRect(matrix, UNIT_SQUARE);
    const areas = this.context.region.areas.filter((area) => intersectsRect(area, bounds));
    if (areas.length === 0) return void this.output.push(text);
    if (areas.some((area) => subtractRect(bounds, area).length === 0))
      return void this.changeCount++;
    if (!areas.some((area) => getRectIntersection(area, bounds))) {
      // It only touches an area, or it has no extent and shows nothing.
      if (bounds.width > 0 && bounds.height > 0) this.output.push(text);
      else this.changeCount++;
      return;
    }
    const copy = await this.context.cache.loadRedactedImage(image, { matrix, areas });
    this.output.push(`${this.addResource('XObject', copy)} Do`);
  }

  /** A soft mask is a form, which can hold text and images. */
  private async setGraphicsState(parameters: CosDict | null, text: string): Promise<void> {
    const mask = parameters?.getDict('SMask');
    const group = mask?.get('G');
    const form = group instanceof CosStream && (await this.redactForm(group));
    if (!parameters || !mask || !form) return void this.output.push(text);
    const maskCopy = new CosDict(new Map(mask.entries).set('G', form.toReference()));
    const copy = new CosDict(new Map(parameters.entries).set('SMask', maskCopy));
    this.output.push(`${this.addResource('ExtGState', copy)} gs`);
  }

  /** Returns null if nothing is covered. It ignores /BBox, outside which text is still extracted. */
  private async redactForm(form: CosStream): Promise<CosStream | null> {
    const { context, ancestorForms, state } = this;
    if (++context.formCount > MAX_FORM_COUNT || ancestorForms.length > MAX_FORM_DEPTH) {
      const message = `formCount ${context.formCount} or depth ${ancestorForms.length} exceeds its limit`;
      throw new UnsupportedContentError(message);
    }
    const redactor = new ContentRedactor(
      context,
      form.getDict('Resources') ?? this.resources,
      {
        ...state,
        matrix: multiplyMatrices(toMatrix(readNumbers(form, 'Matrix')), state.matrix),
        pendingFontOperation: '',
      },
      [...ancestorForms, form],
    );
    const { operations, resources } = await redactor.redactStreams([form]);
    if (redactor.changeCount === 0) return null;
    const dict = createDict({ Resources: resources });
    for (const key of FORM_KEYS) dict.set(key, form.getUnresolved(key));
    return createContentStream(toBytes(operations), dict);
  }
}

/** The result's resources still list the originals. Throws `UnsupportedContentError`. */
export function redactPageContent(
  page: CosDict,
  context: Omit<PageContext, 'formCount'>,
): Promise<RedactedContent> {
  const redactor = new ContentRedactor(
    { ...context, formCount: 0 },
    page.getDict('Resources'),
    INITIAL_STATE,
    [],
  );
  return redactor.redactStreams(page.getList('Contents'));
}
