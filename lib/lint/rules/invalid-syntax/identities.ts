import { resolveImport, type Spot } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import { freeName } from '@/lib/text/words';
import { across, type FileAnalysis } from '../../analysis/file';
import { deleteIfRepeat, findingAt, lineFix, quote, refusalSeverity, type Fix } from '../../problem';
import type { ProjectContext, Report } from '../../rule';

export function checkImports(file: FileAnalysis, report: Report, { files }: ProjectContext): void {
  const byPath = new Map<string, Spot>();
  const byAlias = new Map<string, Spot>();
  for (const spot of file.imports) {
    const { importPath, name } = spot.line;
    const refuse = (message: string, fixes: Fix[] = []): void =>
      report(findingAt(spot, spot.line, { code: 'invalid_syntax', severity: 'error', message, fixes }));
    const samePath = byPath.get(importPath);
    const sameAlias = byAlias.get(name);
    if (samePath) {
      refuse(`This file is already imported, on line ${samePath.index + 1}.`, deleteIfRepeat(spot, samePath));
    } else if (sameAlias) {
      refuse(`The name ${quote(name)} is already used by the import on line ${sameAlias.index + 1}.`);
    } else if (importPath === `res://${file.path}` && resolveImport(importPath, files) === file) {
      refuse('A file cannot import itself.');
    } else {
      byPath.set(importPath, spot);
      byAlias.set(name, spot);
    }
  }
}

export function checkLineIds(file: FileAnalysis, report: Report, { filesById }: ProjectContext): void {
  const firstUses = new Map<string, Spot>();
  const repeats = new Map<string, number>();
  for (const [spot, node] of across(file, (section) => section.ids)) {
    const id = spot.line.markup!.id!;
    const first = firstUses.get(id.key);
    const other = filesById.get(id.key)?.find((each) => each !== file);
    if (!first && !node.ignored) firstUses.set(id.key, spot);
    if (!first && !other) continue;
    const number = (repeats.get(id.key) ?? 1) + 1;
    repeats.set(id.key, number);
    const key = freeName(id.key, (candidate) => filesById.has(candidate), number);
    report(
      findingAt(spot, id, {
        code: 'invalid_syntax',
        severity: refusalSeverity(!node.ignored),
        message: `The line id ${quote(id.key)} is also used ${first ? `on line ${first.index + 1}` : `in ${other!.path.split('/').pop()}`}.`,
        fixes: [
          ...deleteIfRepeat(spot, first),
          lineFix(spot, `Change to ${quote(key)}`, replacement(id, `[ID:${key}]`)),
        ],
      }),
    );
  }
}
