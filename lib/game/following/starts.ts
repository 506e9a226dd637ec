import { keyed } from '@/lib/collections';
import { type Pausing } from '@/lib/pausing';
import type { Start } from '../game';
import type { DialogueFile } from '../reading/dialogue';
import { isSingleWord } from '../reading/words';
import type { Mention } from './mentions';
import type { Routine } from './routines';
import { filesMatching, pathOf, type Run } from './runs';
import { HOLE } from './syntax';
import { isUnsure, type Thing } from './values';
import type { Follower } from './world';

const ENDS_TEXT = /["']/y;

/** Null for one that is worked out, or is a line's number or `END`. The addon allows a `~ ` before it. */
function cueOf(thing: Thing): string | null {
  if (thing.kind === 'none') return '';
  if (thing.kind !== 'text' || !thing.origin) return null;
  const cue = thing.text.trim().replace(/^~ /, '');
  return cue === '' || (isSingleWord(cue) && !/^(?:\d+|END|end)$/.test(cue)) ? cue : null;
}

/** A worked-out path says something of its files only if it names more than their ending. */
const isTelling = (path: string): boolean => path.replace(/\.dialogue$/, '').replaceAll(HOLE, '') !== '';

const mentionKey = ({ from, path }: { from: string; path: string }): string => `${from}\n${path}`;

/** The mentions that were followed all the way to these runs. */
const followedMentions = (runs: readonly Run[]): Set<string> =>
  new Set(
    runs.flatMap(({ file: { thing }, path }) =>
      path && thing.kind === 'text' ? mentionKey({ from: thing.from, path }) : [],
    ),
  );

type Dialogue = ReadonlyMap<string, DialogueFile>;

/**
 * A start is sure when nothing on its way is in doubt and its cue, as written in one place, goes with one file only. Any other
 * is only possible, and counts if the game's copy of the file has that cue. So a cue that is missing already is reported only
 * when the game would surely ask for it, and one that is renamed later is reported either way.
 */
function* addFollowed(runs: readonly Run[], dialogue: Dialogue, add: (start: Start) => void): Pausing {
  const matching = keyed((path: string) => (isTelling(path) ? filesMatching(path, [...dialogue.keys()]) : []));
  const pathsOf = keyed((_origin: object) => keyed((_cue: string) => new Set<string>()));
  for (const { path, cues } of runs) {
    for (const { thing } of cues)
      if (path && thing.kind === 'text' && thing.origin) pathsOf(thing.origin)(thing.text).add(path);
    yield;
  }
  for (const { file, path: written, cues } of runs) {
    if (!written || file.thing.kind !== 'text') continue;
    const { from } = file.thing;
    for (const path of matching(written)) {
      const named = cues.flatMap(({ thing, isLoose }): Start | [] => {
        const cue = cueOf(thing);
        if (!cue || thing.kind !== 'text')
          return thing.kind === 'none' && isLoose && cues.length > 1 ? [] : { path, cue, from };
        const isSure = !isLoose && path === written && pathsOf(thing.origin!)(thing.text).size === 1;
        return isSure || dialogue.get(path)?.cues.has(cue) ? { path, cue, from: thing.from } : [];
      });
      (named.length > 0 ? named : [{ path, cue: null, from }]).forEach(add);
      yield;
    }
  }
}

/** Whether one call is given both the file and the cue. */
function* passesBoth(routine: Routine, path: string, cue: string, follower: Follower): Pausing<boolean> {
  for (const { args } of routine.body.calls) {
    if (!args.some(({ value }) => value.kind === 'text' && value.text === cue)) continue;
    for (const { value } of args)
      if ((yield* follower.valuesOf(value, routine)).some((file) => pathOf(file, follower) === path)) return true;
  }
  return false;
}

/** The starts, and the files that go some way which could not be followed. There, a cue in quotes beside its file counts too. */
export function* findStarts(
  runs: readonly Run[],
  mentions: readonly Mention[],
  dialogue: Dialogue,
  follower: Follower,
): Pausing<{ starts: Start[]; strayed: Set<string> }> {
  const starts = new Map<string, Start>();
  const started = keyed((_path: string) => new Set<string | null>());
  const add = (start: Start): void => {
    starts.set(`${mentionKey(start)}\n${JSON.stringify(start.cue)}`, start);
    started(start.path).add(start.cue);
  };
  yield* addFollowed(runs, dialogue, add);

  const strayed = new Set<string>();
  const followed = followedMentions(runs);
  const unfinished = followedMentions(runs.filter(({ cues }) => cues.length === 0 || cues.some(isUnsure)));
  // A file that was lost on its way may be the one that reaches a call whose file was not found.
  const fileless = runs.flatMap(({ file, cues }) => (isUnsure(file) ? cues.map(({ thing }) => thing) : []));
  const filelessCues = new Map(
    fileless.flatMap((thing) => (thing.kind === 'text' ? [[cueOf(thing), thing.from]] : [])),
  );
  for (const mention of mentions) {
    const { from, path, nextWord, ownWords, scripts } = mention;
    const isLost = !followed.has(mentionKey(mention));
    if (isLost) strayed.add(path);
    if (isLost && nextWord) add({ path, cue: nextWord, from });
    for (const cue of dialogue.get(path)?.cues ?? []) {
      if (ownWords.includes(cue)) add({ path, cue, from });
      if (isLost && filelessCues.has(cue)) add({ path, cue, from: filelessCues.get(cue)! });
      const quoting = started(path).has(cue) ? [] : scripts.filter(({ words }) => words.has(cue));
      for (const routine of quoting.length > 0 ? yield* follower.routines.mentioning(cue, ENDS_TEXT, quoting) : []) {
        if (!routine.body.texts.includes(cue)) continue;
        const isPassed = yield* passesBoth(routine, path, cue, follower);
        if (isPassed) strayed.add(path);
        if (isPassed || isLost || unfinished.has(mentionKey(mention))) add({ path, cue, from: routine.from });
      }
    }
    yield;
  }
  return { starts: [...starts.values()], strayed };
}
