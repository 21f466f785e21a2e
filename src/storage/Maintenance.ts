import { runInAction } from 'mobx';
import type { MaintenanceTaskName, SaveStatus } from './SaveStatus';

const RETRY_DELAY_MS = 120_000;

/** Runs the work whose failure must neither fail a committed operation nor stop the app opening. */
export class Maintenance {
  private readonly retryTimers = new Map<MaintenanceTaskName, ReturnType<typeof setTimeout>>();

  constructor(private readonly status: SaveStatus) {}

  /** Never rejects. A failed task is in `status.maintenanceErrors` until a retry succeeds. */
  async runTask(name: MaintenanceTaskName, task: () => Promise<unknown>): Promise<void> {
    const [result] = await Promise.allSettled([task()]);
    const { maintenanceErrors } = this.status;
    if (result.status === 'fulfilled') {
      clearTimeout(this.retryTimers.get(name));
      runInAction(() => maintenanceErrors.delete(name));
    } else {
      runInAction(() => maintenanceErrors.set(name, result.reason));
      this.scheduleTask(name, task);
    }
  }

  scheduleTask(name: MaintenanceTaskName, task: () => Promise<unknown>): void {
    clearTimeout(this.retryTimers.get(name));
    this.retryTimers.set(
      name,
      setTimeout(() => void this.runTask(name, task), RETRY_DELAY_MS),
    );
  }

  cancelTasks(): void {
    for (const timer of this.retryTimers.values()) clearTimeout(timer);
  }
}
