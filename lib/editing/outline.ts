import { startsOf, type Names } from '@/lib/game';
import type { LintProblem } from '@/lib/lint';
import { lineAt, speakersOf, type Project, type Script } from '@/lib/project';
import { contextOf, type CodeContext } from '@/lib/typing';

/** The names that the editor offers in a file. */
export interface Outline {
  /** What a jump could name. */
  targets: readonly string[];
  /** Null until the project is read. */
  code: { context: CodeContext; project: Project; usings: readonly string[] } | null;
  /** The Cast and the file's speakers, most used first. */
  speakers: readonly string[];
  /** The cues at which the game starts the file. */
  started: ReadonlySet<string>;
}

export const EMPTY_OUTLINE: Outline = { targets: [], code: null, speakers: [], started: new Set() };

interface Sources {
  project: Project;
  names: Names;
  cast: readonly string[];
  /** The file's own. */
  problems: readonly LintProblem[];
}

function chipsOf(script: Script, { cast, problems }: Sources): string[] {
  const uses = new Map(cast.map((name) => [name, 0]));
  for (const [name, count] of speakersOf(script)) uses.set(name, count);
  // A chip would spread the slip.
  for (const { line, column } of problems.filter(({ code }) => code === 'misspelt_name')) {
    const { speaker, speechStart } = lineAt(script, line);
    if (column <= speechStart) uses.delete(speaker);
  }
  return [...uses].sort((a, b) => b[1] - a[1]).map(([name]) => name);
}

export function outlineOf(script: Script, sources: Sources): Outline {
  const { project, names } = sources;
  const context = contextOf(script, project, names);
  return {
    targets: project.targetsFrom(script),
    code: { context, project, usings: script.usings },
    speakers: chipsOf(script, sources),
    started: new Set(startsOf(names.game, script.path).flatMap(({ cue }) => cue || [])),
  };
}
