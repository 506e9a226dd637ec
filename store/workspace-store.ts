import { create } from 'zustand';
import type { IgnoredWarning } from '@/lib/model/records';
import { UserError } from '@/lib/model/user-error';
import { createPacer } from '@/lib/pacer';
import { IgnoreFollower } from '@/lib/problems';
import { Analyser, type Analysis, type Texts } from './analysis';
import { queueSave, unsavedText } from './autosave-store';
import { storeCounts, storeIgnoreMoves } from './bookkeeping';
import { currentProject, useProject } from './project-store';
import { services } from './services';
import { useSettings } from './settings-store';

export type { Analysis } from './analysis';

/** The open project's texts, and all that is derived from them. It follows the project store, and never writes to it. */
export interface Workspace {
  status: 'loading' | 'ready' | 'failed';
  /** As the writer has them now, saved or not. */
  texts: Texts;
  /** Their lines are those of the analysis's texts. Null until they are read. */
  ignores: readonly IgnoredWarning[] | null;
  /** Null until the first lint. */
  analysis: Analysis | null;
}

const LOADING: Workspace = { status: 'loading', texts: new Map(), ignores: null, analysis: null };
const LINT_DELAY_MS = 300;
/** Up to this many files are fetched one by one, and more in a single query. */
const FEW_FILES = 8;

export const useWorkspace = create<Workspace>(() => LOADING);

let analyser = new Analyser();
let ignoreFollower = new IgnoreFollower();
let lintTimer: ReturnType<typeof setTimeout> | undefined;
/** The pass over the whole project that is under way, and whether it must start again. */
let pass: Promise<void> | null = null;
let isPassStale = false;

/** Changes texts on screen. Storing and linting them is left to the caller. */
export function showTexts(changed: Texts): void {
  if (changed.size === 0) return;
  const texts = new Map(useWorkspace.getState().texts);
  for (const [fileId, text] of changed) texts.set(fileId, text);
  useWorkspace.setState({ texts });
}

/** Swaps ignores on screen, while their lines are still the ones that were linted. Storing them is left to the caller. */
export function showIgnores(removed: readonly IgnoredWarning[], added: readonly IgnoredWarning[]): void {
  const kept = useWorkspace.getState().ignores?.filter(({ id }) => !removed.some((old) => old.id === id));
  if (!kept) return;
  useWorkspace.setState({ ignores: [...kept, ...added] });
  lintNow();
}

/** Typing: it is saved and linted on timers, so that a key press waits for neither. */
export function setText(fileId: string, text: string): void {
  queueSave(currentProject().id, { fileId, from: useWorkspace.getState().texts.get(fileId)!, to: text });
  showTexts(new Map([[fileId, text]]));
  clearTimeout(lintTimer);
  lintTimer = setTimeout(relint, LINT_DELAY_MS);
}

/** Shows stored texts, but never over one that is already here, nor for a file that has left the open project. */
function showStored(stored: readonly { id: string; content: string }[]): void {
  const { texts } = useWorkspace.getState();
  const open = new Set(useProject.getState().files.map(({ id }) => id));
  const fresh = stored.filter(({ id }) => open.has(id) && !texts.has(id));
  showTexts(new Map(fresh.map(({ id, content }) => [id, unsavedText(id) ?? content])));
}

export async function textOf(fileId: string): Promise<string> {
  if (!useWorkspace.getState().texts.has(fileId)) {
    const file = await services.repository.read((tables) => tables.files.get(fileId));
    if (file) showStored([file]);
  }
  const text = useWorkspace.getState().texts.get(fileId);
  if (text === undefined) throw new Error('The file has gone.');
  return text;
}

/** Every file's text as the writer has it now. It does not wait for lint. */
export async function allTexts(): Promise<Texts> {
  const { id: projectId } = currentProject();
  const { texts } = useWorkspace.getState();
  const missing = useProject.getState().files.filter(({ id }) => !texts.has(id));
  if (missing.length > FEW_FILES) showStored(await services.repository.read((tables) => tables.files.list(projectId)));
  else await Promise.all(missing.map(({ id }) => textOf(id)));
  return useWorkspace.getState().texts;
}

async function loadIgnores(projectId: string): Promise<void> {
  if (useWorkspace.getState().ignores) return;
  const ignores = await services.repository.read((tables) => tables.ignores.listInProject(projectId));
  if (useProject.getState().project?.id === projectId) useWorkspace.setState({ ignores });
}

function publish(): void {
  const records = useProject.getState();
  const { texts, ignores: placed, analysis: previous } = useWorkspace.getState();
  const ignores = ignoreFollower.follow(placed!, previous?.texts, texts);
  const analysis = analyser.analyse({ records, texts }, ignores, useSettings.getState().warningsOn);
  useWorkspace.setState({ status: 'ready', ignores, analysis });
  storeIgnoreMoves(placed!, ignores);
  storeCounts(records.files, previous, analysis);
}

/** Lints an edit at once. A pass that is under way ends with the newest texts, so it is left to do so. */
export function lintNow(): void {
  clearTimeout(lintTimer);
  if (!pass && useWorkspace.getState().status === 'ready') publish();
}

async function passOver(projectId: string): Promise<void> {
  await Promise.all([allTexts(), loadIgnores(projectId)]);
  const pace = createPacer();
  const pieces = analyser.prepare({ records: useProject.getState(), texts: useWorkspace.getState().texts });
  while (!isPassStale && !pieces.next().done) await pace();
}

async function passUntilCurrent(): Promise<void> {
  let hasFailed: boolean;
  do {
    // Changes made in one go share a pass.
    await Promise.resolve();
    isPassStale = false;
    const { project } = useProject.getState();
    hasFailed = project
      ? await passOver(project.id).then(
          () => false,
          () => true,
        )
      : false;
  } while (isPassStale);
  pass = null;
  if (hasFailed) useWorkspace.setState({ status: 'failed' });
  else if (useProject.getState().project) publish();
}

/** Lints what has changed, which may be every file, letting the screen draw meanwhile. */
export function relint(): Promise<void> {
  isPassStale = true;
  return (pass ??= passUntilCurrent());
}

/** Waits for the pass that is under way, however it ends. */
export async function linted(): Promise<void> {
  while (pass) await pass;
}

/** The analysis of the texts as they are now, once they are all at hand. */
export async function analysed(): Promise<Analysis> {
  if (useWorkspace.getState().status === 'failed') void relint();
  while (pass) await pass;
  if (useWorkspace.getState().analysis?.texts !== useWorkspace.getState().texts) lintNow();
  const { status, analysis } = useWorkspace.getState();
  if (status !== 'ready' || !analysis) throw new UserError('Some files could not be read. Open the project again.');
  return analysis;
}

useProject.subscribe((records, previous) => {
  if (records.revision === previous.revision) return;
  const { texts } = useWorkspace.getState();
  if (records.project?.id !== previous.project?.id) {
    analyser = new Analyser();
    ignoreFollower = new IgnoreFollower();
    useWorkspace.setState(LOADING);
  } else {
    const kept = records.files.filter(({ id }) => texts.has(id));
    if (kept.length < texts.size) useWorkspace.setState({ texts: new Map(kept.map(({ id }) => [id, texts.get(id)!])) });
  }
  void relint();
});

useSettings.subscribe((settings, previous) => settings.warningsOn !== previous.warningsOn && lintNow());
