import { groupBy, keyed, oncePer } from '@/lib/collections';
import { SCENE_GROUP } from '@/lib/model/records';
import type { Script } from '@/lib/project';
import { insertion, type TextEdit } from '@/lib/text/edits';
import { codeByName, guessMember, homesOf, unknownNamesAt, type Home, type UnknownName } from '@/lib/undeclared';
import type { DraftFix, FileContext } from '../../rule';

const MAX_HOMES = 3;
/** So many of a file's uses of one name are enough to tell what it is. */
const MAX_USES = 100;

/** Adds `using` lines below the `import` and `using` lines that open the file. */
export function usingEdit(
  { id, parts: [{ section }] }: Script,
  autoloads: readonly string[],
): TextEdit & { fileId: string } {
  const last = section.directives.findLast(({ index }) => index < (section.nodes[0]?.index ?? Infinity));
  const lines = autoloads.map((name) => `using ${name}`).join('\n');
  const edit = last ? insertion(last.offset + last.line.text.length, `\n${lines}`) : insertion(0, `${lines}\n`);
  return { ...edit, fileId: id };
}

function titleOf({ autoloadName, member, needsUsing }: Home): string {
  if (autoloadName === SCENE_GROUP) return `Declare ${member!.name} in Scene`;
  return `Declare ${autoloadName}${member ? `.${member.name}` : ''}${needsUsing ? ', with "using"' : ''}`;
}

function fixFor(alike: readonly Home[], { names, script }: FileContext): DraftFix {
  const [home] = alike;
  const { autoloadName, needsUsing } = home;
  const uses = alike.flatMap(({ member }) => member?.use ?? []);
  const member = home.member && guessMember(home.member.name, uses, names);
  const edits = needsUsing ? [usingEdit(script, [autoloadName])] : [];
  return { kind: 'declare', title: titleOf(home), declarations: [{ autoloadName, member }], edits };
}

/** Where each of the file's uses of one name could be declared, so that one declaration can suit them all. */
const homesInFile = oncePer((context: FileContext) =>
  keyed((name: string) => {
    const places = codeByName(context.script).get(name)?.slice(0, MAX_USES) ?? [];
    const uses = places.flatMap((place) => unknownNamesAt(place, context)).filter((use) => use.name === name);
    return groupBy(
      uses.flatMap((use) => homesOf(use, context)),
      titleOf,
    );
  }),
);

export function declareFixes(unknown: UnknownName, context: FileContext): DraftFix[] {
  const alike = homesInFile(context)(unknown.name);
  return homesOf(unknown, context)
    .slice(0, MAX_HOMES)
    .map((home) => fixFor([home, ...(alike.get(titleOf(home)) ?? [])], context));
}
