import { appendFileSync, writeFileSync } from 'node:fs';
import { expect, PHONE, pressButtons, TABLET } from '../support/app';
import { testWithOwnCloud as test } from '../support/cloudFixture';
import { RandomWalk } from '../support/walk/RandomWalk';
import { observeErrorMessages } from '../support/walk/screenState';

const ACTION_COUNT = Number(process.env.WALK_ACTION_COUNT ?? 70);
const SEED = process.env.WALK_SEED ?? '1';
const TIMEOUT_MS = 180_000 + 2000 * ACTION_COUNT;

const ALLOWED_WARNING_PATTERNS = [
  // From react-native-web.
  /^Cannot record touch (move|end) without a touch start/,
  // The fake cloud rejects a token that was revoked just before a restart.
  /status of 400.*\/token$/,
  // With `--disable-gpu-compositing`, Chromium reads each frame back, and logs the first four.
  /^\[\.WebGL-\w+\]GL Driver Message .*GPU stall due to ReadPixels/,
];

/** The validation errors for the walk's deliberately invalid inputs. */
const EXPECTED_MESSAGE_PATTERNS = [
  /^Enter (a name|a page|a number|a password|a title|pages)/,
  /^(Choose only one file|Type the text, or cancel|Use at most \d+ characters)/,
  /^(At least one page must stay|The passwords don’t match|The app’s fonts don’t have)/,
  /^Couldn’t (compare the versions|import the comments)\. The (file is empty|PDF is damaged)/,
  /^A name (can’t contain|can have up to)/,
  /^Incorrect password/,
  /^(A recovery key has|Sign in to .* again to keep syncing)/,
  /^(Couldn’t import “Invalid [^\n]*\n*)+$/,
  /^Couldn’t restore\. The file is damaged/,
  /^A folder can’t be moved or copied into itself/,
];

for (const [sizeName, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  test.describe(sizeName, () => {
    test.use({
      viewport,
      hasTouch: true,
      permissions: ['microphone', 'screen-wake-lock', 'clipboard-write', 'camera'],
    });

    test(`${ACTION_COUNT} random actions of seed ${SEED} raise no error`, async ({
      page,
      violations,
    }, testInfo) => {
      test.setTimeout(TIMEOUT_MS);
      const writeLog = (line: string) =>
        appendFileSync(testInfo.outputPath('actions.log'), `${line}\n`);
      const walk = await RandomWalk.create(page, `${SEED}:${sizeName}`, writeLog);
      const reportViolation = (description: string) => {
        writeLog(`ERROR ${description}`);
        violations.push(`after action ${walk.actionCount}: ${description}`);
      };
      page.on('pageerror', (error) => writeLog(`ERROR ${error.stack}`));
      page.on('console', (message) => {
        const isError = ['error', 'warning'].includes(message.type());
        const description = `${message.text()} ${message.location().url}`;
        if (isError && !ALLOWED_WARNING_PATTERNS.some((pattern) => pattern.test(description)))
          reportViolation(message.text());
      });
      await observeErrorMessages(page, (text) => {
        if (!EXPECTED_MESSAGE_PATTERNS.some((pattern) => pattern.test(text))) reportViolation(text);
      });

      await walk
        .runActions(ACTION_COUNT)
        .finally(() =>
          writeFileSync(testInfo.outputPath('coverage.txt'), walk.coverage.formatReport()),
        );

      await walk.restartApp();
      await pressButtons(page, 'Settings', 'Check library');
      await expect(page.getByText('No problems found.')).toBeVisible();
    });
  });
}
