import type { Page } from '@playwright/test';
import { createFormPdf, getWidgetFractions, OLD_NAME, type WidgetName } from '../fixtures/formPdf';
import {
  createScriptedFormPdf,
  EXPENSE_FIELDS,
  getFieldFractions,
} from '../fixtures/scriptedFormPdf';
import { expect, getButton, TALL_PHONE, test } from '../support/app';
import { findChangedBounds, getPixel } from '../support/bitmap';
import { capturePage, clickOnPage, waitForPage } from '../support/canvas';
import { expectExportToMatchScreen, pressAction } from '../support/editor';
import { readWidgets } from '../support/formReader';
import { openPdf } from '../support/reader';

test.use({ viewport: TALL_PHONE });

const clickWidget = (page: Page, name: WidgetName) => clickOnPage(page, getWidgetFractions(name));

test('fills in every type of field, and exports what the screen shows', async ({ page }) => {
  const input = page.getByTestId('form-field-input');
  const typeInField = async (label: string, text: string) => {
    await expect(input).toHaveAccessibleName(label);
    await expect(input).toBeFocused();
    await page.keyboard.type(text);
  };
  await openPdf(page, 'Form.pdf', await createFormPdf());

  await pressAction(page, 'Fill in form');
  await expect(input).toHaveValue(OLD_NAME);
  await input.fill('Mistake');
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

  await clickWidget(page, 'post');
  await clickWidget(page, 'email');
  await clickWidget(page, 'country');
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

test('validates and calculates a form, and signs into its signature field', async ({ page }) => {
  const input = page.getByTestId('form-field-input');
  await openPdf(page, 'Form.pdf', await createScriptedFormPdf(EXPENSE_FIELDS));
  // The action appears once the fields have loaded, which is after the page is drawn.
  await pressAction(page, 'Fill in form');
  await getButton(page, 'Done').click();
  const emptyForm = await capturePage(page);
  const findChangeInRow = async (fieldIndex: number) => {
    const y = getFieldFractions(fieldIndex)[1] * emptyForm.height - 10;
    return findChangedBounds(emptyForm, await capturePage(page), {
      x: 0,
      y,
      width: emptyForm.width,
      height: 20,
    });
  };

  await clickOnPage(page, getFieldFractions(0));
  await input.fill('9000');
  await expect(page.getByRole('alert')).toContainText('5000');
  await input.fill('1,120');
  await expect(page.getByRole('alert')).toBeHidden();
  await input.press('Enter');
  await expect(input).toHaveAccessibleName('Travel');
  await input.fill('Ꮳ');
  await expect(page.getByRole('alert')).toContainText('don’t have Ꮳ');
  await input.fill('80');
  await getButton(page, 'Done').click();
  await expect.poll(() => findChangeInRow(2)).not.toBeNull();

  await clickOnPage(page, getFieldFractions(3));
  const pad = page.getByTestId('signature-pad');
  await pad.dragTo(pad, {
    sourcePosition: { x: 40, y: 60 },
    targetPosition: { x: 240, y: 120 },
    steps: 4,
  });
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Delete')).toBeVisible();
  await clickOnPage(page, [0.5, 0.9]);
  await expect(getButton(page, 'Delete')).toBeHidden();
  await expect.poll(() => findChangeInRow(3)).not.toBeNull();

  const { drawnTexts } = await readWidgets(await expectExportToMatchScreen(page));
  expect(drawnTexts).toMatchObject({ Hotel: '$1,120.00', Total: '$1,200.00' });
});
