import type { Declaration, GameClass } from '../game';
import { NAME } from './declarations';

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
export function salvage(id: string, text: string): GameClass {
  const names = new Set(
    Array.from(text.matchAll(id.endsWith('.cs') ? CSHARP_NAME : GDSCRIPT_NAME), ([, name]) => name),
  );
  const members = [...names].flatMap((name): Declaration[] => [
    { kind: 'property', name, type: '' },
    { kind: 'method', name, type: '', isVariadic: true },
  ]);
  const global = GLOBAL_NAME.exec(text);
  return { id, parent: '', members, isOpen: true, ...(global && { name: global[1] ?? global[2], isGlobal: true }) };
}
