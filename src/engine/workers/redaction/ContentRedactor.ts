/**
 * Rewrites a content stream without what the areas cover. A changed form or image is a copy, since
 * the original may be drawn elsewhere. Whatever the interpreter does not understand is dropped.
 */
import {
  UNIT_SQUARE,
  getRectIntersection,
  intersectsRect,
  subtractRect,
} from '../../../domain/geometry/geometry';
import { multiplyMatrices, transformRect, type Matrix } from '../../../domain/geometry/matrix';
import type { TextRedactor } from '../../../domain/redaction/TextRedactor';
import {
  ContentInterpreter,
  INITIAL_GRAPHICS_STATE,
  visitSourceOperations,
  type ContentPath,
  type GraphicsState,
  type Operation,
} from '../writer/content/ContentInterpreter';
import { createContentStream } from '../writer/content/ContentStream';
import { toMatrix } from '../writer/content/operators';
import { readContent } from '../writer/content/readContent';
import { FORM_KEYS } from '../writer/content/contentOperations';
import { toBytes } from '../writer/objects/byteStrings';
import { readText } from '../writer/objects/fieldEntries';
import { CosDict, CosStream, createDict, type CosValue } from '../writer/objects/model';
import { readBox, readNumbers } from '../writer/objects/pageFrame';
import { isGlyphCovered, type CoveredRegion } from './isGlyphCovered';
import { convertInlineImage } from './redactImage';
import { redactPath } from './redactPath';
import type { ResourceCache } from './ResourceCache';
import { UnsupportedContentError } from './probes/UnsupportedContentError';

const DESCRIPTION_KEYS = ['ActualText', 'Alt', 'E'];
/** Bounds the work for forms that draw each other repeatedly. */
const MAX_FORM_COUNT = 200_000;
const MAX_FORM_DEPTH = 64;
/** A larger cell may show only once, so it may be covered everywhere. */
const MAX_PATTERN_CELL_UNITS = 36;
/** What readers substitute for a font that the resources lack. */
const DEFAULT_FONT = createDict({ Type: '/Font', Subtype: '/Type1', BaseFont: '/Helvetica' });

const COLOR_OPERATOR = /^(g|rg|k|cs|scn?)$/i;
const UNCHANGED_OPERATOR = /^([qQwJjMdi]|cm|ri|T[cwzLsr]|[BE]X)$/;
const RESOURCE_OPERATOR = /^(Do|BI|gs)$/;

interface RedactorState extends GraphicsState {
  /** The `Tf` that no kept glyph has needed yet. A font with only removed glyphs is thus unused. */
  readonly pendingFontOperation: string;
  readonly isFillPictorial: boolean;
  readonly isStrokePictorial: boolean;
}

const INITIAL_STATE: RedactorState = {
  ...INITIAL_GRAPHICS_STATE,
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

class ContentRedactor extends ContentInterpreter<RedactorState> {
  changeCount = 0;
  private readonly output: string[] = [];
  private readonly changedMcids = new Set<number>();
  private readonly patternToUser: Matrix;
  private readonly markedContents: MarkedContent[] = [];
  private isInText = false;

  constructor(
    private readonly context: PageContext,
    resources: CosDict | null,
    state: RedactorState,
    private readonly ancestorForms: readonly CosDict[],
  ) {
    super(resources, state);
    this.patternToUser = state.matrix;
  }

  async redactStreams(streams: readonly CosValue[]): Promise<RedactedContent> {
    const { data, isComplete } = readContent(streams);
    const operations: Operation[] = [];
    const hasValidSyntax = visitSourceOperations(data, (operation) => operations.push(operation));
    if (!isComplete || !hasValidSyntax) this.changeCount++;
    for (const operation of operations) {
      this.interpretOperation(operation);
      if (RESOURCE_OPERATOR.test(operation.operator)) await this.handleResource(operation);
    }
    const { output, resources, changedMcids } = this;
    if (this.isInText) output.push('ET');
    while (this.markedContents.length > 0) this.endMarkedContent();
    output.push('Q\n'.repeat(this.savedStates.length));
    return { operations: output.join('\n'), resources, changedMcids };
  }

  protected handleOperation({ operator, operands, text }: Operation): void {
    if (RESOURCE_OPERATOR.test(operator)) return;
    switch (operator) {
      case 'Tf':
        return this.updateState({ pendingFontOperation: `${text}\n` });
      case 'BMC':
      case 'BDC':
        return this.beginMarkedContent(operands, text);
      case 'EMC':
        return this.endMarkedContent();
      case 'BT':
      case 'ET':
        this.isInText = operator === 'BT';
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
    this.output.push(text);
  }

  /** The positions of removed glyphs are not written, since their widths would identify them. */
  protected showText(elements: readonly CosValue[]): void {
    const { line, state } = this;
    const { region, cache } = this.context;
    const font = cache.getFontMetrics(state.font ?? DEFAULT_FONT);
    const textToUser = multiplyMatrices(line.matrix, state.matrix);
    const glyphs = line.measureGlyphs(elements, state, (code) => font.getAdvance(code));
    const keptGlyphs = glyphs.filter(
      (glyph) => !isGlyphCovered(region, glyph, font, state, textToUser),
    );
    if (keptGlyphs.length < glyphs.length) this.changeCount++;
    if (keptGlyphs.length > 0)
      this.output.push(this.takeFontOperation() + line.formatSpans(keptGlyphs, state));
  }

  protected paintPath(path: ContentPath): void {
    const { text, clipOperator, paintOperator } = path;
    const { matrix, isFillPictorial, isStrokePictorial } = this.state;
    if (!path.bounds) return;
    const bounds = transformRect(matrix, path.bounds);
    const areas = this.context.region.areas.filter((area) => intersectsRect(area, bounds));
    const [isFilled, isStroked] = [/[fb]/i.test(paintOperator), /[sb]/i.test(paintOperator)];
    const isClosing = /[sb]/.test(paintOperator);
    const operations = [...path.operations, ...(isClosing ? [{ operator: 'h', numbers: [] }] : [])];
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

  /** Returns the name, with its slash. */
  private addRedactedResource(category: string, resource: CosDict): string {
    this.changeCount++;
    return this.addResource(category, 'Redacted', resource);
  }

  private takeFontOperation(): string {
    const { pendingFontOperation } = this.state;
    if (pendingFontOperation) this.updateState({ pendingFontOperation: '' });
    return pendingFontOperation;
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
    isRepaired,
  }: Operation): Promise<void> {
    if (operator === 'gs')
      return this.setGraphicsState(this.findResource('ExtGState', operands), text);
    if (operator === 'BI') {
      if (isRepaired) this.changeCount++;
      const data = toBytes(text.slice(operatorOffset + 'ID '.length, -'EI'.length));
      return this.paintImage(convertInlineImage(operands, data, this.resources), text);
    }
    const xObject = this.findResource('XObject', operands);
    // A reader may find the name in the resources of the page, where nothing has redacted it.
    if (!(xObject instanceof CosStream)) return void this.changeCount++;
    if (xObject.get('Subtype') === '/Image') return this.paintImage(xObject, text);
    const fontOperation = this.takeFontOperation();
    const form = await this.redactForm(xObject);
    this.output.push(
      fontOperation + (form ? `${this.addRedactedResource('XObject', form)} Do` : text),
    );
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
    this.output.push(`${this.addRedactedResource('XObject', copy)} Do`);
  }

  /** A soft mask is a form, which can hold text and images. */
  private async setGraphicsState(parameters: CosDict | null, text: string): Promise<void> {
    if (parameters?.get('Font')) this.updateState({ pendingFontOperation: '' });
    const mask = parameters?.getDict('SMask');
    const group = mask?.get('G');
    const form = group instanceof CosStream && (await this.redactForm(group));
    if (!parameters || !mask || !form) return void this.output.push(text);
    const maskCopy = new CosDict(new Map(mask.entries).set('G', form.toReference()));
    const copy = new CosDict(new Map(parameters.entries).set('SMask', maskCopy));
    this.output.push(`${this.addRedactedResource('ExtGState', copy)} gs`);
  }

  /** Returns null if nothing is covered. It ignores /BBox, outside which text is still extracted. */
  private async redactForm(form: CosStream): Promise<CosStream | null> {
    const { context, ancestorForms } = this;
    if (++context.formCount > MAX_FORM_COUNT || ancestorForms.length > MAX_FORM_DEPTH) {
      const message = `formCount ${context.formCount} or depth ${ancestorForms.length} exceeds its limit`;
      throw new UnsupportedContentError(message);
    }
    const redactor = new ContentRedactor(
      context,
      form.getDict('Resources') ?? this.resources,
      { ...this.getFormState(form), pendingFontOperation: '' },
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
