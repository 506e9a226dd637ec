import { Names, type DeclaredGlobal, type Scope } from '@/lib/game';
import { SCENE_GROUP } from '@/lib/model/records';
import { scriptMembersOf } from '@/lib/game-state/script-members';
import type { Project, Script } from '@/lib/project';
import { replacement, type Span } from '@/lib/text/edits';
import { contextOf, referencesTo } from '@/lib/typing';
import type { Rename, Renamer } from './rename';

type MemberRename = Extract<Rename, { kind: 'member' }>;

function renamed(declared: readonly DeclaredGlobal[], rename: Rename): DeclaredGlobal[] {
  const nameFor = (name: string): string => (name === rename.from ? rename.to : name);
  return declared.map((global) => {
    if (rename.kind !== 'member') return { ...global, autoloadName: nameFor(global.autoloadName) };
    if (global.autoloadName !== rename.global) return global;
    return { ...global, members: global.members.map((member) => ({ ...member, name: nameFor(member.name) })) };
  });
}

/** It follows no dot, and is no signal's name in quotes. */
const isBare = ({ content }: Script, { start }: Span): boolean =>
  !/(?:\.[ \t]*|["'])$/.test(content.slice(content.lastIndexOf('\n', start) + 1, start));

/** Whether the new name, written bare, could only mean the renamed member. */
function standsAlone({ global, to }: MemberRename, isCall: boolean, scope: Scope): boolean {
  const meaning = scope.find(to, isCall);
  if ('autoloads' in meaning) return meaning.autoloads.every((autoload) => autoload === global);
  return !meaning.member || (global === SCENE_GROUP && meaning.source === 'scene');
}

/** Once the programmer has written the member, its uses mean the game's own, which keeps its name. */
const isInScripts = ({ global, from }: MemberRename, isCall: boolean, after: Names): boolean => {
  if (global !== SCENE_GROUP) return scriptMembersOf(global, after).some(({ name }) => name === from);
  const { source, member } = after.scope([]).find(from, isCall);
  return source === 'scene' && member.origin === 'script';
};

/** For a global or a member. A bare use gains its global's name where something else would answer to the new one. */
export function nameRenamer(rename: Rename, project: Project, names: Names): Renamer {
  const after = new Names(renamed(names.declared, rename), names.game);
  const usesOf = (script: Script, name: string, known: Names): Span[] =>
    script.content.includes(name)
      ? referencesTo(
          script,
          rename.kind === 'member' ? { global: rename.global, member: name } : { global: name },
          contextOf(script, project, known),
        )
      : [];
  const isCall =
    rename.kind === 'member' &&
    names.declared
      .find(({ autoloadName }) => autoloadName === rename.global)
      ?.members.find(({ name }) => name === rename.from)?.kind === 'method';
  const isGamesOwn = rename.kind === 'member' && isInScripts(rename, isCall, after);

  return (script) => {
    const spans = isGamesOwn ? [] : usesOf(script, rename.from, names);
    const joined = usesOf(script, rename.to, after).length;
    const edits = spans.map((span) => replacement(span, rename.to));
    if (rename.kind !== 'member' || standsAlone(rename, isCall, contextOf(script, project, after).scope))
      return { edits, joined, lost: 0 };
    const bare = edits.filter((edit) => isBare(script, edit));
    if (rename.global === SCENE_GROUP) return { edits, joined, lost: bare.length };
    for (const edit of bare) edit.text = `${rename.global}.${rename.to}`;
    return { edits, joined, lost: 0 };
  };
}
