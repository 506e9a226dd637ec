import { resolveImport } from '@/lib/script';
import { mendCueName } from '../../analysis/cue-names';
import { across, type FileAnalysis } from '../../analysis/file';
import { fileMisreadings } from '../../analysis/file-misreadings';
import { findingAt, quote, refusalSeverity } from '../../problem';
import type { Report, Rule } from '../../rule';
import { JumpAdviser } from './advice';
import { findBrokenJumps, type Imports } from './broken-jumps';

function reportBrokenJumps(file: FileAnalysis, imports: Imports, report: Report): void {
  const reached = new Set<string>();
  const broken = findBrokenJumps(file, imports, reached);
  if (broken.length === 0) return;
  // A jump to a cue whose own line has a slip is left to that line's problem.
  const meantCues = new Set(fileMisreadings(file).map(({ guesses }) => guesses[0].cue));
  for (const [{ line }] of across(file, (section) => section.badCues)) meantCues.add(mendCueName(line.name));
  const adviser = new JumpAdviser(file, imports, broken, reached);
  broken.forEach((each) => {
    if (meantCues.has(each.jump.target)) return;
    const { message, fixes } = adviser.explain(each);
    report(
      findingAt(each.spot, each.jump, {
        code: 'unknown_jump',
        severity: refusalSeverity(each.isCompiled),
        message,
        fixes,
      }),
    );
  });
}

export const unknownJump: Rule = {
  checkFile(file, report, { files }) {
    const imports = new Map<string, FileAnalysis | undefined>();
    for (const spot of file.imports) {
      const { name, importPath } = spot.line;
      const imported = resolveImport(importPath, files);
      if (!imports.has(name)) imports.set(name, imported);
      if (imported) continue;
      const message = `${quote(importPath.split('/').pop()!)} is not in this project, so jumps into it are not checked.`;
      report(findingAt(spot, spot.line, { code: 'unknown_jump', severity: 'warning', message, fixes: [] }));
    }
    reportBrokenJumps(file, imports, report);
  },
};
