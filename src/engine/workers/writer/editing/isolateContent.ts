/** Keeps a page's own content from hiding, moving or aborting what is drawn after it. */
import { concatenateBytes } from '../../../../domain/concatenateBytes';
import type { Rect } from '../../../../domain/geometry/geometry';
import { hasPdfErrorCode } from '../../../rpc/types';
import { createContentStream, createFormDict } from '../content/ContentStream';
import { readContent } from '../content/readContent';
import { toBytes } from '../objects/byteStrings';
import type { CosDict, CosStream } from '../objects/model';
import { visitOperations } from '../content/contentOperations';
import { lacksImageSeparator } from '../content/inlineImages';

const SPACE = 0x20;

const MIN_OPERAND_COUNTS = new Map(
  Object.entries({
    0: 'q Q h S s f F f* B B* b b* n W W* BT ET T* EMC BI BX EX',
    1: "w J j M ri i gs Tc Tw Tz TL Tr Ts Tj TJ ' CS cs SC sc SCN scn G g sh Do MP BMC",
    2: 'd m l Tf Td TD DP BDC',
    3: '" RG rg',
    4: 'v y re K k',
    6: 'cm c Tm',
  }).flatMap(([count, operators]) =>
    operators.split(' ').map((operator) => [operator, Number(count)] as const),
  ),
);

const RESOURCE_CATEGORIES = new Map(
  Object.entries({
    Do: 'XObject',
    gs: 'ExtGState',
    Tf: 'Font',
    sh: 'Shading',
    scn: 'Pattern',
    SCN: 'Pattern',
  }),
);

interface BalancedContent {
  /** False if a reader may stop before the end of the stream. */
  readonly isWellFormed: boolean;
  /** Ends the path, text object, marked content and saved states that the stream leaves open. */
  readonly closingOperations: string;
}

/** Overwrites each unmatched `Q` and `EMC` in `data` with spaces: PDFium ignores them. */
export function balanceContent(data: Uint8Array, resources: CosDict | null): BalancedContent {
  const depths = { Q: 0, EMC: 0 };
  let isInText = false;
  let hasInvalidOperation = false;
  // After an unknown operator, the bytes may be image data, which must not be overwritten.
  let hasUnknownOperator = false;
  const hasValidSyntax = visitOperations(data, ({ operator, operands, offset, endOffset }) => {
    const minOperandCount = MIN_OPERAND_COUNTS.get(operator);
    hasUnknownOperator ||= minOperandCount === undefined;
    hasInvalidOperation ||= operands.length < (minOperandCount ?? Infinity);
    hasInvalidOperation ||= operator === 'BI' && lacksImageSeparator(data, endOffset);
    const category = RESOURCE_CATEGORIES.get(operator);
    const name = category && operands.find((operand) => typeof operand === 'string');
    if (name) hasInvalidOperation ||= !resources?.getDict(category)?.getUnresolved(name.slice(1));
    else if (operator === 'q') depths.Q++;
    else if (operator === 'BMC' || operator === 'BDC') depths.EMC++;
    else if (operator === 'BT' || operator === 'ET') isInText = operator === 'BT';
    if (operator !== 'Q' && operator !== 'EMC') return;
    hasInvalidOperation ||= depths[operator] === 0;
    if (depths[operator] > 0) depths[operator]--;
    else if (!hasUnknownOperator) data.fill(SPACE, offset, offset + operator.length);
  });
  return {
    isWellFormed: hasValidSyntax && !hasInvalidOperation,
    closingOperations: `\n${isInText ? 'ET ' : ''}n${' EMC'.repeat(depths.EMC)}${' Q'.repeat(depths.Q)}\n`,
  };
}

/** Returns null for content past the size limit, which must not block the export of its marks. */
export function readPageContent(page: CosDict): ReturnType<typeof readContent> | null {
  try {
    return readContent(page.getList('Contents'));
  } catch (error) {
    if (hasPdfErrorCode(error, 'STREAM_TOO_LARGE')) return null;
    throw error;
  }
}

type IsolatedContent = { readonly closingOperations: string } | { readonly form: CosStream };

/**
 * Returns the operations that must follow the page's streams or, for malformed content, a form
 * XObject to draw in their place. An error in a form ends only that form.
 */
export function isolateContent(page: CosDict, resources: CosDict, bounds: Rect): IsolatedContent {
  const content = readPageContent(page);
  if (!content) return { closingOperations: '\n' };
  const { data, isComplete } = content;
  const { isWellFormed, closingOperations } = balanceContent(data, resources);
  if (isWellFormed && isComplete) return { closingOperations };
  const formData = concatenateBytes([data, toBytes(closingOperations)]);
  return { form: createContentStream(formData, createFormDict(bounds, resources.toReference())) };
}
