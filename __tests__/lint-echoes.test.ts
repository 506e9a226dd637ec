import { GLOBALS, lint } from './support/lint';

const others = { 'inn.dialogue': 'using GameState\n~ pay\nset gold = 1' };

test.each([
  ['long-line', `=> ${'far'.repeat(2000)}`],
  ['misread-start', 'Well?\n* Yes\n\tMira: Good.'],
  ['space-indent', '- Stay\n\u00a0\u00a0- Go [if true /]'],
  ['colon-in-code', 'It is a long way to the old inn [do GameState.give("a: b")] from here.'],
  ['refused-code', 'Mira: Yes. [if gold. /]'],
  ['ignored-gate', '% [if true/ ] Mira: Who gave you that?'],
  ['tag-in-speaker', '[if true]Mira[elif false]Tom[/if]: Hello.'],
  ['missing-using', 'import "res://inn.dialogue" as inn\nset gold = 2\n=> inn/pay'],
])('%s hides what comes of it', (cause, text) => {
  expect(lint(text, { globals: GLOBALS, others }).map(({ check }) => check)).toEqual([cause]);
});
