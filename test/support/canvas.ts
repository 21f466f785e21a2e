import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import type { Point } from '../../src/domain/geometry/geometry';
import { parseCoordinates } from '../fixtures/ink';
import type { Bitmap } from './bitmap';

export interface PenPoint extends Point {
  readonly pressure?: number;
  readonly isButtonPressed?: boolean;
}

function getPageElement(page: Page, pageIndex: number) {
  return page.getByTestId(`page-${pageIndex}`).filter({ visible: true }).first();
}

/** Waits until a page is rendered and the viewport is idle, and returns its box in the window. */
export async function waitForPage(page: Page, pageIndex = 0) {
  const element = getPageElement(page, pageIndex);
  await expect(element).toHaveAttribute('aria-busy', 'false');
  return (await element.boundingBox())!;
}

/** Points as fractions of a page's displayed width and height: pairs, or "x,y x,y". */
type Fractions = string | number[][];

/** Converts `fractions` to window coordinates. */
export async function mapFractions(page: Page, fractions: Fractions, pageIndex = 0) {
  const pairs = typeof fractions === 'string' ? parseCoordinates(fractions) : fractions;
  const box = await waitForPage(page, pageIndex);
  return pairs.map(([x, y]) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
}

export async function expectStrokeCount(page: Page, count: number, pageIndex = 0) {
  const element = getPageElement(page, pageIndex);
  await expect(element).toHaveAccessibleName(new RegExp(`, ${count} strokes?$`));
}

/** Presses the mouse, which always operates the active tool, and moves it without releasing. */
export async function pressAlongPage(page: Page, fractions: Fractions, pageIndex = 0) {
  const [start, ...points] = await mapFractions(page, fractions, pageIndex);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of points) await page.mouse.move(x, y, { steps: 2 });
}

export async function dragOnPage(page: Page, fractions: Fractions, pageIndex = 0) {
  await pressAlongPage(page, fractions, pageIndex);
  await page.mouse.up();
}

export async function clickOnPage(page: Page, fractions: [number, number], pageIndex = 0) {
  const [{ x, y }] = await mapFractions(page, [fractions], pageIndex);
  await page.mouse.click(x, y);
}

/** Returns a stylus and a touch screen that can be used at the same time. */
export async function connectPointers(page: Page) {
  const session = await page.context().newCDPSession(page);
  const sendPenEvent = (
    type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
    { x, y, pressure = 0.5, isButtonPressed }: PenPoint,
  ) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      x,
      y,
      pointerType: 'pen',
      button: isButtonPressed ? 'right' : 'left',
      buttons: type === 'mouseReleased' ? 0 : 1 + Number(isButtonPressed ?? 0),
      clickCount: type === 'mouseMoved' ? 0 : 1,
      force: type === 'mouseReleased' ? 0 : pressure,
    });
  const pen = {
    down: (point: PenPoint) => sendPenEvent('mousePressed', point),
    move: (point: PenPoint) => sendPenEvent('mouseMoved', point),
    up: (point: PenPoint) => sendPenEvent('mouseReleased', point),
    async drawStroke(points: PenPoint[]) {
      await pen.down(points[0]);
      for (const point of points.slice(1)) await pen.move(point);
      await pen.up(points[points.length - 1]);
    },
  };
  const sendTouchEvent = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  const touch = {
    down: (...points: Point[]) => sendTouchEvent('touchStart', points),
    move: (...points: Point[]) => sendTouchEvent('touchMove', points),
    up: () => sendTouchEvent('touchEnd', []),
  };
  return { pen, touch, session };
}

/** Returns the pixels of a page, which must be entirely in view. */
export async function capturePage(page: Page, pageIndex = 0): Promise<Bitmap> {
  const clip = await waitForPage(page, pageIndex);
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  return PNG.sync.read(await page.screenshot({ clip }));
}
