import { countLeading } from '@/lib/collections';
import type { Declaration, FileEdit, Fix, LintProblem } from '@/lib/lint';
import { createPacer } from '@/lib/pacer';
import { editsOf } from './fixes';

/** One fix that stands for those of several problems. */
export interface MergedFix {
  fix: Fix;
  /** How many problems it is meant to mend. */
  uses: number;
}

const declarationsOf = (fix: Fix): readonly Declaration[] => (fix.kind === 'declare' ? fix.declarations : []);

/** A fix of a setting has none, and mends every use as it is. */
const countParts = (fix: Fix): number => editsOf(fix).length + declarationsOf(fix).length;

/** A declaration is of one kind with all others in the same global. */
const remedyOf = (fix: Fix): string => fix.remedy ?? declarationsOf(fix)[0]?.autoloadName ?? fix.title;

/** The other problem's sure fix that does the same. */
const fixLike = (model: Fix, { fixes }: LintProblem): Fix | undefined =>
  fixes.find((fix) => !fix.isGuess && fix.kind === model.kind && remedyOf(fix) === remedyOf(model));

const isSame = (a: FileEdit, b: FileEdit): boolean => a.start === b.start && a.end === b.end && a.text === b.text;

/** Two edits that start at one place have no order. */
const clash = (a: FileEdit, b: FileEdit): boolean => a.start === b.start || (a.start < b.end && b.start < a.end);

/** Gathers fixes, each whole or not at all. An edit that several of them ask for is made once. */
class Merger {
  uses = 0;
  private isVaried = false;
  /** Each file's edits in order. */
  private readonly edits = new Map<string, FileEdit[]>();
  private readonly declarations = new Map<string, Declaration>();
  /** Problems may share one fix of thousands of edits. */
  private readonly verdicts = new Map<Fix, boolean>();

  constructor(private readonly model: Fix) {}

  add(fix: Fix): void {
    if (!this.verdicts.has(fix)) this.verdicts.set(fix, this.take(fix));
    if (this.verdicts.get(fix)) this.uses++;
  }

  get fix(): Fix {
    const { title, kind, follows } = this.model;
    const edits = [...this.edits.values()].flat();
    if (kind !== 'declare')
      return { kind: 'edit', title: this.isVaried ? `${title} and the like` : title, edits, follows };
    const declarations = [...this.declarations.values()];
    const more = declarations.length - declarationsOf(this.model).length;
    return { kind, title: more > 0 ? `${title} and ${more} more` : title, edits, declarations };
  }

  private take(fix: Fix): boolean {
    const fresh = editsOf(fix).filter((edit) => !this.neighboursOf(edit).some((other) => isSame(edit, other)));
    if (fresh.some((edit) => this.neighboursOf(edit).some((other) => clash(edit, other)))) return false;
    this.isVaried ||= fix.title !== this.model.title;
    for (const edit of fresh) {
      if (!this.edits.has(edit.fileId)) this.edits.set(edit.fileId, []);
      this.edits.get(edit.fileId)!.splice(this.countUpTo(edit.fileId, edit.start), 0, edit);
    }
    for (const each of declarationsOf(fix)) {
      const key = `${each.autoloadName}.${each.member?.name ?? ''}`;
      if (!this.declarations.has(key)) this.declarations.set(key, each);
    }
    return true;
  }

  /** The edits that start where this one does, and the nearest on either side. */
  private neighboursOf({ fileId, start }: FileEdit): FileEdit[] {
    const [from, to] = [this.countUpTo(fileId, start - 1), this.countUpTo(fileId, start)];
    return this.edits.get(fileId)?.slice(Math.max(0, from - 1), to + 1) ?? [];
  }

  private countUpTo(fileId: string, offset: number): number {
    return countLeading(this.edits.get(fileId) ?? [], ({ start }) => start <= offset);
  }
}

/**
 * Each of a problem's sure fixes, widened to the others of its group, best first. A later fix that widens to no more than
 * it does alone is left out. Wording every problem takes a while, so the screen may draw meanwhile.
 */
export async function mergeFixes(problem: LintProblem, group: readonly LintProblem[]): Promise<MergedFix[]> {
  const pace = createPacer();
  const others = group.filter((other) => other !== problem);
  const merged: MergedFix[] = [];
  for (const [rank, model] of problem.fixes.filter(({ isGuess }) => !isGuess).entries()) {
    if (countParts(model) === 0) {
      if (rank === 0) merged.push({ fix: model, uses: group.length });
      continue;
    }
    const merger = new Merger(model);
    merger.add(model);
    for (const other of others) {
      const fix = fixLike(model, other);
      if (fix) merger.add(fix);
      await pace();
    }
    const { fix, uses } = merger;
    if (rank === 0 || countParts(fix) > countParts(model)) merged.push({ fix, uses });
  }
  return merged;
}
