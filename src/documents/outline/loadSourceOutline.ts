import type { OutlineItem } from '../../domain/pdfContent';
import type { TaskOptions } from '../../domain/task';
import type { PdfPageAdapter } from '../PdfPageAdapter';

/** The outline that the user's edits apply to. */
export interface SourceOutline {
  readonly items: readonly OutlineItem[];
  /** True when `items` are not in the file, so that an export must create them. */
  readonly isDerived: boolean;
}

/** `pdfPages` is null for a notebook. The navigator and the export must get the same result. */
export async function loadSourceOutline(
  pdfPages: PdfPageAdapter | null,
  options: TaskOptions = {},
): Promise<SourceOutline> {
  const items = (await pdfPages?.pdf.getOutline({ signal: options.signal })) ?? [];
  if (!pdfPages || items.length > 0) return { items, isDerived: false };
  return { items: await pdfPages.structureSource.deriveOutline(options), isDerived: true };
}
