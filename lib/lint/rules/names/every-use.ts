import { keyed, oncePer } from '@/lib/collections';
import type { Scope } from '@/lib/game';
import { shiftedSpan } from '@/lib/text/edits';
import { contextOf, isKnown } from '@/lib/typing';
import { codeByName, unknownNamesAt, type UnknownName } from '@/lib/undeclared';
import { asGuess, editFix } from '../../fixes';
import type { DraftFix, FileContext } from '../../rule';

/** What all the uses of one unknown name have in common. */
export const subjectOfUnknown = ({ name, part }: UnknownName): string =>
  part?.owner && isKnown(part.owner.type) ? `${part.owner.type.name}.${name}` : name;

/** A leading name with its global in front, where a file needs that. It may end in `()`. */
export function reachable(written: string, scope: Scope, isCall = false): string {
  const name = written.replace('()', '');
  const meaning = scope.find(name, isCall || name !== written);
  return meaning.source === 'needs_using' ? `${meaning.autoloads[0]}.${written}` : written;
}

/** How another name is written in the place of this one. */
export const writtenFor = ({ part }: UnknownName, text: string, scope: Scope): string =>
  part!.owner ? text : reachable(text, scope, part!.kind === 'call');

/** Whose member another name would be in its place, so that `gold` under `using Game` goes with `Game.gold`. */
function ownerWith({ part }: UnknownName, name: string, scope: Scope): string | undefined {
  if (part!.owner) return part!.owner.type.name;
  const meaning = scope.find(name, part!.kind === 'call');
  return 'autoloads' in meaning ? meaning.autoloads[0] : meaning.source;
}

/** Every use of an unknown name, in every file. */
const usesOf = oncePer(({ project, names }: FileContext) =>
  keyed((name: string) =>
    project.scripts.flatMap((script) => {
      if (script.isSecondVersion || !script.content.includes(name)) return [];
      const context = contextOf(script, project, names);
      const uses = (codeByName(script).get(name) ?? []).flatMap((place) => unknownNamesAt(place, context));
      return uses
        .filter((use) => use.name === name && use.kind !== 'needs-using')
        .map((use) => ({ use, fileId: script.id, scope: context.scope }));
    }),
  ),
);

const sharedFixes = oncePer((_context: FileContext) => new Map<string, DraftFix>());

/** One fix that gives another name to every use that would then mean the same member. Undefined for a lone use. */
export function changeEverywhere(unknown: UnknownName, name: string, context: FileContext): DraftFix | undefined {
  const owner = ownerWith(unknown, name, context.scope);
  const key = `${owner} ${unknown.name} ${name}`;
  if (sharedFixes(context).has(key)) return sharedFixes(context).get(key);
  const edits = usesOf(context)(unknown.name)
    .filter(({ use, scope }) => ownerWith(use, name, scope) === owner)
    .map(({ use, fileId, scope }) => ({
      ...shiftedSpan(use.part!.node.name, use.offset),
      text: writtenFor(use, name, scope),
      fileId,
    }));
  if (edits.length > 1)
    sharedFixes(context).set(key, asGuess(editFix(`Change all ${edits.length} uses to "${name}"`, edits)));
  return sharedFixes(context).get(key);
}
