import { makeAutoObservable, runInAction } from 'mobx';
import type { ScanDraft } from '../../documents/scan/ScanDraft';
import type { DraftPage } from '../../documents/scan/ScanFiles';

/** `retake` and `corners` apply to the selected page. */
type ScanStep = 'camera' | 'retake' | 'review' | 'corners';

/** What the scan screen shows of its draft. */
export class ScanStore {
  private taskCount = 0;
  private requestedStep: ScanStep;
  private requestedIndex = 0;

  constructor(readonly draft: ScanDraft) {
    this.requestedStep = draft.pages.length > 0 ? 'review' : 'camera';
    makeAutoObservable(this, { draft: false });
  }

  get step(): ScanStep {
    const isWaiting = this.requestedStep === 'review' && this.isBusy;
    return this.draft.pages.length > 0 || isWaiting ? this.requestedStep : 'camera';
  }

  /** While pages are being added or saved, saving or leaving would lose one. */
  get isBusy(): boolean {
    return this.taskCount > 0;
  }

  get selectedIndex(): number {
    return Math.min(this.requestedIndex, this.draft.pages.length - 1);
  }

  get selectedPage(): DraftPage | undefined {
    return this.draft.pages[this.selectedIndex];
  }

  showStep(step: ScanStep): void {
    this.requestedStep = step;
  }

  showPage(index: number): void {
    this.requestedIndex = index;
    this.requestedStep = 'review';
  }

  runBusyTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    this.taskCount++;
    return runTask().finally(() => runInAction(() => this.taskCount--));
  }

  moveSelectedPage(offset: number): void {
    const targetIndex = this.selectedIndex + offset;
    this.draft.movePage(this.selectedIndex, targetIndex);
    this.requestedIndex = targetIndex;
  }
}
