import { stateRows } from '@/components/project/game-state/rows';
import { Names } from '@/lib/game';
import { lanternGame } from './support/lantern-game';

const rowOf = (kind, game) => stateRows([], new Names([], game), new Set()).find((row) => row.kind === kind);

test('a game that was stored without its starts is marked for reading again', () => {
  const game = lanternGame();
  expect([game, { ...game, usage: undefined }].map((each) => rowOf('game', each).isOutdated)).toEqual([false, true]);
});

test("the Scene row counts the game's scene scripts, once a game is read", () => {
  expect(rowOf('scene', undefined).scripts).toBeUndefined();
  expect(rowOf('scene', lanternGame()).scripts).toBeGreaterThan(0);
});
