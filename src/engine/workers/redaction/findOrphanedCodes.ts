import { readContent } from '../writer/content/readContent';
import { getResourceName } from '../writer/content/operators';
import { visitOperations } from '../writer/editing/contentOperations';
import {
  CosDict,
  CosStream,
  CosString,
  listDictValues,
  resolveValue,
  type CosValue,
} from '../writer/objects/model';
import { listDescendants } from '../writer/objects/trees';
import type { FontMetrics } from './FontMetrics';

const SHOW_OPERATOR = /^(T[jJ]|['"])$/;

function listChildren(dict: CosDict): CosDict[] {
  const arrays = new Set<readonly CosValue[]>([[...dict.entries.values()]]);
  const children: CosDict[] = [];
  for (const array of arrays) {
    for (const object of array.map(resolveValue)) {
      if (object instanceof CosDict) children.push(object);
      else if (Array.isArray(object)) arrays.add(object);
    }
  }
  return children;
}

/** Returns the streams of a page, a form, a tiling pattern or a Type 3 font. */
function listContentStreams(owner: CosDict, pages: ReadonlySet<CosDict>): CosValue[] {
  if (pages.has(owner)) return owner.getList('Contents');
  if (owner instanceof CosStream) return owner.get('BBox') ? [owner] : [];
  return listDictValues(owner.getDict('CharProcs'));
}

/**
 * Returns, by font, the removed codes that nothing in the file still shows. Text whose font is
 * inherited or unknown counts for every font.
 */
export function findOrphanedCodes(
  catalog: CosDict,
  pages: ReadonlySet<CosDict>,
  metricsByFont: ReadonlyMap<CosDict, FontMetrics>,
): Map<CosDict, Set<string>> {
  const codesByFont = new Map<CosDict, Set<string>>();
  for (const [font, { removedCodes }] of metricsByFont) {
    if (removedCodes.size > 0) codesByFont.set(font, new Set(removedCodes));
  }
  const markAsShown = (font: CosDict, { value }: CosString): void => {
    const codes = codesByFont.get(font);
    if (!codes) return;
    for (const code of metricsByFont.get(font)?.iterateCodes(value) ?? []) codes.delete(code);
    if (codes.size === 0) codesByFont.delete(font);
  };
  for (const owner of new Set([...pages, ...listDescendants([catalog], listChildren)])) {
    if (codesByFont.size === 0) break;
    const fonts = owner.getDict('Resources')?.getDict('Font') ?? null;
    if (pages.has(owner) && !listDictValues(fonts).some((font) => codesByFont.has(font))) continue;
    let font: CosDict | null = null;
    const savedFonts: (CosDict | null)[] = [];
    const { data } = readContent(listContentStreams(owner, pages));
    const hasValidSyntax = visitOperations(data, ({ operator, operands }) => {
      if (operator === 'q') savedFonts.push(font);
      else if (operator === 'Q') font = savedFonts.pop() ?? null;
      else if (operator === 'Tf') font = fonts?.getDict(getResourceName(operands)) ?? null;
      else if (SHOW_OPERATOR.test(operator)) {
        for (const text of operands.flat().filter((operand) => operand instanceof CosString)) {
          for (const candidate of font ? [font] : [...codesByFont.keys()])
            markAsShown(candidate, text);
        }
      }
    });
    // Readers may continue after the error, with any of these fonts.
    if (!hasValidSyntax)
      for (const listedFont of listDictValues(fonts)) codesByFont.delete(listedFont);
  }
  return codesByFont;
}
