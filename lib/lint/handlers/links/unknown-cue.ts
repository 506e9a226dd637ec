import { oncePer } from '@/lib/collections';
import type { Script } from '@/lib/project';
import { isCueName, nameSpan, type Jump, type NumberedLine } from '@/lib/script';
import { insertion, replacement, sliceOf, type Span } from '@/lib/text/edits';
import { COSTS, NameIndex } from '@/lib/text/nearness';
import type { CueFinding } from '../../analysis/links/cues';
import { changeFix, editFix, lineFix } from '../../fixes';
import type { DraftFix, Handler, HandlerContext } from '../handler';
import { didYouMean, quote } from '../../wording';

const targetIndex = oncePer(({ project, script }: HandlerContext) => new NameIndex(project.targetsFrom(script)));
const references = oncePer(({ project, script }: HandlerContext) => project.referencesInto(script));

/** The target with its cue's new name, if the writer has just renamed that cue. */
function followedName(target: string, { project, script, renamedCues }: HandlerContext): string | undefined {
  const cueAt = target.indexOf('/') + 1;
  const home = cueAt > 0 ? project.importsOf(script).get(target.slice(0, cueAt - 1)) : script;
  const renamed = renamedCues.findLast(
    ({ fileId, from, to }) => fileId === home?.id && from === target.slice(cueAt) && home.cues.has(to) && isCueName(to),
  );
  return renamed && target.slice(0, cueAt) + renamed.to;
}

function namesLike(target: string, context: HandlerContext): string[] {
  const near = targetIndex(context).near(target);
  // What follows a sound target may have strayed in, but a comment or a condition has a fix that keeps it.
  const firstWord = /^\S+(?= [^#[])/.exec(target)?.[0] ?? '';
  if (near.length === 0) return context.project.targetsFrom(context.script).filter((name) => name === firstWord);
  return near.filter(({ cost }) => cost <= COSTS.spacing || near[0].cost > COSTS.spacing).map(({ name }) => name);
}

/** A file may have both END and a cue named "end", so those that start in the target's case come first. */
function nearTargets(target: string, context: HandlerContext): string[] {
  const differs = (name: string): number => Number(/^[A-Z]{2}/.test(name) !== /^[A-Z]{2}/.test(target));
  return [...namesLike(target, context)].sort((a, b) => differs(a) - differs(b));
}

/** Slips in the jump's own line, which a nearer name would not mend. */
function layoutFixes(where: NumberedLine, jump: Jump): DraftFix[] {
  const { line } = where;
  const written = sliceOf(line.text, jump);
  const spanOf = ({ index, 0: found }: RegExpExecArray): Span => ({
    start: jump.start + index,
    end: jump.start + index + found.length,
  });
  const condition = / ?\[if [^]*\] ?/.exec(written.slice(0, 200));
  if (condition && line.isRandom && condition[0].length < written.length) {
    const moved = insertion(jump.arrow, `${condition[0].trim()} `);
    return [lineFix(where, 'Move the condition before the arrow', moved, replacement(spanOf(condition), ''))];
  }
  const comment = / #[^]*/.exec(written);
  if (comment) {
    const moved = insertion(0, `${line.text.slice(0, line.start)}${comment[0].trim()}\n`);
    return [lineFix(where, 'Move the comment above', moved, replacement(spanOf(comment), ''))];
  }
  const isProse = line.kind !== 'jump' && written.includes(' ');
  return isProse
    ? [lineFix(where, 'Write the arrow as "→"', { start: jump.arrow, end: jump.arrow + 2, text: '→' })]
    : [];
}

/** The new cue goes last, behind an END so that the scene above does not run on into it. */
function createFix({ parts, content }: Script, name: string): DraftFix {
  const last = parts[parts.length - 1].section.nodes.at(-1);
  const hasEnded = last?.depth === 0 && last.line.kind === 'jump' && !last.line.isRandom && !last.line.jump!.returns;
  const opening = `${content.endsWith('\n') ? '' : '\n'}${hasEnded ? '' : '=> END\n'}`;
  return editFix(`Create cue ${quote(name)}`, [insertion(content.length, `${opening}\n~ ${name}\n=> END\n`)]);
}

/** With nothing in any file jumping to the near cue, the slip may be in the cue's own line. */
function withCueRenamed(change: DraftFix, cue: NumberedLine, target: string, context: HandlerContext): DraftFix[] {
  const { name } = cue.line;
  const rename = lineFix(cue, `Rename the cue to ${quote(target)}`, replacement(nameSpan(cue.line), target));
  const isWantedOften = references(context).get(target)!.length > 1;
  const isLikelier = name.toLowerCase() === target || (isWantedOften && name.length < target.length);
  return isLikelier ? [rename, change] : [change, rename];
}

export const unknownCue: Handler<CueFinding & { check: 'unknown-cue' }> = {
  code: 'unknown_jump',
  // Without the alias, so that one cue's broken jumps are one cause in every file.
  subject: ({ jump: { target } }) => target.slice(target.indexOf('/') + 1),
  describe({ where, jump }, context) {
    const { script } = context;
    const { target } = jump;
    const canCreate = !target.includes('/') && isCueName(target);
    const creations = canCreate ? [createFix(script, target)] : [];
    const followed = followedName(target, context);
    if (followed) {
      return {
        message: `The cue ${quote(target)} is now named ${quote(followed)}.`,
        fixes: [changeFix(where, jump, followed), ...creations],
      };
    }
    const near = nearTargets(target, context)
      .filter((name) => name === 'END!' || isCueName(name))
      .slice(0, 2);
    const changes = near.map((name) => changeFix(where, jump, name));
    const unused = canCreate && near.length > 0 && !references(context).has(near[0]) && script.cues.get(near[0]);
    return {
      message: `No cue named ${quote(target)}.${didYouMean(near)}`,
      fixes: [
        ...(unused ? withCueRenamed(changes[0], unused, target, context) : changes),
        ...layoutFixes(where, jump),
        ...creations,
      ],
    };
  },
};
