import type { CDPSession, Page } from '@playwright/test';
import type { Size } from '../../src/domain/geometry/geometry';

export const PHONE = { width: 360, height: 640 };
/** Fits an entire A4 page between the bars and the insets, which `capturePage` needs. */
export const TALL_PHONE = { width: 360, height: 780 };
export const PHONE_LANDSCAPE = { width: 640, height: 360 };
export const TABLET = { width: 820, height: 1180 };

/** The insets of a phone with a notch and a home bar, in either orientation, or of a tablet. */
export function getSafeAreaInsets({ width, height }: Size) {
  if (Math.min(width, height) >= 600) return { top: 24, bottom: 20, left: 0, right: 0 };
  return width > height
    ? { top: 0, bottom: 21, left: 59, right: 59 }
    : { top: 59, bottom: 34, left: 0, right: 0 };
}

/** An inset override is scoped to the CDP session that set it. */
const sessionsByPage = new WeakMap<Page, CDPSession>();

/** Resizes the window, and gives it the safe-area insets of a device of that size. */
export async function setDeviceSize(page: Page, size: Size) {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: getSafeAreaInsets(size) });
  await page.setViewportSize(size);
}
