import { getLocationKey } from '../../forms/findEnteredValue';
import {
  acceptsEnteredValue,
  isButtonField,
  splitOptionValues,
  type Form,
  type FormField,
} from '../../forms/formField';
import { createId } from '../../id';
import type { FormValue } from '../../items/pageItems';
import type { Alignment } from '../alignment/alignVersions';
import { NO_INDEX } from '../alignment/IndexMap';
import type { VersionPair } from '../alignment/VersionPair';
import type { Relocation } from './AnchoringContext';

function acceptsValue(field: FormField, oldField: FormField, value: string): boolean {
  if (field.type !== oldField.type || !acceptsEnteredValue(field)) return false;
  if (field.acceptsText) return value.length <= (field.maxLength ?? Infinity);
  const values = splitOptionValues(value);
  return (
    (values.length <= 1 || field.isMultiSelect) &&
    values.every((entry) => field.options.some((option) => option.value === entry))
  );
}

function describeValue(field: FormField, value: string): string {
  const labels = splitOptionValues(value).map(
    (entry) =>
      (!isButtonField(field) && field.options.find((option) => option.value === entry)?.label) ||
      entry,
  );
  return `${field.label || field.name}: ${labels.join(', ')}`;
}

/**
 * Gives each entered value to the new field of the same name and type, if that can hold it.
 * `valuesByPageIndex` is by old page. Each result has the values of one field.
 */
export function relocateFormValues(
  { successorIndexes }: Alignment,
  forms: VersionPair<Form>,
  valuesByPageIndex: ReadonlyMap<number, readonly FormValue[]>,
): Relocation[] {
  const valuesByLocation = new Map(
    [...valuesByPageIndex].flatMap(([pageIndex, values]) =>
      values.map((value) => [getLocationKey(pageIndex, value.rect), { pageIndex, value }] as const),
    ),
  );
  const newFields = new Map(forms.new.fields.map((field) => [field.name, field]));
  return forms.old.fields.flatMap((oldField): Relocation[] => {
    const entries = oldField.widgets.flatMap(
      ({ pageIndex, rect }) => valuesByLocation.get(getLocationKey(pageIndex, rect)) ?? [],
    );
    if (entries.length === 0) return [];
    const oldItems = entries.map(({ value }) => value);
    const [item] = oldItems;
    const field = newFields.get(oldField.name);
    if (field?.widgets.length && acceptsValue(field, oldField, item.value)) {
      const placements = field.widgets.map(({ pageIndex, rect }, index) => ({
        pageIndex,
        items: [{ ...item, id: oldItems.at(index)?.id ?? createId(), rect }],
      }));
      return [{ oldItems, placements }];
    }
    const pageIndex = successorIndexes[entries[0].pageIndex];
    const position = pageIndex === NO_INDEX ? null : { pageIndex, rect: item.rect };
    const missingText = { quotedText: describeValue(oldField, item.value), position };
    return [{ oldItems, placements: [], missingText }];
  });
}
