import { groupBy, oncePer } from '@/lib/collections';
import type { Fix, LintProblem } from '@/lib/lint';
import type { StoredProject } from '@/lib/model/records';
import { UserError } from '@/lib/model/user-error';
import { editsOf, mergeFixes, retyping, type MergedFix } from '@/lib/problems';
import type { Tables } from '@/lib/storage/repository';
import { writeDeclarations } from './state-actions';
import { Step, textChanges } from './step';
import { useWorkspace, type Analysis } from './workspace-store';

/** One way to fix a problem and all those like it. */
export interface FixForAll extends MergedFix {
  step: Step;
}

async function writeRecords(fix: Fix, tables: Tables, project: StoredProject): Promise<void> {
  if (fix.kind === 'declare') return writeDeclarations(tables, project, fix.declarations);
  if (fix.kind === 'version') return tables.projects.update(project.id, { addonVersion: fix.addonVersion });
  if (fix.kind !== 'shortcut') return;
  const global = (await tables.globals.list(project.id)).find(({ autoloadName }) => autoloadName === fix.autoloadName);
  if (!global) throw new UserError(`${fix.autoloadName} is not in the Game State, so nothing was changed.`);
  await tables.globals.update(global.id, { shortcut: true });
}

const stepOf = (fix: Fix, { texts, project }: Analysis): Step =>
  new Step({
    texts: textChanges(texts, editsOf(fix)),
    earlier: fix.follows && retyping(fix.follows, project),
    write: fix.kind === 'edit' ? undefined : (tables, stored) => writeRecords(fix, tables, stored),
  });

/** A problem's lines and offsets only hold for the texts that were linted, so one of an earlier lint is refused. */
export function analysisHolding(problem: LintProblem): Analysis {
  const { analysis } = useWorkspace.getState();
  if (!analysis?.reports.get(problem.fileId)?.problems.includes(problem))
    throw new UserError('The text has changed since this was offered, so nothing was changed.');
  return analysis;
}

export const stepForFix = (problem: LintProblem, fix: Fix): Step => stepOf(fix, analysisHolding(problem));

const byCause = oncePer(({ reports }: Analysis) =>
  groupBy(
    [...reports.values()].flatMap(({ problems }) => problems),
    ({ cause }) => cause,
  ),
);

/** The problems of its cause that are shown, in every file. */
export const problemsLike = ({ cause }: LintProblem, analysis: Analysis): readonly LintProblem[] =>
  byCause(analysis).get(cause) ?? [];

/** The ways to fix it and the others of its cause, best first, and how many problems those are. */
export async function fixesForAllLike(problem: LintProblem): Promise<{ alike: number; offers: FixForAll[] }> {
  const analysis = analysisHolding(problem);
  const group = problemsLike(problem, analysis);
  const merged = await mergeFixes(problem, group);
  return { alike: group.length, offers: merged.map((each) => ({ ...each, step: stepOf(each.fix, analysis) })) };
}
