import { useEffect, useState } from 'react';
import { isButtonField, type FormField } from '../../domain/forms/formField';
import { findPrintedLabels } from '../../domain/forms/printedLabels';
import { showError } from '../../ui';
import type { LayoutSource } from '../../editor/textSelection/TextSelectionStore';

async function loadPrintedLabels(
  textSource: LayoutSource,
  { widgets }: FormField,
): Promise<string[] | null> {
  const pageIndexes = [...new Set(widgets.map(({ pageIndex }) => pageIndex))];
  const layouts = await Promise.all(
    pageIndexes.map((pageIndex) => textSource.loadLayout(pageIndex)),
  );
  return findPrintedLabels(
    widgets.map(({ rect, pageIndex }) => ({
      rect,
      layout: layouts[pageIndexes.indexOf(pageIndex)],
    })),
  );
}

/** Returns the label of each option. A button's label is the text that is printed beside it. */
export function useOptionLabels(
  textSource: LayoutSource,
  field: FormField,
  fieldLabel: string,
): string[] {
  const [loadedLabels, setLoadedLabels] = useState<{ field: FormField; labels: string[] | null }>();
  useEffect(() => {
    if (!isButtonField(field)) return;
    loadPrintedLabels(textSource, field).then(
      (labels) => setLoadedLabels({ field, labels }),
      (error: unknown) => showError(error, 'Couldn’t read the names of the options'),
    );
  }, [textSource, field]);
  const printedLabels = loadedLabels?.field === field ? loadedLabels.labels : null;
  return field.options.map(({ value, label }, index) => {
    if (!isButtonField(field)) return label;
    const printedLabel =
      printedLabels?.[field.widgets.findIndex(({ onValue }) => onValue === value)];
    if (printedLabel) return printedLabel;
    if (field.type === 'checkBox' && field.options.length === 1) return fieldLabel;
    return label === value && /^\d+$/.test(label) ? `Option ${index + 1}` : label;
  });
}
