import { readLine, type AddonVersion, type Line } from '@/lib/script';
import { applyEdits, replacement } from '@/lib/text/edits';
import { COSTS, plainForm } from '@/lib/text/nearness';
import { startsSmall } from './bodies';
import { cluesOf, type Guess } from './guess';
import { spellingsOf, typedAt } from './spellings';

const MARKER = ': ';
/** "Mira! Over here!" speaks to her. */
const CALLS_OUT = /[!?]|\.\./;
const CAPITALISED = /^\p{Lu}\p{Ll}+/u;
const LIKE_A_SURNAME = /^\p{Lu}\p{Ll}{3,}(?:,| \p{Ll})/u;
const FIRST_WORDS = /^(?:\[[^\]]*\]|[\s.…"'“‘(*])*/;

/** The ways in which a line that starts with a speaker's name may have been meant as their speech. */
export function guessSpeaker(line: Line, name: string, version: AddonVersion, isAmongNarration: boolean): Guess[] {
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
    // A capital after the name starts no sentence in "Mira, I need you" or "Mira Levenor, 19".
    const mayBeName = plainForm(sign) === ',' || (isAmongNarration && sign === words[0] && LIKE_A_SURNAME.test(words));
    const firstWord = isNarration && mayBeName ? CAPITALISED.exec(words)?.[0] : undefined;
    const clues = cluesOf({
      // No sentence has a look-alike of ": " after its first name, or the sign that shares the colon's key.
      code:
        likeness === 'folded'
          ? /[^ -~]/.test(text.slice(start, end))
          : likeness === 'replaced' && plainForm(sign) === ';',
      capital: isNarration && !mayBeName && !startsSmall(words),
    });
    return [{ syntax: 'speaker', marker: MARKER, likeness, span, edits, meant, cost, clues, name, firstWord }];
  });
}
