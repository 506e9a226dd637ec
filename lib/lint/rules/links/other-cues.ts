// What a jump may have meant, where no cue in its reach has a name like its target.
import { groupBy, oncePer } from '@/lib/collections';
import { startsOf } from '@/lib/game';
import type { Project, Script } from '@/lib/project';
import { isIdentifier, type NumberedLine } from '@/lib/script';
import { insertion } from '@/lib/text/edits';
import { plainText } from '@/lib/text/nearness';
import { freeName } from '@/lib/text/words';
import { asGuess, changeFix, editFix } from '../../fixes';
import type { Description, DraftFix, FileContext } from '../../rule';
import { fileNameIn, quote } from '../../wording';
import { resPathOf, stemOf } from './imports';
import { pointingFix, theseJumps } from './renamed-cue';

export const cueIn = (target: string): string => target.slice(target.indexOf('/') + 1);

/** Its remedy leaves out the alias, which each file chooses for itself. */
export const retargetFix = (where: NumberedLine, target: string): DraftFix => ({
  ...changeFix(where, where.line.jump!, target),
  remedy: `jump to ${cueIn(target)}`,
});

const filesByCue = oncePer(({ scripts }: Project) =>
  groupBy(
    scripts.flatMap((script) =>
      script.isSecondVersion ? [] : [...script.cues.keys()].map((name) => ({ name, script })),
    ),
    ({ name }) => name,
  ),
);

function aliasFor(other: Script, written: string, { imports }: Script): string {
  const stem = plainText(stemOf(other.path)).replace(/\W+/g, '_');
  const alias = [written, stem, `file_${stem}`].find((name) => name.length > 1 && isIdentifier(name))!;
  return freeName(alias, (name) => imports.some(({ line }) => line.name === name));
}

/** For each other file that has a cue of this very name, those that are already imported first. */
export function otherFileFixes(where: NumberedLine, { project, script }: FileContext): DraftFix[] {
  const jump = where.line.jump!;
  const slash = jump.target.indexOf('/');
  const [written, name] = [jump.target.slice(0, Math.max(0, slash)), jump.target.slice(slash + 1)];
  const aliases = new Map([...project.importsOf(script)].map(([alias, other]) => [other, alias]));
  const rank = (other: Script): number => (aliases.has(other) ? 0 : stemOf(other.path) === written ? 1 : 2);
  const others = (filesByCue(project).get(name) ?? []).map((each) => each.script).filter((other) => other !== script);
  const isOnlyOne = others.filter((other) => rank(other) === 0).length === 1 && !script.cues.has(name);
  return others
    .sort((a, b) => rank(a) - rank(b))
    .slice(0, 2)
    .map((other) => {
      const known = aliases.get(other);
      const alias = known ?? aliasFor(other, written, script);
      const change = retargetFix(where, `${alias}/${name}`);
      if (known) return isOnlyOne ? change : asGuess(change);
      const line = insertion(0, `import "${resPathOf(other)}" as ${alias}\n`);
      const edits = change.kind === 'edit' && alias !== written ? change.edits : [];
      return asGuess(
        editFix(`Import ${fileNameIn(other.path)}, and jump to ${quote(`${alias}/${name}`)}`, [line, ...edits]),
      );
    });
}

const wordsOf = (name: string): string[] => name.toLowerCase().split('_');

/** After a rename that the app did not see, any cue of `home` may be the one that was `lost`. */
export function repointing(home: Script, lost: string, context: FileContext): Omit<Description, 'message'> {
  const { project, names } = context;
  const references = project.referencesInto(home);
  const jumps = references.get(lost) ?? [];
  const started = new Set(startsOf(names.game, home.path).map(({ cue }) => cue));
  const fixFor = (name: string): DraftFix => asGuess(pointingFix(jumps, lost, name));
  const cues = [...home.cues.keys()];
  // The first cue is where the game starts by default.
  const unreached = cues.slice(1).filter((name) => !references.has(name) && !started.has(name));
  const alike = unreached.filter((name) => wordsOf(name).some((word) => wordsOf(lost).includes(word)));
  const likely = [alike, unreached].find((each) => each.length === 1) ?? [];
  return {
    fixes: likely.map(fixFor),
    choices: {
      title: `Point ${theseJumps(jumps)} at another cue`,
      fixes: () => [...new Set([...alike, ...unreached, ...cues])].map(fixFor),
    },
  };
}
