import type { Page } from '@playwright/test';
import { expect, getButton, PHONE_LANDSCAPE, setDeviceSize, test } from '../support/app';
import { waitForPage } from '../support/canvas';
import { pressAction, showOrganiser } from '../support/editor';
import { submitDialogText } from '../support/library';
import { openFixturePdf } from '../support/reader';
import { getSafeAreaInsets } from '../support/viewports';

async function expectInsideSafeArea(page: Page, ...buttonNames: string[]) {
  const size = page.viewportSize()!;
  const { top, bottom, left, right } = getSafeAreaInsets(size);
  for (const name of buttonNames) {
    const getMinMargin = async () => {
      const { x, y, width, height } = (await getButton(page, name).boundingBox())!;
      return Math.min(
        x - left,
        y - top,
        size.width - right - x - width,
        size.height - bottom - y - height,
      );
    };
    await expect.poll(getMinMargin, name).toBeGreaterThanOrEqual(0);
  }
}

test('keeps bars and sheets inside the safe area in both orientations', async ({ page }) => {
  await openFixturePdf(page, { pages: 1 });
  await expectInsideSafeArea(page, 'Back', 'More', 'Pen', 'Redo');
  await setDeviceSize(page, PHONE_LANDSCAPE);
  await expectInsideSafeArea(page, 'Back', 'More', 'Pen', 'Redo');
  await pressAction(page, 'Thumbnails');
  await expectInsideSafeArea(page, 'Cancel', 'Go to page 1');
});

test('opens Thumbnails at a distant page, and mounts few rows of a hidden outline', async ({
  page,
}) => {
  await setDeviceSize(page, { width: 1180, height: 820 });
  const outline = Array.from({ length: 900 }, (_, pageIndex) => ({ title: 'Section', pageIndex }));
  await openFixturePdf(page, { pages: 900, outline });
  await page.getByRole('button', { name: 'Report.pdf, 1 of 900' }).click();
  await submitDialogText(page, '700');
  await waitForPage(page, 699);
  await pressAction(page, 'Thumbnails');
  await expect(page.getByTestId('thumbnail-699')).toBeInViewport({ ratio: 1 });
  await pressAction(page, 'Outline');
  await expect(page.getByTestId('outline-item').filter({ hasText: '700' })).toBeInViewport();
  await showOrganiser(page);
  expect(await page.getByTestId('outline-item').count()).toBeLessThan(100);
});
