import { expect, getButton, TALL_PHONE, test } from '../support/app';
import { findChangedBounds } from '../support/bitmap';
import { capturePage, connectPointers, expectStrokeCount, waitForPage } from '../support/canvas';
import { openNewNotebook } from '../support/library';
import { locateFixtureText, openFixturePdf } from '../support/reader';

test.use({ viewport: TALL_PHONE, hasTouch: true });

test('one finger writes, two pinch to 5x without a dot, and a two-finger tap undoes', async ({
  page,
}) => {
  await openNewNotebook(page);
  const { touch } = await connectPointers(page);
  const box = await waitForPage(page);
  await touch.down({ x: 60, y: 200 });
  await touch.move({ x: 260, y: 240 });
  await touch.up();
  await expectStrokeCount(page, 1);

  await touch.down({ x: 160, y: 300 }, { x: 200, y: 300 });
  await touch.move({ x: 20, y: 300 }, { x: 340, y: 300 });
  await touch.up();
  await expect.poll(async () => (await waitForPage(page)).width).toBeCloseTo(5 * box.width, 0);
  await expectStrokeCount(page, 1);

  await Promise.all([touch.down({ x: 120, y: 300 }, { x: 200, y: 300 }), touch.up()]);
  await expectStrokeCount(page, 0);
});

test('a palm before, during and after a stylus stroke changes neither it nor the view', async ({
  page,
}) => {
  await openNewNotebook(page);
  const { pen, touch } = await connectPointers(page);
  const box = await waitForPage(page);
  const emptyBitmap = await capturePage(page);
  await touch.down({ x: 250, y: 450 });
  await touch.move({ x: 255, y: 420 });
  await pen.down({ x: 60, y: 200 });
  await pen.move({ x: 120, y: 200 });
  await touch.down({ x: 255, y: 420 }, { x: 300, y: 480 });
  await touch.move({ x: 200, y: 320 }, { x: 330, y: 400 });
  await pen.move({ x: 260, y: 200 });
  await pen.up({ x: 260, y: 200 });
  await touch.move({ x: 180, y: 220 }, { x: 340, y: 330 });
  await touch.up();

  await expectStrokeCount(page, 1);
  expect(await waitForPage(page)).toEqual(box);
  const inkBounds = findChangedBounds(emptyBitmap, await capturePage(page), {
    ...box,
    x: 0,
    y: 0,
  })!;
  expect(Math.abs(inkBounds.width - 201)).toBeLessThanOrEqual(2);
  expect(inkBounds.height).toBeLessThanOrEqual(3);
});

test('a stylus writes on a PDF in reading mode, erases with its button and taps a link', async ({
  page,
}) => {
  const link = { target: 'https://example.com/', rect: { x: 72, y: 86, width: 100, height: 18 } };
  await openFixturePdf(page, { pages: [{ lines: ['Link'], links: [link] }] });
  const { pen } = await connectPointers(page);
  for (const y of [300, 360]) await pen.drawStroke([60, 160, 260].map((x) => ({ x, y })));
  await expectStrokeCount(page, 2);
  await pen.drawStroke([280, 300, 320].map((y) => ({ x: 160, y, isButtonPressed: true })));
  await expectStrokeCount(page, 1);
  await pen.drawStroke([await locateFixtureText(page, 0, 8)]);
  await expect(page.getByText(link.target)).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expectStrokeCount(page, 1);
  await expect(getButton(page, 'Pen')).toHaveAttribute('aria-pressed', 'false');
});
