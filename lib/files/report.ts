/** What became of a file in an import or an update. */
export type ImportOutcome =
  | 'refused'
  | 'taken'
  | 'keptBoth'
  | 'renamed'
  | 'misnamed'
  | 'added'
  | 'kept'
  | 'gone'
  | 'outside'
  | 'beyond'
  | 'unchanged';

/** What became of a file in a save. */
export type SaveOutcome = 'failed' | 'written' | 'skipped' | 'outside' | 'same';

export interface ReportLine<Outcome> {
  outcome: Outcome;
  path: string;
  /** The reason, or the name that it has here. */
  detail?: string;
}

export const countOutcome = <Outcome>(lines: readonly ReportLine<Outcome>[], ...outcomes: Outcome[]): number =>
  lines.filter(({ outcome }) => outcomes.includes(outcome)).length;
