import type { ReactElement } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Progress } from '@/components/ui/Progress';
import { Cancelled } from '@/lib/files/job';
import { openDialog } from '@/store/dialog-store';
import type { Prompts } from '@/store/prompts';
import { QUESTIONS } from './questions';

interface Status {
  doing: string;
  canCancel: boolean;
}

/** A quick job shows no progress, which would only flicker. */
const PATIENCE_MS = 200;
const REDRAW_MS = 100;

function ProgressDialog(props: { title: string; status: StoreApi<Status>; onCancel: () => void }): ReactElement {
  const { doing, canCancel } = useStore(props.status);
  return (
    <Dialog
      title={props.title}
      onDismiss={() => undefined}
      actions={<Button label="Cancel" disabled={!canCancel} onPress={props.onCancel} />}
    >
      <Progress label={doing} />
    </Dialog>
  );
}

/** The dialog opens a moment after the job speaks, and makes way for the job's questions. */
function createPrompts(title: string): { prompts: Prompts; hide: () => void } {
  const status = createStore<Status>(() => ({ doing: '', canCancel: true }));
  let isCancelled = false;
  let latest = status.getState();
  let redraw: ReturnType<typeof setTimeout> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let close: (() => void) | undefined;

  const open = (): void =>
    void openDialog((closeDialog) => {
      close = closeDialog;
      return <ProgressDialog title={title} status={status} onCancel={() => (isCancelled = true)} />;
    });
  const show = (next: Status): void => {
    latest = next;
    redraw ??= setTimeout(() => {
      redraw = undefined;
      status.setState(latest);
    }, REDRAW_MS);
    timer ??= setTimeout(open, PATIENCE_MS);
  };
  const hide = (): void => {
    clearTimeout(timer);
    close?.();
    timer = close = undefined;
  };
  const alone =
    (ask: (...question: never[]) => unknown) =>
    (...question: never[]): unknown => {
      hide();
      return ask(...question);
    };

  const prompts: Prompts = {
    tell(doing) {
      if (isCancelled) throw new Cancelled();
      show({ doing, canCancel: true });
    },
    finish: (doing) => show({ doing, canCancel: false }),
    ...(Object.fromEntries(Object.entries(QUESTIONS).map(([name, ask]) => [name, alone(ask)])) as typeof QUESTIONS),
  };
  return { prompts, hide };
}

let isBusy = false;

/** Runs an import, an update or a save, one at a time. Undefined when it was cancelled, or another is running. */
export async function withPrompts<Result>(
  title: string,
  job: (prompts: Prompts) => Promise<Result>,
): Promise<Result | undefined> {
  if (isBusy) return undefined;
  isBusy = true;
  const { prompts, hide } = createPrompts(title);
  try {
    return await job(prompts);
  } catch (error) {
    if (error instanceof Cancelled) return undefined;
    throw error;
  } finally {
    hide();
    isBusy = false;
  }
}
