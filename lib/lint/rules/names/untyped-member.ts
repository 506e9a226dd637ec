import { oncePer } from '@/lib/collections';
import type { Names } from '@/lib/game';
import type { Pausing } from '@/lib/pausing';
import { inFile } from '@/lib/project';
import { isDot, type Code, type Expression } from '@/lib/script';
import { shiftedSpan } from '@/lib/text/edits';
import { nameCost, ONE_SLIP } from '@/lib/text/nearness';
import { isSound, keysIn } from '@/lib/typing';
import { soundCodeIn, unknownNamesAt, type UnknownName } from '@/lib/undeclared';
import type { Counts, FileContext, FindingStream, Gathered, Rule } from '../../rule';
import { quote } from '../../wording';
import { Source } from '../code/source';
import { replacementsFor } from './replacements';

/** Counted before a word that dialogue gives a meaning: one that it sets, or has in quotes. */
const GIVEN = '=';

const keysOf = oncePer((expression: Expression): string[] => [
  ...expression.tokens.flatMap(({ type, text }, at, tokens) => (type === 'call' && isDot(tokens[at - 1]) ? text : [])),
  ...keysIn(expression).flatMap(({ word, form, isSet }) =>
    form !== 'dotted' ? GIVEN + word : isSet ? [word, GIVEN + word] : word,
  ),
  // `{met = true}`
  ...expression.tokens.flatMap(({ text }, at, tokens) =>
    tokens[at + 1]?.text === '=' && /^[{,]$/.test(tokens[at - 1]?.text) ? GIVEN + text : [],
  ),
]);

/** A value of no known type may be a dictionary, so a name that the scripts both set and read is sound. */
function* judge(totals: Counts, { names }: { names: Names }): Pausing<Map<string, string>> {
  const verdicts = new Map<string, string>();
  for (const [word, uses] of totals) {
    const isKey = totals.has(GIVEN + word) && totals.get(GIVEN + word) !== uses;
    if (word[0] !== GIVEN && !isKey && names.standsNowhere(word)) verdicts.set(word, word);
    yield;
  }
  return verdicts;
}

type Facts = UnknownName & { kind: 'untyped'; code: Code };

function* findUses(context: FileContext, { parts, verdicts }: Gathered): FindingStream<Facts> {
  for (const place of parts.flatMap(soundCodeIn)) {
    const { part, node, code } = place;
    for (const use of keysOf(code.expression).some((key) => verdicts.has(key)) ? unknownNamesAt(place, context) : [])
      if (use.kind === 'untyped' && verdicts.has(use.name))
        yield {
          kind: use.kind,
          name: use.name,
          part: use.part,
          code,
          where: inFile(part, node),
          span: shiftedSpan(use.part.node.name, code.start),
        };
    yield;
  }
}

/** A name after a dot, on a value whose type is not known, that nothing in the game or the engine has. */
export const untypedMember: Rule<Facts> = {
  check: 'untyped-member',
  code: 'unknown_member',
  survey: {
    keys: {
      withCode: (node, { names }) =>
        names.game && node.line.code.flatMap((code) => (isSound(code) ? keysOf(code.expression) : [])),
    },
    judge,
  },
  onFile: (context, gathered) => gathered.parts.length > 0 && findUses(context, gathered),
  subject: ({ name }) => name,
  describesProject: true,
  describe(finding, context) {
    const { name, part } = finding;
    const likely = part.owner.type.members(true);
    const members = likely.some((member) => nameCost(name, member.name) <= ONE_SLIP)
      ? likely
      : context.names.membersLike(name);
    const { advice, ...offers } = replacementsFor(
      finding,
      { members, successors: likely },
      new Source(finding, context),
    );
    return { message: `Nothing in the game has a member ${quote(name)}.${advice}`, ...offers };
  },
};
