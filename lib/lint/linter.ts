import { NO_ITEMS } from '@/lib/collections';
import type { Names, Scope } from '@/lib/game';
import { partAt, type Project, type Script, type Section } from '@/lib/project';
import { ANALYSES, type Finding } from './analysis';
import type { SectionContext } from './analysis/analysis';
import { analysisOf } from './analysis/section';
import { Surveyor, type Surveys } from './analysis/surveys';
import type { HandlerContext, RenamedCue } from './handlers/handler';
import { withoutEchoes, type Located } from './hiding';
import type { LintProblem } from './problem';
import { toProblem } from './to-problem';

/** What lint knows beside the files. Giving the same objects again lets it keep its work. */
export interface LintSettings {
  names: Names;
  cast?: readonly string[];
  renamedCues?: readonly RenamedCue[];
}

interface Linted extends Required<LintSettings> {
  project: Project;
  surveys: Surveys;
}

const SECTION_CHECKS = ANALYSES.flatMap(({ section }) => section ?? []);

const sectionFindings = new WeakMap<Section, { scope: Scope; findings: Finding[] }>();

function checkSection(section: Section, context: SectionContext): Finding[] {
  const known = sectionFindings.get(section);
  if (known?.scope === context.scope) return known.findings;
  const findings: Finding[] = [];
  const report = (finding: Finding): number => findings.push(finding);
  const analysis = analysisOf(section);
  for (let index = 0; index < SECTION_CHECKS.length; index++) SECTION_CHECKS[index](analysis, report, context);
  sectionFindings.set(section, { scope: context.scope, findings });
  return findings;
}

function checkFile(script: Script, { project, names, surveys, renamedCues }: Linted): LintProblem[] {
  const scope = names.scope(script.usings);
  const context: HandlerContext = { version: project.version, names, scope, project, surveys, script, renamedCues };
  const found: Located[] = [];
  for (let at = 0; at < script.parts.length; at++) {
    const part = script.parts[at];
    const findings = checkSection(part.section, context);
    for (let index = 0; index < findings.length; index++) {
      const finding = findings[index];
      found.push({ finding, line: part.firstLine + finding.spot.index, part, origin: part.offset });
    }
  }
  const report = (finding: Finding): number =>
    found.push({ finding, line: finding.spot.index, part: partAt(script, finding.spot.index), origin: 0 });
  for (const analysis of ANALYSES) analysis.file?.(script, report, context);
  found.sort((a, b) => a.line - b.line || a.finding.span.start - b.finding.span.start);
  return withoutEchoes(found).map((located) => toProblem(located, context));
}

/** Lints one project again and again. An edit costs its own section, and a look over the files linked to its own. */
export class ProjectLinter {
  private readonly problems = new Map<string, readonly LintProblem[]>();
  private readonly surveyor = new Surveyor();
  private linted: Linted | undefined;

  /** Does a file's share of the surveys ahead of time, so that a caller can spread a large project over several frames. */
  prepare(script: Script): void {
    this.surveyor.take(script);
  }

  /** In line and column order. The same list comes back for as long as it holds. */
  lintFile(project: Project, script: Script, settings: LintSettings): readonly LintProblem[] {
    return this.problemsOf(script, this.advance(project, settings));
  }

  /** The problems by file id, in the files' order. */
  lint(project: Project, settings: LintSettings): ReadonlyMap<string, readonly LintProblem[]> {
    const linted = this.advance(project, settings);
    const problems = new Map<string, readonly LintProblem[]>();
    project.scripts.forEach((script) => problems.set(script.id, this.problemsOf(script, linted)));
    return problems;
  }

  private problemsOf(script: Script, linted: Linted): readonly LintProblem[] {
    let problems = this.problems.get(script.id);
    if (!problems) this.problems.set(script.id, (problems = checkFile(script, linted)));
    return problems;
  }

  /** Forgets the problems that may no longer hold. */
  private advance(project: Project, { names, cast = NO_ITEMS, renamedCues = NO_ITEMS }: LintSettings): Linted {
    const before = this.linted;
    const isSetAlike = before?.names === names && before.renamedCues === renamedCues;
    if (isSetAlike && before.project === project && before.cast === cast) return before;
    const surveys = this.surveyor.survey(project, cast);
    if (isSetAlike && before.surveys === surveys && before.project.links === project.links) {
      project.scripts.forEach((script, position) => {
        if (script === before.project.scripts[position]) return;
        for (const linked of [script, ...project.importsOf(script).values(), ...project.importersOf(script)])
          if (linked) this.problems.delete(linked.id);
      });
    } else {
      this.problems.clear();
    }
    return (this.linted = { project, surveys, names, cast, renamedCues });
  }
}
