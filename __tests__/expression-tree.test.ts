import * as fc from 'fast-check';
import { readExpression } from '@/lib/script';
import type { ExpressionNode } from '@/lib/script/expression-nodes';
import { childrenOf, nameAt, pathOf, treeOf, walkExpression } from '@/lib/script/expression-tree';
import { sliceOf } from '@/lib/text/edits';

const parse = (source: string) => treeOf(readExpression(source, false));

function shape(source: string, node: ExpressionNode = parse(source)): string {
  const parts = childrenOf(node).map((child) => shape(source, child));
  if (node.kind === 'missing') return '?';
  if (parts.length === 0) return sliceOf(source, node);
  const head = 'operator' in node ? node.operator.text : 'name' in node ? `${node.kind}:${node.name.text}` : node.kind;
  return `(${head} ${parts.join(' ')})`;
}

describe('expression trees', () => {
  it.each([
    ['a + b * c - d', '(- (+ a (* b c)) d)'],
    ['a or b and c', '(and (or a b) c)'],
    ['not a > 5', '(> (not a) 5)'],
    ['not a + 1', '(not (+ a 1))'],
    ['a == !b', '(== a (! b))'],
    ['1 < a < 9', '(< (< 1 a) 9)'],
    ['a = b or c # why', '(= a (or b c))'],
    ['-a * 2', '(* (- a) 2)'],
    ['a * 5 -1', '(- (* a 5) 1)'],
    ['a.b[0]["k"].c(1, d)', '(call:c (index (index (name:b a) 0) "k") 1 d)'],
    ['{a = 1, "b": [c]}', '(dictionary a 1 "b" (array c))'],
    ['1, > 5', '(sequence 1 (> ? 5))'],
    ['f() g()', '(sequence f() g())'],
    ['f(a, (b +', '(call:f a (group (+ b ?)))'],
  ])('groups %s as the game does', (source, expected) => {
    expect(shape(source)).toBe(expected);
  });

  it('reads the values of literals', () => {
    expect(parse('[1, 2.5, "a", &\'b\', true, null]')).toMatchObject({
      items: [
        { type: 'int', value: 1 },
        { type: 'float', value: 2.5 },
        { type: 'String', value: 'a' },
        { type: 'StringName', value: 'b' },
        { type: 'bool', value: true },
        { type: 'null', value: null },
      ],
    });
  });

  it.each(['Inn.bag.', 'give(1, Inn.bag.si', 'a > 1 and [Inn?.bag.'])(
    'finds the receiver at the end of %s',
    (source) => {
      expect(pathOf(nameAt(readExpression(source, false), source.length)!.receiver!)).toEqual(['Inn', 'bag']);
    },
  );

  it('reads any tokens, and loses no name', () => {
    const pieces = 'a|f(|b[|(|)|[|]|{|}|,|:|.|?.|-|*|not |and |==|=|1|-1|"s"|@'.split('|');
    const sources = fc.array(fc.constantFrom(...pieces), { maxLength: 14 }).map((chosen) => chosen.join(' '));
    fc.assert(
      fc.property(sources, (source) => {
        const expression = readExpression(source, false);
        const starts = new Set<number>();
        walkExpression(treeOf(expression), (node) => starts.add('name' in node ? node.name.start : node.start));
        const names = expression.tokens.filter(({ text }) => /^[afb]$/.test(text));
        expect(names.filter(({ start }) => !starts.has(start))).toEqual([]);
      }),
      { seed: 12, numRuns: 1000 },
    );
  });

  it.each(['('.repeat(900), 'a + '.repeat(50_000), '!'.repeat(900)])('survives extreme code', (source) => {
    expect(() => walkExpression(parse(source), () => {})).not.toThrow();
  });
});
