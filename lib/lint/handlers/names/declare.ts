import { groupBy, oncePer } from '@/lib/collections';
import { SCENE_GROUP } from '@/lib/model/records';
import type { Script } from '@/lib/project';
import { insertion, type TextEdit } from '@/lib/text/edits';
import type { NameFinding } from '../../analysis/names';
import { guessMember } from '../../analysis/names/guess-member';
import { homesOf, type Home } from '../../analysis/names/homes';
import { nameFindingsIn } from '../../analysis/names/in-file';
import type { DraftFix, HandlerContext } from '../handler';

const MAX_HOMES = 3;

export const findingsByName = oncePer((context: HandlerContext) =>
  groupBy(
    nameFindingsIn(context.script, context).map(({ finding }) => finding),
    ({ name }) => name,
  ),
);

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

function fixFor(alike: readonly Home[], { names, script }: HandlerContext): DraftFix {
  const [home] = alike;
  const { autoloadName, needsUsing } = home;
  const uses = alike.flatMap(({ member }) => member?.use ?? []);
  const member = home.member && guessMember(home.member.name, uses, names);
  const edits = needsUsing ? [usingEdit(script, [autoloadName])] : [];
  return { kind: 'declare', title: titleOf(home), declarations: [{ autoloadName, member }], edits };
}

/** All the file's uses of one name share a fix for each home, which suits them all. */
const fixesByTitle = oncePer((context: HandlerContext) =>
  oncePer((findings: readonly NameFinding[]) => {
    const homes = findings.flatMap((finding) => homesOf(finding, context).slice(0, MAX_HOMES));
    return new Map([...groupBy(homes, titleOf)].map(([title, alike]) => [title, fixFor(alike, context)]));
  }),
);

export function declareFixes(finding: NameFinding, context: HandlerContext): DraftFix[] {
  const fixes = fixesByTitle(context)(findingsByName(context).get(finding.name) ?? [finding]);
  return homesOf(finding, context).flatMap((home) => fixes.get(titleOf(home)) ?? []);
}
