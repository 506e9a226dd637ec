import { addTo, NO_ITEMS } from '@/lib/collections';
import { isPauseDue, ITEMS_PER_PAUSE, type Pausing } from '@/lib/pausing';
import { speakersOf, type Part } from '@/lib/project';
import type { Line, TreeNode } from '@/lib/script';
import type { FileContext } from '../../rule';
import type { Suspect } from './guess';
import { guessSpeaker } from './speakers';

/** With more lines than this that open on a speaker's name, the writer narrates what the speakers do. */
const MAX_RARE = 2;
const MAX_NAME = 60;
/** A speaker with no other line shows only by the capitals, and by what is left of the colon. */
const LIKE_A_SPEAKER =
  /(?:[A-ZÀ-ÞА-Я][\wÀ-ÿА-яё]{1,20}(?:(?:\.? |\.)[A-ZÀ-ÞА-Я][\wÀ-ÿА-яё]{1,20}){0,2}|[ぁ-鿿가-힣]{1,8})(?=[;:；]\S?\s?[A-ZÀ-ÞА-Я¿¡"“[*].| :[A-Z][a-z])/y;
/** Or by a look-alike of ": ". Chinese and Japanese prose has the wide colon too, but with no space after it. */
const BEFORE_LOOK_ALIKE = /[\w@][!-~]{0,24}(?: [!-~]{1,24}){0,2}(?=：)|[^\s，。：[{]{1,12}(?=[：﹕︓∶꞉]\s|:[^\S ])/y;

function unknownName({ text, body, speaker, kind }: Line): string[] {
  if (speaker !== '' || kind !== 'speech') return [];
  BEFORE_LOOK_ALIKE.lastIndex = LIKE_A_SPEAKER.lastIndex = body;
  return (BEFORE_LOOK_ALIKE.exec(text) ?? LIKE_A_SPEAKER.exec(text))?.slice(0, 1) ?? [];
}

const isNarration = (line: Line | undefined): boolean => line?.kind === 'speech' && line.speaker === '';

/** The lines that start with the name of one of the file's speakers or of the Cast, and are not read as theirs. */
export function* speakerSuspects({ script, sections, version, cast }: FileContext): Pausing<[Part, Suspect][]> {
  const speakers = yield* speakersOf.pausing(script);
  const lengthsByInitial = new Map<string, number[]>();
  const everyone = new Set<string>();
  for (const name of [...speakers.keys(), ...cast]) {
    if (name.length <= MAX_NAME && !lengthsByInitial.get(name[0])?.includes(name.length))
      addTo(lengthsByInitial, name[0], name.length);
    if (isPauseDue(everyone.add(name).size)) yield;
  }
  const suspects: [Part, Suspect][] = [];
  let narrated = 0;
  const weigh = (part: Part, node: TreeNode, lengths: readonly number[]): void => {
    const { text, body, speaker } = node.line;
    const known = lengths.map((length) => text.slice(body, body + length)).filter((name) => everyone.has(name));
    const names = known.length > 0 ? known : unknownName(node.line);
    if (names.length === 0) return;
    if (isNarration(node.line) && names.some((name) => !/\w/.test(text[body + name.length] ?? ''))) narrated++;
    const { lines } = part.section;
    const isAmongNarration = isNarration(lines[node.index - 1]) || isNarration(lines[node.index + 1]);
    const guesses = names.flatMap((name) =>
      name === speaker ? [] : guessSpeaker(node.line, name, version, isAmongNarration),
    );
    const shown: Suspect['shown'] = { 'continues-speech': node.parent?.line.kind === 'speech' };
    if (guesses.every(({ firstWord }) => firstWord === undefined)) shown['common-word'] = false;
    if (guesses.length > 0) suspects.push([part, { node, guesses, shown }]);
  };
  for (let at = 0, count = 0; at < script.parts.length; at++) {
    const part = script.parts[at];
    const { doubtful } = sections[at];
    for (let index = 0; index < doubtful.length; index++) {
      const { node, speaker, initial, hasColon } = doubtful[index];
      if (++count % ITEMS_PER_PAUSE === 0) yield;
      if (speaker !== '' && speakers.get(speaker) !== 1) continue;
      const lengths = lengthsByInitial.get(initial);
      if (!lengths && !hasColon) continue;
      weigh(part, node, lengths ?? NO_ITEMS);
      yield;
    }
  }
  for (const [, { shown }] of suspects) shown.rare = narrated <= MAX_RARE;
  return suspects;
}
