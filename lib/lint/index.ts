import type { AddonVersion, Line } from '@/lib/script';
import { shifted } from '@/lib/text/edits';
import { analyseFile, type FileAnalysis, type LintFile, type Part } from './analysis/file';
import { GameState } from './analysis/game-state';
import type { SectionAnalysis } from './analysis/section';
import type { DeclaredGlobal, Finding, LintProblem } from './problem';
import type { ProjectContext, Rule, SectionContext } from './rule';
import { duplicateCue } from './rules/duplicate-cue';
import { invalidSyntax } from './rules/invalid-syntax';
import { misreadSyntax } from './rules/misread-syntax';
import { orphanBranch } from './rules/orphan-branch';
import { overIndent } from './rules/over-indent';
import { spaceIndent } from './rules/space-indent';
import { unbalancedBracket } from './rules/unbalanced-bracket';
import { unknownJump } from './rules/unknown-jump';
import { unknownMember } from './rules/unknown-member';

export type {
  Declaration,
  DeclaredGlobal,
  DeclaredMember,
  Fix,
  LintProblem,
  ProblemCode,
  Severity,
  SeverityCounts,
} from './problem';
export { countBySeverity } from './problem';

export interface LintInput {
  files: readonly LintFile[];
  globals: readonly DeclaredGlobal[];
  addonVersion: AddonVersion;
}

const RULES: readonly Rule[] = [
  unknownJump,
  duplicateCue,
  overIndent,
  orphanBranch,
  unbalancedBracket,
  unknownMember,
  spaceIndent,
  invalidSyntax,
  misreadSyntax,
];

function indexLineIds(files: readonly FileAnalysis[]): Map<string, FileAnalysis[]> {
  const filesById = new Map<string, FileAnalysis[]>();
  for (const file of files) {
    if (!file.hasIds) continue;
    for (const node of file.parts.flatMap((part) => part.section.ids)) {
      const { key } = node.line.markup!.id!;
      const users = filesById.get(key) ?? [];
      if (!node.ignored && users[users.length - 1] !== file) users.push(file);
      filesById.set(key, users);
    }
  }
  return filesById;
}

function placeInFile(finding: Finding, part: Part): Finding {
  const fixes = finding.fixes.map((fix) =>
    fix.edits ? { ...fix, edits: fix.edits.map((edit) => shifted(edit, part.offset)) } : fix,
  );
  return { ...finding, line: finding.line + part.firstLine, fixes };
}

/** `do give` has no effect because its method is not called: the problem that names the member says it better. */
function withoutEchoes(problems: LintProblem[]): LintProblem[] {
  if (!problems.some((problem) => problem.yieldsTo)) return problems;
  const present = new Set(problems.map(({ line, code }) => `${line} ${code}`));
  return problems.filter(({ line, yieldsTo }) => !yieldsTo || !present.has(`${line} ${yieldsTo}`));
}

/** Lints one project again and again, redoing only the sections whose text has changed. */
export class Linter {
  private version: AddonVersion | undefined;
  private files = new Map<string, FileAnalysis>();
  private stateKey = '[]';
  private state = new GameState([]);
  private readonly contexts = new Map<string, SectionContext>();
  private readonly findings = new WeakMap<SectionAnalysis, { context: SectionContext; found: Finding[] }>();

  /** The problems of files that no other file can affect. */
  private readonly standalone = new WeakMap<FileAnalysis, { context: SectionContext; problems: LintProblem[] }>();

  /** Reads one file ahead of `lint`, so that a caller can spread a large project over several frames. */
  prepare(file: LintFile, input: Omit<LintInput, 'files'>): void {
    this.adopt(input);
    const analysis = analyseFile(file, input.addonVersion, this.files.get(file.id));
    this.files.set(file.id, analysis);
    const context = this.contextFor(analysis, input.addonVersion);
    for (const { section } of analysis.parts) this.checkSection(section, context);
  }

  /** The problems in file, line and column order. */
  lint(input: LintInput): LintProblem[] {
    this.adopt(input);
    const version = input.addonVersion;
    const files = input.files.map((file) => analyseFile(file, version, this.files.get(file.id)));
    this.files = new Map(files.map((file) => [file.id, file]));
    const project: ProjectContext = { version, files, filesById: indexLineIds(files) };
    return files.flatMap((file) => this.checkFile(file, project));
  }

  /** A file's lines as last linted, for the other features that rest on the reader. */
  linesOf(fileId: string): Line[] {
    return this.files.get(fileId)?.parts.flatMap((part) => part.section.lines) ?? [];
  }

  private adopt({ globals, addonVersion }: Omit<LintInput, 'files'>): void {
    const stateKey = JSON.stringify(globals);
    if (stateKey === this.stateKey && addonVersion === this.version) return;
    if (addonVersion !== this.version) this.files.clear();
    this.version = addonVersion;
    this.stateKey = stateKey;
    this.state = new GameState(globals);
    this.contexts.clear();
  }

  private contextFor({ usings }: FileAnalysis, version: AddonVersion): SectionContext {
    const known = [...new Set(usings)].filter((name) => this.state.globals.has(name));
    const key = known.join();
    if (!this.contexts.has(key)) this.contexts.set(key, { version, state: this.state, usings: known });
    return this.contexts.get(key)!;
  }

  private checkSection(section: SectionAnalysis, context: SectionContext): Finding[] {
    const known = this.findings.get(section);
    if (known?.context === context) return known.found;
    const found: Finding[] = [];
    const report = (finding: Finding): number => found.push(finding);
    for (let index = 0; index < RULES.length; index++) RULES[index].checkSection?.(section, report, context);
    this.findings.set(section, { context, found });
    return found;
  }

  private checkFile(file: FileAnalysis, project: ProjectContext): LintProblem[] {
    const problems: LintProblem[] = [];
    const report = (finding: Finding): void => {
      const problem = finding as LintProblem;
      problem.fileId = file.id;
      problems.push(problem);
    };
    const context = this.contextFor(file, project.version);
    const known = this.standalone.get(file);
    if (known?.context === context) return known.problems;
    for (const rule of RULES) rule.checkFile?.(file, report, project);
    file.parts.forEach((part) => {
      const found = this.checkSection(part.section, context);
      for (let index = 0; index < found.length; index++) report(placeInFile(found[index], part));
    });
    const sorted = withoutEchoes(problems).sort((a, b) => a.line - b.line || a.column - b.column);
    if (file.imports.length === 0 && !file.hasIds) this.standalone.set(file, { context, problems: sorted });
    return sorted;
  }
}

const sharedLinter = new Linter();

export const lintProject = (input: LintInput): LintProblem[] => sharedLinter.lint(input);
