import type { Page } from '@playwright/test';
import type { Size } from '../../../src/domain/geometry/geometry';
import { canSplitWindow } from '../../../src/screens/workspace/state/splitWindow';
import { writeText } from '../../fixtures/handwriting';
import { expect, getButton, pressButtons } from '../app';
import { dragOnPage, waitForPage } from '../canvas';
import { pressAction, showOrganiser } from '../editor';
import { createNotebook, submitDialogText } from '../library';
import { searchText } from '../reader';
import { waitForTimer } from '../recording';
import { openSwitcher } from '../workspace';
import type { ActionContext } from './actions';
import type { PdfName } from './inputs';

const MIN_LONG_WALK_ACTION_COUNT = 200;

interface StageContext extends ActionContext {
  /** Opens a new copy of the named PDF, or of a random one. */
  readonly openPdf: (name?: PdfName) => Promise<void>;
}

export interface Stage {
  readonly route: string;
  /** Determines the stage's share of a round's actions. */
  readonly weight: number;
  /** Starts in the library. */
  readonly openScreen: (context: StageContext) => Promise<unknown>;
  /** A control that is seldom on screen. The stage's first action presses it. */
  readonly firstControlName?: string;
}

async function openNewFolder({ page }: StageContext) {
  const name = `Folder ${Date.now()}`;
  await getButton(page, 'New folder').click();
  await submitDialogText(page, name);
  await page.getByRole('textbox', { name: /^Search/ }).fill(name);
  await page.getByTestId('library-hit').filter({ hasText: name }).click();
}

/** The new folder ensures that there is something to select. */
async function startSelection(page: Page) {
  await getButton(page, 'New folder').click();
  await submitDialogText(page, 'Work');
  await expect(page.getByTestId('library-item').first()).toBeVisible();
  await getButton(page, 'Select').click();
}

async function selectTwoPdfs({ page }: StageContext) {
  await startSelection(page);
  const entries = await page.getByTestId('library-item').filter({ hasText: '.pdf' }).all();
  for (const entry of entries.slice(0, 2)) await entry.click();
}

async function openNonEmptyTrash({ page }: StageContext) {
  await startSelection(page);
  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete').click();
  await page.getByTestId('dialog-confirm').click();
  await pressAction(page, 'Trash');
}

/** During a recording, opens a notebook beside a PDF, or in a second tab where the window is too small to split. */
async function openTwoDocuments({ page, openPdf }: StageContext) {
  await openPdf();
  await pressAction(page, 'Record');
  await waitForTimer(page, 0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await (canSplitWindow(page.viewportSize()!)
    ? pressAction(page, 'Split view')
    : openSwitcher(page));
  await getButton(page, 'New notebook').click();
}

async function selectHandwriting({ page, pointers }: StageContext) {
  await createNotebook(page);
  const { x, y, width, height } = await waitForPage(page);
  const strokes = writeText('ocean', { x: x + 0.3 * width, y: y + 0.3 * height }, 16);
  for (const points of strokes) await pointers.pen.drawStroke(points);
  await expect(page.getByRole('img', { name: /^Page 1 of 1, [1-9]/ })).toBeVisible();
  await pressButtons(page, 'Lasso');
  await dragOnPage(page, '0.1,0.15 0.9,0.15 0.9,0.45 0.1,0.45 0.1,0.15');
}

/** Leaves a PDF with a stroke, a flag and a finished recording. */
async function recordLecture({ page, openPdf }: StageContext) {
  await openPdf('Paper.pdf');
  await pressAction(page, 'Record');
  await pressButtons(page, 'Pen');
  await dragOnPage(page, '0.2,0.3 0.6,0.35');
  await waitForTimer(page, 2);
  await pressButtons(page, 'Flag this moment', 'Stop recording');
  await expect(page.getByRole('timer')).toBeHidden();
}

async function markAreaForRedaction({ page, openPdf }: StageContext) {
  await openPdf('Paper.pdf');
  await pressAction(page, 'Mark for redaction');
  await dragOnPage(page, '0.2,0.3 0.6,0.35');
}

/** Returns a stage that opens the PDF `name` and presses `actionName` in it. */
function createReaderStage(name: PdfName, actionName: string): Stage {
  return {
    route: 'reader',
    weight: 10,
    openScreen: ({ page, openPdf }) => openPdf(name).then(() => pressAction(page, actionName)),
  };
}

function createSettingsStage(route: string, weight: number, buttonName: string): Stage {
  return {
    route,
    weight,
    openScreen: ({ page }) =>
      pressAction(page, 'Settings').then(() => pressButtons(page, buttonName)),
  };
}

/** Every walk has these. */
const SCREEN_STAGES: readonly Stage[] = [
  {
    route: 'notebook',
    weight: 20,
    openScreen: ({ page }) => createNotebook(page).then(() => waitForPage(page)),
  },
  { route: 'reader', weight: 25, openScreen: ({ openPdf }) => openPdf() },
  { route: 'reader', weight: 15, openScreen: openTwoDocuments },
  {
    route: 'organiser',
    weight: 10,
    openScreen: ({ page, openPdf }) => openPdf().then(() => showOrganiser(page)),
  },
  { route: 'folder', weight: 4, openScreen: openNewFolder },
  { route: '', weight: 14, openScreen: selectTwoPdfs },
  { route: 'cloud', weight: 5, openScreen: ({ page }) => pressAction(page, 'Cloud') },
  { route: 'trash', weight: 3, openScreen: openNonEmptyTrash },
  { route: 'settings', weight: 3, openScreen: ({ page }) => pressAction(page, 'Settings') },
  createSettingsStage('licences', 1, 'Third-party licences'),
];

/** A long walk also starts from content that random actions would seldom create. */
const FEATURE_STAGES: readonly Stage[] = [
  {
    route: 'notebook',
    weight: 20,
    openScreen: selectHandwriting,
    firstControlName: 'Convert to text',
  },
  {
    route: 'reader',
    weight: 12,
    openScreen: (context) => recordLecture(context).then(() => pressAction(context.page, 'Review')),
  },
  {
    route: 'reader',
    weight: 15,
    openScreen: (context) => recordLecture(context).then(() => pressAction(context.page, 'Share')),
    firstControlName: 'Share lecture',
  },
  { ...createReaderStage('Report.pdf', 'Outline'), firstControlName: 'Add entry' },
  { ...createReaderStage('Paper.pdf', 'More'), firstControlName: 'Text view' },
  { ...createReaderStage('Scan.pdf', 'Share'), firstControlName: 'Reduce size' },
  createReaderStage('Paper.pdf', 'Mark for redaction'),
  {
    route: 'reader',
    weight: 10,
    openScreen: markAreaForRedaction,
    firstControlName: 'Apply redactions',
  },
  createReaderStage('Review.pdf', 'Notes'),
  createReaderStage('Application.pdf', 'Fill in form'),
  createReaderStage('Report.pdf', 'Update to new version'),
  {
    route: 'reader',
    weight: 10,
    async openScreen({ page, openPdf }) {
      await openPdf('Scan.pdf');
      await searchText(page, 'harbour', 'No searchable text');
    },
    firstControlName: 'Recognise text',
  },
  { route: 'scan', weight: 12, openScreen: ({ page }) => pressAction(page, 'Scan') },
  { route: '', weight: 10, openScreen: selectTwoPdfs, firstControlName: 'Favourite' },
  { ...createSettingsStage('sync', 8, 'Sync'), firstControlName: 'Sync with Dropbox' },
];

const SPLIT_STAGE: Stage = {
  route: 'reader',
  weight: 15,
  async openScreen(context) {
    const { page } = context;
    await openTwoDocuments(context);
    await expect(page.getByTestId('pane-1').getByTestId('page-0')).toBeVisible();
    await pressButtons(page, 'More');
  },
  firstControlName: 'Swap sides',
};

export function listStages(actionCount: number, viewportSize: Size): readonly Stage[] {
  if (actionCount < MIN_LONG_WALK_ACTION_COUNT) return SCREEN_STAGES;
  return [
    ...(canSplitWindow(viewportSize) ? [SPLIT_STAGE] : []),
    ...FEATURE_STAGES,
    ...SCREEN_STAGES,
  ];
}
