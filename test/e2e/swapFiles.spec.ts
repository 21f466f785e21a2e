import { expect, getButton, test } from '../support/app';

test('the swap file of a killed write is deleted, and does not fail the library check', async ({
  page,
}) => {
  await page.goto('/settings');
  await expect(getButton(page, 'Check library')).toBeVisible();
  const directory = await page.evaluateHandle(async () => {
    const library = await (await navigator.storage.getDirectory()).getDirectoryHandle('library');
    const files = await library.getDirectoryHandle('files', { create: true });
    await files.getFileHandle('import.pdf.crswap', { create: true });
    return files;
  });
  await getButton(page, 'Check library').click();
  await expect(page.getByText('No problems found.')).toBeVisible();
  expect(await directory.evaluate((files) => Array.fromAsync(files.keys()))).toEqual([]);
});
