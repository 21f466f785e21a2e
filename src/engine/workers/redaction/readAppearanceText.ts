import type { Pdfium } from '../pdfium/Pdfium';
import { findAppearance } from '../writer/content/appearances';
import { readContent } from '../writer/content/readContent';
import { toByteString } from '../writer/objects/byteStrings';
import { findEntryOwner } from '../writer/objects/fieldEntries';
import { createDict, type CosDict } from '../writer/objects/model';
import { visitProbePage } from './probes/probePage';
import { readPageGlyphs } from './probes/readPageGlyphs';

/**
 * Returns the text that a stamp, a button or a digital signature shows. It is in no string of the
 * annotation, so no search finds it. Returns "" for any other annotation.
 */
export function readAppearanceText(pdfium: Pdfium, annotation: CosDict): string {
  const type = findEntryOwner(annotation, 'FT').get('FT') ?? annotation.get('Subtype');
  const appearance =
    /^\/(Stamp|Watermark|Sig|Btn)$/.test(String(type)) && findAppearance(annotation);
  const operations = appearance ? toByteString(readContent([appearance]).data) : '';
  if (!appearance || !/BT|Do/.test(operations)) return '';
  const resources = appearance.getDict('Resources') ?? createDict();
  return visitProbePage(pdfium, { width: 1, height: 1, operations, resources }, (handle) =>
    readPageGlyphs({ pdfium, handle })
      .map(({ text, followsSpace }) => (followsSpace ? ` ${text}` : text))
      .join(''),
  );
}
