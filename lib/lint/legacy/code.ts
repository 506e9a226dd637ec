import { codeAnalysis } from '../analysis/code';
import { nameAnalysis } from '../analysis/names';
import { nameCost } from '@/lib/text/nearness';
import type { Finding } from '../rule';
import { spellingAnalysis } from '../analysis/spelling';
import { CODE_HANDLERS } from '../handlers/code';
import { NAME_HANDLERS } from '../handlers/names';
import { SPELLING_HANDLERS } from '../handlers/spelling';

Object.assign(NAME_HANDLERS['missing-using'], {
  outlives({ autoloads }: { autoloads: string[] }, cause: Finding) {
    const { kind, name } = cause.meant ?? cause.where.line;
    return kind === 'using' && !autoloads.some((each) => nameCost(name, each) < Infinity);
  },
});

export const ANALYSES = [codeAnalysis, nameAnalysis, spellingAnalysis];
export const HANDLERS = { code: CODE_HANDLERS, names: NAME_HANDLERS, spelling: SPELLING_HANDLERS };
