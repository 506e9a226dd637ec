import type { Project, Script } from '@/lib/project';

export type Counts = ReadonlyMap<string, number>;

export const NO_COUNTS: Counts = new Map();

/** Counts keys over a whole project, at the cost of only the pieces of it that have changed. */
export class Census<Piece> {
  readonly totals = new Map<string, number>();
  private readonly counted = new Map<string, { script: Script; pieces: readonly Piece[] }>();
  /** For each key whose count in some file has changed since `settle`, its total before that. */
  private changed = new Map<string, number>();

  constructor(
    private readonly piecesOf: (script: Script) => readonly Piece[],
    private readonly countIn: (piece: Piece) => Counts,
  ) {}

  take(script: Script): void {
    const before = this.counted.get(script.id);
    if (before?.script === script) return;
    const pieces = this.piecesOf(script);
    this.counted.set(script.id, { script, pieces });
    this.recount(before?.pieces ?? [], pieces);
  }

  /** Brings the totals up to date. Gives the keys that have changed, each with its earlier total. */
  settle(project: Project): Counts {
    project.scripts.forEach((script) => this.take(script));
    if (this.counted.size > project.scripts.length) {
      for (const [id, { pieces }] of [...this.counted]) {
        if (!project.script(id) && this.counted.delete(id)) this.recount(pieces, []);
      }
    }
    const { changed } = this;
    this.changed = new Map();
    return changed;
  }

  private recount(before: readonly Piece[], after: readonly Piece[]): void {
    const shorter = Math.min(before.length, after.length);
    let head = 0;
    let tail = 0;
    while (head < shorter && before[head] === after[head]) head++;
    while (head + tail < shorter && before[before.length - 1 - tail] === after[after.length - 1 - tail]) tail++;
    const differences = new Map<string, number>();
    const add = (pieces: readonly Piece[], sign: number): void => {
      const note = (count: number, key: string): unknown =>
        differences.set(key, (differences.get(key) ?? 0) + sign * count);
      for (let at = head; at < pieces.length - tail; at++) this.countIn(pieces[at]).forEach(note);
    };
    add(before, -1);
    add(after, 1);
    differences.forEach((difference, key) => {
      if (difference === 0) return;
      const total = this.totals.get(key) ?? 0;
      if (!this.changed.has(key)) this.changed.set(key, total);
      if (total + difference === 0) this.totals.delete(key);
      else this.totals.set(key, total + difference);
    });
  }
}
