import { Names, type DeclaredGlobal, type Game } from '@/lib/game';
import { ProjectReader, type SourceFile } from '@/lib/project';
import type { AddonVersion } from '@/lib/script';
import { ProjectLinter } from './linter';
import type { LintProblem } from './problem';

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

  /** The problems in file, line and column order. */
  lint({ files, globals, game, cast, addonVersion }: LintInput): LintProblem[] {
    const key = JSON.stringify(globals);
    if (this.known?.key !== key || this.known.names.game !== game)
      this.known = { key, names: new Names(globals, game) };
    const project = this.reader.read(files, addonVersion, game?.dialogueUids);
    return [...this.linter.lint(project, { names: this.known.names, cast }).values()].flat();
  }
}

const sharedLinter = new Linter();

export const lintProject = (input: LintInput): LintProblem[] => sharedLinter.lint(input);
