import { keyed } from '@/lib/collections';
import { isPauseDue, type Pausing } from '@/lib/pausing';
import type { Start } from '../game';
import type { DialogueFile } from '../reading/dialogue';
import { isSingleWord } from '../reading/words';
import type { World } from './follower';
import { textsIn, type Mention } from './mentions';
import { filesMatching, type Run } from './runs';
import { HOLE } from './syntax';
import type { Thing } from './values';

/** Null for one that is worked out, or is a line's number or `END`. The addon allows a `~ ` before it. */
function cueOf(thing: Thing): string | null {
  if (thing.kind === 'none') return '';
  if (thing.kind !== 'text' || !thing.origin) return null;
  const cue = thing.text.trim().replace(/^~ /, '');
  return cue === '' || (isSingleWord(cue) && !/^(?:\d+|END|end)$/.test(cue)) ? cue : null;
}

/** A worked-out path says something of its files only if it names more than their ending. */
const isTelling = (path: string): boolean => path.replace(/\.dialogue$/, '').replaceAll(HOLE, '') !== '';

export const mentionKey = ({ from, path }: { from: string; path: string }): string => `${from}\n${path}`;

/** The mentions that were followed all the way to these runs. */
export const followedMentions = (runs: readonly Run[]): Set<string> =>
  new Set(
    runs.flatMap(({ file: { thing }, path }) =>
      path && thing.kind === 'text' ? mentionKey({ from: thing.from, path }) : [],
    ),
  );

/**
 * A start is sure when nothing on its way is in doubt and its cue, as written in one place, goes with one file only. Any other
 * is only possible, and counts if the game's copy of the file has that cue. So a cue that is missing already is reported only
 * when the game would surely ask for it, and one that is renamed later is reported either way.
 */
export function* findStarts(
  runs: readonly Run[],
  mentions: readonly Mention[],
  dialogue: ReadonlyMap<string, DialogueFile>,
  world: World,
): Pausing<Start[]> {
  const starts = new Map<string, Start>();
  const add = (start: Start): unknown => starts.set(`${mentionKey(start)}\n${JSON.stringify(start.cue)}`, start);
  const has = (path: string, cue: string): boolean => dialogue.get(path)?.cues.has(cue) === true;
  const matching = keyed((path: string) => (isTelling(path) ? filesMatching(path, [...dialogue.keys()]) : []));

  const pathsOf = keyed((_origin: object) => keyed((_cue: string) => new Set<string>()));
  for (const { path, cues } of runs) {
    for (const { thing } of cues)
      if (path && thing.kind === 'text' && thing.origin) pathsOf(thing.origin)(thing.text).add(path);
    yield;
  }

  for (const { file, path, cues } of runs) {
    if (!path || file.thing.kind !== 'text') continue;
    const { from } = file.thing;
    const isWorkedOut = path.includes(HOLE);
    for (const each of matching(path)) {
      const named = cues.flatMap(({ thing, isLoose }): Start | [] => {
        const cue = cueOf(thing);
        if (!cue || thing.kind !== 'text')
          return thing.kind === 'none' && isLoose && cues.length > 1 ? [] : { path: each, cue, from };
        const isSure = !isLoose && !isWorkedOut && pathsOf(thing.origin!)(thing.text).size === 1;
        return isSure || has(each, cue) ? { path: each, cue, from: thing.from } : [];
      });
      (named.length > 0 ? named : [{ path: each, cue: null, from }]).forEach(add);
      yield;
    }
  }

  const followed = followedMentions(runs);
  const unfinished = followedMentions(
    runs.filter(({ cues }) => cues.length === 0 || cues.some(({ thing }) => thing.kind.startsWith('un'))),
  );
  // A file that was lost on its way may be the one that reaches a call whose file was not found.
  const strays = runs.flatMap(({ file, cues }) =>
    file.thing.kind.startsWith('un') ? cues.map(({ thing }) => thing) : [],
  );
  const strayCues = new Map(strays.flatMap((thing) => (thing.kind === 'text' ? [[cueOf(thing), thing.from]] : [])));
  for (const [count, mention] of mentions.entries()) {
    const { from, path, nextWord, ownWords } = mention;
    for (const cue of ownWords) if (has(path, cue)) add({ path, cue, from });
    const isLost = !followed.has(mentionKey(mention));
    if (isLost && nextWord) add({ path, cue: nextWord, from });
    for (const cue of isLost ? (dialogue.get(path)?.cues ?? []) : [])
      if (strayCues.has(cue)) add({ path, cue, from: strayCues.get(cue)! });
    if (isLost || unfinished.has(mentionKey(mention)))
      for (const cue of yield* textsIn(mention.scripts, world)) if (has(path, cue)) add({ path, cue, from });
    if (isPauseDue(count)) yield;
  }
  return [...starts.values()];
}
