import { oncePer } from '@/lib/collections';
import { startsOf } from '@/lib/game';
import { isPauseDue } from '@/lib/pausing';
import { fileNode, type Script } from '@/lib/project';
import { isCueName, nameSpan, type Jump, type NumberedLine } from '@/lib/script';
import { insertion, replacement, sliceOf, type Span } from '@/lib/text/edits';
import { COSTS, isClearLead, NameIndex, type NearName } from '@/lib/text/nearness';
import { asGuess, editFix, lineFix } from '../../fixes';
import type { RenamedCue } from '../../problem';
import type { DraftFix, FileContext, Rule } from '../../rule';
import { didYouMean, fileNameIn, quote } from '../../wording';
import { cueIn, otherFileFixes, repointing, retargetFix } from './other-cues';
import { cueOf, followFixIn } from './renamed-cue';

const targetIndex = oncePer(({ project, script }: FileContext) => new NameIndex(project.targetsFrom(script)));

/** The file that a target looks into. */
const homeOf = (target: string, { project, script }: FileContext): Script | undefined =>
  target.includes('/') ? project.importsOf(script).get(target.split('/', 1)[0]) : script;

/** If the writer has just renamed the target's cue. */
function renameOf(target: string, context: FileContext): RenamedCue | undefined {
  const home = homeOf(target, context);
  return home && context.renamedCues.findLast((rename) => rename.from === cueIn(target) && cueOf(rename, home));
}

function nearTargets(target: string, context: FileContext): NearName[] {
  const near = targetIndex(context)
    .near(target)
    .filter(({ name }) => name === 'END!' || isCueName(name));
  // What follows a sound target may have strayed in, but a comment or a condition has a fix that keeps it.
  const firstWord = /^\S+(?= [^#[])/.exec(target)?.[0];
  if (near.length === 0 && firstWord && context.project.resolveJump(context.script, firstWord).kind !== 'missing')
    return [{ name: firstWord, cost: COSTS.unheardOf }];
  // A file may have both END and a cue named "end", so those that start in the target's case come first.
  const differs = ({ name }: NearName): number => Number(/^[A-Z]{2}/.test(name) !== /^[A-Z]{2}/.test(target));
  return near
    .filter(({ cost }) => cost <= COSTS.spacing || near[0].cost > COSTS.spacing)
    .sort((a, b) => differs(a) - differs(b));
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
    ? [asGuess(lineFix(where, 'Write the arrow as "→"', { start: jump.arrow, end: jump.arrow + 2, text: '→' }))]
    : [];
}

/** The new cue goes last, behind an END so that the scene above does not run on into it. */
export function createFix({ id: fileId, path, parts, content }: Script, name: string, from: Script): DraftFix {
  const last = parts[parts.length - 1].section.nodes.at(-1);
  const hasEnded = last?.depth === 0 && last.line.kind === 'jump' && !last.line.isRandom && !last.line.jump!.returns;
  const opening = `${content.endsWith('\n') ? '' : '\n'}${hasEnded ? '' : '=> END\n'}`;
  const title = `Create cue ${quote(name)}${fileId === from.id ? '' : ` in ${fileNameIn(path)}`}`;
  return editFix(title, [{ fileId, ...insertion(content.length, `${opening}\n~ ${name}\n=> END\n`) }]);
}

/** With no jump leading to the near cue and the game not starting it, the slip may be in the cue's own line. */
function nearFixes(where: NumberedLine, near: readonly NearName[], context: FileContext): DraftFix[] {
  const { project, script, names } = context;
  const { target } = where.line.jump!;
  const [best, ...others] = near.slice(0, 2).map(({ name }) => retargetFix(where, name));
  const change = isClearLead(near) ? best : asGuess(best);
  const { name } = near[0];
  const cue = script.cues.get(name);
  const references = project.referencesInto(script);
  const isUsed = references.has(name) || startsOf(names.game, script.path).some((start) => start.cue === name);
  if (!cue || isUsed || cueIn(target) !== target || !isCueName(target)) return [change, ...others.map(asGuess)];
  const rename = asGuess(lineFix(cue, `Rename the cue to ${quote(target)}`, replacement(nameSpan(cue.line), target)));
  const isWantedOften = references.get(target)!.length > 1;
  if (name.toLowerCase() === target || (isWantedOften && name.length < target.length)) return [rename, asGuess(best)];
  return [isWantedOften ? asGuess(best) : change, rename];
}

export const unknownCue: Rule = {
  check: 'unknown-cue',
  code: 'unknown_jump',
  *onFile({ project, script }) {
    for (let at = 0, count = 0; at < script.parts.length; at++) {
      const part = script.parts[at];
      const { jumps } = part.section;
      for (let index = 0; index < jumps.length; index++) {
        const node = jumps[index];
        const span = node.line.jump!;
        if (!script.cues.has(span.target) && project.resolveJump(script, span.target).kind === 'missing')
          yield { where: fileNode(part, node), span, refused: !node.ignored };
        else if (isPauseDue(count++)) yield;
      }
    }
  },
  // Without the alias, so that one cue's broken jumps are one cause in every file.
  subject: ({ where }) => cueIn(where.line.jump!.target),
  describesProject: true,
  describe({ where }, context) {
    const jump = where.line.jump!;
    const { target } = jump;
    const name = cueIn(target);
    const home = isCueName(name) ? homeOf(target, context) : undefined;
    const creations = home ? [asGuess(createFix(home, name, context.script))] : [];
    const rename = renameOf(target, context);
    if (rename) {
      return {
        message: `The cue ${quote(rename.from)} is now named ${quote(rename.to)}.`,
        fixes: [followFixIn(context.project)(rename), ...creations],
      };
    }
    const near = nearTargets(target, context);
    const elsewhere = otherFileFixes(where, context);
    const changes = near.length > 0 ? nearFixes(where, near, context) : [];
    const renames = home && home.cues.size > 0 ? repointing(home, name, context) : undefined;
    // A slip in the name is likelier than a missing import, and a missing alias likelier than either.
    const [imported, unimported] = [false, true].map((isGuess) => elsewhere.filter((fix) => !!fix.isGuess === isGuess));
    const fixes = [...imported, ...changes, ...layoutFixes(where, jump), ...unimported];
    const likely = fixes.length > 0 ? fixes : (renames?.fixes ?? []);
    const distinct = likely.filter((fix, at) => likely.findIndex(({ title }) => title === fix.title) === at);
    const hint =
      changes.length > 0 && imported.length === 0
        ? didYouMean([near[0].name])
        : elsewhere.length > 0
          ? ' Another file has one.'
          : '';
    return {
      message: `No cue named ${quote(target)}.${hint}`,
      fixes: [...distinct.slice(0, 2).map((fix, at) => (at > 0 ? asGuess(fix) : fix)), ...creations],
      choices: renames?.choices,
    };
  },
};
