import type { Page } from '@playwright/test';
import { expect } from './app';

export function getTab(page: Page, name: string) {
  return page.getByTestId('document-tab').filter({ has: page.getByText(name, { exact: true }) });
}

/** Selects a document in the open sheet that lists tabs and the library. */
export async function pickDocument(page: Page, name: string) {
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
}

export function openSwitcher(page: Page) {
  return page.getByRole('button', { name: /^\d+ tabs?$/ }).click();
}

/** Opens a document through a phone's switcher. */
export async function switchToDocument(page: Page, name: string) {
  await openSwitcher(page);
  await pickDocument(page, name);
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}
