import { expect, getButton, test } from '../support/app';
import { dragOnPage, expectStrokeCount } from '../support/canvas';
import { pressAction, showOrganiser } from '../support/editor';
import { openFixturePdf } from '../support/reader';
import { reloadAfterSaving } from '../support/saving';

test('a saved page change keeps the recording, the tool and the undo history', async ({ page }) => {
  await openFixturePdf(page, { pages: 3 });
  await pressAction(page, 'Record');
  await getButton(page, 'Pen').click();
  await dragOnPage(page, '0.2,0.2 0.8,0.2');
  await expectStrokeCount(page, 1);
  await showOrganiser(page);
  await page.getByTestId('page-thumbnail-1').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('page-0')).toHaveAccessibleName(/^Page 1 of 2, 1 stroke/);

  await dragOnPage(page, '0.2,0.4 0.8,0.4');
  await expect(page.getByTestId('page-0')).toHaveAccessibleName(/^Page 1 of 2, 2 strokes/);
  await getButton(page, 'Stop recording').click();
  for (const [name, strokeCount] of [
    ['Undo', 1],
    ['Undo', 0],
    ['Redo', 1],
    ['Redo', 2],
  ] as const) {
    await getButton(page, name).click();
    await expectStrokeCount(page, strokeCount);
  }
  await reloadAfterSaving(page);
  await expectStrokeCount(page, 2);
});
