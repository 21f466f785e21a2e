import { chromium, type Page } from '@playwright/test';
import { build } from 'esbuild';
import { AUDIO_CONTRACT } from '../contracts/audioContract';
import {
  captureDownload,
  expect,
  expectAccessible,
  getButton,
  openBlankPage,
  PHONE,
  simulateAppSwitch,
  TALL_PHONE,
  test,
} from '../support/app';
import { getPixel } from '../support/bitmap';
import {
  capturePage,
  dragOnPage,
  expectStrokeCount,
  mapFractions,
  waitForPage,
} from '../support/canvas';
import { parseSeconds, waitForTimer } from '../support/recording';
import { TEST_LAUNCH_OPTIONS } from '../support/chromium';
import { pressAction } from '../support/editor';
import { openNewNotebook } from '../support/library';
import { openFixturePdf } from '../support/reader';

test.use({ viewport: TALL_PHONE });

const MAX_SEEK_ERROR_MS = 150;

/** Logs, independently of the app, each press's time in the recording and each playback's start. */
function logMediaTimes(page: Page) {
  return page.evaluateHandle(() => {
    const log = { pressOffsetMs: 0, playbacks: [] as { offsetMs: number; url: string }[] };
    const [{ start }, { play }] = [MediaRecorder.prototype, HTMLMediaElement.prototype];
    let recordingStartMs = 0;
    MediaRecorder.prototype.start = function (timeslice) {
      start.call(this, timeslice);
      recordingStartMs = performance.now();
    };
    HTMLMediaElement.prototype.play = function () {
      log.playbacks.push({ offsetMs: 1000 * this.currentTime, url: this.src });
      return play.call(this);
    };
    addEventListener(
      'pointerdown',
      () => (log.pressOffsetMs = performance.now() - recordingStartMs),
      true,
    );
    return log;
  });
}

type MediaLog = Awaited<ReturnType<typeof logMediaTimes>>;

/** Draws a horizontal line, and returns its time in the recording. */
async function drawLine(page: Page, log: MediaLog, y: number) {
  await dragOnPage(page, `0.2,${y} 0.8,${y}`);
  return log.evaluate(({ pressOffsetMs }) => pressOffsetMs);
}

/** Taps just below a line, and returns the URL of the file that starts to play. */
async function expectTapToSeek(page: Page, log: MediaLog, y: number, expectedOffsetMs: number) {
  await expect(page.getByRole('group', { name: 'Audio player' })).toBeVisible();
  const [point] = await mapFractions(page, `0.5,${y + 0.02}`);
  await log.evaluate(({ playbacks }) => playbacks.splice(0));
  await page.mouse.click(point.x, point.y);
  const playback = await (
    await page.waitForFunction(({ playbacks }) => playbacks[0], log)
  ).jsonValue();
  expect(Math.abs(playback.offsetMs - expectedOffsetMs)).toBeLessThan(MAX_SEEK_ERROR_MS);
  return playback.url;
}

async function isLineDimmed(page: Page, y: number) {
  const bitmap = await capturePage(page);
  const { height } = await waitForPage(page);
  return [-2, -1, 0, 1, 2].every(
    (offset) => getPixel(bitmap, { x: bitmap.width / 2, y: y * height + offset })[0] > 160,
  );
}

test('a tap on a stroke drawn at 5 s plays from there', async ({ page }) => {
  await openNewNotebook(page);
  const log = await logMediaTimes(page);
  const pageBox = await waitForPage(page);
  await getButton(page, 'Record').click();
  // Checked on every frame, because the fake microphone's signal is intermittent.
  await page.waitForFunction(
    () => Number(document.querySelector('[role=meter]')?.ariaValueNow) > 0,
  );
  await waitForTimer(page, 5);
  const strokeOffsetMs = await drawLine(page, log, 0.3);
  expect(await waitForPage(page)).toEqual(pageBox);
  await expectAccessible(page);
  await waitForTimer(page, Math.floor(strokeOffsetMs / 1000) + 5);
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Review').click();
  await expect(page.getByTestId('playback-position')).toHaveText('0:00');
  await expect.poll(() => isLineDimmed(page, 0.3)).toBe(true);
  await expectTapToSeek(page, log, 0.3, strokeOffsetMs);
  await expect.poll(() => isLineDimmed(page, 0.3)).toBe(false);
  await expectStrokeCount(page, 1);
  await expectAccessible(page);

  await getButton(page, 'Recordings').click();
  const download = await captureDownload(page, () => getButton(page, 'Share Recording 1').click());
  expect(download.name).toBe('Notebook - Recording 1.m4a');
  const durationSeconds = await page
    .locator('audio')
    .evaluate((audio: HTMLAudioElement) => audio.duration);
  expect((download.bytes.length / durationSeconds) * 3600).toBeLessThan(30e6);
  await getButton(page, 'Delete Recording 1').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByRole('group', { name: 'Audio player' })).toBeHidden();
  await expectStrokeCount(page, 1);
});

test('without microphone permission there is no clip, and the pen still draws', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openNewNotebook(page);
  await getButton(page, 'Record').click();
  await expect(page.getByText('allow microphone access')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await dragOnPage(page, '0.2,0.3 0.8,0.3');
  await expectStrokeCount(page, 1);
  await expect(getButton(page, 'Review')).toBeHidden();
  await getButton(page, 'More').click();
  await expect(getButton(page, 'Export to PDF')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Review|Recordings)$/ })).toHaveCount(0);
});

test('on a PDF, each stroke seeks into its own clip and the view follows playback', async ({
  page,
}) => {
  await openFixturePdf(page, { pages: 6 });
  const log = await logMediaTimes(page);
  const lines: { y: number; offsetMs: number }[] = [];
  const recordLine = async (y: number) => {
    await getButton(page, 'Pen').click();
    await waitForTimer(page, 1);
    lines.push({ y, offsetMs: await drawLine(page, log, y) });
    await waitForTimer(page, Math.ceil(lines.at(-1)!.offsetMs / 1000 + 0.5));
  };
  await pressAction(page, 'Record');
  await recordLine(0.3);
  await simulateAppSwitch(page);
  await expect(page.getByText('Recording stopped when you left the app')).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
  await getButton(page, 'Continue').click();
  await recordLine(0.45);
  await getButton(page, 'Stop recording').click();
  await expect(page.getByRole('timer')).toBeHidden();
  await pressAction(page, 'Record');
  await recordLine(0.6);
  await page.mouse.wheel(0, 10_000);
  await dragOnPage(page, '0.2,0.5 0.8,0.5', 5);
  await expectStrokeCount(page, 1, 5);
  await getButton(page, 'Stop recording').click();
  await expect(page.getByRole('timer')).toBeHidden();

  const urls = new Set();
  for (const [index, { y, offsetMs }] of lines.entries()) {
    await getButton(page, 'Pen').click();
    await page.mouse.move(PHONE.width / 2, PHONE.height / 2);
    await page.mouse.wheel(0, -10_000);
    await pressAction(page, 'Review');
    await expect(page.getByRole('dialog')).toBeHidden();
    urls.add(await expectTapToSeek(page, log, y, offsetMs));
    expect(urls.size).toBe(index + 1);
  }
  await expectStrokeCount(page, 1, 5);
});

test('killing the browser loses no finished stroke and at most 5 s of audio', async ({
  baseURL,
  permissions,
}, testInfo) => {
  const launchBrowser = () =>
    chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...TEST_LAUNCH_OPTIONS,
      baseURL,
      viewport: PHONE,
      permissions,
    });
  let context = await launchBrowser();
  try {
    let [page] = context.pages();
    await openNewNotebook(page);
    const notebookUrl = page.url();
    await getButton(page, 'Record').click();
    await waitForTimer(page, 7);
    const session = await context.browser()!.newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const [{ x, y }] = await mapFractions(page, '0.2,0.8');
    for (const lineY of [0.2, 0.3, 0.4, 0.5, 0.6])
      await dragOnPage(page, `0.2,${lineY} 0.8,${lineY}`);
    // A stroke must be durable 250 ms after it ends. A sixth stroke is in progress at the kill.
    const [timerText] = await Promise.all([
      page.getByRole('timer').textContent(),
      page.mouse.move(x, y).then(() => page.mouse.down()),
      page.waitForTimeout(250),
    ]);
    const closePromise = context.waitForEvent('close');
    for (const { id } of processInfo.toReversed()) process.kill(id, 'SIGKILL');
    await closePromise;

    context = await launchBrowser();
    [page] = context.pages();
    await page.goto(notebookUrl);
    await expectStrokeCount(page, 5);
    await getButton(page, 'Review').click();
    await getButton(page, 'Play').click();
    await expect(page.getByTestId('playback-position')).not.toHaveText('0:00');
    const durationSeconds = await page
      .locator('audio')
      .evaluate((audio: HTMLAudioElement) => audio.duration);
    // The timer rounds down by less than a second.
    expect(parseSeconds(timerText) + 1 - durationSeconds).toBeLessThan(5);
  } finally {
    await context.close();
  }
});

test('the browser audio adapters meet the contract', async ({ page }) => {
  const { outputFiles } = await build({
    entryPoints: ['test/contracts/browserAudioDevice.ts'],
    bundle: true,
    write: false,
    globalName: 'audioDevice',
  });
  await openBlankPage(page);
  await page.addScriptTag({ content: outputFiles[0].text });
  expect(await page.evaluate('audioDevice.runAudioContract()')).toEqual(
    AUDIO_CONTRACT.map(({ expected }) => expected),
  );
});
