import { Names, type DeclaredGlobal, type Game } from '@/lib/game';
import { linesOf, ProjectReader, type SourceFile } from '@/lib/project';
import type { AddonVersion, Line } from '@/lib/script';
import { ProjectLinter } from './linter';
import type { LintProblem } from './problem';

export type { DeclaredGlobal, DeclaredMember } from '@/lib/game';
export type { RenamedCue } from './handlers/handler';
export { ProjectLinter, type LintSettings } from './linter';
export * from './problem';

export interface LintInput {
  files: readonly SourceFile[];
  globals: readonly DeclaredGlobal[];
  game?: Game;
  cast?: readonly string[];
  addonVersion: AddonVersion;
}

/** Lint for a caller that has only texts. It keeps what it has read between calls. */
export class Linter {
  private readonly reader = new ProjectReader();
  private readonly linter = new ProjectLinter();
  private known: { key: string; names: Names } | undefined;
  private latest?: ReturnType<ProjectReader['read']>;

  /** The problems in file, line and column order. */
  lint({ files, globals, game, cast, addonVersion }: LintInput): LintProblem[] {
    const key = JSON.stringify(globals);
    if (this.known?.key !== key || this.known.names.game !== game)
      this.known = { key, names: new Names(globals, game) };
    const project = (this.latest = this.reader.read(files, addonVersion, game?.dialogueUids));
    return [...this.linter.lint(project, { names: this.known.names, cast }).values()].flat();
  }

  prepare(file: SourceFile, input: Omit<LintInput, 'files'>): void {
    this.reader.prepare(file, input.addonVersion);
  }

  linesOf(fileId: string): Line[] {
    const script = this.latest?.script(fileId);
    return script ? linesOf(script) : [];
  }
}

const sharedLinter = new Linter();

export const lintProject = (input: LintInput): LintProblem[] => sharedLinter.lint(input);
