/** What a page holds. Items are immutable, JSON-serialisable and in page points. */
import type { SignatureDrawing } from '../entities';
import type { OrientedRect } from '../geometry/pageGeometry';
import type { InkPath } from '../ink/inkPath';

interface PageItemBase {
  /** Unique within a page; a copy of the page keeps it. */
  readonly id: string;
  readonly pageId: string;
  /** A non-negative integer. Within a layer, higher values are drawn later. Not unique. */
  readonly zIndex: number;
  readonly createdAt: number;
}

export interface Stroke extends PageItemBase, InkPath {
  readonly kind: 'stroke';
  /** May name a deleted clip, in which case the stroke has no audio. */
  readonly audioClipId: string | null;
  /** The position of the first point in the clip. */
  readonly audioOffsetMs: number | null;
  /** The ink annotation on the same page that groups this stroke. Null in a notebook. */
  readonly annotationId: string | null;
}

interface AnnotationBase extends PageItemBase {
  readonly kind: 'annotation';
  /** "#rrggbb", lower case. */
  readonly color: string;
  /** One per line for text markup; exactly one for the other types. */
  readonly rects: readonly OrientedRect[];
  readonly noteText: string | null;
  readonly updatedAt: number;
}

export type TextMarkupType = 'highlight' | 'underline' | 'squiggly' | 'strikeout';

export interface TextMarkupAnnotation extends AnnotationBase {
  readonly type: TextMarkupType;
  /** Never stored for an encrypted document; recomputed from `rects` after unlocking. */
  readonly quotedText: string | null;
}

export interface StickyAnnotation extends AnnotationBase {
  readonly type: 'sticky';
}

/** Its strokes are those whose `annotationId` is its ID. */
export interface InkAnnotation extends AnnotationBase {
  readonly type: 'ink';
}

export interface SignatureAnnotation extends AnnotationBase {
  readonly type: 'signature';
  /** A copy of the saved signature, scaled to fill the rectangle. */
  readonly drawing: SignatureDrawing;
}

export interface HandwrittenInsertAnnotation extends AnnotationBase {
  readonly type: 'handwrittenInsert';
  readonly linkedNotebookId: string;
  /** False when the notebook existed before the link; it is then not exported by default. */
  readonly hasCreatedNotebook: boolean;
}

export type Annotation =
  | TextMarkupAnnotation
  | StickyAnnotation
  | InkAnnotation
  | SignatureAnnotation
  | HandwrittenInsertAnnotation;

export interface TextBox extends PageItemBase {
  readonly kind: 'textBox';
  readonly rect: OrientedRect;
  readonly text: string;
  readonly fontSizePt: number;
  /** `fontSizePt` divided by the chosen size. Present while the text is shrunk to fit the page. */
  readonly shrinkFactor?: number;
  readonly color: string;
}

export interface ImageItem extends PageItemBase {
  readonly kind: 'image';
  readonly rect: OrientedRect;
  /** An upright JPEG or PNG without metadata. */
  readonly fileId: string;
}

/** The value entered in the form widget that occupies `rect`. */
export interface FormValue extends PageItemBase {
  readonly kind: 'formValue';
  readonly rect: OrientedRect;
  readonly value: string;
}

export type PageItem = Stroke | Annotation | TextBox | ImageItem | FormValue;
