import { expect, type Page } from '@playwright/test';

/** Parses "m:ss". */
export function parseSeconds(text: string | null) {
  const [minutes, seconds] = text!.split(':').map(Number);
  return 60 * minutes + seconds;
}

export async function readTimer(page: Page) {
  return parseSeconds(await page.getByRole('timer').textContent());
}

export async function waitForTimer(page: Page, seconds: number) {
  await expect.poll(() => readTimer(page), { intervals: [100] }).toBeGreaterThanOrEqual(seconds);
}
