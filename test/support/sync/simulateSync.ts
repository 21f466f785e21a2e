/** Runs seeded histories of three syncing devices: see docs/developer/sync.md. */
import { parseArgs } from 'node:util';
import { INJECTED_FAULTS } from './injectedFaults';
import { simulateHistory } from './simulation';
import { runScript } from '../../../scripts/runScript';

const { values: options } = parseArgs({
  options: {
    first: { type: 'string', default: '0' },
    count: { type: 'string', default: '10000' },
    seconds: { type: 'string', default: 'Infinity' },
    faults: { type: 'boolean', default: false },
  },
});

/** Ends early if `handleFailure` returns true. Returns the number of histories that it ran. */
async function runHistories(handleFailure: (error: Error) => boolean): Promise<number> {
  let historyCount = 0;
  while (historyCount < Number(options.count) && process.uptime() < Number(options.seconds)) {
    const seed = String(Number(options.first) + historyCount++);
    if (await simulateHistory(seed).then(() => false, handleFailure)) break;
  }
  return historyCount;
}

async function checkMerge(): Promise<boolean> {
  let failureCount = 0;
  const historyCount = await runHistories(({ message, cause }) => {
    failureCount++;
    console.error(message, '\n', (cause as Error).stack);
    return false;
  });
  console.log(`${historyCount} histories from seed ${options.first}, ${failureCount} failed`);
  return failureCount === 0;
}

async function checkInjectedFaults(): Promise<boolean> {
  const failures: string[] = [];
  for (const [name, injectFault] of Object.entries(INJECTED_FAULTS)) {
    const removeFault = injectFault();
    let failure = '';
    const historyCount = await runHistories(
      ({ cause }) => !!(failure = String(cause).split('\n')[0]),
    );
    removeFault();
    failures.push(failure);
    console.log(`${name}: ${failure || 'not caught'}, after ${historyCount} histories`);
  }
  return failures.every(Boolean);
}

runScript(async () => {
  const isSuccess = await (options.faults ? checkInjectedFaults() : checkMerge());
  process.exit(isSuccess ? 0 : 1);
});
