import { groupBy, NO_ITEMS, oncePer, sameItems } from '@/lib/collections';
import { Names, type Game } from '@/lib/game';
import { ProjectLinter, type LintProblem, type LintSettings } from '@/lib/lint';
import { pathOf, type FileSummary, type IgnoredWarning } from '@/lib/model/records';
import { addTallies, NO_PROBLEMS, RenameWatcher, reportOn, type FileReport, type ProblemTally } from '@/lib/problems';
import { ProjectReader, type Project, type SourceFile } from '@/lib/project';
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
}

export interface Sources {
  records: OpenProject;
  texts: Texts;
}

const sourceOf = (file: FileSummary, texts: Texts): SourceFile => ({
  id: file.id,
  path: pathOf(file),
  content: texts.get(file.id)!,
  isSpare: file.isSpare,
});

type Keeper<Value> = (keys: readonly unknown[], make: () => Value) => Value;

/** Records are read anew after every stored change, and lint redoes all that rests on a new object. */
function keptWhileSame<Value>(): Keeper<Value> {
  let kept: { keys: readonly unknown[]; value: Value } | undefined;
  return (keys, make) => {
    if (!kept || !sameItems(keys, kept.keys)) kept = { keys, value: make() };
    return kept.value;
  };
}

const jsonOf = oncePer<object, string>(JSON.stringify);

interface Reading {
  project: Project;
  settings: LintSettings;
}

interface Reported {
  report: FileReport;
  ignores: readonly IgnoredWarning[];
  warningsOn: boolean;
}

/** Analyses one project again and again, keeping what an edit has left alone. */
export class Analyser {
  private readonly reader = new ProjectReader();
  private readonly linter = new ProjectLinter();
  private readonly renames = new RenameWatcher();
  private latest: (Sources & Reading) | undefined;
  /** By the list of problems, which lint keeps for as long as it holds. */
  private readonly reported = new WeakMap<readonly LintProblem[], Reported>();
  private readonly keptGame = keptWhileSame<Game | undefined>();
  private readonly keptNames = keptWhileSame<Names>();
  private readonly keptCast = keptWhileSame<string[]>();

  /** Does the bulk of `analyse` ahead of it, in pieces between which the screen can draw. A file that needs no work is no piece. */
  *prepare(sources: Sources): Generator<unknown> {
    const { records, texts } = sources;
    const { addonVersion } = records.project!;
    const known = this.latest?.project.version === addonVersion ? this.latest.texts : undefined;
    for (const file of records.files.filter(({ id }) => texts.get(id) !== known?.get(id)))
      yield this.linter.prepare(this.reader.prepare(sourceOf(file, texts), addonVersion));
    const { project, settings } = this.read(sources);
    for (const script of project.scripts)
      if (!this.reported.has(this.linter.lintFile(project, script, settings))) yield;
  }

  analyse(sources: Sources, ignores: readonly IgnoredWarning[], warningsOn: boolean): Analysis {
    const { project, settings } = this.read(sources);
    const ignoresByFile = groupBy(ignores, ({ fileId }) => fileId);
    const reports = new Map<string, FileReport>();
    let counts = NO_PROBLEMS;
    this.linter.lint(project, settings).forEach((found, fileId) => {
      const report = this.report(found, ignoresByFile.get(fileId) ?? NO_ITEMS, warningsOn);
      reports.set(fileId, report);
      if (found.length > 0) counts = addTallies(counts, report.counts);
    });
    return { texts: sources.texts, project, names: settings.names, reports, counts };
  }

  private report(found: readonly LintProblem[], ignores: readonly IgnoredWarning[], warningsOn: boolean): FileReport {
    const known = this.reported.get(found);
    if (known?.warningsOn === warningsOn && sameItems(known.ignores, ignores)) return known.report;
    const report = reportOn(found, ignores, warningsOn);
    this.reported.set(found, { report, ignores, warningsOn });
    return report;
  }

  private read({ records, texts }: Sources): Reading {
    if (this.latest?.records === records && this.latest.texts === texts) return this.latest;
    const { globals, game: stored } = records;
    const game = this.keptGame([stored?.learnt], () => (stored ? (JSON.parse(stored.learnt) as Game) : undefined));
    const names = this.keptNames([jsonOf(globals), game], () => new Names(globals, game));
    const castNames = records.characters.map(({ name }) => name);
    const cast = this.keptCast(castNames, () => castNames);
    const files = records.files.map((file) => sourceOf(file, texts));
    const project = this.reader.read(files, records.project!.addonVersion, game?.dialogueUids);
    const settings = { names, cast, renamedCues: this.renames.see(project) };
    this.latest = { records, texts, project, settings };
    return this.latest;
  }
}
