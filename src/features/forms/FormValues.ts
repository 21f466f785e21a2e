import { action, makeObservable, observable } from 'mobx';
import type { DocumentModel } from '../../documents/DocumentModel';
import type { ChangeSet } from '../../domain/changes/changeSet';
import { findEnteredValue, getLocationKey } from '../../domain/forms/findEnteredValue';
import { maskPassword, type FormField } from '../../domain/forms/formField';
import { createId } from '../../domain/id';
import type { FormValue } from '../../domain/items/pageItems';
import type { ItemRepository } from '../../storage/api/items';

type ValueLocation = Pick<FormValue, 'pageId' | 'rect'>;

/**
 * The entered values of a document's fields, observable per widget. Each widget of a field has its
 * own item, so the value persists while any of their pages exists.
 */
export class FormValues {
  private readonly itemsByLocation = observable.map<string, FormValue>([], { deep: false });

  constructor(private readonly model: DocumentModel) {
    makeObservable<this, 'trackChange'>(this, { trackChange: action });
  }

  /** Must resolve before any other method is called. Tracks `model` until `signal` aborts. */
  loadValues(
    items: Pick<ItemRepository, 'listDocumentItems'>,
    signal?: AbortSignal,
  ): Promise<void> {
    return this.model.observeItems(
      () => items.listDocumentItems(this.model.documentId, ['formValue']),
      (change) => this.trackChange(change),
      signal,
    );
  }

  getEnteredValue(field: FormField): string | null {
    // After a page is removed, a field has its old page indexes until the form is read again.
    const getPageId = (pageIndex: number): string => this.model.pages.at(pageIndex)?.id ?? '';
    return findEnteredValue(field, this.itemsByLocation, getPageId);
  }

  getValue(field: FormField): string {
    return this.getEnteredValue(field) ?? field.fileValue;
  }

  /** Consecutive calls with one `mergeKey` are one undo step. The file's own value has no item. */
  setValue(field: FormField, enteredValue: string, mergeKey?: string): void {
    // Only a password's length is ever shown or exported, and the library is not encrypted.
    const value = field.isPassword ? maskPassword(enteredValue) : enteredValue;
    if (value === this.getValue(field)) return;
    const locations = value === field.fileValue ? [] : [...this.getLocations(field)];
    const added = locations.map(([key, location]): FormValue => {
      const { id = createId(), createdAt = Date.now() } = this.itemsByLocation.get(key) ?? {};
      return { kind: 'formValue', id, zIndex: 0, createdAt, ...location, value };
    });
    this.model.applyChange({ added, removed: this.listItems(field) }, mergeKey);
  }

  private getLocations({ widgets }: FormField): Map<string, ValueLocation> {
    const { pages } = this.model;
    const locations = widgets.map(({ pageIndex, rect, sourceRect = rect }) => ({
      pageId: pages[pageIndex].id,
      rect: sourceRect,
    }));
    return new Map(
      locations.map((location) => [getLocationKey(location.pageId, location.rect), location]),
    );
  }

  private listItems(field: FormField): FormValue[] {
    return [...this.getLocations(field).keys()].flatMap(
      (key) => this.itemsByLocation.get(key) ?? [],
    );
  }

  private trackChange({ added, removed }: ChangeSet): void {
    for (const item of removed) {
      if (item.kind === 'formValue')
        this.itemsByLocation.delete(getLocationKey(item.pageId, item.rect));
    }
    for (const item of added) {
      if (item.kind === 'formValue')
        this.itemsByLocation.set(getLocationKey(item.pageId, item.rect), item);
    }
  }
}
