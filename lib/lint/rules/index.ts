import type { Rule } from '../rule';
import * as brackets from './brackets';
import * as code from './code';
import * as flow from './flow';
import * as links from './links';
import * as markup from './markup';
import * as names from './names';
import * as slips from './slips';
import * as spelling from './spelling';
import * as structure from './structure';
import * as syntax from './syntax';

/** Of two problems at one column, that of the earlier area comes first. */
const BY_AREA = { slips, structure, brackets, syntax, links, code, names, markup, flow, spelling };

export type Area = keyof typeof BY_AREA;

export const rulesOf = (area: Area): Rule[] =>
  Object.values<Rule>(BY_AREA[area]).sort((a, b) => (a.check < b.check ? -1 : 1));

export const RULES: readonly Rule[] = (Object.keys(BY_AREA) as Area[]).flatMap(rulesOf);
