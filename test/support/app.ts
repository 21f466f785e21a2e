import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { PHONE, setDeviceSize } from './viewports';

export { expect };
export { PHONE, PHONE_LANDSCAPE, setDeviceSize, TABLET, TALL_PHONE } from './viewports';

/** Returns an array that collects the uncaught errors and cross-origin requests of `context`. */
export function collectViolations(context: BrowserContext, allowedUrls: string[]) {
  const allowedOrigins = allowedUrls.map((url) => new URL(url).origin);
  const violations: string[] = [];
  context.on('weberror', (webError) => {
    const error = webError.error();
    violations.push(`uncaught error: ${error.stack || error.message}`);
  });
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol.startsWith('http') && !allowedOrigins.includes(url.origin)) {
      violations.push(`request to another origin: ${url.href}`);
    }
  });
  return violations;
}

interface AppFixtures {
  /** Origins besides the app's that a test may request. Cloud tests list the fake cloud's. */
  allowedOrigins: string[];
  /** Must be empty when the test ends. A test that triggers one asserts on it and removes it. */
  violations: string[];
}

export const test = base.extend<AppFixtures>({
  allowedOrigins: [[], { option: true }],
  viewport: PHONE,
  page: async ({ page }, runTest) => {
    await setDeviceSize(page, page.viewportSize()!);
    await runTest(page);
  },
  violations: [
    async ({ context, baseURL, allowedOrigins }, runTest) => {
      const violations = collectViolations(context, [baseURL!, ...allowedOrigins]);
      await runTest(violations);
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});

/** Fails on any serious or critical axe violation on the current screen. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(descriptions).toEqual([]);
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await getButton(page, name).click();
}

/** Moves the app to the background and then to the foreground. */
export function simulateAppSwitch(page: Page) {
  return page.evaluate(() => {
    for (const isHidden of [true, false]) {
      Object.defineProperty(document, 'hidden', { value: isHidden, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

/** Navigates to an empty document on the app's origin, which unloads the app. */
export async function openBlankPage(page: Page) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
}

/** Runs `action`, and returns the name and bytes of the file that it shares, emails or backs up. */
export async function captureDownload(page: Page, action: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  const chunks = await (await download.createReadStream()).toArray();
  return { name: download.suggestedFilename(), bytes: new Uint8Array(Buffer.concat(chunks)) };
}

/** Waits for the print preview, closes it and returns the bytes of the PDF that it showed. */
export async function readPrintPreview(page: Page) {
  const base64 = await page
    .getByTestId('print-preview')
    .evaluate(async (frame: HTMLIFrameElement) =>
      (await (await fetch(frame.src)).bytes()).toBase64(),
    );
  await page
    .getByRole('dialog', { name: 'Print preview' })
    .getByRole('button', { name: 'Cancel' })
    .click();
  return new Uint8Array(Buffer.from(base64, 'base64'));
}
