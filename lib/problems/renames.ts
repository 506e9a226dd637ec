import { sameItems } from '@/lib/collections';
import type { RenamedCue } from '@/lib/lint';
import type { Project, Script } from '@/lib/project';
import { nameSpan } from '@/lib/script';
import { applyEdits, replacement, shifted } from '@/lib/text/edits';
import { followLines } from './follow-lines';

/** The line of a cue whose name has gone while something still jumped to it. */
interface Watched {
  from: string;
  /** Counted from 0. Halfway through the typing, it may be no cue at all. */
  line: number;
}

/** Stands for a cue line of any name. No script holds a NUL. */
const ANY_CUE = '\0';

const cuesByLine = ({ cues, repeatedCues }: Script): Map<number, string> =>
  new Map([...cues.values(), ...repeatedCues].map(({ index, line }) => [index, line.name]));

function newlyLost(project: Project, before: Script, after: Script): Watched[] {
  const lost = [...before.cues].filter(([name]) => !after.cues.has(name));
  const references = lost.length > 0 ? project.referencesInto(before) : null;
  return lost.filter(([name]) => references!.has(name)).map(([from, { index }]) => ({ from, line: index }));
}

/** A line that was edited is known by its place: alone in having changed, or a new cue over the same scene. */
function follow(watched: readonly Watched[], before: Script, after: Script): Watched[] {
  const [olds, news] = [before.content.split('\n'), after.content.split('\n')];
  const lines = watched.map(({ line }) => line);
  const changed = olds.length === news.length ? olds.filter((text, index) => text !== news[index]).length : Infinity;
  if (changed <= 1) return [...watched];

  const unchanged = followLines(olds, news, lines);
  const oldCues = cuesByLine(before);
  for (const line of lines) if (!after.cues.has(oldCues.get(line) ?? '')) olds[line] = ANY_CUE;
  for (const [line, name] of cuesByLine(after)) if (!before.cues.has(name)) news[line] = ANY_CUE;
  const renamed = followLines(olds, news, lines, 'same scene');
  return watched.flatMap(({ from, line: was }) => {
    const line = renamed.get(was) ?? unchanged.get(was);
    return line === undefined ? [] : { from, line };
  });
}

const keyOf = ({ fileId, from, to }: RenamedCue): string => `${fileId}\n${from}\n${to}`;

/** Notices, from a project's successive versions, the cues that have been given another name. */
export class RenameWatcher {
  private project: Project | undefined;
  private readonly watched = new Map<string, { lines: Watched[]; renames: RenamedCue[] }>();
  private renames: readonly RenamedCue[] = [];

  /** The same list comes back for as long as it holds. A rename ends when its old name is a cue again. */
  see(project: Project): readonly RenamedCue[] {
    const earlier = this.project;
    this.project = project;
    if (!earlier || earlier === project) return this.renames;
    for (const after of project.scripts) {
      const before = earlier.script(after.id);
      if (before && before.content !== after.content) this.update(earlier, before, after);
    }
    const renames = [...this.watched.values()].flatMap((file) => file.renames);
    if (!sameItems(renames.map(keyOf), this.renames.map(keyOf))) this.renames = renames;
    return this.renames;
  }

  /** To show a text that is only being tried. */
  copy(): RenameWatcher {
    return Object.assign(new RenameWatcher(), this, { watched: new Map(this.watched) });
  }

  private update(earlier: Project, before: Script, after: Script): void {
    const fileId = after.id;
    const kept = this.watched.get(fileId)?.lines.filter(({ from }) => !after.cues.has(from)) ?? [];
    const watched = [...kept, ...newlyLost(earlier, before, after)];
    if (watched.length === 0) return void this.watched.delete(fileId);
    const lines = follow(watched, before, after);
    const names = cuesByLine(after);
    const renames = lines.flatMap(({ from, line }) => (names.has(line) ? { fileId, from, to: names.get(line)! } : []));
    this.watched.set(fileId, { lines, renames });
  }
}

/** The cue's file as it would read with the old name, and as it reads now. */
export function retyping(
  { fileId, from, to }: RenamedCue,
  project: Project,
): { fileId: string; from: string; to: string } {
  const { cues, content } = project.script(fileId)!;
  const { line, offset } = cues.get(to)!;
  return { fileId, from: applyEdits(content, [shifted(replacement(nameSpan(line), from), offset)]), to: content };
}
