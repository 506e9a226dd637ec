import { openCondition, said, sessionFor, stateOf } from './support/play';

function remember(session, holds) {
  const condition = openCondition(stateOf(session));
  session.decide(condition, holds, true);
  return condition.key;
}

const gates = (session) => stateOf(session).prompt.options.map(({ gate }) => gate?.holds);

test('a remembered answer is not asked again, and holds only in its own file', () => {
  const body = 'if a\n\tYes.\n';
  const session = sessionFor(`import "res://inn.dialogue" as inn\n${body}=> inn/greet`, {
    others: { inn: `~ greet\n${body}` },
  });
  remember(session, true);
  session.restart();
  const state = stateOf(session);
  expect([said(state), state.prompt.type, state.at.script.id]).toEqual([['Yes.'], 'condition', 'inn']);
});

test('Forget reopens the prompt on screen, and leaves its other answers', () => {
  const session = sessionFor('- A [if a /]\n- B [if b /]');
  const key = remember(session, true);
  remember(session, false);
  session.restart();
  expect(gates(session)).toEqual([true, false]);
  session.forget(key);
  expect(gates(session)).toEqual([undefined, false]);
});

test('Forget reopens the prompts that Back leads to, and leaves no step that does nothing', () => {
  const session = sessionFor('- A [if a /]\n- B\nset x = 1');
  const key = remember(session, true);
  session.answer({ type: 'pick', line: 1 });
  session.forget(key);
  session.back();
  expect([gates(session), session.store.getState().history.length]).toEqual([[undefined, undefined], 1]);
});

test('Forget asks again inside a line, and in a loop that the answer kept going', () => {
  const inline = sessionFor('[if a]A[/if][if b]B[/if]');
  inline.forget(remember(inline, true));
  expect(openCondition(stateOf(inline)).text).toBe('a');

  const looping = sessionFor('while awake\n\tUp.');
  const key = remember(looping, true);
  expect(stateOf(looping).prompt.type).toBe('loop');
  looping.forget(key);
  expect(openCondition(stateOf(looping)).text).toBe('awake');
});

test('reading goes on at the first new entry, and stays put when an answer adds none', () => {
  const session = sessionFor('One.\nset a = 1\nTwo.\n- A [if a /]');
  const unread = () => session.store.getState().unread;
  expect(unread().from).toBe(0);
  session.answer({ type: 'continue' });
  expect(unread()).toEqual({ from: 1, isNew: true });
  remember(session, true);
  expect(unread()).toEqual({ from: 1, isNew: false });
});
