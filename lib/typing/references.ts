import { SCENE_GROUP } from '@/lib/model/records';
import type { Script } from '@/lib/project';
import { nameSpan, treeOf, walkExpression } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import { memberNamedBy } from './members';
import { typeOf } from './type-code';
import type { CodeContext, Named } from './typed';

/** A global, or one of its members. */
export interface Referent {
  global: string;
  member?: string;
}

function means(node: Named, { global, member }: Referent, context: CodeContext): boolean {
  if (node.name.text !== (member ?? global)) return false;
  if (node.receiver)
    return member !== undefined && typeOf(node.receiver, context) === context.names.globals.get(global)?.member.type;
  const meaning = context.scope.find(node.name.text, node.kind === 'call');
  if (member === undefined) return meaning.source === 'autoload';
  return 'autoloads' in meaning
    ? meaning.autoloads[0] === global
    : meaning.source === 'scene' && global === SCENE_GROUP;
}

/** Where in the file each name stands that means `referent`, in order. Code that does not compile counts too. */
export function referencesTo(script: Script, referent: Referent, context: CodeContext): Span[] {
  const name = referent.member ?? referent.global;
  const spans: Span[] = [];
  const add = (origin: number, { start, end }: Span): number =>
    spans.push({ start: origin + start, end: origin + end });
  for (const { section, offset } of script.parts) {
    if (!section.text.includes(name)) continue;
    for (const { line, offset: lineOffset } of section.directives) {
      if (line.kind === 'using' && line.name === name && !referent.member) add(offset + lineOffset, nameSpan(line));
    }
    for (const { line, offset: lineOffset } of section.nodes) {
      for (const code of line.code) {
        if (code.role === 'stray' || !code.expression.source.includes(name)) continue;
        walkExpression(treeOf(code.expression), (node) => {
          if (node.kind !== 'name' && node.kind !== 'call') return;
          for (const named of [node, node.kind === 'call' && memberNamedBy(node)])
            if (named && means(named, referent, context)) add(offset + lineOffset + code.start, named.name);
        });
      }
    }
  }
  return spans.sort((a, b) => a.start - b.start);
}
