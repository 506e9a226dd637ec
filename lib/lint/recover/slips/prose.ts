import { NO_ITEMS } from '@/lib/collections';
import { contentOf, escapeEdit, readLine, type AddonVersion, type Line } from '@/lib/script';
import { applyEdits } from '@/lib/text/edits';
import { plainText } from '@/lib/text/nearness';
import { cluesOf, type Guess } from './guess';

const CODE_MARK = /[_=+()[\]{}<>"]|\w\.\w|^\S+ \S+(?:--| +(?:-?\d+|true|false))$|\w  \w| [^\w\s&-] |^\S+(?: \S+)?: /;

/** A sentence that starts like a keyword: `do you hear that`, `elsewhere, a bell rings`. */
export function guessProse(line: Line, version: AddonVersion): readonly Guess[] {
  const isRefused = line.code.length > 0 && line.code[0].expression.fault !== null;
  if (!isRefused && (line.code.length > 0 || (line.kind !== 'else' && line.kind !== 'elif'))) return NO_ITEMS;
  const marker = line.text.slice(line.head, line.body);
  const isLongerWord = !marker.endsWith(' ') && /^[a-z]/.test(line.text[line.body] ?? '');
  if (!(isRefused || isLongerWord) || line.gate || marker[0] === '$' || CODE_MARK.test(plainText(contentOf(line))))
    return [];
  if (!/^\s?\p{L}/u.test(line.text.slice(line.body, line.body + 2))) return [];
  const edits = [escapeEdit(line)];
  const meant = readLine(applyEdits(line.text, edits), version);
  const clues = cluesOf({ code: isLongerWord && line.kind === 'else' && contentOf(line).includes(' ') });
  return [{ syntax: 'prose', marker, likeness: 'missing', span: line, edits, meant, cost: 1, clues, name: '' }];
}
