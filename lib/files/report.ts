/** What became of a file in an import or an update. */
export type ImportOutcome =
  | 'refused'
  | 'moved'
  | 'taken'
  | 'keptBoth'
  | 'renamed'
  | 'misnamed'
  | 'added'
  | 'kept'
  | 'gone'
  | 'outside'
  | 'beyond'
  | 'ignored'
  | 'link'
  | 'unchanged';

/** What became of a file in a save. */
export type SaveOutcome = 'failed' | 'written' | 'skipped' | 'outside' | 'same';

/** What becomes of a file when an import is undone. */
export type UndoOutcome = 'restored' | 'keptBoth' | 'removed' | 'kept';

export interface ReportLine<Outcome> {
  outcome: Outcome;
  path: string;
  /** The reason, or another name or path of it. */
  detail?: string;
}

export type ImportLine = ReportLine<ImportOutcome>;

export const countOutcome = <Outcome>(lines: readonly ReportLine<Outcome>[], ...outcomes: Outcome[]): number =>
  lines.filter(({ outcome }) => outcomes.includes(outcome)).length;
