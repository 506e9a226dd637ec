import { addTo, keyed, sameItems } from '@/lib/collections';
import type { Script } from './script';

/** The game's path for each `uid://` of a dialogue file. */
export type Uids = Readonly<Record<string, string>>;

const segmentsOf = (path: string): string[] =>
  path
    .replace(/^res:\/\//, '')
    .normalize('NFC')
    .split('/');

function sharedEnding(a: readonly string[], b: readonly string[]): number {
  let count = 0;
  while (count < a.length && a[a.length - 1 - count] === b[b.length - 1 - count]) count++;
  return count;
}

const linksAlike = (a: Script, b: Script): boolean =>
  a.id === b.id &&
  a.path === b.path &&
  a.isSecondVersion === b.isSecondVersion &&
  sameItems(a.usings, b.usings) &&
  a.imports.length === b.imports.length &&
  a.imports.every(({ line }, at) => line.text === b.imports[at].line.text);

/** Which file imports which, by their positions in the project. It outlasts every edit that changes no `import` or `using`. */
export class Links {
  /** Of a repeated alias, which the compiler refuses, the first import counts. */
  readonly imports: readonly ReadonlyMap<string, number | undefined>[];
  readonly importers: readonly (readonly number[])[];
  /** For each file, both those that it imports and those that import it. */
  readonly neighbours: readonly (readonly number[])[];
  readonly positions: ReadonlyMap<string, number>;
  private readonly byFileName = new Map<string, { position: number; segments: string[] }[]>();

  constructor(
    scripts: readonly Script[],
    private readonly uids: Uids | undefined,
  ) {
    this.positions = new Map(scripts.map(({ id }, position) => [id, position]));
    if (scripts.some(({ imports }) => imports.length > 0)) {
      scripts.forEach(({ path }, position) => {
        const segments = segmentsOf(path);
        addTo(this.byFileName, segments[segments.length - 1], { position, segments });
      });
    }
    const importers = scripts.map((): number[] => []);
    this.imports = scripts.map((script, position) => {
      const aliases = new Map<string, number | undefined>();
      for (const { line } of script.imports)
        if (!aliases.has(line.name)) aliases.set(line.name, this.find(line.importPath));
      for (const other of new Set(aliases.values())) if (other !== undefined) importers[other].push(position);
      return aliases;
    });
    this.importers = importers;
    this.neighbours = this.imports.map((aliases, position) =>
      [...aliases.values(), ...importers[position]].filter((other) => other !== undefined),
    );
  }

  /** The file that an `import` means: the one whose path shares the longest ending with it. */
  readonly find = keyed((importPath: string) => this.search(importPath));

  /** Whether these links, made for `before`, are also those of `after`. */
  holdFor(before: readonly Script[], after: readonly Script[], uids: Uids | undefined): boolean {
    if (uids !== this.uids || before.length !== after.length) return false;
    for (let at = 0; at < after.length; at++) {
      const a = before[at];
      const b = after[at];
      if (a !== b && !linksAlike(a, b)) return false;
    }
    return true;
  }

  private search(importPath: string): number | undefined {
    const path = importPath.startsWith('uid://') ? this.uids?.[importPath] : importPath;
    if (path === undefined) return undefined;
    const wanted = segmentsOf(path);
    let best: number | undefined;
    let bestScore = 0;
    for (const { position, segments } of this.byFileName.get(wanted[wanted.length - 1]) ?? []) {
      const shared = sharedEnding(wanted, segments);
      // Between equal endings, the path with no folders left over is the closer one.
      const score = shared + 1 / (2 + segments.length - shared);
      if (score > bestScore) [best, bestScore] = [position, score];
    }
    return best;
  }
}
