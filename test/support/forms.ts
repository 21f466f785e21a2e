import type { FormField } from '../../src/domain/forms/formField';
import type { FormValue } from '../../src/domain/items/pageItems';
import { describeForm } from '../../src/engine/workers/writer/forms/readForm';
import { runWithSourceFiles } from '../../src/engine/workers/writer/objects/sourceFile';
import { createWriteContext } from './nodeEngine';

export function loadForm(bytes: Uint8Array, password: string | null = null) {
  const context = createWriteContext({ 'input.pdf': bytes });
  return runWithSourceFiles([{ path: 'input.pdf', password }], context, async ([file]) =>
    describeForm(file),
  );
}

export async function readFormFields(bytes: Uint8Array, password: string | null = null) {
  return (await loadForm(bytes, password)).fields;
}

/** Returns the pages of an export job. A field for which `getValue` is undefined has no item. */
export function createFilledPages(
  fields: readonly FormField[],
  getValue: (field: FormField) => string | undefined,
) {
  const pages: { pageIndex: number; items: FormValue[] }[] = [];
  for (const field of fields) {
    const value = getValue(field);
    if (value === undefined) continue;
    for (const { pageIndex, annotationIndex, rect } of field.widgets) {
      const identity = {
        id: `${annotationIndex}`,
        pageId: `${pageIndex}`,
        zIndex: 0,
        createdAt: 0,
      };
      pages[pageIndex] ??= { pageIndex, items: [] };
      pages[pageIndex].items.push({ kind: 'formValue', ...identity, rect, value });
    }
  }
  return pages.filter(Boolean);
}
