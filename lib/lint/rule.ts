import type { AddonVersion } from '@/lib/script';
import type { FileAnalysis } from './analysis/file';
import type { GameState } from './analysis/game-state';
import type { SectionAnalysis } from './analysis/section';
import type { Finding } from './problem';

export type Report = (finding: Finding) => void;

export interface SectionContext {
  version: AddonVersion;
  state: GameState;
  /** The autoloads named by the file's `using` lines. */
  usings: readonly string[];
}

export interface ProjectContext {
  version: AddonVersion;
  files: readonly FileAnalysis[];
  /** The files that use each line id. */
  filesById: ReadonlyMap<string, readonly FileAnalysis[]>;
}

export interface Rule {
  /** Runs once for each text of a section. Positions count from the section's start. */
  checkSection?(section: SectionAnalysis, report: Report, context: SectionContext): void;
  /** Runs at every lint, for what spans sections or files. Positions count from the file's start. */
  checkFile?(file: FileAnalysis, report: Report, context: ProjectContext): void;
}
