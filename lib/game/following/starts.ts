import { keyed } from '@/lib/collections';
import { isPauseDue, type Pausing } from '@/lib/pausing';
import type { Start } from '../game';
import type { DialogueFile } from '../reading/dialogue';
import { isSingleWord } from '../reading/words';
import type { Mention } from './mentions';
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

  for (const { file, path, cues, routine } of runs) {
    if (!path || file.thing.kind !== 'text') continue;
    const { from } = file.thing;
    let isNamed = false;
    for (const { thing, isLoose } of path.includes(HOLE) ? [] : cues) {
      const cue = cueOf(thing);
      const isWritten = cue && thing.kind === 'text';
      const isSure = isWritten && !isLoose && pathsOf(thing.origin!)(thing.text).size === 1;
      if (isWritten ? !isSure && !has(path, cue) : thing.kind === 'none' && isLoose && cues.length > 1) continue;
      add({ path, cue, from: isWritten ? thing.from : from });
      isNamed = true;
    }
    if (!isNamed)
      for (const each of matching(path))
        add({ path: each, cue: null, from: path.includes(HOLE) ? routine.from : from });
    yield;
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
    const { from, path, nextWord } = mention;
    const isLost = !followed.has(mentionKey(mention));
    if (isLost && nextWord) add({ path, cue: nextWord, from });
    for (const cue of isLost ? (dialogue.get(path)?.cues ?? []) : [])
      if (strayCues.has(cue)) add({ path, cue, from: strayCues.get(cue)! });
    if (isLost || unfinished.has(mentionKey(mention)))
      for (const cue of yield* mention.words()) if (has(path, cue)) add({ path, cue, from });
    if (isPauseDue(count)) yield;
  }
  return [...starts.values()];
}
