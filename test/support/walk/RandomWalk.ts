import type { Download, FileChooser, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { Random } from '../../fixtures/Random';
import { expect, getButton, setDeviceSize } from '../app';
import { connectPointers, waitForPage } from '../canvas';
import { buildFilePayload, dropFile, type InputFile } from '../library';
import {
  ACTIONS,
  getActionKey,
  getActionWeight,
  observeScreen,
  pressControl,
  type ActionContext,
} from './actions';
import { Coverage } from './Coverage';
import { createInputFiles, type PdfName } from './inputs';
import type { ScreenState } from './screenState';
import { listStages, type Stage } from './stages';

const MAX_ROUND_ACTION_COUNT = 700;

/**
 * Runs random actions in rounds. Each round restarts the app once per stage and continues from that
 * stage's screen, so that a short walk visits the main routes too.
 */
export class RandomWalk {
  actionCount = 0;
  private readonly backups: InputFile[] = [{ name: 'Invalid.zip', bytes: new Uint8Array(100) }];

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
        coverage: new Coverage(),
        recentPoints: [],
      },
      files,
      writeLog,
    );
    walk.registerPromptHandlers(new Random(`${seed}:files`));
    return walk;
  }

  get coverage() {
    return this.context.coverage;
  }

  async runActions(totalActionCount: number) {
    const stages = listStages(totalActionCount, this.context.viewportSize);
    const totalWeight = stages.reduce((sum, { weight }) => sum + weight, 0);
    while (this.actionCount < totalActionCount) {
      const roundActionCount = Math.min(
        totalActionCount - this.actionCount,
        MAX_ROUND_ACTION_COUNT,
      );
      let endCount = this.actionCount;
      for (const stage of stages) {
        await this.startStage(stage);
        endCount += (stage.weight / totalWeight) * roundActionCount;
        while (this.actionCount < Math.round(endCount)) await this.runAction();
      }
    }
  }

  /** Restores the initial viewport size and loads the library screen. */
  async restartApp() {
    const { page, viewportSize } = this.context;
    await setDeviceSize(page, viewportSize);
    // The router calls this after a Back. During `goto`, it would load the previous screen's URL.
    await page.evaluate(() => void (history.go = () => {}));
    await page.goto('/');
    await getButton(page, 'Import').waitFor();
  }

  private async startStage({ route, openScreen, firstControlName }: Stage) {
    const { page } = this.context;
    this.writeLog(`start at /${route}`);
    await this.restartApp();
    await openScreen({ ...this.context, openPdf: (name) => this.openNewPdf(name) });
    await expect(page).toHaveURL(({ pathname }) => pathname.split('/')[1] === route);
    if (firstControlName === undefined) return;
    await expect(getButton(page, firstControlName).first()).toBeEnabled();
    const state = await observeScreen(this.context);
    const control = state.controls.find(({ name }) => name === firstControlName);
    if (!control) throw new Error(`firstControlName "${firstControlName}" is covered`);
    this.logAction(state, await pressControl(this.context, state, control));
  }

  private async openNewPdf(requestedName?: PdfName) {
    const { page, random } = this.context;
    const { pdfsByName } = this.files;
    const name = requestedName ?? random.pickItem(Object.keys(pdfsByName));
    // The trailing comment keeps the file from being recognised as a duplicate.
    const comment = Buffer.from(`\n%${random.drawNumber()}\n`);
    await dropFile(page, { name, bytes: Buffer.concat([pdfsByName[name], comment]) });
    await waitForPage(page);
  }

  private async runAction() {
    const state = await observeScreen(this.context);
    const action = this.context.random.pickItem(ACTIONS, (candidate) =>
      getActionWeight(candidate, state, this.context),
    );
    this.coverage.recordInput(getActionKey(action, state), state);
    this.logAction(state, await action.runAction(this.context, state));
  }

  private logAction({ route }: ScreenState, description: string) {
    this.writeLog(`${++this.actionCount} /${route} ${description}`);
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
    const length = chooser.isMultiple() ? random.pickItem([1, 1, 1, 2]) : 1;
    await chooser.setFiles(
      Array.from({ length }, () =>
        buildFilePayload(random.pickItem(acceptsImages ? images : otherFiles)),
      ),
    );
  }

  private async storeBackup(download: Download) {
    if (!/\.(zip|pdfnotes)$/.test(download.suggestedFilename())) return;
    this.backups.push({ name: 'Backup.zip', bytes: await readFile(await download.path()) });
  }
}
