import { oncePer } from '@/lib/collections';
import { isGamesOwn, type Member } from '@/lib/game';
import type { Project } from '@/lib/project';
import { isIdentifier } from '@/lib/script';
import { canEqual, takes, type CodeContext } from '@/lib/typing';
import { codeByName, guessUse } from '@/lib/undeclared';
import type { UnknownInCode } from './likeliest';

const namesInUse = oncePer(
  (project: Project) => new Set(project.scripts.flatMap((script) => [...codeByName(script).keys()])),
);

const wordsOf = (name: string): string[] => name.split(/_|(?<=[a-z])(?=[A-Z])/).map((word) => word.toLowerCase());

/** Whether a member of the game's own could stand where the name does. */
export function fitsPlaceOf({ part }: UnknownInCode, { names }: CodeContext): (member: Member) => boolean {
  const { kind, type, args } = guessUse(part);
  const fits = (member: Member): boolean =>
    kind === 'property'
      ? member.kind !== 'method' &&
        member.kind !== 'signal' &&
        (type === 'bool' || canEqual(member.type, names.type(type)))
      : member.kind === kind && (kind === 'signal' || takes(member, args.length));
  return (member) => isGamesOwn(member) && member.name[0] !== '_' && fits(member) && isIdentifier(member.name);
}

/** What the programmer may have renamed a member to. Those that no script uses yet come first, and then those that share its words. */
export function heirsOf(
  name: string,
  members: readonly Member[],
  project: Project,
): { names: string[]; isFirstLikely: boolean } {
  const own = wordsOf(name).filter((word) => word.length > 2);
  const [used, unused] = [true, false].map((isUsed) =>
    members
      .filter((member) => namesInUse(project).has(member.name) === isUsed)
      .map((member) => ({
        name: member.name,
        shared: wordsOf(member.name).filter((word) => own.includes(word)).length,
      }))
      .sort((a, b) => b.shared - a.shared),
  );
  return {
    names: [...unused, ...used].map((heir) => heir.name),
    isFirstLikely: unused.length === 1 || unused[0]?.shared > unused[1]?.shared,
  };
}
