import { CosDict, CosString, createDict, toReferences, type CosValue } from '../objects/model';
import { listFields, renameFields } from './formFields';
import { reserveNames } from './renaming';
import type { PlanSource } from './planSource';

/** Makes the fields of `source` independent of its form's defaults, and adds its fonts to `fonts`. */
function moveFormDefaults(source: PlanSource, form: CosDict, fonts: CosDict): void {
  const ownFonts = form.getDict('DR')?.getDict('Font') ?? createDict();
  const newNames = reserveNames(ownFonts.entries.keys(), new Set(fonts.entries.keys()));
  for (const [name, font] of ownFonts.entries) fonts.set(newNames.get(name) ?? name, font);
  for (const field of listFields(source)) {
    if (!field.getDict('Parent')) {
      for (const key of ['DA', 'Q']) field.set(key, field.get(key) ?? form.get(key));
    }
    const appearance = field
      .getString('DA')
      ?.replace(/\/([^\s/]+)/g, (_, name: string) => `/${newNames.get(name) ?? name}`);
    if (appearance) field.set('DA', new CosString(appearance));
  }
  form.deleteKeys('Q');
}

/** Combines the interactive forms of `sources`. Returns null when there are none. */
export function buildForm(sources: readonly PlanSource[]): CosValue {
  const forms = sources.flatMap(({ catalog }) => catalog.getDict('AcroForm') ?? []);
  if (forms.length === 0) return null;
  const [output] = forms;
  if (sources.length > 1) {
    const usedNames = new Set<string>();
    const fonts = createDict();
    for (const source of sources) {
      renameFields(source, usedNames);
      moveFormDefaults(source, source.catalog.getDict('AcroForm') ?? createDict(), fonts);
    }
    // /DR is copied because it can be the resource dictionary of a page as well.
    const resources = new CosDict(new Map(output.getDict('DR')?.entries));
    resources.set('Font', fonts);
    output.set('DR', resources);
  }
  const collectFields = (key: string): CosDict[] => forms.flatMap((form) => form.getDicts(key));
  output.set('Fields', toReferences(collectFields('Fields')));
  output.set('CO', collectFields('CO').length > 0 ? toReferences(collectFields('CO')) : null);
  if (forms.some((form) => form.get('NeedAppearances') === 'true')) {
    output.set('NeedAppearances', 'true');
  }
  // XFA repeats every page and value, and overrides the PDF pages in viewers that support it.
  // A dynamic form has no other content, so it stays for as long as its file is complete.
  const [{ catalog, removedPages }] = sources;
  if (sources.length > 1 || removedPages.length > 0 || catalog.get('NeedsRendering') !== 'true') {
    output.deleteKeys('XFA');
    catalog.deleteKeys('NeedsRendering');
  }
  return output.toReference();
}
