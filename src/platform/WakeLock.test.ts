import { observable, runInAction } from 'mobx';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { WakeLock } from './WakeLock';

function createWakeLock() {
  const screenLock = {
    preventAutoLock: vi.fn(async () => {}),
    allowAutoLock: vi.fn(async () => {}),
  };
  const reportLockError = vi.fn();
  return { ...screenLock, reportLockError, wakeLock: new WakeLock(screenLock, reportLockError) };
}

it('allows auto-lock only after the last holder releases the lock', async () => {
  const { wakeLock, preventAutoLock, allowAutoLock } = createWakeLock();
  const isNeeded = observable.box(true);
  wakeLock.acquireLockWhile(() => isNeeded.get());
  const releaseLock = wakeLock.acquireLock();
  releaseLock();
  releaseLock();
  await flushPromises();
  expect(allowAutoLock).not.toHaveBeenCalled();
  runInAction(() => isNeeded.set(false));
  await flushPromises();
  expect(preventAutoLock).toHaveBeenCalledOnce();
  expect(allowAutoLock).toHaveBeenCalledOnce();
});

it('reports the error when preventAutoLock rejects', async () => {
  const { wakeLock, preventAutoLock, reportLockError } = createWakeLock();
  const error = new Error('no current activity');
  preventAutoLock.mockRejectedValue(error);
  wakeLock.acquireLock();
  await flushPromises();
  expect(reportLockError).toHaveBeenCalledExactlyOnceWith(error);
});
