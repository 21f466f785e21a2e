import type { Page } from '@playwright/test';
import { createFormPdf, getWidgetFractions, OLD_NAME, type WidgetName } from '../fixtures/formPdf';
import { expect, getButton, TALL_PHONE, test } from '../support/app';
import { getPixel } from '../support/bitmap';
import { capturePage, mapFractions, waitForPage } from '../support/canvas';
import { expectExportToMatchScreen, pressAction } from '../support/editor';
import { readWidgets } from '../support/formReader';
import { importPdf, openLibraryItem } from '../support/library';

test.use({ viewport: TALL_PHONE });

async function tapWidget(page: Page, name: WidgetName) {
  const [{ x, y }] = await mapFractions(page, [getWidgetFractions(name)]);
  await page.mouse.click(x, y);
}

test('fills in every type of field, and exports what the screen shows', async ({ page }) => {
  const input = page.getByTestId('form-field-input');
  const typeInField = async (label: string, text: string) => {
    await expect(input).toHaveAccessibleName(label);
    await expect(input).toBeFocused();
    await page.keyboard.type(text);
  };
  await page.goto('/');
  await importPdf(page, 'Form.pdf', await createFormPdf({ hasSignature: true }));
  await openLibraryItem(page, 'Form.pdf');
  await waitForPage(page);

  await pressAction(page, 'Fill in form');
  await expect(input).toHaveValue(OLD_NAME);
  await input.fill('Mistake');
  await getButton(page, 'Change').click();
  await expect(input).toHaveValue('Mistake');
  await getButton(page, 'Undo').click();
  await expect(input).toHaveValue(OLD_NAME);
  await input.fill('Zoë');
  await input.press('Enter');
  await typeInField('address', 'Straße des 17. Juni 135, Hinterhaus\nŁódź');
  await getButton(page, 'Next field').click();
  await typeInField('code', '1234567');
  await expect(page.getByTestId('form-field-status')).toHaveText('Field 3 of 8 · 5/5');
  await input.press('Enter');
  await typeInField('pin', '9731');
  await expect(input).toHaveAttribute('type', 'password');
  await input.press('Enter');
  await page.getByRole('checkbox', { name: 'consent' }).click();
  await getButton(page, 'Done').click();

  await tapWidget(page, 'post');
  await tapWidget(page, 'email');
  await tapWidget(page, 'country');
  await page.getByRole('radio', { name: 'Österreich' }).click();
  await getButton(page, 'Next field').click();
  for (const name of ['Music', 'Art']) await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Done').click();
  await page.mouse.move(180, 300);
  await page.mouse.wheel(0, -1000);
  await expect.poll(async () => (await waitForPage(page)).y).toBeGreaterThan(50);
  // Values are drawn in the order of entry, and the last is the highlight of the first topic.
  await expect
    .poll(async () => {
      const screen = await capturePage(page);
      const y = getWidgetFractions('topics')[1] * screen.height;
      return getPixel(screen, { x: screen.width / 2, y })[0];
    })
    .toBeLessThan(180);

  const { values } = await readWidgets(await expectExportToMatchScreen(page));
  expect(values).toMatchObject({
    'person.name': 'Zoë',
    'person.address': 'Straße des 17. Juni 135, Hinterhaus\nŁódź',
    'person.code': '12345',
    consent: 'Yes',
    contact: 'By email',
    country: ['AT'],
    topics: ['Art', 'Music'],
  });
});
