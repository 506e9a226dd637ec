import { END_TARGETS, isCueName, resolveImport, type Jump, type Spot } from '@/lib/script';
import { insertion, replacement, type TextEdit } from '@/lib/text/edits';
import { mendCueName } from '../analysis/cue-names';
import { across, inFile, type FileAnalysis } from '../analysis/file';
import { fileMisreadings } from '../analysis/file-misreadings';
import { isSubsequence, NameIndex } from '../analysis/nearest';
import { findingAt, lineFix, quote, refusalSeverity, type Fix } from '../problem';
import type { Report, Rule } from '../rule';

/** The file behind each alias, or undefined where the project lacks it. */
type Imports = ReadonlyMap<string, FileAnalysis | undefined>;

interface BrokenJump {
  spot: Spot;
  jump: Jump;
  isCompiled: boolean;
}

/** What all the jumps to one unknown name share. */
interface Advice {
  message: string;
  near: { title: string; name: string }[];
  before: Fix[];
  after: Fix[];
}

function isImported(target: string, imports: Imports): boolean {
  const slash = target.indexOf('/');
  const alias = target.slice(0, slash);
  if (slash < 0 || !imports.has(alias)) return false;
  const name = target.slice(slash + 1);
  return imports.get(alias)?.cues.has(name) !== false;
}

/** The compiler only learns the name of `~  name`, with its extra space, once it has passed that line. */
const isPadded = ({ line }: Spot): boolean => line.end - line.name.length > line.body;

function findBrokenJumps(file: FileAnalysis, imports: Imports, reached: Set<string>): BrokenJump[] {
  const broken: BrokenJump[] = [];
  for (let at = 0; at < file.parts.length; at++) {
    const part = file.parts[at];
    const { jumps } = part.section;
    for (let index = 0; index < jumps.length; index++) {
      const node = jumps[index];
      const jump = node.line.jump!;
      const { target } = jump;
      if (target === 'END' || target === 'END!') continue;
      const cue = file.cues.get(target);
      if (cue && !(cue.index > part.firstLine + node.index && isPadded(cue))) reached.add(target);
      else if (!target.startsWith('{{') && !isImported(target, imports))
        broken.push({ spot: inFile(part, node), jump, isCompiled: !node.ignored });
    }
  }
  return broken;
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

function reportBrokenJumps(file: FileAnalysis, imports: Imports, report: Report): void {
  const reached = new Set<string>();
  const broken = findBrokenJumps(file, imports, reached);
  if (broken.length === 0) return;
  const meantCues = new Set(fileMisreadings(file).map(({ guesses }) => guesses[0].cue));
  for (const [{ line }] of across(file, (section) => section.badCues)) meantCues.add(mendCueName(line.name));
  const index = indexOfTargets(file, imports);
  const opening = cueOpening(file);
  const uses = new Map<string, number>();
  broken.forEach(({ jump }) => uses.set(jump.target, (uses.get(jump.target) ?? 0) + 1));

  const adviseOn = (target: string): Advice => {
    const near = index
      .nearest(target)
      .filter((name) => name === 'END!' || isCueName(name))
      .slice(0, 2);
    const named = quote(target);
    const advice: Advice = {
      message: `No cue named ${named}.${near.length > 0 ? ` Did you mean ${quote(near[0])}?` : ''}`,
      near: near.map((name) => ({ name, title: `Change to ${quote(name)}` })),
      before: [],
      after: [],
    };
    if (target.includes('/') || !isCueName(target)) return advice;
    const cue = near.length > 0 && !reached.has(near[0]) ? file.cues.get(near[0]) : undefined;
    if (cue) {
      // With nothing jumping to the near cue, the slip may be in its own line.
      const { name, end } = cue.line;
      const isLikelier = name.toLowerCase() === target || (uses.get(target)! > 1 && isSubsequence(name, target));
      const rename = lineFix(cue, `Rename the cue to ${named}`, { start: end - name.length, end, text: target });
      (isLikelier ? advice.before : advice.after).push(rename);
      advice.near.length = 1;
    }
    advice.after.push({
      title: `Create cue ${named}`,
      edits: [insertion(file.content.length, `${opening}${target}\n=> END\n`)],
    });
    return advice;
  };

  const advices = new Map<string, Advice>();
  broken.forEach((each) => {
    const { spot, jump, isCompiled } = each;
    if (meantCues.has(jump.target)) return;
    let advice = advices.get(jump.target);
    if (!advice) advices.set(jump.target, (advice = adviseOn(jump.target)));
    const fixes =
      jump.target.includes(' ') || file.cues.has(jump.target) ? layoutFixes(each, file) : advice.before.slice();
    const start = spot.offset + jump.start;
    const end = spot.offset + jump.end;
    if (!jump.target.includes(' ') || fixes.length === 0 || advice.near.length > 0) {
      advice.near.forEach(
        ({ title, name }) => name !== jump.target && fixes.push({ title, edits: [{ start, end, text: name }] }),
      );
    }
    report(
      findingAt(spot, jump, {
        code: 'unknown_jump',
        severity: refusalSeverity(isCompiled),
        message: advice.message,
        fixes: fixes.concat(advice.after),
      }),
    );
  });
}

export const unknownJump: Rule = {
  checkFile(file, report, { files }) {
    const imports = new Map<string, FileAnalysis | undefined>();
    for (const spot of file.imports) {
      const { name, importPath } = spot.line;
      const imported = resolveImport(importPath, files);
      if (!imports.has(name)) imports.set(name, imported);
      if (imported) continue;
      const message = `${quote(importPath.split('/').pop()!)} is not in this project, so jumps into it are not checked.`;
      report(findingAt(spot, spot.line, { code: 'unknown_jump', severity: 'warning', message, fixes: [] }));
    }
    reportBrokenJumps(file, imports, report);
  },
};
