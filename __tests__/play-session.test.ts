import { openCondition, said, sessionFor, stateOf } from './support/play';

function remember(session, holds) {
  const condition = openCondition(stateOf(session));
  session.decide(condition, holds, true);
  return condition.wording;
}

const gates = (session) => stateOf(session).prompt.options.map(({ gate }) => gate?.holds);

test('a remembered answer holds for the same condition on any line, however it is spaced, and for no other', () => {
  const session = sessionFor(
    'import "res://inn.dialogue" as inn\nif gold > 5\n\tOne.\n[if gold>5]Two.[/if]\n=> inn/greet',
    { others: { inn: '~ greet\nif gold  > 5 # rich\n\tThree.\n- Pay [if gold > 5 /]\n- Beg [if gold > 50 /]' } },
  );
  remember(session, true);
  session.restart();
  expect([said(stateOf(session)), gates(session)]).toEqual([
    ['One.', 'Two.', 'Three.'],
    [true, undefined],
  ]);
});

test('two options with one condition are asked apart, unless it is remembered', () => {
  const session = sessionFor('% [if roll_dice(2) > 1 /] A\n% [if roll_dice(2) > 1 /] B');
  session.decide(openCondition(stateOf(session)), true, false);
  expect(gates(session)).toEqual([true, undefined]);
  session.back();
  const wording = remember(session, true);
  expect(gates(session)).toEqual([true, true]);
  session.forget(wording);
  expect(gates(session)).toEqual([undefined, undefined]);
});

test('Forget reopens the prompt on screen, and leaves its other answers', () => {
  const session = sessionFor('- A [if a /]\n- B [if b /]');
  const wording = remember(session, true);
  remember(session, false);
  session.restart();
  expect(gates(session)).toEqual([true, false]);
  session.forget(wording);
  expect(gates(session)).toEqual([undefined, false]);
});

test('Forget reopens the prompts that Back leads to, and leaves no step that does nothing', () => {
  const session = sessionFor('- A [if a /]\n- B\nset x = 1');
  const wording = remember(session, true);
  session.answer({ type: 'pick', line: 1 });
  session.forget(wording);
  session.back();
  expect([gates(session), session.store.getState().history.length]).toEqual([[undefined, undefined], 1]);
});

test('Forget asks again inside a line, and in a loop that the answer kept going', () => {
  const inline = sessionFor('[if a]A[/if][if b]B[/if]');
  inline.forget(remember(inline, true));
  expect(openCondition(stateOf(inline)).text).toBe('a');

  const looping = sessionFor('while awake\n\tUp.');
  const wording = remember(looping, true);
  expect(stateOf(looping).prompt.type).toBe('loop');
  looping.forget(wording);
  expect(openCondition(stateOf(looping)).text).toBe('awake');
});

test('reading goes on at the first new entry, and stays put when an answer adds none', () => {
  const session = sessionFor('One.\nset a = 1\nTwo.\n- A [if a /]');
  const unread = () => session.store.getState().unread;
  expect(unread().from).toBe(0);
  session.answer({ type: 'continue' });
  expect(unread()).toMatchObject({ from: 1, isNew: true });
  remember(session, true);
  expect(unread()).toMatchObject({ from: 1, isNew: false });
});
