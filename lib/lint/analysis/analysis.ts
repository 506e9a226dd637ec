import type { Names, Scope } from '@/lib/game';
import type { Project, Script } from '@/lib/project';
import type { AddonVersion, NumberedLine } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import type { Finding } from '../rule';
import type { SectionAnalysis } from './section';

/** What a check found, as facts with no wording. `check` is its stable name, and picks its handler. */
export type Found<Check extends string, Facts = unknown> = Facts & {
  check: Check;
  where: NumberedLine;
  /** Within `where`'s line. */
  span: Span;
  /** The compiler refuses the file because of it, which makes it an error. */
  refused?: boolean;
  meant?: Finding['meant'];
  under?: NumberedLine;
  isOddCharacter?: boolean;
};

export type Report<Finding> = (finding: Finding) => void;

/** Runs a check on each of a section's list. A closure for it would be made anew in every section. */
export function checkEach<Item, Finding>(
  items: readonly Item[],
  check: (item: Item, report: Report<Finding>, section: SectionAnalysis) => void,
  report: Report<Finding>,
  section: SectionAnalysis,
): void {
  for (let index = 0; index < items.length; index++) check(items[index], report, section);
}

export interface SectionContext {
  version: AddonVersion;
  names: Names;
  /** The names as the file's `using` lines show them. */
  scope: Scope;
}

export interface FileContext extends SectionContext {
  project: Project;
  cast: readonly string[];
}

export interface Analysis<Finding> {
  /** Runs once for each text of a section and each scope. Positions count from the section's start. */
  section?(section: SectionAnalysis, report: Report<Finding>, context: SectionContext): void;
  /**
   * Runs again when the file changes, or one that it imports or is imported by, or a survey. It must read no other
   * file. Positions count from the file's start.
   */
  file?(script: Script, report: Report<Finding>, context: FileContext): void;
}
