import { action, observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode } from 'react';
import type { TaskOptions } from '../../domain/task';
import { Button, type ButtonVariant } from '../components/Button';
import { ProgressBar } from '../components/Progress';
import { Dialog } from './Dialog';
import { TextDialog, type TextDialogOptions } from './TextDialog';

const PROGRESS_DELAY_MS = 300;

interface RunningTask {
  readonly label: string;
  readonly getFraction: () => number | null;
  readonly abort: () => void;
}

const dialogQueue = observable.array<{ id: number; element: ReactNode }>([], { deep: false });
const slowTasks = observable.array<RunningTask>([], { deep: false });
let nextDialogId = 0;

function enqueueDialog<Result>(
  renderDialog: (resolve: (result: Result) => void) => ReactNode,
): Promise<Result> {
  return new Promise((resolve) => {
    const request = {
      id: nextDialogId++,
      element: renderDialog((result) => {
        runInAction(() => dialogQueue.remove(request));
        resolve(result);
      }),
    };
    runInAction(() => dialogQueue.push(request));
  });
}

interface ChoiceDialogOptions<Value> {
  readonly title: string;
  readonly message?: string;
  /** The last choice is the primary button. */
  readonly choices: readonly { value: Value; label: string; variant?: ButtonVariant }[];
  /** Null hides the button. */
  readonly cancelLabel?: string | null;
}

/** Resolves to null on cancel. */
export function showChoiceDialog<const Value>({
  title,
  message,
  choices,
  cancelLabel = 'Cancel',
}: ChoiceDialogOptions<Value>): Promise<Value | null> {
  return enqueueDialog((resolve) => (
    <Dialog
      title={title}
      message={message}
      onClose={() => resolve(null)}
      hasManyButtons={choices.length > 1}
      buttons={
        <>
          {cancelLabel !== null && (
            <Button variant="plain" label={cancelLabel} onPress={() => resolve(null)} />
          )}
          {choices.map(({ value, label, variant }, index) => {
            const isPrimary = index === choices.length - 1;
            return (
              <Button
                key={label}
                testID={isPrimary ? 'dialog-confirm' : undefined}
                label={label}
                variant={variant ?? (isPrimary ? 'primary' : 'secondary')}
                onPress={() => resolve(value)}
              />
            );
          })}
        </>
      }
    />
  ));
}

interface ConfirmDialogOptions extends Omit<ChoiceDialogOptions<true>, 'choices'> {
  readonly confirmLabel: string;
  readonly isDestructive?: boolean;
}

export async function showConfirmDialog({
  confirmLabel,
  isDestructive,
  ...options
}: ConfirmDialogOptions): Promise<boolean> {
  const variant = isDestructive ? 'danger' : 'primary';
  const choice = await showChoiceDialog({
    ...options,
    choices: [{ value: true, label: confirmLabel, variant }],
  });
  return choice !== null;
}

/** Resolves to the accepted text, or to null on cancel. */
export function showTextDialog(options: TextDialogOptions): Promise<string | null> {
  return enqueueDialog((resolve) => <TextDialog {...options} onResolve={resolve} />);
}

/**
 * Settles as `runTask` does. After `PROGRESS_DELAY_MS` a dialog shows the progress, and its Cancel
 * button aborts the task's signal.
 */
export async function runWithProgress<Result>(
  label: string,
  runTask: (options: Required<TaskOptions>) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const fraction = observable.box<number | null>(null);
  const task: RunningTask = {
    label,
    getFraction: () => fraction.get(),
    abort: () => controller.abort(),
  };
  const timer = setTimeout(
    action(() => slowTasks.push(task)),
    PROGRESS_DELAY_MS,
  );
  try {
    return await runTask({
      signal: controller.signal,
      onProgress: action((value: number) => fraction.set(value)),
    });
  } finally {
    clearTimeout(timer);
    runInAction(() => slowTasks.remove(task));
  }
}

/** Observable. True while a task of `runWithProgress` has run longer than `PROGRESS_DELAY_MS`. */
export function hasSlowTask(): boolean {
  return slowTasks.length > 0;
}

/** Shows one dialog at a time. A prompt precedes progress, because the task may await its result. */
export const DialogHost = observer(function DialogHost(): ReactNode {
  const request = dialogQueue.at(0);
  if (request) return <Fragment key={request.id}>{request.element}</Fragment>;
  const task = slowTasks.at(-1);
  if (!task) return null;
  return (
    <Dialog
      title={task.label}
      onClose={task.abort}
      buttons={<Button variant="plain" label="Cancel" onPress={task.abort} />}
    >
      <ProgressBar label="Progress" fraction={task.getFraction()} />
    </Dialog>
  );
});
