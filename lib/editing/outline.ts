import { oncePer } from '@/lib/collections';
import type { Names, Scope } from '@/lib/game';
import type { LintProblem } from '@/lib/lint';
import { partAt, type Project, type Script, type Section } from '@/lib/project';
import { countSpeakers } from '@/lib/script';

/** The names that the editor offers in a file. */
export interface Outline {
  /** What a jump could name. */
  targets: readonly string[];
  /** Null until the project is read. */
  scope: Scope | null;
  /** The Cast and the file's speakers, most used first. */
  speakers: readonly string[];
}

export const EMPTY_OUTLINE: Outline = { targets: [], scope: null, speakers: [] };

interface Sources {
  project: Project;
  names: Names;
  cast: readonly string[];
  /** The file's own. */
  problems: readonly LintProblem[];
}

const speakersIn = oncePer((section: Section) => countSpeakers(section.lines));

function speakersOf(script: Script, { cast, problems }: Sources): string[] {
  const uses = new Map(cast.map((name) => [name, 0]));
  for (const { section } of script.parts) {
    for (const [name, count] of speakersIn(section)) uses.set(name, (uses.get(name) ?? 0) + count);
  }
  // A chip would spread the slip.
  for (const { line, column } of problems.filter(({ code }) => code === 'misspelt_name')) {
    const { section, firstLine } = partAt(script, line - 1);
    const { speaker, speechStart } = section.lines[line - 1 - firstLine];
    if (column <= speechStart) uses.delete(speaker);
  }
  return [...uses].sort((a, b) => b[1] - a[1]).map(([name]) => name);
}

export const outlineOf = (script: Script, sources: Sources): Outline => ({
  targets: sources.project.targetsFrom(script),
  scope: sources.names.scope(script.usings),
  speakers: speakersOf(script, sources),
});
