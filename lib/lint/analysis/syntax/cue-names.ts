import { inFile, type Project, type Script } from '@/lib/project';
import { isCueName, nameSpan } from '@/lib/script';
import { editCost, fold, plainText } from '@/lib/slips';
import type { Found, Report } from '../analysis';
import { analysisOf } from '../section';

/** `names` are those that the cue could take, likeliest first. */
export type BadCueName = Found<'bad-cue-name', { names: readonly string[] }>;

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
  const words = wordsOf(name);
  const isGap = / |-/.test(name) && !name.includes('_') && words.every((word) => word.length > 1);
  const names = [joined(words, '_'), joined(words, '')];
  return [...new Set(isGap ? names : names.reverse())].filter(isCueName);
}

/** The names that jumps ask for and that are one slip from `name`. */
function wantedNames(name: string, wanted: readonly string[]): string[] {
  const typed = fold(name);
  const costOf = (other: string): number | null => (fold(other) === typed ? 0 : editCost(typed, fold(other)));
  return wanted.filter((other) => costOf(other) !== null).sort((a, b) => costOf(a)! - costOf(b)!);
}

export function findBadCueNames(script: Script, report: Report<BadCueName>, project: Project): void {
  let wanted: string[] | undefined;
  for (const part of script.parts) {
    for (const node of analysisOf(part.section).badCues) {
      const { line } = node;
      wanted ??= [...project.referencesInto(script).keys()].filter((name) => !script.cues.has(name) && isCueName(name));
      const mended = mendedCueNames(line.name);
      const near = [
        ...[...mended, line.name.split(' ')[0]].filter((name) => wanted!.includes(name)),
        ...wantedNames(line.name, wanted.slice(0, MAX_COMPARED)),
      ];
      const names = [...new Set([...near, ...mended])].filter((name) => !script.cues.has(name));
      const at = { spot: inFile(part, node), span: nameSpan(line), refused: !node.ignored };
      report({ check: 'bad-cue-name', ...at, meantCue: names[0], names });
    }
  }
}
