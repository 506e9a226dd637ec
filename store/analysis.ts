import { groupBy, oncePer, sameItems } from '@/lib/collections';
import { Names, type Game } from '@/lib/game';
import { Linter } from '@/lib/lint';
import { pathOf, type FileSummary, type IgnoredWarning } from '@/lib/model/records';
import { addTallies, NO_PROBLEMS, reportOn, type FileReport, type ProblemTally } from '@/lib/problems';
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
  /** In the order of the file list. */
  reports: ReadonlyMap<string, FileReport>;
  counts: ProblemTally;
}

export interface Sources {
  records: OpenProject;
  texts: Texts;
}

const NONE: readonly never[] = [];

const sourceOf = (file: FileSummary, texts: Texts): SourceFile => ({
  id: file.id,
  path: pathOf(file),
  content: texts.get(file.id)!,
});

/** Records are read anew after every stored change, and lint redoes all that rests on a new object. */
function keptWhileSame<Value>(): (keys: readonly unknown[], make: () => Value) => Value {
  let kept: { keys: readonly unknown[]; value: Value } | undefined;
  return (keys, make) => {
    if (!kept || !sameItems(keys, kept.keys)) kept = { keys, value: make() };
    return kept.value;
  };
}

const jsonOf = oncePer<object, string>(JSON.stringify);

/** Analyses one project again and again, keeping what an edit has left alone. */
export class Analyser {
  private readonly reader = new ProjectReader();
  private readonly linter = new Linter();
  private readonly keptGame = keptWhileSame<Game | undefined>();
  private readonly keptNames = keptWhileSame<Names>();

  /** Does the bulk of `analyse` ahead of it, in pieces between which the screen can draw. */
  *prepare({ records: { project, files, globals }, texts }: Sources): Generator<unknown> {
    const { addonVersion } = project!;
    for (const file of files) yield this.reader.prepare(sourceOf(file, texts), addonVersion);
    for (const file of files) yield this.linter.prepare(sourceOf(file, texts), { globals, addonVersion });
  }

  analyse({ records, texts }: Sources, ignores: readonly IgnoredWarning[], warningsOn: boolean): Analysis {
    const { addonVersion } = records.project!;
    const names = this.namesOf(records);
    const files = records.files.map((file) => sourceOf(file, texts));
    const project = this.reader.read(files, addonVersion, names.game?.dialogueUids);
    const found = groupBy(this.linter.lint({ files, globals: records.globals, addonVersion }), ({ fileId }) => fileId);
    const ignoresByFile = groupBy(ignores, ({ fileId }) => fileId);
    const reports = new Map(
      files.map(({ id }) => [id, reportOn(found.get(id) ?? NONE, ignoresByFile.get(id) ?? NONE, warningsOn)]),
    );
    const counts = [...reports.values()].map((report) => report.counts).reduce(addTallies, NO_PROBLEMS);
    return { texts, project, names, reports, counts };
  }

  private namesOf({ globals, game: stored }: OpenProject): Names {
    const game = this.keptGame([stored?.learnt], () => (stored ? (JSON.parse(stored.learnt) as Game) : undefined));
    return this.keptNames([jsonOf(globals), game], () => new Names(globals, game));
  }
}
