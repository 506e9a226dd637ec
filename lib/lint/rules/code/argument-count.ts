import { countOf } from '@/lib/text/words';
import { arityOf, takes } from '@/lib/typing';
import { quote } from '../../wording';
import { codeRule } from './source';

function arityInWords(least: number, most: number): string {
  if (least === most) return least === 0 ? 'nothing' : countOf(least, 'value');
  if (most === Infinity) return `at least ${countOf(least, 'value')}`;
  return least === 0 ? `at most ${countOf(most, 'value')}` : `${least} to ${most} values`;
}

export const argumentCount = codeRule({
  check: 'argument-count',
  code: 'unknown_member',
  onCode: {
    call: ({ callee }) => callee && !takes(callee.member, callee.args.length) && { span: callee.name, callee },
  },
  describe({ callee: { member, args } }) {
    const [least, most] = arityOf(member);
    const isIgnored = member.origin === 'addon' && args.length > most;
    const outcome =
      member.kind === 'signal'
        ? 'nothing in the game hears it'
        : isIgnored
          ? 'the game ignores the rest'
          : "the game's call fails";
    return {
      message: `${quote(member.name)} takes ${arityInWords(least, most)} in its brackets and is given ${args.length}, so ${outcome}.`,
    };
  },
});
