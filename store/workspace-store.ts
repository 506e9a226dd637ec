import { create } from 'zustand';
import type { IgnoredWarning } from '@/lib/model/records';
import { UserError } from '@/lib/model/user-error';
import { createPacer, inSlices } from '@/lib/pacer';
import type { Pausing } from '@/lib/pausing';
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
/** The lint that is under way. Whatever outdates it takes its place, or clears it, and it stops at its next pause. */
let pass: { done: Promise<void> } | null = null;
/** Something has changed that the analysis does not show yet. */
let isOutdated = false;

/** Changes texts on screen. Storing and linting them is left to the caller. */
export function showTexts(changed: Texts): void {
  if (changed.size === 0) return;
  const texts = new Map(useWorkspace.getState().texts);
  for (const [fileId, text] of changed) texts.set(fileId, text);
  isOutdated = true;
  useWorkspace.setState({ texts });
}

/** Swaps ignores on screen, while their lines are still the ones that were linted. Storing them is left to the caller. */
export function showIgnores(removed: readonly IgnoredWarning[], added: readonly IgnoredWarning[]): void {
  const kept = useWorkspace.getState().ignores?.filter(({ id }) => !removed.some((old) => old.id === id));
  if (!kept) return;
  useWorkspace.setState({ ignores: [...kept, ...added] });
  lintNow();
}

/** Typing: it is saved and linted on timers, so that a key press waits for neither, and it stops the lint that it outdates. */
export function setText(fileId: string, text: string): void {
  queueSave(currentProject().id, { fileId, from: useWorkspace.getState().texts.get(fileId)!, to: text });
  showTexts(new Map([[fileId, text]]));
  pass = null;
  clearTimeout(lintTimer);
  lintTimer = setTimeout(lintNow, LINT_DELAY_MS);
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

function* lintAndPublish(): Pausing {
  const records = useProject.getState();
  const linted = yield* analyser.lint({ records, texts: useWorkspace.getState().texts });
  const { texts, ignores: placed, analysis: previous } = useWorkspace.getState();
  // A step that changed the texts meanwhile asks for a lint of its own.
  if (texts !== linted.texts) return;
  const ignores = ignoreFollower.follow(placed!, previous?.texts, texts);
  const analysis = analyser.analyse(linted, ignores, useSettings.getState().warningsOn);
  isOutdated = false;
  useWorkspace.setState({ status: 'ready', ignores, analysis });
  storeIgnoreMoves(placed!, ignores);
  storeCounts(records.files, previous, analysis);
}

function isAllAtHand(): boolean {
  const { texts, ignores } = useWorkspace.getState();
  return ignores !== null && useProject.getState().files.every(({ id }) => texts.has(id));
}

async function runPass(isCurrent: () => boolean, waitFor?: Promise<void>): Promise<void> {
  try {
    if (waitFor) await waitFor;
    const { project } = useProject.getState();
    if (!project) return;
    if (isCurrent() && !isAllAtHand()) await Promise.all([allTexts(), loadIgnores(project.id)]);
    if (isCurrent()) await inSlices(lintAndPublish(), createPacer(), isCurrent);
  } catch {
    if (isCurrent()) useWorkspace.setState({ status: 'failed' });
  } finally {
    if (isCurrent()) pass = null;
  }
}

function startPass(waitFor?: Promise<void>): void {
  clearTimeout(lintTimer);
  isOutdated = true;
  const own = (pass = { done: Promise.resolve() });
  own.done = runPass(() => pass === own, waitFor);
}

/** Lints what has changed, letting the screen draw meanwhile. An ordinary edit is done within the call. */
export const lintNow = (): void => startPass();

/** The same, once the present work is over, so that changes made in one go share a lint. */
export const relint = (): void => startPass(Promise.resolve());

/** Waits for the lint that is under way, however it ends. */
export async function linted(): Promise<void> {
  while (pass) await pass.done;
}

/** The analysis of the texts as they are now, once they are all at hand. */
export async function analysed(): Promise<Analysis> {
  while (isOutdated && useProject.getState().project) {
    if (!pass) lintNow();
    await linted();
    if (useWorkspace.getState().status === 'failed') break;
  }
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
  relint();
});

useSettings.subscribe((settings, previous) => settings.warningsOn !== previous.warningsOn && lintNow());
