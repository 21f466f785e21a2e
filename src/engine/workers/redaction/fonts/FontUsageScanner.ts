import { getCodeSpace, getCodeValue, iterateCodes } from '../../writer/content/codeSpace';
import {
  ContentInterpreter,
  INITIAL_GRAPHICS_STATE,
  visitSourceOperations,
} from '../../writer/content/ContentInterpreter';
import { readContent } from '../../writer/content/readContent';
import { CosDict, CosString, listDictValues, type CosValue } from '../../writer/objects/model';
import {
  listContentStreams,
  listPageDicts,
  listReachableDicts,
} from '../../writer/content/contentOwners';
import { findFontProgram, isFontDict, isSubsetFont } from './fontDicts';

export interface FontUsage {
  readonly font: CosDict;
  /** The codes that the redacted file shows. Null if they cannot be determined. */
  readonly shownCodes: ReadonlySet<number> | null;
  /** The codes that only removed content showed. */
  readonly removedCodes: ReadonlySet<number>;
}

/** The font is null if it is inherited or unknown. */
type TextVisitor = (font: CosDict | null, bytes: string) => void;

class TextReader extends ContentInterpreter {
  constructor(
    resources: CosDict | null,
    private readonly visitText: TextVisitor,
  ) {
    super(resources, INITIAL_GRAPHICS_STATE);
  }

  /** Returns false after a syntax error. */
  readStreams(streams: readonly CosValue[]): boolean {
    return visitSourceOperations(readContent(streams).data, (operation) =>
      this.interpretOperation(operation),
    );
  }

  protected showText(elements: readonly CosValue[]): void {
    for (const element of elements)
      if (element instanceof CosString) this.visitText(this.state.font, element.value);
  }

  protected paintPath(): void {}

  protected handleOperation(): void {}
}

/** A font of a graphics state is not among /Font. */
function listResourceFonts(owner: CosDict): CosDict[] {
  const resources = owner.getDict('Resources');
  return [
    ...listDictValues(resources?.getDict('Font') ?? null),
    ...listDictValues(resources?.getDict('ExtGState') ?? null).flatMap((state) =>
      state.getDicts('Font'),
    ),
  ];
}

/** The codes that content shows in each of some fonts. Text without a known font counts for all. */
class ShownCodes {
  readonly codesByFont: Map<CosDict, Set<number>>;
  /** Readers may continue after a syntax error, with any of these. */
  readonly unreadFonts = new Set<CosDict>();

  constructor(
    fonts: readonly CosDict[],
    private readonly pages: ReadonlySet<CosDict>,
  ) {
    this.codesByFont = new Map(fonts.map((font) => [font, new Set()]));
  }

  addContent(owner: CosDict): void {
    const { codesByFont, pages } = this;
    const streams = listContentStreams(owner, pages);
    if (streams.length === 0) return;
    const listedFonts = listResourceFonts(owner);
    if (pages.has(owner) && !listedFonts.some((font) => codesByFont.has(font))) return;
    const reader = new TextReader(owner.getDict('Resources'), (textFont, bytes) => {
      for (const font of textFont ? [textFont] : codesByFont.keys()) {
        const codes = codesByFont.get(font);
        if (codes)
          for (const code of iterateCodes(getCodeSpace(font), bytes)) codes.add(getCodeValue(code));
      }
    });
    if (!reader.readStreams(streams)) for (const font of listedFonts) this.unreadFonts.add(font);
  }

  getCodes(font: CosDict): ReadonlySet<number> | null {
    const isKnown = getCodeSpace(font).codeRanges && !this.unreadFonts.has(font);
    return (isKnown && this.codesByFont.get(font)) || null;
  }
}

/** The objects that list a subset's glyphs, and that several fonts can share. */
function listGlyphTables(font: CosDict): CosDict[] {
  const tables = [
    findFontProgram(font)?.stream,
    font.getDict('Encoding'),
    font.getDict('ToUnicode'),
  ];
  return tables.filter((table) => table instanceof CosDict);
}

/** Finds the codes of subset fonts that redaction removes from a file. */
export class FontUsageScanner {
  private readonly originalCodes: ReadonlyMap<CosDict, ReadonlySet<number>>;

  /** `redactedPages` must still have their original content. */
  constructor(private readonly redactedPages: readonly CosDict[]) {
    const dicts = listPageDicts(redactedPages);
    const fonts = dicts.filter((dict) => isFontDict(dict) && isSubsetFont(dict));
    const shownCodes = new ShownCodes(fonts, new Set(redactedPages));
    for (const dict of fonts.length > 0 ? dicts : []) shownCodes.addContent(dict);
    this.originalCodes = shownCodes.codesByFont;
  }

  /** Lists the fonts of the redacted file that have lost a code, or share a table with one that has. */
  listAffectedFonts(catalog: CosDict, pages: ReadonlySet<CosDict>): FontUsage[] {
    const { originalCodes } = this;
    if (originalCodes.size === 0) return [];
    const dicts = new Set([...this.redactedPages, ...pages, ...listReachableDicts([catalog])]);
    const candidateTables = new Set([...originalCodes.keys()].flatMap(listGlyphTables));
    const fonts = [...dicts].filter(
      (dict) =>
        originalCodes.has(dict) ||
        (isFontDict(dict) && listGlyphTables(dict).some((table) => candidateTables.has(table))),
    );
    const shown = new ShownCodes(fonts, pages);
    const listRemovedCodes = (font: CosDict): number[] =>
      [...(originalCodes.get(font) ?? [])].filter(
        (code) => !shown.codesByFont.get(font)?.has(code),
      );
    // A font that is gone can have left its glyphs in the tables of another.
    const changedFonts = [...originalCodes.keys()];
    for (const dict of dicts) {
      if (listContentStreams(dict, pages).length === 0) continue;
      shown.addContent(dict);
      while (changedFonts.length > 0 && listRemovedCodes(changedFonts[0]).length === 0)
        changedFonts.shift();
      if (changedFonts.length === 0) return [];
    }
    const reducedFonts = new Set(changedFonts.filter((font) => listRemovedCodes(font).length > 0));
    const tables = new Set([...reducedFonts].flatMap(listGlyphTables));
    const sharingFonts = fonts.filter((font) =>
      listGlyphTables(font).some((table) => tables.has(table)),
    );
    return Array.from(new Set([...reducedFonts, ...sharingFonts]), (font) => ({
      font,
      shownCodes: dicts.has(font) ? shown.getCodes(font) : new Set(),
      removedCodes: new Set(listRemovedCodes(font)),
    }));
  }
}
