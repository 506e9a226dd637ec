import { countSpeakers, resolveImport, type Line } from '@/lib/script';

/** The names in a file that the editor offers back. */
export interface Outline {
  /** Its own cues, and then the imported ones as `alias/cue`. */
  cues: readonly string[];
  usings: readonly string[];
  /** The Cast and the file's speakers, most used first. */
  speakers: readonly string[];
}

export const EMPTY_OUTLINE: Outline = { cues: [], usings: [], speakers: [] };

export interface ReadFile {
  path: string;
  lines(): readonly Line[];
}

const namesOf = (lines: readonly Line[], kind: Line['kind']): string[] =>
  lines.filter((line) => line.kind === kind).map((line) => line.name);

export function outlineOf(lines: readonly Line[], files: readonly ReadFile[], cast: readonly string[]): Outline {
  const imported = lines
    .filter((line) => line.importPath !== '')
    .flatMap((line) =>
      namesOf(resolveImport(line.importPath, files)?.lines() ?? [], 'cue').map((cue) => `${line.name}/${cue}`),
    );
  const uses = countSpeakers(lines, new Map(cast.map((name) => [name, 0])));
  return {
    cues: [...new Set([...namesOf(lines, 'cue'), ...imported])],
    usings: namesOf(lines, 'using'),
    speakers: [...uses].sort((a, b) => b[1] - a[1]).map(([name]) => name),
  };
}
