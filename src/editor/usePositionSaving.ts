import { reaction } from 'mobx';
import { useEffect } from 'react';
import type { Editor } from './Editor';
import type { Unsubscribe } from '../domain/task';
import { useServices, type AppServices } from '../services/AppServices';
import { useIsScreenFocused } from '../ui';

const POSITION_SAVE_DELAY_MS = 200;

function startPositionSaving(
  { session, viewport }: Editor,
  { storage, lifecycle }: Pick<AppServices, 'storage' | 'lifecycle'>,
): Unsubscribe {
  let endWrite: Unsubscribe | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function savePosition(): void {
    session.saveReadingPosition(viewport.position);
    clearTimeout(timer);
    endWrite?.();
    timer = endWrite = undefined;
  }

  savePosition();
  const disposers = [
    reaction(
      () => viewport.isIdle && viewport.idleCamera,
      (idleCamera) => {
        endWrite ??= storage.saveStatus.beginWrite();
        if (idleCamera) timer ??= setTimeout(savePosition, POSITION_SAVE_DELAY_MS);
      },
    ),
    lifecycle.subscribe('background', savePosition),
    savePosition,
  ];
  return () => disposers.forEach((dispose) => dispose());
}

/** Saves the position on focus, when scrolling ends, on backgrounding and on blur. */
export function usePositionSaving(editor: Editor): void {
  const { storage, lifecycle } = useServices();
  const isFocused = useIsScreenFocused();
  useEffect(
    () => (isFocused ? startPositionSaving(editor, { storage, lifecycle }) : undefined),
    [isFocused, editor, storage, lifecycle],
  );
}
