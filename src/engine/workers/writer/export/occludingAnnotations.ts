/**
 * On screen the user's items lie above everything in the file. Readers draw annotations above page
 * content, and most draw form fields above other annotations. So whatever would occlude an item moves
 * into the page's content.
 */
import { concatenateBytes } from '../../../../domain/concatenateBytes';
import { intersectsRect, type Rect } from '../../../../domain/geometry/geometry';
import {
  getItemBounds,
  isGroupItem,
  isOpaqueItem,
  listItemPartBounds,
} from '../../../../domain/items/itemOperations';
import { transformRect } from '../../../../domain/geometry/matrix';
import { getUserToPageMatrix, type PdfPageFrame } from '../../../../domain/geometry/pageGeometry';
import type { PageItem } from '../../../../domain/items/pageItems';
import { ContentStream, createContentStream } from '../content/ContentStream';
import { formatColor } from '../content/defaultAppearance';
import { formatFillColor, formatRect } from '../content/operators';
import { readContent } from '../content/readContent';
import { findEntryOwner, findStateAppearances, OFF_STATE } from '../objects/fieldEntries';
import { decodeText, toBytes } from '../objects/byteStrings';
import { CosDict, CosString, createDict, type CosStream, type CosValue } from '../objects/model';
import { beginAnnotation, drawAppearance, findAppearance, isHidden } from '../content/appearances';
import { visitOperations } from '../content/contentOperations';
import { ANNOTATION_FLAGS } from '../objects/annotationFlags';
import { listVisibleMarks } from './embeddedMarks';
import type { FileEditor } from '../editing/FileEditor';
import { balanceContent } from '../editing/isolateContent';
import { readBox, readNumbers, readPageFrame } from '../objects/pageFrame';

const FILL_OPERATOR = /^[fFbB]\*?$/;
const STROKE_OPERATOR = /^[sS]$/;
const IMAGE_OPERATOR = /^(Do|sh|BI)$/;
const FORM_KEYS = ['BBox', 'Matrix', 'Resources'];

const isWidget = (annotation: CosDict): boolean => annotation.get('Subtype') === '/Widget';

function listItemsInRect(items: readonly PageItem[], rect: Rect): PageItem[] {
  return items.filter(
    (item) =>
      !isGroupItem(item) &&
      intersectsRect(rect, getItemBounds(item)) &&
      listItemPartBounds(item).some((part) => intersectsRect(rect, part)),
  );
}

function listOverlappingItems(
  annotation: CosDict,
  frame: PdfPageFrame,
  items: readonly PageItem[],
): PageItem[] {
  const rect = !isHidden(annotation) && readBox(annotation, 'Rect');
  return rect ? listItemsInRect(items, transformRect(getUserToPageMatrix(frame), rect)) : [];
}

/** Whether an annotation of the file, or another of `items`, would occlude `contentItem` as page content. */
export function isItemOccluded(
  contentItem: PageItem,
  page: CosDict,
  items: readonly PageItem[],
): boolean {
  const frame = readPageFrame(page);
  const drawnAnnotations = page
    .getDicts('Annots')
    .filter((item) => !isWidget(item) && findAppearance(item));
  return (
    listItemsInRect(items, getItemBounds(contentItem)).some((item) => item !== contentItem) ||
    [...listVisibleMarks(page), ...drawnAnnotations].some(
      (annotation) => listOverlappingItems(annotation, frame, [contentItem]).length > 0,
    )
  );
}

function hasValue(widget: CosDict): boolean {
  const value = widget.get('AS') ?? findEntryOwner(widget, 'V').get('V');
  if (value instanceof CosString) return decodeText(value.value) !== '';
  return value !== null && value !== `/${OFF_STATE}`;
}

interface AppearanceLayers {
  /** Moves into the page. */
  readonly lower: CosStream | null;
  /** Stays in the annotation. */
  readonly upper: CosStream | null;
}

/** Separates the paths that precede the text. If an area is painted otherwise, all is `lower`. */
function separateBackground(appearance: CosStream): AppearanceLayers {
  const { data } = readContent([appearance]);
  const upperData = data.slice();
  const state = { textOffset: data.length, hasFill: false, isSeparable: true };
  const hasValidSyntax = visitOperations(data, ({ operator, offset }) => {
    if (operator === 'BT') state.textOffset = Math.min(state.textOffset, offset);
    if (IMAGE_OPERATOR.test(operator)) state.isSeparable = false;
    const isFill = FILL_OPERATOR.test(operator);
    state.hasFill ||= isFill;
    if (offset > state.textOffset) state.isSeparable &&= !isFill;
    else if (isFill || STROKE_OPERATOR.test(operator)) {
      upperData.set(toBytes('n'.padEnd(operator.length)), offset);
    }
  });
  const isSeparable = hasValidSyntax && state.isSeparable;
  if (isSeparable && !state.hasFill) return { lower: null, upper: appearance };
  if (!isSeparable || state.textOffset === data.length) return { lower: appearance, upper: null };

  const createForm = (formData: Uint8Array): CosStream => {
    const entries = Object.fromEntries(
      FORM_KEYS.map((key) => [key, appearance.getUnresolved(key)]),
    );
    return createContentStream(formData, createDict({ Subtype: '/Form', ...entries }));
  };
  const lowerData = data.subarray(0, state.textOffset);
  const { closingOperations } = balanceContent(lowerData, null);
  return {
    lower: createForm(concatenateBytes([lowerData, toBytes(closingOperations)])),
    upper: createForm(upperData),
  };
}

/** Dictionaries are copied, because several widgets can share one. */
function copyWithEntry(dict: CosDict | null, key: string, value: CosValue): CosDict {
  const copy = new CosDict(new Map(dict?.entries));
  copy.set(key, value);
  return copy;
}

function replaceAppearance(annotation: CosDict, appearance: CosStream): void {
  const states = findStateAppearances(annotation);
  const reference = appearance.toReference();
  const normal = states
    ? copyWithEntry(states, String(annotation.get('AS')).slice(1), reference)
    : reference;
  annotation.set('AP', createDict({ N: normal }));
}

function flattenAnnotation(
  content: ContentStream,
  annotation: CosDict,
  frame: PdfPageFrame,
  { shouldFlattenText }: { shouldFlattenText: boolean },
): boolean {
  const appearance = findAppearance(annotation);
  const characteristics = annotation.getDict('MK');
  const backgroundColor = characteristics && formatColor(readNumbers(characteristics, 'BG'));
  const rect = readBox(annotation, 'Rect');
  const { lower, upper } =
    appearance && !shouldFlattenText
      ? separateBackground(appearance)
      : { lower: appearance, upper: null };
  if (!rect || (!lower && !backgroundColor)) return false;

  const closingOperations = beginAnnotation(content, annotation, frame);
  if (lower) drawAppearance(content, annotation, lower);
  if (backgroundColor && !appearance) {
    content.writeText(`${formatFillColor(backgroundColor)}${formatRect(rect)}f\n`);
  }
  content.writeText(closingOperations);

  if (backgroundColor) annotation.set('MK', copyWithEntry(characteristics, 'BG', null));
  if (!lower) return true;
  // Editing the field would leave its old value showing in the page.
  if (!upper && isWidget(annotation) && hasValue(annotation)) {
    annotation.set('F', String(ANNOTATION_FLAGS.hidden));
  } else {
    replaceAppearance(
      annotation,
      upper ?? new ContentStream().takeFormXObject({ ...rect, x: 0, y: 0 }),
    );
  }
  return true;
}

/** Draws into `content`, in user space. `isFlattened` says that the page's marks become content too. */
export function flattenOccludingAnnotations(
  editor: FileEditor,
  content: ContentStream,
  { page, items, isFlattened }: { page: CosDict; items: readonly PageItem[]; isFlattened: boolean },
): void {
  if (items.length === 0) return;
  const frame = readPageFrame(page);
  const marks = new Set(listVisibleMarks(page));
  for (const annotation of page.getDicts('Annots')) {
    if (isFlattened ? marks.has(annotation) : !isWidget(annotation)) continue;
    const occludedItems = listOverlappingItems(annotation, frame, items);
    if (occludedItems.length === 0) continue;
    const shouldFlattenText = occludedItems.some(isOpaqueItem);
    if (!flattenAnnotation(content, annotation, frame, { shouldFlattenText })) continue;
    editor.markAnnotationsModified(page, [annotation]);
  }
}
