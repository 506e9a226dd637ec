import { markupAnalysis } from '../analysis/markup';
import { findBracketFaults } from '../analysis/repair/brackets';
import { findFaultyCode } from '../analysis/repair/expressions';
import { MARKUP_HANDLERS } from '../handlers/markup';
import { BRACKET_HANDLERS } from '../handlers/repair/brackets';
import { EXPRESSION_HANDLERS } from '../handlers/repair/expressions';

Object.assign(BRACKET_HANDLERS['loose-bracket'], {
  leaves: ({ loose }: { loose: { opener: string }[] }, _: unknown, check: string) =>
    ['refused-code', 'unreadable-code'].includes(check) && loose.every(({ opener }) => opener === '('),
});

export const ANALYSES = [{ section: findBracketFaults }, { section: findFaultyCode }, markupAnalysis];
export const HANDLERS = { brackets: { ...BRACKET_HANDLERS, ...EXPRESSION_HANDLERS }, markup: MARKUP_HANDLERS };
