import { groupBy, NO_ITEMS, sameItems } from '@/lib/collections';
import type { Game, Names } from '@/lib/game';
import { Linter, type LintInput, type LintProblem, type LintResult } from '@/lib/lint';
import { pathOf, type FileSummary, type IgnoredWarning } from '@/lib/model/records';
import type { Pausing } from '@/lib/pausing';
import { addTallies, NO_PROBLEMS, RenameWatcher, reportOn, type FileReport, type ProblemTally } from '@/lib/problems';
import type { Project, SourceFile } from '@/lib/project';
import type { LintedText } from '@/lib/writing/trial';
import type { OpenProject } from './project-store';

export type Texts = ReadonlyMap<string, string>;

/** All that is derived from the open project at one moment. */
export interface Analysis {
  /** The texts that it was made from, to which its lines and offsets refer. */
  texts: Texts;
  project: Project;
  /** The same object until the Game State or the game changes. */
  names: Names;
  /** In the order of the file list. One that an edit leaves alone stays the same object. */
  reports: ReadonlyMap<string, FileReport>;
  counts: ProblemTally;
  /** Runs work that lints a file with other texts. It gives up, with undefined, once the linter is wanted for anything newer. */
  withTrials<Result>(fileId: string, work: (linted: LintedText) => Pausing<Result>): Pausing<Result | undefined>;
}

export interface Sources {
  records: OpenProject;
  texts: Texts;
}

const sourceOf = (file: FileSummary, texts: Texts): SourceFile => ({
  id: file.id,
  path: pathOf(file),
  content: texts.get(file.id)!,
  isSecondVersion: file.isSecondVersion,
});

export interface Linted extends LintResult {
  input: LintInput;
  texts: Texts;
}

interface Reported {
  report: FileReport;
  ignores: readonly IgnoredWarning[];
  warningsOn: boolean;
}

/** Analyses one project again and again, keeping what an edit has left alone. */
export class Analyser {
  private readonly linter = new Linter();
  private readonly renames = new RenameWatcher();
  /** By the list of problems, which lint keeps for as long as it holds. */
  private readonly reported = new WeakMap<readonly LintProblem[], Reported>();
  private game: { json: string; game: Game } | undefined;
  /** Two runs of the linter must never take turns, so each pass and each set of trials counts itself in. */
  private passes = 0;
  private trials = 0;

  *lint({ records, texts }: Sources): Pausing<Linted> {
    this.passes++;
    const input: LintInput = {
      files: records.files.map((file) => sourceOf(file, texts)),
      globals: records.globals,
      game: this.gameOf(records.game?.learnt),
      cast: records.characters.map(({ name }) => name),
      addonVersion: records.project!.addonVersion,
    };
    input.renamedCues = this.renames.see(yield* this.linter.read(input));
    return { ...(yield* this.linter.run(input)), input, texts };
  }

  /** Takes the latest lint. */
  analyse(linted: Linted, ignores: readonly IgnoredWarning[], warningsOn: boolean): Analysis {
    const { project, names, problems, input, texts } = linted;
    const { passes } = this;
    const ignoresByFile = groupBy(ignores, ({ fileId }) => fileId);
    const reports = new Map<string, FileReport>();
    let counts = NO_PROBLEMS;
    problems.forEach((found, fileId) => {
      const report = this.report(found, ignoresByFile.get(fileId) ?? NO_ITEMS, warningsOn);
      reports.set(fileId, report);
      if (found.length > 0) counts = addTallies(counts, report.counts);
    });
    const withTrials: Analysis['withTrials'] = (fileId, work) => {
      const lintWith = (content: string): Pausing<readonly LintProblem[]> => this.lintWith(input, fileId, content);
      return this.unlessOvertaken(passes, work({ text: texts.get(fileId)!, found: problems.get(fileId)!, lintWith }));
    };
    return { texts, project, names, reports, counts, withTrials };
  }

  private *lintWith(input: LintInput, fileId: string, content: string): Pausing<readonly LintProblem[]> {
    const files = input.files.map((file) => (file.id === fileId ? { ...file, content } : file));
    const renamedCues = this.renames.copy().see(yield* this.linter.read({ ...input, files }));
    return (yield* this.linter.run({ ...input, files, renamedCues })).problems.get(fileId)!;
  }

  private *unlessOvertaken<Result>(passes: number, work: Pausing<Result>): Pausing<Result | undefined> {
    const trials = ++this.trials;
    while (passes === this.passes && trials === this.trials) {
      const step = work.next();
      if (step.done) return step.value;
      yield;
    }
    return undefined;
  }

  private report(found: readonly LintProblem[], ignores: readonly IgnoredWarning[], warningsOn: boolean): FileReport {
    const known = this.reported.get(found);
    if (known?.warningsOn === warningsOn && sameItems(known.ignores, ignores)) return known.report;
    const report = reportOn(found, ignores, warningsOn);
    this.reported.set(found, { report, ignores, warningsOn });
    return report;
  }

  private gameOf(json: string | undefined): Game | undefined {
    if (json !== this.game?.json) this.game = json === undefined ? undefined : { json, game: JSON.parse(json) as Game };
    return this.game?.game;
  }
}
