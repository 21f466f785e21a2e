import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import {
  captureDownload,
  expect,
  expectAccessible,
  getButton,
  pressButtons,
  test,
} from '../support/app';
import { clickOnPage, dragOnPage, expectStrokeCount, waitForPage } from '../support/canvas';
import { pressAction } from '../support/editor';
import { createNotebook, submitDialogText } from '../support/library';
import { openFixturePdf } from '../support/reader';
import { parseSeconds, readTimer, waitForTimer } from '../support/recording';
import { reloadAfterSaving } from '../support/saving';
import { switchToDocument } from '../support/workspace';

const MARKUP_TEXT = '</script><img src=x onerror=alert(1)> & "Krebs"';

async function readPosition(page: Page) {
  return parseSeconds(await page.getByTestId('playback-position').textContent());
}

async function waitForTimerTicks(page: Page, tickCount: number) {
  await waitForTimer(page, (await readTimer(page)) + tickCount);
}

test('one recording spans a PDF and a notebook, and is reviewed and shared from either', async ({
  page,
  context,
}, testInfo) => {
  await openFixturePdf(page, { pages: 4 });
  await pressAction(page, 'Record');
  await waitForTimer(page, 1);
  await page.mouse.move(180, 300);
  await page.mouse.wheel(0, 10_000);
  await waitForPage(page, 3);
  await waitForTimerTicks(page, 2);
  await pressButtons(page, 'Flag this moment', 'Back');
  await createNotebook(page);
  await waitForPage(page);
  const strokeSeconds = await readTimer(page);
  await dragOnPage(page, '0.2,0.5 0.8,0.5');
  await pressButtons(page, 'Insert', 'Text box');
  await clickOnPage(page, [0.2, 0.2]);
  await page.getByTestId('text-box-input').fill(MARKUP_TEXT);
  await pressButtons(page, 'Done');
  await waitForTimerTicks(page, 1);
  await getButton(page, 'Stop recording').click();

  await test.step('review follows the pages, and then the documents', async () => {
    await switchToDocument(page, 'Report.pdf');
    await pressAction(page, 'Review');
    await getButton(page, 'Rewind 10 seconds').click();
    await expect(page.getByTestId('page-0')).toBeInViewport();
    await getButton(page, 'Play').click();
    await expect(page.getByTestId('page-3')).toBeInViewport();
    await expect(page.getByRole('heading', { name: 'Notebook', exact: true })).toBeVisible();
    await expect(page.getByTestId('flag-marker')).toHaveCount(1);
    await expect(getButton(page, 'Play')).toBeVisible();
  });

  await test.step('a flag plays from the notes list, and writing keeps the player', async () => {
    await pressButtons(page, 'Pen', 'Speed 1×', '0.75×');
    await pressAction(page, 'Notes');
    await page.getByTestId('flag-item').click();
    await getButton(page, 'Pause').click();
    await dragOnPage(page, '0.2,0.4 0.8,0.4');
    await expectStrokeCount(page, 2);
    await expectAccessible(page);
  });

  await test.step('the name, position and speed survive a restart', async () => {
    const seconds = await readPosition(page);
    expect(seconds).toBeGreaterThan(2);
    await pressButtons(page, 'Recordings', 'Rename Recording 1');
    await submitDialogText(page, 'Week <1>');
    await expect(getButton(page, 'Rename Week <1>')).toBeVisible();
    await reloadAfterSaving(page);
    await pressAction(page, 'Review');
    await expect(getButton(page, 'Speed 0.75×')).toBeVisible();
    expect(await readPosition(page)).toBe(seconds);
  });

  await test.step('the shared file plays offline, and has only the ticked documents', async () => {
    const shareLecture = () =>
      captureDownload(page, () => getButton(page, 'Share lecture').click());
    await pressAction(page, 'Share');
    const alone = await shareLecture();
    expect(alone.name).toBe('Notebook.html');
    expect(Buffer.from(alone.bytes).toString()).not.toMatch(/<image|<h2|page-1"/);
    await pressAction(page, 'Share');
    await page.getByRole('checkbox', { name: 'Report.pdf' }).click();
    const filePath = testInfo.outputPath('lecture.html');
    await writeFile(filePath, (await shareLecture()).bytes);

    const viewer = await context.newPage();
    const urls: string[] = [];
    viewer.on(
      'request',
      (request) => request.url().startsWith('data:') || urls.push(request.url()),
    );
    await viewer.goto(pathToFileURL(filePath).href);
    await expect(viewer.getByText(MARKUP_TEXT)).toBeVisible();
    await expect(viewer.getByText('Week <1>')).toBeVisible();
    const stroke = viewer.locator('[data-time]').first();
    await expect(stroke).toHaveCSS('opacity', '0.18');
    await getButton(viewer, 'Play').click();
    await expect(viewer.getByTestId('page-4')).toBeInViewport();
    await getButton(viewer, 'Pause').click();
    await stroke.click();
    await expect(stroke).toHaveCSS('opacity', '1');
    const audio = viewer.locator('audio');
    expect(
      await audio.evaluate((element: HTMLAudioElement) => element.currentTime),
    ).toBeGreaterThan(strokeSeconds);
    expect(urls).toEqual([viewer.url()]);
  });
});
