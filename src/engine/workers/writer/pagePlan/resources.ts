/** A resource dictionary can list the images and forms of other pages, including removed ones. */
import { readContent } from '../content/readContent';
import { CosStream, listDictValues, type CosDict } from '../objects/model';
import { Parser } from '../objects/Parser';
import { listFields } from './formFields';
import { listAnnotations, type PlanSource } from './planSource';

const RESOURCE_CATEGORIES = [
  'XObject',
  'Pattern',
  'Shading',
  'ExtGState',
  'Properties',
  'Font',
  'ColorSpace',
];
/** These colour spaces apply without being named. */
const IMPLICIT_OPERANDS = ['/DefaultGray', '/DefaultRGB', '/DefaultCMYK'];
const SLASH = 0x2f;

/** A name in a content stream: "/Im1 Do" for an XObject, and "/F1" for any other use. */
type Operand = string;

function toOperand(category: string, name: string): Operand {
  return category === 'XObject' ? `/${name} Do` : `/${name}`;
}

/** `owner` is a page, form, tiling pattern or Type 3 font. */
function scanOperands(owner: CosDict): Set<Operand> {
  const streams = [
    owner,
    ...owner.getDicts('Contents'),
    ...listDictValues(owner.getDict('CharProcs')),
  ];
  const content = readContent(streams).data;
  const parser = new Parser(content, 0);
  const operands = new Set<Operand>(IMPLICIT_OPERANDS);
  for (let offset = -1; (offset = content.indexOf(SLASH, offset + 1)) >= 0;) {
    parser.offset = offset;
    const name = parser.readValue() as string;
    operands.add(parser.acceptKeyword('Do') ? `${name} Do` : name);
  }
  return operands;
}

function listOperands(resources: CosDict | null, categories: readonly string[]): Set<Operand> {
  return new Set(
    categories.flatMap((category) =>
      Array.from(resources?.getDict(category)?.entries.keys() ?? [], (name) =>
        toOperand(category, name),
      ),
    ),
  );
}

/** Returns the owner of the content that `resource` draws, if it draws any. */
function getContentOwner(category: string, resource: CosDict | null): CosDict | null {
  if (category === 'ExtGState') return resource?.getDict('SMask')?.getDict('G') ?? null;
  const subtype = resource?.get('Subtype');
  return category === 'Pattern' || subtype === '/Form' || subtype === '/Type3' ? resource : null;
}

class ResourceUsage {
  /** The names in use in each Font, XObject or other category dictionary. */
  private readonly usedNames = new Map<CosDict, Set<string>>();
  private readonly unresolvedOperands = new Map<CosDict, Operand[]>();

  /** Returns the operands that `owner` does not define, which viewers look up in its caller. */
  addContent(owner: CosDict): Operand[] {
    let unresolved = this.unresolvedOperands.get(owner);
    if (unresolved) return unresolved;
    // The placeholder ends the recursion of a form that draws itself.
    this.unresolvedOperands.set(owner, []);
    unresolved = this.addOperands(owner.getDict('Resources'), scanOperands(owner));
    this.unresolvedOperands.set(owner, unresolved);
    return unresolved;
  }

  addOperands(resources: CosDict | null, operands: Set<Operand>): Operand[] {
    const tables = RESOURCE_CATEGORIES.flatMap((category) => {
      const dict = resources?.getDict(category);
      if (!dict) return [];
      const usedNames = this.usedNames.get(dict) ?? new Set();
      this.usedNames.set(dict, usedNames);
      return { category, dict, usedNames };
    });
    const unresolved: Operand[] = [];
    for (const operand of operands) {
      const [name] = operand.slice(1).split(' ');
      const matches = tables.filter(
        ({ category, dict }) => dict.entries.has(name) && toOperand(category, name) === operand,
      );
      if (matches.length === 0) unresolved.push(operand);
      for (const { category, dict, usedNames } of matches) {
        usedNames.add(name);
        const resource = dict.getDict(name);
        // Some producers let an image or a shading name a colour space resource.
        for (const value of (resource?.getDict('Shading') ?? resource)?.getList('ColorSpace') ??
          []) {
          if (typeof value === 'string') operands.add(value);
        }
        const owner = getContentOwner(category, resource);
        for (const nestedOperand of owner ? this.addContent(owner) : [])
          operands.add(nestedOperand);
      }
    }
    return unresolved;
  }

  deleteUnusedEntries(): void {
    for (const [dict, usedNames] of this.usedNames) {
      for (const name of dict.entries.keys()) if (!usedNames.has(name)) dict.deleteKeys(name);
    }
  }
}

/** Deletes the resources that no kept page, annotation or form field uses. */
export function pruneResources(source: PlanSource): void {
  const { catalog, keptPages } = source;
  const appearances = listAnnotations(keptPages)
    .flatMap((annotation) => [annotation.getDict('AP'), annotation.getDict('MK')])
    .flatMap(listDictValues)
    .flatMap((value) => (value instanceof CosStream ? value : listDictValues(value)));
  const usage = new ResourceUsage();
  for (const owner of [...keptPages, ...appearances]) usage.addContent(owner);
  // A viewer draws new field values with the fonts in /DR, of the form or of the field itself.
  const formNodes = [...catalog.getDicts('AcroForm'), ...listFields(source)];
  for (const resources of new Set(formNodes.flatMap((node) => node.getDicts('DR')))) {
    usage.addOperands(resources, listOperands(resources, ['Font']));
  }
  usage.deleteUnusedEntries();
}
