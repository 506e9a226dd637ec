import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { Dialog } from '@/components/ui/Dialog';
import { ask } from '@/components/ui/questions';
import { layout } from '@/components/ui/Screen';
import { announce } from '@/components/ui/toasts';
import { Type } from '@/components/ui/Type';
import { usePalette } from '@/hooks/use-palette';
import type { PlacedFile } from '@/lib/files/place-import';
import type { ImportBatch } from '@/lib/files/read-import';
import { fileNameOf } from '@/lib/model/records';
import type { AddonVersion } from '@/lib/script';
import { countOf, listSome } from '@/lib/text/words';
import { openDialog } from '@/store/dialog-store';
import { importAsProject, importIntoProject, pickAndRead } from '@/store/import-actions';
import { currentProject } from '@/store/project-store';
import { VERSION_OPTIONS } from './options';

export const IMPORT_FAILED =
  'The import could not be stored, and nothing was changed. Check that the device has free space.';

/** A quick import shows no progress, which would only flicker. */
const PATIENCE_MS = 200;
const FILES_PER_UPDATE = 10;

function Progress({ text }: { text: StoreApi<string> }): ReactElement {
  return (
    <Dialog title="Importing" onDismiss={() => undefined}>
      <View role="progressbar" aria-label="Import" style={layout.row}>
        <ActivityIndicator color={usePalette().accent} />
        <Type kind="quote">{useStore(text)}</Type>
      </View>
    </Dialog>
  );
}

/** The dialog opens a moment after the work's first report, and closes with the work. */
async function withProgress<Result>(work: (report: (text: string) => void) => Promise<Result>): Promise<Result> {
  const text = createStore(() => '');
  let timer: ReturnType<typeof setTimeout> | undefined;
  let close: (() => void) | undefined;
  const show = (): void =>
    void openDialog((closeDialog) => {
      close = closeDialog;
      return <Progress text={text} />;
    });
  try {
    return await work((update) => {
      text.setState(update);
      timer ??= setTimeout(show, PATIENCE_MS);
    });
  } finally {
    clearTimeout(timer);
    close?.();
  }
}

const read = (): Promise<ImportBatch | null> =>
  withProgress((report) =>
    pickAndRead(
      (done, total) =>
        done % FILES_PER_UPDATE === 0 && report(done === 0 ? 'Reading…' : `Read ${done} of ${total} files`),
    ),
  );

const store = <Result,>(batch: ImportBatch, work: () => Promise<Result>): Promise<Result> =>
  withProgress((report) => {
    report(`Storing ${countOf(batch.files.length, 'file')}`);
    return work();
  });

async function tellOutcome({ refused }: ImportBatch, placed: readonly PlacedFile[], note?: string): Promise<void> {
  const title = placed.length > 0 ? `Imported ${countOf(placed.length, 'file')}` : 'Nothing was imported';
  const renamed = placed
    .filter((file) => file.renamedFrom !== null)
    .map((file) => `${file.sourcePath ?? fileNameOf({ name: file.renamedFrom! })} → ${fileNameOf(file)}`);
  const parts = [
    refused.length > 0 &&
      `Refused:\n${listSome(
        refused.map(({ name, reason }) => `${name}: ${reason}`),
        200,
      )}`,
    renamed.length > 0 && `Renamed, as the name was taken:\n${listSome(renamed, 200)}`,
    note,
  ].filter(Boolean);
  if (parts.length === 0) announce(title);
  else await ask(title, parts.join('\n\n'), [{ label: 'OK', value: true, look: 'primary' }]);
}

const askVersion = (): Promise<AddonVersion | null | undefined> =>
  ask<AddonVersion | null>(
    'Which Dialogue Manager?',
    'Choose the version of the addon in your game. Version 3 also serves older ones. You can change this later.',
    [{ label: 'Cancel', value: null }, ...[...VERSION_OPTIONS].reverse()],
  );

export async function importNewProject(open: (projectId: string) => Promise<void>): Promise<void> {
  const batch = await read();
  if (!batch) return;
  if (batch.files.length === 0) return tellOutcome(batch, []);
  const version = batch.addonVersion ?? (await askVersion());
  if (!version) return;
  const { projectId, placed } = await store(batch, () => importAsProject(batch, version));
  await open(projectId);
  await tellOutcome(batch, placed);
}

export async function importMoreFiles(): Promise<void> {
  const batch = await read();
  if (!batch) return;
  const placed = batch.files.length > 0 ? await store(batch, () => importIntoProject(batch)) : [];
  const { addonVersion } = currentProject();
  const differs = batch.addonVersion !== null && batch.addonVersion !== addonVersion;
  await tellOutcome(
    batch,
    placed,
    differs
      ? `The zip holds version ${batch.addonVersion} of the addon. This project is set to version ${addonVersion}.`
      : undefined,
  );
}
