import type { Annotation, PageItem, TextMarkupType } from '../domain/items/pageItems';
import type { EmbeddedAnnotation } from '../domain/pdfContent';
import type { IconName } from '../ui';

export type MarkType = Annotation['type'] | EmbeddedAnnotation['type'];

export const MARK_TYPES: Record<MarkType, { readonly label: string; readonly icon: IconName }> = {
  highlight: { label: 'Highlight', icon: 'highlighter' },
  underline: { label: 'Underline', icon: 'underline' },
  squiggly: { label: 'Squiggly underline', icon: 'squiggly' },
  strikeout: { label: 'Strikeout', icon: 'strikethrough' },
  sticky: { label: 'Sticky note', icon: 'stickyNote' },
  ink: { label: 'Drawing', icon: 'pen' },
  signature: { label: 'Signature', icon: 'signature' },
  handwrittenInsert: { label: 'Handwritten pages', icon: 'notebook' },
  freeText: { label: 'Text', icon: 'text' },
  other: { label: 'Comment', icon: 'notes' },
};

export const TEXT_MARKUP_TYPES = ['highlight', 'underline', 'squiggly', 'strikeout'] as const;

export function isTextMarkupType(name: string): name is TextMarkupType {
  return TEXT_MARKUP_TYPES.some((type) => type === name);
}

export function isIconAnnotation({ type }: Annotation): boolean {
  return type === 'sticky' || type === 'handwrittenInsert';
}

export function isAnnotation(item: PageItem): item is Annotation {
  return item.kind === 'annotation';
}
