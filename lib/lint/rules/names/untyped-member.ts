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
import { describeUnknown } from './replacements';

// A survey's key is one of these and a word.
const READ = '.';
const SET = '=';
/** In quotes, or as in `{met = true}`. */
const NAMED = '"';

const keysOf = oncePer((expression: Expression): string[] => [
  ...keysIn(expression).map(({ word, form, isSet }) => (form !== 'dotted' ? NAMED : isSet ? SET : READ) + word),
  ...expression.tokens.flatMap(({ type, text }, at, tokens) => {
    if (type === 'call' || type === 'index') return isDot(tokens[at - 1]) ? READ + text : [];
    return tokens[at + 1]?.text === '=' && /^[{,]$/.test(tokens[at - 1]?.text) ? NAMED + text : [];
  }),
]);

/** A value of no known type may be a dictionary, so a name that the scripts both set and read is sound. */
function* judge(totals: Counts, { names }: { names: Names }): Pausing<Map<string, string>> {
  const verdicts = new Map<string, string>();
  for (const key of totals.keys()) {
    const word = key.slice(1);
    const isKey = totals.has(NAMED + word) || (totals.has(SET + word) && totals.has(READ + word));
    if (!isKey && names.standsNowhere(word)) verdicts.set(key, word);
    yield;
  }
  return verdicts;
}

type Facts = UnknownName & { kind: 'untyped'; code: Code };

function* findUses(context: FileContext, { parts, verdicts }: Gathered): FindingStream<Facts> {
  for (const place of parts.flatMap(soundCodeIn)) {
    const { part, node, code } = place;
    for (const use of keysOf(code.expression).some((key) => verdicts.has(key)) ? unknownNamesAt(place, context) : [])
      if (use.kind === 'untyped' && (verdicts.has(READ + use.name) || verdicts.has(SET + use.name)))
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
    const lack = `Nothing in the game has a member ${quote(name)}.`;
    return describeUnknown(finding, lack, { members, heirs: likely }, new Source(finding, context));
  },
};
