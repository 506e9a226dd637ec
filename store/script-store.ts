import { create } from 'zustand';
import type { LintProblem } from '@/lib/lint';
import { pathOf } from '@/lib/model/records';
import type { PlayFile } from '@/lib/play';
import { linesOf } from '@/lib/project';
import { useProject } from './project-store';
import { analysed, useWorkspace, type Workspace } from './workspace-store';

export { lintNow, setText, textOf } from './workspace-store';

/** The workspace in its former shape, for the callers that have yet to move. */
interface Scripts {
  status: Workspace['status'];
  problems: ReadonlyMap<string, readonly LintProblem[]>;
  linted: ReadonlyMap<string, string>;
}

export const useScripts = create<Scripts>(() => ({ status: 'loading', problems: new Map(), linted: new Map() }));

export const readFiles = (): PlayFile[] =>
  useProject.getState().files.map((file) => ({
    id: file.id,
    path: pathOf(file),
    lines: () => {
      const script = useWorkspace.getState().analysis?.project.script(file.id);
      return script ? linesOf(script) : [];
    },
  }));

export const scriptsLoaded = (): Promise<unknown> => analysed().catch(() => undefined);

useWorkspace.subscribe(({ status, analysis }, previous) => {
  if (status === previous.status && analysis === previous.analysis) return;
  const reports = [...(analysis?.reports ?? [])];
  const problems = new Map(reports.map(([id, report]) => [id, report.problems]));
  useScripts.setState({ status, problems, linted: analysis?.texts ?? new Map() });
});
