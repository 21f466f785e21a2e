import { expect, it } from 'vitest';
import { createFormPdf, OLD_NAME } from '../../../test/fixtures/formPdf';
import { readFormFields } from '../../../test/support/forms';
import { createTestStorage } from '../../../test/support/testStorage';
import { DocumentModel } from '../../documents/DocumentModel';
import { FormValues } from './FormValues';

const bytes = await createFormPdf();
const [nameField] = await readFormFields(bytes);

async function openForm() {
  const { storage, addPdf } = await createTestStorage();
  const { id } = await addPdf(bytes, { pageCount: 2 });
  const openValues = async () => {
    const model = new DocumentModel(id, await storage.pages.listPages(id), storage.items);
    const values = new FormValues(model);
    await values.loadValues(storage.items);
    return { model, values };
  };
  const { model, values } = await openValues();
  const listStoredValues = async () => {
    await model.saveQueue.flush();
    return (await storage.items.listDocumentItems(id, ['formValue'])).map(({ value }) => value);
  };
  return { model, values, openValues, listStoredValues };
}

it('stores each keystroke for every widget, and undoes them as one step', async () => {
  const { model, values, listStoredValues } = await openForm();
  for (const text of ['', 'A', 'Ada']) {
    values.setValue(nameField, text, 'typing');
    expect(await listStoredValues()).toEqual([text, text]);
  }
  model.undo();
  expect(values.getValue(nameField)).toBe(OLD_NAME);
  expect(await listStoredValues()).toEqual([]);
  model.redo();
  expect(values.getValue(nameField)).toBe('Ada');
});

it('loads a value whose save is still queued, from any one of its widgets', async () => {
  const { values, openValues } = await openForm();
  for (const text of ['A', 'Ad', 'Ada']) values.setValue(nameField, text);
  const widgets = nameField.widgets.slice(1);
  expect((await openValues()).values.getValue({ ...nameField, widgets })).toBe('Ada');
});

it('removes the items when the value returns to that of the file', async () => {
  const { values, listStoredValues } = await openForm();
  for (const text of ['Ada', OLD_NAME]) values.setValue(nameField, text);
  expect(await listStoredValues()).toEqual([]);
});

it('stores only the length of a password', async () => {
  const { values, listStoredValues } = await openForm();
  values.setValue({ ...nameField, isPassword: true }, '1234');
  expect(await listStoredValues()).toEqual(['••••', '••••']);
});
