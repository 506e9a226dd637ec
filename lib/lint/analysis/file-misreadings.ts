import { END_TARGETS, type Spot } from '@/lib/script';
import { BUILT_IN_NAMES } from '@/lib/godot/names';
import { across, inFile, type Script } from '@/lib/project';
import { analysisOf } from './section';
import type { Misreading } from './misreadings';

export interface FileMisreading {
  spot: Spot;
  /** Likeliest first. */
  guesses: Misreading[];
  /** A jump fails to compile because of it. */
  refused: boolean;
}

/** With more lines than this that start `-Word`, the dash is the writer's style. */
const MAX_RARE_DASHES = 3;

function once<Value>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}

function settle(file: Script): FileMisreading[] {
  const parts = file.parts.filter((part) => analysisOf(part.section).suspects.length > 0);
  const suspects = parts.flatMap((part) =>
    analysisOf(part.section).suspects.map(({ node, guesses }) => ({ spot: inFile(part, node), guesses })),
  );
  const lines = once(() => file.parts.flatMap((part) => part.section.lines));
  const speakers = once(() => new Set(lines().map((line) => line.speaker)));
  const names = once(
    () =>
      new Set(
        lines().flatMap((line) => line.code.flatMap((code) => code.expression.tokens.map((token) => token.text))),
      ),
  );
  const dashes = once(
    () => suspects.filter(({ guesses }) => guesses.some((guess) => guess.evidence === 'rare-dash')).length,
  );
  const missingCues = once(() => {
    const compiled = across(file, (section) => section.jumps).filter(({ node }) => !node.ignored);
    return new Set(
      compiled
        .map((spot) => spot.line.jump!.target)
        .filter((name) => !file.cues.has(name) && !END_TARGETS.includes(name)),
    );
  });

  const holds = ({ evidence, name = '' }: Misreading): boolean => {
    if (evidence === 'cue-exists') return file.cues.has(name) || END_TARGETS.includes(name);
    if (evidence === 'cue-wanted') return missingCues().has(name);
    if (evidence === 'speaker-exists') return speakers().has(name);
    if (evidence === 'name-exists') return BUILT_IN_NAMES.has(name) || names().has(name);
    if (evidence === 'rare-dash') return dashes() <= MAX_RARE_DASHES;
    return evidence === 'none';
  };
  return suspects.flatMap(({ spot, guesses }) => {
    const likely = guesses.filter(holds);
    if (likely.length === 0) return [];
    const possible = guesses.filter((guess) => guess.evidence === 'name-exists' && !likely.includes(guess));
    const { cue } = likely[0];
    return { spot, guesses: [...likely, ...possible], refused: cue !== undefined && missingCues().has(cue) };
  });
}

const settled = new WeakMap<Script, FileMisreading[]>();

/** The guesses that the rest of the file bears out. */
export function fileMisreadings(file: Script): FileMisreading[] {
  let misreadings = settled.get(file);
  if (!misreadings) settled.set(file, (misreadings = settle(file)));
  return misreadings;
}
