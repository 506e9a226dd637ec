import { isNameToken, readExpression, treeOf, ungrouped, walkExpression, type Expression } from '@/lib/script';
import { applyEdits } from '@/lib/text/edits';
import { isWhole, lacksValue, readAction } from '../slips/code';
import { COSTS } from '@/lib/text/nearness';
import { trialsFor, type Setting } from './trials';

const MAX_SEARCHED_LENGTH = 300;
const UNKNOWN_NAME_COST = 0.35;
const ODD_SIGN_COST = 0.33;
/** Spaces out of place, and a method called on a piece of text that is written out. */
const SELDOM_WRITTEN = /"\.\w|  |\w[*/+]\w|[,=<>]\w| [.,]/g;

/** What speaks against code that compiles: unknown names, loose parts, needless brackets, strings that swallow code, and doing nothing. */
function oddness(expression: Expression, { isKnown, purpose, takesCases }: Setting): number {
  const isMutation = purpose === 'assignment' || purpose === 'call';
  const { source, tokens } = expression;
  const effect = isMutation && (readAction(source)?.effect ?? (tokens.length === 1 && 'waits'));
  const isSound = isMutation ? effect : isWhole(expression, takesCases);
  let needless = effect === 'waits' ? 1 : 0;
  walkExpression(treeOf(expression), (node, parent) => {
    if (node.kind === 'group' && (parent?.kind === 'call' || !('left' in ungrouped(node)))) needless++;
  });
  return tokens.reduce(
    (sum, { type, text }) => {
      if (type === 'string')
        return sum + (text.match(/[()[\]{},=]|^. | .$| (?:and|or|in) |^..$|^'"/g)?.length ?? 0) * ODD_SIGN_COST;
      return isNameToken(type) && !isKnown(text) ? sum + UNKNOWN_NAME_COST : sum;
    },
    (isSound ? 0 : COSTS.whole) + needless * COSTS.rarer + (source.match(SELDOM_WRITTEN)?.length ?? 0) * ODD_SIGN_COST,
  );
}

const namesIn = ({ tokens }: Expression): string[] =>
  tokens.filter(({ type }) => isNameToken(type)).map(({ text }) => text);

/** No fix is better than one that makes an unknown name out of a known one. */
function tradesKnownName(written: Expression, mended: Expression, { isKnown }: Setting): boolean {
  const [before, after] = [namesIn(written), namesIn(mended)];
  return (
    after.some((name) => !before.includes(name) && !isKnown(name)) &&
    before.some((name) => !after.includes(name) && isKnown(name))
  );
}

const edgeCost = (source: string, mended: string): number =>
  [0, -1].filter((at) => mended.at(at) === ' ' && source.at(at) !== ' ').length * COSTS.rarer;

/** What an expression that is refused, or has loose parts, may have been meant as, likeliest first. The compiler accepts each of them. */
export function mendExpression(expression: Expression, setting: Setting): { mended: string; cost: number }[] {
  const { source, fault } = expression;
  if (source.length > MAX_SEARCHED_LENGTH) return [];
  const costs = new Map<string, number>();
  for (const { cost, edits } of trialsFor(expression, setting)) {
    const mended = readExpression(applyEdits(source, edits), setting.purpose === 'condition');
    if (mended.fault || mended.source === source) continue;
    if (fault ? lacksValue(mended, setting.takesCases) : !isWhole(mended, setting.takesCases)) continue;
    if (tradesKnownName(expression, mended, setting)) continue;
    costs.set(
      mended.source,
      Math.min(costs.get(mended.source) ?? Infinity, cost + oddness(mended, setting) + edgeCost(source, mended.source)),
    );
  }
  const ranked = [...costs].sort((a, b) => a[1] - b[1]);
  // With nothing declared, most names are unknown in every reading.
  const unknown =
    ranked.length > 0 ? namesIn(readExpression(ranked[0][0], false)).filter((name) => !setting.isKnown(name)) : [];
  return ranked
    .filter(([, cost]) => cost < ranked[0][1] + COSTS.nearKey)
    .map(([mended, cost]) => ({ mended, cost: cost - unknown.length * UNKNOWN_NAME_COST }));
}
