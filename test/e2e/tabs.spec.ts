import { createPdf } from '../fixtures/pdf';
import {
  expect,
  expectAccessible,
  getButton,
  pressButtons,
  setDeviceSize,
  TABLET,
  test,
} from '../support/app';
import { connectPointers, dragOnPage, expectStrokeCount, waitForPage } from '../support/canvas';
import { importPdf, openLibraryItem, submitDialogText } from '../support/library';
import { openFixturePdf } from '../support/reader';
import { readTimer, waitForTimer } from '../support/recording';
import { waitUntilSaved } from '../support/saving';
import { getTab, openSwitcher, pickDocument, switchToDocument } from '../support/workspace';

test.describe('tablet', () => {
  test.use({ viewport: TABLET });

  test('each tab keeps its position, zoom and undo on one canvas, and persists across a restart', async ({
    page,
  }) => {
    await openFixturePdf(page, { pages: 12 });
    const canvas = (await page.getByTestId('pane-0').locator('canvas').first().elementHandle())!;
    await page.mouse.move(400, 600);
    await page.mouse.wheel(0, 4300);
    await waitForPage(page, 4);
    await page.keyboard.down('Control');
    await page.mouse.wheel(0, -100);
    await page.keyboard.up('Control');
    await expect.poll(async () => (await waitForPage(page, 4)).width).toBeGreaterThan(TABLET.width);
    const pdfBox = await waitForPage(page, 4);

    await pressButtons(page, 'Open another document', 'New notebook');
    await dragOnPage(page, '0.2,0.2 0.8,0.4');
    await expectStrokeCount(page, 1);
    await getTab(page, 'Report.pdf').click();
    expect(await waitForPage(page, 4)).toEqual(pdfBox);
    await expect(getButton(page, 'Undo')).toBeDisabled();
    expect(await canvas.evaluate(({ isConnected }) => isConnected)).toBe(true);
    await expectAccessible(page);

    await getButton(page, 'Back').click();
    await expect(page.getByTestId(/^(page-\d|document-tab)/)).toHaveCount(0);
    await openLibraryItem(page, 'Notebook');
    await expectStrokeCount(page, 1);
    expect(await canvas.evaluate(({ isConnected }) => isConnected)).toBe(true);
    await getButton(page, 'Undo').click();
    await expectStrokeCount(page, 0);

    await waitUntilSaved(page);
    await page.goto('/');
    await openLibraryItem(page, 'Notebook');
    await expect(page.getByTestId('document-tab')).toHaveText(['Report.pdf', 'Notebook']);
    await getButton(page, 'Close Notebook').click();
    expect((await waitForPage(page, 4)).y).toBeCloseTo(pdfBox.y, 0);
    await getButton(page, 'Close Report.pdf').click();
    await expect(getButton(page, 'Import')).toBeVisible();
  });
});

test.describe('phone', () => {
  test.use({ hasTouch: true });

  test('a protected PDF stays unlocked in a hidden tab, and locks when the tab closes', async ({
    page,
  }) => {
    await page.goto('/');
    await importPdf(page, 'Locked.pdf', await createPdf({ pages: 2, password: 'secret' }));
    await getButton(page, 'New notebook').click();
    await openSwitcher(page);
    await pickDocument(page, 'Locked.pdf');
    await submitDialogText(page, 'secret');
    await expect(page.getByTestId('page-0')).toHaveAccessibleName(/^Page 1 of 2/);
    await switchToDocument(page, 'Notebook');
    await switchToDocument(page, 'Locked.pdf');
    await expect(page.getByTestId('page-0')).toHaveAccessibleName(/^Page 1 of 2/);

    await openSwitcher(page);
    await getButton(page, 'Close Locked.pdf').click();
    await expectAccessible(page);
    await pickDocument(page, 'Locked.pdf');
    await page.getByRole('dialog').filter({ hasText: 'Password' }).getByText('Cancel').click();
    await expect(getButton(page, 'Unlock')).toBeVisible();
  });

  test('a tap hides and shows the bars without moving the page, and a double tap does not', async ({
    page,
  }) => {
    await openFixturePdf(page, { pages: 3 });
    const { touch } = await connectPointers(page);
    const pageBox = await waitForPage(page);
    const toolbarBox = (await getButton(page, 'Pen').boundingBox())!;
    const tapAt = (point: { x: number; y: number }) => touch.down(point).then(() => touch.up());
    await tapAt({ x: 180, y: 400 });
    await expect(getButton(page, 'Back')).toBeHidden();
    await expect(getButton(page, 'Pen')).toBeHidden();
    expect(await waitForPage(page)).toEqual(pageBox);
    await tapAt({ x: 180, y: toolbarBox.y + 20 });
    await expect(getButton(page, 'Back')).toBeVisible();
    expect(await waitForPage(page)).toEqual(pageBox);

    const point = { x: 180, y: 250 };
    await Promise.all([touch.down(point), touch.up(), touch.down(point), touch.up()]);
    await expect.poll(async () => (await waitForPage(page)).width).toBeGreaterThan(pageBox.width);
    await expect(getButton(page, 'Back')).toBeVisible();

    await test.step('the bars stay while they hold the timer and Stop', async () => {
      await setDeviceSize(page, { width: 844, height: 390 });
      await getButton(page, 'Record').click();
      await waitForTimer(page, 0);
      await tapAt({ x: 420, y: 250 });
      await waitForTimer(page, (await readTimer(page)) + 2);
      await expect(getButton(page, 'Stop recording')).toBeVisible();
    });
  });
});
