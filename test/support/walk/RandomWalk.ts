import type { Download, FileChooser, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { canSplitWindow } from '../../../src/screens/workspace/state/splitWindow';
import { expect, getButton, pressButtons, setDeviceSize } from '../app';
import { connectPointers, waitForPage } from '../canvas';
import { pressAction, showOrganiser } from '../editor';
import { createNotebook, submitDialogText } from '../library';
import { waitForTimer } from '../recording';
import { openSwitcher } from '../workspace';
import { ACTIONS, dropFile, type ActionContext } from './actions';
import { buildInputFile, createInputFiles, type InputFile } from './inputs';
import { Random } from '../../fixtures/Random';
import { readScreenState } from './screenState';

const MAX_ROUND_ACTION_COUNT = 400;

interface Stage {
  readonly route: string;
  /** The stage's fraction of a round's actions. */
  readonly actionFraction: number;
  /** Starts in the library. */
  readonly openScreen: (
    page: Page,
    openPdf: () => Promise<void>,
    roundIndex: number,
  ) => Promise<unknown>;
}

async function openNewFolder(page: Page) {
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

async function selectTwoPdfs(page: Page) {
  await startSelection(page);
  const entries = await page.getByTestId('library-item').filter({ hasText: '.pdf' }).all();
  for (const entry of entries.slice(0, 2)) await entry.click();
}

async function openNonEmptyTrash(page: Page) {
  await startSelection(page);
  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete').click();
  await page.getByTestId('dialog-confirm').click();
  await pressAction(page, 'Trash');
}

async function openReview(page: Page) {
  await pressAction(page, 'Record');
  await waitForTimer(page, 2);
  await pressButtons(page, 'Flag this moment', 'Stop recording');
  await pressAction(page, 'Review');
}

/** During a recording, opens a notebook beside a PDF, or in a second tab where the window is too small to split. */
async function openTwoDocuments(page: Page, openPdf: () => Promise<void>) {
  await openPdf();
  await pressAction(page, 'Record');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await (canSplitWindow(page.viewportSize()!)
    ? pressAction(page, 'Split view')
    : openSwitcher(page));
  await getButton(page, 'New notebook').click();
}

const STAGES: readonly Stage[] = [
  {
    route: 'notebook',
    actionFraction: 0.2,
    openScreen: (page) => createNotebook(page).then(() => waitForPage(page)),
  },
  {
    route: 'reader',
    actionFraction: 0.25,
    openScreen: async (page, openPdf, roundIndex) => {
      await openPdf();
      if (roundIndex % 2 === 1) await openReview(page);
    },
  },
  { route: 'reader', actionFraction: 0.15, openScreen: openTwoDocuments },
  {
    route: 'organiser',
    actionFraction: 0.1,
    openScreen: (page, openPdf) => openPdf().then(() => showOrganiser(page)),
  },
  { route: 'folder', actionFraction: 0.04, openScreen: openNewFolder },
  { route: '', actionFraction: 0.14, openScreen: selectTwoPdfs },
  { route: 'cloud', actionFraction: 0.05, openScreen: (page) => pressAction(page, 'Cloud') },
  { route: 'trash', actionFraction: 0.03, openScreen: openNonEmptyTrash },
  { route: 'settings', actionFraction: 0.03, openScreen: (page) => pressAction(page, 'Settings') },
  {
    route: 'licences',
    actionFraction: 0.01,
    openScreen: (page) =>
      pressAction(page, 'Settings').then(() => getButton(page, 'Third-party licences').click()),
  },
];

/**
 * Runs random actions in rounds. Each round restarts the app once per screen and continues from that
 * screen, so that a short walk visits every route too.
 */
export class RandomWalk {
  actionCount = 0;
  private readonly backups: InputFile[] = [buildInputFile('Invalid.zip', new Uint8Array(100))];

  private constructor(
    private readonly context: ActionContext,
    private readonly files: Awaited<ReturnType<typeof createInputFiles>>,
    private readonly writeLog: (line: string) => void,
  ) {}

  static async create(page: Page, seed: string, writeLog: (line: string) => void) {
    const files = await createInputFiles();
    const walk = new RandomWalk(
      {
        page,
        pointers: await connectPointers(page),
        random: new Random(seed),
        viewportSize: page.viewportSize()!,
        documents: files.documents,
        pressCounts: new Map(),
        recentPoints: [],
      },
      files,
      writeLog,
    );
    walk.registerPromptHandlers(new Random(`${seed}:files`));
    return walk;
  }

  async runActions(totalActionCount: number) {
    while (this.actionCount < totalActionCount) {
      const roundActionCount = Math.min(
        totalActionCount - this.actionCount,
        MAX_ROUND_ACTION_COUNT,
      );
      let endCount = this.actionCount;
      for (const stage of STAGES) {
        await this.startStage(stage);
        endCount += stage.actionFraction * roundActionCount;
        while (this.actionCount < Math.round(endCount)) await this.runAction();
      }
    }
  }

  /** Restores the initial viewport size and loads the library screen. */
  async restartApp() {
    const { page, viewportSize } = this.context;
    await setDeviceSize(page, viewportSize);
    await page.goto('/');
    await getButton(page, 'Import').waitFor();
  }

  private async startStage({ route, openScreen }: Stage) {
    const { page } = this.context;
    this.writeLog(`start at /${route}`);
    await this.restartApp();
    const roundIndex = Math.floor(this.actionCount / MAX_ROUND_ACTION_COUNT);
    await openScreen(page, () => this.openNewPdf(), roundIndex);
    await expect(page).toHaveURL(({ pathname }) => pathname.split('/')[1] === route);
  }

  private async openNewPdf() {
    const { page, random } = this.context;
    const { name, buffer } = random.pickItem(this.files.unprotectedPdfs);
    // The trailing comment keeps the file from being recognised as a duplicate.
    const comment = Buffer.from(`\n%${random.drawNumber()}\n`);
    await dropFile(page, buildInputFile(name, Buffer.concat([buffer, comment])));
    await waitForPage(page);
  }

  private async runAction() {
    const state = await readScreenState(this.context.page);
    const action = this.context.random.pickItem(ACTIONS, ({ getWeight }) =>
      getWeight(state, this.context),
    );
    const description = await action.runAction(this.context, state);
    this.writeLog(`${++this.actionCount} /${state.route} ${description}`);
  }

  /** A later action can close a prompt before its handler runs, so a handler's error is only logged. */
  private registerPromptHandlers(random: Random) {
    const { page } = this.context;
    const logFailure = (error: Error) => this.writeLog(`prompt handler failed: ${error.message}`);
    page.on('filechooser', (chooser) => void this.chooseFile(chooser, random).catch(logFailure));
    page.on('popup', (popup) => void getButton(popup, 'Allow').click().catch(logFailure));
    page.on('download', (download) => void this.storeBackup(download).catch(logFailure));
  }

  private async chooseFile(chooser: FileChooser, random: Random) {
    const { documents, images } = this.files;
    const acceptsImages = await chooser.element().getAttribute('accept');
    const otherFiles = chooser.isMultiple() ? documents : this.backups;
    // An update takes exactly one file.
    const length = chooser.isMultiple() ? random.pickItem([1, 1, 1, 2]) : 1;
    await chooser.setFiles(
      Array.from({ length }, () => random.pickItem(acceptsImages ? images : otherFiles)),
    );
  }

  private async storeBackup(download: Download) {
    if (!download.suggestedFilename().endsWith('.zip')) return;
    this.backups.push(buildInputFile('Backup.zip', await readFile(await download.path())));
  }
}
