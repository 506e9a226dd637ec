import { nearNames } from '@/lib/text/nearness';
import type { NameFinding, UnknownUsing } from '../../analysis/names';
import { changeFix, editFix } from '../../fixes';
import type { DraftFix, Handler, HandlerContext } from '../handler';
import { didYouMean, quote } from '../../wording';
import { declareFixes, findingsByName, usingEdit } from './declare';

type MissingUsing = NameFinding & { check: 'missing-using' };

/** Few globals that between them have all of the file's bare names. */
function neededUsings(context: HandlerContext): string[] {
  const choices = [...findingsByName(context).values()]
    .flat()
    .flatMap((finding) => (finding.check === 'missing-using' ? [finding.autoloads] : []));
  const needed = new Set<string>();
  for (const autoloads of choices.sort((a, b) => a.length - b.length))
    if (!autoloads.some((each) => needed.has(each))) needed.add(autoloads[0]);
  return [...needed];
}

export const missingUsing: Handler<MissingUsing> = {
  code: 'missing_using',
  subject: ({ autoloads }) => autoloads[0],
  describe({ where, span, name, autoloads }, context) {
    const needed = neededUsings(context);
    const autoloadName = autoloads.find((each) => needed.includes(each)) ?? autoloads[0];
    const title = needed.length > 1 ? `Add ${needed.length} "using" lines` : `Add "using ${autoloadName}"`;
    // For an autoload of the game's, only `project.godot` can say that it is a shortcut.
    const switches: DraftFix[] = context.names.globals.get(autoloadName)!.isInGame
      ? []
      : [{ kind: 'shortcut', title: `Mark ${autoloadName} as a shortcut`, autoloadName }];
    return {
      message: `The game finds ${quote(name)} only with "using ${autoloadName}", or if ${autoloadName} is a State Autoload Shortcut.`,
      fixes: [
        editFix(title, [usingEdit(context.script, needed)]),
        ...switches,
        changeFix(where, span, `${autoloadName}.${name}`),
      ],
    };
  },
};

export const unknownUsing: Handler<UnknownUsing> = {
  code: 'unknown_member',
  subject: ({ name }) => name,
  describe(finding, context) {
    const { where, span, name } = finding;
    const near = nearNames(name, context.names.globals.keys())
      .slice(0, 1)
      .map((each) => each.name);
    const lack = context.names.game
      ? `The game has no autoload named ${quote(name)}.`
      : `No global named ${quote(name)} is declared in Game State.`;
    return {
      message: lack + didYouMean(near),
      fixes: [...near.map((text) => changeFix(where, span, text)), ...declareFixes(finding, context)],
    };
  },
};
