import { readLine, type AddonVersion, type Line } from '@/lib/script';
import { applyEdits, replacement } from '@/lib/text/edits';
import { startsSmall } from './bodies';
import { plainForm } from './fold';
import { COSTS } from './costs';
import { cluesOf, type Guess } from './guess';
import { spellingsOf, typedAt } from './spellings';

const MARKER = ': ';
/** "Mira! Over here!" and "Mira, I need you" speak to her. */
const CALLS_OUT = /[!?,]|\.\./;
const FIRST_WORDS = /^(?:\[[^\]]*\]|[\s.…"'“‘(*])*/;

/** The ways in which a line that starts with a speaker's name may have been meant as their speech. */
export function guessSpeaker(line: Line, name: string, version: AddonVersion): Guess[] {
  const text = line.text.slice(0, line.end);
  const start = line.body + name.length;
  const sign = text[start + Number(text[start] === ' ')] ?? '';
  const spellings = spellingsOf(typedAt(text, start), MARKER);
  // In a response, or before a later colon, a name and more words are nothing unusual.
  const isNarration = line.kind === 'speech' && line.speaker === '';
  if (text[start] === ' ' && isNarration)
    spellings.push({ end: start + 1, likeness: 'missing', cost: COSTS.whole, isGlued: false });

  return spellings.flatMap(({ end, likeness, cost }): Guess[] => {
    const span = { start, end };
    const edits = [replacement(span, MARKER)];
    const meant = readLine(applyEdits(line.text, edits), version);
    const words = text.slice(end).replace(FIRST_WORDS, '');
    if (meant.speaker !== name || text[end] === '/' || (text[start] === '\\' && text[start + 1] === ':')) return [];
    // One more letter before a sound colon makes another name, which is for the check of spellings to weigh.
    if (line.speechStart === end && line.speaker !== '' && /[\p{L}\d]/u.test(text[start])) return [];
    if (likeness === 'replaced' && CALLS_OUT.test(plainForm(sign))) return [];
    const clues = cluesOf({
      // These share the colon's key or lie beside it, and no sentence has one after its first name.
      code: sign === '：' || (likeness === 'replaced' && plainForm(sign) === ';'),
      capital: isNarration && !startsSmall(words),
    });
    return [{ syntax: 'speaker', marker: MARKER, likeness, span, edits, meant, cost, clues, name }];
  });
}
