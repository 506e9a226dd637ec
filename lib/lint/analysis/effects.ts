import { CLOSER_OF, isCloser, type Expression, type ExpressionToken } from '@/lib/script';

/** The tokens outside all brackets. A bracketed part shows as its opening token. */
export function topLevelTokens(expression: Expression): ExpressionToken[] {
  let depth = 0;
  return expression.tokens.filter((token) => {
    if (isCloser(token.type)) return depth-- < 0;
    const isTop = depth === 0 && token.type !== 'comment';
    if (CLOSER_OF[token.type]) depth++;
    return isTop;
  });
}

/** True when running the expression can change anything: it assigns a value or calls something. */
export function hasEffect({ tokens }: Expression): boolean {
  for (let index = 0; index < tokens.length; index++) {
    const { type } = tokens[index];
    if (type === 'call') return true;
    if (type === 'assignment') return index > 0 && index + 1 < tokens.length && tokens[index + 1].type !== 'comment';
  }
  return false;
}
