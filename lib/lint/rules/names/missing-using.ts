import { oncePer } from '@/lib/collections';
import { startsOf } from '@/lib/game';
import type { Script } from '@/lib/project';
import { nameCost } from '@/lib/text/nearness';
import { entrancesTo } from '@/lib/typing';
import { codeByName, unknownNamesAt, type UnknownName } from '@/lib/undeclared';
import { asGuess, changeFix, editFix } from '../../fixes';
import type { DraftFix, FileContext } from '../../rule';
import { fileNameIn, quote } from '../../wording';
import { codeRule } from '../code/source';
import { usingEdit } from './declare';

/** Few globals that between them have all of the file's bare names. */
const neededUsings = oncePer((context: FileContext): string[] => {
  const { scope, script } = context;
  const lacks = (name: string): boolean =>
    [true, false].some((isCall) => scope.find(name, isCall).source === 'needs_using');
  const choices = [...codeByName(script)].flatMap(([name, places]) => {
    const isBare = (use: UnknownName): boolean => use.kind === 'needs-using' && use.name === name;
    const place = lacks(name) && places.find((each) => unknownNamesAt(each, context).some(isBare));
    const meaning = place && unknownNamesAt(place, context).find(isBare)!.part!.meaning!;
    return meaning && 'autoloads' in meaning ? [meaning.autoloads] : [];
  });
  const needed = new Set<string>();
  for (const autoloads of choices.sort((a, b) => a.length - b.length))
    if (!autoloads.some((each) => needed.has(each))) needed.add(autoloads[0]);
  return [...needed];
});

/** Where a `using` line counts for this file: in itself, unless the game is known to start only files that import it. */
function startersOf({ script, project, names }: FileContext): Script[] {
  const started = entrancesTo(script, project).filter(({ path }) => startsOf(names.game, path).length > 0);
  return started.length === 0 || started[0] === script ? [script] : started;
}

export const missingUsing = codeRule({
  check: 'missing-using',
  code: 'missing_using',
  onCode: {
    leading: ({ node: { name }, meaning }) =>
      meaning!.source === 'needs_using' && { span: name, name: name.text, autoloads: meaning!.autoloads },
  },
  describesProject: true,
  subject: ({ autoloads }) => autoloads[0],
  // A slip in a `using` line explains it only if that line names this global.
  outlives({ autoloads }, cause) {
    const { kind, name } = cause.meant ?? cause.where.line;
    return kind === 'using' && autoloads.every((each) => !name.includes(each) && nameCost(name, each) === Infinity);
  },
  describe({ where, span, name, autoloads }, { context }) {
    const needed = neededUsings(context);
    const autoloadName = autoloads.find((each) => needed.includes(each)) ?? autoloads[0];
    const title = needed.length > 1 ? `Add ${needed.length} "using" lines` : `Add "using ${autoloadName}"`;
    const starters = startersOf(context);
    const place =
      starters[0] === context.script
        ? ''
        : starters.length > 1
          ? ` to ${starters.length} files`
          : ` to ${fileNameIn(starters[0].path)}`;
    const adding = editFix(
      title + place,
      starters.map((starter) => usingEdit(starter, needed)),
    );
    // For an autoload of the game's, only `project.godot` can say that it is a shortcut.
    const switches: DraftFix[] = context.names.globals.get(autoloadName)!.isInGame
      ? []
      : [{ kind: 'shortcut', title: `Mark ${autoloadName} as a shortcut`, autoloadName }];
    return {
      message: `The game finds ${quote(name)} only with "using ${autoloadName}", or if ${autoloadName} is a State Autoload Shortcut.`,
      fixes: [
        autoloads.length > 1 ? asGuess(adding) : adding,
        ...switches,
        changeFix(where, span, `${autoloadName}.${name}`),
      ],
    };
  },
});
