import { groupBy } from '@/lib/collections';
import { inFile, type Project, type Script } from '@/lib/project';
import { isCueName, nameSpan } from '@/lib/script';
import { fold, nameCost, ONE_SLIP, plainText } from '@/lib/text/nearness';
import type { Found, Report } from '../analysis';
import { analysisOf } from '../section';

/** `names` are those that the cue could take, likeliest first. */
export type BadCueName = Found<'bad-cue-name', { names: readonly string[] }>;

const MAX_NAME = 300;
const MAX_COMPARED = 200;

const wordsOf = (name: string): string[] =>
  [...name.split(' #', 1)[0]]
    .map((character) =>
      isCueName(`_${character}`) && !/[。、\uff00-\uff5e]/.test(character) ? character : plainText(character),
    )
    .join('')
    .replaceAll("'", '')
    .split(/[^\p{L}\p{N}\p{Emoji_Presentation}_/]+/u)
    .filter((word) => word !== '');

const joined = (words: readonly string[], joint: string): string =>
  words
    .reduce((name, word) => name + (name === '' || name.endsWith('_') || word[0] === '_' ? '' : joint) + word, '')
    .replace(/^(?=\d)/, '_');

/** Names that the compiler accepts and that keep every letter. A sign inside a word is more likely a stray than a gap. */
export function mendedCueNames(name: string): string[] {
  const words = name.length > MAX_NAME ? [] : wordsOf(name.replace(/^(\S+) \1$/, '$1'));
  const isGap = / |-/.test(name) && !name.includes('_') && words.every((word) => word.length > 1);
  const names = [joined(words, '_'), joined(words, '')];
  return [...new Set(isGap ? names : names.reverse())].filter(isCueName);
}

/** The cues that jumps ask for and that the file lacks, by their folded names. */
function wantedIn(script: Script, project: Project): Map<string, string[]> {
  const missing = [...project.referencesInto(script).keys()].filter(
    (name) => !script.cues.has(name) && isCueName(name),
  );
  return groupBy(missing, fold);
}

/** Of those, the ones that are at most one slip from a name, nearest first. */
function nearNames(name: string, wanted: ReadonlyMap<string, string[]>): string[] {
  const typed = fold(name);
  const same = [typed, ...[...mendedCueNames(name), name.split(' ')[0]].map(fold)];
  const edited = (wanted.size > MAX_COMPARED ? [] : [...wanted.keys()]).filter(
    (key) => nameCost(typed, key) <= ONE_SLIP,
  );
  return [...same, ...edited].flatMap((key) => wanted.get(key) ?? []);
}

export function findBadCueNames(script: Script, report: Report<BadCueName>, project: Project): void {
  let wanted: Map<string, string[]> | undefined;
  for (const part of script.parts.filter(({ section }) => analysisOf(section).badCues.length > 0)) {
    for (const node of analysisOf(part.section).badCues) {
      const { line } = node;
      const near = nearNames(line.name, (wanted ??= wantedIn(script, project)));
      const names = [...new Set([...near, ...mendedCueNames(line.name)])].filter((name) => !script.cues.has(name));
      const at = { where: inFile(part, node), span: nameSpan(line), refused: !node.ignored };
      report({ check: 'bad-cue-name', ...at, meant: { kind: 'cue', name: names[0] ?? '' }, names });
    }
  }
}
