import type { Fix, LintProblem } from '@/lib/lint';
import { UserError } from '@/lib/model/user-error';
import { Step, textChanges } from './step';
import { useWorkspace } from './workspace-store';

/** A fix's offsets only hold for the texts that were linted, so it is refused for a problem of an earlier lint. */
export function stepForFix(problem: LintProblem, { edits = [], addonVersion }: Fix): Step {
  const { analysis } = useWorkspace.getState();
  if (!analysis?.reports.get(problem.fileId)?.problems.includes(problem))
    throw new UserError('The text has changed since this fix was offered, so nothing was changed.');
  return new Step({
    texts: textChanges(
      analysis.texts,
      edits.map((edit) => ({ fileId: problem.fileId, ...edit })),
    ),
    write: addonVersion && ((tables, { id }) => tables.projects.update(id, { addonVersion })),
  });
}
