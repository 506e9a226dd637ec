import { isIdentifier, nameSpan } from '@/lib/script';
import type { Analysis, Found } from '../analysis';
import type { NameUseFinding } from '../code/findings';

export type UnknownUsing = Found<'unknown-using', { name: string }>;

export type NameFinding = NameUseFinding | UnknownUsing;

/** The walk over expressions meets every other name, and reports it from there. */
export const nameAnalysis: Analysis<UnknownUsing> = {
  section({ directives }, report, { names }) {
    for (let index = 0; index < directives.length; index++) {
      const where = directives[index];
      const { kind, name } = where.line;
      if (kind !== 'using' || names.isEmpty || !isIdentifier(name) || names.isAutoload(name)) continue;
      report({ check: 'unknown-using', where, span: nameSpan(where.line), name, refused: names.game !== undefined });
    }
  },
};
