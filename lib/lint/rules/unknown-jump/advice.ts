import { END_TARGETS, isCueName } from '@/lib/script';
import { insertion, replacement, type TextEdit } from '@/lib/text/edits';
import type { FileAnalysis } from '../../analysis/file';
import { isSubsequence, NameIndex } from '../../analysis/nearest';
import { didYouMean, lineFix, quote, type Fix } from '../../problem';
import type { BrokenJump, Imports } from './broken-jumps';

/** What all the jumps to one unknown name share. `before` and `after` stand around the changes to a near name. */
interface Advice {
  message: string;
  near: { title: string; name: string }[];
  before: Fix[];
  after: Fix[];
}

let latestIndex: { key: string; index: NameIndex } | undefined;

function indexOfTargets(file: FileAnalysis, imports: Imports): NameIndex {
  const imported = [...imports].flatMap(([alias, other]) =>
    [...(other?.cues.keys() ?? [])].map((name) => `${alias}/${name}`),
  );
  const names = [...file.cues.keys(), ...END_TARGETS, ...imported];
  const key = names.join('\n');
  if (latestIndex?.key !== key) latestIndex = { key, index: new NameIndex(names) };
  return latestIndex.index;
}

/** The new cue goes last, behind an END so that the scene above does not run on into it. */
function cueOpening(file: FileAnalysis): string {
  const last = file.parts[file.parts.length - 1].section.nodes.at(-1);
  const hasEnded = last?.depth === 0 && last.line.kind === 'jump' && !last.line.isRandom && !last.line.jump!.returns;
  return `${file.content.endsWith('\n') ? '' : '\n'}${hasEnded ? '' : '=> END\n'}\n~ `;
}

/** Slips in the jump's own line, which a nearer name would not mend. */
function layoutFixes({ spot, jump }: BrokenJump, file: FileAnalysis): Fix[] {
  const { line } = spot;
  const padded = file.cues.get(jump.target);
  if (padded) {
    const spaces = { start: padded.line.body, end: padded.line.end - jump.target.length };
    return [lineFix(padded, "Remove the cue's extra space", replacement(spaces, ''))];
  }
  const written = line.text.slice(jump.start, jump.end);
  const moveOut = (title: string, found: RegExpExecArray, edit: TextEdit): Fix[] => {
    const start = jump.start + found.index;
    return [lineFix(spot, title, edit, replacement({ start, end: start + found[0].length }, ''))];
  };
  const condition = / ?\[if [^]*\] ?/.exec(written.slice(0, 200));
  if (condition && line.isRandom && condition[0].length < written.length) {
    return moveOut('Move the condition before the arrow', condition, insertion(jump.arrow, `${condition[0].trim()} `));
  }
  const comment = / #[^]*/.exec(written);
  if (comment)
    return moveOut(
      'Move the comment above',
      comment,
      insertion(0, `${line.text.slice(0, line.start)}${comment[0].trim()}\n`),
    );
  const isProse = line.kind !== 'jump' && written.includes(' ');
  return isProse
    ? [lineFix(spot, 'Write the arrow as "→"', replacement({ start: jump.arrow, end: jump.arrow + 2 }, '→'))]
    : [];
}

/** Words the problem of each of a file's broken jumps, working once for each name. */
export class JumpAdviser {
  private readonly index: NameIndex;
  private readonly opening: string;
  private readonly uses = new Map<string, number>();
  private readonly advices = new Map<string, Advice>();

  constructor(
    private readonly file: FileAnalysis,
    imports: Imports,
    broken: readonly BrokenJump[],
    private readonly reached: ReadonlySet<string>,
  ) {
    this.index = indexOfTargets(file, imports);
    this.opening = cueOpening(file);
    broken.forEach(({ jump }) => this.uses.set(jump.target, (this.uses.get(jump.target) ?? 0) + 1));
  }

  explain(broken: BrokenJump): { message: string; fixes: Fix[] } {
    const { spot, jump } = broken;
    if (this.file.cues.has(jump.target)) {
      return {
        message: 'The game cannot find this cue from above it, because of an extra space after its "~".',
        fixes: layoutFixes(broken, this.file),
      };
    }
    if (!this.advices.has(jump.target)) this.advices.set(jump.target, this.adviseOn(jump.target));
    const { message, near, before, after } = this.advices.get(jump.target)!;
    const start = spot.offset + jump.start;
    const end = spot.offset + jump.end;
    const changes = near.map(({ title, name }): Fix => ({ title, edits: [{ start, end, text: name }] }));
    return {
      message,
      fixes: (jump.target.includes(' ') ? layoutFixes(broken, this.file) : before).concat(changes, after),
    };
  }

  private adviseOn(target: string): Advice {
    const { file } = this;
    const near = this.index
      .nearest(target)
      .filter((name) => name === 'END!' || isCueName(name))
      .slice(0, 2);
    const named = quote(target);
    const advice: Advice = {
      message: `No cue named ${named}.${didYouMean(near)}`,
      near: near.map((name) => ({ name, title: `Change to ${quote(name)}` })),
      before: [],
      after: [],
    };
    if (target.includes('/') || !isCueName(target)) return advice;
    const cue = near.length > 0 && !this.reached.has(near[0]) ? file.cues.get(near[0]) : undefined;
    if (cue) {
      // With nothing jumping to the near cue, the slip may be in its own line.
      const { name, end } = cue.line;
      const isLikelier = name.toLowerCase() === target || (this.uses.get(target)! > 1 && isSubsequence(name, target));
      const rename = lineFix(cue, `Rename the cue to ${named}`, { start: end - name.length, end, text: target });
      (isLikelier ? advice.before : advice.after).push(rename);
      advice.near.length = 1;
    }
    advice.after.push({
      title: `Create cue ${named}`,
      edits: [insertion(file.content.length, `${this.opening}${target}\n=> END\n`)],
    });
    return advice;
  }
}
