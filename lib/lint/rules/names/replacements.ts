import { lazily, oncePer } from '@/lib/collections';
import { isGamesOwn, type Member } from '@/lib/game';
import type { Project } from '@/lib/project';
import { isIdentifier } from '@/lib/script';
import { shiftedSpan } from '@/lib/text/edits';
import { canEqual, contextOf, isKnown, takes } from '@/lib/typing';
import { codeByName, guessUse, unknownNamesAt, type UnknownName } from '@/lib/undeclared';
import { changeFix, editFix, ranked } from '../../fixes';
import type { FileEdit } from '../../problem';
import type { Description, DraftFix, FileContext, Finding } from '../../rule';
import { didYouMean } from '../../wording';
import type { Source } from '../code/source';
import { declareFixes } from './declare';
import { respellings, type UnknownInCode } from './likeliest';

const MAX_CHOICES = 60;

/** What all the uses of one unknown name have in common. */
export const subjectOfUnknown = ({ name, part }: UnknownName): string =>
  part?.owner && isKnown(part.owner.type) ? `${part.owner.type.name}.${name}` : name;

/** The edits that give every use of one unknown name, in every file, another name. */
function everyUse(unknown: UnknownInCode, { project, names }: FileContext): (text: string) => FileEdit[] {
  const subject = subjectOfUnknown(unknown);
  const spans = project.scripts.flatMap((script) => {
    if (script.isSecondVersion || !script.content.includes(unknown.name)) return [];
    const context = contextOf(script, project, names);
    const uses = (codeByName(script).get(unknown.name) ?? []).flatMap((place) => unknownNamesAt(place, context));
    return uses
      .filter((use) => use.kind === unknown.kind && subjectOfUnknown(use) === subject)
      .map(({ part, offset }) => ({ ...shiftedSpan(part!.node.name, offset), fileId: script.id }));
  });
  return (text) => spans.map((span) => ({ ...span, text }));
}

const wordsOf = (name: string): string[] => name.split(/_|(?<=[a-z])(?=[A-Z])/).map((word) => word.toLowerCase());

/** The game's own members that could stand where the name does. Those that no script uses yet come first, the likest first. */
function fitting(
  { name, part }: UnknownInCode,
  members: readonly Member[],
  { project, names }: FileContext,
): { name: string; isUnused: boolean; shared: number }[] {
  const use = guessUse(part);
  const own = wordsOf(name).filter((word) => word.length > 2);
  const fits = (member: Member): boolean =>
    use.kind === 'property'
      ? member.kind !== 'method' &&
        member.kind !== 'signal' &&
        (use.type === 'bool' || canEqual(member.type, names.type(use.type)))
      : member.kind === use.kind && (use.kind === 'signal' || takes(member, use.args.length));
  return members
    .filter((member) => isGamesOwn(member) && member.name[0] !== '_' && isIdentifier(member.name) && fits(member))
    .map((member) => ({
      name: member.name,
      isUnused: !namesInUse(project).has(member.name),
      shared: wordsOf(member.name).filter((word) => own.includes(word)).length,
    }))
    .sort((a, b) => Number(b.isUnused) - Number(a.isUnused) || b.shared - a.shared);
}

const namesInUse = oncePer(
  (project: Project) => new Set(project.scripts.flatMap((script) => [...codeByName(script).keys()])),
);

interface Candidates {
  members: readonly Member[];
  /** Those that it could have been renamed to, if they are fewer. */
  successors?: readonly Member[];
  /** The name as this file must write it. */
  reached?(text: string): string;
  /** Other readings, which come after a near name. */
  others?: readonly DraftFix[];
}

/**
 * The fixes of an unknown name: a slip is mended in its place, and anything less sure is offered for all its uses at
 * once, since the programmer may have renamed the member.
 */
export function replacementsFor(
  finding: Finding<UnknownInCode>,
  { members, successors = members, reached = (text) => text, others = [] }: Candidates,
  source: Source,
): Pick<Description, 'fixes' | 'choices'> & { advice: string } {
  const { context } = source;
  const editsTo = lazily(() => everyUse(finding, context));
  const everywhere = (name: string): DraftFix => {
    const edits = editsTo()(reached(name));
    return edits.length > 1 && !name.endsWith('()')
      ? editFix(`Change all ${edits.length} uses to "${name}"`, edits)
      : changeFix(finding.where, finding.span, reached(name));
  };
  const near = respellings(finding, members, source);
  const advice = didYouMean(near.map(({ text }) => reached(text)));
  const declares = declareFixes(finding, context);
  if (near[0]?.isSure)
    return { advice, fixes: [changeFix(finding.where, finding.span, reached(near[0].text)), ...others, ...declares] };
  const fits = fitting(finding, successors, context);
  const unused = fits.filter(({ isUnused }) => isUnused);
  // Only the game's scripts can have changed behind the writer's back.
  const isRenamed =
    near.length === 0 && context.names.game && (unused.length === 1 || unused[0]?.shared > (unused[1]?.shared ?? 0));
  const changes = near.map(({ text }) => everywhere(text));
  const fixes = [
    ...changes.slice(0, 1),
    ...others,
    ...declares.slice(0, 1),
    ...changes.slice(1),
    ...(isRenamed ? [everywhere(unused[0].name)] : []),
    ...declares.slice(1),
  ];
  // The capital of `Audio.play()` tells a global from an object of the scene, but a lone name could belong to any.
  const hasOneHome = declares.length === 1 || guessUse(finding.part).next !== undefined;
  return {
    advice,
    fixes: ranked(fixes, hasOneHome && fixes.length === declares.length),
    choices:
      fits.length > 0
        ? {
            title: 'Change to another name',
            fixes: () => fits.slice(0, MAX_CHOICES).map(({ name }) => everywhere(name)),
          }
        : undefined,
  };
}
