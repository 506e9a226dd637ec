import type { Project, Script } from '@/lib/project';
import type { NumberedLine } from '@/lib/script';
import type { Found, Report } from '../analysis';

export type ImportFinding =
  | Found<'missing-import'>
  | Found<'self-import'>
  | Found<'repeated-import', { first: NumberedLine }>
  | Found<'repeated-alias', { first: NumberedLine }>;

export function findImportFaults(script: Script, report: Report<ImportFinding>, project: Project): void {
  const byPath = new Map<string, NumberedLine>();
  const byAlias = new Map<string, NumberedLine>();
  for (const where of script.imports) {
    const { importPath, name } = where.line;
    const at = { where, span: where.line };
    const imported = project.scriptAt(importPath);
    const samePath = byPath.get(importPath);
    const sameAlias = byAlias.get(name);
    if (!imported) report({ check: 'missing-import', ...at });
    if (samePath) {
      report({ check: 'repeated-import', ...at, refused: true, first: samePath });
    } else if (sameAlias) {
      report({ check: 'repeated-alias', ...at, refused: true, first: sameAlias });
    } else if (imported === script && importPath === `res://${script.path}`) {
      report({ check: 'self-import', ...at, refused: true });
    } else {
      byPath.set(importPath, where);
      byAlias.set(name, where);
    }
  }
}
