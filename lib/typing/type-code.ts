import { VARIANT, type Type } from '@/lib/game';
import { partsOf, treeOf, type Code, type ExpressionNode, type TreeNode } from '@/lib/script';
import type { CodeContext, Typed } from './typed';
import { Typer } from './typer';

/** Every part of an expression, each after its own parts. `subject` is given in a `when`. */
export function typeCode({ expression, role }: Code, context: CodeContext, subject?: Type): readonly Typed[] {
  const typer = new Typer(context, subject);
  const tree = treeOf(expression);
  if (subject || role === 'mutation')
    for (const each of partsOf(tree)) typer.root(each, subject ? 'case' : 'statement');
  else typer.root(tree, role === 'condition' ? role : 'value');
  return typer.all;
}

/** For a `when`, the type of what its cases are compared with. */
export function subjectOf({ line, parent }: TreeNode, context: CodeContext): Type | undefined {
  if (line.kind !== 'when') return undefined;
  const tested = parent?.line.kind === 'match' ? parent.line.code[0] : undefined;
  return tested && !tested.expression.fault ? typeCode(tested, context).at(-1)!.type : VARIANT;
}

/** Of any part of any expression, half-typed ones included. `VARIANT` when it is not known. */
export const typeOf = (node: ExpressionNode, context: CodeContext): Type => new Typer(context).infer(node).type;

/** Whether the game runs it, and can read it. */
export const isSound = ({ expression, role }: Code): boolean => expression.fault === null && role !== 'stray';

/** A part and all that lie within it, each before its own parts. */
export const withAllParts = (part: Typed): Typed[] => [
  part,
  ...[part.owner ?? [], part.parts].flat().flatMap(withAllParts),
];
