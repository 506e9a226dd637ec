import { create } from 'zustand';
import { countBySeverity, Linter, type LintProblem } from '@/lib/lint';
import { pathOf, type FileSummary } from '@/lib/model/records';
import { createPacer } from '@/lib/pacer';
import type { PlayFile } from '@/lib/play';
import { unsavedText } from './autosave-store';
import { patchFiles, useProject, type OpenProject } from './project-store';
import { services } from './services';

/** The open project's text, and what the linter makes of it. It follows the project store. */
interface Scripts {
  status: 'loading' | 'ready' | 'failed';
  problems: ReadonlyMap<string, readonly LintProblem[]>;
  /** The text that each file's problems refer to. */
  linted: ReadonlyMap<string, string>;
}

const LOADING: Scripts = { status: 'loading', problems: new Map(), linted: new Map() };

export const useScripts = create<Scripts>(() => LOADING);

/** Up to this many files are fetched one by one, and more in a single query. */
const FEW_FILES = 8;

let linter = new Linter();
let texts = new Map<string, string>();
let latestSync = Promise.resolve();

export async function textOf(fileId: string): Promise<string> {
  const known = texts;
  if (!known.has(fileId)) {
    const file = await services.repository.read((tables) => tables.files.get(fileId));
    if (!file) throw new Error('The file has gone.');
    if (!known.has(fileId)) known.set(fileId, unsavedText(fileId) ?? file.content);
  }
  return known.get(fileId)!;
}

export function setText(fileId: string, text: string): void {
  texts.set(fileId, text);
}

export const readFiles = (): PlayFile[] =>
  useProject
    .getState()
    .files.map((file) => ({ id: file.id, path: pathOf(file), lines: () => linter.linesOf(file.id) }));

/** Resolves when every file's text is at hand. */
export const scriptsLoaded = (): Promise<void> => latestSync;

const lintFileOf = (file: FileSummary) => ({ id: file.id, path: pathOf(file), content: texts.get(file.id)! });

function storeCounts(files: readonly FileSummary[], problems: Scripts['problems']): void {
  const changes = new Map<string, Partial<FileSummary>>();
  for (const file of files) {
    const { error: errorCount, warning: warningCount } = countBySeverity(problems.get(file.id) ?? []);
    if (errorCount !== file.errorCount || warningCount !== file.warningCount)
      changes.set(file.id, { errorCount, warningCount });
  }
  if (changes.size === 0) return;
  patchFiles(changes);
  // The stored counts only draw the list before the next lint, so a failure here loses nothing.
  services.repository
    .write(async (tables) => {
      for (const [id, counts] of changes) await tables.files.update(id, counts);
    })
    .catch(() => undefined);
}

export function lintNow(): void {
  const { project, files, globals } = useProject.getState();
  if (!project || !files.every((file) => texts.has(file.id))) return;
  const problems = new Map<string, LintProblem[]>(files.map((file) => [file.id, []]));
  for (const problem of linter.lint({ files: files.map(lintFileOf), globals, addonVersion: project.addonVersion })) {
    problems.get(problem.fileId)!.push(problem);
  }
  useScripts.setState({ status: 'ready', problems, linted: new Map(texts) });
  storeCounts(files, problems);
}

async function sync({ project, files, globals }: OpenProject): Promise<void> {
  if (!project) return;
  const [known, reader] = [texts, linter];
  const missing = files.filter((file) => !known.has(file.id));
  if (missing.length > FEW_FILES) {
    const all = await services.repository.read((tables) => tables.files.list(project.id));
    for (const { id, content } of all) if (!known.has(id)) known.set(id, unsavedText(id) ?? content);
  } else {
    await Promise.all(missing.map((file) => textOf(file.id)));
  }
  const pace = createPacer();
  for (const file of files) {
    if (reader !== linter || !known.has(file.id)) return;
    reader.prepare(lintFileOf(file), { globals, addonVersion: project.addonVersion });
    await pace();
  }
  lintNow();
}

useProject.subscribe((state, previous) => {
  if (state.project?.id !== previous.project?.id) {
    linter = new Linter();
    texts = new Map();
    useScripts.setState(LOADING);
  }
  // The globals are read anew with every stored change, and kept by the patches that linting itself makes.
  if (state.globals === previous.globals) return;
  latestSync = latestSync
    .then(() => sync(useProject.getState()))
    .catch(() => useScripts.setState({ status: 'failed' }));
});
