import type { Page } from '@playwright/test';
import { getRectCenter, type Point, type Size } from '../../../src/domain/geometry/geometry';
import { parseCoordinates } from '../../fixtures/ink';
import type { Random } from '../../fixtures/Random';
import { simulateAppSwitch } from '../app';
import type { connectPointers } from '../canvas';
import { dropFile, type InputFile } from '../library';
import { setDeviceSize } from '../viewports';
import { getControlKey, type Coverage } from './Coverage';
import { PASSWORD, TEXT_INPUTS } from './inputs';
import { readScreenState, type Control, type ScreenState } from './screenState';

export interface ActionContext {
  readonly page: Page;
  readonly pointers: Awaited<ReturnType<typeof connectPointers>>;
  readonly random: Random;
  readonly viewportSize: Size;
  readonly documents: readonly InputFile[];
  readonly coverage: Coverage;
  /** The latest pointer positions, where marks are likely to be. */
  readonly recentPoints: Point[];
}

interface Action {
  readonly getWeight: (state: ScreenState, context: ActionContext) => number;
  /** Resolves to a description for the log. */
  readonly runAction: (context: ActionContext, state: ScreenState) => Promise<string>;
}

const LONG_PRESS_MS = 700;
const RECENT_POINT_COUNT = 5;
const MENU_NAMES = ['More', 'Insert'];
/** Multiplies the weight of a gesture that has revealed a control which is still untried. */
const REVEALING_WEIGHT_FACTOR = 4;
const KEYS = [
  ...['z', 'z', 'z', 'y', 'Shift+z', 'f', 'c', 'x', 'v'].map((key) => `Control+${key}`),
  ...['Escape', 'Escape', 'Delete', 'Enter', 'Tab'],
];

function pickPoint({ random, recentPoints }: ActionContext, { areas }: ScreenState) {
  if (recentPoints.length > 0 && random.drawNumber() < 0.45) return random.pickItem(recentPoints);
  const { x, y, width, height } = random.pickItem(areas, (area) => area.width * area.height);
  const point = { x: x + width * random.drawNumber(), y: y + height * random.drawNumber() };
  if (recentPoints.push(point) > RECENT_POINT_COUNT) recentPoints.shift();
  return point;
}

function formatPoints(points: Point[]) {
  return points.map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`).join(' ');
}

/** Presses a mouse, finger or stylus on `points[0]`, and releases it on the last point. */
async function dispatchPointerPath(
  { page, pointers, random }: ActionContext,
  points: Point[],
  holdMs = 0,
) {
  const end = points[points.length - 1];
  const devices = {
    mouse: {
      down: ({ x, y }: Point) => page.mouse.move(x, y).then(() => page.mouse.down()),
      move: ({ x, y }: Point) => page.mouse.move(x, y),
      up: () => page.mouse.up(),
    },
    touch: pointers.touch,
    pen: { ...pointers.pen, up: () => pointers.pen.up(end) },
    penButton: {
      down: (point: Point) => pointers.pen.down({ ...point, isButtonPressed: true }),
      move: (point: Point) => pointers.pen.move({ ...point, isButtonPressed: true }),
      up: () => pointers.pen.up({ ...end, isButtonPressed: true }),
    },
  };
  const deviceName =
    points.length > 1 && random.drawNumber() < 0.05
      ? 'penButton'
      : random.pickItem(['mouse', 'mouse', 'touch', 'touch', 'pen'] as const);
  await devices[deviceName].down(points[0]);
  if (holdMs > 0) await page.waitForTimeout(holdMs);
  for (const point of points.slice(1)) await devices[deviceName].move(point);
  await devices[deviceName].up();
  return `${deviceName} ${formatPoints(points)}`;
}

export async function observeScreen({ page, coverage }: ActionContext) {
  const state = await readScreenState(page);
  coverage.recordState(state);
  return state;
}

/** Null if `control` is still covered after it has been scrolled into view. */
async function locateControl({ page }: ActionContext, control: Control) {
  const rect =
    control.rect ??
    (await readScreenState(page, control.name)).controls.find(
      ({ name, rect }) => name === control.name && rect,
    )?.rect;
  return rect ? getRectCenter(rect) : null;
}

/** The controls of one kind share its weight. */
function listControlWeights({ coverage }: ActionContext, state: ScreenState) {
  return state.controls.map((control) => {
    const kindCount = state.controls.filter(({ kind }) => kind === control.kind).length;
    const weight = coverage.getWeight(getControlKey(state, control)) / kindCount;
    // These leave the screen or the sheet whose controls are being tried.
    return {
      control,
      weight: ['Back', 'Cancel'].includes(control.name) ? Math.min(weight, 0.3) : weight,
    };
  });
}

function pressRandomControl(context: ActionContext, state: ScreenState) {
  const weights = listControlWeights(context, state);
  return pressControl(
    context,
    state,
    context.random.pickItem(weights, ({ weight }) => weight).control,
  );
}

export async function pressControl(context: ActionContext, state: ScreenState, control: Control) {
  const { page, random, coverage } = context;
  const point = await locateControl(context, control);
  if (!point) return `scroll to "${control.name}"`;
  coverage.recordPress(control, state);
  if (random.drawNumber() > 0.1)
    return `press "${control.name}" ${await dispatchPointerPath(context, [point])}`;
  await page.mouse.dblclick(point.x, point.y);
  return `double-click "${control.name}"`;
}

function filterControls({ controls }: ScreenState, names: string[]) {
  return controls.filter(({ name, rect }) => rect && names.includes(name));
}

async function clickControl(context: ActionContext, state: ScreenState, control: Control) {
  const { x, y } = getRectCenter(control.rect!);
  context.coverage.recordPress(control, state);
  await context.page.mouse.click(x, y);
  return observeScreen(context);
}

/** Most commands are in a menu, so this opens one and presses an entry as a single action. */
async function pressMenuEntry(context: ActionContext, state: ScreenState) {
  const button = context.random.pickItem(filterControls(state, MENU_NAMES), (control) =>
    context.coverage.getWeight(getControlKey(state, control)),
  );
  const menuState = await clickControl(context, state, button);
  if (menuState.controls.length === 0) return `press "${button.name}"`;
  return `${button.name} > ${await pressRandomControl(context, menuState)}`;
}

function listTextFields({ controls }: ScreenState) {
  return controls.filter(({ isTextField, rect }) => isTextField && rect);
}

async function typeText({ page, random, coverage }: ActionContext, state: ScreenState) {
  const field = random.pickItem(listTextFields(state));
  coverage.recordPress(field, state);
  const text = random.pickItem(
    field.name === 'Password' ? [PASSWORD, PASSWORD, 'wrong'] : TEXT_INPUTS,
  );
  const { x, y } = getRectCenter(field.rect!);
  await page.mouse.click(x, y, { clickCount: 3 });
  await (text ? page.keyboard.insertText(text) : page.keyboard.press('Backspace'));
  const isSubmitted = random.drawNumber() < 0.6;
  if (isSubmitted) await page.keyboard.press('Enter');
  return `${isSubmitted ? 'submit' : 'type'} ${JSON.stringify(text.slice(0, 30))} in "${field.name}"`;
}

async function dragPointer(context: ActionContext, state: ScreenState) {
  const { random } = context;
  const [start, ...vertices] = Array.from({ length: random.pickItem([2, 3, 5]) }, () =>
    pickPoint(context, state),
  );
  const holdMs = random.drawNumber() < 0.1 ? LONG_PRESS_MS : 0;
  const points = [start, { x: start.x + 12, y: start.y + 4 }, ...vertices];
  return `drag after ${holdMs} ms ${await dispatchPointerPath(context, points, holdMs)}`;
}

/** Encloses most of a page, which gives the lasso something to select. */
async function dragLoop(context: ActionContext, { areas }: ScreenState) {
  const { x, y, width, height } = context.random.pickItem(areas);
  const points = parseCoordinates('0.1,0.1 0.9,0.1 0.9,0.9 0.1,0.9 0.1,0.1').map(([left, top]) => ({
    x: x + left * width,
    y: y + top * height,
  }));
  return `loop ${await dispatchPointerPath(context, points)}`;
}

async function selectWithLasso(context: ActionContext, state: ScreenState) {
  const [lasso] = filterControls(state, ['Lasso']);
  const lassoState = await clickControl(context, state, lasso);
  context.coverage.recordInput(getActionKey({ runAction: selectWithLasso }, state), lassoState);
  return `Lasso > ${await dragLoop(context, lassoState)}`;
}

async function pressPoint(context: ActionContext, state: ScreenState) {
  const point = pickPoint(context, state);
  const kind = context.random.pickItem(['tap', 'tap', 'long press', 'double-click', 'right-click']);
  if (kind === 'double-click') await context.page.mouse.dblclick(point.x, point.y);
  else if (kind === 'right-click')
    await context.page.mouse.click(point.x, point.y, { button: 'right' });
  else
    return `${kind} ${await dispatchPointerPath(context, [point], kind === 'tap' ? 0 : LONG_PRESS_MS)}`;
  return `${kind} ${formatPoints([point])}`;
}

/** Fits a column, and then steps through the columns from the right edge of the page. */
async function tapColumns(context: ActionContext, state: ScreenState) {
  const { touch } = context.pointers;
  const point = pickPoint(context, state);
  const { x, width } = context.random.pickItem(state.areas);
  const edgePoint = { x: x + width - 10, y: point.y };
  // Sent together, so that a slow machine does not separate the two taps.
  await Promise.all([touch.down(point), touch.up(), touch.down(point), touch.up()]);
  await Promise.all([touch.down(edgePoint), touch.up()]);
  return `double tap and tap ${formatPoints([point, edgePoint])}`;
}

/** A scale of 1 is a two-finger tap. */
async function pinchArea(context: ActionContext, state: ScreenState) {
  const { touch } = context.pointers;
  const { x, y } = pickPoint(context, state);
  const scale = context.random.pickItem([0, 0.3, 1, 2, 6]);
  const getFingers = (factor: number) => [-30, 30].map((offset) => ({ x: x + offset * factor, y }));
  await touch.down(...getFingers(1));
  for (const factor of [(1 + scale) / 2, scale]) await touch.move(...getFingers(factor));
  await touch.up();
  return `pinch ${scale}x ${formatPoints([{ x, y }])}`;
}

async function scrollWheel(context: ActionContext, state: ScreenState) {
  const { page, random } = context;
  const point = pickPoint(context, state);
  const deltaY = random.pickItem([-5000, -300, 300, 300, 5000]);
  const isZooming = isCanvasInteractive(state) && random.drawNumber() < 0.3;
  await page.mouse.move(point.x, point.y);
  if (isZooming) await page.keyboard.down('Control');
  await page.mouse.wheel(0, deltaY);
  if (isZooming) await page.keyboard.up('Control');
  return `${isZooming ? 'Control+' : ''}wheel ${deltaY} ${formatPoints([point])}`;
}

async function pressKey({ page, random }: ActionContext, { hasDialog }: ScreenState) {
  const key = random.pickItem(KEYS, (item) => (hasDialog && item === 'Escape' ? 8 : 1));
  await page.keyboard.press(key);
  return `key ${key}`;
}

async function resizeWindow({ page, random, viewportSize }: ActionContext) {
  const rotatedSize = { width: viewportSize.height, height: viewportSize.width };
  const splitScreenSize = { ...viewportSize, width: 360 };
  const size = random.pickItem([viewportSize, viewportSize, rotatedSize, splitScreenSize]);
  await setDeviceSize(page, size);
  return `resize ${size.width}x${size.height}`;
}

async function receiveFile({ page, random, documents }: ActionContext) {
  const file = random.pickItem(documents);
  await dropFile(page, file);
  return `drop "${file.name.slice(0, 30)}"`;
}

async function switchApps({ page }: ActionContext) {
  await simulateAppSwitch(page);
  return 'background and foreground';
}

async function navigateBack({ page }: ActionContext) {
  if (await page.evaluate('navigation.canGoBack')) await page.goBack();
  await waitForStartup(page);
  return 'history back';
}

async function reloadApp({ page }: ActionContext) {
  await page.reload();
  await waitForStartup(page);
  return 'reload';
}

function waitForStartup(page: Page) {
  return page.getByRole('button').first().waitFor();
}

function isCanvasInteractive({ route, hasDialog }: ScreenState) {
  return !hasDialog && ['notebook', 'reader', 'organiser'].includes(route);
}

function getTypingWeight(state: ScreenState) {
  if (listTextFields(state).length === 0) return 0;
  return state.hasDialog ? 60 : 10;
}

function getPressWeight(state: ScreenState, context: ActionContext) {
  if (state.controls.length === 0) return 0;
  return listControlWeights(context, state).reduce((sum, { weight }) => sum + weight, 50);
}

export const ACTIONS: readonly Action[] = [
  { runAction: pressRandomControl, getWeight: getPressWeight },
  {
    runAction: pressMenuEntry,
    getWeight: (state) =>
      isCanvasInteractive(state) && filterControls(state, MENU_NAMES).length > 0 ? 60 : 0,
  },
  { runAction: tapColumns, getWeight: (state) => (isCanvasInteractive(state) ? 4 : 0) },
  { runAction: typeText, getWeight: getTypingWeight },
  { runAction: dragPointer, getWeight: (state) => (isCanvasInteractive(state) ? 28 : 5) },
  { runAction: dragLoop, getWeight: (state) => (isCanvasInteractive(state) ? 8 : 0) },
  {
    runAction: selectWithLasso,
    getWeight: (state) =>
      isCanvasInteractive(state) && filterControls(state, ['Lasso']).length > 0 ? 8 : 0,
  },
  { runAction: pressPoint, getWeight: (state) => (isCanvasInteractive(state) ? 25 : 5) },
  { runAction: pinchArea, getWeight: (state) => (isCanvasInteractive(state) ? 5 : 0.5) },
  { runAction: scrollWheel, getWeight: () => 5 },
  {
    runAction: pressKey,
    getWeight: (state) => (isCanvasInteractive(state) || state.hasDialog ? 10 : 3),
  },
  { runAction: resizeWindow, getWeight: () => 1.5 },
  { runAction: receiveFile, getWeight: () => 0.4 },
  { runAction: switchApps, getWeight: () => 0.6 },
  { runAction: navigateBack, getWeight: () => 0.5 },
  { runAction: reloadApp, getWeight: () => 0.4 },
];

export function getActionKey({ runAction }: Pick<Action, 'runAction'>, { route }: ScreenState) {
  return `/${route} ${runAction.name}()`;
}

export function getActionWeight(action: Action, state: ScreenState, context: ActionContext) {
  const isRevealing = context.coverage.leadsToUntried(getActionKey(action, state));
  return action.getWeight(state, context) * (isRevealing ? REVEALING_WEIGHT_FACTOR : 1);
}
