import { contentOf, isIdentifier, type NumberedLine } from '@/lib/script';
import { plainText } from '@/lib/slips';
import type { Found } from '../analysis';

/** `meantAlias` and `path` are given when the line plainly holds both. */
export type SkippedImport = Found<'skipped-import', { path: string; meantAlias: string | undefined }>;

/** A path with an ending or a scheme, in any quotes or none, then one short word at most, and a name. */
const LOOSE_IMPORT = /^import\W*?(\w+:\/\/.*?\.dialogue|uid:\/\/\w+)\W*(?:\S{1,3}\s+|a ?s\W*)?(\S+?)\.?$/iu;

export function skippedImport(where: NumberedLine): SkippedImport {
  const [, path = '', written = ''] = LOOSE_IMPORT.exec(contentOf(where.line).slice(0, 500)) ?? [];
  const meantAlias = [written, plainText(written)].find(isIdentifier);
  return {
    check: 'skipped-import',
    where,
    span: where.line,
    path,
    meantAlias,
    meant: { kind: 'import', name: meantAlias ?? '' },
  };
}
