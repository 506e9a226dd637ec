import { choose, type Choice } from '@/components/ui/questions';
import { importAsProject, importIntoProject, type ImportKind } from '@/store/import-actions';
import { currentProject } from '@/store/project-store';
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

async function bringIn(kind: ImportKind | 'linked'): Promise<void> {
  const title = kind === 'linked' ? 'Updating' : 'Importing';
  const report = await withPrompts(title, (prompts) => importIntoProject(kind, prompts));
  if (report) await showImportReport(report, currentProject().addonVersion);
}

export const updateFromFolder = (): Promise<void> => bringIn('linked');

export async function importMoreFiles(): Promise<void> {
  const update: Choice<'linked'>[] = currentProject().folderUri
    ? [{ label: 'Update from folder', value: 'linked', icon: 'sync' }]
    : [];
  const kind = await choose<ImportKind | 'linked'>('Import', [...update, ...KINDS]);
  if (kind) await bringIn(kind);
}
