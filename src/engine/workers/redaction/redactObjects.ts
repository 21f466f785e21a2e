/** Clears the redacted terms from every string of a file, and removes the data that no page shows. */
import { strFromU8, strToU8 } from 'fflate';
import type { TextRedactor } from '../../../domain/redaction/TextRedactor';
import { decodeText, encodeText } from '../writer/objects/byteStrings';
import { findEntryOwner, readText } from '../writer/objects/fieldEntries';
import {
  CosDict,
  CosStream,
  CosString,
  resolveValue,
  type CosValue,
} from '../writer/objects/model';
import { buildNameTree, readNameTree } from '../writer/objects/trees';
import { editMetadata } from '../writer/pagePlan/editMetadata';
import type { PlanSource } from '../writer/pagePlan/planSource';

/** Previews, editable copies and other sources of what a page shows. */
const HIDDEN_DATA_KEYS = [
  'Thumb',
  'PieceInfo',
  'Alternates',
  'OPI',
  'XFA',
  'NeedsRendering',
  'Templates',
];
const ATTACHMENT_KEYS = ['EF', 'RF', 'AF'];
/** Their strings are binary or have a syntax, and are not the document's text. */
const TECHNICAL_KEY = /^(ColorSpace|CS|CIDSystemInfo|FontDescriptor|Panose|DA|DS|Lang|CheckSum)$/;
const DATE_KEY = /^(M|LastModified|\w+Date)$/;
/** The entries whose text an annotation's appearance can show. */
const SHOWN_KEY = /^(V|RV|Opt|Contents|RC)$/;
const RICH_TEXT_KEYS = ['RC', 'RV'];
/** The entries that make an action useless once they change. */
const ACTION_KEYS = ['URI', 'JS', 'F'];
/** A text node, or the value of an attribute that does not declare a namespace. */
const XML_TEXT = /(?<=>)[^<]+(?=<)|(?<=\s(?!xmlns)[\w:.-]+=)(?:"[^"<]*"|'[^'<]*')/g;
const XML_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

function decodeXml(xml: string): string {
  return xml.replace(/&(?:#x([0-9a-f]{1,5})|#(\d{1,6})|(\w+));/gi, (entity, hex, decimal, name) =>
    name
      ? (XML_ENTITIES[name] ?? entity)
      : String.fromCodePoint(hex ? parseInt(hex, 16) : Number(decimal)),
  );
}

function redactXml(xml: string, texts: TextRedactor): string {
  return xml.replace(XML_TEXT, (source, offset: number) => {
    const quote = xml[offset - 1] === '>' ? '' : source[0];
    const text = decodeXml(quote ? source.slice(1, -1) : source);
    const result = texts.redactQuote(text);
    if (result === text) return source;
    return (
      quote + result.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`) + quote
    );
  });
}

class ObjectRedactor {
  private readonly dicts = new Set<CosDict>();
  private readonly arrays = new Set<CosValue[]>();
  private readonly changedDicts = new Set<CosDict>();
  private readonly newNames = new Map<string, string>();

  constructor(
    private readonly source: PlanSource,
    private readonly texts: TextRedactor,
    private readonly removedKeys: readonly string[],
  ) {}

  redactFile(): void {
    const { catalog, reader } = this.source;
    this.renameDestinations();
    for (const root of [catalog, ...reader.trailer.getDicts('Info')]) this.dicts.add(root);
    for (const dict of this.dicts) this.redactDict(dict);
    for (const dict of this.dicts) {
      // These appearances show their annotation's text. Readers draw one that is missing.
      const subtype = dict.get('Subtype');
      const owners = subtype === '/Widget' ? [dict, findEntryOwner(dict, 'V')] : [dict];
      const showsText = ['/Widget', '/FreeText', '/Line'].includes(String(subtype));
      if (showsText && owners.some((owner) => this.changedDicts.has(owner))) dict.deleteKeys('AP');
    }
  }

  /** An address or an identifier joins its words with other characters than spaces. */
  private containsEncodedTerm(text: string): boolean {
    const bytes = text.replace(/%([0-9a-f]{2})/gi, (_, digits) =>
      String.fromCharCode(parseInt(digits, 16)),
    );
    const decodedText = bytes === text ? text : strFromU8(strToU8(bytes, true));
    const variants = [text, decodedText, decodedText.replace(/[-_+.]/g, ' ')];
    return variants.some((variant) => this.texts.containsTerm(variant));
  }

  /** Returns null for a name without a term. Equal names get the same new one, so links still work. */
  private findNewName(name: CosValue): string | null {
    const text = readText(name);
    if (!this.containsEncodedTerm(text)) return null;
    if (!this.newNames.has(text)) this.newNames.set(text, `redacted${this.newNames.size}`);
    return this.newNames.get(text) ?? null;
  }

  private renameDestinations(): void {
    const { catalog } = this.source;
    const names = catalog.getDict('Names');
    const entries = Array.from(
      readNameTree(names?.getDict('Dests') ?? null),
      ([name, value]) => [this.findNewName(new CosString(name)) ?? name, value] as const,
    );
    names?.set('Dests', buildNameTree(new Map(entries)));
    const dictEntries = Array.from(
      catalog.getDict('Dests')?.entries ?? [],
      ([name, value]) => [this.findNewName(`/${name}`) ?? name, value] as const,
    );
    catalog.set(
      'Dests',
      dictEntries.length > 0 ? new CosDict(new Map(dictEntries)).toReference() : null,
    );
  }

  private redactDict(dict: CosDict): void {
    const isOrphanPage = dict.get('Type') === '/Page' && !this.source.keptPages.has(dict);
    const isAction = dict.entries.has('S') && !dict.entries.has('P');
    const hasTerm = (key: string): boolean => this.containsEncodedTerm(readText(dict.get(key)));
    if (isOrphanPage || (isAction && ACTION_KEYS.some(hasTerm))) {
      dict.isRemoved = true;
      return;
    }
    // In a resource dictionary, a key is a name that content refers to.
    dict.deleteKeys(
      ...this.removedKeys.filter((key) => dict.getDict(key)?.get('Subtype') !== '/Form'),
    );
    if (dict !== this.source.catalog) dict.deleteKeys('Metadata');
    for (const [key, value] of dict.entries) {
      if (TECHNICAL_KEY.test(key)) continue;
      const result = this.redactEntry(dict, key, value);
      if (result === value) continue;
      dict.set(key, result);
      if (SHOWN_KEY.test(key)) this.changedDicts.add(dict);
    }
    // Rich text repeats the plain text, and its tags can split a term.
    if (this.changedDicts.has(dict)) dict.deleteKeys(...RICH_TEXT_KEYS);
  }

  private redactEntry(dict: CosDict, key: string, value: CosValue): CosValue {
    const object = resolveValue(value);
    const isDestination = key === 'Dest' || (key === 'D' && dict.get('S') === '/GoTo');
    if (isDestination && (typeof object === 'string' || object instanceof CosString)) {
      const name = this.findNewName(object);
      if (name === null) return value;
      return object instanceof CosString ? new CosString(name) : `/${name}`;
    }
    const isText = object instanceof CosString || object instanceof CosStream;
    if (isText && (RICH_TEXT_KEYS.includes(key) || DATE_KEY.test(key))) {
      return this.texts.containsTerm(decodeXml(readText(object).replace(/<[^>]*>/g, '')))
        ? null
        : value;
    }
    if (object instanceof CosStream && (key === 'V' || key === 'DV')) {
      return this.texts.containsTerm(readText(object)) ? null : value;
    }
    return this.redactValue(key, value);
  }

  private redactValue(key: string, value: CosValue): CosValue {
    const object = resolveValue(value);
    if (object instanceof CosDict) this.dicts.add(object);
    if (object instanceof CosString) {
      const text = decodeText(object.value);
      const result = key === 'Title' ? this.texts.redactQuote(text) : this.texts.redactText(text);
      return result === text ? value : new CosString(encodeText(result));
    }
    if (!Array.isArray(object) || this.arrays.has(object)) return value;
    this.arrays.add(object);
    // The array may be shared, so it changes in place. A new value tells the caller of the change.
    const items = object.map((item) => this.redactValue(key, item));
    if (items.every((item, index) => item === object[index])) return value;
    items.forEach((item, index) => (object[index] = item));
    return items;
  }
}

export function redactObjects(
  source: PlanSource,
  texts: TextRedactor,
  shouldKeepAttachments: boolean,
): void {
  const removedKeys = [...HIDDEN_DATA_KEYS, ...(shouldKeepAttachments ? [] : ATTACHMENT_KEYS)];
  new ObjectRedactor(source, texts, removedKeys).redactFile();
  editMetadata(source.catalog, (bytes) => {
    // A packet in UTF-16 becomes empty.
    const xml =
      bytes.includes('\0<') || bytes.includes('<\0') ? '' : strFromU8(strToU8(bytes, true));
    return strFromU8(strToU8(redactXml(xml, texts)), true);
  });
}
