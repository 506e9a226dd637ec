import { startsOf } from '@/lib/game';
import { isPauseDue, pausingOncePer, type OncePer, type Pausing } from '@/lib/pausing';
import { speakersOf, type Section } from '@/lib/project';
import { isOverlong, labelsOf, type Line } from '@/lib/script';
import { sliceOf } from '@/lib/text/edits';
import type { Counts, FileContext } from '../../rule';
import { isFrame, type FileEvidenceName, type Guess, type Suspect } from './guess';

/** With more lines than this that start the same way, it is the writer's style. */
const MAX_RARE = 3;
const TAG_START = /\[[^[\]]{1,3}/g;

type Tally = OncePer<Section, Counts>;

const tallyOf = (keysOf: (line: Line) => readonly string[] | false | null): Tally =>
  pausingOncePer(function* ({ nodes }: Section): Pausing<Counts> {
    const counts = new Map<string, number>();
    for (let at = 0; at < nodes.length; at++) {
      const keys = !isOverlong(nodes[at].line) && keysOf(nodes[at].line);
      if (keys) for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
      if (isPauseDue(at) || (keys && keys.length > MAX_RARE)) yield;
    }
    return counts;
  });

const OPENINGS = tallyOf(({ kind, text, head }) => kind === 'speech' && [text[head]]);
const TAG_STARTS = tallyOf(({ markup, text }) => markup && text.match(TAG_START));

/** What is counted over the file, for the evidence that needs a count. */
const TALLIES: Partial<Record<FileEvidenceName, Tally>> = {
  'known-name': tallyOf(
    ({ code }) =>
      code.length > 0 &&
      code.flatMap(({ role, expression: { fault, tokens } }): string[] =>
        fault || role === 'stray' ? [] : tokens.map(({ text }) => text),
      ),
  ),
  'wanted-cue': tallyOf(({ jump }) => jump && [jump.target]),
  'known-label': tallyOf((line) => line.markup && labelsOf(line).map((label) => label.split('=')[0])),
  'other-ids': tallyOf(({ markup }) => !!markup?.id && ['id']),
  'common-word': tallyOf(({ text }) => text.match(/(?<= )\S+(?= )/g)),
};

const tallyFor = (evidence: FileEvidenceName, guess: Guess): Tally | undefined =>
  evidence !== 'rare' ? TALLIES[evidence] : isFrame(guess) ? TAG_STARTS : OPENINGS;

/** What the rest of a file shows of a guess. Each thing is counted only once a guess asks for it. */
export class FileEvidence {
  private readonly totals = new Map<Tally | undefined, Counts>();

  constructor(private readonly context: FileContext) {}

  /** Must come before `holds`, since counting takes pauses. */
  *gatherFor(guess: Guess, asked: readonly FileEvidenceName[], shown: Suspect['shown']): Pausing {
    for (const evidence of asked) {
      const tally = tallyFor(evidence, guess);
      if (!tally || evidence in shown || this.totals.has(tally)) continue;
      const totals = new Map<string, number>();
      let count = 0;
      for (const section of this.context.script.sections) {
        for (const [key, uses] of yield* tally.pausing(section)) {
          totals.set(key, (totals.get(key) ?? 0) + uses);
          if (isPauseDue(count++)) yield;
        }
        yield;
      }
      this.totals.set(tally, totals);
    }
  }

  holds(evidence: FileEvidenceName, guess: Guess, line: Line): boolean {
    const { project, script, scope, cast, names } = this.context;
    const { name, firstWord = '' } = guess;
    const uses = (key: string): number => this.totals.get(tallyFor(evidence, guess))!.get(key) ?? 0;
    const isCue = (): boolean => project.resolveJump(script, name).kind !== 'missing';
    switch (evidence) {
      case 'known-name':
        return name !== '' && (uses(name) > 0 || !!(scope.find(name).member ?? scope.find(name, true).member));
      case 'known-cue':
        return guess.meant.jump !== null && isCue();
      case 'wanted-cue':
        return !isCue() && (uses(name) > 0 || startsOf(names.game, script.path).some(({ cue }) => cue === name));
      case 'known-speaker':
        return speakersOf(script).has(name) || cast.includes(name);
      case 'known-label':
        return uses(name) > 0;
      case 'other-ids':
        return uses('id') > 0;
      case 'common-word':
        return uses(firstWord.toLowerCase()) > 0;
      case 'rare': {
        const written = sliceOf(line.text, guess.span);
        if (isFrame(guess)) return uses(written.match(TAG_START)?.[0] ?? '') <= MAX_RARE;
        return written.trim() === '' || uses(line.text[line.head]) <= MAX_RARE;
      }
    }
  }
}
