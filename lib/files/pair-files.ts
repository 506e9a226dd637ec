import { groupBy } from '@/lib/collections';
import { fileNameOf, knownHashes, pathOf, type DialogueFile } from '@/lib/model/records';
import { fileNameKey } from '@/lib/model/validation';
import type { WorkingCopy } from './working-copy';
import { nameKey } from './paths';
import type { Incoming } from './read-script';

/** A file here and its counterpart there. */
export interface Pair {
  mine: DialogueFile;
  theirs: Incoming;
  /** The hash of the last text that they are known to have shared. */
  base: string | null;
  /** Null where the source does not show it, and none was known. */
  place: string | null;
}

export interface Pairing {
  pairs: Pair[];
  /** The scripts left over. */
  fresh: Incoming[];
}

/** Matches scripts, whose paths are the project's, with its files. */
export function pairFiles(copy: WorkingCopy, scripts: readonly Incoming[]): Pairing {
  const matches = new Map<DialogueFile, Incoming>();
  const fresh = new Set(scripts);
  // Exact paths go first, since a zip from Linux may hold both Intro and intro.
  for (const keyOf of [(path: string) => path, fileNameKey]) {
    const byPath = groupBy(fresh, ({ path }) => keyOf(path));
    for (const file of copy.placed) {
      const script = matches.has(file) ? undefined : byPath.get(keyOf(file.sourcePath))?.shift();
      if (!script) continue;
      matches.set(file, script);
      fresh.delete(script);
    }
  }

  const byName = groupBy(fresh, ({ path }) => nameKey(path));
  const namesakesOf = (file: DialogueFile): Incoming[] => byName.get(fileNameKey(fileNameOf(file))) ?? [];
  const pairs = [...matches].map(([mine, theirs]): Pair => {
    // Release 1 could save a file beside its real place. The game's own copy is then not a later version of that text.
    const wentAstray = namesakesOf(mine).some(({ hash }) => hash === mine.syncedHash);
    const isStored = copy.textBefore(mine.id) !== undefined;
    return { mine, theirs, base: isStored && !wentAstray ? mine.syncedHash : null, place: theirs.path };
  });

  // A file with no place takes that of a namesake with its text, or of its only namesake, which is then a question.
  for (const mine of copy.files.filter(({ sourcePath }) => sourcePath === null)) {
    const namesakes = namesakesOf(mine);
    const known = namesakes.filter(({ hash, content }) => knownHashes(mine).includes(hash) || content === mine.content);
    const [theirs, ...others] = known.length > 0 ? known : namesakes;
    if (!theirs || others.length > 0) continue;
    fresh.delete(theirs);
    pairs.push({ mine, theirs, base: known.length > 0 ? mine.syncedHash : null, place: theirs.path });
  }
  return { pairs, fresh: [...fresh] };
}

/** Matches the scripts of a flat zip with the files that go by their names here. */
export function pairByName(copy: WorkingCopy, scripts: readonly Incoming[]): Pairing {
  const byName = groupBy(copy.files, (file) => fileNameKey(fileNameOf(file)));
  const pairing: Pairing = { pairs: [], fresh: [] };
  for (const script of scripts) {
    const mine = byName.get(nameKey(script.path))?.pop();
    const theirs = { ...script, path: mine ? pathOf(mine) : script.path };
    if (mine) pairing.pairs.push({ mine, theirs, base: mine.syncedHash, place: mine.sourcePath });
    else pairing.fresh.push(script);
  }
  return pairing;
}
