import { choose, type Choice } from '@/components/ui/questions';
import { announce, attempt } from '@/components/ui/toasts';
import { countOf } from '@/lib/text/words';
import { addLeftOut, importAsProject, importIntoProject, type ImportKind } from '@/store/import-actions';
import { currentProject } from '@/store/project-store';
import { undoLastImport } from '@/store/undo-import-actions';
import { showImportReport } from './transfer/import-report';
import { withPrompts } from './transfer/with-prompts';

export const IMPORT_FAILED = 'The import failed, and nothing was changed. Check that the device has free space.';

const KINDS: Choice<ImportKind>[] = [
  { label: 'Files or a zip', value: 'files', icon: 'folder-zip' },
  { label: 'Game folder', value: 'folder', icon: 'folder-open' },
];

export async function importNewProject(open: (projectId: string) => Promise<void>): Promise<void> {
  const kind = await choose('Import', KINDS);
  const imported = kind && (await withPrompts('Importing', (prompts) => importAsProject(kind, prompts)));
  if (!imported) return;
  if (imported.projectId) await open(imported.projectId);
  await showImportReport(imported.report);
}

export const runUndoImport = (): void =>
  attempt(async () => (await withPrompts('Undoing', undoLastImport)) && announce('The last import was undone'));

async function bringIn(kind: ImportKind | 'linked'): Promise<void> {
  const title = kind === 'linked' ? 'Updating' : 'Importing';
  const report = await withPrompts(title, (prompts) => importIntoProject(kind, prompts));
  if (!report) return;
  const undo = report.isUndoable ? runUndoImport : undefined;
  const wanted = await showImportReport(report, { projectVersion: currentProject().addonVersion, undo });
  if (wanted.length > 0 && (await withPrompts(title, (prompts) => addLeftOut(wanted, report, prompts))))
    announce(`Added ${countOf(wanted.length, 'file')}`);
}

export const updateFromFolder = (): Promise<void> => bringIn('linked');

export async function importMoreFiles(): Promise<void> {
  const { folderUri, lastImportAt } = currentProject();
  const choices: Choice<ImportKind | 'linked' | 'undo'>[] = [...KINDS];
  if (folderUri !== null) choices.unshift({ label: 'Update from folder', value: 'linked', icon: 'sync' });
  if (lastImportAt !== null) choices.push({ label: 'Undo last import', value: 'undo', icon: 'undo' });
  const kind = await choose('Import', choices);
  if (kind === 'undo') runUndoImport();
  else if (kind) await bringIn(kind);
}
