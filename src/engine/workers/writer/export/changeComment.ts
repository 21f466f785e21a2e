/** Changes one annotation of the file in place. Entries that a change does not concern stay. */
import { transformPoint, transformRect, type Matrix } from '../../../../domain/geometry/matrix';
import { getMatrixScale } from '../../../../domain/items/rectItem';
import { roundNumber, toBoxArray, toNumberArray, toPoints } from '../content/operators';
import { STROKE_STYLES_KEY } from '../content/strokeStyles';
import { ANNOTATION_FLAGS } from '../objects/annotationFlags';
import { readText } from '../objects/fieldEntries';
import { CosDict, CosString, type CosValue } from '../objects/model';
import { readBox, readNumbers, resolveNumbers } from '../objects/pageFrame';
import { createText } from './describeComment';
import { readBorder, readCommentText } from './missingAppearances';

const POINT_LIST_KEYS = ['QuadPoints', 'Vertices', 'L', 'CL'];
const FONT_SIZE = /[\d.]+(?=\s+Tf|pt\b)/g;
/** They describe the previous appearance. Preview prefers its own archive to the standard entries. */
const STALE_KEYS = ['AAPL:AKExtras', 'PieceInfo'];
const APPEARANCE_KEYS = ['Rect', 'AP', 'AS', 'C', 'IC', 'DA', 'DS', 'RD', 'BE', 'Path'];
const GEOMETRY_KEYS = ['InkList', STROKE_STYLES_KEY, 'Vertices', 'L', 'CL'];
/** The entries that identify a comment. They stay even if they contain the removed text. */
const IDENTITY_KEY = /^(T|NM|M|CreationDate|DA|DS|State|StateModel)$/;

function setBorderWidth(comment: CosDict, width: number): void {
  // Several annotations can share one dictionary.
  const style = new CosDict(new Map(comment.getDict('BS')?.entries));
  style.set('W', String(roundNumber(width)));
  comment.set('BS', style);
}

function scaleStyle(comment: CosDict, scale: number): void {
  setBorderWidth(comment, readBorder(comment).width * scale);
  const insets = readNumbers(comment, 'RD').map((inset) => inset * scale);
  if (insets.length > 0) comment.set('RD', toNumberArray(insets));
  for (const key of ['DA', 'DS']) {
    const text = readText(comment.get(key));
    const scaleSize = (size: string): string => String(roundNumber(Number(size) * scale));
    if (text) comment.set(key, createText(text.replace(FONT_SIZE, scaleSize)));
  }
}

/** `matrix` is in user space. Readers fit the appearance to the new rectangle. */
export function moveComment(comment: CosDict, matrix: Matrix): void {
  const movePoints = (value: CosValue): string[] =>
    toPoints(resolveNumbers(value)).flatMap((point) => {
      const { x, y } = transformPoint(matrix, point);
      return toNumberArray([x, y]);
    });
  const rect = readBox(comment, 'Rect');
  if (rect) comment.set('Rect', toBoxArray(transformRect(matrix, rect)));
  for (const key of POINT_LIST_KEYS) {
    if (comment.get(key)) comment.set(key, movePoints(comment.get(key)));
  }
  for (const key of ['InkList', 'Path']) {
    if (comment.get(key)) comment.set(key, comment.getArray(key).map(movePoints));
  }
  const scale = getMatrixScale(matrix);
  if (Math.abs(scale - 1) > 1e-3) scaleStyle(comment, scale);
  comment.deleteKeys(...STALE_KEYS);
}

/** Gives `comment` the appearance of `drawing`, an annotation that was created from its edited items. */
export function restyleComment(comment: CosDict, drawing: CosDict): void {
  const subtype = drawing.get('Subtype');
  if (subtype === '/Text' && comment.get('Subtype') !== subtype) {
    comment.deleteKeys('BS', 'Border', 'LE', 'CA', 'BM', 'IT', 'Subj', 'Measure');
    comment.set('Subtype', subtype);
    comment.set('Name', drawing.get('Name'));
  }
  for (const key of [...APPEARANCE_KEYS, ...GEOMETRY_KEYS])
    comment.set(key, drawing.getUnresolved(key));
  if (drawing.get('BS')) setBorderWidth(comment, readBorder(drawing).width);
  if (subtype === '/Text')
    comment.set('F', String((comment.getNumber('F') ?? 0) | ANNOTATION_FLAGS.noRotate));
  // Readers that redraw free text take its colour from the rich text.
  if (subtype === '/FreeText') {
    comment.set('Contents', createText(readCommentText(comment)));
    comment.deleteKeys('RC');
  }
  comment.deleteKeys(...STALE_KEYS);
}

/** Removes each entry of `comment` that repeats `text`, the old note of it or of its parent. */
export function removeText(comment: CosDict, text: string): void {
  const hasText = (key: string): boolean =>
    comment.get(key) instanceof CosString && readText(comment.get(key)).includes(text);
  if (readCommentText(comment) === text) comment.deleteKeys('Contents', 'RC');
  const keys = [...comment.entries.keys()].filter((key) => !IDENTITY_KEY.test(key) && hasText(key));
  comment.deleteKeys(...keys, ...STALE_KEYS);
}
