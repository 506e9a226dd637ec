import type { Script } from '@/lib/project';
import type { NumberedLine } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import type { DraftFix, FindingStream } from '../../rule';
import { fileNameIn } from '../../wording';

export const isUid = (importPath: string): boolean => importPath.startsWith('uid://');

export const resPathOf = ({ path }: Script): string => `res://${path}`;

export const stemOf = (path: string): string => fileNameIn(path).replace(/\.dialogue$/, '');

export function importFix(where: NumberedLine, path: string): DraftFix {
  const start = 'import "'.length;
  return lineFix(where, `Import "${path}"`, replacement({ start, end: start + where.line.importPath.length }, path));
}

/** The imports that repeat the `field` of an earlier one. The compiler tests the path first, and forgets one that it refuses. */
export function* repeatsOf({ imports }: Script, field: 'importPath' | 'name'): FindingStream<{ first: NumberedLine }> {
  const seen = { importPath: new Map<string, NumberedLine>(), name: new Map<string, NumberedLine>() };
  for (const where of imports) {
    const { line } = where;
    const repeated = (['importPath', 'name'] as const).find((each) => seen[each].has(line[each]));
    if (!repeated) for (const each of ['importPath', 'name'] as const) seen[each].set(line[each], where);
    yield repeated === field ? { where, span: line, refused: true, first: seen[field].get(line[field])! } : undefined;
  }
}
