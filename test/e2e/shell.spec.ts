import { build } from 'esbuild';
import { DEVICE_CONTRACT } from '../contracts/deviceContract';
import { expect, expectAccessible, getButton, openBlankPage, test } from '../support/app';

test('the browser adapters meet the device contract', async ({ page, context }) => {
  const { outputFiles } = await build({
    entryPoints: ['test/contracts/browserDevice.ts'],
    bundle: true,
    write: false,
    globalName: 'browserDevice',
  });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openBlankPage(page);
  await page.addScriptTag({ content: outputFiles[0].text });
  for (const [index, { title, expected }] of DEVICE_CONTRACT.entries()) {
    expect
      .soft(await page.evaluate(`browserDevice.runContractCase(${index})`), title)
      .toEqual(expected);
  }
});

test('an unknown route links to the library', async ({ page }) => {
  await page.goto('/unknown/route');
  await expect(page.getByText('Nothing here')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Back to library').click();
  await expect(getButton(page, 'New notebook')).toBeVisible();
});

test('the fixture records uncaught errors and requests to other origins', async ({
  page,
  baseURL,
  violations,
}) => {
  const otherUrl = `http://other.localhost:${new URL(baseURL!).port}/`;
  const body = `<img src="${otherUrl}"><script>Promise.reject(new Error('injected'))</script>`;
  await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body }));
  await page.goto('/');
  await expect.poll(() => violations.length).toBe(2);
  expect(violations.splice(0).sort()).toEqual([
    `request to another origin: ${otherUrl}`,
    expect.stringContaining('injected'),
  ]);
});
