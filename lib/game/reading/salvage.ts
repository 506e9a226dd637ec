import type { Pausing } from '@/lib/pausing';
import type { Declaration, GameClass } from '../game';
import { NAME } from './declarations';
import { forEachMatch } from './stretches';

const GDSCRIPT_NAME = new RegExp(String.raw`\b(?:var|func|const|signal|enum|class)[ \t]+(${NAME})`, 'g');
const CSHARP_NAME = new RegExp(
  String.raw`\b(?:public|internal|protected|private) [^\n(={;]{0,120}?[ \t](${NAME}?)(?:EventHandler)?[ \t\r]*[(={;\n]`,
  'g',
);
const GLOBAL_NAME = new RegExp(String.raw`\bclass_name[ \t]+(${NAME})|\[GlobalClass\][^{]{0,200}?\bclass (${NAME})`);

/**
 * Stands for a script that could not be read. It keeps whatever looks like a declared name, as a value and as a method
 * of which nothing is known, so that using one bare gets no warning.
 */
export function* salvage(id: string, text: string): Pausing<GameClass> {
  const names = new Set<string>();
  const members: Declaration[] = [];
  yield* forEachMatch(text, id.endsWith('.cs') ? CSHARP_NAME : GDSCRIPT_NAME, ({ 1: name }) => {
    if (names.has(name)) return;
    names.add(name);
    members.push({ kind: 'property', name, type: '' }, { kind: 'method', name, type: '', isVariadic: true });
  });
  const global = GLOBAL_NAME.exec(text);
  return { id, parent: '', members, isOpen: true, ...(global && { name: global[1] ?? global[2], isGlobal: true }) };
}
