import { startsOf } from '@/lib/game';
import { inFile } from '@/lib/project';
import { isCueName, nameSpan } from '@/lib/script';
import { NameIndex, plainText } from '@/lib/text/nearness';
import { insertion, replacement } from '@/lib/text/edits';
import { lineFix, ranked } from '../../fixes';
import type { FileContext, Rule } from '../../rule';
import { quote } from '../../wording';

const MAX_NAME = 300;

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

/** The cues that jumps or the game ask for, and that the file lacks. */
function wantedIn({ script, project, names }: FileContext): string[] {
  const started = startsOf(names.game, script.path).map(({ cue }) => cue ?? '');
  return [...project.referencesInto(script).keys(), ...started].filter(
    (name) => !script.cues.has(name) && isCueName(name),
  );
}

/** `names` are those that the cue could take, likeliest first. */
export const badCueName: Rule<{ names: readonly string[]; isSettled: boolean }> = {
  check: 'bad-cue-name',
  code: 'invalid_syntax',
  leads: { cue: ({ line }) => !isCueName(line.name) },
  *onFile(context, { leads }) {
    const wanted = yield* NameIndex.of(wantedIn(context));
    for (const { part, node } of leads) {
      const { name } = node.line;
      const mended = mendedCueNames(name);
      const forms = [name, ...mended, name.split(' ')[0]];
      const near = new Set(forms.flatMap((form) => wanted.slipsFor(form).map((each) => each.name)));
      const names = [...new Set([...near, ...mended.filter((each) => !context.script.cues.has(each))])];
      const place = { where: inFile(part, node), span: nameSpan(node.line), refused: !node.ignored };
      yield {
        ...place,
        meant: { kind: 'cue', name: names[0] ?? '' },
        names,
        isSettled: (near.size || names.length) === 1,
      };
    }
  },
  describe({ where, span, names, isSettled }, context) {
    const { name, text, start } = where.line;
    const commentAt = name.indexOf(' #');
    const keepComment = commentAt < 0 ? [] : [insertion(0, `${text.slice(0, start)}${name.slice(commentAt + 1)}\n`)];
    const starter = startsOf(context.names.game, context.script.path).find(({ cue }) => cue === name)?.from;
    const reason = /^\d/.test(name) ? 'cannot start with a digit' : 'can only hold plain letters, digits and "_"';
    const renames = names.map((to) => ({
      ...lineFix(where, `Rename to "${to}"`, ...keepComment, replacement(span, to)),
      remedy: 'Rename the cue',
    }));
    // The game would still ask for the old name, so the writer must change both.
    return starter
      ? {
          message: `A cue's name ${reason}. Change it here and in ${quote(starter.split('/').at(-1)!)}, which starts it.`,
          fixes: [],
        }
      : { message: `A cue's name ${reason}.`, fixes: ranked(renames, isSettled) };
  },
};
