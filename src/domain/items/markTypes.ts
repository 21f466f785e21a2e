/** A mark is an annotation of the user, or one that another app left in the file. */
import { ANNOTATION_DEFINITIONS, TEXT_MARKUP_DEFINITIONS, type TextMarkupType } from './pageItems';

export type MarkType = keyof typeof DEFINITIONS;

const DEFINITIONS = {
  ...ANNOTATION_DEFINITIONS,
  date: { label: 'Date', icon: 'calendar' },
  tick: { label: 'Tick', icon: 'check' },
  cross: { label: 'Cross', icon: 'close' },
  excerpt: { label: 'Excerpt', icon: 'excerpt' },
  other: { label: 'Attachment', icon: 'notes' },
} as const;

export const MARK_TYPES = Object.fromEntries(
  Object.entries(DEFINITIONS).map(([type, { label, icon }]) => [type, { label, icon }]),
) as Record<MarkType, Pick<(typeof DEFINITIONS)[MarkType], 'label' | 'icon'>>;

export const TEXT_MARKUP_TYPES = Object.keys(TEXT_MARKUP_DEFINITIONS) as TextMarkupType[];

export function isTextMarkupType(name: string): name is TextMarkupType {
  return TEXT_MARKUP_TYPES.some((type) => type === name);
}
