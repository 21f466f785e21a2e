/** The registry of item types. Items are immutable, JSON-serialisable and in page points. */
import { caret } from './caret';
import { detachedMark } from './detachedMark';
import { embeddedEdit } from './embeddedEdit';
import { excerpt } from './excerpt';
import { excerptAnchor } from './excerptAnchor';
import { formValue } from './formValue';
import { freeText } from './freeText';
import { handwrittenInsert } from './handwrittenInsert';
import { highlight } from './highlight';
import { image } from './image';
import { ink } from './ink';
import type { InferItem } from './ItemDefinition';
import { outlineEntry } from './outlineEntry';
import { redaction } from './redaction';
import { reply } from './reply';
import { shape } from './shape';
import { signature } from './signature';
import { squiggly } from './squiggly';
import { stamp } from './stamp';
import { sticky } from './sticky';
import { strikeout } from './strikeout';
import { stroke } from './stroke';
import { tape } from './tape';
import { textBox } from './textBox';
import { underline } from './underline';

export const TEXT_MARKUP_DEFINITIONS = { highlight, underline, squiggly, strikeout };

/** Keyed by an annotation's `type`. */
export const ANNOTATION_DEFINITIONS = {
  ...TEXT_MARKUP_DEFINITIONS,
  sticky,
  ink,
  signature,
  handwrittenInsert,
  detachedMark,
  shape,
  caret,
  freeText,
  stamp,
};

/** Keyed by an annotation's `type`, and by any other item's `kind`. */
export const ITEM_DEFINITIONS = {
  ...ANNOTATION_DEFINITIONS,
  stroke,
  textBox,
  image,
  excerpt,
  excerptAnchor,
  formValue,
  tape,
  outlineEntry,
  redaction,
  embeddedEdit,
  reply,
};

export type TextMarkupType = keyof typeof TEXT_MARKUP_DEFINITIONS;
export type AnnotationType = keyof typeof ANNOTATION_DEFINITIONS;
export type ItemType = keyof typeof ITEM_DEFINITIONS;

type ItemsByType = { [Type in ItemType]: InferItem<(typeof ITEM_DEFINITIONS)[Type]['schema']> };

export type ItemOfType<Type extends ItemType> = ItemsByType[Type];

export type PageItem = ItemOfType<ItemType>;
export type Annotation = ItemOfType<AnnotationType>;
export type TextMarkupAnnotation = ItemOfType<TextMarkupType>;
export type Stroke = ItemOfType<'stroke'>;
export type StickyAnnotation = ItemOfType<'sticky'>;
export type InkAnnotation = ItemOfType<'ink'>;
export type HandwrittenInsertAnnotation = ItemOfType<'handwrittenInsert'>;
export type TextBox = ItemOfType<'textBox'>;
export type ImageItem = ItemOfType<'image'>;
export type Excerpt = ItemOfType<'excerpt'>;
export type ExcerptAnchor = ItemOfType<'excerptAnchor'>;
export type FormValue = ItemOfType<'formValue'>;
export type RedactionMark = ItemOfType<'redaction'>;
export type EmbeddedEdit = ItemOfType<'embeddedEdit'>;
export type Reply = ItemOfType<'reply'>;
export type Tape = ItemOfType<'tape'>;
export type OutlineEntryItem = ItemOfType<'outlineEntry'>;
